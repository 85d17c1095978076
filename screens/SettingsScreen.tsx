import type { ReactElement } from "react";
import { CATALOG_VERSION } from "catalog";
import { ActionButton } from "components/buttons";
import { FormScroll } from "components/form/FormScroll";
import { Card, Hint, Section, Wrap } from "components/layout";
import { Page } from "components/page/Page";
import { Fact } from "components/Row";
import { Choice } from "components/Segments";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import { editSettings, useSettings, type Settings } from "store";
import type { ScreenProps } from "types";
import { LANGUAGE_NAMES, LANGUAGES } from "utils/languages";
import { version } from "../package.json";
import { useOpenFile } from "./backup/openFile";
import { saveBackup } from "./backup/saveFile";
import { LengthUnitChoice, StandardChoice } from "./editing/choices";
import { RULES } from "./editing/rules";
import { save } from "./editing/save";
import { SavedSlider } from "./editing/SavedSlider";

export function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactElement {
  const words = useWords();
  const { t } = words;
  const settings = useSettings();
  const openFile = useOpenFile();
  const change = (edits: Partial<Settings>): Promise<boolean> =>
    save(words, editSettings(edits));

  return (
    <Page title={t("settings.title")} onBack={navigation.goBack}>
      <FormScroll>
        <Choice
          label={t("settings.language")}
          options={["device", ...LANGUAGES] as const}
          labelOf={(option) =>
            option === "device" ? t("settings.device") : LANGUAGE_NAMES[option]
          }
          value={settings.language}
          onChange={(language) => change({ language })}
        />
        <Section title={t("settings.defaults")}>
          <StandardChoice
            value={settings.defaultStandard}
            onChange={(defaultStandard) => change({ defaultStandard })}
          />
          <LengthUnitChoice
            value={settings.lengthUnit}
            onChange={(lengthUnit) => change({ lengthUnit })}
          />
          <SavedSlider
            label={t("systemEditor.dropLimit")}
            hint={t("systemEditor.dropHint")}
            step={0.5}
            changeFor={(defaultDropPct) => editSettings({ defaultDropPct })}
            rule={RULES.dropPct}
            value={settings.defaultDropPct}
          />
        </Section>
        <Section title={t("backup.title")}>
          <Hint>{t("backup.hint")}</Hint>
          <Wrap gap={8}>
            <ActionButton
              compact
              grow
              look="outlined"
              label={t("backup.save")}
              onPress={() => saveBackup(words)}
            />
            <ActionButton
              compact
              grow
              look="outlined"
              label={t("backup.open")}
              onPress={openFile}
            />
          </Wrap>
          <Hint>{t("backup.saveFirst")}</Hint>
        </Section>
        <Section title={t("settings.about")}>
          <ThemedText>{t("settings.privacy")}</ThemedText>
          <Card>
            <Fact label={t("settings.version")} value={version} />
            <Fact label={t("settings.catalog")} value={CATALOG_VERSION} />
          </Card>
          <Hint>{t("app.disclaimer")}</Hint>
          <Hint>{t("settings.credits")}</Hint>
        </Section>
      </FormScroll>
    </Page>
  );
}
