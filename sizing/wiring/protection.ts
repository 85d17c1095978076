import { atLeast, leastFor } from "sizing/arithmetic";

/** Wires and fuses carry this much more than the load draws. */
export const SAFETY_FACTOR = 1.25;

/** A motor stops before a slow fuse of this share of its current blows. Side-Power's are 61–96%. */
export const SLOW_FUSE_SHARE = 0.6;

export const FUSE_RATINGS_A: readonly number[] = [
  1, 2, 3, 5, 7.5, 10, 15, 20, 25, 30, 35, 40, 50, 60, 70, 80, 100, 125, 150,
  175, 200, 225, 250, 300, 350, 400, 450, 500, 600,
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

export function largestRating(
  ratingsA: readonly number[],
  fromA: number,
  toA: number,
): number | null {
  return (
    ratingsA
      .filter((ratingA) => atLeast(ratingA, fromA) && atLeast(toA, ratingA))
      .at(-1) ?? null
  );
}
