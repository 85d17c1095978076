import type { Words } from "i18n";
import type { Range } from "sizing";
import { readNumber, type NumberRule, type Problem } from "utils/readNumber";
import type { Unit } from "utils/units";

export type NumberKey<Values> = {
  [Key in keyof Values]-?: Values[Key] extends number | null ? Key : never;
}[keyof Values] &
  string;

interface Rule<Values> extends NumberRule {
  /** Why a number that is good by itself cannot go with the other values. */
  check?: (values: Values, words: Words) => string | null;
  /** Out of view for now: a good number is kept, and a bad one cannot be refused. */
  isHidden?: boolean;
}

export type Rules<Values> = Partial<Record<NumberKey<Values>, Rule<Values>>>;

export interface Edits<Values> {
  chosen: Partial<Values>;
  /** A text stays in the unit that its field had when it was typed, whatever another tab does to the system. */
  typed: Partial<Record<keyof Values, { text: string; unit: Unit }>>;
}

interface FormReading<Values> {
  values: Values;
  rules: Rules<Values>;
  problems: Partial<Record<keyof Values, Problem>>;
}

export function omit<Shape extends object>(
  shape: Shape,
  keys: readonly PropertyKey[],
): Shape {
  return Object.fromEntries(
    Object.entries(shape).filter(([key]) => !keys.includes(key)),
  ) as Shape;
}

const entriesOf = <Values>(
  rules: Rules<Values>,
): [NumberKey<Values>, Rule<Values>][] =>
  Object.entries(rules) as [NumberKey<Values>, Rule<Values>][];

export const hidden = <Values>(rules: Rules<Values>): Rules<Values> =>
  Object.fromEntries(
    entriesOf(rules).map(([key, rule]) => [key, { ...rule, isHidden: true }]),
  ) as Rules<Values>;

export function readForm<Values extends object>(
  record: Values,
  { chosen, typed }: Edits<Values>,
  rulesOf: (values: Values) => Rules<Values>,
  words: Words,
): FormReading<Values> {
  const untyped = { ...record, ...chosen };
  const rules: Rules<Values> = {};
  const read: Partial<Record<keyof Values, number | null>> = {};
  const problems: FormReading<Values>["problems"] = {};
  for (const [key, given] of entriesOf(rulesOf(untyped))) {
    const rule = { ...given, unit: typed[key]?.unit ?? given.unit };
    rules[key] = rule;
    const text = typed[key]?.text ?? (untyped[key] === null ? "" : null);
    const reading = text === null ? null : readNumber(text, rule);
    if (reading && !reading.problem) read[key] = reading.value;
    else if (reading && !rule.isHidden) problems[key] = reading.problem;
  }
  const values = { ...untyped, ...read };
  for (const [key, { check }] of entriesOf(rules)) {
    const text = !problems[key] && check?.(values, words);
    if (text) problems[key] = { cause: "conflict", text };
  }
  return { values, rules, problems };
}

const leastOf = ({ min, aboveMin }: Range): number =>
  aboveMin ? min + 0.01 : min;

export function casesOf<Values>({
  values,
  rules,
  problems,
}: FormReading<Values>): [Values, ...Values[]] {
  const refused = entriesOf(rules).filter(([key]) => problems[key]);
  const at = (end: (range: Range) => number): Values => ({
    ...values,
    ...Object.fromEntries(refused.map(([key, { range }]) => [key, end(range)])),
  });
  return refused.length > 0 ? [at(leastOf), at(({ max }) => max)] : [values];
}
