import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

/** Leaves room for the error message under the focused field. */
const CLEARANCE = 48;

export function KeyboardClearScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} {...props} />;
}
