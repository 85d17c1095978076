import { clamp, exceeds, leastFor, roundUp, sum } from "sizing/arithmetic";
import { effectiveAh, type Demand } from "sizing/bank/bankSize";
import { CHEMISTRY } from "sizing/model/chemistry";
import { totalAhOf, type Source } from "./chargers";

export const STEPS_PER_DAY = 96;
const STEP_H = 24 / STEPS_PER_DAY;
const LEAST_DAYS = 7;
/** A bank holds if its last day loses less than this share of a day's use. */
const STEADY_SHARE = 0.01;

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
export interface Stretch {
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

/** What a day adds to a bank that is far from full and from empty. */
export function dailyGainOf(stretches: readonly Stretch[]): number {
  return sum(stretches, ({ steps, rise }) => steps * rise);
}

/** Takes a whole stretch at once, since every key of every editor runs this for a week. */
export function chargeAfter(
  { taperH }: LoadedBank,
  charge: number,
  rise: number,
  steps: number,
): number {
  if (rise <= 0) return Math.max(0, charge + rise * steps);
  // Above the knee the bank takes a fixed share of what is missing, whatever the chargers offer.
  const taper = STEP_H / taperH;
  const knee = 1 - rise / taper;
  const fastSteps = clamp(Math.ceil((knee - charge) / rise), 0, steps);
  const missing = Math.max(0, 1 - charge - rise * fastSteps);
  return 1 - missing * Math.max(0, 1 - taper) ** (steps - fastSteps);
}

export type Verdict =
  { kind: "holds" | "sinking" } | { kind: "reachesFloor"; day: number };

export function isSteady(bank: LoadedBank, lastDayLoss: number): boolean {
  return !exceeds(lastDayLoss, (STEADY_SHARE * bank.usedAh) / bank.holdsAh);
}

/** What becomes of a bank that starts full. It never holds on less charge than it gives. */
export function verdictOf(
  bank: LoadedBank,
  sources: readonly Source[],
): Verdict {
  const stretches = stretchesOf(bank, sources);
  let charge = 1;
  let loss = Infinity;
  for (let day = 1; day <= bank.days && loss > 0; day++) {
    const atMidnight = charge;
    for (const { rise, steps } of stretches) {
      charge = chargeAfter(bank, charge, rise, steps);
      if (leastFor(charge) <= bank.floor) return { kind: "reachesFloor", day };
    }
    loss = atMidnight - charge;
  }
  const isCovered = !exceeds(bank.usedAh, totalAhOf(sources));
  return { kind: isCovered && isSteady(bank, loss) ? "holds" : "sinking" };
}
