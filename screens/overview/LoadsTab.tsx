import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { EmptyState } from "components/EmptyState";
import { useNewRowId } from "components/page/Reveal";
import { Scroll } from "components/page/Scroll";
import { useWords } from "i18n";
import { showRefusal } from "screens/editing/save";
import { FixableFindings } from "screens/fixes/FixableFindings";
import { useShownDay } from "screens/planner/shownDay";
import { findingsAbout, MAX_BLOCKS, type Plan } from "sizing";
import { evaluationOf } from "store";
import { EnergyCard } from "./EnergyCard";
import { loadGroupsOf } from "./rows";
import { RunList } from "./RunList";

export function LoadsTab({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { system, loads } = plan;
  const systemId = system.id;
  const evaluation = evaluationOf(plan);
  const day = useShownDay(plan);
  const newId = useNewRowId([...system.blocks, ...loads]);

  function addBlock(): void {
    if (system.blocks.length >= MAX_BLOCKS) showRefusal(words, "tooManyBlocks");
    else navigation.navigate("BlockEditor", { systemId });
  }

  return (
    <Scroll>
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
        findings={findingsAbout(evaluation.findings, { kind: "loads" })}
      />
      <RunList
        systemId={systemId}
        groups={loadGroupsOf({ words, plan, evaluation, day })}
        newId={newId}
      />
      <QuietLink label={t("loads.addBlock")} onPress={addBlock} />
    </Scroll>
  );
}
