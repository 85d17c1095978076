import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, type ScrollView } from "react-native";
import { KeyboardClearScroll } from "components/page/keyboard";
import { pageStyles } from "components/page/Page";
import { ScrollContext } from "components/page/Reveal";
import { createFieldOrder, FieldOrderContext } from "./FieldOrder";

/** Scrolls fields clear of the keyboard, and lets "next" move through them. A refused save focuses the first error. */
export function FormScroll({
  refusals = 0,
  children,
}: {
  refusals?: number;
  children: ReactNode;
}): ReactElement {
  const [order] = useState(createFieldOrder);
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    if (refusals > 0) void order.focusFirstError();
  }, [order, refusals]);
  return (
    <FieldOrderContext value={order}>
      <KeyboardClearScroll
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.content, styles.spacing]}
      >
        <ScrollContext value={scroll}>{children}</ScrollContext>
      </KeyboardClearScroll>
    </FieldOrderContext>
  );
}

const styles = StyleSheet.create({ spacing: { gap: 16 } });
