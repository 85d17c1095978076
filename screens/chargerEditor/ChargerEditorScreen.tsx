import type { ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { HintGroup } from "components/form/hints";
import { FieldPair, NumberField } from "components/form/NumberField";
import { Choice } from "components/Segments";
import { Toggle } from "components/Toggle";
import { chargerName, facts, useWords } from "i18n";
import { CableFields } from "screens/cable/CableFields";
import { CableMore } from "screens/cable/CableMore";
import { FeedChoice } from "screens/cable/FeedChoice";
import { DraftFindings } from "screens/editing/DraftFindings";
import { EditorPage } from "screens/editing/EditorPage";
import { HoursFields } from "screens/editing/HoursFields";
import { useRowEditor } from "screens/editing/useRowEditor";
import { WithPlan } from "screens/editing/WithPlan";
import { CHARGER_TYPES, hasLead, type Component, type Plan } from "sizing";
import type { Routes, ScreenProps } from "types";
import { ArrayFields } from "./ArrayFields";
import { arrayIn, isBegun } from "./arrayForm";
import { chargerAnswerOf } from "./ChargerAnswer";
import { ChargerComponent } from "./ChargerComponent";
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
  const { form, isNew, offered, feed } = editor;
  const { id, type, enabled, limited, outputA } = form.values;
  const { set } = form;
  const isOffered = offered?.category === "charger";
  const offeredTo = (cable?: "supply"): Component | null =>
    !isOffered && params.cable === cable ? offered : null;
  const isSolar = type === "solar";
  const hasArray = isBegun(arrayIn(form.values));
  const circuit = editor.circuitOf({ kind: "charger", id });
  const lead = hasLead(plan, form.values)
    ? { draft: editor, fields: form, circuit, offered: offeredTo() }
    : null;
  const reason = t(
    outputA === null ? "chargerEditor.needsInput" : "input.checkFields",
  );

  // These wait under More, unless the charger needs them or came with them set.
  const stored = CHARGER.find(plan, id);
  const showsFeed =
    type === "alternator" ||
    (stored?.feed ?? "bus") !== "bus" ||
    editor.feeds().length > 2;
  const showsSwitch = !isNew || !lead;
  const showsComponent = !lead || form.values.componentId !== null;
  const componentField = <ChargerComponent draft={editor} />;
  const feedChoice = <FeedChoice draft={editor} />;
  const onOff = (
    <Toggle
      label={t("chargerEditor.enabled")}
      value={enabled}
      onChange={(isOn) => set({ enabled: isOn })}
    />
  );

  return (
    <EditorPage
      {...editor.page}
      title={t(isNew ? "chargerEditor.newTitle" : "chargerEditor.editTitle")}
      {...chargerAnswerOf(words, editor, lead, reason)}
    >
      {isOffered && componentField}
      <Choice
        label={t("chargerEditor.type")}
        options={CHARGER_TYPES}
        labelOf={(option) => t(`chargerType.${option}`)}
        value={type}
        onChange={(option) => set({ type: option })}
      />
      <HintGroup hint={t("chargerEditor.outputVHint")}>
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
      </HintGroup>
      <HoursFields
        plan={plan}
        fields={form}
        label={t("chargerEditor.hours")}
        isSolar={isSolar}
      >
        {isSolar && !(hasArray && form.isValid("panelW")) && (
          <NumberField
            label={t("chargerEditor.panel")}
            hint={t("chargerEditor.panelHint")}
            placeholder={t("editing.optional")}
            {...form.number("panelW")}
          />
        )}
      </HoursFields>
      {lead && (
        <CableFields cable={lead} hint={t("chargerEditor.lengthHint")} />
      )}
      {type === "alternator" && (
        <Toggle
          label={t("chargerEditor.limited")}
          hint={t("chargerEditor.limitedHint")}
          value={limited}
          onChange={(isOn) => set({ limited: isOn })}
        />
      )}
      <DraftFindings
        draft={editor}
        findings={editor.findingsOf({ kind: "charger", id })}
      />
      {showsFeed && feedChoice}
      {showsSwitch && onOff}
      {showsComponent && !isOffered && componentField}
      {lead && (
        <CableMore
          cable={lead}
          fuse="makerFuse"
          hint={t("chargerEditor.moreHint")}
          summary={facts(
            !showsFeed && feed.value === "battery" && t("cable.onBattery"),
            !showsSwitch && !enabled && t("chargerEditor.off"),
          )}
        >
          {!showsComponent && !isOffered && componentField}
          {!showsFeed && feedChoice}
          {!showsSwitch && onOff}
        </CableMore>
      )}
      {isSolar && (
        <ArrayFields draft={editor} isAskedFor={params.cable === "array"} />
      )}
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
