import { atLeast } from "sizing/arithmetic";
import { isInstalled } from "sizing/model/cables";
import type { Category, Component } from "sizing/model/component";
import type { Cable, Insulation } from "sizing/model/records";
import type { GivenWire, PickedFuse } from "./run";
import { sizeByLabel, sizeOfComponent } from "./wires";

/** A short circuit starts from a charged battery. */
const FAULT_SHARE = 14 / 12;

/** An id that the library no longer has counts as no pick. */
export function findIn(
  components: readonly Component[],
  id: string | null,
  categories: readonly Category[],
): Component | undefined {
  return id === null
    ? undefined
    : components.find(
        (each) => each.id === id && categories.includes(each.category),
      );
}

export function givenWireOf(
  cable: Cable,
  insulation: Insulation,
  components: readonly Component[],
): GivenWire | null {
  const component = findIn(components, cable.wireComponentId, ["wire"]);
  const picked = component && sizeOfComponent(component);
  const size =
    picked ?? (cable.ownWire && sizeByLabel(cable.ownWire, insulation));
  return size
    ? {
        size,
        component: picked ? component : null,
        isInstalled: isInstalled(cable) && size.label === cable.ownWire,
      }
    : null;
}

export function pickedFuseOf(
  cable: Cable,
  voltage: number,
  components: readonly Component[],
): PickedFuse | null {
  const component = findIn(components, cable.fuseComponentId, [
    "fuse",
    "breaker",
  ]);
  if (!component?.ratingA) return null;
  const [nearest] = (component.interrupt ?? [])
    .filter(({ volts }) => atLeast(volts, FAULT_SHARE * voltage))
    .sort((a, b) => a.volts - b.volts);
  return {
    ratingA: component.ratingA,
    breaksA: nearest?.amps ?? null,
    component,
  };
}
