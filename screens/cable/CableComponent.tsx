import type { ReactElement } from "react";
import { findComponent } from "catalog";
import { useWords } from "i18n";
import { ComponentField } from "screens/library/ComponentField";
import { cableFieldsOf, type CableForm } from "./cableForm";

const SLOTS = {
  wire: { key: "wireComponentId", categories: ["wire"] },
  fuse: { key: "fuseComponentId", categories: ["fuse", "breaker"] },
} as const;

export type Slot = keyof typeof SLOTS;

/** The slot that comes forward from under More. */
export function offeredSlotOf({ offered }: CableForm): Slot | null {
  if (!offered) return null;
  return offered.category === "wire" ? "wire" : "fuse";
}

/** A cable's wire or fuse from the library. */
export function CableComponent({
  cable: { draft, fields },
  slot,
}: {
  cable: CableForm;
  slot: Slot;
}): ReactElement {
  const { t } = useWords();
  const { key, categories } = SLOTS[slot];
  return (
    <ComponentField
      label={t(`loadEditor.${slot}Component`)}
      component={findComponent(fields.values[key])}
      onPick={() =>
        draft.pick(categories, (picked) => fields.set(cableFieldsOf(picked)))
      }
      onDetach={() => fields.set({ [key]: null })}
    />
  );
}
