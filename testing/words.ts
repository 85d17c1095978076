import { translatorFor } from "i18n/translator";
import { createWords } from "i18n/words";

export const wordsIn = (language) =>
  createWords(translatorFor(language).getFixedT(language), language);
