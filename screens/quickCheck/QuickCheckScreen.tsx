import type { ReactElement } from "react";
import { Hint } from "components/layout";
import { useWords } from "i18n";
import { answerOf } from "screens/cable/CableAnswer";
import { CableFields } from "screens/cable/CableFields";
import { CableMore } from "screens/cable/CableMore";
import { StandardChoice, VoltageChoice } from "screens/editing/choices";
import { DraftFindings } from "screens/editing/DraftFindings";
import { EditorPage } from "screens/editing/EditorPage";
import type { RowKind } from "screens/editing/rowKind";
import { useDraft } from "screens/editing/useDraft";
import { useNewSystem } from "screens/editing/useNewSystem";
import { AmountFields } from "screens/loadEditor/DrawFields";
import { reasonText } from "screens/loadEditor/loadFields";
import { LOAD } from "screens/loadEditor/loadKind";
import {
  emptyPlan,
  newLoad,
  type LoadValues,
} from "screens/loadEditor/loadValues";
import { useRareFields } from "screens/loadEditor/RareFields";
import type { CircuitResult, Load } from "sizing";
import { useAddToSystem } from "./useAddToSystem";

const RARE_FIELDS = ["kind", "peak", "makerFuseA", "circuitType"] as const;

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
  // No cable comes before this one, so no length is still to be given.
  const plan = emptyPlan({
    ...system,
    main: { ...system.main, lengthOneWayM: 0 },
  });
  const draft = useDraft(LONE_LOAD, plan, {}, () =>
    newLoad(plan, t("systems.quickCheck")),
  );
  const addToSystem = useAddToSystem(system);
  const rare = useRareFields({ draft, fields: RARE_FIELDS, onlyWired: true });

  const { form } = draft;
  const sized = draft.circuitOf({ kind: "load", id: form.values.id });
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
        addToSystem({ ...form.changes, amountUnit: form.values.amountUnit })
      }
    >
      <VoltageChoice
        value={system.voltage}
        onChange={(voltage) => setSystem({ ...system, voltage })}
      />
      <AmountFields draft={draft} />
      <CableFields cable={cable} hint={t("loadEditor.lengthHint")} />
      <DraftFindings draft={draft} findings={circuit?.findings ?? null} />
      {rare.forward}
      <CableMore cable={cable} hint={t("quickCheck.moreHint")}>
        {rare.folded}
        <StandardChoice
          value={system.wireStandard}
          onChange={(wireStandard) => setSystem({ ...system, wireStandard })}
        />
      </CableMore>
      {circuit && <Hint>{t("quickCheck.behindMainFuse")}</Hint>}
    </EditorPage>
  );
}
