import { useState, type ReactElement } from "react";
import { findComponent } from "catalog";
import { useForm, type Fields, type Form } from "components/form/useForm";
import { ComponentPicker } from "screens/library/ComponentPicker";
import {
  feedsFor,
  findingsAbout,
  type CableSubject,
  type Category,
  type CircuitResult,
  type Component,
  type Finding,
  type Plan,
  type PlanEdit,
} from "sizing";
import { bankEvaluationOf, circuitIn } from "store";
import { areEqual } from "store/equal";
import type { RowKind } from "./rowKind";
import { useFeed, type DraftFeed, type Place } from "./useFeed";

/** A fix that reaches beyond the form's own row. It waits for Save, like the rest. */
export interface PendingFix {
  label: string;
  /** It is repeated on every draft, so it must give the same plan each time. */
  edit: PlanEdit;
  /** Puts back the form's own fields that the fix changed. */
  takeBack(): void;
}

/** The part of a draft that does not depend on its kind of row. */
export interface DraftContext {
  /** The plan as Save would leave it. It is for names and fixes: figures come from `answer`. */
  plan: Plan;
  /** A number is missing or refused, and `plan` has it at one end of its range. */
  isGuessed: boolean;
  feed: DraftFeed;
  /** The feeds on offer. */
  feeds(): string[];
  pending: readonly PendingFix[];
  fix(edit: PlanEdit, label: string): void;
  dropFix(fix: PendingFix): void;
  /** What covers the editor, if anything. */
  sheet: ReactElement | null;
  cover(sheet: ReactElement | null): void;
  /** Opens the library. The choice goes into the form's own fields, unless `onPick` takes it. */
  pick(
    categories: readonly Category[],
    onPick?: (component: Component) => void,
  ): void;
}

export interface Draft<Row, Values = Row> extends DraftContext {
  form: Form<Values>;
  isNew: boolean;
  /** The component that "Use in system" came with. */
  offered: Component | null;
  /** A result of the form as it stands, or null if it depends on a field that is refused or missing. */
  answer<Result>(read: (plan: Plan, row: Row) => Result): Result | null;
  /** The answer for one cable. */
  circuitOf(subject: CableSubject): CircuitResult | null;
  /** The same for its findings, with the bank's about its device. */
  findingsOf(subject: CableSubject, only?: Finding["code"]): Finding[] | null;
  /** Lays only what the user changed over the plan's latest state. */
  applyTo: PlanEdit;
}

export interface DraftStart<Values> {
  /** Without it, or with one that names no row, the draft is a new row. */
  id?: string;
  componentId?: string;
  /** Which of the row's cables that component is for. */
  cable?: "supply" | "array";
  /** Filled in as if the user had. */
  values?: Partial<Values>;
}

function differences<Values extends object>(
  before: Values,
  after: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) => value !== before[key as keyof Values],
    ),
  ) as Partial<Values>;
}

/** One row of a plan while it is edited: its form, its results, its fixes and its library picker. */
export function useDraft<Row, Values extends { id: string }>(
  kind: RowKind<Row, Values>,
  plan: Plan,
  start: DraftStart<Values>,
  create: () => Values,
): Draft<Row, Values> {
  const storedIn = (source: Plan): Values | undefined => {
    const row = kind.find(source, start.id);
    return row && kind.valuesOf(row);
  };
  const stored = storedIn(plan);
  // Should another tab delete the row, the form keeps it, and Save brings it back.
  const [opened] = useState(() => ({
    record: stored ?? create(),
    isNew: !stored,
  }));
  const { isNew } = opened;
  const record = stored ?? opened.record;
  const offered = findComponent(start.componentId);
  const startsOf = (values: Values): Partial<Values> =>
    kind.startsOf?.(values, plan, isNew ? undefined : record) ?? {};
  const form = useForm(
    record,
    (values) => kind.rulesOf(values, plan),
    offered ? kind.fieldsOf(offered, record, plan, start.cable) : start.values,
    startsOf,
  );
  const [pending, setPending] = useState<readonly PendingFix[]>([]);
  const [sheet, cover] = useState<ReactElement | null>(null);

  function draftOf(source: Plan, values: Values): { row: Row; plan: Plan } {
    const putIn = (into: Plan): { row: Row; plan: Plan } => {
      const row = kind.rowOf(values, into);
      return { row, plan: kind.put(into, row) };
    };
    // The form has the last word on its row, which may hang on a block that a fix adds.
    return pending.reduce(
      (fixed, { edit }) => putIn(edit(fixed.plan)),
      putIn(source),
    );
  }

  const [firstCase, ...otherCases] = form.cases;
  const draft = draftOf(plan, firstCase);
  const others = otherCases.map((values) => draftOf(plan, values));
  const feedOf = (source: Plan, values: Values): string =>
    kind.feedOf?.(source, values) ?? "bus";
  // A row with no feed never moves, so these fields are never set on it.
  const place = form as unknown as Fields<Place>;
  const feed = useFeed(
    draft.plan,
    place,
    feedOf(draft.plan, form.values),
    isNew ? undefined : feedOf(plan, record),
  );

  const answer: Draft<Row>["answer"] = (read) => {
    const result = read(draft.plan, draft.row);
    const agrees = (other: typeof draft): boolean =>
      areEqual(result, read(other.plan, other.row));
    return others.every(agrees) ? result : null;
  };

  return {
    form,
    feed,
    feeds: () =>
      feedsFor(draft.plan, { ...form.values, feed: feed.value }, feedOf),
    isNew,
    offered,
    plan: draft.plan,
    isGuessed: others.length > 0,
    answer,
    circuitOf: (subject) => answer((each) => circuitIn(each, subject)),
    findingsOf: (subject, only) =>
      answer((each) =>
        [
          ...(circuitIn(each, subject)?.findings ?? []),
          ...findingsAbout(bankEvaluationOf(each).findings, subject),
        ].filter(({ code }) => code === (only ?? code)),
      ),
    applyTo: (latest) =>
      draftOf(latest, { ...(storedIn(latest) ?? record), ...form.changes })
        .plan,
    pending,
    fix(edit, label) {
      const fixed = edit(draft.plan);
      const row = kind.find(fixed, record.id) ?? draft.row;
      const [before, after] = [kind.valuesOf(draft.row), kind.valuesOf(row)];
      // What a new kind or type would fill in stays as the fix has it.
      form.set({
        ...differences({ ...before, ...startsOf(after) }, after),
        ...differences(before, after),
      });
      const takeBack = (): void => form.set(differences(after, before));
      if (!areEqual(kind.put(fixed, draft.row), draft.plan))
        setPending([...pending, { label, edit, takeBack }]);
      cover(null);
    },
    dropFix(dropped) {
      dropped.takeBack();
      setPending(pending.filter((fix) => fix !== dropped));
    },
    sheet,
    cover,
    pick(categories, onPick) {
      const attach = (component: Component): void =>
        form.set(kind.fieldsOf(component, form.values, plan));
      cover(
        <ComponentPicker
          categories={categories}
          onPick={onPick ?? attach}
          onClose={() => cover(null)}
        />,
      );
    },
  };
}
