import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import type { Language } from "utils/languages";
import { useOnDemand } from "utils/onDemand";
import en from "./en.json";
import { TEXTS, type Texts } from "./texts";
import { translatorFor } from "./translator";
import { createWords, type Words } from "./words";

const WordsContext = createContext<Words | null>(null);

interface Spoken {
  language: Language;
  texts: Texts;
}

const ENGLISH: Spoken = { language: "en", texts: en };

/** One subscription to i18next serves the whole app, which keeps long lists cheap. */
function Translated({
  language,
  texts,
  children,
}: Spoken & { children: ReactNode }): ReactElement {
  const options = useMemo(
    () => ({ i18n: translatorFor(language, texts), lng: language }),
    [language, texts],
  );
  const { t } = useTranslation("translation", options);
  const words = useMemo(() => createWords(t, language), [t, language]);
  return <WordsContext value={words}>{children}</WordsContext>;
}

/** Until a language has arrived, the one before it stays. At the start there is none, and nothing is drawn. */
export function WordsProvider({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactElement | null {
  const { value, hasFailed } = useOnDemand(TEXTS[language]);
  const [shown, setShown] = useState<Spoken | null>(null);
  if (value && value !== shown?.texts) setShown({ language, texts: value });

  const spoken = shown ?? (hasFailed ? ENGLISH : null);
  return spoken && <Translated {...spoken}>{children}</Translated>;
}

export function useWords(): Words {
  const words = useContext(WordsContext);
  if (!words) throw new Error("useWords needs a WordsProvider");
  return words;
}
