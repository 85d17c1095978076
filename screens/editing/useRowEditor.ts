import type { ReactElement } from "react";
import type { Plan, PlanEdit } from "sizing";
import { changePlan, type Change } from "store";
import type { RowKind } from "./rowKind";
import { useDraft, type Draft, type DraftStart } from "./useDraft";
import { useEditor } from "./useEditor";

export interface RowEditor<Row, Values = Row> extends Draft<Row, Values> {
  isDirty: boolean;
  /** For `EditorPage`. */
  page: {
    sheet: ReactElement | null;
    refusals: number;
    onSave: () => Promise<void>;
  };
  /** Save, with more in the same change or with somewhere else to go. */
  save(options: {
    first?: Change;
    also?: PlanEdit;
    leave?: () => void;
  }): Promise<void>;
  /** Asks first, and offers Undo. */
  remove(name: string, text?: string): Promise<void>;
}

/** A draft that is saved or deleted, and that asks before it is left. */
export function useRowEditor<Row, Values extends { id: string }>(
  kind: RowKind<Row, Values>,
  plan: Plan,
  start: DraftStart<Values>,
  create: () => Values,
): RowEditor<Row, Values> {
  const draft = useDraft(kind, plan, start, create);
  const { form, pending, sheet, applyTo } = draft;
  const isDirty = form.isDirty || pending.length > 0;
  const editor = useEditor({ isDirty, validate: form.validate });
  const systemId = plan.system.id;

  const save: RowEditor<Row>["save"] = ({ first, also, leave }) => {
    const change = changePlan(systemId, (latest) => {
      const saved = applyTo(latest);
      return also?.(saved) ?? saved;
    });
    return editor.submit((data) => change(first?.(data) ?? data), leave);
  };

  return {
    ...draft,
    isDirty,
    page: { sheet, refusals: form.refusals, onSave: () => save({}) },
    save,
    remove: (name, text) =>
      editor.remove(
        name,
        changePlan(
          systemId,
          (latest) => kind.without?.(latest, form.values.id) ?? latest,
        ),
        { text },
      ),
  };
}
