import type { ReactElement } from "react";
import { useWords } from "i18n";
import { database } from "store";
import { Message } from "./Message";
import { updateApp } from "./update";

export function LockedScreen({
  phase,
}: {
  phase: "unreadable" | "needsRestart" | "newer";
}): ReactElement {
  const { t } = useWords();
  const actions = {
    unreadable: { label: t("common.tryAgain"), onPress: database.open },
    needsRestart: null,
    newer: updateApp && { label: t("update.action"), onPress: updateApp },
  };
  return (
    <Message
      title={t(`storage.${phase}Title`)}
      text={t(`storage.${phase}Text`)}
      action={actions[phase]}
    />
  );
}
