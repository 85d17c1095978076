import type { ReactElement } from "react";
import { Fold } from "components/Fold";
import { Card } from "components/layout";
import { Fact } from "components/Row";
import { Toggle } from "components/Toggle";
import { facts, useWords } from "i18n";
import type { Plan } from "sizing";
import { bankEvaluationOf } from "store";
import { setCondition } from "./bankActions";
import { DialSlider, type Dials } from "./dials";

export function Conditions({
  plan,
  dials,
}: {
  plan: Plan;
  dials: Dials;
}): ReactElement {
  const words = useWords();
  const { t, amount, percent, ampHours } = words;
  const { id, bankPlan } = plan.system;
  const { coldestC, ageing, marginPct, heavyLoads } = bankPlan;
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
          value={ampHours(bankEvaluationOf(plan).bank.recommendedAh)}
        />
      </Card>
      <DialSlider
        dials={dials}
        name="coldest"
        label={t("planner.conditions.coldest")}
        hint={t("planner.conditions.coldestHint")}
      />
      <Toggle
        label={t("planner.conditions.ageing")}
        hint={t("planner.conditions.ageingHint")}
        value={ageing}
        onChange={(isOn) => setCondition(words, id, { ageing: isOn })}
      />
      <DialSlider
        dials={dials}
        name="margin"
        label={t("planner.conditions.margin")}
      />
      <Toggle
        label={t("planner.conditions.heavyLoads")}
        hint={t("planner.conditions.heavyLoadsHint")}
        value={heavyLoads}
        onChange={(isOn) => setCondition(words, id, { heavyLoads: isOn })}
      />
    </Fold>
  );
}
