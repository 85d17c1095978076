import { atLeast, exceeds } from "sizing/arithmetic";
import { finding, type Finding } from "sizing/findings";
import type { Run } from "./run";
import { thickestFor } from "./wires";

/** Says which rule no size could meet. `fuseA` is one cable's. */
export function explainNoFit(
  run: Run,
  minAreaMm2: number,
  designA: number,
  fuseA: number | null,
): Finding {
  const thickest = thickestFor(run);
  const shareA = designA / run.cables;
  const neededA = Math.max(run.isMotor ? 0 : shareA, fuseA ?? 0);
  const isTooHot = fuseA !== null && exceeds(neededA, thickest.ampacityA);
  const prescribed = run.pickedFuse
    ? "picked"
    : run.makerFuseA === null
      ? null
      : "maker";
  return finding("noSizeFits", run.subject, {
    neededFuseA: fuseA === null ? shareA : null,
    neededAmpacityA: isTooHot ? neededA : null,
    blamedFuse:
      isTooHot && atLeast(thickest.ampacityA, shareA) ? prescribed : null,
    isTooLong: exceeds(minAreaMm2 / run.cables, thickest.areaMm2),
    mayRaiseVoltage: run.voltage < 48 && run.subject.kind !== "supply",
  });
}
