import type {
  Battery,
  Charger,
  LengthUnit,
  Load,
  System,
  WireStandard,
} from "sizing";
import type { Language } from "utils/languages";

export interface Settings {
  language: Language | "device";
  defaultStandard: WireStandard;
  defaultDropPct: number;
  lengthUnit: LengthUnit;
}

/** The record of each collection. */
export interface Records {
  systems: System;
  loads: Load;
  batteries: Battery;
  chargers: Charger;
  settings: Settings;
}

export type Collection = keyof Records;

/** Everything the user has stored. `settings` holds one record at most. */
export type Data = { [Name in Collection]: readonly Records[Name][] };

export type Change = (data: Data) => Data;

/** The collections whose rows belong to a system. */
export const ROW_COLLECTIONS = ["loads", "batteries", "chargers"] as const;
export const COLLECTIONS = ["systems", ...ROW_COLLECTIONS, "settings"] as const;

export type RowCollection = (typeof ROW_COLLECTIONS)[number];

export const isRowCollection = (name: unknown): name is RowCollection =>
  ROW_COLLECTIONS.some((rows) => rows === name);

export const NO_DATA: Data = {
  systems: [],
  loads: [],
  batteries: [],
  chargers: [],
  settings: [],
};

export function mapCollections<Value>(
  valueOf: (name: Collection) => Value,
): Record<Collection, Value> {
  const entries = COLLECTIONS.map((name) => [name, valueOf(name)]);
  return Object.fromEntries(entries);
}
