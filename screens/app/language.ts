import { useLocales } from "expo-localization";
import { useEffect } from "react";
import { Platform } from "react-native";
import { hideToast, showToast } from "components/page/toast";
import { useWords } from "i18n";
import { TEXTS } from "i18n/texts";
import { useSettings } from "store";
import { firstSpoken, LANGUAGE_NAMES, type Language } from "utils/languages";
import { useOnDemand } from "utils/onDemand";

export function useChosenLanguage(): Language {
  const { language } = useSettings();
  const locales = useLocales();
  return language === "device"
    ? firstSpoken(locales.map((locale) => locale.languageCode))
    : language;
}

/** Says why the app is not in the chosen language. */
export function useMissingLanguageToast(chosen: Language): void {
  const { t } = useWords();
  const { hasFailed } = useOnDemand(TEXTS[chosen]);
  useEffect(() => {
    if (!hasFailed) return undefined;
    showToast(t("start.languageText", { language: LANGUAGE_NAMES[chosen] }));
    return hideToast;
  }, [chosen, hasFailed, t]);
}

/** A browser's screen reader takes its voice from the page. */
export function usePageLanguage(): void {
  const { language } = useWords();
  useEffect(() => {
    if (Platform.OS === "web")
      document.documentElement.setAttribute("lang", language);
  }, [language]);
}
