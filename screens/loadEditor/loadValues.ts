import type { Rules } from "components/form/useForm";
import { RULES } from "screens/editing/rules";
import {
  currentOf,
  LOAD_DEFAULTS,
  NEW_INVERTER_IDLE_W,
  powerOf,
  RANGES,
  type LengthUnit,
  type Load,
  type LoadKind,
  type Voltage,
} from "sizing";

/** A load in its form: one amount stands for power and current, in the unit that was typed last. */
export interface LoadValues extends Omit<Load, "powerW" | "currentA"> {
  amount: number | null;
  amountUnit: "A" | "W";
}

export function valuesOf({
  powerW,
  currentA: _currentA,
  ...load
}: Load): LoadValues {
  return { ...load, amount: powerW, amountUnit: "W" };
}

export function blankValues(name: string): Omit<LoadValues, "id" | "systemId"> {
  return { ...LOAD_DEFAULTS, name, amount: null, amountUnit: "A" };
}

function powerIn(
  { kind, amount, amountUnit }: LoadValues,
  voltage: Voltage,
): number | null {
  return amount === null || amountUnit === "W"
    ? amount
    : powerOf({ kind, currentA: amount }, voltage);
}

/** What an appliance, which has no circuit, keeps of a circuit's fields. */
const NO_CIRCUIT = {
  lengthOneWayM: null,
  dropLimitPct: null,
  makerFuseA: null,
  wireComponentId: null,
  fuseComponentId: null,
} satisfies Partial<Load>;

/** Null until there is an amount. */
export function loadOf(values: LoadValues, voltage: Voltage): Load | null {
  const powerW = powerIn(values, voltage);
  if (powerW === null) return null;
  const { amount: _amount, amountUnit: _amountUnit, ...fields } = values;
  return {
    ...fields,
    ...(fields.kind === "appliance" && NO_CIRCUIT),
    name: fields.name.trim(),
    powerW,
    currentA: currentOf({ kind: fields.kind, powerW }, voltage),
  };
}

/** Inverters and appliances are rated in watts. */
export function changesForKind(
  values: LoadValues,
  kind: LoadKind,
  voltage: Voltage,
): Partial<LoadValues> {
  return {
    kind,
    ...(values.amountUnit === "A" && {
      amount: powerIn(values, voltage),
      amountUnit: "W",
    }),
    ...(kind === "inverter" &&
      values.idleW === 0 && { idleW: NEW_INVERTER_IDLE_W }),
  };
}

export const POWER_RULE = { range: RANGES.powerW, unit: "W" } as const;

export function rulesOf(
  { kind, amountUnit }: LoadValues,
  lengthUnit: LengthUnit,
): Rules<LoadValues> {
  return {
    amount: amountUnit === "A" ? RULES.amps : POWER_RULE,
    hoursPerDay: RULES.hours,
    ...(kind === "inverter"
      ? { idleW: { range: RANGES.idleW, unit: "W" } }
      : { dutyPct: { range: RANGES.dutyPct, unit: "%" } }),
    ...(kind !== "appliance" && {
      lengthOneWayM: { range: RANGES.lengthM, unit: lengthUnit },
      dropLimitPct: { ...RULES.dropPct, optional: true },
      makerFuseA: { ...RULES.amps, optional: true },
    }),
  };
}
