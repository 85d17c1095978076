import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useNetworkState } from "expo-network";
import { shareAsync } from "expo-sharing";
import { BackHandler, Linking } from "react-native";
import { captureRef } from "react-native-view-shot";
import { hideToast } from "components/page/toast";
import { archive } from "store";
import App from "./App";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("react-native-view-shot", () => ({
  captureRef: jest.fn(async () => btoa("picture")),
}));

const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
const startsWith = (name) => new RegExp(`^${name}`);

async function tap(name, role = "button") {
  fireEvent.press(screen.getAllByRole(role, { name: startsWith(name) }).at(-1));
  await settle();
}

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(startsWith(`${label} \\(`)), text);
const storedLoads = async () =>
  JSON.parse(await AsyncStorage.getItem("wiring.loads")).records;

beforeEach(async () => {
  jest.useFakeTimers();
  hideToast();
  await AsyncStorage.clear();
  await archive.open();
  render(<App />);
  await settle(500);
});

test("five actions size a load, a failed write keeps the form, and the second try stores it", async () => {
  for (const button of ["Create", "Save", "Add load"]) await tap(button);
  type("Current", "10");
  type("One-way length", "5,0");
  expect(screen.getByTestId("answer")).toHaveTextContent(
    /Wire6 mm².*Fuse15 A/s,
  );

  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("Disk full"));
  await tap("Save");
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("5,0")).toBeOnTheScreen();

  await tap("Save");
  expect(await storedLoads()).toMatchObject([
    { powerW: 120, lengthOneWayM: 5 },
  ]);
  expect(screen.queryByText("New load")).toBeNull();
});

test("the back button closes a dialog and keeps the form", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await tap("Create");
  await tap("24 V", "radio");
  await tap("Close");
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  await act(async () => listen.mock.lastCall[1]());
  expect(screen.queryByText("Discard your changes?")).toBeNull();
  expect(screen.getByRole("radio", { name: "24 V" })).toBeChecked();
});

test("the example's planner, editors and previews open, and its PNG reaches the share sheet", async () => {
  await tap("Open an example");
  await tap("Batteries", "tab");
  type("Autonomy", "1");
  await settle();
  expect(screen.getByTestId("answer")).toHaveTextContent(/121 Ah/);
  await tap("Add battery");
  expect(screen.getByDisplayValue("12.8")).toBeOnTheScreen();
  await tap("Close");
  await tap("Chargers", "tab");
  await tap("Solar");
  expect(screen.getByText(/full-sun hours/)).toBeOnTheScreen();
  await tap("Close");

  await tap("Summary", "tab");
  await tap("Wiring diagram");
  expect(screen.getByLabelText(/2\. Fridge/)).toBeOnTheScreen();
  await tap("Export PNG");
  expect(screen.getByText("Preparing the file…")).toBeOnTheScreen();
  fireEvent(
    screen.getByTestId("stage", { includeHiddenElements: true }),
    "layout",
  );
  await settle(500);
  expect(captureRef).toHaveBeenCalledTimes(1);
  expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch(
    /Example campervan - Wiring diagram\.png$/,
  );
  expect(screen.getByText(/The file was prepared/)).toBeOnTheScreen();
});

test.each([
  [{}, 1],
  [{ isConnected: false }, 0],
])("with the network state %j, Buy opens %d links", async (state, links) => {
  const openUrl = jest
    .spyOn(Linking, "openURL")
    .mockClear()
    .mockResolvedValue(true);
  useNetworkState.mockReturnValue(state);
  await tap("Component library");
  await tap("Buy");
  expect(openUrl).toHaveBeenCalledTimes(links);
  expect(screen.queryAllByText("Links need a connection")).toHaveLength(
    1 - links,
  );
});

test("a chosen language applies at once, and a system is deleted through its menu", async () => {
  await tap("Open an example");
  await tap("Back");
  await tap("Actions for");
  await tap("Delete");
  await tap("Delete");
  expect(await storedLoads()).toEqual([]);
  await tap("Settings");
  await tap("Deutsch", "radio");
  expect(screen.getByText("Einstellungen")).toBeOnTheScreen();
});
