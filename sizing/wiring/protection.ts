import { atLeast, leastFor } from "sizing/arithmetic";

/** Wires and fuses carry this much more than the load draws. */
export const SAFETY_FACTOR = 1.25;

export const FUSE_RATINGS_A: readonly number[] = [
  1, 2, 3, 5, 7.5, 10, 15, 20, 25, 30, 35, 40, 50, 60, 70, 80, 100, 125, 150,
  175, 200, 225, 250, 300, 350, 400,
];

export const BREAKER_RATINGS_A: readonly number[] = [
  5, 10, 15, 20, 25, 30, 40, 50, 60, 70, 80, 100, 120, 125, 150,
];

export function smallestRating(
  ratingsA: readonly number[],
  neededA: number,
): number | null {
  const leastA = leastFor(neededA);
  return ratingsA.find((ratingA) => ratingA >= leastA) ?? null;
}

/** The largest breaker that carries the current and stays within a prescribed fuse. */
export function breakerWithin(currentA: number, fuseA: number): number | null {
  return (
    BREAKER_RATINGS_A.filter(
      (ratingA) => atLeast(ratingA, currentA) && atLeast(fuseA, ratingA),
    ).at(-1) ?? null
  );
}
