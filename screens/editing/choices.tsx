import type { ReactElement } from "react";
import { Choice } from "components/Segments";
import { insulationText, useWords, type Words } from "i18n";
import {
  CHEMISTRIES,
  INSULATIONS,
  LENGTH_UNITS,
  VOLTAGES,
  WIRE_STANDARDS,
  type Chemistry,
  type Insulation,
  type LengthUnit,
  type Voltage,
  type WireStandard,
} from "sizing";

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => unknown;
}

export function VoltageChoice(props: ChoiceProps<Voltage>): ReactElement {
  const { t, volts } = useWords();
  return (
    <Choice
      {...props}
      label={t("systemEditor.voltage")}
      options={VOLTAGES}
      labelOf={volts}
    />
  );
}

export function insulationLabel(
  words: Words,
  standard: WireStandard,
  insulation: Insulation,
): string {
  return words.t(`systemEditor.insulationOption.${insulation}`, {
    temperature: insulationText(words, standard, insulation),
  });
}

export function InsulationChoice({
  standard,
  ...props
}: ChoiceProps<Insulation> & { standard: WireStandard }): ReactElement {
  const words = useWords();
  return (
    <Choice
      {...props}
      label={words.t("systemEditor.insulation")}
      hint={words.t("systemEditor.insulationHint")}
      options={INSULATIONS}
      labelOf={(option) => insulationLabel(words, standard, option)}
    />
  );
}

export function StandardChoice(props: ChoiceProps<WireStandard>): ReactElement {
  const { t } = useWords();
  return (
    <Choice
      {...props}
      label={t("systemEditor.standard")}
      options={WIRE_STANDARDS}
      labelOf={(option) => t(`systemEditor.${option}`)}
    />
  );
}

export function LengthUnitChoice(props: ChoiceProps<LengthUnit>): ReactElement {
  const { t } = useWords();
  return (
    <Choice
      {...props}
      label={t("systemEditor.lengthUnit")}
      options={LENGTH_UNITS}
      labelOf={(option) => t(`systemEditor.${option}`)}
    />
  );
}

export function ChemistryChoice(props: ChoiceProps<Chemistry>): ReactElement {
  const { t } = useWords();
  return (
    <Choice
      {...props}
      label={t("planner.chemistry")}
      options={CHEMISTRIES}
      labelOf={(option) => t(`chemistry.${option}`)}
    />
  );
}
