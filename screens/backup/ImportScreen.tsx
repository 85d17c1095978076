import { useEffect, useState, type ReactElement } from "react";
import { ActionButton } from "components/buttons";
import { Hint } from "components/layout";
import { Notice } from "components/Notice";
import { Page } from "components/page/Page";
import { Scroll } from "components/page/Scroll";
import type { PickedFile } from "files/pickFile";
import { useWords } from "i18n";
import { readBackup, type Reading } from "store/persistence/readBackup";
import type { ScreenProps } from "types";
import { faultText } from "./faultText";
import { ImportPreview } from "./ImportPreview";
import { useOpened, useOpenFile } from "./openFile";

/** Null until this very file has been read. */
function useReading(file: PickedFile | null): Reading | null {
  const [last, setLast] = useState<{ file: PickedFile; reading: Reading }>();
  useEffect(() => {
    let isWanted = true;
    if (file)
      void readBackup(file).then(
        (reading) => isWanted && setLast({ file, reading }),
      );
    return () => {
      isWanted = false;
    };
  }, [file]);
  return last?.file === file ? last.reading : null;
}

export function ImportScreen({
  navigation,
}: ScreenProps<"Import">): ReactElement {
  const words = useWords();
  const { t } = words;
  const { file, isRestoring } = useOpened();
  const openFile = useOpenFile(isRestoring);
  const reading = useReading(file);

  if (file && reading && !reading.fault)
    return (
      <ImportPreview
        {...reading}
        fileName={file.name}
        isRestoring={isRestoring}
        onClose={navigation.goBack}
        onImported={navigation.popToTop}
      />
    );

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
