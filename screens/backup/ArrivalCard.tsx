import type { ReactElement } from "react";
import { Card, Divider } from "components/layout";
import { Row } from "components/Row";
import { Choice } from "components/Segments";
import { ThemedText } from "components/ThemedText";
import { facts, systemText, useWords, type Words } from "i18n";
import type { Plan } from "sizing";
import type { Arrival } from "store/importing";

interface ArrivalCardProps {
  arrival: Arrival;
  replaces: boolean;
  onChoose: (replaces: boolean) => void;
}

const contentsOf = (words: Words, { system, loads }: Plan): string =>
  facts(
    systemText(words, system),
    words.t("systems.loads", { count: loads.length }),
    system.incomplete && words.t("backup.incomplete"),
  );

/** One system of a file, and what the import will do with it. */
export function ArrivalCard({
  arrival,
  replaces,
  onChoose,
}: ArrivalCardProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { plan, standing } = arrival;
  const tones = {
    new: "accent",
    identical: "muted",
    differs: "warning",
  } as const;
  return (
    <Card>
      <Row
        icon={plan.system.vesselType}
        title={plan.system.name}
        detail={contentsOf(words, plan)}
      >
        <ThemedText look="label" tone={tones[standing]}>
          {t(`backup.standings.${standing}`)}
        </ThemedText>
      </Row>
      {arrival.standing === "differs" && (
        <>
          <Divider />
          <Choice
            label={t("backup.onDevice", { name: arrival.stored.system.name })}
            detail={contentsOf(words, arrival.stored)}
            options={["keepBoth", "replace"] as const}
            labelOf={(option) => t(`backup.${option}`)}
            value={replaces ? "replace" : "keepBoth"}
            onChange={(option) => onChoose(option === "replace")}
          />
        </>
      )}
    </Card>
  );
}
