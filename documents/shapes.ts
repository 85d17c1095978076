/** Layout happens once, in these shapes. The preview, the PDF and the PNG only render them. */
export type Shape = TextShape | PathShape | RectShape;

export interface TextShape {
  kind: "text";
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  bold: boolean;
  color: string;
  anchor: "start" | "middle" | "end";
}

export interface PathShape {
  kind: "path";
  d: string;
  /** Where its origin lies. */
  x: number;
  y: number;
  dashes?: string;
  color: string;
  weight: number;
}

export interface RectShape {
  kind: "rect";
  x: number;
  y: number;
  width: number;
  height: number;
  radius: number;
  fill: string;
  color: string;
  weight: number;
}

/** Where a document goes on when it has filled its height. */
export type Next = "page" | "column";

/** What a break adds to the end of one column and to the start of the next. */
export interface Seam {
  closing: Strip | null;
  opening: Strip;
}

/** A piece of a document that no page break splits. Its shapes start from its own top left. */
export interface Strip {
  height: number;
  shapes: Shape[];
  keepWithNext?: boolean;
  /** For a break just above this strip. */
  seam?: (next: Next) => Seam;
}

export function path(d: string, color: string, weight = 1): PathShape {
  return { kind: "path", d, x: 0, y: 0, color, weight };
}

export function rect(
  x: number,
  y: number,
  width: number,
  height: number,
  look: Pick<RectShape, "radius" | "fill" | "color" | "weight">,
): RectShape {
  return { kind: "rect", x, y, width, height, ...look };
}

export function strip(height: number, shapes: Shape[]): Strip {
  return { height: Math.ceil(height), shapes };
}

export function moved(shapes: readonly Shape[], x: number, y: number): Shape[] {
  return shapes.map((shape) => ({ ...shape, x: shape.x + x, y: shape.y + y }));
}

/** So that what follows these strips never starts a page. */
export function keptWithNext(strips: readonly Strip[]): Strip[] {
  return strips.map((each, index) =>
    index === strips.length - 1 ? { ...each, keepWithNext: true } : each,
  );
}

/** Its words in reading order, for screen readers. */
export function textOf({ shapes }: Strip): string {
  return shapes
    .flatMap((shape) => (shape.kind === "text" ? [shape.text] : []))
    .join(" ");
}
