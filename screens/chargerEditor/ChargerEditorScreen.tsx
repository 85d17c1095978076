import type { ReactElement } from "react";
import { findComponent } from "catalog";
import { QuietLink } from "components/buttons";
import { FieldPair, NumberField } from "components/form/NumberField";
import { Hint, Stack } from "components/layout";
import { Choice } from "components/Segments";
import { Toggle } from "components/Toggle";
import { chargerName, useWords } from "i18n";
import { briefText } from "screens/cable/answerTexts";
import { CableFields } from "screens/cable/CableFields";
import { CableMore } from "screens/cable/CableMore";
import { FeedChoice } from "screens/cable/FeedChoice";
import { DraftFindings } from "screens/editing/DraftFindings";
import { EditorPage } from "screens/editing/EditorPage";
import { HoursFields } from "screens/editing/HoursFields";
import { useRowEditor } from "screens/editing/useRowEditor";
import { WithPlan } from "screens/editing/WithPlan";
import { ComponentField } from "screens/library/ComponentField";
import {
  CHARGER_TYPES,
  feedOfCharger,
  feedsFor,
  findingsAbout,
  hasLead,
  type Component,
  type Plan,
} from "sizing";
import type { Routes, ScreenProps } from "types";
import { chargedText, ChargerAnswer } from "./ChargerAnswer";
import { CHARGER, newCharger } from "./chargerKind";
import { SupplyFields } from "./SupplyFields";

function ChargerEditor({
  plan,
  params,
}: {
  plan: Plan;
  params: Routes["ChargerEditor"];
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const editor = useRowEditor(CHARGER, plan, params, () => newCharger(plan));
  const { form, isNew, offered, answer } = editor;
  const { id, type, enabled, outputA } = form.values;
  const { set } = form;
  const isOffered = offered?.category === "charger";
  const offeredTo = (cable?: "supply"): Component | null =>
    !isOffered && params.cable === cable ? offered : null;
  const feed = feedOfCharger(plan, form.values);
  const circuit = answer(({ chargerLeads }) => chargerLeads[id] ?? null);
  const lead = hasLead(plan, form.values)
    ? { draft: editor, fields: form, circuit, offered: offeredTo() }
    : null;
  const charged = chargedText(words, editor);
  const reason = t(
    outputA === null ? "chargerEditor.needsInput" : "input.checkFields",
  );

  const { componentId } = answer((_, charger) => charger) ?? form.values;
  const componentField = (
    <ComponentField
      label={t("chargerEditor.component")}
      component={findComponent(componentId)}
      onPick={() => editor.pick(["charger"])}
      onDetach={() => set({ componentId: null })}
    />
  );

  return (
    <EditorPage
      {...editor.page}
      title={t(isNew ? "chargerEditor.newTitle" : "chargerEditor.editTitle")}
      answer={<ChargerAnswer charged={charged} lead={lead} reason={reason} />}
      briefAnswer={lead ? briefText(words, circuit, reason) : charged}
    >
      {isOffered && componentField}
      <Choice
        label={t("chargerEditor.type")}
        options={CHARGER_TYPES}
        labelOf={(option) => t(`chargerType.${option}`)}
        value={type}
        onChange={(option) => set({ type: option })}
      />
      <Stack gap={6}>
        <FieldPair>
          <NumberField
            label={t("chargerEditor.outputA")}
            {...form.number("outputA")}
          />
          <NumberField
            label={t("chargerEditor.outputV")}
            {...form.number("outputV")}
          />
        </FieldPair>
        <Hint>{t("chargerEditor.outputVHint")}</Hint>
      </Stack>
      <DraftFindings
        draft={editor}
        findings={answer(({ findings }) =>
          findingsAbout(findings, { kind: "charger", id }),
        )}
      />
      {type === "solar" && (
        <NumberField
          label={t("chargerEditor.panel")}
          hint={t("chargerEditor.panelHint")}
          placeholder={t("editing.optional")}
          {...form.number("panelW")}
        />
      )}
      <HoursFields
        plan={plan}
        fields={form}
        label={t("chargerEditor.hours")}
        isSolar={type === "solar"}
      />
      {lead && (
        <CableFields cable={lead} hint={t("chargerEditor.lengthHint")} />
      )}
      <FeedChoice
        plan={plan}
        feeds={feedsFor(plan, form.values, feedOfCharger)}
        value={feed}
        onChange={(chosen) => set({ feed: chosen })}
      />
      <Toggle
        label={t("chargerEditor.enabled")}
        value={enabled}
        onChange={(isOn) => set({ enabled: isOn })}
      />
      {!isOffered && componentField}
      {lead && <CableMore cable={lead} fuse="makerFuse" />}
      {type === "dcdc" && (
        <SupplyFields
          draft={editor}
          offered={offeredTo("supply")}
          reason={reason}
        />
      )}
      {!isNew && (
        <QuietLink
          label={t("chargerEditor.delete")}
          onPress={() =>
            editor.remove(
              chargerName(words, plan, id) ?? t(`chargerType.${type}`),
            )
          }
        />
      )}
    </EditorPage>
  );
}

export function ChargerEditorScreen({
  route: { params },
}: ScreenProps<"ChargerEditor">): ReactElement {
  return (
    <WithPlan systemId={params.systemId}>
      {(plan) => <ChargerEditor plan={plan} params={params} />}
    </WithPlan>
  );
}
