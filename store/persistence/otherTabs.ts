import type { Storage } from "./storage";

/** A phone runs one copy of the app. */
export const otherTabs: Storage["shared"] = undefined;
