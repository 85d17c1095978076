import type { ReactElement } from "react";
import { Pill } from "components/buttons";
import { FindingNotice } from "components/Notice";
import { remedyText, useWords } from "i18n";
import { saveUndoably } from "screens/editing/save";
import { remediesFor, worstFirst, type Finding, type Plan } from "sizing";
import { changePlan } from "store";

/** A button for each way to mend a finding about the bank or its charging. A tap stores it. */
export function Remedies({
  plan,
  finding,
}: {
  plan: Plan;
  finding: Finding;
}): ReactElement[] {
  const words = useWords();
  return remediesFor(plan, finding).map((remedy) => {
    const action = remedyText(words, remedy);
    const apply = (): Promise<boolean> =>
      saveUndoably(
        words,
        changePlan(plan.system.id, remedy.edit),
        words.t("planner.remedy.done", { action }),
      );
    return (
      <Pill
        key={action}
        compact
        look="outlined"
        label={action}
        onPress={apply}
      />
    );
  });
}

export function RemediedFindings({
  plan,
  findings,
}: {
  plan: Plan;
  findings: readonly Finding[];
}): ReactElement[] {
  return worstFirst(findings).map((finding, index) => (
    <FindingNotice key={index} finding={finding}>
      <Remedies plan={plan} finding={finding} />
    </FindingNotice>
  ));
}
