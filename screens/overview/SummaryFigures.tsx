import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Figure } from "components/Figure";
import { AnswerCard, Divider, Wrap } from "components/layout";
import { StatusBadge } from "components/StatusBadge";
import { facts, mustDeliverText, useWords } from "i18n";
import { Verdicts } from "screens/planner/Verdicts";
import {
  countOf,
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
      share="47%"
      label={facts(t("summary.refill"), day.name)}
      value={refill ? days(refill.days) : t("summary.never")}
      tone={refill ? "ink" : "warning"}
      caption={
        refill
          ? t("summary.refillTo", { share: percent(refill.share * 100, 0) })
          : t("summary.refillHint")
      }
    />
  );
}

/** `missing` says what the times lack, where there are none. */
function ChargeFigures({
  evaluation: { charging, days },
  missing,
}: {
  evaluation: Evaluation;
  missing: string;
}): ReactElement {
  const { t, hours } = useWords();
  const { recharge } = charging;
  const usedDays = days.filter(({ energy }) => energy.dailyAh > 0);
  return (
    <>
      <Wrap>
        <Figure
          share="47%"
          label={t("summary.chargeTime")}
          value={hours(charging.chargeTimeH)}
          caption={recharge ? t("summary.bestCase") : missing}
        />
      </Wrap>
      {recharge && usedDays.length > 0 && (
        <Wrap>
          {usedDays.map((day) => (
            <RefillFigure key={day.index} day={day} />
          ))}
        </Wrap>
      )}
    </>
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
  const { t, amount, amps, ampHours, days, volts } = words;
  const { energy, bank, decidingDay, findings } = evaluation;
  const hasBank = bank.installedAh > 0;
  const noBank = bank.governing
    ? t("planner.noMatch", { voltage: volts(plan.system.voltage) })
    : t("summary.needsBattery");
  const needsBms = findings.some(({ code }) => code === "externalBms");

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
      <Wrap>
        <Figure
          share="47%"
          label={t("loads.dailyUse")}
          value={amount(energy.dailyWh, "Wh", 0)}
          caption={facts(ampHours(energy.dailyAh), decidingDay.name)}
        />
        <Figure
          share="47%"
          label={t("summary.peak")}
          value={amps(energy.peakA)}
          caption={t("summary.peakHint")}
        />
      </Wrap>
      <Wrap>
        <Figure
          share="47%"
          label={t("planner.recommended")}
          value={ampHours(bank.recommendedAh)}
          tone="accent"
          caption={facts(
            t(`chemistry.${bank.demand.chemistry}`),
            mustDeliverText(words, bank),
          )}
        />
        <Figure
          share="47%"
          label={t("planner.installed")}
          value={ampHours(hasBank ? bank.installedAh : null)}
          caption={facts(
            !hasBank && noBank,
            bank.daysReached !== null &&
              `${t("planner.lasts")} ${days(bank.daysReached)}`,
            needsBms && t("planner.needsBms"),
          )}
        />
      </Wrap>
      <ChargeFigures
        evaluation={evaluation}
        missing={hasBank ? t("summary.needsCharger") : noBank}
      />
      <Verdicts plan={plan} />
      <Divider />
      <Wrap gap={8} style={styles.badges}>
        {badge("error")}
        {badge("warning")}
      </Wrap>
    </AnswerCard>
  );
}

const styles = StyleSheet.create({ badges: { justifyContent: "flex-start" } });
