import de from "i18n/de.json";
import en from "i18n/en.json";
import es from "i18n/es.json";
import fr from "i18n/fr.json";
import nl from "i18n/nl.json";
import { translatorFor } from "i18n/translator";
import { createWords } from "i18n/words";

const TEXTS = { en, de, es, fr, nl };

export const wordsIn = (language) =>
  createWords(
    translatorFor(language, TEXTS[language]).getFixedT(language),
    language,
  );
