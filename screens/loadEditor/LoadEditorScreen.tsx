import { useState, type ReactElement } from "react";
import { findComponent, loadFieldsOf } from "catalog";
import { QuietLink } from "components/buttons";
import { Field } from "components/form/Field";
import { FieldPair, NumberField } from "components/form/NumberField";
import { useForm } from "components/form/useForm";
import { Hint, Stack } from "components/layout";
import { FindingList } from "components/Notice";
import { Fact } from "components/Row";
import { Choice } from "components/Segments";
import { energyText, useWords } from "i18n";
import { ComponentPicker } from "screens/library/ComponentPicker";
import { CircuitAnswer } from "screens/cable/CircuitAnswer";
import { EditorPage } from "screens/editing/EditorPage";
import { useEditor } from "screens/editing/useEditor";
import { WithPlan } from "screens/editing/WithPlan";
import { WorkingSheet } from "screens/cable/WorkingSheet";
import { findingsAbout, LOAD_KINDS, type Plan } from "sizing";
import {
  deleteRow,
  evaluationOf,
  newRow,
  planAfter,
  putRow,
  saveRow,
} from "store";
import type { ScreenProps } from "types";
import { copyName, freeName } from "utils/names";
import { AmountFields } from "./AmountFields";
import { ApplianceAnswer } from "./ApplianceAnswer";
import { CircuitFields } from "./CircuitFields";
import {
  blankValues,
  changesForKind,
  loadOf,
  rulesOf,
  valuesOf,
} from "./loadValues";

type Props = ScreenProps<"LoadEditor">;

function LoadEditor({
  plan,
  route,
  navigation,
}: Props & { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { id: systemId, voltage, lengthUnit } = plan.system;
  const [record] = useState(() => {
    const stored = plan.loads.find(({ id }) => id === route.params.id);
    const name = freeName(plan.loads, (number) =>
      t("loadEditor.defaultName", { number }),
    );
    return stored ? valuesOf(stored) : newRow(systemId, blankValues(name));
  });
  const part = findComponent(route.params.componentId);
  const form = useForm(
    record,
    (values) => rulesOf(values, lengthUnit),
    part ? loadFieldsOf(part) : {},
  );
  const editor = useEditor(form);
  const [covering, setCovering] = useState<"working" | "wire" | "fuse" | null>(
    null,
  );
  const uncover = (): void => setCovering(null);

  const { id, kind } = form.values;
  const isNew = id !== route.params.id;
  const hasCircuit = kind !== "appliance";
  // A refused field blanks what depends on it, so that no stale size stands beside it.
  const load = form.isValid("amount") ? loadOf(form.values, voltage) : null;
  const evaluation =
    load && evaluationOf(planAfter(plan, putRow("loads", load)));
  const canSize = form.isValid("lengthOneWayM", "dropLimitPct", "makerFuseA");
  const circuit = (canSize && evaluation?.circuits[id]) || null;
  const use = form.isValid("hoursPerDay", "dutyPct", "idleW")
    ? evaluation?.energy.uses.find((each) => each.id === id)
    : undefined;

  function duplicate(): Promise<void> {
    const copy =
      load &&
      newRow(systemId, { ...load, name: copyName(load.name, plan.loads) });
    return editor.submit(copy && saveRow("loads", copy), () =>
      navigation.replace("LoadEditor", { systemId, id: copy?.id }),
    );
  }

  function sheet(): ReactElement | undefined {
    if (covering === "wire" || covering === "fuse") {
      const categories =
        covering === "wire"
          ? (["wire"] as const)
          : (["fuse", "breaker"] as const);
      return (
        <ComponentPicker
          categories={categories}
          onPick={(picked) => form.set(loadFieldsOf(picked))}
          onClose={uncover}
        />
      );
    }
    if (!covering || !circuit || !load) return undefined;
    return (
      <WorkingSheet
        circuit={circuit}
        lengthUnit={lengthUnit}
        onClose={uncover}
      />
    );
  }

  const reason = t(
    load && form.isValid("lengthOneWayM")
      ? "input.checkFields"
      : kind === "dc"
        ? "circuit.needsInput"
        : "loadEditor.needsRating",
  );
  return (
    <EditorPage
      title={t(isNew ? "loadEditor.newTitle" : "loadEditor.editTitle")}
      answer={
        hasCircuit ? (
          <CircuitAnswer
            circuit={circuit}
            reason={reason}
            onShowWorking={() => setCovering("working")}
          />
        ) : (
          <ApplianceAnswer use={use} />
        )
      }
      sheet={sheet()}
      refusals={form.refusals}
      onSave={() => editor.submit(load && saveRow("loads", load))}
    >
      <Field label={t("common.name")} {...form.name()} />
      <AmountFields form={form} load={load} />
      {hasCircuit && (
        <Stack gap={6}>
          <FieldPair>
            <NumberField
              label={t("cable.length")}
              {...form.number("lengthOneWayM")}
            />
            <NumberField
              label={t("loadEditor.dropLimit")}
              placeholder={t("loadEditor.dropDefault")}
              {...form.number("dropLimitPct")}
            />
          </FieldPair>
          <Hint>{t("loadEditor.lengthHint")}</Hint>
        </Stack>
      )}
      {canSize && evaluation && (
        <FindingList
          findings={findingsAbout(evaluation.findings, { kind: "load", id })}
        />
      )}
      <Choice
        label={t("loadEditor.kind")}
        options={LOAD_KINDS}
        labelOf={(option) => t(`loadEditor.kindOption.${option}`)}
        value={kind}
        onChange={(option) =>
          form.set(changesForKind(form.values, option, voltage))
        }
      />
      <Stack gap={6}>
        <FieldPair>
          <NumberField
            label={t("loadEditor.hours")}
            {...form.number("hoursPerDay")}
          />
          {kind !== "inverter" && (
            <NumberField
              label={t("loadEditor.duty")}
              {...form.number("dutyPct")}
            />
          )}
        </FieldPair>
        {kind !== "inverter" && <Hint>{t("loadEditor.dutyHint")}</Hint>}
        <Fact label={t("loads.dailyUse")} value={energyText(words, use)} />
      </Stack>
      {hasCircuit && <CircuitFields form={form} onPick={setCovering} />}
      {!isNew && (
        <Stack gap={0}>
          <QuietLink label={t("loadEditor.duplicate")} onPress={duplicate} />
          <QuietLink
            label={t("loadEditor.delete")}
            onPress={() => editor.remove(record.name, deleteRow("loads", id))}
          />
        </Stack>
      )}
    </EditorPage>
  );
}

export function LoadEditorScreen(props: Props): ReactElement {
  return (
    <WithPlan systemId={props.route.params.systemId}>
      {(plan) => <LoadEditor {...props} plan={plan} />}
    </WithPlan>
  );
}
