import { sum } from "sizing";
import type { Next, Strip } from "./shapes";

/** Strips that must stay on one page, in order. */
function chunksOf(strips: readonly Strip[], mostHeight: number): Strip[][] {
  const chunks: Strip[][] = [];
  for (const each of strips) {
    const last = chunks.at(-1);
    if (last?.at(-1)?.keepWithNext && heightOf([...last, each]) <= mostHeight)
      last.push(each);
    else chunks.push([each]);
  }
  return chunks;
}

export function heightOf(strips: readonly Strip[]): number {
  return sum(strips, ({ height }) => height);
}

/** Fills columns of one height. A column keeps room for what a break after its last strip would add. */
export function splitIntoColumns(
  strips: readonly Strip[],
  height: number,
  next: Next,
): Strip[][] {
  const chunks = chunksOf(strips, height * 0.75);
  const seams = chunks.map(([first]) => first?.seam?.(next));
  let column: Strip[] = [];
  const columns = [column];
  chunks.forEach((chunk, index) => {
    const closingHeight = seams[index + 1]?.closing?.height ?? 0;
    if (
      column.length > 0 &&
      heightOf(column) + heightOf(chunk) + closingHeight > height
    ) {
      const seam = seams[index];
      if (seam?.closing) column.push(seam.closing);
      column = seam ? [seam.opening] : [];
      columns.push(column);
    }
    column.push(...chunk);
  });
  return columns;
}
