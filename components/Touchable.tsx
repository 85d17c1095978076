import {
  useRef,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TOUCH_SIZE } from "utils/theme";
import { useTapGuard } from "./doubleTap";

interface TouchableProps extends Pick<
  PressableProps,
  | "aria-label"
  | "aria-checked"
  | "aria-selected"
  | "aria-expanded"
  | "testID"
  | "onFocus"
> {
  role?: "button" | "checkbox" | "radio" | "tab" | "switch";
  /** While a returned promise is pending, further taps are ignored. */
  onPress: () => unknown;
  /** Takes quick taps in a row, as a stepper must. Any other button takes a double tap as one. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped. Its text is its name, unless it has an `aria-label`. */
export function Touchable({
  role = "button",
  onPress,
  repeats = role !== "button",
  style,
  ...rest
}: TouchableProps): ReactElement {
  const busy = useRef(false);
  const guard = useTapGuard(repeats);

  function press(): void {
    if (busy.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    busy.current = true;
    void result.finally(() => {
      busy.current = false;
    });
  }

  // React Native Web answers the space bar on buttons only.
  const spaceBar = role !== "button" && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== " ") return;
      event.preventDefault();
      press();
    },
  };

  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      onTouchStart={guard.onTouchStart}
      onPress={(event) => guard.admits(event) && press()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
