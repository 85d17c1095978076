import { getLocales } from "expo-localization";
import type { Words } from "i18n";

/** In the app's language and the device's order of day and month. */
export function dateText({ language }: Words, date: Date): string {
  const { regionCode } = getLocales()[0];
  return date.toLocaleString(
    regionCode ? `${language}-${regionCode}` : language,
    { dateStyle: "medium", timeStyle: "short" },
  );
}
