import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Pill } from "components/buttons";
import { FormScroll } from "components/form/FormScroll";
import { Page, pageStyles } from "components/page/Page";
import { useWords } from "i18n";

/** With large text or a phone on its side, a pinned answer would leave no room for the fields. */
const MOST_PINNED_SHARE = 0.45;

interface EditorPageProps {
  title: string;
  /** Stays in view above the fields and the keyboard. */
  answer?: ReactNode;
  sheet?: ReactNode;
  refusals: number;
  onSave: () => Promise<void>;
  children: ReactNode;
}

export function EditorPage({
  title,
  answer,
  sheet,
  refusals,
  onSave,
  children,
}: EditorPageProps): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const [answerHeight, setAnswerHeight] = useState(0);
  const isPinned = answerHeight <= MOST_PINNED_SHARE * height;
  // The tallest height so far decides, so that the answer does not jump between its places while the user types.
  const measured = answer ? (
    <View
      onLayout={({ nativeEvent }) =>
        setAnswerHeight((tallest) =>
          Math.max(tallest, nativeEvent.layout.height),
        )
      }
    >
      {answer}
    </View>
  ) : null;

  return (
    <Page
      title={title}
      onClose={navigation.goBack}
      sheet={sheet}
      footer={<Pill label={t("common.save")} onPress={onSave} />}
    >
      {isPinned && measured && (
        <View style={pageStyles.pinned}>{measured}</View>
      )}
      <FormScroll refusals={refusals}>
        {!isPinned && measured}
        {children}
      </FormScroll>
    </Page>
  );
}
