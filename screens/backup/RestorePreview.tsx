import { useMemo, useState, type ReactElement } from "react";
import { Card, Hint } from "components/layout";
import { showToast } from "components/page/toast";
import { Row } from "components/Row";
import { ThemedText } from "components/ThemedText";
import { Toggle } from "components/Toggle";
import { useWords } from "i18n";
import { offerUndo, reportOn } from "screens/editing/save";
import type { Plan } from "sizing";
import { database, useStore } from "store";
import { differencesBetween } from "store/backup/comparing";
import { holdsAllOf, restoring } from "store/backup/restoring";
import type { Salvage } from "store/backup/salvage";
import { planIn, plansChanged, plansIn } from "store/plans";
import { discardUnreadable } from "./discardUnreadable";
import { PreviewPage, type PreviewProps } from "./PreviewPage";
import { subjectsText } from "./subjectsText";

interface RestoredCardProps {
  plan: Plan;
  stored: Plan | null;
  inFile: Plan | null;
}

function RestoredCard({
  plan,
  stored,
  inFile,
}: RestoredCardProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { system } = plan;
  const names =
    stored && subjectsText(words, plan, differencesBetween(stored, plan).added);
  const outcome = names
    ? t("damage.putsBack", { names })
    : t(
        !stored
          ? "damage.comesBack"
          : inFile
            ? "damage.lacksNothing"
            : "damage.systemNotInFile",
      );
  const isOutdated = system.updatedAt !== inFile?.system.updatedAt;
  return (
    <Card>
      <Row icon={system.vesselType} title={system.name} detail={outcome}>
        {(system.incomplete || isOutdated) && (
          <ThemedText look="label" tone="warning">
            {t(system.incomplete ? "damage.staysMarked" : "damage.olderFile")}
          </ThemedText>
        )}
      </Row>
    </Card>
  );
}

/** What a file would put back of the data that could not be read. */
export function RestorePreview(
  props: PreviewProps & { salvage: Salvage },
): ReactElement {
  const { data: file, salvage } = props;
  const words = useWords();
  const { t } = words;
  const [{ data, damaged }] = useState(useStore.getState);
  const change = useMemo(() => restoring(file, salvage), [file, salvage]);
  const after = useMemo(() => change(data), [change, data]);
  const changed = new Set(plansChanged(data, after));
  const items = [...plansIn(after).values()]
    .filter((plan) => changed.has(plan) || plan.system.incomplete)
    .map((plan) => ({ plan }));
  const hasNews =
    changed.size > 0 || after.settings.length > data.settings.length;

  const hasText = damaged.length > 0;
  const restoresAll = !after.systems.some(({ incomplete }) => incomplete);
  const [discards, setDiscards] = useState(
    restoresAll && holdsAllOf(after, salvage),
  );

  async function run(): Promise<void> {
    const commit = await reportOn(words, database.commit(change));
    if (!commit) return;
    const done = t("damage.restored");
    offerUndo(words, commit, done);
    if (discards && (await discardUnreadable(words)) && hasText)
      showToast(done, false);
    props.onImported();
  }

  return (
    <PreviewPage
      {...props}
      items={items}
      onImport={hasNews ? run : null}
      renderItem={({ plan }) => (
        <RestoredCard
          plan={plan}
          stored={planIn(data, plan.system.id)}
          inFile={planIn(file, plan.system.id)}
        />
      )}
    >
      <Hint>{t(hasNews ? "damage.restoreHint" : "damage.notInFile")}</Hint>
      {hasNews && hasText && restoresAll && (
        <Toggle
          label={t("backup.discardAfter")}
          detail={t("backup.discardAfterHint")}
          value={discards}
          onChange={setDiscards}
        />
      )}
    </PreviewPage>
  );
}
