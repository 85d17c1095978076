import { exceeds } from "sizing/arithmetic";
import { FUSE_RATINGS_A, largestRating } from "./protection";
import { hasChosenFuse, type SizedCircuit } from "./run";

/** The largest standard fuse that one of a run's cables may have, within the device maker's. Null for an array. */
export function largestFuseA({ run, ampacityA }: SizedCircuit): number | null {
  if (!run.needsFuse) return null;
  const makersA = hasChosenFuse(run) ? null : run.makerFuseA;
  return makersA !== null && !exceeds(makersA / run.cables, ampacityA)
    ? makersA / run.cables
    : largestRating(FUSE_RATINGS_A, 0, ampacityA);
}
