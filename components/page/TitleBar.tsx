import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View, type Text } from "react-native";
import { IconButton } from "components/buttons";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import { GUTTER, TOUCH_SIZE } from "utils/theme";

/** A long system name gets smaller type instead of being cut off. */
const LONG_TITLE = 32;
/** The bar never scrolls away, so with large text it must leave room for the page. */
export const MOST_TITLE_SCALE = 1.3;

export interface TitleBarProps {
  title: string;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
  /** Lies over the title, so that showing it moves nothing. */
  banner?: ReactNode;
  titleRef?: Ref<Text>;
}

/** Centred between its buttons, or large and at the left on the home screen. */
export function TitleBar({
  title,
  onBack,
  onClose,
  actions,
  banner,
  titleRef,
}: TitleBarProps): ReactElement {
  const { t } = useWords();
  const isHome = !onBack && !onClose;
  return (
    <View style={styles.bar}>
      {!isHome && (
        <View style={styles.side}>
          {onBack && (
            <IconButton icon="back" label={t("common.back")} onPress={onBack} />
          )}
        </View>
      )}
      <ThemedText
        ref={titleRef}
        look={
          isHome ? "title" : title.length > LONG_TITLE ? "label" : "heading"
        }
        role="heading"
        aria-level={1}
        maxFontSizeMultiplier={MOST_TITLE_SCALE}
        centred={!isHome}
        style={[isHome && styles.home, Boolean(banner) && styles.covered]}
      >
        {title}
      </ThemedText>
      {banner ? <View style={styles.banner}>{banner}</View> : null}
      <View style={[styles.side, styles.end]}>
        {actions}
        {onClose && (
          <IconButton
            icon="close"
            round
            label={t("common.close")}
            onPress={onClose}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingVertical: 4,
    paddingHorizontal: 6,
  },
  home: { paddingLeft: 10, paddingVertical: 12 },
  side: { flexDirection: "row", flexGrow: 1, minWidth: TOUCH_SIZE },
  covered: { opacity: 0 },
  banner: {
    position: "absolute",
    top: 2,
    bottom: 2,
    left: GUTTER,
    right: TOUCH_SIZE + 10,
    justifyContent: "center",
  },
  end: { justifyContent: "flex-end" },
});
