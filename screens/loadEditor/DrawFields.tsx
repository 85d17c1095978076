import type { ReactElement } from "react";
import { startsUp } from "catalog/devices";
import { HintGroup } from "components/form/hints";
import { FieldPair, NumberField } from "components/form/NumberField";
import type { NumberFieldState } from "components/form/useForm";
import { useWords, type Words } from "i18n";
import { currentOf } from "sizing";
import { formatForField } from "utils/formatNumber";
import { DRAW_RULES, type LoadDraft } from "./loadKind";
import {
  drawsDirectly,
  hasConverter,
  voltageOf,
  wattsOf,
  type DrawKey,
  type DrawUnit,
} from "./loadValues";

/** One of a number's two fields: typing in either works out the other. */
function fieldIn(
  { t, decimalMark }: Words,
  { form, plan }: LoadDraft,
  key: DrawKey,
  unit: DrawUnit,
): NumberFieldState {
  const { values } = form;
  const typed = form.number(key);
  const isTypedUnit = unit === values[`${key}Unit`];
  function onChangeText(text: string): void {
    form.set({ [`${key}Unit`]: unit, ...(!isTypedUnit && { [key]: null }) });
    form.type(key, text, unit);
  }
  if (isTypedUnit) return { ...typed, onChangeText };

  const powerW = form.isValid(key) ? wattsOf(values, plan, key) : null;
  const value =
    powerW === null || unit === "W"
      ? powerW
      : currentOf({ kind: "dc", powerW }, voltageOf(values, plan));
  return {
    rule: DRAW_RULES[unit],
    value,
    text: value === null ? "" : formatForField(value, decimalMark),
    // With no field for the current, its mistake has to show here.
    error: typed.error && !drawsDirectly(values) ? t("input.missing") : null,
    refusals: typed.refusals,
    onChangeText,
  };
}

/** Current and power. Inverters and appliances have only their watts. */
export function AmountFields({ draft }: { draft: LoadDraft }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { form, plan } = draft;
  const isInverter = form.values.kind === "inverter";
  const voltage = voltageOf(form.values, plan);
  const label = t("loadEditor.current");
  return (
    <FieldPair>
      {drawsDirectly(form.values) && (
        <NumberField
          label={
            voltage === plan.system.voltage && !hasConverter(plan)
              ? label
              : t("loadEditor.atVoltage", {
                  label,
                  voltage: words.volts(voltage),
                })
          }
          {...fieldIn(words, draft, "amount", "A")}
        />
      )}
      <NumberField
        label={t(isInverter ? "loadEditor.rating" : "loadEditor.power")}
        {...fieldIn(words, draft, "amount", "W")}
      />
      {isInverter && (
        <NumberField label={t("loadEditor.idle")} {...form.number("idleW")} />
      )}
    </FieldPair>
  );
}

/** The same at start-up, or at most for what has no start. */
export function PeakFields({ draft }: { draft: LoadDraft }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { values } = draft.form;
  const isDirect = drawsDirectly(values);
  // Not by its name, which would rename the fields as it is typed.
  const starts = startsUp({ deviceId: values.deviceId, name: "" });
  return (
    <HintGroup
      hint={t(isDirect ? "loadEditor.peakHint" : "loadEditor.surgeHint")}
    >
      <FieldPair>
        {isDirect && (
          <NumberField
            label={t(
              starts
                ? "loadEditor.startUpCurrent"
                : "loadEditor.highestCurrent",
            )}
            placeholder={t("editing.optional")}
            {...fieldIn(words, draft, "peak", "A")}
          />
        )}
        <NumberField
          label={t(starts ? "loadEditor.startUp" : "loadEditor.highestPower")}
          placeholder={t("editing.optional")}
          {...fieldIn(words, draft, "peak", "W")}
        />
      </FieldPair>
    </HintGroup>
  );
}
