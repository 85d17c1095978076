import { useEffect, useState } from "react";
import { drawNow } from "./drawNow";

const POLL_MS = 300;
const QUIET_MS = 1000;

let lastInputAt = -Infinity;
for (const type of ["pointerdown", "keydown"]) {
  window.addEventListener(type, () => (lastInputAt = performance.now()), true);
}

/** Also waits for a pause in input, because its callers replace controls and would swallow a click in progress. */
export function useIdle(isWanted = true): boolean {
  const [isIdle, setIdle] = useState(false);
  useEffect(() => {
    if (isIdle || !isWanted) return undefined;
    const timer = setInterval(() => {
      if (performance.now() - lastInputAt >= QUIET_MS)
        drawNow(() => setIdle(true));
    }, POLL_MS);
    return () => clearInterval(timer);
  }, [isIdle, isWanted]);
  return isIdle;
}
