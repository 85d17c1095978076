import type { ReactElement } from "react";
import { ActionButton } from "components/buttons";
import { Notice } from "components/Notice";
import { useWords } from "i18n";
import { updateApp, useHasUpdate } from "./update";

/** It stands on the systems list, where a reload can lose no typing. */
export function UpdateNotice(): ReactElement | null {
  const { t } = useWords();
  return useHasUpdate() && updateApp ? (
    <Notice severity="note" text={t("update.ready")}>
      <ActionButton compact label={t("update.action")} onPress={updateApp} />
    </Notice>
  ) : null;
}
