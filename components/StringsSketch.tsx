import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "utils/theme";

const UNIT = { width: 26, height: 14, gapX: 10, gapY: 6 };
const LEAD = 12;
const HEIGHT = 56;
/** Beyond these a unit would be a speck, so dashes stand for the rest. */
const MOST_DRAWN = { series: 8, parallel: 4 };

/** Batteries or panels: units in series run across, and parallel strings run down. */
export function StringsSketch({
  arrangement: row,
}: {
  /** Null keeps the room, so that the fields below stay where they are. */
  arrangement: { seriesCount: number; parallelCount: number } | null;
}): ReactElement {
  const palette = usePalette();
  if (!row) return <View style={styles.frame} />;
  const across = Math.min(row.seriesCount, MOST_DRAWN.series);
  const down = Math.min(row.parallelCount, MOST_DRAWN.parallel);
  const left = LEAD;
  const right = left + across * (UNIT.width + UNIT.gapX) + UNIT.gapX;
  const middleOf = (string: number): number =>
    2 + string * (UNIT.height + UNIT.gapY) + UNIT.height / 2;
  const height = middleOf(down - 1) + UNIT.height / 2 + 2;

  const outlines = { units: "", more: "" };
  let wires = `M0 ${height / 2}H${left}M${right} ${height / 2}h${LEAD}M${left} ${middleOf(0)}V${middleOf(down - 1)}M${right} ${middleOf(0)}V${middleOf(down - 1)}`;
  for (let string = 0; string < down; string++) {
    wires += `M${left} ${middleOf(string)}h${UNIT.gapX}`;
    for (let place = 0; place < across; place++) {
      const standsForMore =
        (place === across - 2 && row.seriesCount > across) ||
        (string === down - 2 && row.parallelCount > down);
      const x = left + UNIT.gapX + place * (UNIT.width + UNIT.gapX);
      wires += `m${UNIT.width} 0h${UNIT.gapX}`;
      const y = middleOf(string) - UNIT.height / 2;
      outlines[standsForMore ? "more" : "units"] +=
        `M${x} ${y}h${UNIT.width}v${UNIT.height}h${-UNIT.width}z`;
    }
  }

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height={Math.min(HEIGHT, height * 1.5)}
        viewBox={`0 0 ${right + LEAD} ${height}`}
      >
        <Path
          d={wires}
          stroke={palette.muted}
          strokeWidth={1.5}
          strokeLinecap="round"
          fill="none"
        />
        <Path
          d={outlines.units}
          fill={palette.accent}
          stroke={palette.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {outlines.more !== "" && (
          <Path
            d={outlines.more}
            fill="none"
            stroke={palette.accent}
            strokeDasharray="2 3"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, justifyContent: "center" },
});
