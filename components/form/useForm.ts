import { useState } from "react";
import { nameProblemText, problemText, useWords } from "i18n";
import { formatForField } from "utils/formatNumber";
import { readNumber, scaleOf, type NumberRule } from "utils/readNumber";

export type NumberKey<Values> = {
  [Key in keyof Values]-?: Values[Key] extends number | null ? Key : never;
}[keyof Values] &
  string;

export type Rules<Values> = Partial<Record<NumberKey<Values>, NumberRule>>;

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

export interface Form<Values> {
  /** The record with the edits. A field whose text is refused keeps the value it started from. */
  values: Values;
  isDirty: boolean;
  refusals: number;
  /** Whether these fields, or all, hold a good value. */
  isValid(...keys: (keyof Values)[]): boolean;
  isTyped(key: keyof Values): boolean;
  set(changes: Partial<Values>): void;
  /** Drops the edits of these fields, which then follow the record again. */
  forget(...keys: (keyof Values)[]): void;
  number(key: NumberKey<Values>): NumberFieldState;
  name(): FieldState;
  /** Shows every error, and says whether there is none. */
  validate(): boolean;
}

interface Edits<Values> {
  chosen: Partial<Values>;
  typed: Partial<Record<keyof Values, string>>;
}

function omit<Shape extends object>(
  shape: Shape,
  keys: readonly PropertyKey[],
): Shape {
  return Object.fromEntries(
    Object.entries(shape).filter(([key]) => !keys.includes(key)),
  ) as Shape;
}

/**
 * Edits over a record. Only what was typed is read, so an untouched field keeps its exact value.
 * `rulesOf` names the number fields on show; a record with a `name` has that checked too.
 */
export function useForm<Values extends object>(
  record: Values,
  rulesOf: (values: Values) => Rules<Values>,
  startWith: NoInfer<Partial<Values>> = {},
): Form<Values> {
  const words = useWords();
  const [{ chosen, typed }, setEdits] = useState<Edits<Values>>({
    chosen: startWith,
    typed: {},
  });
  const [refusals, setRefusals] = useState(0);

  const untyped = { ...record, ...chosen };
  const rules = rulesOf(untyped);
  const read: Partial<Record<keyof Values, number | null>> = {};
  const errors: Partial<Record<keyof Values | "name", string>> = {};
  for (const [key, rule] of Object.entries(rules) as [
    NumberKey<Values>,
    NumberRule,
  ][]) {
    const text = typed[key] ?? (untyped[key] === null ? "" : undefined);
    const reading = text === undefined ? null : readNumber(text, rule);
    if (reading?.problem)
      errors[key] = problemText(words, reading.problem, rule);
    else if (reading) read[key] = reading.value;
  }
  const values: Values = { ...untyped, ...read };
  const name = "name" in values ? String(values.name) : null;
  const nameError = name === null ? null : nameProblemText(words, name);
  if (nameError) errors.name = nameError;

  const keys = Object.keys(values) as (keyof Values)[];
  const isValid: Form<Values>["isValid"] = (...asked) =>
    (asked.length > 0 ? asked : keys).every((key) => !errors[key]);
  const set: Form<Values>["set"] = (changes) =>
    setEdits((edits) => ({
      chosen: { ...edits.chosen, ...changes },
      typed: omit(edits.typed, Object.keys(changes)),
    }));

  return {
    values,
    isDirty: keys.some(
      (key) => values[key] !== record[key] || (errors[key] && typed[key]),
    ),
    refusals,
    isValid,
    isTyped: (key) => typed[key] !== undefined,
    set,
    forget: (...dropped) =>
      setEdits((edits) => ({
        chosen: omit(edits.chosen, dropped),
        typed: omit(edits.typed, dropped),
      })),
    number(key) {
      const rule = rules[key];
      if (!rule) throw new Error(`The field ${key} has no rule`);
      const value = values[key] as number | null;
      return {
        rule,
        value,
        refusals,
        text:
          typed[key] ??
          (value === null
            ? ""
            : formatForField(value / scaleOf(rule.unit), words.decimalMark)),
        // An empty field that was never touched is not yet a mistake.
        error:
          refusals > 0 || typed[key] !== undefined
            ? (errors[key] ?? null)
            : null,
        onChangeText: (text) =>
          setEdits((edits) => ({
            ...edits,
            typed: { ...edits.typed, [key]: text },
          })),
      };
    },
    name: () => ({
      text: name ?? "",
      error: nameError,
      refusals,
      onChangeText: (text) => set({ name: text } as object),
    }),
    validate() {
      if (!isValid()) setRefusals(refusals + 1);
      return isValid();
    },
  };
}
