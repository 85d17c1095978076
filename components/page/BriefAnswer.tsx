import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ThemedText } from "components/ThemedText";
import { keepTogether } from "utils/keepTogether";
import { CORNERS, PaletteContext, PALETTES, usePalette } from "utils/theme";
import { MOST_TITLE_SCALE } from "./TitleBar";

/** The answer card in a line, for the title bar. */
export function BriefAnswer({ text }: { text: string }): ReactElement {
  const backgroundColor = usePalette().answerCard;
  return (
    <PaletteContext value={PALETTES.dark}>
      <View testID="brief-answer" style={[styles.card, { backgroundColor }]}>
        <ThemedText
          look="label"
          centred
          numberOfLines={2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MOST_TITLE_SCALE}
        >
          {keepTogether(text)}
        </ThemedText>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 40,
    justifyContent: "center",
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: CORNERS.card,
  },
});
