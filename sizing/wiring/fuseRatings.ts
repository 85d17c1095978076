import { soldRating } from "./fuseChoice";
import {
  BREAKER_RATINGS_A,
  FUSE_RATINGS_A,
  largestRating,
  SLOW_FUSE_SHARE,
  smallestRating,
} from "./protection";
import { hasChosenFuse, type FuseSource, type Run } from "./run";
import { ampacityOf } from "./wires";

export interface Ratings {
  source: FuseSource;
  /** One fuse for the whole run. Null above the largest rating. */
  wholeA: number | null;
  /** A fuse for each cable. */
  eachA: number | null;
  breakerA: number | null;
}

/** The app's own fuse for one of `fuses`. What lifts it above the need gives way to a wire that the user has. */
function appFuseA(run: Run, designA: number, fuses: number): number | null {
  const leastA = smallestRating(FUSE_RATINGS_A, designA / fuses);
  const flooredA = smallestRating(
    FUSE_RATINGS_A,
    Math.max(designA, run.leastFuseA) / fuses,
  );
  const wantedA = flooredA && soldRating(flooredA, run);
  const carriedA =
    run.givenWire && (ampacityOf(run.givenWire.size, run) * run.cables) / fuses;
  if (
    leastA === null ||
    carriedA === null ||
    (wantedA !== null && wantedA <= carriedA)
  )
    return leastA && wantedA;
  return largestRating(FUSE_RATINGS_A, leastA, carriedA) ?? leastA;
}

function appRatings(run: Run, designA: number): Ratings {
  const wholeA = appFuseA(run, designA, 1);
  const isSplit = run.cables > 1;
  return {
    source: "table",
    wholeA,
    eachA: isSplit ? appFuseA(run, designA, run.cables) : wholeA,
    breakerA: isSplit
      ? null
      : smallestRating(BREAKER_RATINGS_A, Math.max(designA, run.leastFuseA)),
  };
}

export function givenRatings(
  { cables, currentA, isMotor, ownFuseCount }: Run,
  wholeA: number,
  source: FuseSource,
): Ratings {
  if (cables === 1) {
    const leastA = isMotor ? SLOW_FUSE_SHARE * currentA : currentA;
    return {
      source,
      wholeA,
      eachA: wholeA,
      breakerA: largestRating(BREAKER_RATINGS_A, leastA, wholeA),
    };
  }
  const eachA =
    source === "installed"
      ? wholeA / ownFuseCount
      : (largestRating(FUSE_RATINGS_A, 0, wholeA / cables) ?? wholeA);
  return { source, wholeA, eachA, breakerA: null };
}

/** With none of the user's own choices: the device maker's fuse, else the app's. */
export function advisedRatings(run: Run, designA: number): Ratings {
  return run.makerFuseA === null || hasChosenFuse(run)
    ? appRatings(run, designA)
    : givenRatings(run, run.makerFuseA, "maker");
}

/** Whatever is installed. */
export function plannedRatings(run: Run, designA: number): Ratings {
  if (run.pickedFuse)
    return givenRatings(run, run.pickedFuse.ratingA, "picked");
  return run.makerFuseA !== null && hasChosenFuse(run)
    ? givenRatings(run, run.makerFuseA, "chosen")
    : advisedRatings(run, designA);
}
