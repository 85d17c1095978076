import type { ReactElement } from "react";
import { EmptyState } from "components/EmptyState";
import { Reveal, useNewRowId } from "components/page/Reveal";
import { Scroll } from "components/page/Scroll";
import { useWords } from "i18n";
import { FixableFindings } from "screens/fixes/FixableFindings";
import { findingsAbout, type Plan } from "sizing";
import { evaluationOf } from "store";
import { ChargeCard } from "./ChargeCard";
import { ChargerCard } from "./ChargerCard";

export function ChargersTab({ plan }: { plan: Plan }): ReactElement {
  const { t } = useWords();
  const newId = useNewRowId(plan.chargers);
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
      <ChargeCard plan={plan} />
      <FixableFindings
        plan={plan}
        findings={findingsAbout(evaluationOf(plan).findings, {
          kind: "charging",
        })}
      />
      {plan.chargers.map((charger) => (
        <Reveal key={charger.id} isNew={charger.id === newId}>
          <ChargerCard plan={plan} charger={charger} />
        </Reveal>
      ))}
    </Scroll>
  );
}
