import {
  currentOf,
  MAX_BATTERY_ROWS,
  MAX_BLOCKS,
  MAX_CHARGERS,
  MAX_LOADS,
  type Load,
  type Plan,
  type Voltage,
} from "sizing";
import { ROW_COLLECTIONS, type Data } from "./data";
import { holdSame } from "./equal";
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

/** Format 1 did not limit chargers and batteries, and what it stored must be able to come back. */
export const MOST_RESTORED: Record<Limit, number> = {
  ...MOST_IN_A_SYSTEM,
  tooManyChargers: MAX_LOADS,
  tooManyBatteries: MAX_LOADS,
};

/** Only growth is refused, so a system stored with more can still be edited and duplicated. */
function checkLimits(
  before: Data,
  after: Data,
  most: Record<Limit, number>,
): void {
  const earlier = plansIn(before);
  for (const [id, plan] of plansIn(after)) {
    const [had, has] = [countsIn(earlier.get(id) ?? plan), countsIn(plan)];
    const passed = LIMITS.find(
      (limit) => has[limit] > Math.max(had[limit], most[limit]),
    );
    if (passed) throw new Refusal(passed);
  }
}

const voltagesIn = ({ systems }: Data): Map<string, Voltage> =>
  new Map(systems.map(({ id, voltage }) => [id, voltage]));

/** Leaves alone the loads that the change did not touch, so that it stays as small as it was. */
function withFreshCurrents(before: Data, after: Data): Data {
  const [was, is] = [voltagesIn(before), voltagesIn(after)];
  const untouched = new Set(before.loads);
  const fresh = (load: Load): Load => {
    const voltage = is.get(load.systemId);
    if (!voltage || (untouched.has(load) && voltage === was.get(load.systemId)))
      return load;
    const currentA = currentOf(load, voltage);
    return currentA === load.currentA ? load : { ...load, currentA };
  };
  const loads = after.loads.map(fresh);
  return holdSame(loads, after.loads) ? after : { ...after, loads };
}

/** What holds after every change, whoever wrote it. Throws a `Refusal`. */
export function upholdRules(before: Data, after: Data, restores = false): Data {
  const systemIds = new Set(after.systems.map(({ id }) => id));
  for (const name of ROW_COLLECTIONS)
    if (after[name].some((row) => !systemIds.has(row.systemId)))
      throw new Refusal("systemGone");
  checkLimits(before, after, restores ? MOST_RESTORED : MOST_IN_A_SYSTEM);
  return withFreshCurrents(before, after);
}
