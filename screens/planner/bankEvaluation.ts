import { components } from "catalog";
import { evaluateBank, type BankEvaluation, type Plan } from "sizing";

const evaluations = new WeakMap<Plan, BankEvaluation>();

/** The part of a plan's evaluation that the planner shows. Sizing the wires too would slow each step of a slider. */
export function bankEvaluationOf(plan: Plan): BankEvaluation {
  const evaluation = evaluations.get(plan) ?? evaluateBank(plan, components);
  evaluations.set(plan, evaluation);
  return evaluation;
}
