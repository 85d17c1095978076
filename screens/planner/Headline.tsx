import type { ReactElement } from "react";
import { Pill } from "components/buttons";
import { Figure } from "components/Figure";
import { AnswerCard, Divider, Fill, Hint, Line, Wrap } from "components/layout";
import { Type } from "components/Type";
import { facts, useWords } from "i18n";
import { energyKwh } from "sizing";
import type { Planner } from "./usePlanner";

export function Headline({ planner }: { planner: Planner }): ReactElement {
  const { t, amount, ampHours, volts, days } = useWords();
  const { plan, evaluation, advice } = planner;
  const {
    recommendedAh,
    installedAh,
    installedV,
    usableAh,
    daysReached,
    spareAh,
    demand,
  } = evaluation.bank;
  const isShort = evaluation.findings.some(
    ({ code }) => code === "bankTooSmall",
  );

  return (
    <AnswerCard>
      <Wrap>
        <Figure
          size="hero"
          tone="accent"
          label={t("planner.recommended")}
          value={ampHours(recommendedAh)}
          caption={
            recommendedAh > 0
              ? facts(
                  amount(
                    energyKwh(recommendedAh, plan.system.voltage),
                    "kWh",
                    1,
                  ),
                  volts(plan.system.voltage),
                  t(`chemistry.${demand.chemistry}`),
                )
              : t("planner.noUse")
          }
        />
        {plan.batteries.length > 0 && (
          <Figure
            share="30%"
            label={t("planner.installed")}
            value={ampHours(installedV === null ? null : installedAh)}
            caption={
              installedV === null
                ? t("planner.noMatch", { voltage: volts(plan.system.voltage) })
                : volts(installedV)
            }
          />
        )}
      </Wrap>
      {installedAh > 0 && (
        <>
          <Divider />
          <Wrap gap={8}>
            <Figure
              size="strong"
              share="30%"
              label={t("planner.usable")}
              value={ampHours(usableAh)}
            />
            <Figure
              size="strong"
              share="30%"
              label={t("planner.lasts")}
              value={days(daysReached)}
            />
            <Figure
              size="strong"
              share="30%"
              label={t(isShort ? "planner.short" : "planner.spare")}
              value={ampHours(Math.abs(spareAh))}
              tone={isShort ? "warning" : "ink"}
            />
          </Wrap>
        </>
      )}
      {advice.heavyLoadsAh !== null && (
        <Line>
          <Fill>
            <Type look="label" tone="warning">
              {t("planner.heavyOffer", {
                capacity: ampHours(advice.heavyLoadsAh),
              })}
            </Type>
            <Hint>{t("planner.conditions.heavyLoadsHint")}</Hint>
          </Fill>
          <Pill
            compact
            look="outlined"
            label={t("planner.heavyAdopt")}
            onPress={() => planner.setCondition({ heavyLoads: true })}
          />
        </Line>
      )}
    </AnswerCard>
  );
}
