import { useRef } from "react";
import type { GestureResponderEvent } from "react-native";

/** From one touch to the next. Nobody aims at a second control in the same place this fast. */
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 30;

interface Touch {
  x: number;
  y: number;
  atMs: number;
}

/** Kept outside React, because the second tap may land on another screen. */
let lastTap: { touch: Touch | null; control: object } | null = null;

/** What the touch events of phones and browsers have in common. */
export interface TouchEvent {
  timeStamp: number;
  nativeEvent: {
    timestamp?: number;
    changedTouches: ArrayLike<{
      pageX: number;
      pageY: number;
      screenX?: number;
      screenY?: number;
    }>;
  };
}

export function touchOf({ nativeEvent, timeStamp }: TouchEvent): Touch {
  const touch = nativeEvent.changedTouches[0] ?? { pageX: NaN, pageY: NaN };
  return {
    // In an iOS sheet the page starts lower. Android gives no place on the screen, and has no such sheets.
    x: touch.screenX ?? touch.pageX,
    y: touch.screenY ?? touch.pageY,
    // The time of the touch itself, since drawing the next screen can delay its handler.
    atMs: nativeEvent.timestamp ?? timeStamp,
  };
}

export function isSecondTouch({ x, y, atMs }: Touch): boolean {
  const first = lastTap?.touch;
  if (!first) return false;
  const laterMs = atMs - first.atMs;
  return (
    laterMs > 0 &&
    laterMs < DOUBLE_TAP_MS &&
    Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP_DISTANCE
  );
}

/** A browser counts the clicks of a mouse itself. */
export function isSecondClick(nativeEvent: object = {}): boolean {
  return "detail" in nativeEvent && Number(nativeEvent.detail) > 1;
}

interface TapGuard {
  onTouchStart(event: TouchEvent): void;
  /** False for the second half of a double tap, which was aimed at what the first half hit. */
  admits(event?: GestureResponderEvent): boolean;
}

/** A control that `repeats` takes the second tap too, if it took the first. */
export function useTapGuard(repeats: boolean): TapGuard {
  const control = useRef<Touch | null>(null);
  return {
    onTouchStart(event) {
      control.current = touchOf(event);
    },
    admits(event) {
      const touch = control.current;
      control.current = null;
      const isSecond =
        isSecondClick(event?.nativeEvent) ||
        (touch !== null && isSecondTouch(touch));
      if (isSecond && !(repeats && lastTap?.control === control)) return false;
      lastTap = { touch, control };
      return true;
    },
  };
}
