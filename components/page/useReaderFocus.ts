import { useEffect, useRef, type RefObject } from "react";
import { AccessibilityInfo, Platform, type Text } from "react-native";

/** For the title of what has just covered the page, which a phone's screen reader would not notice. */
export function useReaderFocus(title: string): RefObject<Text | null> {
  const text = useRef<Text>(null);
  useEffect(() => {
    if (text.current && Platform.OS !== "web")
      AccessibilityInfo.sendAccessibilityEvent(text.current, "focus");
  }, [title]);
  return text;
}
