import { type ReactElement } from "react";
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Page } from "components/page/Page";
import { compose, type DocumentRequest } from "documents/compose";
import { Drawing } from "documents/Drawing";
import { textOf } from "documents/shapes";
import { useWords } from "i18n";
import { WithPlan } from "screens/editing/WithPlan";
import type { ScreenProps } from "types";
import { CORNERS, MAX_CONTENT_WIDTH, PAPER } from "utils/theme";
import { ExportButtons } from "./ExportButtons";
import { requestOf } from "./requestOf";

const MARGIN = 6;
const PADDING = 12;
/** The narrowest that a document can be laid out. With large text it then scrolls sideways. */
const LEAST_WIDTH = 280;

function Paper({
  plan,
  kind,
}: Pick<DocumentRequest, "plan" | "kind">): ReactElement {
  const words = useWords();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const room =
    Math.min(windowWidth - left - right, MAX_CONTENT_WIDTH) -
    2 * (MARGIN + PADDING + 1);
  const width = Math.max(LEAST_WIDTH, Math.floor(room / fontScale));
  const strips = compose(requestOf(plan, kind, words), width);

  return (
    <ScrollView horizontal style={styles.paper}>
      <FlatList
        data={strips}
        tabIndex={0}
        initialNumToRender={12}
        windowSize={7}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View
            accessible
            role="img"
            aria-label={textOf(item)}
            style={{ height: item.height * fontScale }}
          >
            <Drawing strip={item} width={width} scale={fontScale} />
          </View>
        )}
      />
    </ScrollView>
  );
}

export function PreviewScreen({
  route: { params },
  navigation,
}: ScreenProps<"Preview">): ReactElement {
  const { t } = useWords();
  return (
    <WithPlan systemId={params.systemId}>
      {(plan) => (
        <Page
          title={t(`documents.${params.kind}`)}
          onBack={navigation.goBack}
          footer={<ExportButtons plan={plan} kind={params.kind} />}
        >
          <Paper plan={plan} kind={params.kind} />
        </Page>
      )}
    </WithPlan>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    marginHorizontal: MARGIN,
    borderWidth: 1,
    borderColor: PAPER.rule,
    borderRadius: CORNERS.card,
    backgroundColor: PAPER.sheet,
  },
  content: { padding: PADDING },
});
