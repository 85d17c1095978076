import { atLeast } from "sizing/arithmetic";
import { daysReached } from "sizing/bank/bankSize";
import type { Day } from "sizing/bank/measureDays";
import type { Source } from "./chargers";
import { FULL_SHARE } from "./charging";
import {
  chargeAfter,
  dailyGainOf,
  isSteady,
  loadBank,
  STEPS_PER_DAY,
  stretchesOf,
  verdictOf,
  type LoadedBank,
  type Verdict,
} from "./cycle";

/** A refill that takes longer is none to plan with. */
const LONGEST_REFILL_DAYS = 365;

export interface ChargeForecast {
  days: number;
  floor: number;
  /** Shares of a full bank, one a step, from full at midnight. */
  uncharged: number[];
  /** Until that curve meets the floor. */
  unchargedDays: number | null;
  /** Null where nothing charges. */
  charged: number[] | null;
  /** Of the charged curve, where there is one. */
  verdict: Verdict;
  /** The chargers cover the use on paper, yet losses and the slow finish let the bank sink. */
  lossesDecide: boolean;
}

function curveOf(
  bank: LoadedBank,
  sources: readonly Source[],
  start = 1,
  days = bank.days,
): number[] {
  const stretches = stretchesOf(bank, sources);
  const curve = [start];
  for (let day = 0; day < days; day++) {
    for (const { rise, steps } of stretches) {
      const charge = curve.at(-1) ?? start;
      // Most of a day is a straight fall, which needs no call for each step.
      const isStraight = rise <= 0 && charge + rise * steps >= 0;
      for (let step = 1; step <= steps; step++)
        curve.push(
          isStraight
            ? charge + rise * step
            : chargeAfter(bank, charge, rise, step),
        );
    }
  }
  return curve;
}

/** For the installed bank, or else the recommended one. Null with no use. */
export function forecastCharge({ bank, charging }: Day): ChargeForecast | null {
  const loaded = loadBank(bank.demand, bank.plannedAh);
  if (!loaded) return null;
  const verdict = verdictOf(loaded, charging.sources);
  return {
    days: loaded.days,
    floor: loaded.floor,
    uncharged: curveOf(loaded, []),
    unchargedDays: daysReached(bank.demand, bank.plannedAh),
    charged: charging.dailyAh > 0 ? curveOf(loaded, charging.sources) : null,
    verdict,
    lossesDecide:
      verdict.kind !== "holds" && atLeast(charging.dailyAh, loaded.usedAh),
  };
}

export interface Refill {
  /** Whole days, the last one counted in full. */
  days: number;
  /** The charge that it comes back to. Short hours never give lead its slow finish. */
  share: number;
}

/** From the floor back to its daily high, with the day's own hours and loads. Null for never. */
export function refillOf({ bank, charging: { sources } }: Day): Refill | null {
  const loaded = loadBank(bank.demand, bank.plannedAh);
  if (!loaded || dailyGainOf(stretchesOf(loaded, sources)) <= 0) return null;
  const lastDay = curveOf(loaded, sources).slice(-1 - STEPS_PER_DAY);
  const share = Math.max(...lastDay);
  const wanted = FULL_SHARE * share;
  const lastDayLoss = (lastDay[0] ?? 0) - (lastDay.at(-1) ?? 0);
  if (wanted <= loaded.floor || !isSteady(loaded, lastDayLoss)) return null;

  let charge = loaded.floor;
  for (let days = 1; days <= LONGEST_REFILL_DAYS; days++) {
    const curve = curveOf(loaded, sources, charge, 1);
    if (Math.max(...curve) >= wanted) return { days, share };
    charge = curve.at(-1) ?? charge;
  }
  return null;
}
