import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import type { Form } from "components/form/useForm";
import { confirm } from "components/page/messages";
import { useWords, type Words } from "i18n";
import type { Change } from "store";
import { confirmDelete, save, saveUndoably } from "./save";
import { useReloadGuard } from "./useReloadGuard";

interface RemoveOptions {
  text?: string;
  leave?: () => void;
}

export interface EditorActions {
  /** Checks the form, stores the change and leaves. A refusal keeps the form. With `done` it says that, and offers Undo. */
  submit(
    change: Change | null,
    leave?: () => void,
    done?: string,
  ): Promise<void>;
  remove(name: string, change: Change, options?: RemoveOptions): Promise<void>;
}

export function confirmDiscard({ t }: Words): Promise<boolean> {
  return confirm(t("common.discard"), {
    title: t("common.discardTitle"),
    text: t("common.discardText"),
    dismissLabel: t("common.keepEditing"),
  });
}

/** Also asks before a changed form is left, by whatever button or gesture. */
export function useEditor(
  form: Pick<Form<object>, "isDirty" | "validate">,
): EditorActions {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const isDone = useRef(false);

  useReloadGuard(form.isDirty);
  usePreventRemove(form.isDirty, ({ data }) => {
    if (isDone.current) return navigation.dispatch(data.action);
    void confirmDiscard(words).then(
      (discards) => discards && navigation.dispatch(data.action),
    );
  });

  async function finish(
    store: () => Promise<boolean>,
    leave?: () => void,
  ): Promise<void> {
    if (isDone.current || !(await store())) return;
    isDone.current = true;
    (leave ?? navigation.goBack)();
  }

  return {
    async submit(change, leave, done) {
      if (form.validate() && change)
        await finish(
          () =>
            done ? saveUndoably(words, change, done) : save(words, change),
          leave,
        );
    },
    async remove(name, change, { text, leave } = {}) {
      if (!(await confirmDelete(words, name, text))) return;
      const done = t("undo.deleted", { name });
      await finish(() => saveUndoably(words, change, done), leave);
    },
  };
}
