import type { ReactElement } from "react";
import { EmptyState } from "components/EmptyState";
import { useNewRowId } from "components/page/Reveal";
import { Scroll } from "components/page/Scroll";
import { useWords } from "i18n";
import { FixableFindings } from "screens/fixes/FixableFindings";
import { useShownDay } from "screens/planner/shownDay";
import { findingsAbout, type Plan } from "sizing";
import { evaluationOf } from "store";
import { ChargeCard } from "./ChargeCard";
import { chargerGroupsOf } from "./rows";
import { RunList } from "./RunList";

export function ChargersTab({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t } = words;
  const evaluation = evaluationOf(plan);
  const day = useShownDay(plan);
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
      <RunList
        systemId={plan.system.id}
        groups={chargerGroupsOf({ words, plan, evaluation, day })}
        newId={newId}
      />
      <FixableFindings
        plan={plan}
        findings={findingsAbout(evaluation.findings, {
          kind: "charging",
        })}
      />
    </Scroll>
  );
}
