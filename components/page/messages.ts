import { create } from "zustand";

export interface Answer<Value> {
  label: string;
  value: Value;
  look?: "filled" | "danger";
}

export interface Question<Value> {
  title: string;
  text?: string;
  answers: Answer<Value>[];
  /** Replaces "Cancel". */
  dismissLabel?: string;
}

interface Messages {
  question: (Question<unknown> & { settle: (value: unknown) => void }) | null;
}

/** Shown by whichever page is in front, because on iOS a sheet covers everything at the app's root. */
export const useMessages = create<Messages>(() => ({
  question: null,
}));

/** Resolves with the chosen answer's value, or null when it is dismissed or its page is left. */
export function ask<Value>(question: Question<Value>): Promise<Value | null> {
  useMessages.getState().question?.settle(null);
  return new Promise((resolve) => {
    const settle = (value: unknown): void => {
      if (useMessages.getState().question?.settle === settle)
        useMessages.setState({ question: null });
      resolve(value as Value | null);
    };
    useMessages.setState({ question: { ...question, settle } });
  });
}

export async function confirm(
  action: string,
  question: Omit<Question<true>, "answers">,
): Promise<boolean> {
  return (
    (await ask({
      ...question,
      answers: [{ label: action, value: true, look: "danger" }],
    })) === true
  );
}
