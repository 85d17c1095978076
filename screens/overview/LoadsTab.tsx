import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { EmptyState } from "components/EmptyState";
import { useWords } from "i18n";
import { showRefusal } from "screens/editing/save";
import { FixableFindings } from "screens/fixes/FixableFindings";
import { findingsAbout, MAX_BLOCKS, type Plan } from "sizing";
import { evaluationOf } from "store";
import { EnergyCard } from "./EnergyCard";
import { loadPlacesOf } from "./places";
import { RunList } from "./RunList";

export function LoadsTab({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { system, loads } = plan;
  const systemId = system.id;

  function addBlock(): void {
    if (system.blocks.length >= MAX_BLOCKS) showRefusal(words, "tooManyBlocks");
    else navigation.navigate("BlockEditor", { systemId });
  }

  return (
    <RunList
      plan={plan}
      places={loadPlacesOf(plan)}
      records={[...system.blocks, ...loads]}
      header={
        <>
          {loads.length > 0 ? (
            <EnergyCard plan={plan} />
          ) : (
            <EmptyState
              small
              icon="other"
              title={t("loads.emptyTitle")}
              text={t("loads.emptyText")}
            />
          )}
          <FixableFindings
            plan={plan}
            findings={findingsAbout(evaluationOf(plan).findings, {
              kind: "loads",
            })}
          />
        </>
      }
      footer={<QuietLink label={t("loads.addBlock")} onPress={addBlock} />}
    />
  );
}
