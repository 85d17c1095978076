import { sum } from "sizing";
import { moved, strip, type Next, type Shape, type Strip } from "./shapes";

const GUTTER = 28;
/** Half of a page, since nothing can split what stands side by side. */
const MOST_BESIDE = 520;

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

function shapesAt(strips: readonly Strip[], x: number): Shape[] {
  return strips.flatMap(({ shapes }, index) =>
    moved(shapes, x, heightOf(strips.slice(0, index))),
  );
}

type Draw = (width: number) => Strip[];

/** Two things at half the width, or one after the other where they are too long for that. */
export function sideBySide(
  drawLeft: Draw,
  drawRight: Draw,
  width: number,
): Strip[] {
  const half = Math.floor((width - GUTTER) / 2);
  const [left, right] = [drawLeft(half), drawRight(half)];
  const height = Math.max(heightOf(left), heightOf(right));
  return height > MOST_BESIDE
    ? [...drawLeft(width), ...drawRight(width)]
    : [strip(height, [...shapesAt(left, 0), ...shapesAt(right, width - half)])];
}
