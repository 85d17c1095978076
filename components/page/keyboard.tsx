import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from "react";
import {
  useWindowDimensions,
  type ScrollView,
  type ScrollViewProps,
} from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardEvents,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

/** From the caret down to the keyboard: room for an error message, or just for the field's edge. */
const CLEARANCE = { roomy: 48, tight: 16 };
/**
 * In a lower window, as on a phone's side, room for the message would push the field out of view.
 * The keyboard's own height comes too late to decide: before Android 11 the library keeps the clearance that a rise began with.
 */
const LEAST_ROOMY_HEIGHT = 500;

export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}

export function KeyboardClearScroll({
  ref,
  ...props
}: ScrollViewProps & { ref: Ref<ScrollView | null> }): ReactElement {
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    ref,
    () => scroll.current,
  );
  const { height } = useWindowDimensions();

  // The library measures the field as the keyboard starts to rise, and an answer above it may move or grow later.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () =>
      scroll.current?.assureFocusedInputVisible(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAwareScrollView
      {...props}
      ref={scroll}
      bottomOffset={CLEARANCE[height < LEAST_ROOMY_HEIGHT ? "tight" : "roomy"]}
      onLayout={(event) => {
        props.onLayout?.(event);
        if (KeyboardController.isVisible())
          scroll.current?.assureFocusedInputVisible();
      }}
    />
  );
}
