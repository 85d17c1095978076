import type { ReactElement } from "react";
import { nestedFields } from "components/form/nested";
import { Section, Stack } from "components/layout";
import { Choice } from "components/Segments";
import { useWords } from "i18n";
import { CableAnswer } from "screens/cable/CableAnswer";
import { CableFields } from "screens/cable/CableFields";
import { CableMore } from "screens/cable/CableMore";
import { FindingsToFix } from "screens/editing/DraftFindings";
import { SUPPLY_VOLTAGES, type Component, type Supply } from "sizing";
import type { ChargerDraft } from "./chargerKind";

/** A DC-DC charger's second cable, with an answer of its own. */
export function SupplyFields({
  draft,
  offered,
  reason,
}: {
  draft: ChargerDraft;
  offered: Component | null;
  reason: string;
}): ReactElement {
  const { t, volts } = useWords();
  const fields = nestedFields<"supply", Supply>("supply", draft.form);
  const circuit = draft.circuitOf({ kind: "supply", id: draft.form.values.id });
  const cable = { draft, fields, circuit, offered };
  return (
    <Section title={t("chargerEditor.supply.title")}>
      <Stack gap={16}>
        <Choice
          label={t("chargerEditor.supply.voltage")}
          options={SUPPLY_VOLTAGES}
          labelOf={volts}
          value={fields.values.voltage}
          onChange={(voltage) => fields.set({ voltage })}
        />
        <CableAnswer isSecond cable={cable} reason={reason} />
        <CableFields
          cable={cable}
          hint={t("chargerEditor.supply.lengthHint")}
          labels={{
            length: t("chargerEditor.supply.length"),
            dropLimit: t("chargerEditor.supply.dropLimit"),
          }}
        />
        <FindingsToFix draft={draft} findings={circuit?.findings ?? null} />
        <CableMore
          cable={cable}
          title={t("chargerEditor.supply.more")}
          fuse="makerFuse"
        />
      </Stack>
    </Section>
  );
}
