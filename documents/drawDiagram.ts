import { facts, type Words } from "i18n";
import { PAPER } from "utils/theme";
import type { Branch, Diagram, RunLabels } from "./diagram";
import { block, path, rect, type Block, type Shape } from "./shapes";
import { textAt, typeset, widthOf, type Paragraph } from "./typeset";

const TRUNK_X = 14;
const WIRE_WEIGHT = 1.5;
const BUS_WEIGHT = 5;
const FUSE = { length: 30, thickness: 12 };
const FUSE_X = 30;
const GAUGE_X = 74;
const LABEL_X = 28;
const WIRE_Y = 28;
const LEAST_DEVICE_WIDTH = 136;
const PADDING = 7;

/** Red is also thicker, so that it still stands out in black and white. */
function lineOf(hasProblem: boolean): { color: string; weight: number } {
  return hasProblem
    ? { color: PAPER.alert, weight: 2 * WIRE_WEIGHT }
    : { color: PAPER.ink, weight: WIRE_WEIGHT };
}

function box(
  paragraphs: Paragraph[],
  x: number,
  top: number,
  right: number,
): { shapes: Shape[]; bottom: number } {
  const text = typeset(
    paragraphs,
    x + PADDING,
    top + PADDING,
    right - x - 2 * PADDING,
  );
  const bottom = text.bottom + PADDING;
  const line = lineOf(paragraphs.some(([style]) => style === "alert"));
  const frame = rect(x, top, right - x - line.weight, bottom - top, {
    ...line,
    radius: 6,
    fill: PAPER.shade,
  });
  return { shapes: [frame, ...text.shapes], bottom };
}

function fuseBody(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
): Shape {
  return rect(x, y, width, height, {
    radius: 1,
    fill: PAPER.sheet,
    color,
    weight: WIRE_WEIGHT,
  });
}

function drawBank(
  paragraphs: Paragraph[],
  width: number,
  hasTrunk: boolean,
): Block {
  const { shapes, bottom } = box(paragraphs, 2, 2, width);
  return block(bottom + 4, [
    ...(hasTrunk
      ? [path(`M${TRUNK_X} ${bottom}v5`, PAPER.ink, WIRE_WEIGHT)]
      : []),
    ...shapes,
  ]);
}

function drawBranch(
  { run, device }: Branch,
  width: number,
  trunkWeight: number,
  isLast: boolean,
): Block {
  const deviceX = Math.min(
    width - LEAST_DEVICE_WIDTH,
    Math.round(width * 0.54),
  );
  const { color, weight } = lineOf(run.hasProblem);
  const gaugeAndLength = facts(run.gauge, run.length);
  const fitsAbove = widthOf(gaugeAndLength, "strong") <= deviceX - GAUGE_X - 4;
  const labels = typeset(
    [
      ["strong", fitsAbove ? "" : run.length],
      ["detail", run.fuseSpec],
      [run.hasProblem ? "alert" : "detail", run.remarks],
    ],
    LABEL_X,
    WIRE_Y + FUSE.thickness / 2 + 3,
    deviceX - LABEL_X - 6,
  );
  const deviceBox = box(device, deviceX, 10, width);
  const height = Math.ceil(Math.max(labels.bottom, deviceBox.bottom) + 2);

  return block(height, [
    path(`M${TRUNK_X} 0V${isLast ? WIRE_Y : height}`, PAPER.ink, trunkWeight),
    ...deviceBox.shapes,
    fuseBody(
      FUSE_X,
      WIRE_Y - FUSE.thickness / 2,
      FUSE.length,
      FUSE.thickness,
      color,
    ),
    path(`M${TRUNK_X} ${WIRE_Y}H${deviceX}`, color, weight),
    rect(TRUNK_X - 4, WIRE_Y - 4, 8, 8, {
      radius: 4,
      fill: PAPER.ink,
      color: PAPER.ink,
      weight: 1,
    }),
    textAt(run.fuse, "strong", FUSE_X + FUSE.length / 2, WIRE_Y - 11, "middle"),
    textAt(
      fitsAbove ? gaugeAndLength : run.gauge,
      "strong",
      GAUGE_X,
      WIRE_Y - 11,
    ),
    ...labels.shapes,
  ]);
}

/** The main fuse, the switch and the cable stand on the trunk itself, which then becomes the bus. */
function drawMain(
  { t }: Words,
  run: RunLabels,
  alerts: Paragraph[],
  width: number,
): Block {
  const x = LABEL_X + 6;
  const { color, weight } = lineOf(run.hasProblem);
  const fuseTop = 14;
  const fuse = typeset(
    [
      ["strong", facts(t("documents.mainFuse"), run.fuse)],
      ["detail", run.fuseSpec],
    ],
    x,
    fuseTop,
    width - x,
  );
  const switchTop = Math.max(fuse.bottom, fuseTop + FUSE.length) + 10;
  const switchLabel = typeset(
    [["plain", t("documents.batterySwitch")]],
    x,
    switchTop,
    width - x,
  );
  const cable = typeset(
    [
      ["strong", facts(t("documents.mainCable"), run.gauge, run.length)],
      ["detail", run.remarks],
      ...alerts,
    ],
    x,
    switchLabel.bottom + 12,
    width - x,
  );
  const busTop = cable.bottom + 10;
  const bus = typeset([["strong", t("documents.bus")]], x, busTop, width - x);

  return block(bus.bottom, [
    fuseBody(
      TRUNK_X - FUSE.thickness / 2,
      fuseTop,
      FUSE.thickness,
      FUSE.length,
      color,
    ),
    path(`M${TRUNK_X} 0V${switchTop}m-9 2l9 14V${busTop}`, color, weight),
    path(`M${TRUNK_X} ${busTop}V${bus.bottom + 1}`, PAPER.ink, BUS_WEIGHT),
    ...[fuse, switchLabel, cable, bus].flatMap(({ shapes }) => shapes),
  ]);
}

export function drawDiagram(
  words: Words,
  { bank, atBattery, main, onBus, unwired }: Diagram,
  width: number,
): Block[] {
  const notes = unwired
    .map((paragraphs) =>
      typeset(paragraphs, 0, paragraphs[0]?.[0] === "strong" ? 14 : 4, width),
    )
    .filter(({ shapes }) => shapes.length > 0);
  return [
    drawBank(bank, width, atBattery.length > 0 || main !== null),
    ...atBattery.map((branch) =>
      drawBranch(
        branch,
        width,
        WIRE_WEIGHT,
        !main && branch === atBattery.at(-1),
      ),
    ),
    ...(main ? [drawMain(words, main.run, main.alerts, width)] : []),
    ...onBus.map((branch) =>
      drawBranch(branch, width, BUS_WEIGHT, branch === onBus.at(-1)),
    ),
    ...notes.map(({ shapes, bottom }) => block(bottom, shapes)),
  ];
}
