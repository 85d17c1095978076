import { clamp, exceeds, quotient, sum } from "sizing/arithmetic";
import type { Bank } from "sizing/bank/bank";
import type { Demand } from "sizing/bank/bankSize";
import { CHEMISTRY } from "sizing/model/chemistry";
import { totalAhOf, type ChargerSource } from "./chargers";
import { loadBank, verdictOf, type Verdict } from "./cycle";

export const FULL_SHARE = 0.99;

export interface Recharge {
  /** No losses and no slow finish. */
  bestH: number;
  /** At the chargers' full current. */
  bulkH: number;
  /** The slow finish, to 99%. */
  finishH: number;
  totalH: number;
}

export interface Charging {
  /** The chargers that count. */
  sources: ChargerSource[];
  /** Of all of them together. */
  outputA: number;
  dailyAh: number;
  /** The best case. */
  chargeTimeH: number | null;
  fullChargeH: number | null;
  recharge: Recharge | null;
  /** Of the installed bank. Null without one, or with no use. */
  verdict: Verdict | null;
  /** No deficit, and no installed bank that runs down. */
  keepsUp: boolean;
}

/** From the floor to full, with all chargers on and the loads off. */
export function rechargeOf(
  { chemistry, dodPct }: Pick<Demand, "chemistry" | "dodPct">,
  capacityAh: number,
  outputA: number,
): Recharge | null {
  const { chargeEfficiency, taperH } = CHEMISTRY[chemistry];
  const sharePerH = quotient(chargeEfficiency * outputA, capacityAh);
  const bestH = quotient((capacityAh * dodPct) / 100, outputA);
  if (!sharePerH || bestH === null) return null;
  const start = 1 - dodPct / 100;
  const knee = clamp(1 - taperH * sharePerH, start, FULL_SHARE);
  const finishH = taperH * Math.log((1 - knee) / (1 - FULL_SHARE));
  // Stopping at 99% would otherwise let LiFePO4 beat the best case.
  const totalH = Math.max(bestH, (knee - start) / sharePerH + finishH);
  return { bestH, bulkH: totalH - finishH, finishH, totalH };
}

export function measureCharging(
  sources: ChargerSource[],
  { demand, installedAh }: Bank,
): Charging {
  const outputA = sum(sources, (source) => source.currentA);
  const dailyAh = totalAhOf(sources);
  const recharge = rechargeOf(demand, installedAh, outputA);
  const loaded = loadBank(demand, installedAh);
  const verdict = loaded && verdictOf(loaded, sources);
  return {
    sources,
    outputA,
    dailyAh,
    chargeTimeH: recharge?.bestH ?? null,
    fullChargeH: recharge?.totalH ?? null,
    recharge,
    verdict,
    keepsUp: verdict
      ? verdict.kind === "holds"
      : !exceeds(demand.dailyAh, dailyAh),
  };
}
