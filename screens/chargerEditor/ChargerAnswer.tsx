import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AnswerCard, Hint, Wrap } from "components/layout";
import { ThemedText } from "components/ThemedText";
import { DASH, facts, useWords, type Words } from "i18n";
import { CableAnswer } from "screens/cable/CableAnswer";
import type { CableForm } from "screens/cable/cableForm";
import { chargedAhOf } from "sizing";
import { ARRAY_KEYS } from "./arrayForm";
import type { ChargerDraft } from "./chargerKind";

/** What a charger gives on each kind of day. */
export function chargedText(
  { t, ampHours }: Words,
  { answer, plan, form }: ChargerDraft,
): string {
  const perDay = answer(({ days }, charger) =>
    days.map(({ index, name }) => {
      const text = ampHours(chargedAhOf(charger, plan.system.voltage, index));
      return name === null ? text : t("days.named", { day: name, text });
    }),
  );
  return perDay && form.isValid(...ARRAY_KEYS) ? facts(...perDay) : DASH;
}

interface ChargerAnswerProps {
  charged: string;
  /** Null for a charger on an inverter's cable. */
  lead: CableForm | null;
  reason: string;
}

export function ChargerAnswer({
  charged,
  lead,
  reason,
}: ChargerAnswerProps): ReactElement {
  const { t } = useWords();
  const perDay = (
    <Wrap gap={8} style={styles.perDay}>
      <ThemedText look="caps" tone="muted">
        {t("chargers.perDay")}
      </ThemedText>
      <ThemedText look="strong">{charged}</ThemedText>
    </Wrap>
  );
  return lead ? (
    <CableAnswer cable={lead} reason={reason}>
      {perDay}
    </CableAnswer>
  ) : (
    <AnswerCard gap={6}>
      {perDay}
      <Hint>{charged === DASH ? reason : t("chargerEditor.noLead")}</Hint>
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  perDay: { justifyContent: "flex-start", alignItems: "center", rowGap: 0 },
});
