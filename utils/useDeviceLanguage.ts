import { useLocales } from "expo-localization";
import { firstSpoken, type Language } from "./languages";

export function useDeviceLanguage(): Language {
  return firstSpoken(useLocales().map((locale) => locale.languageCode));
}
