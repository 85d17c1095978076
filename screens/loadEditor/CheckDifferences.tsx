import type { ReactElement } from "react";
import { Notice } from "components/Notice";
import { sentences, useWords } from "i18n";
import { insulationLabel } from "screens/editing/choices";
import type { System } from "sizing";
import type { LoadDraft } from "./loadKind";

/** Says why a quick check's answer may be another in the system that it joins. */
export function CheckDifferences({
  draft: { form, plan },
  checkedIn,
}: {
  draft: LoadDraft;
  checkedIn: System;
}): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const { dropLimitPct, insulation } = form.values;
  function difference(
    label: string,
    textOf: (system: System) => string,
  ): string | false {
    const [was, now] = [textOf(checkedIn), textOf(plan.system)];
    return was !== now && t("quickCheck.instead", { label, was, now });
  }
  const text = sentences(
    difference(t("systemEditor.voltage"), ({ voltage }) =>
      words.volts(voltage),
    ),
    difference(t("systemEditor.dropLimit"), ({ defaultDropPct }) =>
      words.percent(dropLimitPct ?? defaultDropPct),
    ),
    difference(t("systemEditor.standard"), ({ wireStandard }) =>
      t(`systemEditor.${wireStandard}`),
    ),
    difference(t("systemEditor.insulation"), (system) =>
      insulationLabel(
        words,
        plan.system.wireStandard,
        insulation ?? system.insulation,
      ),
    ),
  );
  return text ? (
    <Notice severity="note" title={t("quickCheck.differs")} text={text} />
  ) : null;
}
