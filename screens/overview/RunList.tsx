import { useNavigation } from "@react-navigation/native";
import { Fragment, useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Reveal } from "components/page/Reveal";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import type { CableSubject } from "sizing";
import { useStableCallback } from "utils/useStableCallback";
import { openEditor } from "./openEditor";
import { CLEAR_DEPTH, type RowGroup } from "./rows";
import { Columns, GUTTER_GAP, RunRow } from "./RunRow";
import { MARK } from "./TreeLines";

/** Fills a screen. The rest follows at once, where a virtual list would wait for idle time. */
const FIRST_ROWS = 12;
const INDENT = 16;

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
  const navigation = useNavigation();
  const open = useStableCallback((subject: CableSubject) =>
    openEditor(navigation, systemId, subject),
  );
  const drawn = useDeferredValue(Infinity, FIRST_ROWS);
  const all = groups.flatMap(({ heading, rows }) =>
    rows.map((row, index) => ({ row, heading: index === 0 && heading })),
  );
  const depth = Math.max(0, ...all.map(({ row }) => row.lines.length));
  const indent = INDENT * Math.min(1, CLEAR_DEPTH / depth);
  const gutter = depth * indent + MARK.size;
  return (
    <View>
      {all.some(({ row }) => row.sizes) && (
        <View aria-hidden style={{ marginLeft: gutter + GUTTER_GAP }}>
          <Columns
            cell={(column) => (
              <ThemedText look="caps" tone="muted" style={styles.column}>
                {t(`circuit.${column}`)}
              </ThemedText>
            )}
          />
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
            <RunRow row={row} indent={indent} gutter={gutter} onOpen={open} />
          </Reveal>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { letterSpacing: 0 },
  heading: { marginTop: 12, marginBottom: 2 },
});
