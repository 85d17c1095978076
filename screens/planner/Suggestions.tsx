import type { ReactElement } from "react";
import { components } from "catalog";
import { ActionButton } from "components/buttons";
import { Card, Hint, Section } from "components/layout";
import { Row } from "components/Row";
import { StatusBadge } from "components/StatusBadge";
import { ThemedText } from "components/ThemedText";
import {
  arrangementText,
  facts,
  sentences,
  suggestionText,
  toBuyText,
  useWords,
  type Words,
} from "i18n";
import {
  isSameUnit,
  stringsOf,
  suggestionsFor,
  unitsToBuy,
  type Battery,
  type Plan,
  type Suggestion,
} from "sizing";
import { bankEvaluationOf } from "store";
import { applySuggestion } from "./bankActions";

function isInstalled(
  { battery }: Suggestion,
  rows: readonly Battery[],
): boolean {
  return (
    stringsOf(rows) === battery.parallelCount &&
    rows.every(
      (row) =>
        isSameUnit(row, battery) && row.seriesCount === battery.seriesCount,
    )
  );
}

function remarksOn(words: Words, suggestion: Suggestion): string {
  const { t } = words;
  const { source, battery, sizedBy, needsExternalBms, withinAdvisedStrings } =
    suggestion;
  const note = needsExternalBms ? "externalBms" : suggestion.component?.note;
  return sentences(
    suggestion.units > 1 && `${arrangementText(words, battery)}.`,
    sizedBy === "current" && t("planner.sizedBy.current"),
    source === "lookFor" &&
      battery.maxDischargeA !== null &&
      t("planner.lookForLimit", { current: words.amps(battery.maxDischargeA) }),
    note && t(`library.note.${note}`),
    !withinAdvisedStrings && t("planner.manyStrings"),
    suggestion.exceededChargeA !== null &&
      t("planner.chargersTooFast", {
        current: words.amps(suggestion.exceededChargeA),
      }),
    source === "lookFor" && t("planner.lookForThen"),
  );
}

export function Suggestions({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t, amount } = words;
  const evaluation = bankEvaluationOf(plan);
  const { chemistry } = evaluation.bank.demand;
  const suggestions = suggestionsFor(plan, evaluation, chemistry, components);
  return (
    <Section title={t("planner.suggested")}>
      {suggestions.length === 0 && <Hint>{t("planner.noSuggestion")}</Hint>}
      {suggestions.map((suggestion, rank) => {
        const bank = suggestionText(words, suggestion);
        const remarks = remarksOn(words, suggestion);
        const action = isInstalled(suggestion, plan.batteries) ? (
          <StatusBadge status="ok" label={t("planner.applied")} />
        ) : (
          <ActionButton
            compact
            look="outlined"
            label={t("planner.apply")}
            fullLabel={`${t("planner.apply")}: ${bank}`}
            onPress={() => applySuggestion(words, plan, suggestion)}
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
              // A size to look for is no battery yet, so it cannot be stored.
              end={suggestion.source !== "lookFor" && action}
            />
            <ThemedText look="small">
              {facts(
                words.ampHours(suggestion.capacityAh),
                amount(suggestion.energyKwh, "kWh", 1),
                suggestion.weightKg !== null &&
                  amount(suggestion.weightKg, "kg", 0),
                words.days(suggestion.daysReached),
                toBuyText(
                  words,
                  unitsToBuy(plan.batteries, suggestion.battery),
                ),
              )}
            </ThemedText>
            {remarks ? <Hint>{remarks}</Hint> : null}
          </Card>
        );
      })}
    </Section>
  );
}
