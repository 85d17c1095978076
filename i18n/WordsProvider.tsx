import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import type { Language } from "utils/languages";
import { translatorFor } from "./translator";
import { createWords, type Words } from "./words";

const WordsContext = createContext<Words | null>(null);

/** One subscription to i18next serves the whole app, which keeps long lists cheap. */
export function WordsProvider({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactElement {
  const options = useMemo(
    () => ({ i18n: translatorFor(language), lng: language }),
    [language],
  );
  const { t } = useTranslation("translation", options);
  const words = useMemo(() => createWords(t, language), [t, language]);
  return <WordsContext value={words}>{children}</WordsContext>;
}

export function useWords(): Words {
  const words = useContext(WordsContext);
  if (!words) throw new Error("useWords needs a WordsProvider");
  return words;
}
