import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { AnswerCard, Hint, Wrap } from "components/layout";
import { facts, type Words } from "i18n";
import { usesOf, type LoadDraft } from "./loadKind";

/** For `EditorPage`. An appliance has no circuit, so its answer is what it takes, on the first kind of day. */
export function applianceAnswerOf(
  { t, wattHours, amps }: Words,
  { form, plan, answer }: LoadDraft,
): { answer: ReactElement; briefAnswer: string } {
  const use = answer((each, row) => usesOf(each, row)[0]);
  const energy = wattHours(use?.dailyWh ?? null);
  const current = amps(use?.drawA ?? null);
  const reason = t(
    form.values.amount === null ? "loadEditor.needsPower" : "input.checkFields",
  );
  return {
    briefAnswer: use ? facts(energy, current) : reason,
    answer: (
      <AnswerCard gap={6}>
        <Wrap>
          <Figure
            label={t("loads.dailyUse")}
            value={energy}
            caption={plan.system.dayNames?.[0]}
            tone="accent"
            share="45%"
          />
          <Figure
            label={t("loadEditor.fromBattery")}
            value={current}
            share="45%"
          />
        </Wrap>
        <Hint>{use ? t("loads.viaInverter") : reason}</Hint>
      </AnswerCard>
    ),
  };
}
