import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { components } from "catalog";
import { useForm, type Form, type Rules } from "components/form/useForm";
import { confirm } from "components/page/messages";
import { suggestionText, useWords } from "i18n";
import { RULES } from "screens/editing/rules";
import { save } from "screens/editing/save";
import {
  CHEMISTRY,
  planBank,
  RANGES,
  suggestionsFor,
  type BankSettings,
  type BankAdvice,
  type Chemistry,
  type Evaluation,
  type Plan,
  type Suggestion,
} from "sizing";
import {
  editSystem,
  evaluationOf,
  newRow,
  planAfter,
  replaceBatteries,
  setDepth,
  type Change,
} from "store";

const DIALS = ["autonomyDays", "dodPct", "coldestC", "marginPct"] as const;

export type Dial = (typeof DIALS)[number];

const rules = (): Rules<Record<Dial, number>> => ({
  autonomyDays: RULES.autonomyDays,
  dodPct: RULES.dodPct,
  coldestC: { range: RANGES.coldestC, unit: "°C" },
  marginPct: { range: RANGES.marginPct, unit: "%" },
});

export function dialChange(
  systemId: string,
  dial: Dial,
  value: number,
): Change {
  if (dial === "dodPct") return setDepth(systemId, value);
  return editSystem(
    systemId,
    dial === "autonomyDays"
      ? { autonomyDays: value }
      : { bankPlan: { [dial]: value } },
  );
}

export interface Planner {
  /** The stored plan with the dials where they stand, which during a drag is not stored yet. */
  plan: Plan;
  evaluation: Evaluation;
  advice: BankAdvice;
  dials: Form<Record<Dial, number>>;
  setCondition(changes: Partial<BankSettings>): Promise<boolean>;
  planFor(chemistry: Chemistry): Promise<void>;
  apply(suggestion: Suggestion): Promise<void>;
}

export function usePlanner(stored: Plan): Planner {
  const words = useWords();
  const { t } = words;
  const { id: systemId, autonomyDays, bankPlan } = stored.system;
  const { dodPct } = evaluationOf(stored).bank.demand;
  const settled = {
    autonomyDays,
    dodPct,
    coldestC: bankPlan.coldestC,
    marginPct: bankPlan.marginPct,
  };
  const dials = useForm(settled, rules);

  // An editor on top may change the same values, so the dials go back to following the store.
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    dials.forget(...DIALS);
  }

  const moved = DIALS.filter((dial) => dials.values[dial] !== settled[dial]);
  const plan =
    moved.length > 0
      ? planAfter(
          stored,
          ...moved.map((dial) =>
            dialChange(systemId, dial, dials.values[dial]),
          ),
        )
      : stored;
  const evaluation = evaluationOf(plan);
  const hasBatteries = plan.batteries.length > 0;

  const setCondition: Planner["setCondition"] = (changes) =>
    save(words, editSystem(systemId, { bankPlan: changes }));
  const mayReplace = (text: string): Promise<boolean> =>
    confirm(t("planner.replace"), { title: t("planner.replaceTitle"), text });

  async function apply(suggestion: Suggestion): Promise<void> {
    if (
      hasBatteries &&
      !(await mayReplace(
        t("planner.replaceText", { bank: suggestionText(words, suggestion) }),
      ))
    )
      return;
    if (
      await save(
        words,
        replaceBatteries(systemId, [newRow(systemId, suggestion.battery)]),
      )
    )
      dials.forget("dodPct");
  }

  async function planFor(chemistry: Chemistry): Promise<void> {
    if (chemistry === evaluation.bank.demand.chemistry) return;
    const [replacement] = hasBatteries
      ? suggestionsFor(plan, evaluation, chemistry, components)
      : [];
    if (replacement) return apply(replacement);

    if (
      hasBatteries &&
      !(await mayReplace(
        t("planner.removeText", { chemistry: t(`chemistry.${chemistry}`) }),
      ))
    )
      return;
    if (
      !(await setCondition({
        chemistry,
        dodPct: CHEMISTRY[chemistry].defaultDodPct,
      }))
    )
      return;
    dials.forget("dodPct");
    if (hasBatteries) await save(words, replaceBatteries(systemId, []));
  }

  return {
    plan,
    evaluation,
    advice: planBank(plan, evaluation, components),
    dials,
    setCondition,
    planFor,
    apply,
  };
}
