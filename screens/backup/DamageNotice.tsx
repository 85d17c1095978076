import type { ReactElement } from "react";
import { ActionButton } from "components/buttons";
import { Stack } from "components/layout";
import { Notice } from "components/Notice";
import { confirm } from "components/page/messages";
import { sentences, useWords } from "i18n";
import { reportOn, save } from "screens/editing/save";
import { acceptAsComplete, database, isDamaged, useStore } from "store";
import { discardUnreadable } from "./discardUnreadable";
import { useOpenFile } from "./openFile";
import { datedName, handOver } from "./saveFile";

function Damage(): ReactElement {
  const words = useWords();
  const { t } = words;
  const damaged = useStore((state) => state.damaged);
  const systems = useStore((state) => state.data.systems);
  const restore = useOpenFile(true);
  const count = systems.filter(({ incomplete }) => incomplete).length;
  const hasText = damaged.length > 0;
  const discardLabel = t(hasText ? "common.discard" : "damage.accept");

  async function discard(lead?: string): Promise<void> {
    const question = {
      title: t(hasText ? "damage.discardTitle" : "damage.acceptTitle"),
      text: sentences(
        lead,
        hasText && t("damage.discardText"),
        count > 0 && t("damage.acceptText"),
      ),
    };
    if (!(await confirm(discardLabel, question))) return;
    if (await discardUnreadable(words)) await save(words, acceptAsComplete);
  }

  async function saveText(): Promise<void> {
    const losses = await reportOn(words, database.losses());
    if (!losses) return;
    const text = losses
      .flatMap((loss) =>
        loss.text === null ? [] : `${loss.key}\n${loss.text}\n`,
      )
      .join("\n");
    const name = datedName(t("damage.fileName"), "txt");
    if (await handOver(words, { name, mimeType: "text/plain", text }))
      await discard(t("damage.checkFile"));
  }

  const parts = damaged.map((part) => t(`storage.parts.${part}`)).join(", ");
  return (
    <Notice
      severity="warning"
      title={t("storage.damagedTitle")}
      text={sentences(
        count > 0 && t("damage.affected", { count }),
        hasText && t("damage.kept", { parts }),
      )}
    >
      <Stack gap={8}>
        <ActionButton compact label={t("damage.restore")} onPress={restore} />
        {hasText && (
          <ActionButton
            compact
            look="quiet"
            label={t("damage.saveText")}
            onPress={saveText}
          />
        )}
        <ActionButton
          compact
          look="quiet"
          label={discardLabel}
          onPress={() => discard()}
        />
      </Stack>
    </Notice>
  );
}

/** Stays until the user restores a backup or discards what could not be read. */
export function DamageNotice(): ReactElement | null {
  return useStore(isDamaged) ? <Damage /> : null;
}
