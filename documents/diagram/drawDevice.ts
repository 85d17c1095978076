import { facts } from "i18n";
import { heightOf } from "../columns";
import { strip, type Strip } from "../shapes";
import { widthOf } from "../textStyles";
import { leastWidthOf, textAt, typeset, type Paragraph } from "../typeset";
import type { DeviceNode } from "./diagram";
import { drawAttachment, type Places } from "./drawAttachment";
import { remarksOf } from "./labels";
import { RAIL_GAP } from "./rails";
import {
  box,
  BOX_PADDING,
  FUSE_LENGTH,
  FUSE_THICKNESS,
  fuseAcross,
  OVERLAP,
  strokeOf,
  SWITCH_ACROSS,
  SWITCH_LENGTH,
  wire,
  type Drawn,
} from "./symbols";

/** Where a device's wire leaves its rail. */
export const DEVICE_WIRE_Y = 26;
const BOX_TOP = 6;
const BOX_FROM_SHARE = 0.6;
const LEAST_BOX_WIDTH = 128;
const GAP = 10;
const SPACE_BELOW = 5;
const DROP_INSET = 16;

/** On one line where there is room. */
function detailsOf({ run, isolator }: DeviceNode, room: number): Paragraph[] {
  const line = facts(run.fuseName, isolator, run.remarks);
  return run.gauge && widthOf(line, "detail") <= room
    ? remarksOf({ ...run, remarks: line })
    : [["detail", facts(run.fuseName, isolator)], ...remarksOf(run)];
}

/** The fuse's rating stands on the wire, and so do the gauge and the length if they fit. The rest goes under it. */
function drawLabels(node: DeviceNode, x: number, right: number): Drawn {
  const { run, isolator } = node;
  const symbols = FUSE_LENGTH + (isolator ? GAP + SWITCH_LENGTH : 0);
  const cableX = x + Math.max(symbols, widthOf(run.fuse, "strong")) + GAP;
  const cable = facts(run.gauge, run.length);
  const fitsAbove = cableX + widthOf(cable, "strong") <= right;
  const under = typeset(
    [["strong", !fitsAbove && cable], ...detailsOf(node, right - x)],
    x,
    DEVICE_WIRE_Y + FUSE_THICKNESS / 2 + 2,
    right - x,
  );
  const y = DEVICE_WIRE_Y - 11;
  return {
    shapes: [
      textAt(run.fuse, run.isUnfused ? "alert" : "strong", x, y),
      ...(fitsAbove && cable ? [textAt(cable, "strong", cableX, y)] : []),
      ...under.shapes,
    ],
    bottom: under.bottom,
  };
}

/** Beside the labels, if the longest word of each leaves room. */
function boxXOf(
  node: DeviceNode,
  labelX: number,
  width: number,
): number | null {
  const { run, behind } = node;
  const labels: Paragraph[] = [
    ["strong", facts(run.gauge, run.length)],
    ...detailsOf(node, 0),
  ];
  const labelsWidth = Math.max(
    leastWidthOf(labels),
    widthOf(run.fuse, "strong"),
    2 * FUSE_LENGTH,
  );
  const boxWords = [node, ...behind].flatMap((each) => each.box);
  const boxWidth = Math.max(
    LEAST_BOX_WIDTH,
    leastWidthOf(boxWords) + 2 * BOX_PADDING,
  );
  const leastX = Math.ceil(labelX + labelsWidth + GAP);
  const mostX = width - boxWidth;
  if (leastX > mostX) return null;
  return Math.min(mostX, Math.max(leastX, Math.round(width * BOX_FROM_SHARE)));
}

/** A box that starts where the labels do stands under them. */
function drawAt(node: DeviceNode, places: Places): Strip[] {
  const { run, isolator, behind } = node;
  const { labelX, boxX, dropX, width } = places;
  const isStacked = boxX === labelX;
  const labels = drawLabels(node, labelX, (isStacked ? dropX : boxX) - GAP);
  const boxTop = isStacked ? labels.bottom + 3 : BOX_TOP;
  const device = box(node.box, boxX, boxTop, width);

  const stroke = strokeOf(run.hasProblem);
  const throughSwitch = isolator
    ? `H${labelX + FUSE_LENGTH + GAP}${SWITCH_ACROSS}`
    : "";
  const toBox = isStacked ? `H${dropX}V${boxTop}` : `H${boxX}`;
  const first = {
    bottom: device.bottom,
    shapes: [
      ...device.shapes,
      ...(run.isUnfused ? [] : [fuseAcross(labelX, DEVICE_WIRE_Y, stroke)]),
      wire(
        `M${labelX - RAIL_GAP} ${DEVICE_WIRE_Y}${throughSwitch}${toBox}`,
        stroke,
      ),
      ...labels.shapes,
    ],
  };

  // Nothing hangs from a starter battery or from panels, which are the end of a run.
  const isJoined = (index: number): boolean =>
    index < behind.length && !behind[index - 1]?.run;
  const pieces = [
    first,
    ...behind.map((each, index) =>
      drawAttachment(each, places, isJoined(index)),
    ),
  ];
  return pieces.map(({ shapes, bottom }, index) => {
    const height =
      Math.max(bottom, index === 0 ? labels.bottom : 0) + SPACE_BELOW;
    if (!isJoined(index)) return strip(height, shapes);
    const drop = wire(
      `M${dropX} ${bottom}V${height + OVERLAP}`,
      strokeOf(behind[index]?.run?.hasProblem),
    );
    return { ...strip(height, [...shapes, drop]), keepWithNext: true };
  });
}

/** The first strip holds the run from the rail at `railX`, and each further one an attachment. */
export function drawDevice(
  node: DeviceNode,
  railX: number,
  width: number,
): Strip[] {
  const labelX = railX + RAIL_GAP;
  const places = { labelX, boxX: labelX, dropX: width - DROP_INSET, width };
  const stacked = drawAt(node, places);
  const boxX = boxXOf(node, labelX, width);
  const beside = boxX === null ? stacked : drawAt(node, { ...places, boxX });
  return heightOf(beside) > heightOf(stacked) ? stacked : beside;
}
