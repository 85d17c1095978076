import { useDeferredValue, type ReactElement } from "react";
import { components } from "catalog";
import { fieldsOnVoltage } from "catalog/devices";
import { ActionButton } from "components/buttons";
import { Hint } from "components/layout";
import {
  beyondFixText,
  converterNames,
  fixStepsText,
  fixText,
  bankFixText,
  useWords,
  type Words,
} from "i18n";
import { saveUndoably } from "screens/editing/save";
import {
  fixesFor,
  bankFixesFor,
  isBeyondFix,
  type Finding,
  type Plan,
  type PlanEdit,
} from "sizing";
import { changePlan } from "store";

export interface FixProps {
  plan: Plan;
  /** An editor takes the edit into its form. Without this it is stored, with Undo. */
  onFix?: (edit: PlanEdit, action: string) => void;
}

function offersFor(
  words: Words,
  plan: Plan,
  finding: Finding,
): { label: string; action: string; edit: PlanEdit }[] {
  return [
    ...fixesFor(plan, finding, components, {
      converterNames: (voltage) => converterNames(words, plan, voltage),
      fieldsOnVoltage,
    }).map((fix) => ({
      label: fixText(words, fix, finding),
      action: fixStepsText(words, fix, finding),
      edit: fix.edit,
    })),
    ...bankFixesFor(plan, finding, components).map((fix) => ({
      label: bankFixText(words, fix),
      action: bankFixText(words, fix),
      edit: fix.edit,
    })),
  ];
}

/** A button for each fix of a finding, with the result that it gives. */
export function FixButtons({
  plan,
  finding,
  onFix,
}: FixProps & { finding: Finding }): ReactElement | ReactElement[] | null {
  const words = useWords();
  // The answer to a key comes first, and the search for fixes a moment later.
  const shownPlan = useDeferredValue<Plan | null>(plan, null);
  const shownFinding = useDeferredValue(finding);
  if (!shownPlan) return null;
  const offers = offersFor(words, shownPlan, shownFinding);
  if (offers.length === 0)
    return isBeyondFix(shownPlan, shownFinding, components) ? (
      <Hint>{beyondFixText(words, shownFinding)}</Hint>
    ) : null;
  return offers.map(({ label, action, edit }, rank) => (
    <ActionButton
      key={rank}
      compact
      look="outlined"
      label={label}
      onPress={() =>
        onFix
          ? onFix(edit, action)
          : saveUndoably(
              words,
              changePlan(plan.system.id, edit),
              words.t("fixes.applied", { fix: action }),
            )
      }
    />
  ));
}
