import { typeset } from "../typeset";
import type { Attachment } from "./diagram";
import { drawSteps } from "./steps";
import { box, FUSE_THICKNESS, strokeOf, type Drawn } from "./symbols";

/** Where the pieces of a device's strips stand. */
export interface Places {
  labelX: number;
  boxX: number;
  /** A wire that runs down to a box. */
  dropX: number;
  width: number;
}

export function drawAttachment(
  { run, steps, box: text }: Attachment,
  { labelX, boxX, dropX, width }: Places,
  isJoined: boolean,
): Drawn {
  const right = dropX - FUSE_THICKNESS;
  const way = drawSteps(
    steps,
    {
      start: `M${dropX} 0`,
      x: dropX,
      top: 2,
      stroke: strokeOf(run?.hasProblem),
    },
    (label, top) => typeset(label, right, top, right - labelX, "end"),
  );
  const end = box(text, boxX, way.bottom, width);
  return {
    shapes: [...(isJoined ? way.shapes : []), ...end.shapes],
    bottom: end.bottom,
  };
}
