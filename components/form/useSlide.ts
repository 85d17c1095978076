import { useRef } from "react";
import { isSecondTouch, touchOf, type TouchEvent } from "components/doubleTap";

/** Less than a scroll view waits for, so that a touch has its heading before either takes it. */
const HEADING_DISTANCE = 4;

export interface SliderTrackProps {
  label: string;
  /** The slider takes a value of 0 for "no value", so notches count from 1. */
  notch: number;
  notches: number;
  onMove: (notch: number) => void;
  onRelease: (notch: number) => void;
}

interface Gesture {
  x: number;
  y: number;
  meaning: "tap" | "slide" | "stray";
}

interface Slide {
  onTouchStart(event: TouchEvent): void;
  onTouchMove(event: TouchEvent): void;
  move(to: number): void;
  /** Ends a touch that moved nothing. */
  cancel(): void;
  /** Says whether that notch stands. */
  release(at: number): boolean;
}

/**
 * Passes on a slider's moves only once its touch heads sideways, or ends as a tap.
 * Left to themselves, a browser's slider jumps to any touch, and on iOS a scroll that starts on the thumb nudges it.
 */
export function useSlide({
  notch,
  onMove,
  onRelease,
}: SliderTrackProps): Slide {
  const gesture = useRef<Gesture | null>(null);
  // A mouse sends no touches, and never scrolls by dragging.
  const meaning = (): Gesture["meaning"] => gesture.current?.meaning ?? "slide";

  return {
    onTouchStart(event) {
      const touch = touchOf(event);
      gesture.current = {
        ...touch,
        meaning: isSecondTouch(touch) ? "stray" : "tap",
      };
    },
    onTouchMove(event) {
      const start = gesture.current;
      if (start?.meaning !== "tap") return;
      const { x, y } = touchOf(event);
      const [across, down] = [Math.abs(x - start.x), Math.abs(y - start.y)];
      if (Math.max(across, down) >= HEADING_DISTANCE)
        start.meaning = across > down ? "slide" : "stray";
    },
    move(to) {
      if (meaning() === "slide") onMove(to);
    },
    cancel() {
      gesture.current = null;
    },
    release(at) {
      // A tap on the thumb must not round a typed value to its notch.
      const counts =
        meaning() === "slide" || (meaning() === "tap" && at !== notch);
      gesture.current = null;
      if (counts) onRelease(at);
      return counts || at === notch;
    },
  };
}
