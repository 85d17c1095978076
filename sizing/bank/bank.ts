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
  /** Negative when the installed bank is short. */
  spareAh: number;
  /** The installed bank, or the recommended one while there is none. */
  plannedAh: number;
  daysReached: number | null;
}

export function sizeBank({ system, batteries }: Plan, energy: Energy): Bank {
  const rows = batteries.filter((row) => matchesVoltage(row, system.voltage));
  const governing = governingRow(rows.length > 0 ? rows : batteries);
  const { chemistry, dodPct } = governing ?? system.bankPlan;
  const demand = demandOf(system, energy, chemistry, dodPct);
  const steps = sizingSteps(demand);
  const recommendedAh = recommendedAhOf(steps);
  const installedAh = sum(rows, capacityOf);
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
    spareAh: installedAh - recommendedAh,
    plannedAh: installedAh > 0 ? installedAh : recommendedAh,
    daysReached: daysReached(demand, installedAh),
  };
}
