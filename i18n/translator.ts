import "./pluralRules";
import { createInstance, type i18n } from "i18next";
import type { Language } from "utils/languages";
import type { Texts } from "./texts";

export function translatorFor(language: Language, texts: Texts): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: texts } },
    initAsync: false,
    // React and the document writer escape text themselves.
    interpolation: { escapeValue: false },
  });
  return translator;
}
