import { asyncStorage } from "./asyncStorage";
import type { Storage } from "./storage";

export const createDeviceStorage = (): Storage => ({
  ...asyncStorage,
  shared: {
    // Browsers offer locks only on HTTPS and localhost.
    exclusively: async (task) =>
      navigator.locks ? await navigator.locks.request("wiring", task) : task(),
    onOutsideWrite: (listener) => window.addEventListener("storage", listener),
  },
});
