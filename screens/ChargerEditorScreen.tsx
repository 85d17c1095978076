import { useState, type ReactElement } from "react";
import { chargerFieldsOf, findComponent, isStillCharger } from "catalog";
import { Pill, QuietLink } from "components/buttons";
import { FieldPair, NumberField } from "components/form/NumberField";
import { useForm, type Rules } from "components/form/useForm";
import { AnswerCard, Hint, Stack } from "components/layout";
import { FindingNotice } from "components/Notice";
import { Choice } from "components/Segments";
import { Toggle } from "components/Toggle";
import { facts, fuseSpecText, useWords } from "i18n";
import {
  CHARGER_DEFAULTS,
  CHARGER_TYPES,
  dailyAhOf,
  findingsAbout,
  type Charger,
  type Plan,
} from "sizing";
import {
  deleteRow,
  evaluationOf,
  newRow,
  planAfter,
  putRow,
  saveRow,
} from "store";
import type { Routes, ScreenProps } from "types";
import { ComponentField } from "./library/ComponentField";
import { ComponentPicker } from "./library/ComponentPicker";
import { EditorPage } from "./editing/EditorPage";
import { LeadFigures } from "./cable/LeadFigures";
import { RULES } from "./editing/rules";
import { useEditor } from "./editing/useEditor";
import { WithPlan } from "./editing/WithPlan";

type ChargerValues = Omit<Charger, "outputA"> & { outputA: number | null };

const rules = (): Rules<ChargerValues> => ({
  outputA: RULES.amps,
  outputV: RULES.volts,
  hoursPerDay: RULES.hours,
});

function chargerOf({ outputA, ...values }: ChargerValues): Charger | null {
  if (outputA === null) return null;
  const charger = { ...values, outputA };
  const part = findComponent(charger.componentId);
  return part && !isStillCharger(part, charger)
    ? { ...charger, componentId: null }
    : charger;
}

function ChargerEditor({
  plan,
  params,
}: {
  plan: Plan;
  params: Routes["ChargerEditor"];
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { id: systemId, voltage } = plan.system;
  const [record] = useState<ChargerValues>(
    () =>
      plan.chargers.find(({ id }) => id === params.id) ??
      newRow(systemId, {
        ...CHARGER_DEFAULTS,
        outputA: null,
        outputV: voltage,
      }),
  );
  const offered = findComponent(params.componentId);
  const form = useForm(
    record,
    rules,
    offered ? chargerFieldsOf(offered, voltage) : {},
  );
  const editor = useEditor(form);
  const [isPicking, setPicking] = useState(false);

  const { id, type, enabled, componentId } = form.values;
  const isNew = id !== params.id;
  const charger = form.isValid() ? chargerOf(form.values) : null;
  const evaluation =
    charger && evaluationOf(planAfter(plan, putRow("chargers", charger)));

  const lead = evaluation?.chargerLeads[id];

  const answer = (
    <AnswerCard gap={6}>
      <LeadFigures large dailyAh={charger && dailyAhOf(charger)} lead={lead} />
      {lead?.fuse && (
        <Hint>
          {facts(fuseSpecText(words, lead.fuse), t("circuit.dropNotChecked"))}
        </Hint>
      )}
      {!charger && (
        <Hint>
          {t(
            form.isValid("outputA")
              ? "input.checkFields"
              : "chargerEditor.needsInput",
          )}
        </Hint>
      )}
    </AnswerCard>
  );
  const picker = (
    <ComponentPicker
      categories={["charger"]}
      onPick={(picked) => form.set(chargerFieldsOf(picked, voltage))}
      onClose={() => setPicking(false)}
    />
  );

  return (
    <EditorPage
      title={t(isNew ? "chargerEditor.newTitle" : "chargerEditor.editTitle")}
      answer={answer}
      sheet={isPicking ? picker : undefined}
      refusals={form.refusals}
      onSave={() => editor.submit(charger && saveRow("chargers", charger))}
    >
      <Choice
        label={t("chargerEditor.type")}
        options={CHARGER_TYPES}
        labelOf={(option) => t(`chargerType.${option}`)}
        value={type}
        onChange={(option) => form.set({ type: option })}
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
      {findingsAbout(evaluation?.findings ?? [], { kind: "charger", id }).map(
        (found) => (
          <FindingNotice key={found.code} finding={found}>
            {found.code === "chargerVoltage" && found.isSetpoint && (
              <Pill
                compact
                look="outlined"
                label={t("chargerEditor.useNominal", {
                  voltage: words.volts(voltage),
                })}
                onPress={() => form.set({ outputV: voltage })}
              />
            )}
          </FindingNotice>
        ),
      )}
      <NumberField
        label={t("chargerEditor.hours")}
        hint={type === "solar" ? t("chargerEditor.solarHint") : undefined}
        {...form.number("hoursPerDay")}
      />
      <Toggle
        label={t("chargerEditor.enabled")}
        value={enabled}
        onChange={(isOn) => form.set({ enabled: isOn })}
      />
      <ComponentField
        label={t("chargerEditor.part")}
        component={findComponent(charger ? charger.componentId : componentId)}
        onPick={() => setPicking(true)}
        onDetach={() => form.set({ componentId: null })}
      />
      <Hint>{t("chargers.leadHint")}</Hint>
      {!isNew && (
        <QuietLink
          label={t("chargerEditor.delete")}
          onPress={() =>
            editor.remove(
              t(`chargerType.${record.type}`),
              deleteRow("chargers", id),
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
