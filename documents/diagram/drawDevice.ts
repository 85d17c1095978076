import { facts } from "i18n";
import { strip, type Shape, type Strip } from "../shapes";
import { widthOf } from "../textStyles";
import { leastWidthOf, textAt, typeset, type Paragraph } from "../typeset";
import type { Attachment, DeviceNode } from "./diagram";
import type { RunLabels } from "./labels";
import { RAIL_GAP } from "./rails";
import {
  box,
  BOX_PADDING,
  FUSE_LENGTH,
  FUSE_THICKNESS,
  fuseAcross,
  fuseDown,
  OVERLAP,
  strokeOf,
  SWITCH_ACROSS,
  SWITCH_LENGTH,
  wire,
  type Drawn,
} from "./symbols";

/** Where a device's wire leaves its rail. */
export const DEVICE_WIRE_Y = 26;
const BOX_TOP = 8;
const BOX_FROM_SHARE = 0.58;
const LEAST_BOX_WIDTH = 128;
const GAP = 10;
/** From the right edge to a wire that runs down between boxes. */
const DROP_INSET = 16;

function detailsOf(
  run: RunLabels | null,
  isolator: string | null = null,
): Paragraph[] {
  if (!run) return [];
  return [
    ["detail", facts(run.fuseName, isolator)],
    [run.hasProblem ? "alert" : "detail", run.remarks],
  ];
}

/** The fuse's rating and the gauge stand on the wire, as far as they fit. The rest goes under it. */
function drawLabels(
  { run, isolator }: DeviceNode,
  x: number,
  right: number,
): Drawn {
  if (!run) return { shapes: [], bottom: DEVICE_WIRE_Y };
  const symbols = FUSE_LENGTH + (isolator ? GAP + SWITCH_LENGTH : 0);
  const gaugeX = x + Math.max(symbols, widthOf(run.fuse, "strong")) + GAP;
  const [above, below] = [
    [facts(run.gauge, run.length), ""],
    [run.gauge, run.length],
  ].find(([text = ""]) => gaugeX + widthOf(text, "strong") <= right) ?? [
    "",
    facts(run.gauge, run.length),
  ];
  const rest = typeset(
    [["strong", below ?? ""], ...detailsOf(run, isolator)],
    x,
    DEVICE_WIRE_Y + FUSE_THICKNESS / 2 + 2,
    right - x,
  );
  const y = DEVICE_WIRE_Y - 11;
  return {
    shapes: [
      textAt(run.fuse, "strong", x, y),
      ...(above ? [textAt(above, "strong", gaugeX, y)] : []),
      ...rest.shapes,
    ],
    bottom: rest.bottom,
  };
}

/** Beside the labels, where the longest word of each leaves room. Null puts the box under them. */
function boxXOf(
  node: DeviceNode,
  labelX: number,
  width: number,
): number | null {
  const { run, isolator, behind } = node;
  const labels: Paragraph[] = [
    ["strong", facts(run?.fuse, run?.gauge, run?.length)],
    ...detailsOf(run, isolator),
  ];
  const boxWords = [node, ...behind].flatMap((each) => each.box);
  const leastX = labelX + Math.max(leastWidthOf(labels), 2 * FUSE_LENGTH) + GAP;
  const mostX =
    width - Math.max(LEAST_BOX_WIDTH, leastWidthOf(boxWords) + 2 * BOX_PADDING);
  if (leastX > mostX) return null;
  return Math.min(mostX, Math.max(leastX, Math.round(width * BOX_FROM_SHARE)));
}

/** A supply comes down to the starter battery, and has its fuse at that end. */
function drawAttachment(
  { run, box: text }: Attachment,
  labelX: number,
  boxX: number,
  width: number,
  isJoined: boolean,
): Drawn {
  const x = width - DROP_INSET;
  const stroke = strokeOf(run?.hasProblem);
  const shapes: Shape[] = [];
  let top = 6;
  if (run) {
    const right = x - FUSE_THICKNESS;
    const set = (paragraphs: Paragraph[], from: number): Drawn =>
      typeset(paragraphs, right, from, right - labelX, "end");
    const cable = set(
      [["strong", facts(run.gauge, run.length)], ...detailsOf(run).slice(1)],
      4,
    );
    const fuseTop = cable.bottom + 4;
    const fuse = set(
      [
        ["strong", run.fuse],
        ["detail", run.fuseName],
      ],
      fuseTop - 2,
    );
    top = Math.max(fuse.bottom + 2, fuseTop + FUSE_LENGTH + 6);
    shapes.push(fuseDown(x, fuseTop, stroke), ...cable.shapes, ...fuse.shapes);
  }
  if (isJoined) shapes.push(wire(`M${x} 0V${top}`, stroke));
  const end = box(text, boxX, top, width);
  return { shapes: [...shapes, ...end.shapes], bottom: end.bottom };
}

/** The first strip holds the run from the rail at `railX`, and each further one an attachment. */
export function drawDevice(
  node: DeviceNode,
  railX: number,
  width: number,
): Strip[] {
  const { run, isolator, behind } = node;
  const labelX = railX + RAIL_GAP;
  const dropX = width - DROP_INSET;
  const besideX = boxXOf(node, labelX, width);
  const boxX = besideX ?? labelX;
  const labels = drawLabels(node, labelX, (besideX ?? dropX) - GAP);
  const boxTop = besideX === null ? labels.bottom + 4 : BOX_TOP;
  const device = box(node.box, boxX, boxTop, width);

  const stroke = strokeOf(run?.hasProblem);
  const throughSwitch = isolator
    ? `H${labelX + FUSE_LENGTH + GAP}${SWITCH_ACROSS}`
    : "";
  const toBox = besideX === null ? `H${dropX}V${boxTop}` : `H${boxX}`;
  const first = {
    bottom: device.bottom,
    shapes: [
      ...device.shapes,
      ...(run ? [fuseAcross(labelX, DEVICE_WIRE_Y, stroke)] : []),
      wire(`M${railX} ${DEVICE_WIRE_Y}${throughSwitch}${toBox}`, stroke),
      ...labels.shapes,
    ],
  };

  // A second charger on an inverter's cable hangs from the inverter, not from the box above it.
  const isJoined = (index: number): boolean =>
    index < behind.length && (index === 0 || Boolean(behind[index]?.run));
  const pieces = [
    first,
    ...behind.map((each, index) =>
      drawAttachment(each, labelX, boxX, width, isJoined(index)),
    ),
  ];
  return pieces.map(({ shapes, bottom }, index) => {
    const height = Math.max(bottom, index === 0 ? labels.bottom : 0) + 2;
    if (!isJoined(index)) return strip(height, shapes);
    const drop = wire(
      `M${dropX} ${bottom}V${height + OVERLAP}`,
      strokeOf(behind[index]?.run?.hasProblem),
    );
    return { ...strip(height, [...shapes, drop]), keepWithNext: true };
  });
}
