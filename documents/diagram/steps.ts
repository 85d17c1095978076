import { facts } from "i18n";
import type { Shape } from "../shapes";
import type { Paragraph } from "../typeset";
import { remarksOf, type RunLabels } from "./labels";
import {
  FUSE_LENGTH,
  fuseDown,
  SWITCH_DOWN,
  SWITCH_LENGTH,
  wire,
  type Drawn,
  type Stroke,
} from "./symbols";

const SPACE = 6;
const SYMBOL_LENGTHS = { fuse: FUSE_LENGTH, switch: SWITCH_LENGTH, none: 0 };

/** One thing on a wire that runs down the page, with its label. */
export interface Step {
  symbol: keyof typeof SYMBOL_LENGTHS;
  text: Paragraph[];
}

export function plainStep(symbol: Step["symbol"], text: string): Step {
  return { symbol, text: [["plain", text]] };
}

export function fuseStep(run: RunLabels, title?: string): Step {
  if (run.isUnfused) return { symbol: "none", text: [["alert", run.fuse]] };
  return {
    symbol: "fuse",
    text: [
      ["strong", facts(title, run.fuse)],
      ["detail", run.fuseName],
    ],
  };
}

export function cableStep(
  run: RunLabels,
  title?: string,
  alerts: readonly Paragraph[] = [],
): Step {
  return {
    symbol: "none",
    text: [
      ["strong", facts(title, run.gauge, run.length)],
      ...remarksOf(run),
      ...alerts,
    ],
  };
}

/** From `top` down at `x`. The wire comes by the path `start`, and `setLabel` places a text beside it. */
export function drawSteps(
  steps: readonly Step[],
  {
    start,
    x,
    top,
    stroke,
  }: { start: string; x: number; top: number; stroke: Stroke },
  setLabel: (text: Paragraph[], top: number) => Drawn,
): Drawn {
  const fuses: Shape[] = [];
  const labels: Shape[] = [];
  let d = start;
  let y = top;
  for (const { symbol, text } of steps) {
    const label = setLabel(text, y);
    labels.push(...label.shapes);
    if (symbol === "fuse") fuses.push(fuseDown(x, y + 2, stroke));
    if (symbol === "switch") d += `V${y}${SWITCH_DOWN}`;
    y = Math.max(label.bottom, y + 2 + SYMBOL_LENGTHS[symbol]) + SPACE;
  }
  return {
    shapes: [...fuses, wire(`${d}V${y}`, stroke), ...labels],
    bottom: y,
  };
}
