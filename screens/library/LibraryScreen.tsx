import type { ReactElement } from "react";
import { ask, type Answer } from "components/page/messages";
import { Page } from "components/page/Page";
import { showToast } from "components/page/toast";
import { subjectName, useWords, type Words } from "i18n";
import { openEditor } from "screens/overview/openEditor";
import {
  CATEGORIES,
  networkOf,
  type CableSubject,
  type Component,
  type Plan,
} from "sizing";
import { useStore } from "store";
import { planIn } from "store/plans";
import type { ScreenProps } from "types";
import { ComponentList } from "./ComponentList";

/** Asks only where there is a choice. */
async function chooseAmong<Value>(
  answers: Answer<Value>[],
  title: string,
  none: string,
): Promise<Value | null> {
  if (answers.length === 0) showToast(none, false);
  if (answers.length <= 1) return answers[0]?.value ?? null;
  return ask({ title, answers });
}

/** An array's cable has no fuse, and is a solar cable, which the library lacks. */
function cablesOf(words: Words, plan: Plan): Answer<CableSubject>[] {
  return networkOf(plan)
    .nodes.filter(({ hasCable, kind }) => hasCable && kind !== "array")
    .map(({ subject, number }) => ({
      label: `${number}. ${subjectName(words, plan, subject)}`,
      value: subject,
    }));
}

export function LibraryScreen({
  route,
  navigation,
}: ScreenProps<"Library">): ReactElement {
  const words = useWords();
  const { t } = words;
  const data = useStore((state) => state.data);

  // The component opens in an editor, where its findings show before anything is saved.
  async function attach({
    id: componentId,
    category,
  }: Component): Promise<void> {
    const systemId =
      route.params?.systemId ??
      (await chooseAmong(
        data.systems.map(({ id, name }) => ({ label: name, value: id })),
        t("library.chooseSystem"),
        t("library.noSystem"),
      ));
    if (!systemId) return;
    if (category === "battery")
      return navigation.navigate("BatteryEditor", { systemId, componentId });
    if (category === "charger")
      return navigation.navigate("ChargerEditor", { systemId, componentId });

    const plan = planIn(data, systemId);
    const subject = await chooseAmong(
      plan ? cablesOf(words, plan) : [],
      t("library.chooseCable"),
      t("library.noLoad"),
    );
    if (subject) openEditor(navigation, systemId, subject, componentId);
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
