import { facts } from "i18n";
import { PAPER } from "utils/theme";
import { path, strip, type Strip } from "../shapes";
import { typeset, type Paragraph } from "../typeset";
import type { BusNode } from "./diagram";
import { remarksOf } from "./labels";
import { RAIL_GAP } from "./rails";
import {
  BUS_WEIGHT,
  FUSE_LENGTH,
  fuseDown,
  OVERLAP,
  strokeOf,
  SWITCH_DOWN,
  wire,
  type Drawn,
} from "./symbols";

/** Where a bus's cable leaves its rail. */
export const BUS_WIRE_Y = 14;
const FUSE_TOP = BUS_WIRE_Y + 8;
const SPACE = 8;

/** The fuse, any switch and the cable run down at `x`, where they become the bus. `fromX` is the rail that feeds them. */
export function drawBus(
  node: BusNode,
  fromX: number,
  x: number,
  width: number,
): Strip {
  const { run, switchTitle } = node;
  const set = (paragraphs: Paragraph[], top: number): Drawn =>
    typeset(paragraphs, x + RAIL_GAP, top, width - x - RAIL_GAP);

  const fuse = set(
    [
      ["strong", facts(node.fuseTitle, run.fuse)],
      ["detail", run.fuseName],
    ],
    FUSE_TOP - 2,
  );
  const switchTop = Math.max(fuse.bottom, FUSE_TOP + FUSE_LENGTH) + SPACE;
  const switchLabel = set([["plain", switchTitle ?? ""]], switchTop);
  const cable = set(
    [
      ["strong", facts(node.cableTitle, run.gauge, run.length)],
      remarksOf(run),
      ...node.alerts,
    ],
    switchLabel.bottom + (switchTitle ? SPACE : 0),
  );
  const busTop = cable.bottom + SPACE;
  const bus = set([["strong", facts(node.name, node.rating)]], busTop);

  const stroke = strokeOf(run.hasProblem);
  const throughSwitch = switchTitle ? `V${switchTop}${SWITCH_DOWN}` : "";
  const shapes = [
    fuseDown(x, FUSE_TOP, stroke),
    wire(`M${fromX} ${BUS_WIRE_Y}H${x}${throughSwitch}V${busTop}`, stroke),
    path(`M${x} ${busTop}V${bus.bottom + 2 + OVERLAP}`, PAPER.ink, BUS_WEIGHT),
    ...[fuse, switchLabel, cable, bus].flatMap((label) => label.shapes),
  ];
  return { ...strip(bus.bottom + 2, shapes), keepWithNext: true };
}
