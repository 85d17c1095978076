import { ask } from "components/page/messages";
import { showToast } from "components/page/toast";
import { safeFileName } from "files/safeFileName";
import type { Outcome } from "files/sharing";
import { saveTextInFolder, shareText, type TextFile } from "files/textFile";
import type { Words } from "i18n";
import type { Plan } from "sizing";
import { useStore, type Data } from "store";
import { backupText } from "store/persistence/backup";
import { dataOf } from "store/plans";

/** 2027-01-06, by the user's own clock. */
function dayOf(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}

export const datedName = (title: string, extension: string): string =>
  safeFileName(title, `${dayOf(new Date())}.${extension}`);

/** Says whether the user may now have the file. A share sheet does not tell whether it was used. */
export async function handOver({ t }: Words, file: TextFile): Promise<boolean> {
  const send = saveTextInFolder
    ? await ask({
        title: file.name,
        answers: [
          { label: t("backup.send"), value: shareText },
          { label: t("backup.toFolder"), value: saveTextInFolder },
        ],
      })
    : shareText;
  if (!send) return false;
  const outcome = await send(file).catch((): Outcome => "failed");
  const hasFailed = outcome === "full" || outcome === "failed";
  showToast(t(`documents.outcome.${outcome}`), hasFailed);
  return !hasFailed && outcome !== "cancelled";
}

async function saveData(
  words: Words,
  title: string,
  data: Data,
): Promise<void> {
  await handOver(words, {
    name: datedName(title, "json"),
    mimeType: "application/json",
    text: backupText(data, new Date()),
  });
}

export const saveBackup = (words: Words): Promise<void> =>
  saveData(words, words.t("backup.fileName"), useStore.getState().data);

export const shareSystem = (words: Words, plan: Plan): Promise<void> =>
  saveData(words, plan.system.name, dataOf(plan));
