import { components } from "catalog";
import { compose } from "documents/compose";
import { textOf } from "documents/shapes";
import { evaluate } from "sizing";
import { wordsIn } from "./words";

export const KINDS = ["diagram", "parts"];

const ENGLISH = wordsIn("en");

export const requestFor = (plan, kind = "diagram", words = ENGLISH) => ({
  kind,
  plan,
  evaluation: evaluate(plan, components),
  words,
  region: null,
  date: new Date(2027, 0, 6),
});

/** A line for each strip, laid out so wide that nothing wraps. */
export const linesOf = (plan, kind) =>
  compose(requestFor(plan, kind), 4000).map(textOf);
