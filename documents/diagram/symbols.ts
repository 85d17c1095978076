import { PAPER } from "utils/theme";
import { path, rect, type Shape } from "../shapes";
import { typeset, type Paragraph } from "../typeset";

export const WIRE_WEIGHT = 1.5;
export const BUS_WEIGHT = 5;
export const FUSE_LENGTH = 28;
export const FUSE_THICKNESS = 12;
export const SWITCH_LENGTH = 16;
export const BOX_PADDING = 7;
/** A line that goes on in the next strip reaches into it, so that rounding leaves no gap. */
export const OVERLAP = 2;

export interface Stroke {
  color: string;
  weight: number;
}

export interface Drawn {
  shapes: Shape[];
  bottom: number;
}

/** Red is also thicker, so that it still stands out in black and white. */
export function strokeOf(hasProblem = false): Stroke {
  return hasProblem
    ? { color: PAPER.alert, weight: 2 * WIRE_WEIGHT }
    : { color: PAPER.ink, weight: WIRE_WEIGHT };
}

export function wire(d: string, { color, weight }: Stroke = strokeOf()): Shape {
  return path(d, color, weight);
}

export function box(
  paragraphs: readonly Paragraph[],
  x: number,
  top: number,
  right: number,
): Drawn {
  const text = typeset(
    paragraphs,
    x + BOX_PADDING,
    top + BOX_PADDING,
    right - x - 2 * BOX_PADDING,
  );
  const bottom = text.bottom + BOX_PADDING - 2;
  const stroke = strokeOf(paragraphs.some(([style]) => style === "alert"));
  const frame = rect(x, top, right - x - stroke.weight, bottom - top, {
    ...stroke,
    radius: 6,
    fill: PAPER.shade,
  });
  return { shapes: [frame, ...text.shapes], bottom };
}

function fuseLook({ color }: Stroke): Parameters<typeof rect>[4] {
  return { radius: 1, fill: PAPER.sheet, color, weight: WIRE_WEIGHT };
}

/** From its left end on a wire. The wire is drawn over it. */
export function fuseAcross(x: number, y: number, stroke: Stroke): Shape {
  return rect(
    x,
    y - FUSE_THICKNESS / 2,
    FUSE_LENGTH,
    FUSE_THICKNESS,
    fuseLook(stroke),
  );
}

/** From its top end on a wire. */
export function fuseDown(x: number, y: number, stroke: Stroke): Shape {
  return rect(
    x - FUSE_THICKNESS / 2,
    y,
    FUSE_THICKNESS,
    FUSE_LENGTH,
    fuseLook(stroke),
  );
}

/** An open switch, as steps of a wire's path. */
export const SWITCH_ACROSS = `l${SWITCH_LENGTH - 1} -8m1 8`;
export const SWITCH_DOWN = `l8 ${SWITCH_LENGTH - 1}m-8 1`;

export function junction(x: number, y: number): Shape {
  return rect(x - 4, y - 4, 8, 8, {
    radius: 4,
    fill: PAPER.ink,
    color: PAPER.ink,
    weight: 1,
  });
}
