import {
  matchingSeries,
  same,
  SUPPLY_VOLTAGES,
  unitOfComponent,
  type Battery,
  type Charger,
  type Component,
  type Supply,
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
    // Never the fuse of the charger that was there before.
    makerFuseA: component.makerFuseA ?? null,
  };
}

/** What a DC-DC charger asks of the starter battery's side. */
export function supplyFieldsOf(component: Component): Partial<Supply> {
  const voltage = SUPPLY_VOLTAGES.find((each) => each === component.inputV);
  return {
    ...(voltage && { voltage }),
    makerFuseA: component.supplyFuseA ?? null,
  };
}

/** What a solar controller takes from its panels. */
export function arrayFieldsOf({
  maxInputV,
  maxInputA,
}: Component): Partial<NonNullable<Charger["array"]>> {
  return maxInputV ? { maxInputV, maxInputA: maxInputA ?? null } : {};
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

/** A charger may run below its ratings, as a solar controller on a small panel does. */
export function isStillCharger(
  component: Component,
  { type, outputA, outputV, supply, array }: Charger,
): boolean {
  const { inputV, maxInputV = Infinity, maxInputA = Infinity } = component;
  return (
    component.chargerType === type &&
    outputA <= (component.ratingA ?? 0) &&
    (component.systemVoltages ?? []).includes(outputV) &&
    (!supply || supply.voltage === (inputV ?? supply.voltage)) &&
    (!array ||
      (array.maxInputV <= maxInputV &&
        (array.maxInputA ?? Infinity) <= maxInputA))
  );
}
