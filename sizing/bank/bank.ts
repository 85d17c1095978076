import { exceeds, roundUp, sum } from "sizing/arithmetic";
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
  heavyLoadsTakeSpare: boolean;
  /** Why the installed bank is not enough, if it is not. */
  shortfall: "capacity" | "heavyLoads" | null;
  /** What a day takes from the installed bank, with what heavy loads cost. */
  drainAh: number;
  /** The installed bank, or the recommended one while there is none. */
  plannedAh: number;
  daysReached: number | null;
  /** The current to ask of a bank that is only recommended. Null once one is installed. */
  mustDeliverA: number | null;
}

/** Heavy loads may cost a bank this much of its days before that is a warning. */
const ENOUGH_DAYS_SHARE = 0.95;

type Balance = Pick<
  Bank,
  "drainAh" | "daysReached" | "spareAh" | "heavyLoadsTakeSpare" | "shortfall"
>;

function balanceOf(
  demand: Demand,
  installedAh: number,
  recommendedAh: number,
): Balance {
  const reached = daysReached(demand, installedAh);
  const overAh = installedAh - recommendedAh;
  const unusedAh = reached
    ? Math.max(0, installedAh * (1 - demand.autonomyDays / reached))
    : overAh;
  const heavyLoadsTakeSpare = exceeds(overAh, unusedAh);
  const isSmall = installedAh > 0 && exceeds(recommendedAh, installedAh);
  const endsEarly =
    reached !== null &&
    exceeds(ENOUGH_DAYS_SHARE * demand.autonomyDays, reached);
  return {
    drainAh:
      demand.dailyAh * (reached ? demand.heavyLoadFactor(installedAh) : 1),
    daysReached: reached,
    spareAh: heavyLoadsTakeSpare ? unusedAh : overAh,
    heavyLoadsTakeSpare,
    shortfall: isSmall ? "capacity" : endsEarly ? "heavyLoads" : null,
  };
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
    ...balanceOf(demand, installedAh, recommendedAh),
    plannedAh: installedAh > 0 ? installedAh : recommendedAh,
    mustDeliverA: installedAh === 0 && recommendedAh > 0 ? energy.peakA : null,
  };
}
