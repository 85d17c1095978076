import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Platform } from "react-native";
import { confirm, hideToast, showToast } from "components/page/messages";
import type { Words } from "i18n";
import { MAX_LOADS } from "sizing";
import { archive, type Change, type Refusal } from "store";

export function showRefusal({ t }: Words, reason: Refusal["reason"]): void {
  if (Platform.OS !== "web")
    void notificationAsync(NotificationFeedbackType.Error);
  showToast(t(`storage.${reason}`, { max: MAX_LOADS }));
}

/** Says whether the change was stored, and tells the user why not. */
export function save(words: Words, change: Change): Promise<boolean> {
  return archive.commit(change).then(
    () => {
      hideToast();
      return true;
    },
    (refusal: Refusal) => {
      showRefusal(words, refusal.reason);
      return false;
    },
  );
}

/** As `save`, with a toast that says what was done. */
export async function saveUndoably(
  words: Words,
  change: Change,
  done: string,
): Promise<boolean> {
  const isSaved = await save(words, change);
  if (isSaved) showToast(done, false);
  return isSaved;
}

export function confirmDelete(
  { t }: Words,
  name: string,
  text: string = t("common.deleteText"),
): Promise<boolean> {
  return confirm(t("common.delete"), {
    title: t("common.deleteTitle", { name }),
    text,
  });
}
