import {
  currentOf,
  makesCircle,
  MAX_BATTERY_ROWS,
  MAX_BLOCKS,
  MAX_CHARGERS,
  MAX_LOADS,
  networkOf,
  wattsIn,
  type Plan,
  type Voltage,
} from "sizing";
import { ROW_COLLECTIONS, type Data } from "./data";
import { areEqual, holdSame } from "./equal";
import { plansIn } from "./plans";
import { Refusal, type RefusalReason } from "./refusal";

/** What an edit can bring a system to. */
export const MOST_IN_A_SYSTEM = {
  tooManyLoads: MAX_LOADS,
  tooManyBlocks: MAX_BLOCKS,
  tooManyChargers: MAX_CHARGERS,
  tooManyBatteries: MAX_BATTERY_ROWS,
} satisfies Partial<Record<RefusalReason, number>>;

export type Limit = keyof typeof MOST_IN_A_SYSTEM;
export type Counts = Record<Limit, number>;

export const LIMITS = Object.keys(MOST_IN_A_SYSTEM) as Limit[];

/** What the store and a file can hold. Format 1 did not limit chargers and batteries. */
export const MOST_STORED: Counts = {
  ...MOST_IN_A_SYSTEM,
  tooManyChargers: MAX_LOADS,
  tooManyBatteries: MAX_LOADS,
};

const countsIn = (plan: Plan): Counts => ({
  tooManyLoads: plan.loads.length,
  tooManyBlocks: plan.system.blocks.length,
  tooManyChargers: plan.chargers.length,
  tooManyBatteries: plan.batteries.length,
});

/** Only growth is refused, so a system stored with more can still be edited and duplicated. */
export function checkGrowth(before: Plan, after: Plan, most: Counts): void {
  const [had, has] = [countsIn(before), countsIn(after)];
  const passed = LIMITS.find(
    (limit) => has[limit] > Math.max(had[limit], most[limit]),
  );
  if (passed) throw new Refusal(passed);
}

export const hasCircle = (plan: Plan): boolean =>
  plan.system.blocks.some((block) => makesCircle(plan, block));

/** By the load's id. A mains appliance is on no cable, and counts at the bank's. */
function voltagesIn(plan: Plan): (id: string) => Voltage {
  const byId = new Map(
    networkOf(plan)
      .nodes.filter(({ kind }) => kind === "load")
      .map(({ subject, voltage }) => [subject.id, voltage]),
  );
  return (id) => byId.get(id) ?? plan.system.voltage;
}

/** A record, and the fields that it must have. */
type Correction = readonly [record: object, fields: object];

/** Leaves alone the loads that the change did not touch, so that it stays as small as it was. */
function freshCurrents(plan: Plan, had?: Plan): Correction[] {
  const [was, is] = [voltagesIn(had ?? plan), voltagesIn(plan)];
  const untouched = new Set(had?.loads);
  return plan.loads
    .filter((load) => !untouched.has(load) || was(load.id) !== is(load.id))
    .map((load) => [load, { currentA: currentOf(load, is(load.id)) }]);
}

const panelSums = ({ chargers }: Plan): Correction[] =>
  chargers.flatMap((charger): Correction[] => {
    const { array } = charger;
    return array ? [[charger, { panelW: wattsIn(array) }]] : [];
  });

/** An import and an Undo bring their own date. */
const freshDate = (plan: Plan, had?: Plan): Correction[] =>
  had?.system.updatedAt === plan.system.updatedAt && !areEqual(had, plan)
    ? [[plan.system, { updatedAt: new Date().toISOString() }]]
    : [];

function corrected<Item extends object>(
  records: readonly Item[],
  corrections: ReadonlyMap<object, object>,
): readonly Item[] {
  const list = records.map((record) => {
    const fields = corrections.get(record);
    const wanted = fields ? { ...record, ...fields } : record;
    return areEqual(wanted, record) ? record : wanted;
  });
  return holdSame(list, records) ? records : list;
}

/** What holds after every change, whoever wrote it. Throws a `Refusal`. */
export function upholdRules(before: Data, after: Data): Data {
  const [earlier, plans] = [plansIn(before), plansIn(after)];
  for (const name of ROW_COLLECTIONS)
    if (after[name].some((row) => !plans.has(row.systemId)))
      throw new Refusal("systemGone");

  const corrections = new Map(
    [...plans].flatMap(([id, plan]) => {
      const had = earlier.get(id);
      if (had === plan) return [];
      checkGrowth(had ?? plan, plan, MOST_STORED);
      if (hasCircle(plan) && !(had && hasCircle(had)))
        throw new Refusal("feedsInCircle");
      return [
        ...freshCurrents(plan, had),
        ...panelSums(plan),
        ...freshDate(plan, had),
      ];
    }),
  );
  return {
    ...after,
    systems: corrected(after.systems, corrections),
    loads: corrected(after.loads, corrections),
    chargers: corrected(after.chargers, corrections),
  };
}
