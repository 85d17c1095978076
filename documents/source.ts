import { components } from "catalog";
import type { Words } from "i18n";
import {
  getOrCompute,
  materialsOf,
  type Evaluation,
  type Materials,
  type Plan,
} from "sizing";

/** What every document is written from. */
export interface Source {
  plan: Plan;
  evaluation: Evaluation;
  words: Words;
}

const known = new WeakMap<Evaluation, Materials>();

export function materialsFor({ plan, evaluation }: Source): Materials {
  return getOrCompute(known, evaluation, () =>
    materialsOf(plan, evaluation, components),
  );
}
