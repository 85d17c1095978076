import { useEffect, useState, type ReactElement } from "react";
import { ActionButton } from "components/buttons";
import { Hint } from "components/layout";
import { Notice } from "components/Notice";
import { Page } from "components/page/Page";
import { Scroll } from "components/page/Scroll";
import type { PickedFile } from "files/pickFile";
import { useWords } from "i18n";
import { database } from "store";
import { readBackup, type Reading } from "store/backup/readBackup";
import { salvage, type Salvage } from "store/backup/salvage";
import type { ScreenProps } from "types";
import { faultText } from "./faultText";
import { ImportPreview } from "./ImportPreview";
import { useOpened, useOpenFile } from "./openFile";
import { RestorePreview } from "./RestorePreview";

interface Read {
  file: PickedFile;
  reading: Reading;
  /** For a restore. */
  salvaged: Salvage | null;
}

async function read(file: PickedFile, isRestoring: boolean): Promise<Read> {
  try {
    const salvaged = isRestoring ? salvage(await database.losses()) : null;
    return { file, reading: await readBackup(file), salvaged };
  } catch {
    return {
      file,
      reading: { fault: { code: "storeUnreadable" } },
      salvaged: null,
    };
  }
}

/** Null until this very file has been read. */
function useRead(file: PickedFile | null, isRestoring: boolean): Read | null {
  const [last, setLast] = useState<Read | null>(null);
  useEffect(() => {
    let isWanted = true;
    if (file)
      void read(file, isRestoring).then((done) => isWanted && setLast(done));
    return () => {
      isWanted = false;
    };
  }, [file, isRestoring]);
  return last?.file === file ? last : null;
}

export function ImportScreen({
  navigation,
}: ScreenProps<"Import">): ReactElement {
  const words = useWords();
  const { t } = words;
  const { file, isRestoring } = useOpened();
  const openFile = useOpenFile(isRestoring);
  const { reading, salvaged } = useRead(file, isRestoring) ?? {};

  if (file && reading && !reading.fault) {
    const props = {
      ...reading,
      fileName: file.name,
      onClose: navigation.goBack,
      onImported: navigation.popToTop,
    };
    return salvaged ? (
      <RestorePreview {...props} salvage={salvaged} />
    ) : (
      <ImportPreview {...props} />
    );
  }

  const isReading = file && !reading;
  return (
    <Page
      title={t("backup.open")}
      onClose={navigation.goBack}
      footer={
        !isReading && (
          <ActionButton label={t("backup.choose")} onPress={openFile} />
        )
      }
    >
      <Scroll>
        {file && <Hint>{file.name}</Hint>}
        {isReading && <Hint>{t("backup.reading")}</Hint>}
        {reading?.fault && (
          <>
            <Notice severity="error" {...faultText(words, reading.fault)} />
            <Hint>{t("backup.untouched")}</Hint>
          </>
        )}
      </Scroll>
    </Page>
  );
}
