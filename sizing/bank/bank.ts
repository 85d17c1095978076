import { roundUp, sum } from "sizing/arithmetic";
import {
  daysReached,
  demandOf,
  recommendedAhOf,
  sizingSteps,
  usableAh,
  type Demand,
  type SizingSteps,
} from "./bankSize";
import {
  bankVoltageOf,
  capacityOf,
  governingRow,
  matchesVoltage,
} from "./batteries";
import type { Energy } from "./energy";
import type { Battery, Plan } from "sizing/model/records";

export interface Bank {
  demand: Demand;
  steps: SizingSteps;
  /** Use × days ÷ depth, before any condition. */
  baseAh: number;
  recommendedAh: number;
  /** The rows that match the system voltage. Together they are one parallel bank. */
  rows: Battery[];
  /** Null until a battery is added. */
  governing: Battery | null;
  installedV: number | null;
  installedAh: number;
  usableAh: number;
  /** Negative when the installed bank is short. What heavy loads take is not spare. */
  spareAh: number;
  /** The installed bank, or the recommended one while there is none. */
  plannedAh: number;
  daysReached: number | null;
  /** The current to ask of a bank that is only recommended. Null once one is installed. */
  mustDeliverA: number | null;
}

function spareAhOf(
  installedAh: number,
  recommendedAh: number,
  askedDays: number,
  reachedDays: number | null,
): number {
  const unusedAh = reachedDays
    ? Math.max(0, installedAh * (1 - askedDays / reachedDays))
    : installedAh;
  return Math.min(installedAh - recommendedAh, unusedAh);
}

export function sizeBank({ system, batteries }: Plan, energy: Energy): Bank {
  const rows = batteries.filter((row) => matchesVoltage(row, system.voltage));
  const governing = governingRow(rows.length > 0 ? rows : batteries);
  const { chemistry, dodPct } = governing ?? system.bankPlan;
  const demand = demandOf(system, energy, chemistry, dodPct);
  const steps = sizingSteps(demand);
  const recommendedAh = recommendedAhOf(steps);
  const installedAh = sum(rows, capacityOf);
  const reachedDays = daysReached(demand, installedAh);
  return {
    demand,
    steps,
    baseAh: roundUp(steps.depth),
    recommendedAh,
    rows,
    governing,
    installedV: governing && rows.length > 0 ? bankVoltageOf(governing) : null,
    installedAh,
    usableAh: usableAh(demand, installedAh),
    spareAh: spareAhOf(
      installedAh,
      recommendedAh,
      demand.autonomyDays,
      reachedDays,
    ),
    plannedAh: installedAh > 0 ? installedAh : recommendedAh,
    daysReached: reachedDays,
    mustDeliverA: installedAh === 0 && recommendedAh > 0 ? energy.peakA : null,
  };
}
