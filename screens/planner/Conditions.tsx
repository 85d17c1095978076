import type { ReactElement } from "react";
import { Fold } from "components/Fold";
import { Card } from "components/layout";
import { Fact } from "components/Row";
import { Toggle } from "components/Toggle";
import { facts, useWords } from "i18n";
import { DialSlider } from "./DialSlider";
import type { Planner } from "./usePlanner";

export function Conditions({ planner }: { planner: Planner }): ReactElement {
  const { t, amount, percent, ampHours } = useWords();
  const { coldestC, ageing, marginPct, heavyLoads } =
    planner.plan.system.bankPlan;
  const summary = facts(
    amount(coldestC, "°C"),
    ageing && t("planner.conditions.ageing"),
    marginPct > 0 && `${t("planner.conditions.margin")} ${percent(marginPct)}`,
    heavyLoads && t("planner.conditions.heavyLoads"),
  );
  return (
    <Fold title={t("planner.conditions.title")} summary={summary}>
      {/* The headline has scrolled away by here. */}
      <Card>
        <Fact
          label={t("planner.recommended")}
          value={ampHours(planner.evaluation.bank.recommendedAh)}
        />
      </Card>
      <DialSlider
        planner={planner}
        dial="coldestC"
        label={t("planner.conditions.coldest")}
        hint={t("planner.conditions.coldestHint")}
      />
      <Toggle
        label={t("planner.conditions.ageing")}
        hint={t("planner.conditions.ageingHint")}
        value={ageing}
        onChange={(isOn) => planner.setCondition({ ageing: isOn })}
      />
      <DialSlider
        planner={planner}
        dial="marginPct"
        label={t("planner.conditions.margin")}
      />
      <Toggle
        label={t("planner.conditions.heavyLoads")}
        hint={t("planner.conditions.heavyLoadsHint")}
        value={heavyLoads}
        onChange={(isOn) => planner.setCondition({ heavyLoads: isOn })}
      />
    </Fold>
  );
}
