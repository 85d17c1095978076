import { useState, type ReactElement } from "react";
import { NumberField } from "components/form/NumberField";
import { useForm } from "components/form/useForm";
import { Hint } from "components/layout";
import { FindingList } from "components/Notice";
import { useWords } from "i18n";
import { findingsAbout, RANGES, type Plan } from "sizing";
import { editSystem, evaluationOf, planAfter } from "store";
import type { ScreenProps } from "types";
import { CircuitAnswer } from "./cable/CircuitAnswer";
import { EditorPage } from "./editing/EditorPage";
import { SurroundingsFields } from "./cable/SurroundingsFields";
import { useEditor } from "./editing/useEditor";
import { WithPlan } from "./editing/WithPlan";
import { WorkingSheet } from "./cable/WorkingSheet";

function MainCableEditor({ plan }: { plan: Plan }): ReactElement {
  const { t } = useWords();
  const { id, main, lengthUnit } = plan.system;
  const form = useForm(main, () => ({
    lengthOneWayM: { range: RANGES.lengthM, unit: lengthUnit, optional: true },
  }));
  const editor = useEditor(form);
  const [showsWorking, setShowsWorking] = useState(false);

  const change = editSystem(id, { main: form.values });
  const circuit = form.isValid()
    ? evaluationOf(planAfter(plan, change)).main
    : null;
  const sheet = showsWorking && circuit && (
    <WorkingSheet
      circuit={circuit}
      lengthUnit={lengthUnit}
      onClose={() => setShowsWorking(false)}
    />
  );

  return (
    <EditorPage
      title={t("mainCable.title")}
      answer={
        <CircuitAnswer
          circuit={circuit}
          reason={t(form.isValid() ? "mainCable.none" : "input.checkFields")}
          onShowWorking={() => setShowsWorking(true)}
        />
      }
      sheet={sheet || undefined}
      refusals={form.refusals}
      onSave={() => editor.submit(change)}
    >
      <NumberField
        label={t("cable.length")}
        hint={t("mainCable.lengthHint")}
        {...form.number("lengthOneWayM")}
      />
      <SurroundingsFields
        routing={form.values.routing}
        engineSpace={form.values.engineSpace}
        onChange={form.set}
      />
      <FindingList
        findings={findingsAbout(circuit?.findings ?? [], { kind: "main" })}
      />
      <Hint>{t("working.atBattery")}</Hint>
    </EditorPage>
  );
}

export function MainCableScreen({
  route,
}: ScreenProps<"MainCable">): ReactElement {
  return (
    <WithPlan systemId={route.params.systemId}>
      {(plan) => <MainCableEditor plan={plan} />}
    </WithPlan>
  );
}
