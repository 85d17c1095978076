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
  isAboutWiring,
  isBeyondFix,
  type Finding,
  type Plan,
  type PlanEdit,
  type Voltage,
} from "sizing";
import { bankEvaluationOf, changePlan, circuitIn, evaluationOf } from "store";
import { keepTogether } from "utils/keepTogether";

export interface FixProps {
  plan: Plan;
  /** The plan holds a guess for a field that is missing or refused, so no result is shown. */
  isGuessed?: boolean;
  /** An editor takes the edit into its form. Without this it is stored, with Undo. */
  onFix?: (edit: PlanEdit, action: string) => void;
}

interface Offer {
  label: string;
  action: string;
  edit: PlanEdit;
}

function offersFor(words: Words, plan: Plan, finding: Finding): Offer[] {
  if (!isAboutWiring(finding))
    return bankFixesFor(plan, finding, components, evaluationOf).map((fix) => {
      const label = bankFixText(words, fix);
      return { label, action: label, edit: fix.edit };
    });
  const help = {
    converterNames: (voltage: Voltage) => converterNames(words, plan, voltage),
    fieldsOnVoltage,
  };
  return fixesFor(
    plan,
    finding,
    components,
    help,
    bankEvaluationOf(plan),
    (subject) => circuitIn(plan, subject),
  ).map((fix) => ({
    label: fixText(words, fix, finding),
    action: fixStepsText(words, fix, finding),
    edit: fix.edit,
  }));
}

/** A button for each fix of a finding, with the result that it gives. */
export function FixButtons({
  plan,
  finding,
  isGuessed,
  onFix,
}: FixProps & { finding: Finding }): ReactElement | ReactElement[] | null {
  const words = useWords();
  // The answer to a key comes first, and the search for fixes a moment later.
  const shownPlan = useDeferredValue<Plan | null>(plan, null);
  const shownFinding = useDeferredValue(finding);
  if (!shownPlan) return null;
  const offers = offersFor(words, shownPlan, shownFinding);
  if (offers.length === 0)
    return isAboutWiring(shownFinding) &&
      isBeyondFix(evaluationOf(shownPlan), shownFinding) ? (
      <Hint>{beyondFixText(words, shownFinding)}</Hint>
    ) : null;
  return offers.map(({ label, action, edit }, rank) => (
    <ActionButton
      key={rank}
      compact
      look="outlined"
      label={keepTogether(isGuessed ? action : label)}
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
