import type { Category, Component } from "sizing/model/component";
import type { Cable, Insulation, Voltage } from "sizing/model/records";
import type { GivenWire, PickedFuse } from "./run";
import { sizeByLabel, sizeOfComponent } from "./wires";

/** A short circuit starts from a charged battery. */
const FAULT_V: Record<Voltage, number> = { 12: 14, 24: 28, 48: 56 };

/** An id that the library no longer has counts as no pick. */
function find(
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
  const component = find(components, cable.wireComponentId, ["wire"]);
  const picked = component && sizeOfComponent(component);
  if (picked) return { size: picked, component };
  const own = cable.ownWire && sizeByLabel(cable.ownWire, insulation);
  return own ? { size: own, component: null } : null;
}

export function pickedFuseOf(
  cable: Cable,
  voltage: Voltage,
  components: readonly Component[],
): PickedFuse | null {
  const component = find(components, cable.fuseComponentId, [
    "fuse",
    "breaker",
  ]);
  if (!component?.ratingA) return null;
  const [nearest] = (component.interrupt ?? [])
    .filter(({ volts }) => volts >= FAULT_V[voltage])
    .sort((a, b) => a.volts - b.volts);
  return {
    ratingA: component.ratingA,
    ratedV: component.maxVoltageDc ?? null,
    breaksA: nearest?.amps ?? null,
    component,
  };
}
