import type { Words } from "i18n";
import { keptWithNext, strip, type Strip } from "../shapes";
import { textStrip, typeset, type Paragraph } from "../typeset";
import type { Diagram, DiagramNode } from "./diagram";
import { BUS_WIRE_Y, drawBus } from "./drawBus";
import { DEVICE_WIRE_Y, drawDevice } from "./drawDevice";
import { RAIL_GAP, railTo, withRails, type Rail } from "./rails";
import {
  box,
  BUS_WEIGHT,
  FUSE_LENGTH,
  fuseDown,
  junction,
  OVERLAP,
  strokeOf,
  wire,
  WIRE_WEIGHT,
} from "./symbols";

const TRUNK_X = 12;
/** Past this share of the width, a rail's last block goes straight on, so that any depth leaves room for labels. */
const DEEP_SHARE = 0.15;

function drawBank(text: Paragraph[], width: number, hasTrunk: boolean): Strip {
  const { shapes, bottom } = box(text, 2, 2, width);
  const height = bottom + 4;
  const trunk = wire(`M${TRUNK_X} ${bottom}V${height + 2}`);
  return strip(height, hasTrunk ? [trunk, ...shapes] : shapes);
}

function drawStringFuses(text: Paragraph[], trunk: Rail, width: number): Strip {
  const x = trunk.x + RAIL_GAP;
  const { shapes, bottom } = typeset(text, x, 6, width - x);
  const height = Math.max(bottom, 8 + FUSE_LENGTH);
  return strip(height, [
    fuseDown(trunk.x, 8, strokeOf()),
    railTo(trunk, height + OVERLAP),
    ...shapes,
  ]);
}

/** `outer` are the rails further left that go on below these branches. */
function drawBranches(
  words: Words,
  nodes: readonly DiagramNode[],
  rail: Rail,
  outer: readonly Rail[],
  width: number,
): Strip[] {
  return nodes.flatMap((node, index) => {
    const isLast = index === nodes.length - 1;
    const entering = [...outer, rail];
    const passing = isLast ? outer : entering;
    // The main cable alone needs no junction: it is the bank's own line.
    const isAlone = nodes.length === 1 && rail.weight === WIRE_WEIGHT;
    const isInline =
      node.kind === "bus" &&
      (isAlone || (isLast && rail.x > DEEP_SHARE * width));
    const busX = isInline ? rail.x : rail.x + RAIL_GAP;
    const y = node.kind === "bus" ? BUS_WIRE_Y : DEVICE_WIRE_Y;

    const own =
      node.kind === "bus"
        ? [drawBus(node, rail.x, busX, width)]
        : drawDevice(node, rail.x, width);
    const strips = own.map((each, at) => {
      if (at > 0) return withRails(words, each, passing, passing, width);
      const shapes = [
        ...(isLast ? [railTo(rail, y)] : []),
        ...each.shapes,
        ...(isInline ? [] : [junction(rail.x, y)]),
      ];
      return withRails(words, { ...each, shapes }, passing, entering, width);
    });
    if (node.kind === "device") return strips;
    const bus = { name: node.name, x: busX, weight: BUS_WEIGHT };
    return [
      ...strips,
      ...drawBranches(words, node.branches, bus, passing, width),
    ];
  });
}

export function drawDiagram(
  words: Words,
  { bank, stringFuses, branches, unwired }: Diagram,
  width: number,
): Strip[] {
  const trunk = {
    name: words.t("documents.bank"),
    x: TRUNK_X,
    weight: WIRE_WEIGHT,
  };
  const atBank = [
    ...bank.map((text, index) =>
      drawBank(text, width, index < bank.length - 1 || branches.length > 0),
    ),
    ...(stringFuses ? [drawStringFuses(stringFuses, trunk, width)] : []),
  ];
  return [
    ...atBank.map((each, index) =>
      withRails(words, each, [], index > 0 ? [trunk] : [], width),
    ),
    ...keptWithNext(drawBranches(words, branches, trunk, [], width)),
    ...unwired.map((text) => {
      const isHeading = text[0]?.[0] === "strong";
      return {
        ...textStrip(text, width, isHeading ? 12 : 2),
        keepWithNext: isHeading,
      };
    }),
  ];
}
