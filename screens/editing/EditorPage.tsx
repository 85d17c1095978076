import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "components/buttons";
import { FormScroll } from "components/form/FormScroll";
import { BriefAnswer } from "components/page/BriefAnswer";
import { useKeyboardHeight } from "components/page/keyboard";
import { Page, pageStyles } from "components/page/Page";
import { useWords } from "i18n";

/** With large text or a phone on its side, a pinned answer would leave no room for the fields. */
const MOST_PINNED_SHARE = 0.6;
/** A field with its label and its error. */
const LEAST_FIELD_ROOM = 130;
/** With large text it is taller, which errs towards more room for the fields. */
const FOOTER_HEIGHT = 76;
/** A width that differs by no more than this is the same screen, not a turned one. */
const SCROLL_BAR_WIDTH = 20;

interface EditorPageProps {
  title: string;
  /** Stays in view above the fields while they keep enough room, and otherwise scrolls with them. */
  answer?: ReactNode;
  /** The answer in a line, which takes the title's place while the keyboard leaves no room for the full one. */
  briefAnswer?: string;
  sheet?: ReactNode;
  refusals?: number;
  /** Without it the page has no button. */
  onSave?: () => unknown;
  /** Replaces "Save". */
  saveLabel?: string;
  saveLook?: "filled" | "outlined";
  children: ReactNode;
}

export function EditorPage({
  title,
  answer,
  briefAnswer,
  sheet,
  refusals,
  onSave,
  saveLabel,
  saveLook,
  children,
}: EditorPageProps): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const keyboardHeight = useKeyboardHeight();
  const underBody = useSafeAreaInsets().bottom + (onSave ? FOOTER_HEIGHT : 0);
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [tallest, setTallest] = useState({ width: 0, height: 0 });

  const room = bodyHeight - Math.max(0, keyboardHeight - underBody);
  const isPinned =
    tallest.height <= MOST_PINNED_SHARE * bodyHeight &&
    room - tallest.height >= LEAST_FIELD_ROOM;
  // The tallest height at this width decides, so that the answer does not jump between its places while the user types.
  const measured = answer ? (
    <View
      testID="answer-place"
      onLayout={({ nativeEvent: { layout } }) =>
        setTallest((before) =>
          Math.abs(layout.width - before.width) > SCROLL_BAR_WIDTH ||
          layout.height > before.height
            ? layout
            : before,
        )
      }
    >
      {answer}
    </View>
  ) : null;

  return (
    <Page
      title={title}
      banner={
        briefAnswer && !isPinned && keyboardHeight > 0 ? (
          <BriefAnswer text={briefAnswer} />
        ) : null
      }
      onClose={navigation.goBack}
      sheet={sheet}
      footer={
        onSave && (
          <ActionButton
            label={saveLabel ?? t("common.save")}
            look={saveLook}
            onPress={onSave}
          />
        )
      }
    >
      <View
        testID="editor-body"
        style={styles.body}
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
      >
        {isPinned && measured && (
          <View style={pageStyles.pinned}>{measured}</View>
        )}
        <FormScroll refusals={refusals}>
          {!isPinned && measured}
          {children}
        </FormScroll>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
