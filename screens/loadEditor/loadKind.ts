import { hidden } from "components/form/readForm";
import { sentences, type Words } from "i18n";
import { cableFieldsOf, cableRules } from "screens/cable/cableForm";
import { hoursRules } from "screens/editing/HoursFields";
import { placeIn, type RowKind } from "screens/editing/rowKind";
import { RULES } from "screens/editing/rules";
import type { Draft } from "screens/editing/useDraft";
import {
  currentOf,
  feedOfLoad,
  hasCircuit,
  RANGES,
  roundDown,
  type BankEvaluation,
  type Load,
  type Plan,
} from "sizing";
import { bankEvaluationOf } from "store";
import { madeForOf, startsOfNew, startsOfStored } from "./loadStarts";
import {
  drawsDirectly,
  feedVoltageOf,
  inWatts,
  voltageOf,
  wattsOf,
  type LoadValues,
} from "./loadValues";

export type LoadDraft = Draft<Load, LoadValues>;

export const DRAW_RULES = { A: RULES.amps, W: RULES.watts };

type Use = BankEvaluation["energy"]["uses"][number];

/** What a load takes on each kind of day. */
export const usesOf = (plan: Plan, { id }: Load): (Use | undefined)[] =>
  bankEvaluationOf(plan).days.map(({ energy }) =>
    energy.uses.find((use) => use.id === id),
  );

function peakProblem(
  values: LoadValues,
  plan: Plan,
  { t, amps, amount }: Words,
): string | null {
  const powerW = wattsOf(values, plan);
  const peakW = wattsOf(values, plan, "peak");
  if (powerW === null || peakW === null || roundDown(peakW / powerW) >= 1)
    return null;
  const isInWatts = values.peakUnit === "W" || !drawsDirectly(values);
  const running = isInWatts
    ? amount(powerW, "W")
    : amps(currentOf({ kind: "dc", powerW }, voltageOf(values, plan)));
  return sentences(
    t("loadEditor.peakBelow", { running }),
    isInWatts && drawsDirectly(values) && t("loadEditor.peakInAmps"),
  );
}

export const LOAD: RowKind<Load, LoadValues> = {
  ...placeIn("loads"),
  fieldsOf: cableFieldsOf,
  feedOf: feedOfLoad,

  valuesOf: ({ powerW, peakW, currentA: _currentA, ...load }) => ({
    ...load,
    amount: powerW,
    amountUnit: "W",
    peak: peakW,
    peakUnit: "W",
    typedAtV: null,
  }),

  // A mains appliance keeps its cable's fields, in case its kind is changed back.
  rowOf(values, plan) {
    const {
      amount: _amount,
      amountUnit: _amountUnit,
      peak: _peak,
      peakUnit: _peakUnit,
      typedAtV: _typedAtV,
      ...fields
    } = values;
    const { kind, name } = fields;
    const powerW = wattsOf(values, plan) ?? 0;
    return {
      ...fields,
      name: name.trim(),
      powerW,
      currentA: currentOf({ kind, powerW }, feedVoltageOf(values, plan)),
      peakW: kind === "inverter" ? null : wattsOf(values, plan, "peak"),
      madeForV: madeForOf(values, plan),
    };
  },

  rulesOf(values, plan) {
    const cable = cableRules(plan, true);
    return {
      amount: DRAW_RULES[values.amountUnit],
      ...hoursRules(plan),
      ...(values.kind === "inverter"
        ? { idleW: { range: RANGES.idleW, unit: "W" } }
        : {
            dutyPct: { range: RANGES.dutyPct, unit: "%" },
            peak: {
              ...DRAW_RULES[values.peakUnit],
              optional: true,
              check: (read, words) => peakProblem(read, plan, words),
            },
          }),
      ...(hasCircuit(values) ? cable : hidden<LoadValues>(cable)),
    };
  },

  startsOf: (values, plan, stored) =>
    stored ? startsOfStored(values, plan, stored) : startsOfNew(values, plan),
};

/** A fix states its result for the load's power, so typed amps must not follow the voltage that it brings. */
export function keepingPower<Editor extends LoadDraft>(draft: Editor): Editor {
  const { form, plan } = draft;
  return {
    ...draft,
    fix(edit, label) {
      form.set(inWatts(form.values, plan));
      draft.fix(edit, label);
    },
  };
}
