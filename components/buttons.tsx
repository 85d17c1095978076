import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CORNERS, usePalette } from "utils/theme";
import { useStableCallback } from "utils/useStableCallback";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { ThemedText } from "./ThemedText";

interface ButtonProps {
  label: string;
  onPress: () => unknown;
}

interface ActionButtonProps extends ButtonProps {
  look?: "filled" | "outlined" | "danger" | "quiet" | "unavailable";
  compact?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  fullLabel?: string;
}

export function ActionButton({
  label,
  onPress,
  look = "filled",
  compact,
  grow,
  fullLabel,
}: ActionButtonProps): ReactElement {
  const press = useStableCallback(onPress);
  const palette = usePalette();
  const tone = (
    {
      filled: "onAccent",
      outlined: "accent",
      danger: "error",
      quiet: "muted",
      unavailable: "muted",
    } as const
  )[look];
  const backgroundColor =
    look === "filled"
      ? palette.accent
      : look === "unavailable"
        ? palette.line
        : undefined;
  const ground = {
    backgroundColor,
    borderColor: backgroundColor ?? palette[tone],
  };
  return (
    <Touchable
      onPress={press}
      aria-label={fullLabel}
      style={[
        styles.pill,
        compact && styles.compact,
        grow && styles.grow,
        ground,
      ]}
    >
      <ThemedText look={compact ? "label" : "heading"} tone={tone} centred>
        {label}
      </ThemedText>
    </Touchable>
  );
}

export function QuietLink({ label, onPress }: ButtonProps): ReactElement {
  const press = useStableCallback(onPress);
  return (
    <Touchable onPress={press} style={styles.link}>
      <ThemedText tone="muted" centred style={styles.underlined}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: IconName;
  round?: boolean;
  /** For a stepper: see `Touchable`. */
  repeats?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  round,
  repeats,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      onPress={onPress}
      repeats={repeats}
      aria-label={label}
      style={styles.middle}
    >
      <View
        style={
          round && [
            styles.middle,
            styles.bubble,
            { backgroundColor: palette.line },
          ]
        }
      >
        <Icon name={icon} size={round ? 20 : 24} />
      </View>
    </Touchable>
  );
}

export function AddCard({ label, onPress }: ButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.middle, styles.dashed, { borderColor: palette.outline }]}
    >
      <Icon name="add" />
      <ThemedText look="strong">{label}</ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 56,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: CORNERS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  // Half its least height, so that the corners stay clear of a label of several lines.
  compact: { minHeight: 44, minWidth: 64, borderWidth: 1.5, borderRadius: 22 },
  grow: { flexGrow: 1 },
  link: {
    paddingHorizontal: 8,
    justifyContent: "center",
    alignSelf: "center",
    maxWidth: "100%",
  },
  underlined: { textDecorationLine: "underline" },
  middle: { alignItems: "center", justifyContent: "center" },
  bubble: { width: 32, height: 32, borderRadius: 16 },
  dashed: {
    flexDirection: "row",
    gap: 8,
    minHeight: 64,
    padding: 12,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: CORNERS.card,
  },
});
