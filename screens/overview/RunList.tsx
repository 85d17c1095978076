import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { LongList } from "components/page/LongList";
import { useNewRowId } from "components/page/Reveal";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import { useShownDay } from "screens/planner/shownDay";
import type { CableSubject, Plan } from "sizing";
import { evaluationOf } from "store";
import { useStableCallback } from "utils/useStableCallback";
import { openEditor } from "./openEditor";
import { CLEAR_DEPTH, type Place } from "./places";
import { rowOf } from "./rows";
import { Figures, RunRow } from "./RunRow";
import { MARK } from "./TreeLines";

const USUAL_ROW_HEIGHT = 52;
const INDENT = 16;
/** On a narrower screen, and with larger text, the tree gives way to the names. */
const ROOMY_WIDTH = 375;

interface RunListProps {
  plan: Plan;
  places: readonly Place[];
  /** The list scrolls to one that is added. */
  records: readonly { id: string }[];
  header: ReactNode;
  footer: ReactNode;
}

export function RunList({
  plan,
  places,
  records,
  header,
  footer,
}: RunListProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { width, fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const open = useStableCallback((subject: CableSubject) =>
    openEditor(navigation, plan.system.id, subject),
  );
  const day = useShownDay(plan);
  const newId = useNewRowId(records);
  const source = { words, plan, evaluation: evaluationOf(plan), day };
  const depth = Math.max(0, ...places.map(({ lines }) => lines.length));
  const indent =
    INDENT * Math.min(1, CLEAR_DEPTH / depth, width / fontScale / ROOMY_WIDTH);
  const textLeft = depth * indent + MARK.size + 8;
  const headings = {
    wire: { value: t("circuit.wire") },
    fuse: { value: t("circuit.fuse") },
    drop: { value: t("circuit.drop") },
  };

  const renderPlace = (place: Place): ReactElement => (
    <>
      {place.heading && (
        <ThemedText
          look="label"
          tone="muted"
          role="heading"
          aria-level={2}
          style={styles.heading}
        >
          {t(`loads.group.${place.heading}`)}
        </ThemedText>
      )}
      <RunRow
        row={rowOf(source, place)}
        lines={place.lines}
        hasChildren={place.hasChildren}
        indent={indent}
        textLeft={textLeft}
        onOpen={open}
      />
    </>
  );

  return (
    <LongList
      items={places}
      renderItem={renderPlace}
      usualHeight={USUAL_ROW_HEIGHT * fontScale}
      newKey={places.find(({ id }) => id === newId)?.key}
      header={
        <>
          {header}
          {places.some((place) => rowOf(source, place).sizes) && (
            <View aria-hidden style={{ marginLeft: textLeft }}>
              <Figures sizes={headings} look="caps" tone="muted" />
            </View>
          )}
        </>
      }
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 12, marginBottom: 2 },
});
