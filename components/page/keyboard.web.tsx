import { useWindowDimensions } from "react-native";

// A browser keeps the focused field in view by itself.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as KeyboardClearScroll } from "react-native";

/** Less than this is a scroll bar or rounding. */
const LEAST_KEYBOARD_HEIGHT = 100;

/** A phone's keyboard shrinks the visible window, and leaves the page as tall as it was. */
export function useKeyboardHeight(): number {
  const { height } = useWindowDimensions();
  const covered = window.innerHeight - height;
  return covered < LEAST_KEYBOARD_HEIGHT ? 0 : covered;
}
