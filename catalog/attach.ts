import {
  matchingSeries,
  same,
  unitOfComponent,
  type Battery,
  type Charger,
  type Component,
  type Voltage,
} from "sizing";

/** What names the battery and makes it match the system. */
export function batteryFieldsOf(
  component: Component,
  voltage: Voltage,
): Partial<Battery> {
  const unit = unitOfComponent(component);
  if (!unit) return {};
  const { chemistry, unitVoltage, unitAh, componentId } = unit;
  const seriesCount = matchingSeries(unit, voltage) ?? 1;
  return { chemistry, unitVoltage, unitAh, componentId, seriesCount };
}

/** A charger that cannot serve the system keeps its own voltage, so that the mismatch is flagged. */
export function chargerFieldsOf(
  component: Component,
  voltage: Voltage,
): Partial<Charger> {
  const { chargerType, ratingA, systemVoltages = [] } = component;
  if (!chargerType || ratingA === null) return {};
  return {
    componentId: component.id,
    type: chargerType,
    outputA: ratingA,
    outputV: systemVoltages.includes(voltage)
      ? voltage
      : (systemVoltages.at(-1) ?? voltage),
  };
}

/** False once the figures are edited into another battery, which the parts list must not name as this component. */
export function isStillBattery(
  component: Component,
  battery: Battery,
): boolean {
  return (
    component.chemistry === battery.chemistry &&
    same(component.voltage ?? 0, battery.unitVoltage) &&
    same(component.capacityAh ?? 0, battery.unitAh)
  );
}

/** A charger may run below its rating, as a solar controller on a small panel does. */
export function isStillCharger(
  component: Component,
  { type, outputA, outputV }: Charger,
): boolean {
  return (
    component.chargerType === type &&
    outputA <= (component.ratingA ?? 0) &&
    (component.systemVoltages ?? []).includes(outputV)
  );
}
