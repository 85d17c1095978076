import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { findComponent } from "catalog";
import { EmptyState } from "components/EmptyState";
import { Figure } from "components/Figure";
import { Icon } from "components/Icon";
import { AnswerCard, Card, Hint, Wrap } from "components/layout";
import { FindingLine, FindingList } from "components/Notice";
import { Scroll } from "components/page/Scroll";
import { Row } from "components/Row";
import { componentName, facts, useWords } from "i18n";
import { LeadFigures } from "screens/cable/LeadFigures";
import { dailyAhOf, findingsAbout, type Plan } from "sizing";
import { evaluationOf } from "store";

export function ChargersTab({ plan }: { plan: Plan }): ReactElement {
  const { t, amps, volts, hours, ampHours } = useWords();
  const navigation = useNavigation();
  const { charging, energy, chargerLeads, findings } = evaluationOf(plan);

  if (plan.chargers.length === 0) {
    return (
      <Scroll>
        <EmptyState
          small
          icon="solar"
          title={t("chargers.emptyTitle")}
          text={t("chargers.emptyText")}
        />
      </Scroll>
    );
  }
  return (
    <Scroll>
      <AnswerCard>
        <Wrap>
          <Figure
            share="45%"
            label={t("chargers.charged")}
            value={ampHours(charging.dailyAh)}
            tone="accent"
          />
          <Figure
            share="45%"
            label={t("chargers.used")}
            value={ampHours(energy.dailyAh)}
          />
        </Wrap>
      </AnswerCard>
      <FindingList findings={findingsAbout(findings, { kind: "charging" })} />
      {plan.chargers.map((charger) => {
        const { id, systemId, type } = charger;
        const part = findComponent(charger.componentId);
        const detail = facts(
          part && componentName(part),
          amps(charger.outputA),
          volts(charger.outputV),
          charger.enabled
            ? t("units.perDay", { amount: hours(charger.hoursPerDay) })
            : t("chargers.off"),
        );
        return (
          <Card
            key={id}
            onPress={() =>
              navigation.navigate("ChargerEditor", { systemId, id })
            }
          >
            <Row
              icon={type}
              title={t(`chargerType.${type}`)}
              detail={detail}
              end={<Icon name="next" tone="muted" />}
            />
            <LeadFigures dailyAh={dailyAhOf(charger)} lead={chargerLeads[id]} />
            <FindingLine
              findings={findingsAbout(findings, { kind: "charger", id })}
            />
          </Card>
        );
      })}
      <Hint>{t("chargers.leadHint")}</Hint>
    </Scroll>
  );
}
