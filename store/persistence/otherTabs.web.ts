import type { Storage } from "./storage";

export const otherTabs: Storage["shared"] = {
  // Browsers offer locks only on HTTPS and localhost.
  exclusively: async (task) =>
    navigator.locks ? await navigator.locks.request("wiring", task) : task(),
  onOutsideWrite: (listener) => window.addEventListener("storage", listener),
};
