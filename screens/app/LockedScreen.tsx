import type { ReactElement } from "react";
import { useWords } from "i18n";
import { database } from "store";
import { Message } from "./Message";

export function LockedScreen({
  phase,
}: {
  phase: "unreadable" | "needsRestart" | "newer";
}): ReactElement {
  const { t } = useWords();
  return (
    <Message
      title={t(`storage.${phase}Title`)}
      text={t(`storage.${phase}Text`)}
      action={
        phase === "unreadable"
          ? { label: t("common.tryAgain"), onPress: database.open }
          : undefined
      }
    />
  );
}
