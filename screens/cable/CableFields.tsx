import type { ReactElement } from "react";
import { HintGroup } from "components/form/hints";
import { FieldPair, NumberField } from "components/form/NumberField";
import { Reveal } from "components/page/Reveal";
import { useWords } from "i18n";
import { CableComponent, offeredSlotOf } from "./CableComponent";
import type { CableForm } from "./cableForm";
import { InstalledFields } from "./InstalledFields";

interface CableFieldsProps {
  cable: CableForm;
  /** Says where to measure. */
  hint: string;
  /** For a form's second cable. */
  labels?: { length: string; dropLimit: string };
}

/** What every cable shows. Its other fields are in `CableMore`. */
export function CableFields({
  cable,
  hint,
  labels,
}: CableFieldsProps): ReactElement {
  const { t, number } = useWords();
  const { circuit, fields } = cable;
  const slot = offeredSlotOf(cable);
  return (
    <>
      {slot && (
        <Reveal isNew>
          <CableComponent cable={cable} slot={slot} />
        </Reveal>
      )}
      <HintGroup hint={hint}>
        <FieldPair>
          <NumberField
            label={labels?.length ?? t("cable.length")}
            {...fields.number("lengthOneWayM")}
          />
          <NumberField
            label={labels?.dropLimit ?? t("loadEditor.dropLimit")}
            placeholder={
              circuit
                ? number(circuit.run.limitPct, 1)
                : t("loadEditor.dropDefault")
            }
            {...fields.number("dropLimitPct")}
          />
        </FieldPair>
      </HintGroup>
      <InstalledFields cable={cable} />
    </>
  );
}
