import { useState, type ReactElement } from "react";
import { IconButton, ActionButton } from "components/buttons";
import { Stack } from "components/layout";
import { FindingLine } from "components/Notice";
import { Page, pageStyles } from "components/page/Page";
import { Segments } from "components/Segments";
import { useWords } from "i18n";
import { showRefusal } from "screens/editing/save";
import { WithPlan } from "screens/editing/WithPlan";
import { findingsAbout, MAX_CHARGERS, MAX_LOADS, type Plan } from "sizing";
import { evaluationOf } from "store";
import type { ScreenProps } from "types";
import { BatteriesTab } from "screens/planner/BatteriesTab";
import { ExportButtons } from "screens/preview/ExportButtons";
import { ChargersTab } from "./ChargersTab";
import { LoadsTab } from "./LoadsTab";
import { SummaryTab } from "./SummaryTab";
import { TABS, type Tab } from "./tabs";

type Props = ScreenProps<"Overview">;

function Overview({
  plan,
  navigation,
}: Pick<Props, "navigation"> & { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const [tab, setTab] = useState<Tab>("loads");
  const { id: systemId, name } = plan.system;

  function addLoad(): void {
    if (plan.loads.length >= MAX_LOADS) showRefusal(words, "tooManyLoads");
    else navigation.navigate("LoadEditor", { systemId });
  }

  function addCharger(): void {
    if (plan.chargers.length >= MAX_CHARGERS)
      showRefusal(words, "tooManyChargers");
    else navigation.navigate("ChargerEditor", { systemId });
  }

  const actions = (
    <>
      <IconButton
        icon="library"
        label={t("library.title")}
        onPress={() => navigation.navigate("Library", { systemId })}
      />
      <IconButton
        icon="edit"
        label={t("systemEditor.editTitle")}
        onPress={() => navigation.navigate("SystemEditor", { systemId })}
      />
    </>
  );
  const footer =
    (tab === "loads" && (
      <ActionButton label={t("loads.add")} onPress={addLoad} />
    )) ||
    (tab === "chargers" && (
      <ActionButton label={t("chargers.add")} onPress={addCharger} />
    )) ||
    (tab === "summary" && <ExportButtons plan={plan} kind="report" />);

  return (
    <Page
      title={name}
      onBack={navigation.goBack}
      actions={actions}
      footer={footer}
    >
      <Stack gap={8} style={pageStyles.pinned}>
        <FindingLine
          findings={findingsAbout(evaluationOf(plan).findings, {
            kind: "system",
          })}
        />
        <Segments
          asTabs
          label={name}
          options={TABS}
          labelOf={(option) => t(`overview.tabs.${option}`)}
          value={tab}
          onChange={setTab}
        />
      </Stack>
      {tab === "loads" && <LoadsTab plan={plan} />}
      {tab === "batteries" && <BatteriesTab stored={plan} />}
      {tab === "chargers" && <ChargersTab plan={plan} />}
      {tab === "summary" && <SummaryTab plan={plan} onOpenTab={setTab} />}
    </Page>
  );
}

export function OverviewScreen({ route, navigation }: Props): ReactElement {
  return (
    <WithPlan urgent systemId={route.params.systemId}>
      {(plan) => <Overview plan={plan} navigation={navigation} />}
    </WithPlan>
  );
}
