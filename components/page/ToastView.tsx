import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "components/buttons";
import { Icon } from "components/Icon";
import { Fill, Line } from "components/layout";
import { Type } from "components/Type";
import { useWords } from "i18n";
import { CORNERS, GUTTER, PaletteContext, PALETTES } from "utils/theme";
import { hideToast, type Toast } from "./messages";

const SHOWN_MS = 8000;

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { t } = useWords();
  useEffect(() => {
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <PaletteContext value={PALETTES.dark}>
      <View role="alert" style={styles.toast}>
        <Line>
          <Icon
            name={toast.isError ? "error" : "note"}
            size={20}
            tone={toast.isError ? "error" : "accent"}
          />
          <Fill>
            <Type look="small">{toast.text}</Type>
          </Fill>
          <IconButton
            icon="close"
            label={t("common.close")}
            onPress={hideToast}
          />
        </Line>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    bottom: 8,
    paddingVertical: 8,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: CORNERS.card,
    borderWidth: 1,
    borderColor: PALETTES.dark.outline,
    backgroundColor: PALETTES.dark.answerCard,
  },
});
