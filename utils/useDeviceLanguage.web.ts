import { firstSpoken, type Language } from "./languages";

/** expo-localization also starts the browser's number formatting, which is a tenth of the start-up. */
export function useDeviceLanguage(): Language {
  return firstSpoken(
    navigator.languages.map((tag) => tag.split("-")[0] ?? null),
  );
}
