import type { ReactElement } from "react";
import { Pill } from "components/buttons";
import { Card, Hint, Section } from "components/layout";
import { Row } from "components/Row";
import { StatusBadge } from "components/StatusBadge";
import { Type } from "components/Type";
import {
  arrangementText,
  facts,
  sentences,
  suggestionText,
  useWords,
  type Words,
} from "i18n";
import { isSameUnit, type Battery, type Suggestion } from "sizing";
import type { Planner } from "./usePlanner";

function isInstalled(
  { battery }: Suggestion,
  [only, ...others]: readonly Battery[],
): boolean {
  return (
    only !== undefined &&
    others.length === 0 &&
    isSameUnit(only, battery) &&
    only.seriesCount === battery.seriesCount &&
    only.parallelCount === battery.parallelCount
  );
}

function remarksOn(words: Words, suggestion: Suggestion): string {
  const { t } = words;
  const { source, battery, sizedBy, needsExternalBms, withinAdvisedStrings } =
    suggestion;
  const note = needsExternalBms ? "externalBms" : suggestion.component?.note;
  return sentences(
    `${arrangementText(words, battery)}.`,
    t(`planner.sizedBy.${sizedBy}`),
    source === "lookFor" &&
      battery.maxDischargeA !== null &&
      t("planner.lookForLimit", { current: words.amps(battery.maxDischargeA) }),
    note && t(`library.note.${note}`),
    !withinAdvisedStrings && t("planner.manyStrings"),
  );
}

export function Suggestions({ planner }: { planner: Planner }): ReactElement {
  const words = useWords();
  const { t, amount } = words;
  const { suggestions } = planner.advice;
  return (
    <Section title={t("planner.suggested")}>
      {suggestions.length === 0 && <Hint>{t("planner.noSuggestion")}</Hint>}
      {suggestions.map((suggestion, rank) => {
        const bank = suggestionText(words, suggestion);
        const action = isInstalled(suggestion, planner.plan.batteries) ? (
          <StatusBadge status="ok" label={t("planner.applied")} />
        ) : (
          <Pill
            compact
            look="outlined"
            label={t("planner.apply")}
            fullLabel={`${t("planner.apply")}: ${bank}`}
            onPress={() => planner.apply(suggestion)}
          />
        );
        return (
          <Card key={rank} gap={4}>
            <Row
              title={
                suggestion.source === "lookFor"
                  ? t("planner.lookFor", { unit: bank })
                  : bank
              }
              end={action}
            />
            <Type look="small">
              {facts(
                words.ampHours(suggestion.capacityAh),
                amount(suggestion.energyKwh, "kWh", 1),
                suggestion.weightKg !== null &&
                  amount(suggestion.weightKg, "kg", 0),
                words.days(suggestion.daysReached),
              )}
            </Type>
            <Hint>{remarksOn(words, suggestion)}</Hint>
          </Card>
        );
      })}
    </Section>
  );
}
