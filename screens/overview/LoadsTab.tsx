import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { EmptyState } from "components/EmptyState";
import { Stack } from "components/layout";
import { FindingList } from "components/Notice";
import { pageStyles } from "components/page/Page";
import { Scroll } from "components/page/Scroll";
import { energyText, facts, useWords } from "i18n";
import { findingsAbout, type Load, type Plan } from "sizing";
import { evaluationOf } from "store";
import { CircuitCard } from "./CircuitCard";
import { EnergyCard } from "./EnergyCard";
import { MainCard } from "./MainCard";

export function LoadsTab({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { system, loads } = plan;
  const { circuits, main, energy, findings } = evaluationOf(plan);

  if (loads.length === 0) {
    return (
      <Scroll>
        <EmptyState
          small
          icon="other"
          title={t("loads.emptyTitle")}
          text={t("loads.emptyText")}
        />
      </Scroll>
    );
  }

  function renderLoad({
    item: load,
    index,
  }: {
    item: Load;
    index: number;
  }): ReactElement {
    const circuit = circuits[load.id];
    return (
      <CircuitCard
        title={load.name}
        detail={facts(
          circuit
            ? words.amps(circuit.run.currentA)
            : words.amount(load.powerW, "W"),
          circuit && words.length(load.lengthOneWayM, system.lengthUnit),
          t("units.perDay", { amount: energyText(words, energy.uses[index]) }),
          circuit?.run.isCritical && t("loadEditor.circuitOption.critical"),
          circuit && load.feed === "battery" && t("loadEditor.ownFeed"),
        )}
        circuit={circuit}
        findings={findingsAbout(findings, { kind: "load", id: load.id })}
        remark={circuit ? undefined : t("loads.viaInverter")}
        onPress={() =>
          navigation.navigate("LoadEditor", {
            systemId: system.id,
            id: load.id,
          })
        }
      />
    );
  }

  return (
    <FlatList
      data={loads}
      renderItem={renderLoad}
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={pageStyles.content}
      ListHeaderComponent={
        <Stack>
          <EnergyCard plan={plan} energy={energy} />
          <FindingList findings={findingsAbout(findings, { kind: "loads" })} />
          {main && <MainCard system={system} main={main} />}
        </Stack>
      }
    />
  );
}
