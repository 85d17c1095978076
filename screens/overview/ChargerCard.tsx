import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { findComponent } from "catalog";
import { Icon } from "components/Icon";
import { Card, Divider, Hint } from "components/layout";
import { FindingLine } from "components/Notice";
import { Fact, Row } from "components/Row";
import { ThemedText } from "components/ThemedText";
import { chargerName, componentName, facts, feedName, useWords } from "i18n";
import { useShownDay } from "screens/planner/shownDay";
import { chargedAhOf, hoursOn, type Charger, type Plan } from "sizing";
import { evaluationOf } from "store";
import { CircuitFigures } from "./CircuitFigures";

export function ChargerCard({
  plan,
  charger,
}: {
  plan: Plan;
  charger: Charger;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { index } = useShownDay(plan);
  const { id, systemId, type, outputA, outputV, panelW } = charger;
  const { chargerLeads, supplies, findings } = evaluationOf(plan);
  const lead = chargerLeads[id];
  const supply = supplies[id];
  const component = findComponent(charger.componentId);
  return (
    <Card
      gap={8}
      onPress={() => navigation.navigate("ChargerEditor", { systemId, id })}
    >
      <Row
        icon={type}
        title={chargerName(words, plan, id) ?? ""}
        detail={facts(
          component && componentName(component),
          words.amps(outputA),
          words.volts(outputV),
          type === "solar" && panelW !== null && words.amount(panelW, "W"),
          charger.enabled
            ? t("units.perDay", {
                amount: words.hours(hoursOn(charger, index)),
              })
            : t("chargers.off"),
        )}
        end={<Icon name="next" tone="muted" />}
      />
      <Fact
        label={t("chargers.charged")}
        value={words.ampHours(chargedAhOf(charger, plan.system.voltage, index))}
      />
      <Divider />
      {lead ? (
        <CircuitFigures circuit={lead} />
      ) : (
        <Hint>
          {t("chargers.sharesCable", {
            name: feedName(words, plan, charger.feed),
          })}
        </Hint>
      )}
      {supply && (
        <>
          <ThemedText look="label">{t("chargers.fromStarter")}</ThemedText>
          <CircuitFigures circuit={supply} />
        </>
      )}
      <FindingLine
        findings={findings.filter(({ subject }) => subject.id === id)}
      />
    </Card>
  );
}
