export const LANGUAGES = ["en", "de", "es", "fr", "nl"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
  nl: "Nederlands",
};

/** The first of the device's languages that the app speaks, else English. */
export function firstSpoken(codes: readonly (string | null)[]): Language {
  return (
    codes.find((code): code is Language =>
      LANGUAGES.some((language) => language === code),
    ) ?? "en"
  );
}
