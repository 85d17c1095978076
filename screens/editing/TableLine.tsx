import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

interface TableLineProps {
  head?: ReactNode;
  /** The least widths of the head and of one cell, at normal text size. */
  widths: { head: number; cell: number };
  cells: ReactElement[];
}

/** A row's head and its equal cells, which move under it where it would be squeezed. */
export function TableLine({
  head,
  widths,
  cells,
}: TableLineProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellsWidth = cells.length * widths.cell * fontScale;
  return (
    <View style={styles.line}>
      <View style={[styles.head, { flexBasis: widths.head * fontScale }]}>
        {head}
      </View>
      <View style={[styles.cells, { flexBasis: cellsWidth }]}>
        {cells.map((cell) => (
          <View key={cell.key} style={styles.cell}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  head: { flexGrow: 3, flexShrink: 1 },
  cells: { flexDirection: "row", flexGrow: 1, flexShrink: 1, gap: 6 },
  cell: { flex: 1 },
});
