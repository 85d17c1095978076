import type { ReactElement } from "react";
import { FieldPair, NumberField } from "components/form/NumberField";
import { Hint, Stack } from "components/layout";
import { useWords } from "i18n";
import type { CableForm } from "./cableForm";

interface CableFieldsProps {
  cable: CableForm;
  /** Says where to measure. */
  hint: string;
  /** For a form's second cable. */
  labels?: { length: string; dropLimit: string };
}

/** What every cable shows. Its other fields are in `CableMore`. */
export function CableFields({
  cable: { fields },
  hint,
  labels,
}: CableFieldsProps): ReactElement {
  const { t } = useWords();
  return (
    <Stack gap={6}>
      <FieldPair>
        <NumberField
          label={labels?.length ?? t("cable.length")}
          {...fields.number("lengthOneWayM")}
        />
        <NumberField
          label={labels?.dropLimit ?? t("loadEditor.dropLimit")}
          placeholder={t("loadEditor.dropDefault")}
          {...fields.number("dropLimitPct")}
        />
      </FieldPair>
      <Hint>{hint}</Hint>
    </Stack>
  );
}
