import {
  CHEMISTRY,
  matchingSeries,
  same,
  unitOfProduct,
  type Battery,
  type Charger,
  type Component,
  type Load,
  type Voltage,
} from "sizing";

export function loadFieldsOf(
  part: Component,
): Partial<Pick<Load, "wireComponentId" | "fuseComponentId">> {
  return part.category === "wire"
    ? { wireComponentId: part.id }
    : { fuseComponentId: part.id };
}

/** The depth stays the user's own unless the chemistry changes. */
export function batteryFieldsOf(
  part: Component,
  current: Pick<Battery, "chemistry" | "dodPct">,
  voltage: Voltage,
): Partial<Battery> {
  const unit = unitOfProduct(part);
  if (!unit) return {};
  return {
    ...unit,
    seriesCount: matchingSeries(unit, voltage) ?? 1,
    dodPct:
      unit.chemistry === current.chemistry
        ? current.dodPct
        : CHEMISTRY[unit.chemistry].defaultDodPct,
  };
}

/** A charger that cannot serve the system keeps its own voltage, so that the mismatch is flagged. */
export function chargerFieldsOf(
  part: Component,
  voltage: Voltage,
): Partial<Charger> {
  const { chargerType, ratingA, systemVoltages = [] } = part;
  if (!chargerType || ratingA === null) return {};
  return {
    componentId: part.id,
    type: chargerType,
    outputA: ratingA,
    outputV: systemVoltages.includes(voltage)
      ? voltage
      : (systemVoltages.at(-1) ?? voltage),
  };
}

/** False once the figures are edited into another battery, which the parts list must not name as this product. */
export function isStillBattery(part: Component, battery: Battery): boolean {
  return (
    part.chemistry === battery.chemistry &&
    same(part.voltage ?? 0, battery.unitVoltage) &&
    same(part.capacityAh ?? 0, battery.unitAh)
  );
}

/** A charger may run below its rating, as a solar controller on a small panel does. */
export function isStillCharger(
  part: Component,
  { type, outputA, outputV }: Charger,
): boolean {
  return (
    part.chargerType === type &&
    outputA <= (part.ratingA ?? 0) &&
    (part.systemVoltages ?? []).includes(outputV)
  );
}
