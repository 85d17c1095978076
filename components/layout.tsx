import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { CORNERS, PaletteContext, PALETTES, usePalette } from "utils/theme";
import { Touchable } from "./Touchable";
import { ThemedText } from "./ThemedText";

interface BoxProps {
  gap?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Stack({ gap = 12, style, children }: BoxProps): ReactElement {
  return <View style={[{ gap }, style]}>{children}</View>;
}

/** Side by side, on one line. */
export function Line({ gap = 8, style, children }: BoxProps): ReactElement {
  return <View style={[styles.line, { gap }, style]}>{children}</View>;
}

/** Side by side while there is room, and spread over the width. */
export function Wrap({ gap = 12, style, children }: BoxProps): ReactElement {
  return (
    <View style={[styles.wrap, { columnGap: gap }, style]}>{children}</View>
  );
}

/** Takes the room that its neighbours in a `Line` leave. */
export function Fill({ gap = 2, children }: BoxProps): ReactElement {
  return <View style={[styles.fill, { gap }]}>{children}</View>;
}

export function Card({
  gap = 10,
  style,
  onPress,
  children,
}: BoxProps & { onPress?: () => unknown }): ReactElement {
  const look = [
    styles.card,
    { gap, backgroundColor: usePalette().card },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

/** The navy card that holds a screen's answer. */
export function AnswerCard({
  gap = 12,
  style,
  children,
}: BoxProps): ReactElement {
  const backgroundColor = usePalette().answerCard;
  return (
    <PaletteContext value={PALETTES.dark}>
      <View
        testID="answer"
        style={[styles.card, { gap, backgroundColor }, style]}
      >
        {children}
      </View>
    </PaletteContext>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack gap={10} style={styles.section}>
      <ThemedText look="heading" role="heading" aria-level={2}>
        {title}
      </ThemedText>
      {children}
    </Stack>
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().line }} />;
}

export function Hint({ children }: { children: string }): ReactElement {
  return (
    <ThemedText look="small" tone="muted">
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  wrap: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: 8,
  },
  fill: { flex: 1 },
  card: { padding: 14, borderRadius: CORNERS.card },
  section: { marginTop: 8 },
});
