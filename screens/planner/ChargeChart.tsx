import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import {
  Card,
  Divider,
  Hint,
  Line,
  Section,
  Stack,
  Wrap,
} from "components/layout";
import { Type } from "components/Type";
import { sentences, shortfallAdvice, useWords, type Words } from "i18n";
import { FixButtons } from "screens/fixes/FixButtons";
import {
  forecastCharge,
  type Bank,
  type ChargeForecast,
  type Plan,
} from "sizing";
import { evaluationOf } from "store";
import { usePalette } from "utils/theme";
import { ChargePlot, UNCHARGED_DASHES } from "./ChargePlot";
import { DaySwitch, useShownDay } from "./shownDay";

function verdictText({ t, days }: Words, forecast: ChargeForecast): string {
  const { verdict, charged } = forecast;
  if (verdict.kind === "reachesFloor") {
    return t(
      charged ? "planner.chart.reachesFloor" : "planner.chart.unchargedFloor",
      { day: verdict.day },
    );
  }
  return t(`planner.chart.${charged ? verdict.kind : "unchargedSinking"}`, {
    days: days(forecast.days),
  });
}

function Key({
  label,
  color,
  dashes,
}: {
  label: string;
  color: string;
  dashes?: string;
}): ReactElement {
  return (
    <Line gap={5}>
      <Svg width={16} height={4}>
        <Path
          d="M0 2h16"
          stroke={color}
          strokeWidth={3}
          strokeDasharray={dashes}
        />
      </Svg>
      <Type look="caption">{label}</Type>
    </Line>
  );
}

function Forecast({
  forecast,
  bank,
}: {
  forecast: ChargeForecast;
  bank: Bank;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const palette = usePalette();
  const subject = t(
    bank.installedAh > 0
      ? "planner.chart.ofInstalled"
      : "planner.chart.ifRecommended",
    { capacity: words.ampHours(bank.plannedAh) },
  );
  const runsDown =
    forecast.charged !== null && forecast.verdict.kind !== "holds";
  return (
    <>
      <Stack gap={2}>
        <Hint>{subject}</Hint>
        <Type look="strong" tone={runsDown ? "warning" : "ink"}>
          {verdictText(words, forecast)}
        </Type>
      </Stack>
      <ChargePlot forecast={forecast} />
      <Wrap style={styles.keys}>
        {forecast.charged && (
          <Key label={t("planner.chart.charged")} color={palette.accent} />
        )}
        <Key
          label={t("planner.chart.uncharged")}
          color={palette.muted}
          dashes={UNCHARGED_DASHES}
        />
        <Key
          label={t("planner.chart.floor", {
            share: words.percent(forecast.floor * 100),
          })}
          color={palette.error}
        />
      </Wrap>
      <Hint>
        {sentences(
          forecast.lossesDecide && t("planner.chart.losses"),
          t("planner.chart.averaged"),
        )}
      </Hint>
    </>
  );
}

export function ChargeChart({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const day = useShownDay(plan);
  const forecast = forecastCharge(day);
  const shortfall = evaluationOf(plan)
    .findings.filter((found) => "gap" in found)
    .find((found) => found.day === day.name);
  return (
    <Section title={t("planner.chart.title")}>
      <Card>
        <DaySwitch plan={plan} />
        {forecast ? (
          <Forecast forecast={forecast} bank={day.bank} />
        ) : (
          <Hint>{t("days.noUse")}</Hint>
        )}
        {shortfall && (
          <>
            <Divider />
            <Type look="small">{shortfallAdvice(words, shortfall)}</Type>
            <FixButtons plan={plan} finding={shortfall} />
          </>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  keys: { justifyContent: "flex-start", rowGap: 4 },
});
