import type { ReactElement } from "react";
import { Pill } from "components/buttons";
import { Notice } from "components/Notice";
import { useWords } from "i18n";
import { FixableFindings } from "screens/fixes/FixableFindings";
import type { Finding } from "sizing";
import type { DraftContext } from "./useDraft";

/** An editor's findings with their fixes, after the fixes that will change other rows on Save. */
export function DraftFindings({
  draft: { plan, pending, fix, dropFix },
  findings,
}: {
  draft: DraftContext;
  findings: readonly Finding[] | null;
}): ReactElement {
  const { t } = useWords();
  return (
    <>
      {pending.map((waiting, index) => (
        <Notice
          key={index}
          severity="note"
          title={t("editing.alsoChanges")}
          text={waiting.label}
        >
          <Pill
            compact
            look="quiet"
            label={t("editing.takeBack")}
            onPress={() => dropFix(waiting)}
          />
        </Notice>
      ))}
      {findings && findings.length > 0 && (
        <FixableFindings plan={plan} findings={findings} onFix={fix} />
      )}
    </>
  );
}
