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
  chartSubjectText,
  refillText,
  sentences,
  shortfallAdvice,
  toFullText,
  useWords,
} from "i18n";
import { FixButtons } from "screens/fixes/FixButtons";
import {
  forecastCharge,
  refillOf,
  type ChargeForecast,
  type Day,
  type Plan,
} from "sizing";
import { bankEvaluationOf } from "store";
import { UNCHARGED_DASHES } from "utils/chargeChart";
import { usePalette } from "utils/theme";
import { ChargePlot } from "./ChargePlot";
import { DaySwitch, useShownDay } from "./shownDay";
import { VerdictLine } from "./Verdicts";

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
  day,
}: {
  forecast: ChargeForecast;
  day: Day;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const palette = usePalette();
  const { charging } = day;
  return (
    <>
      <Stack gap={2}>
        <Hint>{chartSubjectText(words, day)}</Hint>
        <VerdictLine day={day} />
        {charging.keepsUp && <Hint>{refillText(words, refillOf(day))}</Hint>}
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
          toFullText(words, charging),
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
  const { days, findings } = bankEvaluationOf(plan);
  const shortfall = findings
    .filter((found) => "gap" in found)
    .find((found) => found.day === day.name);
  const other = days.find((each) => each !== day);
  return (
    <Section title={t("planner.chart.title")}>
      <Card>
        <DaySwitch plan={plan} />
        {forecast ? (
          <Forecast forecast={forecast} day={day} />
        ) : (
          <Hint>{t("days.noUse")}</Hint>
        )}
        {shortfall && (
          <>
            <Divider />
            <ThemedText look="small">
              {shortfallAdvice(words, shortfall)}
            </ThemedText>
            <FixButtons plan={plan} finding={shortfall} />
          </>
        )}
        {other && other.charging.verdict?.kind !== "holds" && (
          <VerdictLine day={other} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  keys: { justifyContent: "flex-start", rowGap: 4 },
});
