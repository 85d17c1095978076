import type { ReactElement } from "react";
import { FieldPair, NumberField } from "components/form/NumberField";
import type { NumberFieldState } from "components/form/useForm";
import { useWords } from "i18n";
import type { Draft } from "screens/editing/useDraft";
import type { Load } from "sizing";
import { formatForField } from "utils/formatNumber";
import { AMOUNT_RULES, drawsDirectly, type LoadValues } from "./loadKind";

/** Current and power: typing one works out the other. Inverters and appliances have only their watts. */
export function AmountFields({
  draft: { form, answer },
}: {
  draft: Draft<Load, LoadValues>;
}): ReactElement {
  const { t, decimalMark } = useWords();
  const { kind, amountUnit } = form.values;
  const hasCurrent = drawsDirectly(form.values);
  const typed = form.number("amount");

  function fieldIn(unit: LoadValues["amountUnit"]): NumberFieldState {
    if (unit === amountUnit) return typed;
    const value = answer((_, load) =>
      unit === "A" ? load.currentA : load.powerW,
    );
    return {
      rule: AMOUNT_RULES[unit],
      value,
      text: value === null ? "" : formatForField(value, decimalMark),
      // With no field for the current, its mistake has to show here.
      error: typed.error && !hasCurrent ? t("input.missing") : null,
      refusals: typed.refusals,
      onChangeText(text) {
        form.set({ amountUnit: unit, amount: null });
        form.type("amount", text, unit);
      },
    };
  }

  return (
    <FieldPair>
      {hasCurrent && (
        <NumberField label={t("loadEditor.current")} {...fieldIn("A")} />
      )}
      <NumberField
        label={t(
          kind === "inverter" ? "loadEditor.rating" : "loadEditor.power",
        )}
        {...fieldIn("W")}
      />
      {kind === "inverter" && (
        <NumberField label={t("loadEditor.idle")} {...form.number("idleW")} />
      )}
    </FieldPair>
  );
}
