import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "components/Icon";
import { ThemedText, type Tone } from "components/ThemedText";
import { Touchable } from "components/Touchable";
import { sentences, useWords, type Words } from "i18n";
import type { CableSubject } from "sizing";
import { areEqual } from "store/equal";
import { usePalette } from "utils/theme";
import type { RunRowData } from "./rows";
import type { Sizes } from "./rowTexts";
import { MARK, TreeLines } from "./TreeLines";

const COLUMNS = ["wire", "fuse", "drop"] as const;
export const GUTTER_GAP = 8;

type Column = (typeof COLUMNS)[number];

/** Wire, fuse and drop, each under that of the row above for as long as there is room. */
export function Columns({
  cell,
}: {
  cell: (column: Column) => ReactNode;
}): ReactElement {
  return (
    <View style={styles.columns}>
      {COLUMNS.map((column) => (
        <View key={column} style={[styles.cell, styles[column]]}>
          {cell(column)}
        </View>
      ))}
    </View>
  );
}

function Figures({
  sizes,
  tone,
  isChange,
}: {
  sizes: Sizes;
  tone?: Tone;
  isChange?: boolean;
}): ReactElement {
  return (
    <Columns
      cell={(column) => {
        const { value, note } = sizes[column] ?? {};
        return (
          value && (
            <>
              <ThemedText look="label" tone={tone} testID="figure">
                {isChange ? `→ ${value}` : value}
              </ThemedText>
              {note ? (
                <ThemedText look="caption" tone="muted">
                  {note}
                </ThemedText>
              ) : null}
            </>
          )
        );
      }}
    />
  );
}

/** The columns' headings stand once above the list, so a screen reader gets them with each figure. */
function spokenText({ t }: Words, row: RunRowData): string {
  const { name, number, sizes, replacement, problem, isChecked } = row;
  const spoken = (cells: Sizes): string =>
    COLUMNS.flatMap((column) => {
      const cell = cells[column];
      return cell
        ? sentences(t(`circuit.${column}`), cell.value, cell.note)
        : [];
    }).join(", ");
  return [
    name,
    problem?.headline ?? (isChecked && t("status.ok")),
    sizes && spoken(sizes),
    replacement && t("row.replace", { parts: spoken(replacement) }),
    row.detail,
    row.remark,
    number !== null && t("row.number", { number }),
  ]
    .filter(Boolean)
    .join(", ");
}

interface RunRowProps {
  row: RunRowData;
  /** Of each level of the tree. */
  indent: number;
  /** The width of the tree, up to where every row's text starts. */
  gutter: number;
  onOpen: (subject: CableSubject) => void;
}

/** A run in two lines: its number, name and status, then its wire, fuse and drop. */
export const RunRow = memo(function RunRow({
  row,
  indent,
  gutter,
  onOpen,
}: RunRowProps): ReactElement {
  const words = useWords();
  const palette = usePalette();
  const { subject, number, sizes, replacement, problem, lines } = row;
  const isShared = subject.kind === "main" || subject.kind === "block";
  const alarm = problem?.severity === "error" ? "error" : "warning";
  const mark = {
    backgroundColor: isShared ? palette.line : palette.page,
    borderColor: problem ? palette[alarm] : palette.outline,
  };
  return (
    <Touchable
      aria-label={spokenText(words, row)}
      onPress={() => onOpen(subject)}
      style={styles.row}
    >
      <TreeLines lines={lines} hasChildren={row.hasChildren} indent={indent} />
      <View style={{ minWidth: gutter, paddingLeft: lines.length * indent }}>
        <View style={[styles.mark, isShared && styles.square, mark]}>
          <ThemedText look="caps" style={styles.number}>
            {number ?? (subject.kind === "load" ? "~" : "")}
          </ThemedText>
        </View>
      </View>
      <View style={styles.texts}>
        <View style={styles.head}>
          <View style={styles.titles}>
            <ThemedText
              look={isShared ? "strong" : "body"}
              tone={row.isOff ? "muted" : "ink"}
            >
              {row.title}
            </ThemedText>
            <ThemedText look="caption" tone="muted">
              {row.detail}
            </ThemedText>
          </View>
          <View style={styles.status}>
            {problem ? (
              <Icon name={alarm} size={16} tone={alarm} />
            ) : (
              row.isChecked && <Icon name="ok" size={16} tone="accent" />
            )}
          </View>
        </View>
        {sizes && <Figures sizes={sizes} />}
        {replacement && <Figures sizes={replacement} tone="accent" isChange />}
        {problem && (
          <ThemedText look="small" tone={alarm}>
            {problem.headline}
          </ThemedText>
        )}
        {row.remark ? (
          <ThemedText look="caption" tone="muted">
            {row.remark}
          </ThemedText>
        ) : null}
      </View>
    </Touchable>
  );
}, areEqual);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GUTTER_GAP, paddingVertical: MARK.top },
  mark: {
    alignSelf: "flex-start",
    minWidth: MARK.size,
    minHeight: MARK.size,
    borderWidth: 1.5,
    borderRadius: MARK.size,
    alignItems: "center",
    justifyContent: "center",
  },
  square: { borderRadius: 6 },
  number: { letterSpacing: 0 },
  texts: { flex: 1 },
  head: { flexDirection: "row", gap: 6 },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  status: { width: 16, paddingTop: 3 },
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  cell: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 4,
  },
  wire: { minWidth: "37%" },
  fuse: {},
  drop: { marginLeft: "auto" },
});
