import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { createStore, useStore } from "zustand";
import { Hint, Stack } from "components/layout";

// A hint goes only when another field has taken the focus. A browser blurs a field as soon as
// a finger is down, so closing its hint then would pull a button from under that finger.
const lastFocused = createStore<string | null>(() => null);

interface HintProps {
  id: string;
  text?: string;
  isShown: boolean;
}

/** What lets a screen reader say a hint, shown or not: phones take the text, and browsers the id. */
export function describedBy(
  ...parts: { id: string; text?: string | null }[]
): object {
  const given = parts.filter(({ text }) => text);
  return given.length === 0
    ? {}
    : {
        accessibilityHint: given.map(({ text }) => text).join(" "),
        "aria-describedby": given.map(({ id }) => id).join(" "),
      };
}

export function FoldingHint({
  id,
  text,
  isShown,
}: HintProps): ReactElement | null {
  return text ? (
    <View id={id} style={!isShown && { display: "none" }}>
      <Hint>{text}</Hint>
    </View>
  ) : null;
}

/** For a choice or a switch. Its hint opens below it at the first tap or focus, and stays. */
export function useControlHint(text?: string): HintProps & { show(): void } {
  const id = useId();
  const [isShown, setShown] = useState(false);
  return { id, text, isShown, show: () => setShown(true) };
}

const GroupContext = createContext<{
  id: string;
  text?: string;
  setErrors(update: (count: number) => number): void;
} | null>(null);

/** One hint for several fields, which stands under them at their whole width. */
export function HintGroup({
  hint: text,
  children,
}: {
  hint?: string;
  children: ReactNode;
}): ReactElement {
  const id = useId();
  const [errors, setErrors] = useState(0);
  const group = useMemo(() => ({ id, text, setErrors }), [id, text]);
  const hasFocus = useStore(lastFocused, (last) => last === id);
  return (
    <Stack gap={6}>
      <GroupContext value={group}>{children}</GroupContext>
      <FoldingHint id={id} text={text} isShown={hasFocus || errors > 0} />
    </Stack>
  );
}

/** A field's own hint, or else its group's. `own` is what the field has to draw. */
export function useFieldHint(
  text: string | undefined,
  hasError: boolean,
): { id: string; text?: string; own: HintProps; show(): void } {
  const ownId = useId();
  const group = useContext(GroupContext);
  const shared = text ? null : group;
  const id = shared?.id ?? ownId;
  const hasFocus = useStore(
    lastFocused,
    (last) => Boolean(text) && last === id,
  );
  const setErrors = shared?.setErrors;
  useEffect(() => {
    if (!hasError) return undefined;
    setErrors?.((count) => count + 1);
    return () => setErrors?.((count) => count - 1);
  }, [hasError, setErrors]);
  return {
    id,
    text: text ?? shared?.text,
    own: { id, text, isShown: hasFocus || hasError },
    show: () => lastFocused.setState(id, true),
  };
}
