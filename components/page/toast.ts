import { AccessibilityInfo, Keyboard } from "react-native";
import { create } from "zustand";

export interface Toast {
  text: string;
  isError: boolean;
  action?: { label: string; run: () => unknown };
}

/** Shown by whichever page is in front, because on iOS a sheet covers everything at the app's root. */
export const useToast = create<Toast | null>(() => null);

export function showToast(text: string, isError = true): void {
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(text);
  useToast.setState({ text, isError }, true);
}

/** Leaves the keyboard open, since a slider's field stores each key. */
export function offerInToast(
  text: string,
  action: NonNullable<Toast["action"]>,
): void {
  if (useToast.getState()?.text !== text)
    AccessibilityInfo.announceForAccessibility(`${text} ${action.label}`);
  useToast.setState({ text, isError: false, action }, true);
}

export function hideToast(): void {
  useToast.setState(null, true);
}
