import { useNavigation } from "@react-navigation/native";
import { Fragment, useDeferredValue, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Reveal } from "components/page/Reveal";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import type { CableSubject } from "sizing";
import { useStableCallback } from "utils/useStableCallback";
import { openEditor } from "./openEditor";
import { CLEAR_DEPTH, type RowGroup } from "./rows";
import { Figures, RunRow } from "./RunRow";
import { MARK } from "./TreeLines";

/** Fills a screen. The rest follows at once, where a virtual list would wait for idle time. */
const FIRST_ROWS = 10;
const INDENT = 16;
/** On a narrower screen, and with larger text, the tree gives way to the names. */
const ROOMY_WIDTH = 375;

interface RunListProps {
  systemId: string;
  groups: readonly RowGroup[];
  /** The load, block or charger to scroll to. */
  newId: string | null;
}

export function RunList({
  systemId,
  groups,
  newId,
}: RunListProps): ReactElement {
  const { t } = useWords();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const open = useStableCallback((subject: CableSubject) =>
    openEditor(navigation, systemId, subject),
  );
  const drawn = useDeferredValue(Infinity, FIRST_ROWS);
  const all = groups.flatMap(({ heading, rows }) =>
    rows.map((row, index) => ({ row, heading: index === 0 && heading })),
  );
  const depth = Math.max(0, ...all.map(({ row }) => row.lines.length));
  const indent =
    INDENT * Math.min(1, CLEAR_DEPTH / depth, width / fontScale / ROOMY_WIDTH);
  const textLeft = depth * indent + MARK.size + 8;
  const headings = {
    wire: { value: t("circuit.wire") },
    fuse: { value: t("circuit.fuse") },
    drop: { value: t("circuit.drop") },
  };
  return (
    <View>
      {all.some(({ row }) => row.sizes) && (
        <View aria-hidden style={{ marginLeft: textLeft }}>
          <Figures sizes={headings} look="caps" tone="muted" />
        </View>
      )}
      {all.slice(0, drawn).map(({ row, heading }) => (
        <Fragment key={`${row.subject.kind} ${row.subject.id}`}>
          {heading && (
            <ThemedText
              look="label"
              tone="muted"
              role="heading"
              aria-level={2}
              style={styles.heading}
            >
              {t(`loads.group.${heading}`)}
            </ThemedText>
          )}
          <Reveal isNew={row.subject.id === newId}>
            <RunRow
              row={row}
              indent={indent}
              textLeft={textLeft}
              onOpen={open}
            />
          </Reveal>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 12, marginBottom: 2 },
});
