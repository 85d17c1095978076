import { useEffect } from "react";
import { Platform } from "react-native";
import { useWords } from "i18n";
import { useSettings } from "store";
import { firstSpoken, type Language } from "utils/languages";
import { useDeviceLanguages } from "./useDeviceLanguages";

export function useChosenLanguage(): Language {
  const { language } = useSettings();
  const ofDevice = useDeviceLanguages();
  return language === "device" ? firstSpoken(ofDevice) : language;
}

/** A browser's screen reader takes its voice from the page. */
export function usePageLanguage(): void {
  const { language } = useWords();
  useEffect(() => {
    if (Platform.OS === "web")
      document.documentElement.setAttribute("lang", language);
  }, [language]);
}
