import { useLocales } from "expo-localization";

export function useDeviceLanguages(): (string | null)[] {
  return useLocales().map(({ languageCode }) => languageCode);
}
