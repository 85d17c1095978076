import { useEffect, type ReactElement, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Not a native modal: iOS can hang when one closes together with the sheet beneath it. */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onDismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
