import { useEffect, useState } from "react";

/** Resolves once the worker is in charge, or has failed to install. */
function takeOver(worker: ServiceWorker): Promise<void> {
  return new Promise((resolve) => {
    const proceed = (): void => {
      if (worker.state === "installed")
        worker.postMessage({ type: "SKIP_WAITING" });
      if (["activated", "redundant"].includes(worker.state)) resolve();
    };
    worker.addEventListener("statechange", proceed);
    proceed();
  });
}

/** A reload alone keeps the old service worker, and with it the old version. */
export async function updateApp(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  if (!registration?.waiting) await registration?.update().catch(console.warn);
  const next = registration?.installing ?? registration?.waiting;
  if (next) await takeOver(next);
  window.location.reload();
}

/** Stays true when another tab takes the update, since this one still runs the old version. */
export function useHasUpdate(): boolean {
  const [hasUpdate, setHasUpdate] = useState(false);
  useEffect(() => {
    void navigator.serviceWorker?.ready.then((registration) => {
      const look = (): void => {
        if (registration.waiting) setHasUpdate(true);
        registration.installing?.addEventListener("statechange", look);
      };
      registration.onupdatefound = look;
      look();
    });
  }, []);
  return hasUpdate;
}
