import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "components/Icon";
import { ThemedText, type Tone } from "components/ThemedText";
import { Touchable } from "components/Touchable";
import { sentences, useWords, type Words } from "i18n";
import { isSharedCable, type CableSubject } from "sizing";
import { areEqual } from "store/equal";
import { keepTogether } from "utils/keepTogether";
import { usePalette } from "utils/theme";
import type { Place } from "./places";
import type { RunRowData } from "./rows";
import type { Sizes } from "./rowTexts";
import { MARK, TreeLines } from "./TreeLines";

const COLUMNS = ["wire", "fuse", "drop"] as const;

/** Wire, fuse and drop, each under that of the row above for as long as there is room. */
export function Figures({
  sizes,
  look = "label",
  tone,
}: {
  sizes: Sizes;
  look?: "label" | "caps";
  tone?: Tone;
}): ReactElement {
  // With large text, a narrow gap would read as a space.
  const columnGap = styles.wrap.columnGap * useWindowDimensions().fontScale;
  return (
    <View style={[styles.wrap, { columnGap }]}>
      {COLUMNS.map((column) => {
        const { value, note } = sizes[column];
        return (
          <ThemedText
            key={column}
            look={look}
            tone={tone}
            testID="figure"
            style={[styles.tight, styles[column]]}
          >
            {value}
            {note ? (
              <ThemedText look="small" tone="muted">{` ${note}`}</ThemedText>
            ) : null}
          </ThemedText>
        );
      })}
    </View>
  );
}

/** The columns' headings stand once above the list, so a screen reader gets them with each figure. */
function spokenText({ t }: Words, row: RunRowData): string {
  const { name, number, sizes, replacement, problem, isChecked } = row;
  const figures = COLUMNS.map(
    (column) =>
      sizes &&
      sentences(
        t(`circuit.${column}`),
        sizes[column].value,
        sizes[column].note,
      ),
  );
  return [
    name,
    problem?.headline ?? (isChecked && t("status.ok")),
    ...figures,
    replacement,
    row.detail,
    row.remark,
    number !== null && t("row.number", { number }),
  ]
    .filter(Boolean)
    .join(", ");
}

interface RunRowProps extends Pick<Place, "lines" | "hasChildren"> {
  row: RunRowData;
  /** Of each level of the tree. */
  indent: number;
  /** Where every row's text starts, to the right of the tree. */
  textLeft: number;
  onOpen: (subject: CableSubject) => void;
}

/** A run in two lines: its number, name and status, then its wire, fuse and drop. */
export const RunRow = memo(function RunRow({
  row,
  lines,
  hasChildren,
  indent,
  textLeft,
  onOpen,
}: RunRowProps): ReactElement {
  const words = useWords();
  const palette = usePalette();
  const { subject, number, sizes, replacement, problem } = row;
  const isShared = isSharedCable(subject);
  const alarm = problem?.severity === "error" ? "error" : "warning";
  const inset = lines.length * indent;
  const mark = {
    marginLeft: inset,
    marginRight: textLeft - inset - MARK.size,
    backgroundColor: isShared ? palette.line : palette.page,
    borderColor: problem ? palette[alarm] : palette.outline,
  };
  return (
    <Touchable
      aria-label={spokenText(words, row)}
      onPress={() => onOpen(subject)}
      style={styles.row}
    >
      <TreeLines lines={lines} hasChildren={hasChildren} indent={indent} />
      <ThemedText
        look="caps"
        centred
        style={[styles.tight, styles.mark, isShared && styles.square, mark]}
      >
        {number ?? (subject.kind === "load" ? "~" : "")}
      </ThemedText>
      <View style={styles.texts}>
        <View style={styles.wrap}>
          <ThemedText
            look={isShared ? "strong" : "body"}
            tone={row.isOff ? "muted" : "ink"}
          >
            {row.title}
          </ThemedText>
          <View style={styles.status}>
            <ThemedText look="caption" tone="muted">
              {row.detail}
            </ThemedText>
            {problem ? (
              <Icon name={alarm} size={16} tone={alarm} />
            ) : (
              row.isChecked && <Icon name="ok" size={16} tone="accent" />
            )}
          </View>
        </View>
        {sizes && <Figures sizes={sizes} />}
        {problem && (
          <ThemedText look="small" tone={alarm}>
            {problem.headline}
          </ThemedText>
        )}
        {replacement ? (
          <ThemedText look="label" tone="accent">
            {keepTogether(replacement)}
          </ThemedText>
        ) : null}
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
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingVertical: MARK.top,
  },
  mark: {
    flexShrink: 0,
    minWidth: MARK.size,
    minHeight: MARK.size,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: MARK.size / 2,
  },
  square: { borderRadius: 6 },
  tight: { letterSpacing: 0 },
  texts: { flex: 1 },
  wrap: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    marginLeft: "auto",
  },
  wire: { minWidth: "36%" },
  fuse: {},
  drop: { marginLeft: "auto" },
});
