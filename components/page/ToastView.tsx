import { useEffect, useMemo, useState, type ReactElement } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { IconButton, ActionButton } from "components/buttons";
import { Icon } from "components/Icon";
import { Line } from "components/layout";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import { CORNERS, GUTTER, PaletteContext, PALETTES } from "utils/theme";
import { hideToast, hideUndo, useToast, type Toast } from "./toast";

const SHOWN_MS = 8000;
const SHOWN_WITH_ACTION_MS = 12_000;

/** Reaching a button by ear takes longer than any timer allows. A browser cannot tell, and always says yes. */
async function waitsForScreenReader({ action }: Toast): Promise<boolean> {
  return (
    action !== undefined &&
    Platform.OS !== "web" &&
    AccessibilityInfo.isScreenReaderEnabled()
  );
}

function Shown({
  toast,
  hide,
}: {
  toast: Toast;
  hide: () => void;
}): ReactElement {
  const { t } = useWords();
  const { text, isError, action } = toast;
  const [hasFocus, setFocus] = useState(false);
  useEffect(() => {
    if (hasFocus) return undefined;
    let isShown = true;
    const timer = setTimeout(
      () =>
        void waitsForScreenReader(toast).then(
          (waits) => !waits && isShown && hide(),
        ),
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => {
      isShown = false;
      clearTimeout(timer);
    };
  }, [toast, hide, hasFocus]);

  return (
    <PaletteContext value={PALETTES.dark}>
      <View
        style={styles.toast}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
      >
        <Line style={styles.message}>
          <Icon
            name={isError ? "error" : "note"}
            size={20}
            tone={isError ? "error" : "accent"}
          />
          <ThemedText look="small" style={styles.text}>
            {text}
          </ThemedText>
        </Line>
        <Line gap={0}>
          {action && (
            <ActionButton
              compact
              look="outlined"
              label={action.label}
              onPress={action.run}
            />
          )}
          <IconButton icon="close" label={t("common.close")} onPress={hide} />
        </Line>
      </View>
    </PaletteContext>
  );
}

export function ToastView(): ReactElement | null {
  const words = useWords();
  const { message, undo } = useToast();
  const offer = useMemo(() => undo?.(words), [undo, words]);
  if (!message && !offer) return null;
  return (
    <View role="alert">
      {message && <Shown toast={message} hide={hideToast} />}
      {offer && <Shown toast={offer} hide={hideUndo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    // It takes room from the content, so that it never lies over a control.
    marginHorizontal: GUTTER,
    marginVertical: 4,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 8,
    rowGap: 4,
    paddingVertical: 8,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: CORNERS.card,
    borderWidth: 1,
    borderColor: PALETTES.dark.outline,
    backgroundColor: PALETTES.dark.answerCard,
  },
  // The buttons go to a line of their own before the text gets narrower than this.
  message: { flexGrow: 1, flexBasis: 150 },
  text: { flex: 1 },
});
