import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Type, type Tone } from "./Type";

interface FigureProps {
  label: string;
  value: string;
  caption?: string | false | null;
  size?: "hero" | "figure" | "strong";
  tone?: Tone;
  /** Its least share of a row, which keeps columns in line from row to row. */
  share?: `${number}%`;
}

/** A small capital label over a large value. */
export function Figure({
  label,
  value,
  caption,
  size = "figure",
  tone,
  share,
}: FigureProps): ReactElement {
  return (
    <View style={[styles.figure, share ? { minWidth: share } : styles.growing]}>
      <Type look="caps" tone="muted">
        {label}
      </Type>
      <Type look={size} tone={tone}>
        {value}
      </Type>
      {caption ? (
        <View style={styles.captionRow}>
          <Type look="caption" tone="muted" style={styles.caption}>
            {caption}
          </Type>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: "100%" },
  growing: { flexGrow: 1 },
  // The caption wraps to the figure's width instead of widening it.
  captionRow: { flexDirection: "row" },
  caption: { width: 0, flexGrow: 1 },
});
