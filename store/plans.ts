import { shallow } from "zustand/shallow";
import { components } from "catalog";
import { evaluate, type Evaluation, type Plan, type System } from "sizing";
import type { Data } from "./data";

const lastPlans = new WeakMap<System, { data: Data; plan: Plan }>();
const evaluations = new WeakMap<Plan, Evaluation>();

/** A system with its rows. It is the same object for as long as none of them changes. */
export function planIn(data: Data, systemId: string | undefined): Plan | null {
  const system = data.systems.find(({ id }) => id === systemId);
  if (!system) return null;
  const last = lastPlans.get(system);
  if (last?.data === data) return last.plan;

  const isIts = (row: { systemId: string }): boolean =>
    row.systemId === systemId;
  const loads = data.loads.filter(isIts);
  const batteries = data.batteries.filter(isIts);
  const chargers = data.chargers.filter(isIts);
  const isUnchanged =
    last &&
    shallow(last.plan.loads, loads) &&
    shallow(last.plan.batteries, batteries) &&
    shallow(last.plan.chargers, chargers);
  const plan = isUnchanged ? last.plan : { system, loads, batteries, chargers };
  lastPlans.set(system, { data, plan });
  return plan;
}

/** The one evaluation of a plan that every screen and document shows. */
export function evaluationOf(plan: Plan): Evaluation {
  const evaluation = evaluations.get(plan) ?? evaluate(plan, components);
  evaluations.set(plan, evaluation);
  return evaluation;
}

/** The plan as it would be after a change, for results that follow a form before it is saved. */
export function planAfter(
  plan: Plan,
  ...changes: ((data: Data) => Data)[]
): Plan {
  const { system, ...rows } = plan;
  const start: Data = { ...rows, systems: [system], settings: [] };
  const { systems, loads, batteries, chargers } = changes.reduce(
    (data, change) => change(data),
    start,
  );
  return { system: systems[0] ?? system, loads, batteries, chargers };
}
