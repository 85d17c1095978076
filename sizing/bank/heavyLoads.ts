import { sum } from "sizing/arithmetic";
import { CHEMISTRY } from "sizing/model/chemistry";
import type { LoadUse } from "./energy";
import type { Chemistry } from "sizing/model/records";

const RATED_HOURS = 20;

/** Peukert's law against the 20-hour rating, with no credit for a slow discharge. */
export function rateFactor(
  chemistry: Chemistry,
  currentA: number,
  capacityAh: number,
): number {
  return Math.max(
    1,
    ((RATED_HOURS * currentA) / capacityAh) **
      (CHEMISTRY[chemistry].peukert - 1),
  );
}

export interface Draw {
  /** Of the day's Ah. */
  share: number;
  /** The load's own draw, on top of the average of the other all-day loads. */
  currentA: number;
}

/** Heaviest first. */
export function drawsOf(uses: readonly LoadUse[], dailyAh: number): Draw[] {
  if (dailyAh === 0) return [];
  const averageA = (use: LoadUse): number =>
    use.allDay ? use.dailyAh / 24 : 0;
  const backgroundA = sum(uses, averageA);
  return uses
    .map((use) => ({
      share: use.dailyAh / dailyAh,
      currentA: use.drawA + backgroundA - averageA(use),
    }))
    .sort((a, b) => b.currentA - a.currentA);
}

/** How much more than its Ah a day's use costs a bank of a given size. */
export type HeavyLoadFactor = (capacityAh: number) => number;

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
