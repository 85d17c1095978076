import { AccessibilityInfo, Keyboard } from "react-native";
import { create } from "zustand";
import type { Words } from "i18n";

export interface Toast {
  text: string;
  isError: boolean;
  action?: { label: string; run: () => unknown };
}

interface Toasts {
  message: Toast | null;
  /** It has a place of its own, so that no message displaces it. It outlasts a change of language too. */
  undo: ((words: Words) => Toast) | null;
}

/** Shown by whichever page is in front, because on iOS a sheet covers everything at the app's root. */
export const useToast = create<Toasts>(() => ({ message: null, undo: null }));

function announce({ text, action }: Toast): void {
  AccessibilityInfo.announceForAccessibility(
    action ? `${text} ${action.label}` : text,
  );
}

function showMessage(message: Toast): void {
  Keyboard.dismiss();
  announce(message);
  useToast.setState({ message });
}

export function showToast(text: string, isError = true): void {
  showMessage({ text, isError });
}

export function offerInToast(text: string, action: Toast["action"]): void {
  showMessage({ text, isError: false, action });
}

export function hideToast(): void {
  useToast.setState({ message: null });
}

export function showUndo(words: Words, undo: (words: Words) => Toast): void {
  announce(undo(words));
  useToast.setState({ undo });
}

export function hideUndo(): void {
  useToast.setState({ undo: null });
}
