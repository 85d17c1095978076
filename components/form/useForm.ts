import { useState } from "react";
import { nameProblemText, problemText, useWords } from "i18n";
import { formatForField } from "utils/formatNumber";
import type { NumberRule } from "utils/readNumber";
import { scaleOf, type Unit } from "utils/units";
import {
  casesOf,
  omit,
  readForm,
  type Edits,
  type NumberKey,
  type Rules,
} from "./readForm";

export type { Rules };

/** What a field needs to show itself. */
export interface FieldState {
  text: string;
  error: string | null;
  /** Counts the refused saves, so that the field can show its error at once. */
  refusals: number;
  onChangeText: (text: string) => void;
}

export interface NumberFieldState extends FieldState {
  value: number | null;
  rule: NumberRule;
}

/** What a group of fields needs of its form. */
export interface Fields<Values> {
  /** The record with the edits. A field whose text is refused keeps the value it started from. */
  values: Values;
  /** Whether these fields, or all, hold a good value. */
  isValid(...keys: (keyof Values)[]): boolean;
  /** The same function on every render, so that a control which holds it need not be drawn again for each key. */
  set(changes: Partial<Values>): void;
  number(key: NumberKey<Values>): NumberFieldState;
}

export interface Form<Values> extends Fields<Values> {
  /** Only what differs from the record, to be laid over its latest state when it is stored. */
  changes: Partial<Values>;
  /**
   * The values, or while a number is refused or missing, the values with it at either end of its range.
   * An answer on which the cases agree does not depend on that number.
   */
  cases: [Values, ...Values[]];
  isDirty: boolean;
  refusals: number;
  isTyped(key: keyof Values): boolean;
  /** For a number with a field for each of its units. */
  type(key: NumberKey<Values>, text: string, unit: Unit): void;
  /** Drops the edits of these fields, which then follow the record again. */
  forget(...keys: (keyof Values)[]): void;
  name(): FieldState;
  /** Shows every error, and says whether there is none. `otherError` is that of a field which the form does not read. */
  validate(otherError?: string | null): boolean;
}

/**
 * Edits over a record. Only what was typed is read, so an untouched field keeps its exact value.
 * `rulesOf` names the number fields on show; a record with a `name` has that checked too.
 * `startsOf` fills in fields that follow from others, for as long as the user has not set them.
 */
export function useForm<Values extends object>(
  record: Values,
  rulesOf: (values: Values) => Rules<Values>,
  startWith: NoInfer<Partial<Values>> = {},
  startsOf?: (values: Values) => NoInfer<Partial<Values>>,
): Form<Values> {
  const words = useWords();
  const [edits, setEdits] = useState<Edits<Values>>({
    chosen: startWith,
    typed: {},
  });
  const [refusals, setRefusals] = useState(0);
  const { typed } = edits;

  const base = startsOf
    ? { ...record, ...startsOf(readForm(record, edits, rulesOf, words).values) }
    : record;
  const reading = readForm(base, edits, rulesOf, words);
  const { values, rules, problems } = reading;
  const name = "name" in values ? String(values.name) : null;
  const nameError = name === null ? null : nameProblemText(words, name);

  const keys = Object.keys(values) as (keyof Values)[];
  const isValid: Form<Values>["isValid"] = (...asked) =>
    (asked.length > 0 ? asked : keys).every((key) =>
      key === "name" ? !nameError : !problems[key],
    );
  const set: Form<Values>["set"] = (changes) =>
    setEdits((before) => ({
      chosen: { ...before.chosen, ...changes },
      typed: omit(before.typed, Object.keys(changes)),
    }));
  const type: Form<Values>["type"] = (key, text, unit) =>
    setEdits((before) => ({
      ...before,
      typed: { ...before.typed, [key]: { text, unit } },
    }));

  return {
    values,
    changes: omit(
      values,
      keys.filter((key) => values[key] === record[key]),
    ),
    cases: casesOf(reading),
    isDirty: keys.some(
      (key) => values[key] !== base[key] || (problems[key] && typed[key]?.text),
    ),
    refusals,
    isValid,
    isTyped: (key) => typed[key] !== undefined,
    set,
    type,
    forget: (...dropped) =>
      setEdits((before) => ({
        chosen: omit(before.chosen, dropped),
        typed: omit(before.typed, dropped),
      })),
    number(key) {
      const rule = rules[key];
      if (!rule) throw new Error(`The field ${key} has no rule`);
      const value = values[key] as number | null;
      const problem = problems[key];
      return {
        rule,
        value,
        refusals,
        text:
          typed[key]?.text ??
          (value === null
            ? ""
            : formatForField(value / scaleOf(rule.unit), words.decimalMark)),
        // An empty field that was never touched is not yet a mistake.
        error:
          problem &&
          (refusals > 0 ||
            typed[key] ||
            (problem.cause === "conflict" && value !== null))
            ? problemText(words, problem, rule)
            : null,
        onChangeText: (text) => type(key, text, rule.unit),
      };
    },
    name: () => ({
      text: name ?? "",
      error: nameError,
      refusals,
      onChangeText: (text) => set({ name: text } as object),
    }),
    validate(otherError) {
      const isGood = isValid() && !otherError;
      if (!isGood) setRefusals(refusals + 1);
      return isGood;
    },
  };
}
