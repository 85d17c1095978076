import type { Plan, PlanEdit, System } from "sizing";
import type { Change } from "./data";
import { holdSame } from "./equal";
import { planIn } from "./plans";
import { Refusal } from "./refusal";
import { checkGrowth, MOST_IN_A_SYSTEM } from "./rules";

/** Adding the same plan twice adds it once. */
export function addPlan(plan: Plan): Change {
  return (data) =>
    data.systems.some(({ id }) => id === plan.system.id)
      ? data
      : {
          ...data,
          systems: [...data.systems, plan.system],
          loads: [...data.loads, ...plan.loads],
          batteries: [...data.batteries, ...plan.batteries],
          chargers: [...data.chargers, ...plan.chargers],
        };
}

/** One system's records in a collection become `after`. The others keep their places. */
function swapping<Row extends object>(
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
      systems: swapping(data.systems, [before.system], [after.system]),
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
  const stays = (row: { systemId: string }): boolean =>
    row.systemId !== systemId;
  return (data) => ({
    ...data,
    systems: data.systems.filter(({ id }) => id !== systemId),
    loads: data.loads.filter(stays),
    batteries: data.batteries.filter(stays),
    chargers: data.chargers.filter(stays),
  });
}

/** The user has decided to go on without what could not be read. */
export const acceptAsComplete: Change = (data) => ({
  ...data,
  systems: data.systems.map((system) =>
    system.incomplete ? { ...system, incomplete: false } : system,
  ),
});
