import { facts } from "i18n";
import type { Shape } from "../shapes";
import { typeset, type Paragraph } from "../typeset";
import type { Attachment } from "./diagram";
import { remarksOf } from "./labels";
import {
  box,
  FUSE_LENGTH,
  FUSE_THICKNESS,
  fuseDown,
  strokeOf,
  wire,
  type Drawn,
} from "./symbols";

/** Where the pieces of a device's strips stand. */
export interface Places {
  labelX: number;
  boxX: number;
  /** A wire that runs down to a box. */
  dropX: number;
  width: number;
}

/** A supply comes down to the starter battery, and has its fuse at that end. */
export function drawAttachment(
  { run, box: text }: Attachment,
  { labelX, boxX, dropX, width }: Places,
  isJoined: boolean,
): Drawn {
  const stroke = strokeOf(run?.hasProblem);
  const shapes: Shape[] = [];
  let top = 0;
  if (run) {
    const right = dropX - FUSE_THICKNESS;
    const set = (paragraphs: Paragraph[], from: number): Drawn =>
      typeset(paragraphs, right, from, right - labelX, "end");
    const cable = set(
      [["strong", facts(run.gauge, run.length)], remarksOf(run)],
      0,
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
    shapes.push(
      fuseDown(dropX, fuseTop, stroke),
      ...cable.shapes,
      ...fuse.shapes,
    );
  }
  top += 2;
  if (isJoined) shapes.push(wire(`M${dropX} 0V${top}`, stroke));
  const end = box(text, boxX, top, width);
  return { shapes: [...shapes, ...end.shapes], bottom: end.bottom };
}
