import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { EmptyState } from "components/EmptyState";
import { useNewRowId } from "components/page/Reveal";
import { Scroll } from "components/page/Scroll";
import { useWords } from "i18n";
import { showRefusal } from "screens/editing/save";
import { FixableFindings } from "screens/fixes/FixableFindings";
import { useShownDay } from "screens/planner/shownDay";
import { groupBy, findingsAbout, MAX_BLOCKS, type Plan } from "sizing";
import { evaluationOf } from "store";
import { EnergyCard } from "./EnergyCard";
import { loadRowsOf } from "./loadRows";
import { LoadsRow } from "./LoadsRow";

/** Fills a screen. The rest follows at once, where a virtual list would wait for idle time. */
const FIRST_ROWS = 6;

export function LoadsTab({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { system, loads } = plan;
  const systemId = system.id;
  const evaluation = evaluationOf(plan);
  const uses = new Map(
    useShownDay(plan).energy.uses.map((use) => [use.id, use]),
  );
  const findingsById = groupBy(
    evaluation.findings,
    ({ subject }) => subject.id ?? "",
  );
  const newId = useNewRowId([...system.blocks, ...loads]);
  const drawn = useDeferredValue(Infinity, FIRST_ROWS);

  function addBlock(): void {
    if (system.blocks.length >= MAX_BLOCKS) showRefusal(words, "tooManyBlocks");
    else navigation.navigate("BlockEditor", { systemId });
  }

  const rows =
    loads.length + system.blocks.length > 0 ? loadRowsOf(plan, evaluation) : [];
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
      {rows.slice(0, drawn).map((row) => (
        <LoadsRow
          key={row.key}
          row={row}
          system={system}
          use={uses.get(row.key)}
          findings={findingsById.get(row.key) ?? []}
          hasLoads={loads.length > 0}
          isNew={row.key === newId}
        />
      ))}
      <QuietLink label={t("loads.addBlock")} onPress={addBlock} />
    </Scroll>
  );
}
