import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { QuietLink } from "components/buttons";
import { Reveal } from "components/page/Reveal";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import { problemsIn, type Finding, type LoadUse, type System } from "sizing";
import { usePalette } from "utils/theme";
import { LoadCard } from "./LoadCard";
import type { LoadRow } from "./loadRows";
import { SharedCableCard } from "./SharedCableCard";

interface LoadsRowProps {
  row: LoadRow;
  system: System;
  /** These two are a load's. */
  use: LoadUse | undefined;
  findings: readonly Finding[];
  hasLoads: boolean;
  isNew: boolean;
}

function Content({
  row,
  system,
  use,
  findings,
  hasLoads,
}: LoadsRowProps): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const borderColor = usePalette().line;
  switch (row.kind) {
    case "heading":
      return (
        <ThemedText
          look="heading"
          role="heading"
          aria-level={2}
          style={styles.apart}
        >
          {t(`loads.group.${row.group}`)}
        </ThemedText>
      );
    case "shared": {
      const { block, circuit } = row;
      return (
        <View style={block && styles.apart}>
          <SharedCableCard system={system} block={block} circuit={circuit} />
          {block && !circuit && hasLoads && (
            <QuietLink
              label={t("blockLoads.choose")}
              onPress={() =>
                navigation.navigate("BlockLoads", {
                  systemId: system.id,
                  id: block.id,
                })
              }
            />
          )}
        </View>
      );
    }
    case "load":
      return (
        <View style={row.isOnBlock && [styles.onBlock, { borderColor }]}>
          <LoadCard
            load={row.load}
            circuit={row.circuit}
            use={use}
            findings={findings}
            lengthUnit={system.lengthUnit}
          />
        </View>
      );
  }
}

/** Every evaluation makes new results, so a row compares what it shows of them. */
function shownOf({
  row,
  use,
  findings,
  hasLoads,
  isNew,
}: LoadsRowProps): string {
  const circuit = row.kind === "heading" ? null : row.circuit;
  const { chosenSize, fuseA, fuseCount, fuse, dropPct, run } = circuit ?? {};
  const problems = problemsIn([...findings, ...(circuit?.findings ?? [])]).map(
    ({ code }) => code,
  );
  return JSON.stringify([
    chosenSize?.id,
    fuseA,
    fuseCount,
    fuse,
    dropPct,
    run?.currentA,
    use,
    problems,
    hasLoads,
    isNew,
  ]);
}

const loadOf = ({ row }: LoadsRowProps): unknown =>
  row.kind === "load" && row.load;

export const LoadsRow = memo(
  function LoadsRow(props: LoadsRowProps): ReactElement {
    return (
      <Reveal isNew={props.isNew}>
        <Content {...props} />
      </Reveal>
    );
  },
  (was, now) =>
    was.system === now.system &&
    loadOf(was) === loadOf(now) &&
    shownOf(was) === shownOf(now),
);

const styles = StyleSheet.create({
  apart: { marginTop: 8 },
  // The line reaches up through the gap, so that a block's loads hang on one wire.
  onBlock: {
    marginTop: -12,
    paddingTop: 12,
    marginLeft: 8,
    paddingLeft: 8,
    borderLeftWidth: 3,
  },
});
