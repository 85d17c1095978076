import type { ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { Fold } from "components/Fold";
import { Field } from "components/form/Field";
import { NumberField } from "components/form/NumberField";
import { SliderField } from "components/form/SliderField";
import { useForm, type Rules } from "components/form/useForm";
import { Notice } from "components/Notice";
import { Fact } from "components/Row";
import { Choice } from "components/Segments";
import { facts, useWords } from "i18n";
import { MAX_NOTE_LENGTH, VESSEL_TYPES, type Plan, type System } from "sizing";
import { addPlan, changePlan, deleteSystem, editSystem } from "store";
import type { ScreenProps } from "types";
import {
  InsulationChoice,
  insulationLabel,
  LengthUnitChoice,
  StandardChoice,
  VoltageChoice,
} from "./editing/choices";
import { EditorPage } from "./editing/EditorPage";
import { RULES } from "./editing/rules";
import { useEditor } from "./editing/useEditor";
import { WithPlan } from "./editing/WithPlan";
import { useNewSystem } from "./editing/useNewSystem";
import { emptyPlan } from "./loadEditor/loadValues";
import { askAboutVoltage } from "./loadEditor/voltageQuestion";

const rules = (): Rules<System> => ({
  defaultDropPct: RULES.dropPct,
  autonomyDays: RULES.autonomyDays,
});

type Props = ScreenProps<"SystemEditor">;

function SystemEditor({
  plan,
  navigation,
}: Pick<Props, "navigation"> & { plan?: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const isNew = !plan;
  const [blank] = useNewSystem();
  const system = plan?.system ?? blank;
  const form = useForm(system, rules);
  const editor = useEditor(form);
  const { values } = form;

  const length = values.note.trim().length;
  const noteError =
    length > MAX_NOTE_LENGTH
      ? t("systemEditor.noteTooLong", { max: MAX_NOTE_LENGTH, length })
      : null;

  async function submit(): Promise<void> {
    if (!form.validate(noteError)) return;
    const changes = { ...form.changes };
    for (const key of ["name", "note"] as const)
      if (key in changes) changes[key] = values[key].trim();
    if (!plan)
      return editor.submit(addPlan(emptyPlan({ ...system, ...changes })), () =>
        navigation.replace("Overview", { systemId: system.id }),
      );

    const { voltage } = changes;
    if (!voltage) return editor.submit(editSystem(system.id, changes));
    const answer = await askAboutVoltage(words, plan, voltage);
    if (!answer) return;
    await editor.submit(
      changePlan(system.id, (latest) =>
        answer({ ...latest, system: { ...latest.system, ...changes } }),
      ),
      undefined,
      t("systemEditor.nowOn", { voltage: words.volts(voltage) }),
    );
  }

  const remove = (): Promise<void> =>
    editor.remove(system.name, deleteSystem(system.id), {
      text: t("systems.deleteText"),
      leave: navigation.popToTop,
    });

  return (
    <EditorPage
      title={t(isNew ? "systemEditor.newTitle" : "systemEditor.editTitle")}
      refusals={form.refusals}
      onSave={submit}
    >
      <Field label={t("common.name")} {...form.name()} />
      <VoltageChoice
        value={values.voltage}
        onChange={(voltage) => form.set({ voltage })}
      />
      {!isNew && values.voltage !== system.voltage && (
        <Notice
          severity="note"
          text={t("systemEditor.voltageChanged", {
            voltage: words.volts(values.voltage),
          })}
        />
      )}
      <Choice
        label={t("systemEditor.vessel")}
        options={VESSEL_TYPES}
        labelOf={(type) => t(`vessel.${type}`)}
        value={values.vesselType}
        onChange={(vesselType) => form.set({ vesselType })}
      />
      <StandardChoice
        value={values.wireStandard}
        onChange={(wireStandard) => form.set({ wireStandard })}
      />
      <LengthUnitChoice
        value={values.lengthUnit}
        onChange={(lengthUnit) => form.set({ lengthUnit })}
      />
      <SliderField
        label={t("systemEditor.dropLimit")}
        hint={t("systemEditor.dropHint")}
        step={0.5}
        {...form.number("defaultDropPct")}
      />
      <NumberField
        label={t("systemEditor.autonomy")}
        hint={t("systemEditor.autonomyHint")}
        {...form.number("autonomyDays")}
      />
      <Fact
        label={t("systemEditor.conductor")}
        value={t("systemEditor.copper")}
      />
      <Fold
        title={t("common.more")}
        summary={facts(
          values.insulation === "marine"
            ? insulationLabel(words, values.wireStandard, "marine")
            : t("systemEditor.insulation"),
          t("systemEditor.note"),
        )}
        mustOpen={noteError !== null}
      >
        <InsulationChoice
          standard={values.wireStandard}
          value={values.insulation}
          onChange={(insulation) => form.set({ insulation })}
        />
        <Field
          multiline
          label={t("systemEditor.note")}
          hint={t("systemEditor.noteHint")}
          text={values.note}
          error={noteError}
          refusals={form.refusals}
          onChangeText={(note) => form.set({ note })}
        />
      </Fold>
      {!isNew && (
        <QuietLink label={t("systemEditor.delete")} onPress={remove} />
      )}
    </EditorPage>
  );
}

export function SystemEditorScreen({
  route: { params },
  navigation,
}: Props): ReactElement {
  if (!params) return <SystemEditor navigation={navigation} />;
  return (
    <WithPlan systemId={params.systemId}>
      {(plan) => <SystemEditor plan={plan} navigation={navigation} />}
    </WithPlan>
  );
}
