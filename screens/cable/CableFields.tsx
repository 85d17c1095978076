import type { ReactElement } from "react";
import { HintGroup } from "components/form/hints";
import { FieldPair, NumberField } from "components/form/NumberField";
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
    <HintGroup hint={hint}>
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
    </HintGroup>
  );
}
