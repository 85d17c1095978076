import type { Rules } from "components/form/useForm";
import type { Component, Plan } from "sizing";

/** Where a kind of row lives in a plan. */
export interface RowPlace<Row> {
  find(plan: Plan, id: string | undefined): Row | undefined;
  /** Replaces the row with the same id, or adds it. */
  put(plan: Plan, row: Row): Plan;
  /** Left out for what cannot be deleted. */
  without?(plan: Plan, id: string): Plan;
}

/** What sets one editor's rows apart. `Values` is the row as its form holds it. */
export interface RowKind<Row, Values = Row> extends RowPlace<Row> {
  valuesOf(row: Row): Values;
  /** Only ever given values whose numbers are all good. */
  rowOf(values: Values, plan: Plan): Row;
  rulesOf(values: Values, plan: Plan): Rules<Values>;
  /** What follows from the other values until the user sets it. `stored` is missing for a new row. */
  startsOf?(values: Values, plan: Plan, stored?: Values): Partial<Values>;
  /** Where the row hangs. Left out for what has no feed. */
  feedOf?(plan: Plan, values: Values): string;
  /** What attaching a library component fills in. */
  fieldsOf(
    component: Component,
    values: Values,
    plan: Plan,
    cable?: "supply" | "array",
  ): Partial<Values>;
}

/** A stored row changes only in fields that still hold their default, or what its stored kind filled in. */
export function startsFor<Values extends object>(
  starts: Partial<Values>,
  defaults: NoInfer<Partial<Values>>,
  stored: NoInfer<{ values: Values; starts: Partial<Values> } | undefined>,
): Partial<Values> {
  if (!stored) return starts;
  const keys = Object.keys({ ...stored.starts, ...starts }) as (keyof Values)[];
  const unset = keys.filter((key) =>
    [defaults[key], stored.starts[key]].includes(stored.values[key]),
  );
  return Object.fromEntries(
    unset.map((key) => [key, starts[key] ?? defaults[key]]),
  ) as Partial<Values>;
}

function withRow<Row extends { id: string }>(
  rows: readonly Row[],
  row: Row,
): Row[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((each) => (each.id === row.id ? row : each))
    : [...rows, row];
}

export function placeIn<Name extends "loads" | "batteries" | "chargers">(
  name: Name,
): RowPlace<Plan[Name][number]> {
  const rowsOf = (plan: Plan): readonly Plan[Name][number][] => plan[name];
  return {
    find: (plan, id) => rowsOf(plan).find((row) => row.id === id),
    put: (plan, row) => ({ ...plan, [name]: withRow(rowsOf(plan), row) }),
    without: (plan, id) => ({
      ...plan,
      [name]: rowsOf(plan).filter((row) => row.id !== id),
    }),
  };
}
