import { useEffect, useState, type ComponentType } from "react";
import { loadSwipe } from "./loadSwipe";
import type { SwipeProps } from "./Swipe";

const DELAY_MS = 300;

/** Gestures and their animations would double the start-up, so they join after the first screen. */
export function useSwipe(): ComponentType<SwipeProps> | null {
  const [swipe, setSwipe] = useState<ComponentType<SwipeProps> | null>(null);
  useEffect(() => {
    // Each card's menu does the same, so a failed download costs nothing but the gesture.
    const loading = loadSwipe().catch(() => null);
    const timer = setTimeout(
      () => void loading.then((loaded) => setSwipe(() => loaded)),
      DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return swipe;
}
