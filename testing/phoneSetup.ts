// The libraries' JavaScript is real. Only what is native, or comes from the native renderer, is replaced.
import { NativeModules, TextInput } from "react-native";
import { disk } from "./phoneDisk";
import * as mockKeyboard from "./phoneKeyboard";

NativeModules.RNCAsyncStorage = disk;
NativeModules.KeyboardController = mockKeyboard.keyboardModule;
TextInput.prototype.setSelection = jest.fn();

jest.mock("react-native-keyboard-controller/src/utils/findNodeHandle", () => ({
  findNodeHandle: () => mockKeyboard.SCROLL_TAG,
}));
jest.mock(
  "react-native-keyboard-controller/src/specs/KeyboardControllerViewNativeComponent",
  () => ({
    __esModule: true,
    default: jest.requireActual("react-native").View,
    Commands: {
      synchronizeFocusedInputLayout: mockKeyboard.synchronizeFocusedInputLayout,
    },
  }),
);
jest.mock(
  "react-native-reanimated/lib/module/platformFunctions/scrollTo",
  () => mockKeyboard,
);
jest.mock("react-native-reanimated/lib/module/WorkletEventHandler", () => ({
  WorkletEventHandler: class
    extends jest.requireActual(
      "react-native-reanimated/lib/module/WorkletEventHandler",
    ).WorkletEventHandler
  {
    registerForEvents() {
      mockKeyboard.worklets.add(this);
    }
    unregisterFromEvents() {
      mockKeyboard.worklets.delete(this);
    }
  },
}));

jest.mock("expo-crypto", () => ({
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
}));
jest.mock("expo-network", () => ({ useNetworkState: jest.fn(() => ({})) }));
// The library's own stand-in is a US phone, where new systems start with AWG and feet.
jest.mock("expo-localization/build/ExpoLocalization", () => {
  const native = jest.requireActual("expo-localization/build/ExpoLocalization");
  const [locale] = native.default.getLocales();
  const getLocales = jest.fn(() => [
    { ...locale, measurementSystem: "metric" },
  ]);
  return {
    ...native,
    __esModule: true,
    default: { ...native.default, getLocales },
  };
});
