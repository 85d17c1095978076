import { useState, type ReactElement } from "react";
import { batteryFieldsOf, findComponent, isStillBattery } from "catalog";
import { Pill, QuietLink } from "components/buttons";
import { Figure } from "components/Figure";
import { FieldPair, NumberField } from "components/form/NumberField";
import { SliderField } from "components/form/SliderField";
import {
  useForm,
  type NumberFieldState,
  type Rules,
} from "components/form/useForm";
import { AnswerCard, Hint, Wrap } from "components/layout";
import { FindingLine, FindingNotice } from "components/Notice";
import { unitText, useWords } from "i18n";
import { ComponentField } from "screens/library/ComponentField";
import { ComponentPicker } from "screens/library/ComponentPicker";
import { ChemistryChoice } from "screens/editing/choices";
import { EditorPage } from "screens/editing/EditorPage";
import { RULES } from "screens/editing/rules";
import { useEditor } from "screens/editing/useEditor";
import { WithPlan } from "screens/editing/WithPlan";
import {
  bankVoltageOf,
  BATTERY_DEFAULTS,
  capacityOf,
  CHEMISTRY,
  findingsAbout,
  RANGES,
  unitLimitA,
  usualUnitVoltage,
  type Battery,
  type Chemistry,
  type Plan,
} from "sizing";
import {
  deleteRow,
  editSystem,
  evaluationOf,
  newRow,
  planAfter,
  putRow,
  saveRow,
} from "store";
import type { Routes, ScreenProps } from "types";
import { BankSketch } from "./BankSketch";

const rules = (): Rules<Battery> => ({
  unitVoltage: RULES.volts,
  unitAh: { range: RANGES.capacityAh, unit: "Ah" },
  seriesCount: { range: RANGES.count, unit: "count" },
  parallelCount: { range: RANGES.count, unit: "count" },
  dodPct: RULES.dodPct,
  maxDischargeA: { ...RULES.amps, optional: true },
});

/** Of the planned chemistry, and in series enough to match the system. */
function newBattery(plan: Plan): Battery {
  const { id, voltage } = plan.system;
  const { chemistry, dodPct } = evaluationOf(plan).bank.demand;
  return newRow(id, {
    ...BATTERY_DEFAULTS,
    chemistry,
    dodPct,
    unitVoltage: usualUnitVoltage(chemistry),
    seriesCount: voltage / 12,
  });
}

function BatteryEditor({
  plan,
  params,
}: {
  plan: Plan;
  params: Routes["BatteryEditor"];
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { voltage } = plan.system;
  const [record] = useState(
    () => plan.batteries.find(({ id }) => id === params.id) ?? newBattery(plan),
  );
  const offered = findComponent(params.componentId);
  const form = useForm(
    record,
    rules,
    offered ? batteryFieldsOf(offered, record, voltage) : {},
  );
  const editor = useEditor(form);
  const [isPicking, setPicking] = useState(false);

  const attached = findComponent(form.values.componentId);
  const part =
    attached && isStillBattery(attached, form.values) ? attached : null;
  const battery =
    attached && !part ? { ...form.values, componentId: null } : form.values;
  const isNew = record.id !== params.id;
  const isSized = form.isValid(
    "unitVoltage",
    "unitAh",
    "seriesCount",
    "parallelCount",
  );
  const { bank, findings } = evaluationOf(
    planAfter(plan, putRow("batteries", battery)),
  );
  const own = isSized
    ? findingsAbout(findings, { kind: "battery", id: battery.id })
    : [];
  const [mismatch] = own.filter((found) => found.code === "bankVoltage");
  const seriesCount = mismatch?.matchingSeries;

  // A limit belongs to one model of battery. Kept for another, it could hide an overload.
  function dropInheritedLimit(): void {
    if (!form.isTyped("maxDischargeA")) form.set({ maxDischargeA: null });
  }

  function unitField(key: "unitVoltage" | "unitAh"): NumberFieldState {
    const field = form.number(key);
    return {
      ...field,
      onChangeText(text) {
        dropInheritedLimit();
        field.onChangeText(text);
      },
    };
  }

  /** The plan takes over the bank's chemistry first, or the main fuse would fall back to lead's requirement. */
  function remove(): Promise<void> {
    const { chemistry, dodPct } = evaluationOf(plan).bank.demand;
    return editor.remove(
      unitText(words, record),
      deleteRow("batteries", record.id),
      {
        first: editSystem(record.systemId, { bankPlan: { chemistry, dodPct } }),
      },
    );
  }

  function chooseChemistry(chemistry: Chemistry): void {
    dropInheritedLimit();
    const hasUsualVoltage =
      battery.unitVoltage === usualUnitVoltage(battery.chemistry);
    form.set({
      chemistry,
      dodPct: CHEMISTRY[chemistry].defaultDodPct,
      ...(hasUsualVoltage && { unitVoltage: usualUnitVoltage(chemistry) }),
    });
  }

  const answer = (
    <AnswerCard gap={6}>
      <Wrap>
        <Figure
          label={t("batteryEditor.bankVoltage")}
          value={words.volts(isSized ? bankVoltageOf(battery) : null)}
          tone={mismatch ? "error" : "accent"}
          share="45%"
        />
        <Figure
          label={t("batteryEditor.total")}
          value={words.ampHours(isSized ? capacityOf(battery) : null)}
          share="45%"
        />
      </Wrap>
      <BankSketch
        seriesCount={battery.seriesCount}
        parallelCount={battery.parallelCount}
      />
      {mismatch ? (
        <FindingLine findings={own} />
      ) : (
        <Hint>
          {!isSized
            ? t("input.checkFields")
            : bank.recommendedAh > 0
              ? t("documents.bankNeeded", {
                  capacity: words.ampHours(bank.recommendedAh),
                })
              : t("planner.noUse")}
        </Hint>
      )}
    </AnswerCard>
  );
  const picker = (
    <ComponentPicker
      categories={["battery"]}
      onPick={(picked) => form.set(batteryFieldsOf(picked, battery, voltage))}
      onClose={() => setPicking(false)}
    />
  );

  return (
    <EditorPage
      title={t(isNew ? "batteryEditor.newTitle" : "batteryEditor.editTitle")}
      answer={answer}
      sheet={isPicking ? picker : undefined}
      refusals={form.refusals}
      onSave={() => editor.submit(saveRow("batteries", battery))}
    >
      <ChemistryChoice value={battery.chemistry} onChange={chooseChemistry} />
      <FieldPair>
        <NumberField
          label={t("batteryEditor.unitVoltage")}
          {...unitField("unitVoltage")}
        />
        <NumberField
          label={t("batteryEditor.unitAh")}
          {...unitField("unitAh")}
        />
      </FieldPair>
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
      {mismatch && (
        <FindingNotice finding={mismatch}>
          {seriesCount ? (
            <Pill
              compact
              look="outlined"
              label={t("batteryEditor.useSeries", { series: seriesCount })}
              onPress={() => form.set({ seriesCount })}
            />
          ) : null}
        </FindingNotice>
      )}
      <SliderField
        label={t("planner.depth")}
        step={5}
        {...form.number("dodPct")}
      />
      <NumberField
        label={t("batteryEditor.limit")}
        hint={t("batteryEditor.limitHint", {
          current: words.amps(unitLimitA({ ...battery, maxDischargeA: null })),
        })}
        {...form.number("maxDischargeA")}
      />
      <ComponentField
        label={t("batteryEditor.part")}
        component={part}
        onPick={() => setPicking(true)}
        onDetach={() => form.set({ componentId: null })}
      />
      {!isNew && (
        <QuietLink label={t("batteryEditor.delete")} onPress={remove} />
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
