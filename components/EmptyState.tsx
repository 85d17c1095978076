import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "utils/theme";
import { Icon, type IconName } from "./Icon";
import { Stack } from "./layout";
import { ThemedText } from "./ThemedText";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** For an empty tab rather than a whole screen. */
  small?: boolean;
  level?: 1 | 2;
}

export function EmptyState({
  icon,
  title,
  text,
  small,
  level = 2,
}: EmptyStateProps): ReactElement {
  const backgroundColor = usePalette().accentWash;
  const size = small ? 88 : 132;
  return (
    <Stack style={styles.middle}>
      <View
        style={[
          styles.circle,
          {
            width: size,
            height: size,
            borderRadius: size / 2,
            backgroundColor,
          },
        ]}
      >
        <Icon name={icon} size={size * 0.6} tone="accent" />
      </View>
      <ThemedText
        look={small ? "figure" : "title"}
        role="heading"
        aria-level={level}
        centred
      >
        {title}
      </ThemedText>
      {text ? (
        <ThemedText tone="muted" centred>
          {text}
        </ThemedText>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 24,
  },
  circle: { alignItems: "center", justifyContent: "center", marginBottom: 8 },
});
