import { components } from "catalog";
import {
  groupBy,
  evaluate,
  type Evaluation,
  type Plan,
  type System,
} from "sizing";
import type { Data } from "./data";

type Row = { systemId: string };

const NO_ROWS: readonly never[] = [];
const groups = new WeakMap<readonly Row[], Map<string, readonly Row[]>>();
const lastPlans = new WeakMap<System, Plan>();
const evaluations = new WeakMap<Plan, Evaluation>();

/** One pass over a collection serves all of its systems. */
function rowsOf<Kind extends Row>(
  rows: readonly Kind[],
  systemId: string,
): readonly Kind[] {
  const bySystem =
    groups.get(rows) ?? groupBy<Row>(rows, (row) => row.systemId);
  groups.set(rows, bySystem);
  return (bySystem.get(systemId) as readonly Kind[] | undefined) ?? NO_ROWS;
}

function areSame(a: readonly Row[], b: readonly Row[]): boolean {
  return (
    a === b ||
    (a.length === b.length && a.every((row, index) => row === b[index]))
  );
}

/** A system with its rows. It is the same object for as long as none of them changes. */
function planOf(data: Data, system: System): Plan {
  const loads = rowsOf(data.loads, system.id);
  const batteries = rowsOf(data.batteries, system.id);
  const chargers = rowsOf(data.chargers, system.id);
  const last = lastPlans.get(system);
  if (
    last &&
    areSame(last.loads, loads) &&
    areSame(last.batteries, batteries) &&
    areSame(last.chargers, chargers)
  )
    return last;

  const plan = { system, loads, batteries, chargers };
  lastPlans.set(system, plan);
  return plan;
}

export function planIn(data: Data, systemId: string | undefined): Plan | null {
  const system = data.systems.find(({ id }) => id === systemId);
  return system ? planOf(data, system) : null;
}

/** Every plan by its system's id, in the list's order. */
export function plansIn(data: Data): Map<string, Plan> {
  return new Map(data.systems.map((each) => [each.id, planOf(data, each)]));
}

/** The one evaluation of a plan that every screen and document shows. */
export function evaluationOf(plan: Plan): Evaluation {
  const evaluation = evaluations.get(plan) ?? evaluate(plan, components);
  evaluations.set(plan, evaluation);
  return evaluation;
}

export function dataOf({ system, ...rows }: Plan): Data {
  return { ...rows, systems: [system], settings: [] };
}

/** The plan as it would be after a change, for results that follow a form before it is saved. */
export function planAfter(
  plan: Plan,
  ...changes: ((data: Data) => Data)[]
): Plan {
  const { systems, loads, batteries, chargers } = changes.reduce(
    (data, change) => change(data),
    dataOf(plan),
  );
  return { system: systems[0] ?? plan.system, loads, batteries, chargers };
}
