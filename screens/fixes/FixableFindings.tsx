import type { ReactElement } from "react";
import { FindingNotice } from "components/Notice";
import { worstFirst, type Finding } from "sizing";
import { FixButtons, type FixProps } from "./FixButtons";

/** Findings in full, the worst first, each with its fixes. */
export function FixableFindings({
  findings,
  ...fixing
}: FixProps & { findings: readonly Finding[] }): ReactElement[] {
  return worstFirst(findings).map((finding, index) => (
    <FindingNotice key={`${index} ${finding.code}`} finding={finding}>
      <FixButtons finding={finding} {...fixing} />
    </FindingNotice>
  ));
}
