import { DeviceEventEmitter } from "react-native";

/** The native tags of the form's scroll view and of the field in focus. */
export const SCROLL_TAG = 1;
const FIELD_TAG = 2;
export const FIELD_HEIGHT = 44;
const CARET = { start: { x: 0, y: 12 }, end: { x: 0, y: 32 } };

/** Jest lays nothing out, so a test says where the scroll view starts and how far down its content the field is. */
export const place = { scrollTop: 0, fieldInContent: 0, offset: 0 };

export const fieldTop = () =>
  place.scrollTop + place.fieldInContent - place.offset;

/** The worklets that Reanimated would call on the UI thread. */
export const worklets = new Set();

function tellWorklets(eventName, event) {
  for (const { eventNames, worklet } of worklets)
    if (eventNames.includes(eventName)) worklet({ ...event, eventName });
}

export function tellJavaScript(name, event) {
  DeviceEventEmitter.emit(`KeyboardController::${name}`, event);
}

function reportField() {
  tellWorklets("onFocusedInputLayoutChanged", {
    target: FIELD_TAG,
    parentScrollViewTarget: SCROLL_TAG,
    layout: { absoluteY: fieldTop(), height: FIELD_HEIGHT },
  });
}

export function scrollTo(_view, _x, y) {
  place.offset = Math.max(0, y);
  tellWorklets("onScroll", {
    contentOffset: { y: place.offset },
    layoutMeasurement: { height: 0 },
    contentSize: { height: Infinity },
  });
}

export function synchronizeFocusedInputLayout() {
  reportField();
  setTimeout(() => tellJavaScript("layoutDidSynchronize"));
}

const movingTo = (height) => ({ height, target: FIELD_TAG, duration: 0 });

export function startRising(height) {
  reportField();
  tellWorklets("onFocusedInputSelectionChanged", {
    target: FIELD_TAG,
    selection: CARET,
  });
  tellWorklets("onKeyboardMoveStart", movingTo(height));
  tellJavaScript("keyboardWillShow", movingTo(height));
}

export function finishRising(height) {
  tellWorklets("onKeyboardMove", movingTo(height));
  tellWorklets("onKeyboardMoveEnd", movingTo(height));
  tellJavaScript("keyboardDidShow", movingTo(height));
}

export function hideKeyboard() {
  tellWorklets("onKeyboardMoveStart", movingTo(0));
  tellWorklets("onKeyboardMoveEnd", movingTo(0));
  tellJavaScript("keyboardDidHide", movingTo(0));
}

/** react-native-keyboard-controller's native module. */
export const keyboardModule = {
  getConstants: () => ({ keyboardBorderRadius: 0 }),
  viewPositionInWindow: async () => ({ y: place.scrollTop }),
  dismiss: hideKeyboard,
  setInputMode() {},
  setDefaultMode() {},
  preload() {},
  addListener() {},
  removeListeners() {},
};
