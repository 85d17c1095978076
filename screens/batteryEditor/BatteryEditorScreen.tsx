import type { ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { Fold } from "components/Fold";
import { FieldPair, NumberField } from "components/form/NumberField";
import { SliderField } from "components/form/SliderField";
import { Hint, Stack } from "components/layout";
import { Toggle } from "components/Toggle";
import { facts, recommendedText, unitText, useWords } from "i18n";
import { ChemistryChoice } from "screens/editing/choices";
import { DraftFindings } from "screens/editing/DraftFindings";
import { EditorPage } from "screens/editing/EditorPage";
import { useRowEditor } from "screens/editing/useRowEditor";
import { WithPlan } from "screens/editing/WithPlan";
import { FixableFindings } from "screens/fixes/FixableFindings";
import { ComponentField } from "screens/library/ComponentField";
import {
  findingsAbout,
  unitLimitA,
  type Battery,
  type Chemistry,
  type Component,
  type Finding,
  type Plan,
} from "sizing";
import { bankEvaluationOf, evaluationOf, newRow } from "store";
import type { Routes, ScreenProps } from "types";
import { BatteryAnswer, briefBatteryAnswer } from "./BatteryAnswer";
import { BATTERY, componentOf, relabelled, usualBattery } from "./batteryKind";

/** A bank may be entered row by row, so its size is for the planner to judge. */
const LEFT_TO_PLANNER: Finding["code"][] = ["bankTooSmall", "heavyLoads"];

function findingsOn(plan: Plan, { id }: Battery): Finding[] {
  const { findings } = evaluationOf(plan);
  return [
    ...findingsAbout(findings, { kind: "battery", id }),
    ...findingsAbout(findings, { kind: "bank" }),
  ].filter(({ code }) => !LEFT_TO_PLANNER.includes(code));
}

function BatteryEditor({
  plan,
  params,
}: {
  plan: Plan;
  params: Routes["BatteryEditor"];
}): ReactElement {
  const words = useWords();
  const { t, amps } = words;
  const editor = useRowEditor(BATTERY, plan, params, () =>
    newRow(plan.system.id, usualBattery(plan)),
  );
  const { form, isNew, offered } = editor;
  const { values } = form;
  const { maxDischargeA, shortCircuitA } = values;
  const findings = editor.answer(findingsOn) ?? [];
  const isMismatch = ({ code }: Finding): boolean => code === "bankVoltage";
  const answer = {
    battery: editor.answer((_plan, row) => ({
      unitVoltage: row.unitVoltage,
      unitAh: row.unitAh,
      seriesCount: row.seriesCount,
      parallelCount: row.parallelCount,
    })),
    recommended: editor.answer((draft) => {
      const { bank } = bankEvaluationOf(draft);
      return bank.recommendedAh > 0 ? recommendedText(words, bank) : null;
    }),
    findings,
  };

  function chooseChemistry(chemistry: Chemistry): void {
    // A library battery's voltage counts as chosen, and would not follow by itself.
    const isPicked =
      values.componentId !== null && !form.isTyped("unitVoltage");
    form.set({ chemistry, ...(isPicked && relabelled(values, chemistry)) });
  }

  function attach(component: Component): void {
    form.set(BATTERY.fieldsOf(component, values, plan));
    form.forget("maxDischargeA", "shortCircuitA");
  }

  const componentField = (
    <ComponentField
      label={t("batteryEditor.component")}
      component={componentOf(values)}
      onPick={() => editor.pick(["battery"], attach)}
      onDetach={() =>
        form.set({ componentId: null, maxDischargeA, shortCircuitA })
      }
    />
  );

  // A battery that is there already says so where it is seen, since editing it can end that.
  const wasOwned = plan.batteries.some(
    ({ id, owned }) => id === values.id && owned,
  );
  const ownedToggle = (
    <Toggle
      label={t("batteryEditor.owned")}
      hint={t("batteryEditor.ownedHint")}
      value={values.owned}
      onChange={(owned) => form.set({ owned })}
    />
  );

  return (
    <EditorPage
      {...editor.page}
      title={t(isNew ? "batteryEditor.newTitle" : "batteryEditor.editTitle")}
      answer={<BatteryAnswer {...answer} />}
      briefAnswer={briefBatteryAnswer(words, answer)}
    >
      <Hint>{t("batteryEditor.houseBank")}</Hint>
      {offered && componentField}
      <ChemistryChoice value={values.chemistry} onChange={chooseChemistry} />
      <FieldPair>
        <NumberField
          label={t("batteryEditor.unitVoltage")}
          {...form.number("unitVoltage")}
        />
        <NumberField
          label={t("batteryEditor.unitAh")}
          {...form.number("unitAh")}
        />
      </FieldPair>
      <Stack gap={6}>
        <FieldPair>
          <NumberField
            label={t("batteryEditor.series")}
            {...form.number("seriesCount")}
          />
          <NumberField
            label={t("batteryEditor.parallel")}
            {...form.number("parallelCount")}
          />
        </FieldPair>
        <Hint>{t("batteryEditor.joinedHint")}</Hint>
      </Stack>
      {wasOwned && ownedToggle}
      <FixableFindings
        plan={editor.plan}
        findings={findings.filter(isMismatch)}
        onFix={editor.fix}
      />
      <SliderField
        label={t("planner.depth")}
        hint={t("planner.depthHint")}
        step={5}
        {...form.number("dodPct")}
      />
      <NumberField
        label={t("batteryEditor.limit")}
        hint={t("batteryEditor.limitHint", {
          current: amps(unitLimitA({ ...values, maxDischargeA: null })),
        })}
        {...form.number("maxDischargeA")}
      />
      {!offered && componentField}
      <DraftFindings
        draft={editor}
        findings={findings.filter((found) => !isMismatch(found))}
      />
      <Fold
        title={t("common.more")}
        summary={facts(
          !wasOwned && values.owned && t("batteryEditor.owned"),
          shortCircuitA !== null &&
            `${t("batteryEditor.shortCircuit")} ${amps(shortCircuitA)}`,
        )}
        mustOpen={!form.isValid("shortCircuitA")}
      >
        <NumberField
          label={t("batteryEditor.shortCircuit")}
          hint={t("batteryEditor.shortCircuitHint")}
          {...form.number("shortCircuitA")}
        />
        {!wasOwned && ownedToggle}
      </Fold>
      {!isNew && (
        <QuietLink
          label={t("batteryEditor.delete")}
          onPress={() => editor.remove(unitText(words, values))}
        />
      )}
    </EditorPage>
  );
}

export function BatteryEditorScreen({
  route: { params },
}: ScreenProps<"BatteryEditor">): ReactElement {
  return (
    <WithPlan systemId={params.systemId}>
      {(plan) => <BatteryEditor plan={plan} params={params} />}
    </WithPlan>
  );
}
