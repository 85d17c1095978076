import { useLayoutEffect, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "components/buttons";
import { useTapGuard } from "components/doubleTap";
import { Card } from "components/layout";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import { GUTTER, usePalette } from "utils/theme";
import type { Question } from "./messages";
import { Overlay } from "./Overlay";
import { useReaderFocus } from "./useReaderFocus";

interface DialogProps extends Question<unknown> {
  settle: (value: unknown) => void;
}

export function Dialog({
  title,
  text,
  answers,
  dismissLabel,
  settle,
}: DialogProps): ReactElement {
  const { t } = useWords();
  const palette = usePalette();
  const dismiss = (): void => settle(null);
  const heading = useReaderFocus(title);
  const guard = useTapGuard(false);
  // Only the page in front shows a dialog, so this ends a question whose page is left.
  useLayoutEffect(() => () => settle(null), [settle]);
  return (
    <Overlay label={title} onDismiss={dismiss}>
      <SafeAreaView style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          testID="scrim"
          onTouchStart={guard.onTouchStart}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            if (guard.admits(event)) dismiss();
          }}
        />
        <View
          style={[
            styles.panel,
            { backgroundColor: palette.page, borderColor: palette.line },
          ]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <ThemedText ref={heading} look="heading" role="heading" centred>
              {title}
            </ThemedText>
            {text ? (
              <ThemedText tone="muted" centred>
                {text}
              </ThemedText>
            ) : null}
            {answers.map(({ label, value, look }, index) =>
              look ? (
                <ActionButton
                  key={index}
                  label={label}
                  look={look}
                  onPress={() => settle(value)}
                />
              ) : (
                <Card key={index} onPress={() => settle(value)}>
                  <ThemedText look="strong">{label}</ThemedText>
                </Card>
              ),
            )}
            <ActionButton
              label={dismissLabel ?? t("common.cancel")}
              look="quiet"
              onPress={dismiss}
            />
          </ScrollView>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: GUTTER,
  },
  panel: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "100%",
    borderRadius: 24,
    borderWidth: 1,
    overflow: "hidden",
  },
  content: { padding: 20, gap: 12 },
});
