import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { QuietLink } from "components/buttons";
import { Icon } from "components/Icon";
import { Hint, Stack } from "components/layout";
import { Row } from "components/Row";
import { Touchable } from "components/Touchable";
import { facts, feedName, useWords } from "i18n";
import { EditorPage } from "screens/editing/EditorPage";
import { useEditor } from "screens/editing/useEditor";
import { WithPlan } from "screens/editing/WithPlan";
import { suitsBlock, withLoadsMoved, type Load, type Plan } from "sizing";
import { changePlan, evaluationOf } from "store";
import type { ScreenProps } from "types";

function BlockLoads({
  plan,
  blockId,
}: {
  plan: Plan;
  blockId: string;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { id: systemId, voltage, blocks } = plan.system;
  const block = blocks.find(({ id }) => id === blockId);
  const { circuits } = evaluationOf(plan);
  const loads = plan.loads.filter(({ id }) => circuits[id]);
  // Only what was ticked or unticked here is stored.
  const [moves, setMoves] = useState<Record<string, boolean>>({});
  const wasOn = ({ feed }: Load): boolean => feed === blockId;
  const isOn = (load: Load): boolean => moves[load.id] ?? wasOn(load);
  const editor = useEditor({
    isDirty: loads.some((load) => isOn(load) !== wasOn(load)),
    validate: () => true,
  });
  const small = loads.filter(
    (load) => load.feed === "bus" && !isOn(load) && suitsBlock(load, voltage),
  );

  function whereText(load: Load): string | false {
    if (isOn(load)) return false;
    return wasOn(load)
      ? t("blockLoads.goesTo", {
          feed: feedName(words, plan, block?.feed ?? "bus"),
        })
      : t("blockLoads.now", { feed: feedName(words, plan, load.feed) });
  }

  return (
    <EditorPage
      title={
        block ? t("blockLoads.title", { name: block.name }) : t("common.gone")
      }
      onSave={
        block &&
        (() =>
          editor.submit(
            changePlan(systemId, (stored) =>
              withLoadsMoved(stored, blockId, moves),
            ),
          ))
      }
    >
      <Hint>{t(loads.length > 0 ? "blockLoads.hint" : "blockLoads.none")}</Hint>
      <Stack gap={4}>
        {loads.map((load) => (
          <Touchable
            key={load.id}
            role="checkbox"
            aria-checked={isOn(load)}
            onPress={() => setMoves({ ...moves, [load.id]: !isOn(load) })}
            style={styles.row}
          >
            <Row
              title={load.name}
              detail={facts(
                words.amps(circuits[load.id]?.run.currentA ?? null),
                whereText(load),
              )}
              end={
                <Icon
                  name={isOn(load) ? "checked" : "unchecked"}
                  tone={isOn(load) ? "accent" : "muted"}
                />
              }
            />
          </Touchable>
        ))}
      </Stack>
      {small.length > 1 && (
        <QuietLink
          label={t("blockLoads.allSmall")}
          onPress={() =>
            setMoves({
              ...moves,
              ...Object.fromEntries(small.map(({ id }) => [id, true])),
            })
          }
        />
      )}
    </EditorPage>
  );
}

export function BlockLoadsScreen({
  route: { params },
}: ScreenProps<"BlockLoads">): ReactElement {
  return (
    <WithPlan systemId={params.systemId}>
      {(plan) => <BlockLoads plan={plan} blockId={params.id} />}
    </WithPlan>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center", paddingVertical: 6 },
});
