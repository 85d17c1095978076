import type { LinkingOptions } from "@react-navigation/native";
import { useEffect } from "react";
import type { Routes } from "types";
import type { Language } from "utils/languages";

// Every screen has the same address, so any static server can reload it, and the back button still works.
const LINKING: LinkingOptions<Routes> = {
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};

/** Also tells the browser the page's language, for screen readers. */
export function useBrowserHistory(language: Language): LinkingOptions<Routes> {
  useEffect(
    () => document.documentElement.setAttribute("lang", language),
    [language],
  );
  return LINKING;
}
