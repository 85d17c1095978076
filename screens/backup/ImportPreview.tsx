import { useEffect, useMemo, useState, type ReactElement } from "react";
import { FlatList } from "react-native";
import { ActionButton } from "components/buttons";
import { Hint, Stack } from "components/layout";
import { Page, pageStyles } from "components/page/Page";
import { Toggle } from "components/Toggle";
import { ThemedText } from "components/ThemedText";
import { facts, useWords } from "i18n";
import { reportOn, saveUndoably } from "screens/editing/save";
import { database, useStore, type Data } from "store";
import { areEqual } from "store/equal";
import { arrivalsIn, importing, type Arrival } from "store/importing";
import { isCoveredBy } from "store/persistence/covered";
import { ArrivalCard } from "./ArrivalCard";

interface ImportPreviewProps {
  fileName: string;
  data: Data;
  savedAt: Date | null;
  isRestoring: boolean;
  onClose: () => void;
  onImported: () => void;
}

/** What a file holds. Nothing is stored until "Import". */
export function ImportPreview({
  fileName,
  data: file,
  savedAt,
  isRestoring,
  onClose,
  onImported,
}: ImportPreviewProps): ReactElement {
  const words = useWords();
  const { t } = words;
  // Fixed, so that the choices stay as shown. The import itself looks at the store again.
  const [{ data, damaged }] = useState(useStore.getState);
  const arrivals = useMemo(() => arrivalsIn(file, data), [file, data]);

  const [choices, setChoices] = useState(new Map<string, boolean>());
  const replaces = (arrival: Arrival): boolean =>
    arrival.standing === "differs" &&
    (choices.get(arrival.plan.system.id) ??
      (isRestoring && arrival.stored.system.incomplete));
  const replaced = new Set(
    arrivals.filter(replaces).map(({ plan }) => plan.system.id),
  );

  const offersSettings =
    file.settings.length > 0 && !areEqual(file.settings, data.settings);
  const [takesSettings, setTakesSettings] = useState(
    offersSettings && data.settings.length === 0,
  );

  const restoresAll = data.systems.every(
    ({ id, incomplete }) => !incomplete || replaced.has(id),
  );
  const offersDiscard = isRestoring && restoresAll && damaged.length > 0;
  // By itself the app discards only text that holds nothing beyond this file. Lost systems carry no mark to tell by.
  const [isCovered, setCovered] = useState(false);
  useEffect(() => {
    if (isRestoring && !damaged.includes("systems"))
      database.unreadableText().then(
        (text) => setCovered(isCoveredBy(text, file)),
        () => setCovered(false),
      );
  }, [isRestoring, damaged, file]);
  const [chosenDiscard, setDiscards] = useState<boolean | null>(null);
  const discards = chosenDiscard ?? (replaced.size > 0 && isCovered);

  const count = arrivals.filter((each) => each.standing !== "identical").length;

  async function run(): Promise<void> {
    const change = importing(file, { replaced, takesSettings });
    const done =
      count > 0 ? t("backup.imported", { count }) : t("backup.settingsTaken");
    if (!(await saveUndoably(words, change, done))) return;
    if (offersDiscard && discards)
      await reportOn(words, database.discardUnreadable());
    onImported();
  }

  const header = (
    <Stack>
      <Stack gap={2}>
        <ThemedText look="strong">{fileName}</ThemedText>
        <Hint>
          {facts(
            t("backup.systems", { count: arrivals.length }),
            savedAt?.toLocaleDateString(words.language, { dateStyle: "long" }),
          )}
        </Hint>
      </Stack>
      {offersSettings && (
        <Toggle
          label={t("backup.takeSettings")}
          detail={t("backup.takeSettingsHint")}
          value={takesSettings}
          onChange={setTakesSettings}
        />
      )}
      {offersDiscard && (
        <Toggle
          label={t("backup.discardAfter")}
          detail={t("backup.discardAfterHint")}
          value={discards}
          onChange={setDiscards}
        />
      )}
    </Stack>
  );

  return (
    <Page
      title={t("backup.open")}
      onClose={onClose}
      footer={
        count > 0 || takesSettings ? (
          <ActionButton label={t("backup.import")} onPress={run} />
        ) : (
          <ActionButton
            look="quiet"
            label={t("backup.nothingNew")}
            onPress={onClose}
          />
        )
      }
    >
      <FlatList
        tabIndex={0}
        contentContainerStyle={pageStyles.content}
        data={arrivals}
        extraData={choices}
        keyExtractor={({ plan }) => plan.system.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ArrivalCard
            arrival={item}
            replaces={replaces(item)}
            onChoose={(choice) =>
              setChoices(new Map(choices).set(item.plan.system.id, choice))
            }
          />
        )}
      />
    </Page>
  );
}
