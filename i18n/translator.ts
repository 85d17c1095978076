import "./pluralRules";
import { createInstance, type i18n } from "i18next";
import type { Language } from "utils/languages";

/** A language is read when it is first needed. */
const TEXTS: Record<Language, () => object> = {
  en: () => require("./en.json"),
  de: () => require("./de.json"),
  es: () => require("./es.json"),
  fr: () => require("./fr.json"),
  nl: () => require("./nl.json"),
};

export function translatorFor(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TEXTS[language]() } },
    initAsync: false,
    // React and the document writer escape text themselves.
    interpolation: { escapeValue: false },
  });
  return translator;
}
