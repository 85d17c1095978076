import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { AnswerCard, Divider, Wrap } from "components/layout";
import { StatusBadge } from "components/StatusBadge";
import { facts, useWords } from "i18n";
import { countOf, type Evaluation, type Voltage } from "sizing";

export function SummaryFigures({
  evaluation,
  voltage,
}: {
  evaluation: Evaluation;
  voltage: Voltage;
}): ReactElement {
  const { t, amount, amps, ampHours, hours, days, volts } = useWords();
  const { energy, bank, charging, findings } = evaluation;
  const { recharge } = charging;
  const hasBank = bank.installedAh > 0;
  const noBank = bank.governing
    ? t("planner.noMatch", { voltage: volts(voltage) })
    : t("summary.needsBattery");
  const missing = hasBank ? t("summary.needsCharger") : noBank;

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
          caption={ampHours(energy.dailyAh)}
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
          caption={t(`chemistry.${bank.demand.chemistry}`)}
        />
        <Figure
          share="47%"
          label={t("planner.installed")}
          value={ampHours(hasBank ? bank.installedAh : null)}
          caption={
            hasBank
              ? facts(t("planner.lasts"), days(bank.daysReached))
              : missing
          }
        />
      </Wrap>
      <Wrap>
        <Figure
          share="47%"
          label={t("summary.chargeTime")}
          value={hours(charging.chargeTimeH)}
          caption={recharge ? t("summary.bestCase") : missing}
        />
        <Figure
          share="47%"
          label={t("summary.toFull")}
          value={hours(charging.fullChargeH)}
          caption={
            recharge
              ? t("summary.toFullParts", {
                  bulk: hours(recharge.bulkH),
                  finish: hours(recharge.finishH),
                })
              : missing
          }
        />
      </Wrap>
      <Divider />
      <Wrap gap={8} style={{ justifyContent: "flex-start" }}>
        {badge("error")}
        {badge("warning")}
      </Wrap>
    </AnswerCard>
  );
}
