import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import type { ChargeForecast } from "sizing";
import {
  chartGeometry,
  LABELLED_SHARES,
  UNCHARGED_DASHES,
} from "utils/chargeChart";
import { usePalette } from "utils/theme";

const HEIGHT = 150;

export function ChargePlot({
  forecast,
}: {
  forecast: ChargeForecast;
}): ReactElement {
  const { t, percent } = useWords();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const { yOf, grid, floor, uncharged, charged, dayLabels } = chartGeometry(
    forecast,
    width,
    HEIGHT,
  );

  return (
    <View aria-hidden style={styles.row}>
      <View>
        <View style={styles.shares}>
          {LABELLED_SHARES.map((share) => (
            <ThemedText key={share} look="caption" tone="muted">
              {percent(100 * share)}
            </ThemedText>
          ))}
        </View>
        <ThemedText look="caption" tone="muted">
          {t("planner.chart.day")}
        </ThemedText>
      </View>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={HEIGHT}>
          <Rect
            x={0}
            y={yOf(forecast.floor)}
            width={width}
            height={yOf(0) - yOf(forecast.floor)}
            fill={palette.errorWash}
          />
          <Path d={grid} stroke={palette.line} fill="none" />
          <Path d={floor} stroke={palette.error} strokeWidth={1.5} />
          <Path
            d={uncharged}
            stroke={palette.muted}
            strokeWidth={2}
            strokeDasharray={UNCHARGED_DASHES}
            fill="none"
          />
          {charged && (
            <Path
              d={charged}
              stroke={palette.accent}
              strokeWidth={3}
              strokeLinejoin="round"
              fill="none"
            />
          )}
        </Svg>
        <View style={styles.days}>
          {dayLabels.map(({ day, span }) => (
            <ThemedText
              key={day}
              look="caption"
              tone="muted"
              centred={dayLabels[0]?.span === 1}
              style={{
                flexGrow: span,
                flexBasis: 0,
              }}
            >
              {day}
            </ThemedText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  days: { flexDirection: "row" },
  fill: { flex: 1 },
  shares: {
    height: HEIGHT,
    justifyContent: "space-between",
    alignItems: "flex-end",
  },
});
