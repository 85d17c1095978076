import {
  feedOfLoad,
  LOAD_DEFAULTS,
  powerOf,
  voltageAt,
  type Load,
  type Plan,
  type System,
  type Voltage,
} from "sizing";
import { newRow } from "store";

export type DrawUnit = "A" | "W";
/** What it draws while running, and at most. */
export type DrawKey = "amount" | "peak";

/** A load in its form: one number stands for a power and its current, in the unit that was typed last. */
export interface LoadValues extends Omit<
  Load,
  "powerW" | "currentA" | "peakW"
> {
  amount: number | null;
  amountUnit: DrawUnit;
  peak: number | null;
  peakUnit: DrawUnit;
  /** Holds typed amps at their watts while the kind has no field for them. */
  typedAtV: Voltage | null;
}

export function newLoad({ system }: Plan, name: string): LoadValues {
  const { peakW, ...defaults } = LOAD_DEFAULTS;
  return newRow(system.id, {
    ...defaults,
    name,
    amount: null,
    amountUnit: "A" as const,
    peak: peakW,
    peakUnit: "W" as const,
    typedAtV: null,
  });
}

export const drawsDirectly = ({ kind }: Pick<Load, "kind">): boolean =>
  kind === "dc" || kind === "motor";

/** Its loads may then get more than one voltage. */
export const hasConverter = ({ system }: Plan): boolean =>
  system.blocks.some(({ converter }) => converter);

export const feedVoltageOf = (values: LoadValues, plan: Plan): Voltage =>
  voltageAt(plan, feedOfLoad(plan, values));

/** The voltage at which its amps are shown and taken. */
export const voltageOf = (values: LoadValues, plan: Plan): Voltage =>
  (drawsDirectly(values) ? null : values.typedAtV) ??
  values.madeForV ??
  feedVoltageOf(values, plan);

/** A typed current is always a DC load's, so that it means the same watts under every kind. */
export function wattsOf(
  values: LoadValues,
  plan: Plan,
  key: DrawKey = "amount",
): number | null {
  const value = values[key];
  return value === null || values[`${key}Unit`] === "W"
    ? value
    : powerOf({ kind: "dc", currentA: value }, voltageOf(values, plan));
}

/** Turns typed amps into watts, so that they no longer follow the voltage. */
export function inWatts(values: LoadValues, plan: Plan): Partial<LoadValues> {
  const changes: Partial<LoadValues> = {};
  for (const key of ["amount", "peak"] as const) {
    if (values[key] === null || values[`${key}Unit`] === "W") continue;
    changes[key] = wattsOf(values, plan, key);
    changes[`${key}Unit`] = "W";
  }
  return changes;
}

export const emptyPlan = (system: System): Plan => ({
  system,
  loads: [],
  batteries: [],
  chargers: [],
});
