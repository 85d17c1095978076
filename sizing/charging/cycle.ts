import { roundUp } from "sizing/arithmetic";
import { effectiveAh, type Demand } from "sizing/bank/bankSize";
import { CHEMISTRY } from "sizing/model/chemistry";
import type { Source } from "./chargers";

export const STEPS_PER_DAY = 96;
export const FULL_SHARE = 0.99;
const STEP_H = 24 / STEPS_PER_DAY;
const LEAST_DAYS = 7;

/** A bank under one kind of day's loads. Charges are shares of a full bank. */
export interface LoadedBank {
  holdsAh: number;
  usedAh: number;
  /** The day's use spread evenly, with what heavy loads cost. */
  loadA: number;
  floor: number;
  chargeEfficiency: number;
  taperH: number;
  /** How long it is followed. */
  days: number;
}

/** Null with no bank or no use. */
export function loadBank(
  demand: Demand,
  capacityAh: number,
): LoadedBank | null {
  if (capacityAh === 0 || demand.dailyAh === 0) return null;
  const { chargeEfficiency, taperH } = CHEMISTRY[demand.chemistry];
  return {
    holdsAh: effectiveAh(demand, capacityAh),
    usedAh: demand.dailyAh,
    loadA: (demand.dailyAh * demand.heavyLoadFactor(capacityAh)) / 24,
    floor: 1 - demand.dodPct / 100,
    chargeEfficiency,
    taperH,
    days: Math.max(LEAST_DAYS, roundUp(demand.autonomyDays + 1)),
  };
}

/** Steps in a row with the same current. */
interface Stretch {
  steps: number;
  /** The change of charge in each step, after losses and before the slow finish. */
  rise: number;
}

/** From midnight to midnight. Each charger's hours are centred on noon; a part-step is weighted so that its Ah stay exact. */
export function stretchesOf(
  { holdsAh, loadA, chargeEfficiency }: LoadedBank,
  sources: readonly Source[],
): Stretch[] {
  const afternoon: Stretch[] = [];
  for (let from = 0, to = 0; from < STEPS_PER_DAY / 2; from = to) {
    let netA = -loadA;
    to = STEPS_PER_DAY / 2;
    for (const { currentA, hours } of sources) {
      const stepsLeft = hours / 2 / STEP_H - from;
      if (stepsLeft <= 0) continue;
      netA += currentA * Math.min(1, stepsLeft);
      to = Math.min(to, from + Math.max(1, Math.floor(stepsLeft)));
    }
    const storedA = netA > 0 ? chargeEfficiency * netA : netA;
    afternoon.push({ steps: to - from, rise: (storedA * STEP_H) / holdsAh });
  }
  return [...afternoon].reverse().concat(afternoon);
}

/** Above this charge the bank takes a fixed share of what is missing, whatever the chargers offer. */
function kneeOf({ taperH }: LoadedBank, rise: number): number {
  return 1 - (rise * taperH) / STEP_H;
}

/** Takes a whole stretch at once, since every key of every editor runs this for a week. */
export function chargeAfter(
  bank: LoadedBank,
  charge: number,
  rise: number,
  steps: number,
): number {
  const straight = charge + rise * steps;
  if (rise <= 0) return straight > 0 ? straight : 0;
  const knee = kneeOf(bank, rise);
  if (straight <= knee) return straight;
  const fastSteps =
    charge < knee ? Math.min(steps, Math.ceil((knee - charge) / rise)) : 0;
  const missing = 1 - charge - rise * fastSteps;
  const kept = Math.max(0, 1 - STEP_H / bank.taperH) ** (steps - fastSteps);
  return missing > 0 ? 1 - missing * kept : 1;
}

/** A day's charge at its end, its lowest and its highest. */
interface Swing {
  end: number;
  low: number;
  high: number;
}

export interface Cycle {
  /** What a day adds to a bank that is far from full and from empty. */
  gain: number;
  dayFrom(charge: number): Swing;
}

export function cycleOf(bank: LoadedBank, sources: readonly Source[]): Cycle {
  const stretches = stretchesOf(bank, sources);
  let [gain, dip, crest] = [0, 0, 0];
  let slowAbove = 1;
  for (const { rise, steps } of stretches) {
    gain += rise * steps;
    if (gain < dip) dip = gain;
    if (gain > crest) crest = gain;
    if (rise > 0) slowAbove = Math.min(slowAbove, kneeOf(bank, rise) - gain);
  }

  function dayFrom(charge: number): Swing {
    // Clear of empty and of the slow finish, every day has the same shape.
    if (charge <= slowAbove && charge + dip >= 0)
      return { end: charge + gain, low: charge + dip, high: charge + crest };
    let [end, low, high] = [charge, charge, charge];
    for (const { rise, steps } of stretches) {
      end = chargeAfter(bank, end, rise, steps);
      if (end < low) low = end;
      if (end > high) high = end;
    }
    return { end, low, high };
  }
  return { gain, dayFrom };
}
