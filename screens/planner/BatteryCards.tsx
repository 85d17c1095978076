import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { findComponent } from "catalog";
import { AddCard } from "components/buttons";
import { Icon } from "components/Icon";
import { Card, Section } from "components/layout";
import { Reveal, useNewRowId } from "components/page/Reveal";
import { Row } from "components/Row";
import { Touchable } from "components/Touchable";
import { batteryLines, useWords } from "i18n";
import { showRefusal } from "screens/editing/save";
import { FixableFindings } from "screens/fixes/FixableFindings";
import { findingsAbout, MAX_BATTERY_ROWS, problemsIn, type Plan } from "sizing";
import { bankEvaluationOf } from "store";

export function BatteryCards({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const systemId = plan.system.id;
  const newId = useNewRowId(plan.batteries);
  const problems = problemsIn(bankEvaluationOf(plan).findings);

  function add(): void {
    if (plan.batteries.length >= MAX_BATTERY_ROWS)
      showRefusal(words, "tooManyBatteries");
    else navigation.navigate("BatteryEditor", { systemId });
  }

  return (
    <Section title={t("planner.batteries")}>
      {plan.batteries.map((battery) => {
        const { id, componentId } = battery;
        return (
          <Reveal key={id} isNew={id === newId}>
            <Card>
              <Touchable
                onPress={() =>
                  navigation.navigate("BatteryEditor", { systemId, id })
                }
              >
                <Row
                  icon="battery"
                  {...batteryLines(words, battery, findComponent(componentId))}
                  end={<Icon name="next" tone="muted" />}
                />
              </Touchable>
              <FixableFindings
                plan={plan}
                findings={findingsAbout(problems, { kind: "battery", id })}
              />
            </Card>
          </Reveal>
        );
      })}
      <AddCard label={t("planner.add")} onPress={add} />
    </Section>
  );
}
