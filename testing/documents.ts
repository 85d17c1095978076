import { components } from "catalog";
import { compose } from "documents/compose";
import { partsListOf } from "documents/parts/partsList";
import { textOf } from "documents/shapes";
import { evaluate } from "sizing";
import { wordsIn } from "./words";

export const KINDS = ["diagram", "parts", "report"];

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

/** A line for each row of the parts list that is to buy, or that is there. */
export const rowsOf = (plan, isThere = false) =>
  partsListOf(requestFor(plan))
    .filter((part) => part.isThere === isThere)
    .map(({ item, spec, quantity, unit, component, usedFor, checks }) =>
      [
        `${quantity ?? "?"} ${unit}`,
        item,
        spec,
        component.join(". "),
        usedFor.join(" + "),
        checks.join(" "),
      ]
        .filter(Boolean)
        .join(" | ")
        .replaceAll("\u00a0", " "),
    );
