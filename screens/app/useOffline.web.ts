import { useEffect, useState } from "react";
import { TEXTS } from "i18n/texts";
import { useStore } from "store";
import { laterScreens } from "./LaterScreen";

/** Only a release build has a worker, and a browser allows it only on HTTPS or localhost. */
async function installWorker(): Promise<void> {
  if (!__DEV__) await navigator.serviceWorker?.register("/sw.js");
}

/** The open page gets the rest of the app, and the service worker keeps all of it for later visits. */
function downloadTheRest(): void {
  const parts = [laterScreens, ...Object.values(TEXTS)];
  Promise.all(parts.map(({ load }) => load()))
    .then(installWorker)
    // A browser that refuses the worker still runs the app, and the next visit tries again.
    .catch(console.warn);
}

/** Lets the web build work without a network, and asks the browser not to clear what it stores. */
export function useOffline(): void {
  // While the first screen is drawn. An effect would be too late for a network that goes off just then.
  useState(() => void laterScreens.load());
  useEffect(() => {
    downloadTheRest();
    window.addEventListener("online", downloadTheRest);
    return () => window.removeEventListener("online", downloadTheRest);
  }, []);

  // Firefox puts the question to the user, so it waits until there is something to keep.
  const hasSystems = useStore((state) => state.data.systems.length > 0);
  useEffect(() => {
    if (hasSystems) navigator.storage?.persist?.().catch(console.warn);
  }, [hasSystems]);
}
