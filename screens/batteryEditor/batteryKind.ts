import { batteryFieldsOf, findComponent, isStillBattery } from "catalog";
import { placeIn, type RowKind } from "screens/editing/rowKind";
import { RULES } from "screens/editing/rules";
import {
  BATTERY_DEFAULTS,
  CHEMISTRY,
  RANGES,
  unitsOf,
  usualString,
  usualUnitVoltage,
  withoutBattery,
  type Battery,
  type Chemistry,
  type Component,
  type Plan,
} from "sizing";
import { evaluationOf } from "store";

type BatteryFields = Omit<Battery, "id" | "systemId">;

/** Of the planned chemistry, and in series enough to match the system. */
export function usualBattery(plan: Plan): BatteryFields {
  const { chemistry, dodPct } = evaluationOf(plan).bank.demand;
  const string = usualString(chemistry, plan.system.voltage);
  return { ...BATTERY_DEFAULTS, ...string, chemistry, dodPct };
}

/** Null once the figures are edited into another battery. */
export function componentOf(battery: Battery): Component | null {
  const attached = findComponent(battery.componentId);
  return attached && isStillBattery(attached, battery) ? attached : null;
}

/** An ordinary 12 V block takes the label that is usual for its new chemistry. */
export function relabelled(
  from: BatteryFields,
  chemistry: Chemistry,
): Partial<Battery> {
  return from.unitVoltage === usualUnitVoltage(from.chemistry)
    ? { unitVoltage: usualUnitVoltage(chemistry) }
    : {};
}

function chemistryStarts(
  { chemistry }: Battery,
  origin: BatteryFields,
): Partial<Battery> {
  if (chemistry === origin.chemistry) return {};
  const dodPct = CHEMISTRY[chemistry].defaultDodPct;
  return { dodPct, ...relabelled(origin, chemistry) };
}

/** A library battery's limit goes with it: kept for another battery, it could hide an overload. The user's own stays. */
function limitStarts(values: Battery, origin: BatteryFields): Partial<Battery> {
  const attached = findComponent(values.componentId);
  if (!attached) return {};
  const itsLimitA = attached.maxContinuousDischargeA ?? null;
  const maxDischargeA = componentOf(values) && itsLimitA;
  if (attached.id !== origin.componentId)
    return { maxDischargeA, shortCircuitA: null };
  return origin.maxDischargeA === itsLimitA ? { maxDischargeA } : {};
}

/** Owned batteries that are edited into others, or into more, are to buy unless the user says otherwise. */
function isAnother(values: Battery, origin: BatteryFields): boolean {
  return (
    values.chemistry !== origin.chemistry ||
    values.unitAh !== origin.unitAh ||
    values.unitVoltage !== origin.unitVoltage ||
    unitsOf(values) > unitsOf(origin)
  );
}

export const BATTERY: RowKind<Battery> = {
  ...placeIn("batteries"),
  without: (plan, id) => withoutBattery(id)(plan),
  valuesOf: (row) => row,
  rowOf: (values) =>
    findComponent(values.componentId) && !componentOf(values)
      ? { ...values, componentId: null }
      : values,
  rulesOf: () => ({
    unitVoltage: RULES.volts,
    unitAh: { range: RANGES.capacityAh, unit: "Ah" },
    seriesCount: { range: RANGES.count, unit: "count" },
    parallelCount: { range: RANGES.count, unit: "count" },
    dodPct: RULES.dodPct,
    maxDischargeA: { ...RULES.amps, optional: true },
    shortCircuitA: { range: RANGES.shortCircuitA, unit: "A", optional: true },
  }),
  startsOf(values, plan, stored) {
    const origin = stored ?? usualBattery(plan);
    return {
      ...chemistryStarts(values, origin),
      ...limitStarts(values, origin),
      ...(isAnother(values, origin) && { owned: false }),
    };
  },
  fieldsOf: (component, _values, { system }) =>
    batteryFieldsOf(component, system.voltage),
};
