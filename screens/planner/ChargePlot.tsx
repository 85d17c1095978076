import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import { STEPS_PER_DAY, type ChargeForecast } from "sizing";
import { usePalette } from "utils/theme";

const HEIGHT = 150;
const INSET = 8;
const MOST_POINTS = 200;
const MOST_DAY_LABELS = 8;

export const UNCHARGED_DASHES = "5 5";

const yOf = (share: number): number =>
  INSET + (1 - share) * (HEIGHT - 2 * INSET);

function curvePath(curve: readonly number[], width: number): string {
  const last = curve.length - 1;
  // Whole days divide by each of these strides, so the curve always ends on its last point.
  const stride =
    [1, 2, 4, 8].find((steps) => last / steps <= MOST_POINTS) ?? 12;
  let path = "";
  for (let step = 0; step <= last; step += stride) {
    path += `${step === 0 ? "M" : "L"}${Math.round((10 * step * width) / last) / 10} ${Math.round(10 * yOf(curve[step] ?? 0)) / 10}`;
  }
  return path;
}

export function ChargePlot({
  forecast,
}: {
  forecast: ChargeForecast;
}): ReactElement {
  const { t, percent } = useWords();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const { charged, uncharged, floor } = forecast;
  const days = Array.from(
    { length: (uncharged.length - 1) / STEPS_PER_DAY },
    (_, index) => index + 1,
  );
  const labelEvery = Math.ceil(days.length / MOST_DAY_LABELS);
  const grid =
    [0, 0.5, 1].map((share) => `M0 ${yOf(share)}H${width}`).join("") +
    days
      .map((day) => `M${((day - 1) * width) / days.length} ${yOf(1)}V${yOf(0)}`)
      .join("");

  return (
    <View aria-hidden style={styles.row}>
      <View>
        <View style={styles.shares}>
          {[100, 50, 0].map((share) => (
            <ThemedText key={share} look="caption" tone="muted">
              {percent(share)}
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
            y={yOf(floor)}
            width={width}
            height={yOf(0) - yOf(floor)}
            fill={palette.errorWash}
          />
          <Path d={grid} stroke={palette.line} fill="none" />
          <Path
            d={`M0 ${yOf(floor)}H${width}`}
            stroke={palette.error}
            strokeWidth={1.5}
          />
          <Path
            d={curvePath(uncharged, width)}
            stroke={palette.muted}
            strokeWidth={2}
            strokeDasharray={UNCHARGED_DASHES}
            fill="none"
          />
          {charged && (
            <Path
              d={curvePath(charged, width)}
              stroke={palette.accent}
              strokeWidth={3}
              strokeLinejoin="round"
              fill="none"
            />
          )}
        </Svg>
        <View style={styles.days}>
          {days
            .filter((day) => (day - 1) % labelEvery === 0)
            .map((day) => (
              <ThemedText
                key={day}
                look="caption"
                tone="muted"
                centred={labelEvery === 1}
                style={{
                  flexGrow: Math.min(labelEvery, days.length - day + 1),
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
