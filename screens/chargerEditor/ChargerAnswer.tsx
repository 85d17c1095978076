import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AnswerCard, Hint, Wrap } from "components/layout";
import { FindingLine } from "components/Notice";
import { ThemedText } from "components/ThemedText";
import { DASH, facts, findingHeadline, useWords, type Words } from "i18n";
import { briefText } from "screens/cable/answerTexts";
import { CableAnswer } from "screens/cable/CableAnswer";
import type { CableForm } from "screens/cable/cableForm";
import { chargedAhOf, type Finding } from "sizing";
import { bankEvaluationOf, circuitIn } from "store";
import { ARRAY_KEYS } from "./arrayForm";
import type { ChargerDraft } from "./chargerKind";

/** What a charger gives on each kind of day. */
function chargedText(
  { t, ampHours }: Words,
  { answer, plan, form }: ChargerDraft,
): string {
  const perDay = answer((each, charger) =>
    bankEvaluationOf(each).days.map(({ index, name }) => {
      const text = ampHours(chargedAhOf(charger, plan.system.voltage, index));
      return name === null ? text : t("days.named", { day: name, text });
    }),
  );
  return perDay && form.isValid(...ARRAY_KEYS) ? facts(...perDay) : DASH;
}

interface ChargerAnswerProps {
  charged: string;
  panelFaults: readonly Finding[];
  /** Null for a charger on an inverter's cable. */
  lead: CableForm | null;
  reason: string;
}

function ChargerAnswer({
  charged,
  panelFaults,
  lead,
  reason,
}: ChargerAnswerProps): ReactElement {
  const { t } = useWords();
  const head = (
    <>
      <Wrap gap={8} style={styles.perDay}>
        <ThemedText look="caps" tone="muted">
          {t("chargers.perDay")}
        </ThemedText>
        <ThemedText look="strong">{charged}</ThemedText>
      </Wrap>
      <FindingLine findings={panelFaults} />
    </>
  );
  return lead ? (
    <CableAnswer cable={lead} reason={reason}>
      {head}
    </CableAnswer>
  ) : (
    <AnswerCard gap={6}>
      {head}
      <Hint>{charged === DASH ? reason : t("chargerEditor.noLead")}</Hint>
    </AnswerCard>
  );
}

/** For `EditorPage`. The panels' own answer scrolls, so what is wrong with them also shows in this one. */
export function chargerAnswerOf(
  words: Words,
  draft: ChargerDraft,
  lead: CableForm | null,
  reason: string,
): { answer: ReactElement; briefAnswer: string } {
  const charged = chargedText(words, draft);
  const panelFaults =
    draft.answer((plan, { id }) =>
      circuitIn(plan, { kind: "array", id })?.findings.filter(({ code }) =>
        code.startsWith("array"),
      ),
    ) ?? [];
  const [fault] = panelFaults;
  const usual = lead ? briefText(words, lead.circuit, reason) : charged;
  return {
    answer: <ChargerAnswer {...{ charged, panelFaults, lead, reason }} />,
    briefAnswer: fault ? findingHeadline(words, fault) : usual,
  };
}

const styles = StyleSheet.create({
  perDay: { justifyContent: "flex-start", alignItems: "center", rowGap: 0 },
});
