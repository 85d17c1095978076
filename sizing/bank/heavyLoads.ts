import { CHEMISTRY } from "sizing/model/chemistry";
import type { Chemistry } from "sizing/model/records";

const RATED_HOURS = 20;
/** Drained faster than in five hours, lead gives even less than Peukert's law says. */
const KNEE_HOURS = 5;
const KNEE_EXPONENT = 0.1;

/** Peukert's law against the 20-hour rating, with no credit for a slow discharge. */
export function rateFactor(
  chemistry: Chemistry,
  currentA: number,
  capacityAh: number,
): number {
  const { peukert } = CHEMISTRY[chemistry];
  const rateC = currentA / capacityAh;
  if (peukert === 1 || RATED_HOURS * rateC <= 1) return 1;
  return (
    (RATED_HOURS * rateC) ** (peukert - 1) *
    Math.max(1, KNEE_HOURS * rateC) ** KNEE_EXPONENT
  );
}

export interface Draw {
  /** Of the day's Ah. */
  share: number;
  /** The load's own draw, on top of the average of the other all-day loads. */
  currentA: number;
}

/** How much more than its Ah a day's use costs a bank of a given size. */
export type HeavyLoadFactor = (capacityAh: number) => number;

/** `draws` come heaviest first. */
export function heavyLoadFactor(
  draws: readonly Draw[],
  chemistry: Chemistry,
): HeavyLoadFactor {
  if (CHEMISTRY[chemistry].peukert === 1) return () => 1;

  return (capacityAh) => {
    let factor = 1;
    for (const { share, currentA } of draws) {
      // From here on every load is slower than the rating, and costs nothing extra.
      if (RATED_HOURS * currentA <= capacityAh) break;
      factor += share * (rateFactor(chemistry, currentA, capacityAh) - 1);
    }
    return factor;
  };
}
