import type { ReactElement } from "react";
import { FieldPair, NumberField } from "components/form/NumberField";
import type { Form, NumberFieldState } from "components/form/useForm";
import { useWords } from "i18n";
import { RULES } from "screens/editing/rules";
import type { Load } from "sizing";
import { formatForField } from "utils/formatNumber";
import { POWER_RULE, type LoadValues } from "./loadValues";

/** Current and power: typing one works out the other. Inverters and appliances have only their watts. */
export function AmountFields({
  form,
  load,
}: {
  form: Form<LoadValues>;
  load: Load | null;
}): ReactElement {
  const { t, decimalMark } = useWords();
  const { kind, amountUnit } = form.values;
  const typed = form.number("amount");

  function fieldIn(unit: LoadValues["amountUnit"]): NumberFieldState {
    if (unit === amountUnit) return typed;
    const value = load && (unit === "A" ? load.currentA : load.powerW);
    return {
      rule: unit === "A" ? RULES.amps : POWER_RULE,
      value,
      text: value === null ? "" : formatForField(value, decimalMark),
      error: null,
      refusals: typed.refusals,
      onChangeText(text) {
        form.set({ amountUnit: unit, amount: null });
        typed.onChangeText(text);
      },
    };
  }

  return (
    <FieldPair>
      {kind === "dc" && (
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
