import type { Plan, PlanEdit, System } from "sizing";
import { type Change } from "./data";
import { holdSame } from "./equal";
import { planIn } from "./plans";
import { Refusal } from "./refusal";
import { checkGrowth, MOST_IN_A_SYSTEM } from "./rules";

// A collection keeps its identity unless it changes, which is how the database knows what to write.
function adding<Row>(
  rows: readonly Row[],
  added: readonly Row[],
): readonly Row[] {
  return added.length > 0 ? [...rows, ...added] : rows;
}

function without<Row>(
  rows: readonly Row[],
  isGone: (row: Row) => boolean,
): readonly Row[] {
  return rows.some(isGone) ? rows.filter((row) => !isGone(row)) : rows;
}

/** Adding the same plan twice adds it once. */
export function addPlan(plan: Plan): Change {
  return (data) =>
    data.systems.some(({ id }) => id === plan.system.id)
      ? data
      : {
          ...data,
          systems: [...data.systems, plan.system],
          loads: adding(data.loads, plan.loads),
          batteries: adding(data.batteries, plan.batteries),
          chargers: adding(data.chargers, plan.chargers),
        };
}

/** One system's rows in a collection become `after`. The others keep their places. */
function swapping<Row extends { systemId: string }>(
  rows: readonly Row[],
  before: readonly Row[],
  after: readonly Row[],
): readonly Row[] {
  if (holdSame(before, after)) return rows;
  const old = new Set(before);
  let next = 0;
  const kept = rows.flatMap((row) =>
    old.has(row) ? after.slice(next, ++next) : [row],
  );
  return [...kept, ...after.slice(next)];
}

/** Any edit of one system and its rows, as one change. */
export function changePlan(systemId: string, edit: PlanEdit): Change {
  return (data) => {
    const before = planIn(data, systemId);
    if (!before) throw new Refusal("systemGone");
    const after = edit(before);
    checkGrowth(before, after, MOST_IN_A_SYSTEM);
    return {
      ...data,
      systems:
        after.system === before.system
          ? data.systems
          : data.systems.map((each) =>
              each.id === systemId ? after.system : each,
            ),
      loads: swapping(data.loads, before.loads, after.loads),
      batteries: swapping(data.batteries, before.batteries, after.batteries),
      chargers: swapping(data.chargers, before.chargers, after.chargers),
    };
  };
}

export function editSystem(
  systemId: string,
  edits: Partial<Omit<System, "id">>,
): Change {
  return changePlan(systemId, (plan) => ({
    ...plan,
    system: { ...plan.system, ...edits },
  }));
}

export function deleteSystem(systemId: string): Change {
  const isIts = (row: { systemId: string }): boolean =>
    row.systemId === systemId;
  return (data) => ({
    ...data,
    systems: without(data.systems, ({ id }) => id === systemId),
    loads: without(data.loads, isIts),
    batteries: without(data.batteries, isIts),
    chargers: without(data.chargers, isIts),
  });
}

/** The user has decided to go on without what could not be read. */
export const acceptAsComplete: Change = (data) => ({
  ...data,
  systems: data.systems.map((system) =>
    system.incomplete ? { ...system, incomplete: false } : system,
  ),
});
