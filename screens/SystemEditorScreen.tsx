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
import { useWords } from "i18n";
import { VESSEL_TYPES, type System } from "sizing";
import { addPlan, deleteSystem, editSystem } from "store";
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

const rules = (): Rules<System> => ({
  defaultDropPct: RULES.dropPct,
  autonomyDays: RULES.autonomyDays,
});

type Props = ScreenProps<"SystemEditor">;

function SystemEditor({
  stored,
  navigation,
}: Pick<Props, "navigation"> & { stored?: System }): ReactElement {
  const words = useWords();
  const { t } = words;
  const isNew = !stored;
  const [blank] = useNewSystem();
  const system = stored ?? blank;
  const form = useForm(system, rules);
  const editor = useEditor(form);
  const { values } = form;

  function submit(): Promise<void> {
    const { name, ...others } = form.changes;
    const changes = name ? { ...others, name: name.trim() } : others;
    if (!isNew) return editor.submit(editSystem(system.id, changes));
    const created = { ...system, ...changes };
    return editor.submit(
      addPlan({ system: created, loads: [], batteries: [], chargers: [] }),
      () => navigation.replace("Overview", { systemId: system.id }),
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
        summary={
          values.insulation === "marine"
            ? insulationLabel(words, values.wireStandard, "marine")
            : t("systemEditor.insulation")
        }
      >
        <InsulationChoice
          standard={values.wireStandard}
          value={values.insulation}
          onChange={(insulation) => form.set({ insulation })}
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
      {({ system }) => <SystemEditor stored={system} navigation={navigation} />}
    </WithPlan>
  );
}
