import type { ReactElement } from "react";
import { FieldPair, NumberField } from "components/form/NumberField";
import type { Form } from "components/form/useForm";
import { Hint, Stack } from "components/layout";
import { Choice } from "components/Segments";
import { useWords, type Words } from "i18n";
import { CIRCUIT_TYPES, type LoadKind } from "sizing";
import type { LoadValues } from "./loadKind";

// The fields that the load editor and the quick check share.

interface FormProps {
  form: Form<LoadValues>;
}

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
  form: { values, set },
  kinds,
}: FormProps & { kinds: readonly LoadKind[] }): ReactElement {
  const { t } = useWords();
  const { kind } = values;
  return (
    <Choice
      label={t("loadEditor.kind")}
      hint={kind === "motor" ? t("loadEditor.motorHint") : undefined}
      options={kinds}
      labelOf={(option) => t(`loadEditor.kindOption.${option}`)}
      value={kind}
      onChange={(option) => set({ kind: option })}
    />
  );
}

/** What a device's manual adds to its running power. A motor's figure is already its highest. */
export function StartUpFields({ form }: FormProps): ReactElement {
  const { t } = useWords();
  const { kind, peakW } = form.values;
  const hasPeak =
    kind === "dc" ||
    (kind === "motor" && (peakW !== null || form.isTyped("peakW")));
  return (
    <Stack gap={6}>
      <FieldPair>
        {hasPeak && (
          <NumberField
            label={t("loadEditor.startUp")}
            placeholder={t("editing.optional")}
            {...form.number("peakW")}
          />
        )}
        <NumberField
          label={t("loadEditor.makerFuse")}
          placeholder={t("editing.optional")}
          {...form.number("makerFuseA")}
        />
      </FieldPair>
      <Hint>
        {t(
          kind === "dc" ? "loadEditor.startUpHint" : "loadEditor.makerFuseHint",
        )}
      </Hint>
    </Stack>
  );
}

export function CircuitTypeChoice({
  form: { values, set },
}: FormProps): ReactElement {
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
