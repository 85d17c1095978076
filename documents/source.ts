import type { Words } from "i18n";
import type { Evaluation, Plan } from "sizing";

/** What every document is written from. */
export interface Source {
  plan: Plan;
  evaluation: Evaluation;
  words: Words;
}
