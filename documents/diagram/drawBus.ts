import { PAPER } from "utils/theme";
import { path, strip, type Strip } from "../shapes";
import { typeset, type Paragraph } from "../typeset";
import type { BusNode } from "./diagram";
import { RAIL_GAP } from "./rails";
import { drawSteps } from "./steps";
import { box, BUS_WEIGHT, OVERLAP, strokeOf, type Drawn } from "./symbols";

/** Where a bus's cable leaves its rail. */
export const BUS_WIRE_Y = 14;
/** How far a converter's box starts left of its wire. */
const BOX_INSET = 8;

/** The fuse, any switch and the cable run down at `x`, where they become the bus. `fromX` is the rail that feeds them. */
export function drawBus(
  node: BusNode,
  fromX: number,
  x: number,
  width: number,
): Strip {
  const set = (paragraphs: Paragraph[], top: number): Drawn =>
    typeset(paragraphs, x + RAIL_GAP, top, width - x - RAIL_GAP);
  const way = drawSteps(
    node.steps,
    {
      start: `M${fromX} ${BUS_WIRE_Y}H${x}`,
      x,
      top: BUS_WIRE_Y + 6,
      stroke: strokeOf(node.run.hasProblem),
    },
    set,
  );
  const end = node.isConverter
    ? box(node.text, x - BOX_INSET, way.bottom, width)
    : set(node.text, way.bottom);
  const height = end.bottom + 2;
  const goesOn = node.branches.length > 0;
  const bus = path(
    `M${x} ${way.bottom}V${height + OVERLAP}`,
    PAPER.ink,
    BUS_WEIGHT,
  );
  return {
    ...strip(height, [...way.shapes, ...(goesOn ? [bus] : []), ...end.shapes]),
    keepWithNext: goesOn,
  };
}
