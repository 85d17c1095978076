import { facts } from "i18n";
import { heightOf, splitIntoColumns } from "./columns";
import {
  compose,
  composeSections,
  titleOf,
  type DocumentRequest,
} from "./compose";
import type { Strip } from "./shapes";
import { textStrip } from "./typeset";

export interface Size {
  width: number;
  height: number;
}

export interface Placed {
  x: number;
  y: number;
  strip: Strip;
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

function stacked(column: readonly Strip[], x: number): Placed[] {
  let y = MARGIN;
  return column.map((strip) => {
    y += strip.height;
    return { x, y: y - strip.height, strip };
  });
}

/** A page may be handed on alone, so each says what it belongs to and carries the disclaimer. */
export function printPages(
  request: DocumentRequest,
  paperInPoints: Size,
): DrawnPage[] {
  const paper = {
    width: Math.round(paperInPoints.width / POINTS_PER_UNIT),
    height: Math.round(paperInPoints.height / POINTS_PER_UNIT),
  };
  const width = paper.width - 2 * MARGIN;
  const { t } = request.words;
  const footer = (page: number, pages: number): Strip =>
    textStrip(
      [
        ["label", t("app.disclaimer")],
        [
          "detail",
          facts(titleOf(request), t("documents.page", { page, pages })),
        ],
      ],
      width,
      12,
    );
  const bodyHeight = paper.height - 2 * MARGIN - footer(99, 99).height;
  const columns: Strip[][] = [];
  for (const strips of composeSections(request, width)) {
    // The last few lines of a section do not get a page to themselves.
    const isTail =
      columns.length > 1 && heightOf(columns.at(-1) ?? []) < bodyHeight / 3;
    const tail = (isTail && columns.pop()) || [];
    columns.push(...splitIntoColumns([...tail, ...strips], bodyHeight, "page"));
  }
  return columns.map((column, index) => ({
    width: paper.width,
    height: paper.height - SPILL_GUARD,
    placed: [
      ...stacked(column, MARGIN),
      {
        x: MARGIN,
        y: MARGIN + bodyHeight,
        strip: footer(index + 1, columns.length),
      },
    ],
  }));
}

export const POSTER_COLUMN_WIDTH = 540;
const ONE_COLUMN_HEIGHT = 1800;
const SHARPEST_SCALE = 2.5;
/** Within what both phones can draw and capture: 8,192 a side on iOS, and about 100 MB of bitmap on Android. */
export const MAX_SIDE_PX = 4096;
export const MAX_AREA_PX = 13_000_000;

export interface Poster extends DrawnPage {
  /** Pixels a unit. */
  scale: number;
}

/** As many as make the picture about square, and no higher than they need be. */
function evenColumns(strips: Strip[], pitch: number): Strip[][] {
  const total = heightOf(strips);
  if (total <= ONE_COLUMN_HEIGHT) return [strips];
  const count = Math.max(2, Math.round(Math.sqrt(total / pitch)));
  for (let height = total / count; ; height *= 1.04) {
    const columns = splitIntoColumns(strips, height, "column");
    if (columns.length <= count) return columns;
  }
}

/** The whole document as one picture. A long one continues in columns, so that it stays legible. */
export function poster(request: DocumentRequest): Poster {
  const pitch = POSTER_COLUMN_WIDTH + MARGIN;
  const columns = evenColumns(compose(request, POSTER_COLUMN_WIDTH), pitch);
  const placed = columns.flatMap((column, index) =>
    stacked(column, MARGIN + index * pitch),
  );
  const width = columns.length * pitch + MARGIN;
  const height = Math.max(...columns.map(heightOf)) + 2 * MARGIN;
  const scale = Math.min(
    SHARPEST_SCALE,
    MAX_SIDE_PX / Math.max(width, height),
    Math.sqrt(MAX_AREA_PX / (width * height)),
  );
  return { width, height, placed, scale };
}
