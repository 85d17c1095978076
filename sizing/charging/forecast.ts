import { atLeast, exceeds } from "sizing/arithmetic";
import type { Day } from "sizing/bank/measureDays";
import type { Source } from "./chargers";
import {
  chargeAfter,
  cycleOf,
  loadBank,
  stretchesOf,
  type LoadedBank,
} from "./cycle";
import type { Refill, Verdict } from "./verdict";

export interface ChargeForecast {
  days: number;
  floor: number;
  /** Shares of a full bank, one a step, from full at midnight. */
  uncharged: number[];
  /** Null where nothing charges. */
  charged: number[] | null;
  /** Of the charged curve, where there is one. */
  verdict: Verdict;
  /** The chargers cover the use on paper, yet losses and the slow finish let the bank sink. */
  lossesDecide: boolean;
}

function curveOf(bank: LoadedBank, sources: readonly Source[]): number[] {
  const stretches = stretchesOf(bank, sources);
  const curve = [1];
  for (let day = 0; day < bank.days; day++) {
    for (const { rise, steps } of stretches) {
      const charge = curve.at(-1) ?? 1;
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
  const { verdict } = charging;
  if (!loaded || !verdict) return null;
  return {
    days: loaded.days,
    floor: loaded.floor,
    uncharged: curveOf(loaded, []),
    charged: charging.dailyAh > 0 ? curveOf(loaded, charging.sources) : null,
    verdict,
    lossesDecide: !charging.keepsUp && atLeast(charging.dailyAh, loaded.usedAh),
  };
}

/** From the floor back to its daily high, with the day's own hours and loads. Null for never. */
export function refillOf({ charging: { verdict } }: Day): Refill | null {
  return verdict && "refill" in verdict ? verdict.refill : null;
}

/** Its chargers bring it back each day, but it runs too low in between. It has no refill time, and "never" would be untrue. */
export function failsBetweenCharges({ bank, charging }: Day): boolean {
  const loaded = !charging.keepsUp && loadBank(bank.demand, bank.plannedAh);
  return loaded ? exceeds(cycleOf(loaded, charging.sources).gain, 0) : false;
}
