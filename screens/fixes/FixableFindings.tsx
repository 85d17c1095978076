import type { ReactElement } from "react";
import { FindingNotice } from "components/Notice";
import { worstFirst, type Finding } from "sizing";
import { FixButtons, type FixProps } from "./FixButtons";

/** One thin wire can cause all of these, and their buttons would repeat each other. */
const isTooThin = ({ code }: Finding): boolean =>
  ["wireOverloaded", "dropExceeded", "criticalDrop", "totalDrop"].includes(
    code,
  );

/** Findings in full, the worst first, each with its fixes. */
export function FixableFindings({
  findings,
  ...fixing
}: FixProps & { findings: readonly Finding[] }): ReactElement[] {
  const sorted = worstFirst(findings);
  const [firstThin] = sorted.filter(isTooThin);
  return sorted.map((finding, index) => (
    <FindingNotice key={`${index} ${finding.code}`} finding={finding}>
      {(finding === firstThin || !isTooThin(finding)) && (
        <FixButtons finding={finding} {...fixing} />
      )}
    </FindingNotice>
  ));
}
