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
import { ThemedText } from "components/ThemedText";
import {
  gapText,
  sentences,
  shortfallAdvice,
  useWords,
  type Words,
} from "i18n";
import { FixButtons } from "screens/fixes/FixButtons";
import {
  forecastCharge,
  gapOf,
  type Bank,
  type ChargeForecast,
  type Plan,
} from "sizing";
import { bankEvaluationOf } from "store";
import { usePalette } from "utils/theme";
import { ChargePlot, UNCHARGED_DASHES } from "./ChargePlot";
import { DaySwitch, useShownDay } from "./shownDay";

function verdictText({ t, days }: Words, forecast: ChargeForecast): string {
  const { verdict, charged, unchargedDays } = forecast;
  if (!charged) return t("planner.chart.lasts", { days: days(unchargedDays) });
  return verdict.kind === "reachesFloor"
    ? t("planner.chart.reachesFloor", { day: verdict.day })
    : t(`planner.chart.${verdict.kind}`);
}

function runsDown({ charged, verdict }: ChargeForecast): boolean {
  return charged !== null && verdict.kind !== "holds";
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
      <ThemedText look="caption">{label}</ThemedText>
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
  return (
    <>
      <Stack gap={2}>
        <Hint>{subject}</Hint>
        <ThemedText look="strong" tone={runsDown(forecast) ? "warning" : "ink"}>
          {verdictText(words, forecast)}
        </ThemedText>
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
  const shortfall = bankEvaluationOf(plan)
    .findings.filter((found) => "gap" in found)
    .find((found) => found.day === day.name);
  // A bank that is only recommended can run down without being a warning yet.
  const advice = shortfall
    ? shortfallAdvice(words, shortfall)
    : forecast && runsDown(forecast) && gapText(words, gapOf(plan, day));
  return (
    <Section title={t("planner.chart.title")}>
      <Card>
        <DaySwitch plan={plan} />
        {forecast ? (
          <Forecast forecast={forecast} bank={day.bank} />
        ) : (
          <Hint>{t("days.noUse")}</Hint>
        )}
        {advice ? (
          <>
            <Divider />
            <ThemedText look="small">{advice}</ThemedText>
          </>
        ) : null}
        {shortfall && <FixButtons plan={plan} finding={shortfall} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  keys: { justifyContent: "flex-start", rowGap: 4 },
});
