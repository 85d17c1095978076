import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { findComponent } from "catalog";
import { AddCard } from "components/buttons";
import { Icon } from "components/Icon";
import { Card, Section } from "components/layout";
import { FindingList } from "components/Notice";
import { Row } from "components/Row";
import { batteryLines, useWords } from "i18n";
import { findingsAbout, type Finding, type Plan } from "sizing";

export function BatteryCards({
  plan,
  findings,
}: {
  plan: Plan;
  findings: readonly Finding[];
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const systemId = plan.system.id;
  return (
    <Section title={t("planner.batteries")}>
      {plan.batteries.map((battery) => {
        const part = findComponent(battery.componentId);
        return (
          <Card
            key={battery.id}
            onPress={() =>
              navigation.navigate("BatteryEditor", { systemId, id: battery.id })
            }
          >
            <Row
              icon="battery"
              {...batteryLines(words, battery, part)}
              end={<Icon name="next" tone="muted" />}
            />
            <FindingList
              findings={findingsAbout(findings, {
                kind: "battery",
                id: battery.id,
              })}
            />
          </Card>
        );
      })}
      <AddCard
        label={t("planner.add")}
        onPress={() => navigation.navigate("BatteryEditor", { systemId })}
      />
    </Section>
  );
}
