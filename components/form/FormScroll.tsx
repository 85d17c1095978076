import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardClearScroll } from "components/page/keyboard";
import { pageStyles } from "components/page/Page";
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
  useEffect(() => {
    if (refusals > 0) void order.focusFirstError();
  }, [order, refusals]);
  return (
    <FieldOrderContext value={order}>
      <KeyboardClearScroll
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.content, styles.spacing]}
      >
        {children}
      </KeyboardClearScroll>
    </FieldOrderContext>
  );
}

const styles = StyleSheet.create({ spacing: { gap: 16 } });
