import {
  currentOf,
  MAX_BATTERY_ROWS,
  MAX_BLOCKS,
  MAX_CHARGERS,
  MAX_LOADS,
  type Load,
  type Plan,
} from "sizing";
import { ROW_COLLECTIONS, type Data } from "./data";
import { plansIn } from "./plans";
import { Refusal, type RefusalReason } from "./refusal";

export const MOST_IN_A_SYSTEM = {
  tooManyLoads: MAX_LOADS,
  tooManyBlocks: MAX_BLOCKS,
  tooManyChargers: MAX_CHARGERS,
  tooManyBatteries: MAX_BATTERY_ROWS,
} satisfies Partial<Record<RefusalReason, number>>;

export type Limit = keyof typeof MOST_IN_A_SYSTEM;

export const LIMITS = Object.keys(MOST_IN_A_SYSTEM) as Limit[];

export function countsIn(plan: Plan): Record<Limit, number> {
  return {
    tooManyLoads: plan.loads.length,
    tooManyBlocks: plan.system.blocks.length,
    tooManyChargers: plan.chargers.length,
    tooManyBatteries: plan.batteries.length,
  };
}

/** Only growth is refused, so a system stored with more can still be edited, duplicated and restored. */
function checkLimits(before: Data, after: Data): void {
  const earlier = plansIn(before);
  for (const [id, plan] of plansIn(after)) {
    const [had, has] = [countsIn(earlier.get(id) ?? plan), countsIn(plan)];
    const passed = LIMITS.find(
      (limit) => has[limit] > Math.max(had[limit], MOST_IN_A_SYSTEM[limit]),
    );
    if (passed) throw new Refusal(passed);
  }
}

function withFreshCurrents(data: Data): Data {
  const voltages = new Map(data.systems.map((each) => [each.id, each.voltage]));
  const fresh = (load: Load): Load => {
    const voltage = voltages.get(load.systemId);
    const currentA = voltage ? currentOf(load, voltage) : load.currentA;
    return currentA === load.currentA ? load : { ...load, currentA };
  };
  const loads = data.loads.map(fresh);
  return loads.some((load, index) => load !== data.loads[index])
    ? { ...data, loads }
    : data;
}

/** What holds after every change, whoever wrote it. Throws a `Refusal`. */
export function upholdRules(before: Data, after: Data): Data {
  const systemIds = new Set(after.systems.map(({ id }) => id));
  for (const name of ROW_COLLECTIONS)
    if (after[name].some((row) => !systemIds.has(row.systemId)))
      throw new Refusal("systemGone");
  checkLimits(before, after);
  return withFreshCurrents(after);
}
