import { keepTogether } from "utils/keepTogether";
import { leftToRight } from "./direction";
import { keptWithNext, strip, type Strip, type TextShape } from "./shapes";
import { STYLES, widthOf, type Style } from "./textStyles";

/** One with no text takes no room. */
export type Paragraph = [style: Style, text: string | false | null | undefined];

const LINE_HEIGHT = 1.42;
/** A word that is too wide is set smaller, down to this share, before it is broken. No column is narrower than this share of the page. */
const LEAST_SHRINK = 0.68;
const LETTER_WITH_MARKS = /.[\p{M}\p{Emoji_Modifier}]*(\u200d.\p{M}*)*/gu;

/** A quantity, such as "2 × 50 mm²", counts as one word. */
function wordsOf(text: string): string[] {
  return keepTogether(text)
    .replaceAll(" × ", "\u00a0×\u00a0")
    .split(/[^\S\u00a0]+/)
    .filter(Boolean)
    .map((word) => word.replaceAll("\u00a0", " "));
}

/** The narrowest column that sets these paragraphs at their full size. */
export function leastWidthOf(paragraphs: readonly Paragraph[]): number {
  let least = 0;
  for (const [style, text] of paragraphs)
    for (const word of wordsOf(text || ""))
      least = Math.max(least, widthOf(word, style));
  return Math.ceil(least);
}

interface Line {
  text: string;
  width: number;
}

function fill(
  pieces: readonly string[],
  between: string,
  style: Style,
  room: number,
): Line[] {
  const gap = widthOf(between, style);
  const lines: Line[] = [];
  for (const text of pieces) {
    const width = widthOf(text, style);
    const last = lines.at(-1);
    if (last && last.width + gap + width <= room) {
      last.text += between + text;
      last.width += gap + width;
    } else lines.push({ text, width });
  }
  return lines;
}

function wrapWords(text: string, style: Style, room: number): Line[] {
  const isTooWide = ({ width }: Line): boolean => width * LEAST_SHRINK > room;
  return fill(wordsOf(text), " ", style, room)
    .flatMap((line) =>
      isTooWide(line) ? fill(line.text.split(" "), " ", style, room) : line,
    )
    .flatMap((line) =>
      isTooWide(line)
        ? fill(line.text.match(LETTER_WITH_MARKS) ?? [], "", style, room)
        : line,
    );
}

/** Breaks between facts, where that takes no more lines. An alert reads on as a sentence. */
function wrap(text: string, style: Style, room: number): Line[] {
  const whole = text.replace(/\s+/g, " ").trim();
  const width = widthOf(whole, style);
  if (width <= room) return [{ text: whole, width }];
  const lines = wrapWords(text, style, room);
  if (lines.length <= 1 || style === "alert") return lines;
  const wholeFacts = wordsOf(text)
    .join(" ")
    .replaceAll(" · ", " ·\n")
    .split("\n");
  const byFacts = fill(wholeFacts, " ", style, room);
  return byFacts.length <= lines.length &&
    byFacts.every((line) => line.width <= room)
    ? byFacts
    : lines;
}

export function textAt(
  text: string,
  style: Style,
  x: number,
  y: number,
  anchor: TextShape["anchor"] = "start",
): TextShape {
  return {
    kind: "text",
    text: leftToRight(text),
    x,
    y,
    anchor,
    ...STYLES[style],
  };
}

export interface Typeset {
  shapes: TextShape[];
  bottom: number;
}

/** Sets paragraphs in a column from `top` down. */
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
    if (!text) continue;
    const { size } = STYLES[style];
    for (const line of wrap(text, style, width)) {
      const shape = textAt(line.text, style, x, bottom + size, anchor);
      if (line.width > width)
        shape.size = Math.floor((10 * size * width) / line.width) / 10;
      shapes.push(shape);
      bottom += Math.ceil(size * LINE_HEIGHT);
    }
  }
  return { shapes, bottom };
}

/** Paragraphs across the whole width, with room above and below. */
export function textStrip(
  paragraphs: readonly Paragraph[],
  width: number,
  above: number,
  below = 0,
): Strip {
  const { shapes, bottom } = typeset(paragraphs, 0, above, width);
  return strip(bottom + below, shapes);
}

/** Adds paragraphs that never stand alone on a page. */
export function withFootnote(
  strips: readonly Strip[],
  paragraphs: readonly Paragraph[],
  width: number,
): Strip[] {
  return [...keptWithNext(strips), textStrip(paragraphs, width, 8)];
}
