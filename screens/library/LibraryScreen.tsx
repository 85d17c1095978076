import type { ReactElement } from "react";
import { ask } from "components/page/messages";
import { Page } from "components/page/Page";
import { showToast } from "components/page/toast";
import { useWords } from "i18n";
import { CATEGORIES, hasCircuit, type Component } from "sizing";
import { useStore } from "store";
import type { ScreenProps } from "types";
import { ComponentList } from "./ComponentList";

/** Asks only where there is a choice. */
async function chooseAmong(
  records: readonly { id: string; name: string }[],
  title: string,
  none: string,
): Promise<string | null> {
  if (records.length === 0) showToast(none, false);
  if (records.length <= 1) return records[0]?.id ?? null;
  return ask({
    title,
    answers: records.map(({ id, name }) => ({ label: name, value: id })),
  });
}

export function LibraryScreen({
  route,
  navigation,
}: ScreenProps<"Library">): ReactElement {
  const { t } = useWords();
  const { systems, loads } = useStore((state) => state.data);

  // The component opens in an editor, where its findings show before anything is saved.
  async function attach({
    id: componentId,
    category,
  }: Component): Promise<void> {
    const systemId =
      route.params?.systemId ??
      (await chooseAmong(
        systems,
        t("library.chooseSystem"),
        t("library.noSystem"),
      ));
    if (!systemId) return;
    if (category === "battery")
      return navigation.navigate("BatteryEditor", { systemId, componentId });
    if (category === "charger")
      return navigation.navigate("ChargerEditor", { systemId, componentId });

    const wired = loads.filter(
      (load) => load.systemId === systemId && hasCircuit(load),
    );
    const id = await chooseAmong(
      wired,
      t("library.chooseLoad"),
      t("library.noLoad"),
    );
    if (id) navigation.navigate("LoadEditor", { systemId, id, componentId });
  }

  return (
    <Page title={t("library.title")} onBack={navigation.goBack}>
      <ComponentList
        categories={CATEGORIES}
        useLabel={t("library.use")}
        onUse={attach}
      />
    </Page>
  );
}
