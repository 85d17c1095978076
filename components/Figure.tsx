import type { ReactElement } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { ThemedText, type Tone } from "./ThemedText";

const LEAST_CAPTION_WIDTH = 110;
/** Above this font scale a label's longest word needs more than half a phone's width. */
const LARGE_TEXT = 1.3;

interface FigureProps {
  label: string;
  value: string;
  /** The part of the value that is large, where words like "at least" stand beside it. */
  stressed?: string;
  caption?: string | false | null;
  size?: "hero" | "figure" | "strong";
  tone?: Tone;
  /** Its least share of a row, which keeps columns in line from row to row. */
  share?: `${number}%`;
  /** Takes the rest of its row, and with it enough room for a caption's longest word. */
  grows?: boolean;
  /** One of two columns, which only a value that is too wide for it leaves. Its label wraps. */
  half?: boolean;
}

/** A small capital label over a large value. */
export function Figure({
  label,
  value,
  stressed,
  caption,
  size = "figure",
  tone,
  share,
  grows,
  half,
}: FigureProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [before, after] = stressed ? value.split(stressed) : [];
  return (
    <View
      style={[
        styles.figure,
        share ? { minWidth: share } : styles.growing,
        grows && { minWidth: LEAST_CAPTION_WIDTH * fontScale },
        half && [styles.half, fontScale > LARGE_TEXT && styles.whole],
      ]}
    >
      <View style={styles.captionRow}>
        <ThemedText look="caps" tone="muted" style={half && styles.caption}>
          {label}
        </ThemedText>
      </View>
      <ThemedText look={size} tone={tone}>
        {before ? <Text style={styles.beside}>{before}</Text> : null}
        {stressed ?? value}
        {after ? <Text style={styles.beside}>{after}</Text> : null}
      </ThemedText>
      {caption ? (
        <View style={styles.captionRow}>
          <ThemedText look="caption" tone="muted" style={styles.caption}>
            {caption}
          </ThemedText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: "100%" },
  // No line height of its own: iOS would take it for the whole line, and cut the top off the large part.
  beside: { fontSize: 13 },
  growing: { flexGrow: 1 },
  half: { minWidth: "50%", paddingRight: 8 },
  whole: { minWidth: "100%" },
  // The caption wraps to the figure's width instead of widening it.
  captionRow: { flexDirection: "row" },
  caption: { width: 0, flexGrow: 1 },
});
