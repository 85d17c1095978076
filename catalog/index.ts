import type { Component } from "sizing";
import products from "./products.json";

/** Raise it with every change to products.json. Settings shows it. */
export const CATALOG_VERSION = "2027.03";

// JSON has no literal types; catalog.test.ts checks each row's categories, chemistries and notes.
export const components: readonly Component[] = products.map(
  (product) =>
    ({
      ratingA: null,
      areaMm2: null,
      capacityAh: null,
      voltage: null,
      catalogVersion: CATALOG_VERSION,
      ...product,
    }) as Component,
);

export function findComponent(id: string | null | undefined): Component | null {
  return (id && components.find((component) => component.id === id)) || null;
}

export {
  arrayFieldsOf,
  batteryFieldsOf,
  chargerFieldsOf,
  isStillBattery,
  isStillCharger,
  supplyFieldsOf,
} from "./attach";
