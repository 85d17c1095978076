import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card, Hint } from "components/layout";
import { Scroll } from "components/page/Scroll";
import { Row } from "components/Row";
import { cablesText, facts, fuseFamilyText, useWords } from "i18n";
import type { Plan } from "sizing";
import { evaluationOf } from "store";
import { Notes, Problems } from "./Findings";
import { LinkRow } from "./LinkRow";
import { MarkAsBuilt } from "./MarkAsBuilt";
import { MissingLengths } from "./MissingLengths";
import { SummaryFigures } from "./SummaryFigures";
import type { Tab } from "./tabs";

function BetweenBatteries({ plan }: { plan: Plan }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const { links, stringFuse } = evaluationOf(plan);
  if (!links) return null;
  return (
    <Row
      icon="battery"
      title={t("summary.between")}
      detail={`${t("summary.links")} ${cablesText(words, links)}`}
    >
      {stringFuse && (
        <Hint>
          {facts(
            `${t("summary.stringFuse")} ${words.amps(stringFuse.fuseA)}`,
            fuseFamilyText(words, stringFuse.fuse, plan.system.voltage),
          )}
        </Hint>
      )}
    </Row>
  );
}

export function SummaryTab({
  plan,
  onOpenTab,
}: {
  plan: Plan;
  onOpenTab: (tab: Tab) => void;
}): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const systemId = plan.system.id;
  return (
    <Scroll>
      <SummaryFigures evaluation={evaluationOf(plan)} plan={plan} />
      <Problems plan={plan} onOpenTab={onOpenTab} />
      <MissingLengths plan={plan} />
      <Card>
        {(["diagram", "parts"] as const).map((kind) => (
          <LinkRow
            key={kind}
            icon={kind}
            title={t(`documents.${kind}`)}
            onPress={() => navigation.navigate("Preview", { systemId, kind })}
          />
        ))}
        <BetweenBatteries plan={plan} />
      </Card>
      <Notes plan={plan} onOpenTab={onOpenTab} />
      <MarkAsBuilt plan={plan} />
      <Hint>{t("app.disclaimer")}</Hint>
    </Scroll>
  );
}
