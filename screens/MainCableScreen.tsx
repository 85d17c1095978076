import type { ReactElement } from "react";
import { Hint } from "components/layout";
import { useWords } from "i18n";
import type { Cable, Plan } from "sizing";
import type { ScreenProps } from "types";
import { answerOf } from "./cable/CableAnswer";
import { CableFields } from "./cable/CableFields";
import { cableFieldsOf, cableRules } from "./cable/cableForm";
import { CableMore } from "./cable/CableMore";
import { DraftFindings } from "./editing/DraftFindings";
import { EditorPage } from "./editing/EditorPage";
import type { RowKind } from "./editing/rowKind";
import { useRowEditor } from "./editing/useRowEditor";
import { WithPlan } from "./editing/WithPlan";

/** It has no id of its own, and goes by its system's. */
type MainValues = Cable & { id: string };

const mainOf = ({ system: { id, main } }: Plan): MainValues => ({
  ...main,
  id,
});

const MAIN: RowKind<MainValues> = {
  find: mainOf,
  put: (plan, { id: _id, ...main }) => ({
    ...plan,
    system: { ...plan.system, main },
  }),
  valuesOf: (row) => row,
  rowOf: (values) => values,
  rulesOf: (_values, plan) => cableRules(plan),
  fieldsOf: cableFieldsOf,
};

function MainCableEditor({
  plan,
  componentId,
}: {
  plan: Plan;
  componentId?: string;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const editor = useRowEditor(MAIN, plan, { componentId }, () => mainOf(plan));
  const { form, offered } = editor;
  const circuit = editor.circuitOf({ kind: "main" });
  const cable = { draft: editor, fields: form, circuit, offered };
  const reason = t(form.isValid() ? "mainCable.none" : "input.checkFields");

  return (
    <EditorPage
      {...editor.page}
      {...answerOf(words, cable, reason)}
      title={t("mainCable.title")}
    >
      <CableFields cable={cable} hint={t("mainCable.lengthHint")} />
      <DraftFindings draft={editor} findings={circuit?.findings ?? null} />
      <Hint>{t("working.atBattery")}</Hint>
      <CableMore cable={cable} fuse="ownFuse" />
    </EditorPage>
  );
}

export function MainCableScreen({
  route,
}: ScreenProps<"MainCable">): ReactElement {
  return (
    <WithPlan systemId={route.params.systemId}>
      {(plan) => (
        <MainCableEditor plan={plan} componentId={route.params.componentId} />
      )}
    </WithPlan>
  );
}
