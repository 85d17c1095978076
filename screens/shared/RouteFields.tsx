import type { ReactElement } from "react";
import { Choice } from "components/Segments";
import { Toggle } from "components/Toggle";
import { useWords } from "i18n";
import { ROUTINGS, type Route } from "sizing";

export function RouteFields({
  routing,
  engineSpace,
  onChange,
}: Route & { onChange: (changes: Partial<Route>) => void }): ReactElement {
  const { t } = useWords();
  return (
    <>
      <Choice
        label={t("route.routing")}
        hint={t(`route.hint.${routing}`)}
        options={ROUTINGS}
        labelOf={(option) => t(`route.option.${option}`)}
        value={routing}
        onChange={(option) => onChange({ routing: option })}
      />
      <Toggle
        label={t("route.engineSpace")}
        hint={t("route.engineSpaceHint")}
        value={engineSpace}
        onChange={(isOn) => onChange({ engineSpace: isOn })}
      />
    </>
  );
}
