import { useNavigation, StackActions } from "@react-navigation/native";
import { ask } from "components/page/messages";
import { showToast } from "components/page/toast";
import { useWords } from "i18n";
import type { RowEditor } from "screens/editing/useRowEditor";
import {
  CABLE_DEFAULTS,
  isInstalled,
  NO_OWN_FUSE,
  type Load,
  type Plan,
} from "sizing";
import { newRow } from "store";
import { copyName } from "utils/names";
import { LOAD } from "./loadKind";
import type { LoadValues } from "./loadValues";

/** A copy is a new cable: it takes a number of its own, and nothing of it is there yet. */
function asNewCable(load: Load): Load {
  const { ownWire, installed, number } = CABLE_DEFAULTS;
  return isInstalled(load)
    ? { ...load, ...NO_OWN_FUSE, ownWire, installed, number }
    : { ...load, number };
}

/** Stores a copy of the load and opens it. Where the form has changes, it asks which of the two they are for. */
export function useDuplicate(
  editor: RowEditor<Load, LoadValues>,
  plan: Plan,
): () => Promise<void> {
  const { t } = useWords();
  const navigation = useNavigation();
  const { form, isDirty } = editor;
  const { id, systemId } = form.values;

  return async () => {
    if (!form.validate()) return;
    const changed = isDirty
      ? await ask({
          title: t("loadEditor.duplicateChanges.title"),
          answers: (["both", "copy"] as const).map((value) => ({
            label: t(`loadEditor.duplicateChanges.${value}`),
            value,
          })),
        })
      : "both";
    if (changed === null) return;

    const original = changed === "copy" && LOAD.find(plan, id);
    const { loads } = original ? plan : editor.plan;
    const name = form.values.name.trim();
    const isTaken = loads.some((load) => load.name === name);
    const copy = newRow(systemId, {
      name: isTaken ? copyName(name, loads) : name,
    });
    await editor.save({
      also(saved) {
        const load = LOAD.find(saved, id);
        const both = load
          ? LOAD.put(saved, { ...asNewCable(load), ...copy })
          : saved;
        return original ? LOAD.put(both, original) : both;
      },
      leave() {
        navigation.dispatch(
          StackActions.replace("LoadEditor", { systemId, id: copy.id }),
        );
        showToast(t("loadEditor.duplicated", { name: copy.name }), false);
      },
    });
  };
}
