import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { AnswerCard, Wrap } from "components/layout";
import { useWords } from "i18n";
import { DaySwitch, useShownDay } from "screens/planner/shownDay";
import type { Plan } from "sizing";
import { Shares } from "./Shares";

/** A day's energy, and where it goes. */
export function EnergyCard({ plan }: { plan: Plan }): ReactElement {
  const { energy } = useShownDay(plan);
  const { t, wattHours, ampHours, volts } = useWords();
  return (
    <AnswerCard gap={8}>
      <DaySwitch plan={plan} />
      <Wrap gap={0} style={{ alignItems: "flex-end" }}>
        <Figure
          half
          label={t("loads.dailyUse")}
          value={wattHours(energy.dailyWh)}
          tone="accent"
        />
        <Figure
          half
          label={t("loads.atVoltage", { voltage: volts(plan.system.voltage) })}
          value={ampHours(energy.dailyAh)}
        />
      </Wrap>
      <Shares
        parts={energy.uses.map(({ name, dailyWh }) => ({
          name,
          amount: dailyWh,
        }))}
      />
    </AnswerCard>
  );
}
