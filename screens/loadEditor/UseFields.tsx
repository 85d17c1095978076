import type { ReactElement } from "react";
import { NumberField } from "components/form/NumberField";
import { Hint, Stack } from "components/layout";
import { Fact } from "components/Row";
import { energyText, raisedHoursText, useWords } from "i18n";
import { HoursFields } from "screens/editing/HoursFields";
import type { Draft } from "screens/editing/useDraft";
import type { Load } from "sizing";
import type { LoadValues } from "./loadKind";

/** How long a load is on, and what it then uses on each kind of day. */
export function UseFields({
  draft: { form, plan, answer },
}: {
  draft: Draft<Load, LoadValues>;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { id, kind } = form.values;
  const uses = answer(({ days }) =>
    days.map(({ energy }) => energy.uses.find((use) => use.id === id)),
  );
  const hint =
    kind === "inverter"
      ? raisedHoursText(words, uses?.[0])
      : t("loadEditor.dutyHint");
  return (
    <Stack gap={6}>
      <HoursFields plan={plan} fields={form} label={t("loadEditor.hours")}>
        {kind !== "inverter" && (
          <NumberField
            label={t("loadEditor.duty")}
            {...form.number("dutyPct")}
          />
        )}
      </HoursFields>
      {hint ? <Hint>{hint}</Hint> : null}
      {(plan.system.dayNames ?? [t("loads.dailyUse")]).map((label, index) => (
        <Fact
          key={index}
          label={label}
          value={energyText(words, uses?.[index])}
        />
      ))}
    </Stack>
  );
}
