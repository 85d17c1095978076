import { useEffect } from "react";
import { useStore } from "store";

/** Only a release build has a worker, and a browser allows it only on HTTPS or localhost. */
function installWorker(): void {
  // A browser that refuses the worker still runs the app.
  if (!__DEV__) navigator.serviceWorker?.register("/sw.js").catch(console.warn);
}

/** Lets the web build work without a network, and asks the browser not to clear what it stores. */
export function useOffline(): void {
  useEffect(() => {
    installWorker();
    window.addEventListener("online", installWorker);
    return () => window.removeEventListener("online", installWorker);
  }, []);

  // Firefox puts the question to the user, so it waits until there is something to keep.
  const hasSystems = useStore((state) => state.data.systems.length > 0);
  useEffect(() => {
    if (hasSystems) navigator.storage?.persist?.().catch(console.warn);
  }, [hasSystems]);
}
