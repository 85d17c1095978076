import { facts, type Words } from "i18n";
import { PAPER } from "utils/theme";
import {
  path,
  strip,
  type Next,
  type Seam,
  type Shape,
  type Strip,
} from "../shapes";
import { typeset } from "../typeset";
import { OVERLAP } from "./symbols";

/** A line down the left side that branches hang from: the bank's positive, the bus or a fuse block. */
export interface Rail {
  name: string;
  x: number;
  weight: number;
}

/** From a rail to the text beside it, and to a rail that it feeds. */
export const RAIL_GAP = 16;

/** Down to `end`. */
export function railTo({ x, weight }: Rail, end: number): Shape {
  return path(`M${x} 0V${end}`, PAPER.ink, weight);
}

/** Where a break cuts rails, both sides name them from left to right. */
function seamOf(
  { t }: Words,
  rails: readonly Rail[],
  width: number,
  next: Next,
): Seam {
  const names = facts(...rails.map(({ name }) => name));
  const x = (rails.at(-1)?.x ?? 0) + RAIL_GAP;
  const note = (text: string, top: number): Strip => {
    const { shapes, bottom } = typeset([["label", text]], x, top, width - x);
    return strip(bottom, [
      ...rails.map((rail) => railTo(rail, bottom + OVERLAP)),
      ...shapes,
    ]);
  };
  return {
    closing: note(t(`documents.goesOn.${next}`, { names }), 8),
    opening: note(t("documents.continued", { names }), 0),
  };
}

/** Draws the rails that pass a strip. `entering` are all that reach its top. */
export function withRails(
  words: Words,
  drawn: Strip,
  passing: readonly Rail[],
  entering: readonly Rail[],
  width: number,
): Strip {
  return {
    ...drawn,
    shapes: [
      ...passing.map((rail) => railTo(rail, drawn.height + OVERLAP)),
      ...drawn.shapes,
    ],
    seam:
      entering.length > 0
        ? (next) => seamOf(words, entering, width, next)
        : undefined,
  };
}
