import type { ReactElement } from "react";
import { EmptyState } from "components/EmptyState";
import { useWords } from "i18n";
import { FixableFindings } from "screens/fixes/FixableFindings";
import { findingsAbout, type Plan } from "sizing";
import { evaluationOf } from "store";
import { ChargeCard } from "./ChargeCard";
import { chargerPlacesOf } from "./places";
import { RunList } from "./RunList";

export function ChargersTab({ plan }: { plan: Plan }): ReactElement {
  const { t } = useWords();
  const { findings } = evaluationOf(plan);
  const isEmpty = plan.chargers.length === 0;
  return (
    <RunList
      plan={plan}
      places={chargerPlacesOf(plan)}
      records={plan.chargers}
      header={
        isEmpty ? (
          <EmptyState
            small
            icon="solar"
            title={t("chargers.emptyTitle")}
            text={t("chargers.emptyText")}
          />
        ) : (
          <ChargeCard plan={plan} />
        )
      }
      footer={
        !isEmpty && (
          <FixableFindings
            plan={plan}
            findings={findingsAbout(findings, { kind: "charging" })}
          />
        )
      }
    />
  );
}
