import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { Icon } from "components/Icon";
import { Card, Hint, Section } from "components/layout";
import { FindingNotice } from "components/Notice";
import { Scroll } from "components/page/Scroll";
import { Row } from "components/Row";
import { Touchable } from "components/Touchable";
import { subjectName, useWords } from "i18n";
import { FixButtons } from "screens/fixes/FixButtons";
import { showDayOf } from "screens/planner/shownDay";
import { ExportButtons } from "screens/preview/ExportButtons";
import { isCable, worstFirst, type Finding, type Plan } from "sizing";
import { evaluationOf } from "store";
import { LinksCard } from "./LinksCard";
import { MissingLengths } from "./MissingLengths";
import { openEditor } from "./openEditor";
import { SharedCableCard } from "./SharedCableCard";
import { SummaryFigures } from "./SummaryFigures";
import type { Tab } from "./tabs";

/** A hundred loads can have as many findings, which would bury the exports. */
const FIRST_FINDINGS = 6;

const TAB_OF = {
  loads: "loads",
  bank: "batteries",
  charging: "chargers",
} as const;

export function SummaryTab({
  plan,
  onOpenTab,
}: {
  plan: Plan;
  onOpenTab: (tab: Tab) => void;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const systemId = plan.system.id;
  const evaluation = evaluationOf(plan);
  const { main, links, stringFuse } = evaluation;
  const findings = worstFirst(evaluation.findings);
  const shown = showsAll ? findings : findings.slice(0, FIRST_FINDINGS);

  function openFix(finding: Finding): void {
    const { subject } = finding;
    showDayOf(plan, finding);
    if (isCable(subject) || subject.kind === "battery")
      openEditor(navigation, systemId, subject);
    else if (subject.kind === "system") navigation.goBack();
    else onOpenTab(TAB_OF[subject.kind]);
  }

  return (
    <Scroll>
      <SummaryFigures evaluation={evaluation} plan={plan} />
      {findings.length > 0 && (
        <Section title={t("summary.findings")}>
          {shown.map((finding, index) => (
            <FindingNotice
              key={`${index} ${finding.code}`}
              finding={finding}
              about={subjectName(words, plan, finding.subject)}
              onPress={() => openFix(finding)}
            >
              <FixButtons plan={plan} finding={finding} />
            </FindingNotice>
          ))}
          {shown.length < findings.length && (
            <QuietLink
              label={t("summary.showAll", { total: findings.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Section>
      )}
      <MissingLengths plan={plan} />
      {main && main.run.lengthOneWayM !== null && (
        <SharedCableCard system={plan.system} circuit={main} />
      )}
      {links && (
        <LinksCard
          links={links}
          stringFuse={stringFuse}
          voltage={plan.system.voltage}
        />
      )}
      <Section title={t("summary.documents")}>
        {(["diagram", "parts"] as const).map((kind) => (
          <Card key={kind}>
            <Touchable
              onPress={() => navigation.navigate("Preview", { systemId, kind })}
            >
              <Row
                icon={kind}
                title={t(`documents.${kind}`)}
                detail={t("documents.preview")}
                end={<Icon name="next" tone="muted" />}
              />
            </Touchable>
            <ExportButtons plan={plan} kind={kind} />
          </Card>
        ))}
      </Section>
      <Hint>{t("app.disclaimer")}</Hint>
    </Scroll>
  );
}
