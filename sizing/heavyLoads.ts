import { sum } from "./arithmetic";
import { CHEMISTRY } from "./chemistry";
import type { Energy } from "./energy";
import type { Chemistry } from "./records";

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

/** How much more than its Ah a day's use costs a bank of a given size. */
export type HeavyLoadFactor = (capacityAh: number) => number;

export function heavyLoadFactor(
  { uses, dailyAh }: Energy,
  chemistry: Chemistry,
): HeavyLoadFactor {
  if (dailyAh === 0 || CHEMISTRY[chemistry].peukert === 1) return () => 1;

  const backgroundA = sum(uses, (use) => (use.allDay ? use.dailyAh / 24 : 0));
  const draws = uses.map((use) => ({
    share: use.dailyAh / dailyAh,
    currentA: use.drawA + backgroundA - (use.allDay ? use.dailyAh / 24 : 0),
  }));
  const heaviestFirst = draws.sort((a, b) => b.currentA - a.currentA);

  return (capacityAh) => {
    let factor = 1;
    for (const { share, currentA } of heaviestFirst) {
      // From here on every load is slower than the rating, and costs nothing extra.
      if (RATED_HOURS * currentA <= capacityAh) break;
      factor += share * (rateFactor(chemistry, currentA, capacityAh) - 1);
    }
    return factor;
  };
}
