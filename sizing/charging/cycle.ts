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
  // The current that sets in at each step before noon, counted from noon.
  const addedA = new Float64Array(STEPS_PER_DAY / 2 + 1);
  for (const { currentA, hours } of sources) {
    const steps = hours / 2 / STEP_H;
    const whole = Math.floor(steps);
    const partA = currentA * (steps - whole);
    addedA[whole] = (addedA[whole] ?? 0) + partA;
    if (whole > 0)
      addedA[whole - 1] = (addedA[whole - 1] ?? 0) + currentA - partA;
  }
  const morning: Stretch[] = [];
  let stretch: Stretch | undefined;
  for (let step = STEPS_PER_DAY / 2 - 1, netA = -loadA; step >= 0; step--) {
    const moreA = addedA[step] ?? 0;
    if (!stretch || moreA > 0) {
      netA += moreA;
      const storedA = netA > 0 ? chargeEfficiency * netA : netA;
      stretch = { steps: 0, rise: (storedA * STEP_H) / holdsAh };
      morning.push(stretch);
    }
    stretch.steps++;
  }
  return morning.concat([...morning].reverse());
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
  let gain = 0;
  let dip = 0;
  let crest = 0;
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
    let end = charge;
    let low = charge;
    let high = charge;
    for (const { rise, steps } of stretches) {
      end = chargeAfter(bank, end, rise, steps);
      if (end < low) low = end;
      if (end > high) high = end;
    }
    return { end, low, high };
  }
  return { gain, dayFrom };
}
