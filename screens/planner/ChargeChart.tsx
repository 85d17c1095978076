import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Card, Hint, Line, Section, Wrap } from "components/layout";
import { Type } from "components/Type";
import { sentences, useWords, type Words } from "i18n";
import type { ChargeForecast } from "sizing";
import { usePalette } from "utils/theme";
import { ChargePlot, UNCHARGED_DASHES } from "./ChargePlot";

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

export function ChargeChart({
  forecast,
  capacityAh,
}: {
  forecast: ChargeForecast;
  capacityAh: number;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const palette = usePalette();
  return (
    <Section title={t("planner.chart.title")}>
      <Card>
        <Type look="strong">{verdictText(words, forecast)}</Type>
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
            t("planner.chart.forBank", {
              capacity: words.ampHours(capacityAh),
            }),
            t("planner.chart.averaged"),
          )}
        </Hint>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  keys: { justifyContent: "flex-start", rowGap: 4 },
});
