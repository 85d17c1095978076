import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card, Hint, Section } from "components/layout";
import { subjectName, useWords, wireText } from "i18n";
import type { CableSubject, Plan } from "sizing";
import { evaluationOf } from "store";
import { LinkRow } from "./LinkRow";
import { openEditor } from "./openEditor";

/** The cables with no length, and that of a solar charger whose panels are not given. */
export function MissingLengths({ plan }: { plan: Plan }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const missing: { subject: CableSubject; detail: string }[] = [];
  for (const { node, subject, circuit } of evaluationOf(plan).runs) {
    if (circuit?.run.lengthOneWayM === null)
      missing.push({ subject, detail: wireText(words, circuit) });
    if (
      node.kind === "charger" &&
      node.cable.type === "solar" &&
      node.children.length === 0
    )
      missing.push({
        subject: { kind: "array", id: node.cable.id },
        detail: t("summary.noPanels"),
      });
  }
  if (missing.length === 0) return null;
  return (
    <Section title={t("summary.missingLengths")}>
      <Hint>{t("summary.missingHint")}</Hint>
      <Card>
        {missing.map(({ subject, detail }) => (
          <LinkRow
            key={`${subject.kind} ${subject.id}`}
            title={subjectName(words, plan, subject) ?? ""}
            detail={detail}
            onPress={() => openEditor(navigation, plan.system.id, subject)}
          />
        ))}
      </Card>
    </Section>
  );
}
