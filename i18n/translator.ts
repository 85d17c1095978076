import "./pluralRules";
import { createInstance, type i18n } from "i18next";
import type { Language } from "utils/languages";
import de from "./de.json";
import en from "./en.json";
import es from "./es.json";
import fr from "./fr.json";
import nl from "./nl.json";

// Behind functions, so that a file is evaluated only when its language is used.
const FILES: Record<Language, () => typeof en> = {
  en: () => en,
  de: () => de,
  es: () => es,
  fr: () => fr,
  nl: () => nl,
};

export function translatorFor(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: FILES[language]() } },
    initAsync: false,
    // React and the document writer escape text themselves.
    interpolation: { escapeValue: false },
  });
  return translator;
}
