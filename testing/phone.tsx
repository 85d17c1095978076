import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { DeviceEventEmitter } from "react-native";
import { hideToast } from "components/page/toast";
import { forgetUndoSteps } from "screens/editing/save";
import { SystemsScreen } from "screens/systems/SystemsScreen";
import { addPlan, database } from "store";
import { keyOf } from "store/persistence/format";
import App from "../App";
import { disk } from "./phoneDisk";
import { hideKeyboard } from "./phoneKeyboard";
import { recordsIn } from "./storedRecords";

export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

const startsWith = (name) => new RegExp(`^${name}`);

async function launch() {
  hideToast();
  forgetUndoSteps();
  hideKeyboard();
  await database.open();
  render(<App />);
  await settle(500);
}

/** The whole app on a fresh install that holds these plans. */
export async function startApp(...plans) {
  jest.useFakeTimers();
  disk.wipe();
  if (Paths.document.exists)
    for (const each of Paths.document.list()) each.delete();
  await database.open();
  for (const plan of plans) await database.commit(addPlan(plan));
  await launch();
}

/** Opens the app again from what is on the disk. */
export async function restartApp() {
  screen.unmount();
  await launch();
}

const navigation = () =>
  screen.UNSAFE_getByType(SystemsScreen).props.navigation;

export async function open(route, params) {
  await act(async () => navigation().navigate(route, params));
  await settle();
}

export const routeInFront = () => navigation().getState().routes.at(-1).name;

/** The last one, since a dialog comes after the page that it covers. */
export const control = (name, role = "button") =>
  screen.getAllByRole(role, { name: startsWith(name) }).at(-1);

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await settle();
}

export const field = (label) =>
  screen.getByLabelText(new RegExp(`^${label}( \\(.*\\))?$`));

export const type = (label, text) => fireEvent.changeText(field(label), text);

export const stored = (name) =>
  recordsIn(name, disk.entries.get(keyOf(name)) ?? null);

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await settle();
}

/** The native views of a type, such as "RNCSlider", in the order of the tree. */
export const nativeViews = (type, within = screen.UNSAFE_root) =>
  within.findAll((node) => node.type === type);

export const nativeScreens = () => [
  ...nativeViews("RNSScreen"),
  ...nativeViews("RNSModalScreen"),
];

/** Swipes the screen in front away, and answers as RNSScreen.mm does. */
export async function swipeAwayOnIos() {
  const { props } = nativeScreens().at(-1);
  const event = { nativeEvent: { dismissCount: 1 } };
  await act(async () => {
    if (props.preventNativeDismiss) props.onNativeDismissCancelled(event);
    else if (props.gestureEnabled !== false) props.onDismissed(event);
  });
  await settle();
}

/** A touch as both phones report it. */
export function touchAt(pageX, pageY, timestamp = 0) {
  const touch = { pageX, pageY, timestamp };
  return { nativeEvent: { ...touch, changedTouches: [touch] } };
}
