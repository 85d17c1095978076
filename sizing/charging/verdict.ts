import { exceeds, leastFor, roundUp } from "sizing/arithmetic";
import { totalAhOf, type Source } from "./chargers";
import { cycleOf, FULL_SHARE, type Cycle, type LoadedBank } from "./cycle";

/** A day that loses less than this share of its use counts as even. */
const STEADY_SHARE = 0.01;
/** A bank that needs longer to refill only just holds. */
const GOOD_REFILL_DAYS = 14;
/** A refill that takes longer is none to plan with. */
const LONGEST_REFILL_DAYS = 365;

export interface Refill {
  /** Whole days, the last one counted in full. */
  days: number;
  /** The charge that it comes back to. Short hours never give lead its slow finish. */
  share: number;
}

/** What becomes of a bank that starts full. Every screen and document words this one result. */
export type Verdict =
  | { kind: "holds" | "onlyJustHolds"; refill: Refill | null }
  | { kind: "reachesFloor"; day: number };

/** From the floor back to its daily high. Null where that takes longer than `mostDays`. */
function refillTo(
  share: number,
  floor: number,
  cycle: Cycle,
  mostDays: number,
): Refill | null {
  if (!exceeds(cycle.gain, 0)) return null;
  let charge = floor;
  for (let days = 1; days <= mostDays; days++) {
    const { end, high } = cycle.dayFrom(charge);
    if (high >= FULL_SHARE * share) return { days, share };
    charge = end;
  }
  return null;
}

/** For a search, which need not follow a slow refill to its end. */
export function holds(bank: LoadedBank, sources: readonly Source[]): boolean {
  return verdictOf(bank, sources, GOOD_REFILL_DAYS).kind === "holds";
}

/** A bank never holds on less charge than it gives. */
export function verdictOf(
  bank: LoadedBank,
  sources: readonly Source[],
  mostRefillDays = LONGEST_REFILL_DAYS,
): Verdict {
  const cycle = cycleOf(bank, sources);
  const isCovered = !exceeds(bank.usedAh, totalAhOf(sources));
  const steadyLoss = (STEADY_SHARE * bank.usedAh) / bank.holdsAh;
  for (let day = 1, charge = 1; ; day++) {
    const { end, low, high } = cycle.dayFrom(charge);
    if (leastFor(low) <= bank.floor) return { kind: "reachesFloor", day };
    const loss = charge - end;
    const isSettled = !exceeds(loss, Math.max(0, -cycle.gain));
    const isSteady = isCovered && !exceeds(loss, steadyLoss);
    if (isSteady && (day >= bank.days || !exceeds(loss, 0))) {
      const refill = refillTo(high, bank.floor, cycle, mostRefillDays);
      const isGood = refill !== null && refill.days <= GOOD_REFILL_DAYS;
      return { kind: isGood ? "holds" : "onlyJustHolds", refill };
    }
    if (isSettled && !isSteady) {
      // From here on, every day loses the same.
      const daysLeft = roundUp((low - bank.floor) / -cycle.gain);
      return { kind: "reachesFloor", day: day + daysLeft };
    }
    charge = end;
  }
}
