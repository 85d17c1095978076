import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Platform } from "react-native";
import { confirm } from "components/page/messages";
import {
  hideToast,
  offerInToast,
  showToast,
  useToast,
  type Toast,
} from "components/page/toast";
import type { Words } from "i18n";
import {
  database,
  MOST_IN_A_SYSTEM,
  settingsOf,
  undoing,
  type Change,
  type Refusal,
} from "store";

export function showRefusal({ t }: Words, reason: Refusal["reason"]): void {
  if (Platform.OS !== "web")
    void notificationAsync(NotificationFeedbackType.Error);
  const limits: Partial<Record<typeof reason, number>> = MOST_IN_A_SYSTEM;
  showToast(t(`storage.${reason}`, { max: limits[reason] }));
}

/** Says whether the store did it, and tells the user why not. */
export function reportOn(words: Words, task: Promise<void>): Promise<boolean> {
  return task.then(
    () => {
      // An earlier change can still be undone after this one.
      if (!useToast.getState()?.action) hideToast();
      return true;
    },
    (refusal: Refusal) => {
      showRefusal(words, refusal.reason);
      return false;
    },
  );
}

export function save(words: Words, change: Change): Promise<boolean> {
  return reportOn(words, database.commit(change));
}

/** What the Undo on screen takes back, the latest step first. */
let offer: { toast: Toast | null; run?: string; steps: Change[] } | undefined;

function offerUndo(
  words: Words,
  text: string,
  steps: Change[],
  run?: string,
): void {
  const { t } = words;
  async function undo(): Promise<void> {
    hideToast();
    const change: Change = (data) =>
      steps.reduce((result, step) => step(result), data);
    change.restores = true;
    try {
      await database.commit(change);
      showToast(t("undo.done"), false);
    } catch (error) {
      const { reason } = error as Refusal;
      // The toast holds the only way back, so a failed write must not end the offer.
      if (reason === "writeFailed") offerUndo(words, t("undo.failed"), steps);
      else showRefusal(words, reason);
    }
  }
  offerInToast(text, { label: t("undo.action"), run: undo });
  offer = { toast: useToast.getState(), run, steps };
}

/** As `save`, with a toast that says what was done and offers Undo. Steps of the same `run` undo as one. */
export async function saveUndoably(
  words: Words,
  change: Change,
  done: string,
  run?: string,
): Promise<boolean> {
  let step: Change = (data) => data;
  const recorded: Change = (before) => {
    const after = change(before);
    step = undoing(before, after, settingsOf(before));
    return after;
  };
  recorded.restores = change.restores;
  if (!(await save(words, recorded))) return false;
  const earlier =
    run && offer?.run === run && offer.toast === useToast.getState()
      ? offer.steps
      : [];
  offerUndo(words, done, [step, ...earlier], run);
  return true;
}

export function confirmDelete(
  { t }: Words,
  name: string,
  text?: string,
): Promise<boolean> {
  return confirm(t("common.delete"), {
    title: t("common.deleteTitle", { name }),
    text,
  });
}
