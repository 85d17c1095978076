import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { QuietLink } from "components/buttons";
import { Fold } from "components/Fold";
import { useWords } from "i18n";
import { FixableFindings } from "screens/fixes/FixableFindings";
import { showDayOf } from "screens/planner/shownDay";
import { isCable, problemsIn, type Finding, type Plan } from "sizing";
import { evaluationOf } from "store";
import { causesFirst } from "./causesFirst";
import { openEditor } from "./openEditor";
import type { Tab } from "./tabs";

/** A hundred loads can have as many findings, which would bury all else. */
const FIRST_FINDINGS = 6;

const TAB_OF = {
  loads: "loads",
  bank: "batteries",
  charging: "chargers",
} as const;

interface FindingsProps {
  plan: Plan;
  onOpenTab: (tab: Tab) => void;
}

function FindingList({
  plan,
  onOpenTab,
  findings,
}: FindingsProps & { findings: readonly Finding[] }): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  // A single finding is not worth hiding behind a link.
  const isCut = !showsAll && findings.length > FIRST_FINDINGS + 1;
  const shown = causesFirst(plan, findings).slice(
    0,
    isCut ? FIRST_FINDINGS : Infinity,
  );

  function open(finding: Finding): void {
    const { subject } = finding;
    showDayOf(plan, finding);
    if (isCable(subject) || subject.kind === "battery")
      openEditor(navigation, plan.system.id, subject);
    else if (subject.kind === "system") navigation.goBack();
    else onOpenTab(TAB_OF[subject.kind]);
  }

  return (
    <>
      <FixableFindings plan={plan} findings={shown} onOpen={open} />
      {isCut && (
        <QuietLink
          label={t("summary.showAll", { total: findings.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

export function Problems(props: FindingsProps): ReactElement {
  const { findings } = evaluationOf(props.plan);
  return <FindingList {...props} findings={problemsIn(findings)} />;
}

/** Notes change no status, so they wait to be asked for. */
export function Notes(props: FindingsProps): ReactElement | null {
  const { t } = useWords();
  const notes = evaluationOf(props.plan).findings.filter(
    ({ severity }) => severity === "note",
  );
  if (notes.length === 0) return null;
  return (
    <Fold title={t("summary.notes", { count: notes.length })}>
      <FindingList {...props} findings={notes} />
    </Fold>
  );
}
