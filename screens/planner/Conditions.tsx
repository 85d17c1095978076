import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { Fold } from "components/Fold";
import { Card } from "components/layout";
import { Fact } from "components/Row";
import { Toggle } from "components/Toggle";
import { facts, useWords } from "i18n";
import type { Plan, System } from "sizing";
import { bankEvaluationOf } from "store";
import { setCondition } from "./bankActions";
import { DialSlider, type Dials } from "./dials";

/** Leads to adding a second kind of day, or to editing both. */
export function DaysLink({ system }: { system: System }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <QuietLink
      label={t(system.dayNames ? "days.edit" : "days.add")}
      onPress={() => navigation.navigate("DayHours", { systemId: system.id })}
    />
  );
}

export function Conditions({
  plan,
  dials,
}: {
  plan: Plan;
  dials: Dials;
}): ReactElement {
  const words = useWords();
  const { t, amount, percent, ampHours } = words;
  const { id, bankPlan, dayNames } = plan.system;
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
        detail={t("planner.conditions.ageingHint")}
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
        detail={t("planner.conditions.heavyLoadsHint")}
        value={heavyLoads}
        onChange={(isOn) => setCondition(words, id, { heavyLoads: isOn })}
      />
      {!dayNames && plan.loads.length > 0 && <DaysLink system={plan.system} />}
    </Fold>
  );
}
