import type { ReactElement } from "react";
import { ActionButton } from "components/buttons";
import { Stack } from "components/layout";
import { Notice } from "components/Notice";
import { confirm } from "components/page/messages";
import { showToast } from "components/page/toast";
import { useWords } from "i18n";
import { reportOn, save } from "screens/editing/save";
import { database } from "store";
import { useFoundCopies, type FoundCopy } from "store/backup/foundCopies";
import { readBackup } from "store/backup/readBackup";
import { restoringAll } from "store/backup/restoring";
import { salvage } from "store/backup/salvage";
import { faultText } from "./faultText";

function Offer({ copy }: { copy: FoundCopy }): ReactElement {
  const words = useWords();
  const { t } = words;

  // It has no Undo, which would leave nothing once the copy is gone.
  async function restore(): Promise<void> {
    const reading = await readBackup(copy);
    if (reading.fault) return showToast(faultText(words, reading.fault).text);
    const losses = await reportOn(words, database.losses());
    const change = losses && restoringAll(reading.data, salvage(losses));
    if (!change || !(await save(words, change))) return;
    copy.remove();
    showToast(t("damage.restored"), false);
  }

  async function discard(): Promise<void> {
    const question = {
      title: t("secondCopy.discardTitle"),
      text: t("secondCopy.discardText"),
    };
    if (await confirm(t("common.discard"), question)) copy.remove();
  }

  return (
    <Notice
      severity="warning"
      title={t("secondCopy.title")}
      text={t("secondCopy.text")}
    >
      <Stack gap={8}>
        <ActionButton
          compact
          label={t("secondCopy.restore")}
          onPress={restore}
        />
        <ActionButton
          compact
          look="quiet"
          label={t("secondCopy.discard")}
          onPress={discard}
        />
      </Stack>
    </Notice>
  );
}

/** Stays until the user restores or discards the copy. */
export function SecondCopyNotice(): ReactElement | null {
  const copy = useFoundCopies((copies) => copies.at(-1));
  return copy ? <Offer copy={copy} /> : null;
}
