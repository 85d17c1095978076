import { atLeast, exceeds } from "sizing/arithmetic";
import { finding, type Finding } from "sizing/findings";
import type { Ratings } from "./fuseRatings";
import type { Run } from "./run";
import { thickestFor } from "./wires";

/** Says which rule no size could meet. */
export function explainNoFit(
  run: Run,
  minAreaMm2: number,
  designA: number,
  { eachA, source }: Ratings,
): Finding {
  const { cables, subject } = run;
  const thickest = thickestFor(run);
  const shareA =
    Math.max(designA, source === "table" ? run.leastFuseA : 0) /
    (run.needsFuse ? cables : 1);
  const neededA = Math.max(run.isMotor ? 0 : shareA, eachA ?? 0);
  const isTooHot = eachA !== null && exceeds(neededA, thickest.ampacityA);
  const isFuseToBlame =
    isTooHot && source !== "table" && atLeast(thickest.ampacityA, shareA);
  return finding("noSizeFits", subject, {
    neededFuseA: eachA === null ? shareA : null,
    neededAmpacityA: isTooHot ? neededA : null,
    blamedFuse: isFuseToBlame ? (source === "picked" ? source : "maker") : null,
    isTooLong: exceeds(minAreaMm2 / cables, thickest.areaMm2),
    isLeastTooThick: exceeds(run.leastAreaMm2 / cables, thickest.areaMm2),
    mayRaiseVoltage:
      run.voltage < 48 &&
      subject.kind !== "supply" &&
      subject.kind !== "array" &&
      !run.isBehindConverter,
  });
}
