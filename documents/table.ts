import { facts } from "i18n";
import { sum } from "sizing";
import { PAPER } from "utils/theme";
import { path, rect, strip, type Shape, type Strip } from "./shapes";
import { widthOf } from "./textStyles";
import { leastWidthOf, typeset, type Paragraph } from "./typeset";

const GAP = 10;
const PADDING = 4;
const TICK_SIZE = 12;
/** Below this width, the columns that may fold do. */
const FOLDS_BELOW = 480;
/** How much more of the room the main column takes than another. */
const MAIN_WEIGHT = 2;

export interface Column {
  title: string;
  /** The main column takes the room that is left. A figure is set flush right. Ticks are boxes to mark by hand. */
  kind?: "main" | "figure" | "tick";
  /** Without room, its text stands under the row. */
  folds?: boolean;
}

export interface Row {
  /** One for each column. */
  cells: Paragraph[][];
  /** Lines under the row, from the main column on. A page may end between them. */
  below?: Paragraph[];
  hasTick?: boolean;
}

interface Measured extends Column {
  index: number;
  /** Of its longest word, and of its longest line. */
  least: number;
  whole: number;
}

/** A column with nothing in it is left out. */
function measure(columns: readonly Column[], rows: readonly Row[]): Measured[] {
  return columns.flatMap((column, index) => {
    const filled = rows
      .flatMap(({ cells }) => cells[index] ?? [])
      .filter(([, text]) => text);
    const isUsed =
      column.kind === "tick"
        ? rows.some((row) => row.hasTick)
        : filled.length > 0;
    const least = leastWidthOf([["label", column.title], ...filled]);
    const widths = filled.map(
      ([style, text]) => Math.ceil(widthOf(text || "", style)) + 1,
    );
    return isUsed
      ? { ...column, index, least, whole: Math.max(least, ...widths) }
      : [];
  });
}

const roomIn = (width: number, columns: readonly Column[]): number =>
  width - GAP * (columns.length - 1);

/** Where the main column has folded, the one before it stands in. */
function mainOf(columns: readonly Column[]): number {
  const main = columns.findIndex(({ kind }) => kind === "main");
  return main >= 0
    ? main
    : columns.findIndex(({ kind }) => kind === "figure") - 1;
}

/** The widest columns give way first, and none below its longest word but the main one. */
function widthsOf(columns: readonly Measured[], width: number): number[] {
  const room = roomIn(width, columns);
  const upTo = (most: number): number[] =>
    columns.map(({ kind, least, whole }) =>
      Math.max(
        least,
        Math.min(whole, kind === "main" ? MAIN_WEIGHT * most : most),
      ),
    );
  let most = room;
  while (most > 0 && sum(upTo(most), (each) => each) > room) most -= 4;
  const widths = upTo(most);
  const left = room - sum(widths, (each) => each);
  const main = mainOf(columns);
  return widths.map((each, at) => (at === main ? each + left : each));
}

/** Neighbours in one style share a line. */
function joined(paragraphs: readonly Paragraph[]): Paragraph[] {
  const lines: Paragraph[] = [];
  for (const [style, text] of paragraphs) {
    const last = lines.at(-1);
    if (last?.[0] === style) last[1] = facts(last[1], text);
    else if (text) lines.push([style, text]);
  }
  return lines;
}

/** The title and the head stand again after each break. */
export function drawTable(
  title: string,
  columns: readonly Column[],
  rows: readonly Row[],
  width: number,
): Strip[] {
  const used = measure(columns, rows);
  const isFolded =
    width < FOLDS_BELOW ||
    sum(used, ({ least }) => least) > roomIn(width, used);
  const folded = used.filter(({ folds }) => isFolded && folds);
  const standing = used.filter((column) => !folded.includes(column));
  const widths = widthsOf(standing, width);
  const xOf = (at: number): number =>
    sum(widths.slice(0, at), (each) => each + GAP);
  const placed = standing.map((column, at) => ({
    ...column,
    x: xOf(at),
    width: widths[at] ?? 0,
  }));
  const mainX = placed[mainOf(placed)]?.x ?? 0;

  function setUnder(
    paragraphs: Paragraph[],
    top: number,
  ): ReturnType<typeof typeset> {
    const x =
      mainX > 0 && leastWidthOf(paragraphs) <= width - mainX ? mainX : 0;
    return typeset(paragraphs, x, top, width - x);
  }

  function drawRow(
    { cells, below = [], hasTick }: Row,
    top: number,
    rule: string,
  ): Strip[] {
    const shapes: Shape[] = [];
    let bottom = top;
    for (const { index, kind, x, width: room } of placed) {
      const isRight = kind === "figure" || kind === "tick";
      const cell = typeset(
        cells[index] ?? [],
        isRight ? x + room : x,
        top,
        room,
        isRight ? "end" : "start",
      );
      shapes.push(...cell.shapes);
      bottom = Math.max(bottom, cell.bottom);
    }
    if (hasTick)
      shapes.push(
        rect(width - TICK_SIZE - 1, top + 2, TICK_SIZE, TICK_SIZE, {
          radius: 1,
          fill: PAPER.sheet,
          color: PAPER.ink,
          weight: 1,
        }),
      );
    const under = joined(folded.flatMap(({ index }) => cells[index] ?? []));
    const lines = below.filter(([, text]) => text);
    const first = setUnder([...under, ...lines.slice(0, 1)], bottom);
    const pieces = [
      { ...first, shapes: [...shapes, ...first.shapes] },
      ...lines.slice(1).map((line) => setUnder([line], 0)),
    ];
    return pieces.map((piece, at) => {
      if (at < pieces.length - 1)
        return { ...strip(piece.bottom, piece.shapes), keepWithNext: true };
      const y = piece.bottom + PADDING - 1;
      return strip(y + 1, [...piece.shapes, path(`M0 ${y}H${width}`, rule)]);
    });
  }

  const heading = typeset([["heading", title]], 0, title ? 14 : 0, width);
  const [titles = strip(0, [])] = drawRow(
    { cells: columns.map((column) => [["label", column.title]]) },
    heading.bottom + PADDING,
    PAPER.ink,
  );
  const head = strip(titles.height, [...heading.shapes, ...titles.shapes]);
  return [
    { ...head, keepWithNext: true },
    ...rows
      .flatMap((row) => drawRow(row, PADDING, PAPER.rule))
      .map((each) => ({
        ...each,
        seam: () => ({ closing: null, opening: head }),
      })),
  ];
}
