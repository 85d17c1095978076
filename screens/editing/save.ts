import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Platform } from "react-native";
import { confirm } from "components/page/messages";
import {
  hideToast,
  hideUndo,
  showToast,
  showUndo,
  useToast,
} from "components/page/toast";
import type { Words } from "i18n";
import {
  database,
  MOST_IN_A_SYSTEM,
  settingsOf,
  undoing,
  type Change,
  type Commit,
  type Refusal,
} from "store";
import { areEqual } from "store/equal";

type Reason = Refusal["reason"];

export function showRefusal({ t }: Words, reason: Reason): void {
  if (Platform.OS !== "web")
    void notificationAsync(NotificationFeedbackType.Error);
  const limits: Partial<Record<Reason, number>> = MOST_IN_A_SYSTEM;
  showToast(t(`storage.${reason}`, { max: limits[reason] }));
}

/** The task's result, or null once the user has been told why the store refused. */
export function reportOn<Result>(
  words: Words,
  task: Promise<Result>,
): Promise<Result | null> {
  return task.then(
    (result) => {
      hideToast();
      return result;
    },
    (refusal: Refusal) => {
      showRefusal(words, refusal.reason);
      return null;
    },
  );
}

export async function save(words: Words, change: Change): Promise<boolean> {
  return (await reportOn(words, database.commit(change))) !== null;
}

interface UndoStep extends Commit {
  /** What was done, in the language of that moment. */
  done: string;
  language: Words["language"];
  run?: string;
}

/** This visit's changes that can still be undone, the latest last. */
let undoSteps: UndoStep[] = [];

export function forgetUndoSteps(): void {
  undoSteps = [];
  hideUndo();
}

/** Trying again cannot mend these. */
const FINAL: Reason[] = ["changedSince", "systemGone", "feedsInCircle"];

function offerLastStep(words: Words, followsUndo: boolean): void {
  const step = undoSteps.at(-1);
  if (!step)
    return followsUndo ? showToast(words.t("undo.done"), false) : undefined;
  showUndo(words, (now) => {
    const { t, language } = now;
    const done = language === step.language ? step.done : t("undo.earlier");
    return {
      text: followsUndo ? t("undo.next", { done }) : done,
      isError: false,
      action: { label: t("undo.action"), run: () => undo(now, step) },
    };
  });
}

async function undo(words: Words, step: UndoStep): Promise<void> {
  const { before, after } = step;
  hideUndo();
  hideToast();
  const reason = await database
    .commit(undoing(before, after, settingsOf(before)))
    .then(
      () => null,
      (refusal: Refusal) => refusal.reason,
    );
  if (!reason || FINAL.includes(reason))
    undoSteps = undoSteps.filter((each) => each !== step);
  if (reason === "writeFailed") showToast(words.t("undo.failed"));
  else if (reason) showRefusal(words, reason);
  offerLastStep(words, !reason);
}

/** Says what a stored change did, and offers Undo. Steps of one `run` that follow each other undo as one. */
export function offerUndo(
  words: Words,
  { before, after }: Commit,
  done: string,
  run?: string,
): void {
  if (areEqual(before, after)) return;
  const last = undoSteps.at(-1);
  const continues =
    run &&
    last?.run === run &&
    last.after === before &&
    useToast.getState().undo;
  const start = continues ? undoSteps.pop()?.before : null;
  const { language } = words;
  undoSteps.push({ before: start ?? before, after, done, language, run });
  offerLastStep(words, false);
}

export async function saveUndoably(
  words: Words,
  change: Change,
  done: string,
  run?: string,
): Promise<boolean> {
  const commit = await reportOn(words, database.commit(change));
  if (commit) offerUndo(words, commit, done, run);
  return commit !== null;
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
