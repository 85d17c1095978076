import { clamp, quotient, sum } from "sizing/arithmetic";
import type { Bank } from "sizing/bank/bank";
import type { Demand } from "sizing/bank/bankSize";
import { CHEMISTRY } from "sizing/model/chemistry";
import { totalAhOf, type ChargerSource } from "./chargers";
import { FULL_SHARE, loadBank } from "./cycle";
import { verdictOf, type Verdict } from "./verdict";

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
  /** Of the installed bank, or else the recommended one. Null with no use. */
  verdict: Verdict | null;
  /** The bank holds, if only just. */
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

/** The most that the installed bank should be charged with. */
export function chargeLimitA({ rows, installedAh }: Bank): number {
  if (rows.length === 0) return Infinity;
  const rates = rows.map((row) => CHEMISTRY[row.chemistry].maxChargeC);
  return Math.min(...rates) * installedAh;
}

export function measureCharging(
  sources: ChargerSource[],
  { demand, installedAh, plannedAh }: Bank,
): Charging {
  const outputA = sum(sources, (source) => source.currentA);
  const dailyAh = totalAhOf(sources);
  const recharge = rechargeOf(demand, installedAh, outputA);
  const loaded = loadBank(demand, plannedAh);
  const verdict = loaded && verdictOf(loaded, sources);
  return {
    sources,
    outputA,
    dailyAh,
    chargeTimeH: recharge?.bestH ?? null,
    fullChargeH: recharge?.totalH ?? null,
    recharge,
    verdict,
    keepsUp: verdict?.kind !== "reachesFloor",
  };
}
