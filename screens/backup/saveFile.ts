import { ask } from "components/page/messages";
import { showToast } from "components/page/toast";
import { safeFileName } from "files/safeFileName";
import type { Outcome } from "files/sharing";
import { saveTextInFolder, shareText, type TextFile } from "files/textFile";
import { sentences, type Words } from "i18n";
import type { Plan } from "sizing";
import { isDamaged, useStore, type Data } from "store";
import { backupText } from "store/backup/backupText";
import { dataOf } from "store/plans";

/** 2027-01-06, by the user's own clock. */
function dayOf(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}

export const datedName = (
  title: string,
  extension: string,
  mark?: string,
): string =>
  safeFileName(title, `${sentences(dayOf(new Date()), mark)}.${extension}`);

/** Says whether the user may now have the file. A share sheet does not tell whether it was used. */
export async function handOver(
  { t }: Words,
  file: TextFile,
  warning?: string,
): Promise<boolean> {
  const send = saveTextInFolder
    ? await ask({
        title: file.name,
        text: sentences(warning, t("backup.folderHint")),
        answers: [
          { label: t("backup.send"), value: shareText },
          { label: t("backup.toFolder"), value: saveTextInFolder },
        ],
      })
    : shareText;
  if (!send) return false;
  const outcome = await send(file).catch((): Outcome => "failed");
  const hasFailed = outcome === "full" || outcome === "failed";
  const isHandedOver = !hasFailed && outcome !== "cancelled";
  const caveat = isHandedOver && warning;
  showToast(
    sentences(t(`documents.outcome.${outcome}`), caveat),
    hasFailed || Boolean(caveat),
  );
  return isHandedOver;
}

/** A file of damaged data gets another name, so that it cannot take the place of a good one. */
async function saveData(
  words: Words,
  title: string,
  data: Data,
  isIncomplete: boolean,
): Promise<void> {
  const { t } = words;
  const [mark, warning] = isIncomplete
    ? [t("backup.incompleteMark"), t("backup.incompleteText")]
    : [];
  const file = {
    name: datedName(title, "json", mark),
    mimeType: "application/json",
    text: backupText(data, new Date()),
  };
  await handOver(words, file, warning);
}

export function saveBackup(words: Words): Promise<void> {
  const state = useStore.getState();
  return saveData(
    words,
    words.t("backup.fileName"),
    state.data,
    isDamaged(state),
  );
}

export const shareSystem = (words: Words, plan: Plan): Promise<void> =>
  saveData(words, plan.system.name, dataOf(plan), plan.system.incomplete);
