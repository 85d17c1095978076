import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { Routes } from "types";

/**
 * The phone app takes no links. In a browser every screen has the same address,
 * so that any static server can reload it and the back button still works.
 */
export const LINKING = Platform.select<LinkingOptions<Routes>>({
  web: {
    prefixes: [],
    getPathFromState: () => window.location.pathname,
    getStateFromPath: () => undefined,
  },
});
