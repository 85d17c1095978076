import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Figure } from "components/Figure";
import { AnswerCard, Divider, Wrap } from "components/layout";
import { StatusBadge } from "components/StatusBadge";
import { facts, mustDeliverText, useWords } from "i18n";
import { Verdicts } from "screens/planner/Verdicts";
import {
  countOf,
  failsBetweenCharges,
  refillOf,
  type Day,
  type Evaluation,
  type Plan,
} from "sizing";

function RefillFigure({ day }: { day: Day }): ReactElement {
  const { t, days, percent } = useWords();
  const refill = refillOf(day);
  return (
    <Figure
      half
      label={facts(t("summary.refill"), day.name)}
      value={refill ? days(refill.days) : t("summary.never")}
      tone={refill ? "ink" : "warning"}
      caption={
        refill &&
        t("summary.refillShare", { share: percent(refill.share * 100, 0) })
      }
    />
  );
}

export function SummaryFigures({
  evaluation,
  plan,
}: {
  evaluation: Evaluation;
  plan: Plan;
}): ReactElement {
  const words = useWords();
  const { t, wattHours, amps, ampHours, days, hours, volts } = words;
  const { energy, bank, charging, decidingDay, findings } = evaluation;
  const hasBank = bank.installedAh > 0;
  const noBank = bank.governing
    ? t("planner.noMatch", { voltage: volts(plan.system.voltage) })
    : t("summary.needsBattery");
  const noTime = hasBank ? t("summary.needsCharger") : noBank;
  const needsBms = findings.some(({ code }) => code === "externalBms");
  const refilledDays = evaluation.days.filter(
    (day) =>
      charging.recharge && day.energy.dailyAh > 0 && !failsBetweenCharges(day),
  );

  const badge = (severity: "error" | "warning"): ReactElement => {
    const count = countOf(findings, severity);
    return (
      <StatusBadge
        status={count > 0 ? severity : "ok"}
        label={t(`summary.${severity}s`, { count })}
      />
    );
  };

  return (
    <AnswerCard>
      <Wrap gap={0} style={styles.figures}>
        <Figure
          half
          label={t("loads.dailyUse")}
          value={wattHours(energy.dailyWh)}
          caption={facts(ampHours(energy.dailyAh), decidingDay.name)}
        />
        <Figure
          half
          label={t("summary.peak")}
          value={amps(energy.peakA)}
          caption={t("summary.peakHint")}
        />
        <Figure
          half
          label={t("planner.recommended")}
          value={ampHours(bank.recommendedAh)}
          tone="accent"
          caption={facts(
            t(`chemistry.${bank.demand.chemistry}`),
            mustDeliverText(words, bank),
          )}
        />
        <Figure
          half
          label={t("planner.installed")}
          value={ampHours(hasBank ? bank.installedAh : null)}
          caption={facts(
            !hasBank && noBank,
            bank.daysReached !== null &&
              `${t("planner.lasts")} ${days(bank.daysReached)}`,
            needsBms && t("planner.needsBms"),
          )}
        />
        <Figure
          half
          label={t("summary.chargeTime")}
          value={hours(charging.chargeTimeH)}
          caption={charging.recharge ? t("summary.bestCase") : noTime}
        />
        {refilledDays.map((day) => (
          <RefillFigure key={day.index} day={day} />
        ))}
      </Wrap>
      <Divider />
      <Verdicts plan={plan} />
      <Wrap gap={8} style={styles.badges}>
        {badge("error")}
        {badge("warning")}
      </Wrap>
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: 12 },
  badges: { justifyContent: "flex-start" },
});
