import type { ReactElement } from "react";
import { findComponent } from "catalog";
import { Hint, Stack } from "components/layout";
import { componentName, useWords } from "i18n";
import { ComponentField } from "screens/library/ComponentField";
import type { ChargerDraft } from "./chargerKind";

/** The library's charger, for as long as the figures are that product's. */
export function ChargerComponent({
  draft: { form, answer, pick },
}: {
  draft: ChargerDraft;
}): ReactElement {
  const { t } = useWords();
  const picked = findComponent(form.values.componentId);
  const isDetached = picked && answer((_, row) => row.componentId === null);
  return (
    <Stack gap={6}>
      <ComponentField
        label={t("chargerEditor.component")}
        component={isDetached ? null : picked}
        onPick={() => pick(["charger"])}
        onDetach={() => form.set({ componentId: null })}
      />
      {isDetached && (
        <Hint>
          {t("chargerEditor.detached", { name: componentName(picked) })}
        </Hint>
      )}
    </Stack>
  );
}
