import {
  atLeast,
  clamp,
  exceeds,
  leastFor,
  roundUp,
  sum,
} from "sizing/arithmetic";
import { effectiveAh, type Demand } from "./bankSize";
import { dailyAhOf } from "sizing/charging/charging";
import { CHEMISTRY } from "sizing/model/chemistry";
import type { Charger } from "sizing/model/records";

export const STEPS_PER_DAY = 96;
const STEP_H = 24 / STEPS_PER_DAY;
const LEAST_DAYS = 7;
/** A bank holds if its last day loses less than this share of a day's use. */
const STEADY_SHARE = 0.01;

export type Verdict =
  { kind: "holds" | "sinking" } | { kind: "reachesFloor"; day: number };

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

/** Each charger's hours are centred on noon; a part-step is weighted so that its daily Ah stay exact. */
function chargerAmpsByStep(chargers: readonly Charger[]): number[] {
  const amps = new Array<number>(STEPS_PER_DAY).fill(0);
  for (const { enabled, outputA, hoursPerDay } of chargers) {
    for (let step = 0; enabled && step < STEPS_PER_DAY; step++) {
      const fromH = Math.max(step * STEP_H, 12 - hoursPerDay / 2);
      const toH = Math.min((step + 1) * STEP_H, 12 + hoursPerDay / 2);
      amps[step] =
        (amps[step] ?? 0) + (outputA * Math.max(0, toH - fromH)) / STEP_H;
    }
  }
  return amps;
}

function simulate(
  demand: Demand,
  capacityAh: number,
  chargerAmps: readonly number[],
  days: number,
): number[] {
  const { chargeEfficiency, taperH } = CHEMISTRY[demand.chemistry];
  const loadA = (demand.dailyAh * demand.heavyLoadFactor(capacityAh)) / 24;
  const holdsAh = effectiveAh(demand, capacityAh);
  const curve = [1];
  let charge = 1;
  for (let step = 0; step < days * STEPS_PER_DAY; step++) {
    const net = ((chargerAmps[step % STEPS_PER_DAY] ?? 0) - loadA) / holdsAh;
    const perHour =
      net < 0 ? net : Math.min(chargeEfficiency * net, (1 - charge) / taperH);
    charge = clamp(charge + perHour * STEP_H, 0, 1);
    curve.push(charge);
  }
  return curve;
}

function judge(
  curve: readonly number[],
  floor: number,
  dailyShare: number,
): Verdict {
  const floorStep = curve.findIndex((charge) => leastFor(charge) <= floor);
  if (floorStep >= 0)
    return { kind: "reachesFloor", day: Math.ceil(floorStep / STEPS_PER_DAY) };
  const lastDayLoss = (curve.at(-1 - STEPS_PER_DAY) ?? 1) - (curve.at(-1) ?? 1);
  return {
    kind: exceeds(lastDayLoss, STEADY_SHARE * dailyShare) ? "sinking" : "holds",
  };
}

/** Null with no bank or no use. */
export function forecastCharge(
  demand: Demand,
  capacityAh: number,
  chargers: readonly Charger[],
): ChargeForecast | null {
  if (capacityAh === 0 || demand.dailyAh === 0) return null;
  const days = Math.max(LEAST_DAYS, roundUp(demand.autonomyDays + 1));
  const floor = 1 - demand.dodPct / 100;
  const chargedAh = sum(chargers, dailyAhOf);
  const uncharged = simulate(demand, capacityAh, [], days);
  const charged =
    chargedAh > 0
      ? simulate(demand, capacityAh, chargerAmpsByStep(chargers), days)
      : null;
  const verdict = judge(
    charged ?? uncharged,
    floor,
    demand.dailyAh / effectiveAh(demand, capacityAh),
  );
  const lossesDecide =
    verdict.kind !== "holds" && atLeast(chargedAh, demand.dailyAh);
  return { days, floor, uncharged, charged, verdict, lossesDecide };
}
