import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { AnswerCard, Wrap } from "components/layout";
import { chargerName, useWords } from "i18n";
import { DaySwitch, useShownDay } from "screens/planner/shownDay";
import { Verdicts } from "screens/planner/Verdicts";
import { chargedAhOf, type Plan } from "sizing";
import { Shares } from "./Shares";

/** A day's charge beside its use. */
export function ChargeCard({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t, ampHours } = words;
  const { charging, energy, index } = useShownDay(plan);
  return (
    <AnswerCard gap={8}>
      <DaySwitch plan={plan} />
      <Wrap gap={0} style={{ alignItems: "flex-end" }}>
        <Figure
          half
          label={t("chargers.charged")}
          value={ampHours(charging.dailyAh)}
          tone={charging.keepsUp ? "accent" : "warning"}
        />
        <Figure
          half
          label={t("chargers.used")}
          value={ampHours(energy.dailyAh)}
        />
      </Wrap>
      <Shares
        parts={plan.chargers.map((charger) => ({
          name: chargerName(words, plan, charger.id) ?? "",
          amount: chargedAhOf(charger, plan.system.voltage, index),
        }))}
      />
      <Verdicts plan={plan} />
    </AnswerCard>
  );
}
