import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { IconButton, ActionButton, QuietLink } from "components/buttons";
import { EmptyState } from "components/EmptyState";
import { Line, Stack } from "components/layout";
import { Page } from "components/page/Page";
import { Scroll } from "components/page/Scroll";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import { UpdateNotice } from "screens/app/UpdateNotice";
import { DamageNotice } from "screens/backup/DamageNotice";
import { useOpenFile } from "screens/backup/openFile";
import { SecondCopyNotice } from "screens/backup/SecondCopyNotice";
import { save } from "screens/editing/save";
import { addPlan, exampleVan, useSettings, useStore } from "store";
import type { ScreenProps } from "types";
import { useStableCallback } from "utils/useStableCallback";
import { SystemList } from "./SystemList";

const ROOMY_FROM_HEIGHT = 700;

export function SystemsScreen({
  navigation,
}: ScreenProps<"Systems">): ReactElement {
  const words = useWords();
  const { t } = words;
  const { height } = useWindowDimensions();
  const settings = useSettings();
  // Only the ids, since every edit gives its system a new date.
  const systemIds = useStore(
    useShallow(({ data }) => data.systems.map(({ id }) => id)),
  );
  const openFile = useOpenFile();
  const openSystem = useStableCallback((systemId: string) =>
    navigation.navigate("Overview", { systemId }),
  );
  const create = (): void => navigation.navigate("SystemEditor");

  async function openExample(): Promise<void> {
    const plan = exampleVan((part) => t(`example.${part}`), settings);
    if (await save(words, addPlan(plan)))
      navigation.navigate("Overview", { systemId: plan.system.id });
  }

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
  const quickCheck = (
    <ActionButton
      compact
      look="quiet"
      label={t("systems.quickCheck")}
      onPress={() => navigation.navigate("QuickCheck")}
    />
  );
  const fileHint = (
    <ThemedText look="caption" tone="muted" centred>
      {t("backup.saveFirst")}
    </ThemedText>
  );
  const start = (
    <>
      <Stack gap={8}>
        <ActionButton label={t("systems.create")} onPress={create} />
        {quickCheck}
      </Stack>
      <Line gap={0} style={styles.links}>
        <QuietLink label={t("systems.example")} onPress={openExample} />
        <QuietLink label={t("backup.open")} onPress={openFile} />
      </Line>
      {fileHint}
    </>
  );

  return (
    <Page
      title={t("systems.title")}
      actions={actions}
      footer={systemIds.length > 0 ? quickCheck : start}
    >
      <Scroll>
        <SecondCopyNotice />
        <UpdateNotice />
        <DamageNotice />
        {systemIds.length > 0 ? (
          <>
            <SystemList
              systemIds={systemIds}
              onAdd={create}
              onOpen={openSystem}
            />
            <QuietLink label={t("backup.open")} onPress={openFile} />
            {fileHint}
          </>
        ) : (
          <EmptyState
            icon="bolt"
            small={height < ROOMY_FROM_HEIGHT}
            title={t("systems.emptyTitle")}
            text={t("systems.emptyText")}
          />
        )}
      </Scroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: "wrap", justifyContent: "center" },
});
