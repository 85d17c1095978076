import { components } from "catalog";
import { confirm } from "components/page/messages";
import { suggestionText, type Words } from "i18n";
import { save, saveUndoably } from "screens/editing/save";
import {
  suggestionsFor,
  withBankSettings,
  withChemistry,
  type BankSettings,
  type Chemistry,
  type Plan,
  type Suggestion,
} from "sizing";
import { bankEvaluationOf, changePlan, newRow } from "store";

function mayReplace({ t }: Words, text: string): Promise<boolean> {
  return confirm(t("planner.replace"), {
    title: t("planner.replaceTitle"),
    text,
  });
}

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
  const question = t("planner.replaceText", { bank });
  if (batteries.length > 0 && !(await mayReplace(words, question))) return;
  const row = newRow(system.id, suggestion.battery);
  await saveUndoably(
    words,
    changePlan(system.id, (plan) => ({ ...plan, batteries: [row] })),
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
  if (await mayReplace(words, t("planner.removeText", named)))
    await saveUndoably(words, change, t("planner.done.planned", named));
}
