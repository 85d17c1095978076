import { useState, type ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { CheckRow } from "components/CheckRow";
import { Hint, Stack } from "components/layout";
import { facts, feedName, useWords } from "i18n";
import { EditorPage } from "screens/editing/EditorPage";
import { useEditor } from "screens/editing/useEditor";
import { WithPlan } from "screens/editing/WithPlan";
import {
  advisedOutputA,
  feedOfLoad,
  lengthGainedM,
  nodeAt,
  suitsBlock,
  voltageAt,
  withBlock,
  withLoadsMoved,
  type Load,
  type Plan,
} from "sizing";
import { changePlan, evaluationOf } from "store";
import type { Routes, ScreenProps } from "types";

/** With a converter's output at what its loads need. */
function withOutputFitted(plan: Plan, blockId: string): Plan {
  const node = nodeAt(plan, blockId);
  if (node?.kind !== "block" || !node.cable.converter) return plan;
  const converter = { ...node.cable.converter, outputA: advisedOutputA(node) };
  return withBlock(plan, { ...node.cable, converter });
}

function BlockLoads({
  plan,
  id: blockId,
  fitsOutput,
}: Routes["BlockLoads"] & { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { id: systemId, lengthUnit, blocks } = plan.system;
  const block = blocks.find(({ id }) => id === blockId);
  const { circuits } = evaluationOf(plan);
  const loads = plan.loads.filter(
    ({ id, kind }) =>
      circuits[id] && feedOfLoad(plan, { feed: blockId, kind }) === blockId,
  );
  // Only what was ticked or unticked here is stored.
  const [moves, setMoves] = useState<Record<string, boolean>>({});
  const wasOn = ({ feed }: Load): boolean => feed === blockId;
  const isOn = (load: Load): boolean => moves[load.id] ?? wasOn(load);
  const editor = useEditor({
    isDirty: loads.some((load) => isOn(load) !== wasOn(load)),
    validate: () => true,
  });
  const voltage = voltageAt(plan, blockId);
  const small = loads.filter(
    (load) => load.feed === "bus" && !isOn(load) && suitsBlock(load, voltage),
  );

  function whereText(load: Load): string | false {
    if (isOn(load) === wasOn(load))
      return (
        !isOn(load) &&
        t("blockLoads.now", { feed: feedName(words, plan, load.feed) })
      );
    const to = isOn(load) ? blockId : (nodeAt(plan, blockId)?.feed ?? "bus");
    const gainedM = lengthGainedM(plan, load.feed, to);
    const newV = voltageAt(plan, to);
    return facts(
      !isOn(load) &&
        t("blockLoads.goesTo", { feed: feedName(words, plan, to) }),
      gainedM > 0 &&
        t("blockLoads.longer", { length: words.length(gainedM, lengthUnit) }),
      newV !== voltageAt(plan, load.feed) && words.volts(newV),
    );
  }

  function edit(stored: Plan): Plan {
    const moved = withLoadsMoved(stored, blockId, moves);
    return fitsOutput ? withOutputFitted(moved, blockId) : moved;
  }
  const edited = edit(plan);
  const shown = evaluationOf(edited).circuits;
  const outputA = edited.system.blocks.find(({ id }) => id === blockId)
    ?.converter?.outputA;

  return (
    <EditorPage
      title={
        block ? t("blockLoads.title", { name: block.name }) : t("common.gone")
      }
      onSave={block && (() => editor.submit(changePlan(systemId, edit)))}
    >
      <Hint>{t(loads.length > 0 ? "blockLoads.hint" : "blockLoads.none")}</Hint>
      {fitsOutput && outputA ? (
        <Hint>
          {t("blockLoads.outputFollows", { current: words.amps(outputA) })}
        </Hint>
      ) : null}
      <Stack gap={4}>
        {loads.map((load) => (
          <CheckRow
            key={load.id}
            title={load.name}
            detail={facts(
              words.amps(shown[load.id]?.run.currentA ?? null),
              whereText(load),
            )}
            isTicked={isOn(load)}
            onToggle={() => setMoves({ ...moves, [load.id]: !isOn(load) })}
          />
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
      {(plan) => <BlockLoads plan={plan} {...params} />}
    </WithPlan>
  );
}
