import {
  useRef,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
} from "react";
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TOUCH_SIZE } from "utils/theme";

interface TapProps extends Pick<
  PressableProps,
  "aria-label" | "aria-checked" | "aria-selected" | "aria-expanded" | "testID"
> {
  role?: "button" | "radio" | "tab" | "switch";
  /** While a returned promise is pending, further taps are ignored. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** In a browser, the second click of a double click would land on whatever the first one opened. */
function isSecondClick({ nativeEvent }: GestureResponderEvent): boolean {
  return "detail" in nativeEvent && Number(nativeEvent.detail) > 1;
}

/** Everything that can be tapped. Its text is its name, unless it has an `aria-label`. */
export function Tap({
  role = "button",
  onPress,
  style,
  ...rest
}: TapProps): ReactElement {
  const busy = useRef(false);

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
      onPress={(event) =>
        role === "button" && event && isSecondClick(event) ? undefined : press()
      }
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
