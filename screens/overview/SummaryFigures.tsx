import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { AnswerCard, Divider, Wrap } from "components/layout";
import { StatusBadge } from "components/StatusBadge";
import { useWords } from "i18n";
import { countOf, type Evaluation } from "sizing";

export function SummaryFigures({
  evaluation,
}: {
  evaluation: Evaluation;
}): ReactElement {
  const { t, amount, amps, ampHours, hours } = useWords();
  const { energy, bank, charging, findings } = evaluation;
  const { recharge } = charging;
  const missing = t(
    bank.installedAh === 0 ? "summary.needsBattery" : "summary.needsCharger",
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
      <Wrap>
        <Figure
          share="45%"
          label={t("loads.dailyUse")}
          value={amount(energy.dailyWh, "Wh", 0)}
          caption={ampHours(energy.dailyAh)}
        />
        <Figure
          share="45%"
          label={t("summary.peak")}
          value={amps(energy.peakA)}
          caption={t("summary.peakHint")}
        />
      </Wrap>
      <Figure
        label={t("planner.recommended")}
        value={ampHours(bank.recommendedAh)}
        tone="accent"
        caption={t(`chemistry.${bank.demand.chemistry}`)}
      />
      <Wrap>
        <Figure
          share="45%"
          label={t("summary.chargeTime")}
          value={hours(charging.chargeTimeH)}
          caption={recharge ? t("summary.bestCase") : missing}
        />
        <Figure
          share="45%"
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
