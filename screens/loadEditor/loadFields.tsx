import type { ReactElement } from "react";
import type { Form } from "components/form/useForm";
import { Choice } from "components/Segments";
import { useWords, type Words } from "i18n";
import { CIRCUIT_TYPES, hasCircuit, LOAD_KINDS } from "sizing";
import type { LoadDraft } from "./loadKind";
import { drawsDirectly, voltageOf, type LoadValues } from "./loadValues";

// The fields that the load editor and the quick check share.

/** Why a load has no wire yet. */
export function reasonText({ t }: Words, values: LoadValues): string {
  if (values.amount !== null && values.lengthOneWayM !== null)
    return t("input.checkFields");
  if (values.amount !== null) return t("loadEditor.needsLength");
  return t(
    values.kind === "inverter"
      ? "loadEditor.needsRating"
      : "circuit.needsInput",
  );
}

export function KindChoice({
  draft: { form, plan },
  onlyWired,
}: {
  draft: LoadDraft;
  onlyWired?: boolean;
}): ReactElement {
  const { t } = useWords();
  const { values } = form;
  return (
    <Choice
      label={t("loadEditor.kind")}
      hint={values.kind === "motor" ? t("loadEditor.motorHint") : undefined}
      options={LOAD_KINDS.filter((kind) => !onlyWired || hasCircuit({ kind }))}
      labelOf={(option) => t(`loadEditor.kindOption.${option}`)}
      value={values.kind}
      onChange={(kind) =>
        form.set({
          kind,
          typedAtV: drawsDirectly({ kind }) ? null : voltageOf(values, plan),
        })
      }
    />
  );
}

export function CircuitTypeChoice({
  form: { values, set },
}: {
  form: Form<LoadValues>;
}): ReactElement {
  const { t } = useWords();
  return (
    <Choice
      label={t("loadEditor.circuitType")}
      hint={t("loadEditor.criticalHint")}
      options={CIRCUIT_TYPES}
      labelOf={(type) => t(`loadEditor.circuitOption.${type}`)}
      value={values.circuitType}
      onChange={(circuitType) => set({ circuitType })}
    />
  );
}
