import { useEffect, useState } from "react";

const DELAY_MS = 300;

/** Turns true a moment after it is wanted, for work that the first screen should not wait for. */
export function useIdle(isWanted = true): boolean {
  const [isIdle, setIdle] = useState(false);
  useEffect(() => {
    const timer = isWanted
      ? setTimeout(() => setIdle(true), DELAY_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isWanted]);
  return isIdle;
}
