import type { ReactElement } from "react";
import { Choice } from "components/Segments";
import { useWords } from "i18n";
import {
  CHEMISTRIES,
  LENGTH_UNITS,
  WIRE_STANDARDS,
  type Chemistry,
  type LengthUnit,
  type WireStandard,
} from "sizing";

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => unknown;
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
