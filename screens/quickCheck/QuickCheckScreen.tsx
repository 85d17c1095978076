import type { ReactElement } from "react";
import { Hint } from "components/layout";
import { facts, useWords } from "i18n";
import { answerOf } from "screens/cable/CableAnswer";
import { CableFields } from "screens/cable/CableFields";
import { CableMore } from "screens/cable/CableMore";
import { StandardChoice, VoltageChoice } from "screens/editing/choices";
import { DraftFindings } from "screens/editing/DraftFindings";
import { EditorPage } from "screens/editing/EditorPage";
import type { RowKind } from "screens/editing/rowKind";
import { useDraft } from "screens/editing/useDraft";
import { AmountFields } from "screens/loadEditor/AmountFields";
import {
  CircuitTypeChoice,
  KindChoice,
  reasonText,
  StartUpFields,
} from "screens/loadEditor/loadFields";
import {
  LOAD,
  newLoad,
  powerIn,
  type LoadValues,
} from "screens/loadEditor/loadKind";
import type { CircuitResult, Load, Plan } from "sizing";
import { useAddToSystem } from "./useAddToSystem";
import { useNewSystem } from "screens/editing/useNewSystem";

const KINDS = ["dc", "motor", "inverter"] as const;

/** With no bank to say what a fuse at the battery must break, the wire hangs on the bus. */
const LONE_LOAD: RowKind<Load, LoadValues> = {
  ...LOAD,
  rowOf: (values, plan) => LOAD.rowOf({ ...values, feed: "bus" }, plan),
};

function withoutMainCable(circuit: CircuitResult): CircuitResult {
  const { findings } = circuit;
  return {
    ...circuit,
    findings: findings.filter(({ code }) => code !== "mainBelowBranch"),
  };
}

/** One wire with no system. It is worked out in a scratch one, which is stored only if the user adds it. */
export function QuickCheckScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const [system, setSystem] = useNewSystem();
  const plan: Plan = { system, loads: [], batteries: [], chargers: [] };
  const draft = useDraft(LONE_LOAD, plan, {}, () =>
    newLoad(plan, t("systems.quickCheck")),
  );
  const addToSystem = useAddToSystem(plan);

  const { form } = draft;
  const { id, kind, circuitType, peakW, makerFuseA, amountUnit } = form.values;
  const sized = draft.answer(({ circuits }) => circuits[id]);
  const circuit = sized ? withoutMainCable(sized) : null;
  const cable = { draft, fields: form, circuit };

  return (
    <EditorPage
      {...answerOf(words, cable, reasonText(words, form.values))}
      title={t("systems.quickCheck")}
      sheet={draft.sheet}
      refusals={form.refusals}
      saveLabel={t("quickCheck.add")}
      saveLook="outlined"
      onSave={() =>
        form.validate() &&
        addToSystem({ ...form.changes, amountUnit }, powerIn(form.values, plan))
      }
    >
      <VoltageChoice
        value={system.voltage}
        onChange={(voltage) => setSystem({ ...system, voltage })}
      />
      <AmountFields draft={draft} />
      <CableFields cable={cable} hint={t("loadEditor.lengthHint")} />
      <DraftFindings draft={draft} findings={circuit?.findings ?? null} />
      <CableMore
        cable={cable}
        hint={t("quickCheck.moreHint")}
        mustOpen={!form.isValid("peakW", "makerFuseA")}
        summary={facts(
          kind !== "dc" && t(`loadEditor.kindOption.${kind}`),
          kind !== "inverter" &&
            peakW !== null &&
            `${t("loadEditor.startUp")} ${words.amount(peakW, "W")}`,
          makerFuseA !== null &&
            `${t("loadEditor.makerFuse")} ${words.amps(makerFuseA)}`,
          circuitType === "critical" && t("loadEditor.circuitOption.critical"),
        )}
      >
        <KindChoice form={form} kinds={KINDS} />
        <StartUpFields form={form} />
        <CircuitTypeChoice form={form} />
        <StandardChoice
          value={system.wireStandard}
          onChange={(wireStandard) => setSystem({ ...system, wireStandard })}
        />
      </CableMore>
      {circuit && <Hint>{t("quickCheck.behindMainFuse")}</Hint>}
    </EditorPage>
  );
}
