import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import type { FieldState } from "./useForm";

/** "0" on the way to "0.5" is no mistake yet, so an error waits for a pause in typing. */
const ERROR_DELAY_MS = 700;

/** A field's error once it is time to show it, which is also when a phone's screen reader says it. */
export function useShownError(
  label: string,
  { text, error, refusals }: Pick<FieldState, "text" | "error" | "refusals">,
  isFocused: boolean,
): string | null {
  const [settledText, setSettledText] = useState(text);
  const hasError = error !== null;
  useEffect(() => {
    const timer = hasError
      ? setTimeout(() => setSettledText(text), ERROR_DELAY_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [hasError, text]);

  const shown =
    !isFocused || refusals > 0 || settledText === text ? error : null;
  // A refused save shows every error at once, and focuses the one to say.
  const spoken = shown && (isFocused || refusals === 0) && `${label}: ${shown}`;
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken, refusals]);
  return shown;
}
