import { getOrCompute } from "sizing";
import { PAPER } from "utils/theme";

export const STYLES = {
  title: { size: 20, bold: true, color: PAPER.ink },
  heading: { size: 14, bold: true, color: PAPER.ink },
  strong: { size: 12, bold: true, color: PAPER.ink },
  plain: { size: 12, bold: false, color: PAPER.ink },
  detail: { size: 11, bold: false, color: PAPER.muted },
  label: { size: 10, bold: true, color: PAPER.muted },
  note: { size: 11, bold: true, color: PAPER.ink },
  alert: { size: 11, bold: true, color: PAPER.alert },
} as const;

export type Style = keyof typeof STYLES;

const BOLD_WIDENING = 1.13;

// Documents use the device's own sans-serif, which cannot be measured here.
// These widths, in ems, cover Helvetica, Roboto and the wider DejaVu Sans.
const WIDTHS: [RegExp, number][] = [
  [/[\u0300-\u036f\u200b-\u200f]/, 0],
  [/[ \u00a0ijlIJ.,:;'’|·]/, 0.34],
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
  return getOrCompute(
    known,
    character,
    () => WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST,
  );
}

export function widthOf(text: string, style: Style): number {
  const { size, bold } = STYLES[style];
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * size * (bold ? BOLD_WIDENING : 1);
}
