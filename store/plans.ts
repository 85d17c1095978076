import { components } from "catalog";
import {
  circuitOf,
  evaluate,
  evaluateBank,
  getOrCompute,
  groupBy,
  runSizerFor,
  type BankEvaluation,
  type CableSubject,
  type CircuitResult,
  type Evaluation,
  type Plan,
  type RunSizer,
  type System,
} from "sizing";
import type { Data } from "./data";
import { areEqual, holdSame } from "./equal";

type Row = { systemId: string };

const NO_ROWS: readonly never[] = [];
const groups = new WeakMap<readonly Row[], Map<string, readonly Row[]>>();
const systemsById = new WeakMap<readonly System[], Map<unknown, System>>();
const lastPlans = new WeakMap<System, Plan>();
const bankEvaluations = new WeakMap<Plan, BankEvaluation>();
const runSizers = new WeakMap<Plan, RunSizer>();
const evaluations = new WeakMap<Plan, Evaluation>();

/** One pass over a collection serves all of its systems. */
function rowsOf<Kind extends Row>(
  rows: readonly Kind[],
  systemId: string,
): readonly Kind[] {
  const bySystem = getOrCompute(groups, rows, () =>
    groupBy<Row>(rows, (row) => row.systemId),
  );
  return (bySystem.get(systemId) as readonly Kind[] | undefined) ?? NO_ROWS;
}

/** A system with its rows. It is the same object for as long as none of them changes. */
function planOf(data: Data, system: System): Plan {
  const loads = rowsOf(data.loads, system.id);
  const batteries = rowsOf(data.batteries, system.id);
  const chargers = rowsOf(data.chargers, system.id);
  const last = lastPlans.get(system);
  if (
    last &&
    holdSame(last.loads, loads) &&
    holdSame(last.batteries, batteries) &&
    holdSame(last.chargers, chargers)
  )
    return last;

  const plan = { system, loads, batteries, chargers };
  lastPlans.set(system, plan);
  return plan;
}

export function planIn(data: Data, systemId: string | undefined): Plan | null {
  const system = getOrCompute(
    systemsById,
    data.systems,
    () => new Map(data.systems.map((each) => [each.id, each])),
  ).get(systemId);
  return system ? planOf(data, system) : null;
}

/** Every plan by its system's id, in the list's order. */
export function plansIn(data: Data): Map<string, Plan> {
  return new Map(data.systems.map((each) => [each.id, planOf(data, each)]));
}

/** The plans of `after` that are new or say something else. */
export function plansChanged(before: Data, after: Data): Plan[] {
  const earlier = plansIn(before);
  return [...plansIn(after).values()].filter(
    (plan) => !areEqual(earlier.get(plan.system.id), plan),
  );
}

/** The part of a plan's evaluation that the planner shows. Sizing the wires too would slow each step of a slider. */
export function bankEvaluationOf(plan: Plan): BankEvaluation {
  return getOrCompute(bankEvaluations, plan, () =>
    evaluateBank(plan, components),
  );
}

/** One run of a plan's evaluation. Sizing all the others would slow each key in an editor. */
export function circuitIn(
  plan: Plan,
  subject: CableSubject,
): CircuitResult | null {
  const whole = evaluations.get(plan);
  if (whole) return circuitOf(whole, subject);
  return getOrCompute(runSizers, plan, () =>
    runSizerFor(plan, bankEvaluationOf(plan).bank, components),
  )(subject);
}

/** The one evaluation of a plan that every screen and document shows. */
export function evaluationOf(plan: Plan): Evaluation {
  return getOrCompute(evaluations, plan, () =>
    evaluate(plan, components, bankEvaluationOf(plan)),
  );
}

/** The plans' records, collection by collection. */
export function dataOfAll(plans: readonly Plan[]): Data {
  return {
    systems: plans.map((plan) => plan.system),
    loads: plans.flatMap((plan) => plan.loads),
    batteries: plans.flatMap((plan) => plan.batteries),
    chargers: plans.flatMap((plan) => plan.chargers),
    settings: [],
  };
}

export const dataOf = (plan: Plan): Data => dataOfAll([plan]);
