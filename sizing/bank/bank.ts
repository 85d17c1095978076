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
  /** Usable Ah beyond the need; what heavy loads take is not spare. For a bank that is short, minus the capacity that it lacks. */
  spareAh: number;
  heavyLoadsTakeSpare: boolean;
  /** Why the installed bank is not enough, if it is not. */
  shortfall: "capacity" | "heavyLoads" | null;
  /** What a day takes from the installed bank, with what heavy loads cost. */
  drainAh: number;
  /** The installed bank, or the recommended one while there is none. */
  plannedAh: number;
  /** How long that one lasts, and the installed one. */
  plannedDays: number | null;
  daysReached: number | null;
  /** The current to ask of a bank that is only recommended. Null once one is installed. */
  mustDeliverA: number | null;
}

/** How the installed bank fares on one kind of day. */
type Balance = Pick<
  Bank,
  "drainAh" | "daysReached" | "spareAh" | "heavyLoadsTakeSpare" | "shortfall"
>;

/** Heavy loads may cost a bank this much of its days before that is a warning. */
const ENOUGH_DAYS_SHARE = 0.95;

function balanceOf(
  demand: Demand,
  installedAh: number,
  steps: SizingSteps,
): Balance {
  const recommendedAh = recommendedAhOf(steps);
  const reached = daysReached(demand, installedAh);
  const overAh = installedAh - steps.heavyLoads;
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
    spareAh: exceeds(recommendedAh, installedAh)
      ? installedAh - recommendedAh
      : usableAh(demand, Math.max(0, Math.min(overAh, unusedAh))),
    heavyLoadsTakeSpare,
    shortfall: isSmall ? "capacity" : endsEarly ? "heavyLoads" : null,
  };
}

export function plannedOf(
  demand: Demand,
  plannedAh: number,
): Pick<Bank, "plannedAh" | "plannedDays"> {
  return { plannedAh, plannedDays: daysReached(demand, plannedAh) };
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
    ...balanceOf(demand, installedAh, steps),
    ...plannedOf(demand, installedAh > 0 ? installedAh : recommendedAh),
    mustDeliverA: installedAh === 0 && recommendedAh > 0 ? energy.peakA : null,
  };
}

/** The deciding day's bank, lasting as long and with as little to spare as on the worse of the days. */
export function onWorseDay(deciding: Bank, shorter: Bank): Bank {
  const { drainAh, daysReached, plannedDays } = shorter;
  const { spareAh, heavyLoadsTakeSpare } =
    shorter.spareAh < deciding.spareAh ? shorter : deciding;
  return {
    ...deciding,
    drainAh,
    daysReached,
    plannedDays,
    spareAh,
    heavyLoadsTakeSpare,
    shortfall: deciding.shortfall ?? shorter.shortfall,
  };
}
