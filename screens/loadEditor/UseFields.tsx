import type { ReactElement } from "react";
import { Hint, Stack } from "components/layout";
import { energyText, raisedHoursText, useWords } from "i18n";
import { HoursFields } from "screens/editing/HoursFields";
import { hasCircuit } from "sizing";
import { CircuitTypeChoice } from "./loadFields";
import type { LoadDraft } from "./loadKind";

/** How long a load is on, how much it matters, and what it uses on each kind of day. */
export function UseFields({
  draft: { form, plan, answer },
}: {
  draft: LoadDraft;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { id } = form.values;
  const uses = answer(({ days }) =>
    days.map(({ energy }) => energy.uses.find((use) => use.id === id)),
  );
  const raised = raisedHoursText(words, uses?.[0]);
  const daily = (plan.system.dayNames ?? [t("loads.dailyUse")]).map(
    (day, index) =>
      t("days.named", { day, text: energyText(words, uses?.[index]) }),
  );
  return (
    <Stack gap={6}>
      <HoursFields plan={plan} fields={form} label={t("loadEditor.hours")}>
        {hasCircuit(form.values) && <CircuitTypeChoice form={form} />}
      </HoursFields>
      {daily.map((text, index) => (
        <Hint key={index}>{text}</Hint>
      ))}
      {raised ? <Hint>{raised}</Hint> : null}
    </Stack>
  );
}
