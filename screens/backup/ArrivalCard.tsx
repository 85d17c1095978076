import type { ReactElement } from "react";
import { Card, Divider, Hint, Stack } from "components/layout";
import { Row } from "components/Row";
import { Segments } from "components/Segments";
import { ThemedText } from "components/ThemedText";
import { facts, systemText, useWords, type Words } from "i18n";
import type { Plan } from "sizing";
import { differencesBetween } from "store/backup/comparing";
import type { Arrival } from "store/backup/importing";
import { dateText } from "./dateText";
import { subjectsText } from "./subjectsText";

interface ArrivalCardProps {
  arrival: Arrival;
  replaces: boolean;
  onChoose: (replaces: boolean) => void;
}

const TONES = {
  new: "accent",
  identical: "muted",
  differs: "warning",
} as const;

function contentsOf(words: Words, { system, loads }: Plan): string {
  const { t } = words;
  const changed = new Date(system.updatedAt);
  const time = !Number.isNaN(changed.getTime()) && dateText(words, changed);
  const contents = facts(
    systemText(words, system),
    t("systems.loads", { count: loads.length }),
    system.incomplete && t("backup.incomplete"),
  );
  return time ? `${contents}\n${t("backup.changedAt", { time })}` : contents;
}

/** What "Replace it" would do, row by row. */
function Replacement({
  stored,
  plan,
}: Record<"stored" | "plan", Plan>): ReactElement {
  const words = useWords();
  const { added, changed, removed } = differencesBetween(stored, plan);
  const lines = [
    [
      "renames",
      stored.system.name === plan.system.name ? "" : plan.system.name,
    ],
    ["adds", subjectsText(words, plan, added)],
    ["changes", subjectsText(words, plan, changed)],
    ["removes", subjectsText(words, stored, removed)],
  ] as const;
  return (
    <Stack gap={2}>
      {lines.map(([verb, names]) =>
        names ? (
          <ThemedText key={verb} look="small">
            {words.t(`backup.replacing.${verb}`, { names })}
          </ThemedText>
        ) : null,
      )}
    </Stack>
  );
}

/** One system of a file, and what the import will do with it. */
export function ArrivalCard({
  arrival: { plan, standing, stored, copy },
  replaces,
  onChoose,
}: ArrivalCardProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const onDevice = t("backup.onDevice", { name: stored?.system.name });
  return (
    <Card>
      <Row
        icon={plan.system.vesselType}
        title={plan.system.name}
        detail={contentsOf(words, plan)}
      >
        <ThemedText look="label" tone={TONES[standing]}>
          {t(`backup.standings.${standing}`)}
        </ThemedText>
        {copy && <Hint>{t("backup.keptAs", { name: copy.system.name })}</Hint>}
      </Row>
      {stored && standing === "differs" && (
        <>
          <Divider />
          <Row title={onDevice} detail={contentsOf(words, stored)} />
          <Replacement stored={stored} plan={plan} />
          <Segments
            label={onDevice}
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
