import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "utils/theme";

/** A row's number stands in a mark of this size, this far below the row's top. */
export const MARK = { size: 22, top: 6 } as const;

const THICKNESS = 1.5;
const MIDDLE = MARK.top + MARK.size / 2;

interface TreeLinesProps {
  lines: readonly boolean[];
  hasChildren: boolean;
  indent: number;
}

/** The wires that pass a row, the one that turns into its mark, and the one that leaves it. */
export function TreeLines({
  lines,
  hasChildren,
  indent,
}: TreeLinesProps): ReactElement {
  const borderColor = usePalette().outline;
  const at = (level: number): object => ({
    borderColor,
    left: level * indent + (MARK.size - THICKNESS) / 2,
  });
  const depth = lines.length;
  return (
    <>
      {lines.map(
        (goesOn, level) =>
          goesOn && <View key={level} style={[styles.wire, at(level)]} />,
      )}
      {depth > 0 && (
        <View
          style={[styles.wire, styles.turn, at(depth - 1), { width: indent }]}
        />
      )}
      {hasChildren && <View style={[styles.wire, styles.leaving, at(depth)]} />}
    </>
  );
}

const styles = StyleSheet.create({
  wire: { position: "absolute", top: 0, bottom: 0, borderLeftWidth: THICKNESS },
  turn: {
    height: MIDDLE + THICKNESS / 2,
    borderBottomWidth: THICKNESS,
    borderBottomLeftRadius: 6,
  },
  leaving: { top: MIDDLE },
});
