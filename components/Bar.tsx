import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "utils/theme";

interface BarProps {
  /** Shares of the whole width, from 0 to 1. */
  parts: readonly { share: number; color: string }[];
  height: number;
}

/** Decoration: its figures always stand beside it in words. */
export function Bar({ parts, height }: BarProps): ReactElement {
  const backgroundColor = usePalette().line;
  return (
    <View
      aria-hidden
      style={[
        styles.track,
        { height, borderRadius: Math.min(8, height / 2), backgroundColor },
      ]}
    >
      {parts.map(({ share, color }, index) => (
        <View
          key={index}
          style={{
            width: `${Math.min(1, share) * 100}%`,
            flexShrink: 1,
            backgroundColor: color,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", gap: 2, overflow: "hidden" },
});
