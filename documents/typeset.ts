import { keepTogether } from "utils/keepTogether";
import { PAPER } from "utils/theme";
import type { TextShape } from "./shapes";

const STYLES = {
  title: { size: 20, bold: true, color: PAPER.ink },
  strong: { size: 12, bold: true, color: PAPER.ink },
  plain: { size: 12, bold: false, color: PAPER.ink },
  detail: { size: 11, bold: false, color: PAPER.muted },
  label: { size: 10, bold: true, color: PAPER.muted },
  alert: { size: 11, bold: true, color: PAPER.alert },
} as const;

export type Style = keyof typeof STYLES;
export type Paragraph = [style: Style, text: string];

const LINE_HEIGHT = 1.42;
const BOLD_WIDENING = 1.13;

// Documents use the device's own sans-serif, which cannot be measured here.
// These widths, in ems, cover Helvetica, Roboto and the wider DejaVu Sans.
const WIDTHS: [RegExp, number][] = [
  [/[ \u00a0ijlIJ.,:;'|·]/, 0.34],
  [/[frt()/!²-]/, 0.42],
  [/[mwMW@%&æœÆŒ]/, 1],
  [/[a-z0-9ß-ÿ]/, 0.64],
  [/[A-ZÀ-Þ]/, 0.79],
  [/[ -~×÷≥≤–°Ω]/, 0.85],
  [/[\u00a1-\u052f]/, 1.1],
];
const WIDEST = 1.3;
const known = new Map<string, number>();

function emsOf(character: string): number {
  const ems =
    known.get(character) ??
    WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
    WIDEST;
  known.set(character, ems);
  return ems;
}

export function widthOf(text: string, style: Style): number {
  const { size, bold } = STYLES[style];
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * size * (bold ? BOLD_WIDENING : 1);
}

/** Breaks at spaces, but not between a number and its unit, and inside a word only if it has to. */
function wrap(text: string, style: Style, width: number): string[] {
  const lines: string[] = [];
  let line = "";
  for (const glued of keepTogether(text).split(/[^\S\u00a0]+/)) {
    const word = glued.replaceAll("\u00a0", " ");
    const joined = line ? `${line} ${word}` : word;
    if (widthOf(joined, style) <= width) {
      line = joined;
      continue;
    }
    if (line) lines.push(line);
    line = "";
    for (const character of word) {
      if (line && widthOf(line + character, style) > width) {
        lines.push(line);
        line = "";
      }
      line += character;
    }
  }
  return line ? [...lines, line] : lines;
}

export function textAt(
  text: string,
  style: Style,
  x: number,
  y: number,
  anchor: TextShape["anchor"] = "start",
): TextShape {
  return { kind: "text", text, x, y, anchor, ...STYLES[style] };
}

export interface Typeset {
  shapes: TextShape[];
  bottom: number;
}

/** Sets paragraphs in a column from `top` down. Empty ones take no room. */
export function typeset(
  paragraphs: readonly Paragraph[],
  x: number,
  top: number,
  width: number,
  anchor?: TextShape["anchor"],
): Typeset {
  const shapes: TextShape[] = [];
  let bottom = top;
  for (const [style, text] of paragraphs) {
    const { size } = STYLES[style];
    for (const line of wrap(text, style, width)) {
      shapes.push(textAt(line, style, x, bottom + size, anchor));
      bottom += Math.ceil(size * LINE_HEIGHT);
    }
  }
  return { shapes, bottom };
}
