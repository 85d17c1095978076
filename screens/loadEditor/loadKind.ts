import { cableFieldsOf, cableRules } from "screens/cable/cableForm";
import { hoursRules } from "screens/editing/HoursFields";
import { placeIn, startsFor, type RowKind } from "screens/editing/rowKind";
import { RULES } from "screens/editing/rules";
import {
  CABLE_DEFAULTS,
  currentOf,
  hasCircuit,
  LOAD_DEFAULTS,
  LOAD_STARTS,
  powerOf,
  RANGES,
  startingFeed,
  type Load,
  type Plan,
} from "sizing";
import { newRow } from "store";

/** A load in its form: one amount stands for power and current, in the unit that was typed last. */
export interface LoadValues extends Omit<Load, "powerW" | "currentA"> {
  amount: number | null;
  amountUnit: "A" | "W";
}

export const AMOUNT_RULES = { A: RULES.amps, W: RULES.watts };

export function newLoad({ system }: Plan, name: string): LoadValues {
  return newRow(system.id, {
    ...LOAD_DEFAULTS,
    name,
    amount: null,
    amountUnit: "A" as const,
  });
}

/** A typed current is always a DC load's, so that it means the same watts under every kind. */
export function powerIn(
  { amount, amountUnit }: LoadValues,
  { system }: Plan,
): number | null {
  return amount === null || amountUnit === "W"
    ? amount
    : powerOf({ kind: "dc", currentA: amount }, system.voltage);
}

export const drawsDirectly = ({ kind }: Pick<Load, "kind">): boolean =>
  kind === "dc" || kind === "motor";

/** What each kind has no use for. The form keeps it, in case the kind is changed back. */
const UNUSED: Record<Load["kind"], Partial<Load>> = {
  dc: {},
  motor: {},
  inverter: { peakW: null },
  appliance: { ...CABLE_DEFAULTS, peakW: null, feed: "bus" },
};

export const LOAD: RowKind<Load, LoadValues> = {
  ...placeIn("loads"),
  fieldsOf: cableFieldsOf,

  valuesOf: ({ powerW, currentA: _currentA, ...load }) => ({
    ...load,
    amount: powerW,
    amountUnit: "W",
  }),

  rowOf(values, plan) {
    const { amount: _amount, amountUnit: _amountUnit, ...fields } = values;
    const { kind, name } = fields;
    const powerW = powerIn(values, plan) ?? 0;
    return {
      ...fields,
      ...UNUSED[kind],
      name: name.trim(),
      powerW,
      currentA: currentOf({ kind, powerW }, plan.system.voltage),
    };
  },

  rulesOf(values, plan) {
    const cable = cableRules(plan);
    return {
      amount: AMOUNT_RULES[values.amountUnit],
      ...hoursRules(plan),
      ...(values.kind === "inverter"
        ? { idleW: { range: RANGES.idleW, unit: "W" } }
        : { dutyPct: { range: RANGES.dutyPct, unit: "%" } }),
      ...(drawsDirectly(values) && {
        peakW: { ...RULES.watts, optional: true },
      }),
      ...(hasCircuit(values) && {
        ...cable,
        lengthOneWayM: { ...cable.lengthOneWayM, optional: false },
      }),
    };
  },

  startsOf(values, plan, stored) {
    if (stored?.kind === values.kind) return {};
    const starts = startsFor<LoadValues>(
      LOAD_STARTS[values.kind],
      LOAD_DEFAULTS,
      stored && { values: stored, starts: LOAD_STARTS[stored.kind] },
    );
    const powerW = powerIn(values, plan);
    return stored
      ? starts
      : { ...starts, feed: startingFeed(plan, { ...values, powerW }) };
  },
};
