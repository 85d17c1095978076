import { components } from "catalog";
import { confirm } from "components/page/messages";
import { facts, suggestionText, toBuyText, type Words } from "i18n";
import { save, saveUndoably } from "screens/editing/save";
import {
  suggestionsFor,
  unitsToBuy,
  withBank,
  withBankSettings,
  withChemistry,
  type BankSettings,
  type Chemistry,
  type Plan,
  type Suggestion,
} from "sizing";
import { bankEvaluationOf, changePlan } from "store";

export function setCondition(
  words: Words,
  systemId: string,
  settings: Partial<BankSettings>,
): Promise<boolean> {
  return save(words, changePlan(systemId, withBankSettings(settings)));
}

export async function applySuggestion(
  words: Words,
  { system, batteries }: Plan,
  suggestion: Suggestion,
): Promise<void> {
  const { t } = words;
  const bank = suggestionText(words, suggestion);
  const toBuy = toBuyText(words, unitsToBuy(batteries, suggestion.battery));
  const question = {
    title: t("planner.replaceTitle"),
    text: t("planner.replaceText", { bank: facts(bank, toBuy) }),
  };
  if (batteries.length > 0 && !(await confirm(t("planner.replace"), question)))
    return;
  await saveUndoably(
    words,
    changePlan(system.id, (plan) =>
      withBank(
        plan.batteries.map(({ id }) => id),
        suggestion.battery,
      )(plan),
    ),
    t("planner.done.applied", { bank }),
  );
}

/** Installed batteries give way to the best suggestion, if that is a real product, and are otherwise removed. */
export async function planFor(
  words: Words,
  plan: Plan,
  chemistry: Chemistry,
): Promise<void> {
  const { t } = words;
  const evaluation = bankEvaluationOf(plan);
  if (chemistry === evaluation.bank.demand.chemistry) return;
  const change = changePlan(plan.system.id, withChemistry(chemistry));
  if (plan.batteries.length === 0) return void (await save(words, change));

  const [best] = suggestionsFor(plan, evaluation, chemistry, components);
  if (best?.source === "catalog") return applySuggestion(words, plan, best);
  const named = { chemistry: t(`chemistry.${chemistry}`) };
  const question = {
    title: t("planner.removeTitle"),
    text: t("planner.removeText", named),
  };
  if (await confirm(t("planner.remove"), question))
    await saveUndoably(words, change, t("planner.done.planned", named));
}
