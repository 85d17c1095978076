import type { ReactElement } from "react";
import { FindingNotice } from "components/Notice";
import { subjectName, useWords } from "i18n";
import { findingsAbout, isTooThin, worstFirst, type Finding } from "sizing";
import { FixButtons, type FixProps } from "./FixButtons";

interface FixableFindingsProps extends FixProps {
  findings: readonly Finding[];
  /** For findings of several subjects: each then names its own, and leads to it. */
  onOpen?: (finding: Finding) => void;
}

/** Findings in full, the worst first, each with its fixes. */
export function FixableFindings({
  findings,
  onOpen,
  ...fixing
}: FixableFindingsProps): ReactElement[] {
  const words = useWords();
  const sorted = worstFirst(findings);
  // On one run, their buttons would repeat each other.
  const thin = sorted.filter(isTooThin);
  return sorted.map((finding, index) => (
    <FindingNotice
      key={`${index} ${finding.code}`}
      finding={finding}
      about={onOpen && subjectName(words, fixing.plan, finding.subject)}
      onPress={onOpen && (() => onOpen(finding))}
    >
      {findingsAbout(thin, finding.subject).indexOf(finding) < 1 && (
        <FixButtons finding={finding} {...fixing} />
      )}
    </FindingNotice>
  ));
}
