import type { ReactElement } from "react";
import { IconButton, Pill, QuietLink } from "components/buttons";
import { EmptyState } from "components/EmptyState";
import { Notice } from "components/Notice";
import { Page } from "components/page/Page";
import { Scroll } from "components/page/Scroll";
import { useWords } from "i18n";
import { save } from "screens/editing/save";
import { addPlan, exampleVan, useSettings, useStore } from "store";
import type { ScreenProps } from "types";
import { useStableCallback } from "utils/useStableCallback";
import { SystemList } from "./SystemList";

export function SystemsScreen({
  navigation,
}: ScreenProps<"Systems">): ReactElement {
  const words = useWords();
  const { t } = words;
  const settings = useSettings();
  const systems = useStore((state) => state.data.systems);
  const damaged = useStore((state) => state.damaged);
  const openSystem = useStableCallback((systemId: string) =>
    navigation.navigate("Overview", { systemId }),
  );
  const create = (): void => navigation.navigate("SystemEditor");

  async function openExample(): Promise<void> {
    const plan = exampleVan((part) => t(`example.${part}`), settings);
    if (await save(words, addPlan(plan)))
      navigation.navigate("Overview", { systemId: plan.system.id });
  }

  const damage =
    damaged.length > 0 ? (
      <Notice
        severity="warning"
        title={t("storage.damagedTitle")}
        text={t("storage.damagedText", {
          parts: damaged.map((part) => t(`storage.parts.${part}`)).join(", "),
        })}
      />
    ) : null;
  const actions = (
    <>
      <IconButton
        icon="library"
        label={t("library.title")}
        onPress={() => navigation.navigate("Library")}
      />
      <IconButton
        icon="settings"
        label={t("settings.title")}
        onPress={() => navigation.navigate("Settings")}
      />
    </>
  );
  const start = (
    <>
      <Pill label={t("systems.create")} onPress={create} />
      <QuietLink label={t("systems.example")} onPress={openExample} />
    </>
  );

  return (
    <Page
      title={t("systems.title")}
      actions={actions}
      footer={systems.length === 0 && start}
    >
      <Scroll>
        {damage}
        {systems.length > 0 ? (
          <SystemList systems={systems} onAdd={create} onOpen={openSystem} />
        ) : (
          <EmptyState
            icon="bolt"
            title={t("systems.emptyTitle")}
            text={t("systems.emptyText")}
          />
        )}
      </Scroll>
    </Page>
  );
}
