import { useDeferredValue, type ReactElement } from "react";
import { ActionButton } from "components/buttons";
import { Notice } from "components/Notice";
import { useWords } from "i18n";
import { FixableFindings } from "screens/fixes/FixableFindings";
import type { Finding } from "sizing";
import { useStableCallback } from "utils/useStableCallback";
import type { DraftContext } from "./useDraft";

interface FindingsProps {
  draft: DraftContext;
  /** Null while they depend on a refused field. */
  findings: readonly Finding[] | null;
}

/** Findings whose fixes change the form. They follow a key a moment after its answer. */
export function FindingsToFix({
  draft,
  findings,
}: FindingsProps): ReactElement | null {
  const fix = useStableCallback(draft.fix);
  const plan = useDeferredValue(draft.plan);
  const isGuessed = useDeferredValue(draft.isGuessed);
  const shown = useDeferredValue(findings);
  return shown?.length ? (
    <FixableFindings
      plan={plan}
      findings={shown}
      isGuessed={isGuessed}
      onFix={fix}
    />
  ) : null;
}

/** An editor's findings with their fixes, after the fixes that will change other rows on Save. */
export function DraftFindings({
  draft,
  findings,
}: FindingsProps): ReactElement {
  const { pending, dropFix } = draft;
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
          <ActionButton
            compact
            look="quiet"
            label={t("editing.takeBack")}
            onPress={() => dropFix(waiting)}
          />
        </Notice>
      ))}
      <FindingsToFix draft={draft} findings={findings} />
    </>
  );
}
