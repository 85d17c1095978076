import type { LinkingOptions } from "@react-navigation/native";
import type { Routes } from "types";
import type { Language } from "utils/languages";

/** The phone app takes no links. */
export function useBrowserHistory(
  _language: Language,
): LinkingOptions<Routes> | undefined {
  return undefined;
}
