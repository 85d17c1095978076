import type { ReactElement } from "react";
import { Choice } from "components/Segments";
import { Toggle } from "components/Toggle";
import { useWords } from "i18n";
import { ROUTINGS, type Surroundings } from "sizing";

export function SurroundingsFields({
  routing,
  engineSpace,
  onChange,
}: Surroundings & {
  onChange: (changes: Partial<Surroundings>) => void;
}): ReactElement {
  const { t } = useWords();
  return (
    <>
      <Choice
        label={t("cable.routing")}
        hint={t(`cable.hint.${routing}`)}
        options={ROUTINGS}
        labelOf={(option) => t(`cable.option.${option}`)}
        value={routing}
        onChange={(option) => onChange({ routing: option })}
      />
      <Toggle
        label={t("cable.engineSpace")}
        hint={t("cable.engineSpaceHint")}
        value={engineSpace}
        onChange={(isOn) => onChange({ engineSpace: isOn })}
      />
    </>
  );
}
