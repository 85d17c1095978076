import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { ActionButton } from "components/buttons";
import { Figure } from "components/Figure";
import { AnswerCard, Divider, Hint, Stack, Wrap } from "components/layout";
import { ThemedText } from "components/ThemedText";
import { facts, mustDeliverText, useWords } from "i18n";
import {
  energyKwh,
  heavyLoadsAhOf,
  type BankEvaluation,
  type Plan,
} from "sizing";
import { bankEvaluationOf } from "store";
import { setCondition } from "./bankActions";
import { Verdicts } from "./Verdicts";

/** With less room, the button goes under the text. */
const LEAST_OFFER_WIDTH = 120;

function InstalledFigures({
  evaluation: { bank, days: kinds, shorterDay },
}: {
  evaluation: BankEvaluation;
}): ReactElement {
  const { t, ampHours, days } = useWords();
  const { usableAh, daysReached, spareAh, shortfall } = bank;
  const daysDiffer = kinds.some((day) => day.bank.daysReached !== daysReached);
  const isShort = shortfall === "capacity";
  const endsEarly = shortfall === "heavyLoads";
  return (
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
          caption={daysDiffer && shorterDay.name}
          tone={endsEarly ? "warning" : "ink"}
        />
        <Figure
          size="strong"
          share="30%"
          grows={bank.heavyLoadsTakeSpare}
          label={t(isShort ? "planner.short" : "planner.spare")}
          value={ampHours(Math.abs(spareAh))}
          tone={isShort ? "warning" : "ink"}
          caption={bank.heavyLoadsTakeSpare && t("planner.afterHeavyLoads")}
        />
      </Wrap>
    </>
  );
}

function HeavyLoadsOffer({
  systemId,
  capacityAh,
}: {
  systemId: string;
  capacityAh: number;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { fontScale } = useWindowDimensions();
  return (
    <Wrap gap={8} style={{ alignItems: "center" }}>
      <Stack
        gap={2}
        style={{ flex: 1, minWidth: LEAST_OFFER_WIDTH * fontScale }}
      >
        <ThemedText look="label" tone="warning">
          {t("planner.heavyOffer", { capacity: words.ampHours(capacityAh) })}
        </ThemedText>
        <Hint>{t("planner.conditions.heavyLoadsHint")}</Hint>
      </Stack>
      <ActionButton
        compact
        look="outlined"
        label={t("planner.heavyAdopt")}
        onPress={() => setCondition(words, systemId, { heavyLoads: true })}
      />
    </Wrap>
  );
}

export function Headline({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t, amount, ampHours, volts } = words;
  const evaluation = bankEvaluationOf(plan);
  const { bank, days, decidingDay } = evaluation;
  const { recommendedAh, installedAh, installedV, demand } = bank;
  const { id, voltage } = plan.system;
  const otherDay = days.find((day) => day !== decidingDay);
  const heavyLoadsAh = heavyLoadsAhOf(evaluation);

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
                  amount(energyKwh(recommendedAh, voltage), "kWh", 1),
                  volts(voltage),
                  t(`chemistry.${demand.chemistry}`),
                  mustDeliverText(words, bank),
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
                ? t("planner.noMatch", { voltage: volts(voltage) })
                : volts(installedV)
            }
          />
        )}
      </Wrap>
      {otherDay && recommendedAh > 0 && (
        <ThemedText look="small">
          {otherDay.bank.recommendedAh === recommendedAh
            ? t("days.sameSize")
            : t("days.decidedBy", {
                day: decidingDay.name,
                other: otherDay.name,
                capacity: ampHours(otherDay.bank.recommendedAh),
              })}
        </ThemedText>
      )}
      {installedAh > 0 && <InstalledFigures evaluation={evaluation} />}
      <Verdicts plan={plan} />
      {heavyLoadsAh !== null && (
        <HeavyLoadsOffer systemId={id} capacityAh={heavyLoadsAh} />
      )}
    </AnswerCard>
  );
}
