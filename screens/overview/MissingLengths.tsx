import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Icon } from "components/Icon";
import { Card, Hint, Section } from "components/layout";
import { Row } from "components/Row";
import { subjectName, useWords, wireText } from "i18n";
import type { Plan } from "sizing";
import { evaluationOf } from "store";
import { openEditor } from "./openEditor";

export function MissingLengths({ plan }: { plan: Plan }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const missing = evaluationOf(plan).runs.filter(
    ({ circuit }) => circuit?.run.lengthOneWayM === null,
  );
  if (missing.length === 0) return null;
  return (
    <Section title={t("summary.missingLengths")}>
      <Hint>{t("summary.missingHint")}</Hint>
      {missing.map(({ subject, circuit }) => (
        <Card
          key={`${subject.kind} ${subject.id}`}
          onPress={() => openEditor(navigation, plan.system.id, subject)}
        >
          <Row
            title={subjectName(words, plan, subject) ?? ""}
            detail={wireText(words, circuit)}
            end={<Icon name="next" tone="muted" />}
          />
        </Card>
      ))}
    </Section>
  );
}
