import type { ReactElement, Ref } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { keepTogether } from "utils/keepTogether";
import { FONTS } from "utils/fonts";
import { usePalette } from "utils/theme";

export type Tone =
  "ink" | "muted" | "accent" | "onAccent" | "warning" | "error";

interface ThemedTextProps extends TextProps {
  look?: keyof typeof LOOKS;
  tone?: Tone;
  centred?: boolean;
  ref?: Ref<Text>;
}

/** All of the app's text. */
export function ThemedText({
  look = "body",
  tone = "ink",
  centred,
  style,
  children,
  ...rest
}: ThemedTextProps): ReactElement {
  const color = usePalette()[tone];
  const isProse = look === "small" || look === "caption";
  return (
    <Text
      {...rest}
      style={[
        styles.text,
        LOOKS[look],
        centred && styles.centred,
        { color },
        style,
      ]}
    >
      {isProse && typeof children === "string"
        ? keepTogether(children)
        : children}
    </Text>
  );
}

// The weight comes with the font file. A fontWeight would make Android thicken it again.
const LOOKS = StyleSheet.create({
  hero: {
    fontFamily: FONTS.bold,
    fontSize: 40,
    lineHeight: 48,
    fontVariant: ["tabular-nums"],
  },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  figure: {
    fontFamily: FONTS.bold,
    fontSize: 21,
    lineHeight: 28,
    fontVariant: ["tabular-nums"],
  },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  caps: {
    fontFamily: FONTS.regular,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  centred: { textAlign: "center" },
});
