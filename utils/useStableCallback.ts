import { useCallback, useLayoutEffect, useRef } from "react";

/** The same function on every render, calling the latest handler, so that a key redraws only its own field. */
export function useStableCallback<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
