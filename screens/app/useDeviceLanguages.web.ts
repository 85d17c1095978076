import { useSyncExternalStore } from "react";

function subscribe(onChange: () => void): () => void {
  window.addEventListener("languagechange", onChange);
  return () => window.removeEventListener("languagechange", onChange);
}

/** Not through expo-localization, which starts the browser's number formats to answer. */
export function useDeviceLanguages(): string[] {
  const tags = useSyncExternalStore(subscribe, () =>
    navigator.languages.join(),
  );
  return tags.split(",").map((tag) => tag.replace(/-.*/, ""));
}
