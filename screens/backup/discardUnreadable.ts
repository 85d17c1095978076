import type { Words } from "i18n";
import { forgetUndoSteps, reportOn } from "screens/editing/save";
import { database, useStore } from "store";

/** Says whether it is gone. Undoing a restore would then remove the only copy of what was read from the text. */
export async function discardUnreadable(words: Words): Promise<boolean> {
  const hadText = useStore.getState().damaged.length > 0;
  const isGone = (await reportOn(words, database.discardUnreadable())) !== null;
  if (isGone && hadText) forgetUndoSteps();
  return isGone;
}
