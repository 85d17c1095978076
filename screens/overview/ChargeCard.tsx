import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { AnswerCard, Wrap } from "components/layout";
import { useWords } from "i18n";
import { DaySwitch, useShownDay } from "screens/planner/shownDay";
import { Verdicts } from "screens/planner/Verdicts";
import type { Plan } from "sizing";

/** A day's charge beside its use. */
export function ChargeCard({ plan }: { plan: Plan }): ReactElement {
  const { t, ampHours } = useWords();
  const { charging, energy } = useShownDay(plan);
  return (
    <AnswerCard>
      <DaySwitch plan={plan} />
      <Wrap>
        <Figure
          share="45%"
          label={t("chargers.charged")}
          value={ampHours(charging.dailyAh)}
          tone={charging.keepsUp ? "accent" : "warning"}
        />
        <Figure
          share="45%"
          label={t("chargers.used")}
          value={ampHours(energy.dailyAh)}
        />
      </Wrap>
      <Verdicts plan={plan} />
    </AnswerCard>
  );
}
