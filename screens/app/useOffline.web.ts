import { useEffect } from "react";
import { TEXTS } from "i18n/texts";
import { useStore } from "store";
import { laterScreens } from "./LaterScreen";

/** The open page gets the rest of the app, and the service worker keeps all of it for later visits. */
async function downloadTheRest(): Promise<void> {
  await laterScreens.load();
  await Promise.all(Object.values(TEXTS).map(({ load }) => load()));
  // Only a release build has a worker, and a browser allows it only on HTTPS or localhost.
  if (!__DEV__) await navigator.serviceWorker?.register("/sw.js");
}

/** Lets the web build work without a network, and asks the browser not to clear what it stores. */
export function useOffline(): void {
  useEffect(() => {
    // A browser that refuses the worker still runs the app, and the next visit tries again.
    const download = (): void => void downloadTheRest().catch(console.warn);
    download();
    window.addEventListener("online", download);
    return () => window.removeEventListener("online", download);
  }, []);

  // Firefox puts the question to the user, so it waits until there is something to keep.
  const hasSystems = useStore((state) => state.data.systems.length > 0);
  useEffect(() => {
    if (hasSystems) navigator.storage?.persist?.().catch(console.warn);
  }, [hasSystems]);
}
