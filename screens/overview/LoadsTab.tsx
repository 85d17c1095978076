import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { QuietLink } from "components/buttons";
import { EmptyState } from "components/EmptyState";
import { Stack } from "components/layout";
import { Reveal, useNewRowId } from "components/page/Reveal";
import { Scroll } from "components/page/Scroll";
import { Type } from "components/Type";
import { useWords } from "i18n";
import { showRefusal } from "screens/editing/save";
import { FixableFindings } from "screens/fixes/FixableFindings";
import { useShownDay } from "screens/planner/shownDay";
import { groupBy, findingsAbout, MAX_BLOCKS, type Plan } from "sizing";
import { evaluationOf } from "store";
import { usePalette } from "utils/theme";
import { EnergyCard } from "./EnergyCard";
import { LoadCard } from "./LoadCard";
import { loadRowsOf, type LoadRow } from "./loadRows";
import { SharedCableCard } from "./SharedCableCard";

/** Fills a screen. The rest follows at once, where a virtual list would wait for idle time. */
const FIRST_ROWS = 6;

export function LoadsTab({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { line: borderColor } = usePalette();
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

  function draw(row: LoadRow): ReactElement {
    if (row.kind === "heading")
      return (
        <Type
          look="heading"
          role="heading"
          aria-level={2}
          style={styles.heading}
        >
          {t(`loads.group.${row.group}`)}
        </Type>
      );
    if (row.kind === "shared") {
      const { block, circuit } = row;
      return (
        <Stack gap={0} style={block && styles.heading}>
          <SharedCableCard system={system} block={block} circuit={circuit} />
          {block && !circuit && loads.length > 0 && (
            <QuietLink
              label={t("blockLoads.choose")}
              onPress={() =>
                navigation.navigate("BlockLoads", { systemId, id: block.id })
              }
            />
          )}
        </Stack>
      );
    }
    const { load, circuit, isOnBlock } = row;
    return (
      <View style={isOnBlock && [styles.onBlock, { borderColor }]}>
        <LoadCard
          load={load}
          circuit={circuit}
          use={uses.get(load.id)}
          findings={findingsById.get(load.id) ?? []}
          lengthUnit={system.lengthUnit}
        />
      </View>
    );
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
        <Reveal key={row.key} isNew={row.key === newId}>
          {draw(row)}
        </Reveal>
      ))}
      <QuietLink label={t("loads.addBlock")} onPress={addBlock} />
    </Scroll>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8 },
  // The line reaches up through the gap, so that a block's loads hang on one wire.
  onBlock: {
    marginTop: -12,
    paddingTop: 12,
    marginLeft: 8,
    paddingLeft: 8,
    borderLeftWidth: 3,
  },
});
