import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { AnswerCard, Hint, Wrap } from "components/layout";
import { FindingLine } from "components/Notice";
import { StringsSketch } from "components/StringsSketch";
import {
  arrangementText,
  facts,
  findingHeadline,
  useWords,
  type Words,
} from "i18n";
import {
  bankVoltageOf,
  capacityOf,
  problemsIn,
  statusOf,
  type Battery,
  type Finding,
} from "sizing";

interface BatteryAnswerProps {
  /** Null while a figure of it is refused. */
  battery: Pick<
    Battery,
    "unitVoltage" | "unitAh" | "seriesCount" | "parallelCount"
  > | null;
  recommended: string | null;
  findings: readonly Finding[];
}

export function briefBatteryAnswer(
  words: Words,
  { battery, findings }: BatteryAnswerProps,
): string {
  if (!battery) return words.t("input.checkFields");
  const [worst] = problemsIn(findings);
  return worst
    ? findingHeadline(words, worst)
    : facts(
        words.volts(bankVoltageOf(battery)),
        words.ampHours(capacityOf(battery)),
      );
}

export function BatteryAnswer({
  battery,
  recommended,
  findings,
}: BatteryAnswerProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const summary = battery
    ? facts(arrangementText(words, battery), recommended)
    : t("input.checkFields");
  return (
    <AnswerCard gap={6}>
      <Wrap>
        <Figure
          label={t("batteryEditor.bankVoltage")}
          value={words.volts(battery && bankVoltageOf(battery))}
          tone={statusOf(findings) === "error" ? "error" : "accent"}
          share="45%"
        />
        <Figure
          label={t("batteryEditor.total")}
          value={words.ampHours(battery && capacityOf(battery))}
          share="45%"
        />
      </Wrap>
      <StringsSketch arrangement={battery} />
      <Hint>{summary}</Hint>
      <FindingLine findings={findings} />
    </AnswerCard>
  );
}
