import { facts } from "i18n";
import { sum } from "sizing";
import {
  compose,
  titleOf,
  type Composition,
  type DocumentRequest,
} from "./compose";
import { block, type Block } from "./shapes";
import { typeset } from "./typeset";

export interface Size {
  width: number;
  height: number;
}

export interface Placed {
  x: number;
  y: number;
  block: Block;
}

export interface DrawnPage extends Size {
  placed: Placed[];
}

/** In points. */
const A4: Size = { width: 595, height: 842 };
const LETTER: Size = { width: 612, height: 792 };
/** Where Letter is the usual paper, after CLDR's measurement data. */
const LETTER_REGIONS = [
  "BZ",
  "CA",
  "CL",
  "CO",
  "CR",
  "GT",
  "MX",
  "NI",
  "PA",
  "PH",
  "PR",
  "SV",
  "US",
  "VE",
];

// The printing libraries disagree on margins, so each page carries its own.
const MARGIN = 40;
/** Text that suits a phone at 12 units prints well at 9 points. */
const POINTS_PER_UNIT = 0.75;
/** A drawing of exactly the paper's height can spill onto a blank page through rounding. */
const SPILL_GUARD = 8;

export function paperFor(regionCode: string | null): Size {
  return LETTER_REGIONS.includes(regionCode ?? "") ? LETTER : A4;
}

function splitIntoColumns(
  { blocks, table }: Composition,
  height: number,
): Placed[][] {
  const columns: Placed[][] = [];
  let column: Placed[] = [];
  let y = Infinity;
  const place = (next: Block): void => {
    column.push({ x: MARGIN, y: MARGIN + y, block: next });
    y += next.height;
  };
  for (const next of blocks) {
    if (y + next.height > height) {
      column = [];
      columns.push(column);
      y = 0;
      if (table?.rows.includes(next)) place(table.head);
    }
    place(next);
  }
  return columns;
}

export function printPages(
  request: DocumentRequest,
  paperInPoints: Size,
): DrawnPage[] {
  const paper = {
    width: Math.round(paperInPoints.width / POINTS_PER_UNIT),
    height: Math.round(paperInPoints.height / POINTS_PER_UNIT),
  };
  const width = paper.width - 2 * MARGIN;
  const footer = (page: number, pages: number): Block => {
    const text = facts(
      titleOf(request),
      request.words.t("documents.page", { page, pages }),
    );
    const { shapes, bottom } = typeset([["detail", text]], 0, 10, width);
    return block(bottom, shapes);
  };
  const bodyHeight = paper.height - 2 * MARGIN - footer(99, 99).height;
  const columns = splitIntoColumns(compose(request, width), bodyHeight);
  return columns.map((column, index) => ({
    width: paper.width,
    height: paper.height - SPILL_GUARD,
    placed: [
      ...column,
      {
        x: MARGIN,
        y: MARGIN + bodyHeight,
        block: footer(index + 1, columns.length),
      },
    ],
  }));
}

export const POSTER_COLUMN_WIDTH = 540;
const ONE_COLUMN_HEIGHT = 1800;
const SHARPEST_SCALE = 2.5;
/** Within what both phones can draw and capture: 8,192 a side on iOS, and about 100 MB of bitmap on Android. */
export const MAX_SIDE_PX = 4096;
export const MAX_AREA_PX = 12_000_000;

export interface Poster extends DrawnPage {
  /** Pixels a unit. */
  scale: number;
}

/** The whole document as one picture. A long one continues in columns, so that it stays legible. */
export function poster(request: DocumentRequest): Poster {
  const composition = compose(request, POSTER_COLUMN_WIDTH);
  const heights = composition.blocks.map((each) => each.height);
  const total = sum(heights, (height) => height);
  const pitch = POSTER_COLUMN_WIDTH + MARGIN;
  const count =
    total <= ONE_COLUMN_HEIGHT
      ? 1
      : Math.max(2, Math.round(Math.sqrt(total / pitch)));
  const columns = splitIntoColumns(
    composition,
    total / count +
      Math.max(...heights) +
      (composition.table?.head.height ?? 0),
  );

  const placed = columns.flatMap((column, index) =>
    column.map((each) => ({ ...each, x: each.x + index * pitch })),
  );
  const width = columns.length * pitch + MARGIN;
  const height =
    Math.max(...placed.map((each) => each.y + each.block.height)) + MARGIN;
  const scale = Math.min(
    SHARPEST_SCALE,
    MAX_SIDE_PX / Math.max(width, height),
    Math.sqrt(MAX_AREA_PX / (width * height)),
  );
  return { width, height, placed, scale };
}
