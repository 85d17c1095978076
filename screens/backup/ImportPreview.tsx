import { useMemo, useState, type ReactElement } from "react";
import { showToast } from "components/page/toast";
import { Choice } from "components/Segments";
import { Toggle } from "components/Toggle";
import { useWords } from "i18n";
import { offerUndo, reportOn } from "screens/editing/save";
import { database, useStore } from "store";
import { arrivalsIn, importing } from "store/backup/importing";
import { areEqual } from "store/equal";
import { plansChanged } from "store/plans";
import { ArrivalCard } from "./ArrivalCard";
import { PreviewPage, type PreviewProps } from "./PreviewPage";

/** What a file would add or replace. */
export function ImportPreview(props: PreviewProps): ReactElement {
  const file = props.data;
  const words = useWords();
  const { t } = words;
  // Fixed, so that the choices stay as shown. The import itself looks at the store again.
  const [{ data }] = useState(useStore.getState);
  const arrivals = useMemo(() => arrivalsIn(file, data), [file, data]);
  const differing = arrivals
    .filter(({ standing }) => standing === "differs")
    .map(({ plan }) => plan.system.id);

  const [replaced, setReplaced] = useState<ReadonlySet<string>>(new Set());
  function choose(id: string, replaces: boolean): void {
    const others = [...replaced].filter((each) => each !== id);
    setReplaced(new Set(replaces ? [...others, id] : others));
  }

  const offersSettings =
    file.settings.length > 0 && !areEqual(file.settings, data.settings);
  const [takesSettings, setTakesSettings] = useState(
    offersSettings && data.settings.length === 0,
  );

  async function run(): Promise<void> {
    const change = importing(file, { replaced, takesSettings });
    const commit = await reportOn(words, database.commit(change));
    if (!commit) return;
    const { before, after } = commit;
    const count = plansChanged(before, after).length;
    if (count > 0) offerUndo(words, commit, t("backup.imported", { count }));
    else if (!areEqual(before.settings, after.settings))
      offerUndo(words, commit, t("backup.settingsTaken"));
    else showToast(t("backup.nothingImported"), false);
    props.onImported();
  }

  const hasNews =
    takesSettings ||
    replaced.size > 0 ||
    arrivals.some(({ standing, copy }) => standing !== "identical" && !copy);
  const forAll =
    replaced.size === 0
      ? "keepBoth"
      : replaced.size === differing.length && "replace";
  return (
    <PreviewPage
      {...props}
      items={arrivals}
      onImport={hasNews ? run : null}
      renderItem={(arrival) => (
        <ArrivalCard
          arrival={arrival}
          replaces={replaced.has(arrival.plan.system.id)}
          onChoose={(replaces) => choose(arrival.plan.system.id, replaces)}
        />
      )}
    >
      {offersSettings && (
        <Toggle
          label={t("backup.takeSettings")}
          detail={t("backup.takeSettingsHint")}
          value={takesSettings}
          onChange={setTakesSettings}
        />
      )}
      {differing.length > 1 && (
        <Choice<string>
          label={t("backup.forAll", { total: differing.length })}
          options={["keepBoth", "replace"]}
          labelOf={(option) =>
            t(option === "replace" ? "backup.replaceAll" : "backup.keepAll")
          }
          value={forAll || "mixed"}
          onChange={(option) =>
            setReplaced(new Set(option === "replace" ? differing : []))
          }
        />
      )}
    </PreviewPage>
  );
}
