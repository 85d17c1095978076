import { act, fireEvent, screen } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";
import {
  control,
  field,
  restartApp,
  routeInFront,
  settle,
  startApp,
  stored,
  tap,
  type,
} from "testing/phone";
import { disk } from "testing/phoneDisk";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("react-native-view-shot", () => ({
  captureRef: jest.fn(async () => btoa("picture")),
}));

beforeEach(() => startApp());

test("five actions size a load, a failed write keeps the form, and the second try stores it", async () => {
  for (const button of ["Create", "Save", "Add load"]) await tap(button);
  type("Current", "10");
  type("One-way length", "5,0");
  expect(screen.getByTestId("answer")).toHaveTextContent(
    /Wire6 mm².*Fuse15 A/s,
  );

  disk.isFull = true;
  await tap("Save");
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("5,0")).toBeOnTheScreen();

  disk.isFull = false;
  await tap("Save");
  expect(stored("loads")).toMatchObject([{ powerW: 120, lengthOneWayM: 5 }]);
  expect(screen.queryByText("New load")).toBeNull();
});

test("a load is there after a restart at the moment that its editor closes", async () => {
  for (const button of ["Create", "Save", "Add load"]) await tap(button);
  type("Name", "Bilge pump");
  type("Current", "10");
  type("One-way length", "16 ft");
  expect(screen.getByText("= 4.8768 m")).toBeOnTheScreen();
  // No timer runs from here on, so a write that waited for one would be lost.
  await act(async () => fireEvent.press(control("Save")));
  expect(routeInFront()).toBe("Overview");

  await restartApp();
  expect(routeInFront()).toBe("Systems");
  await tap("System 1");
  expect(control("Bilge pump")).toHaveTextContent(/6 mm².*15 A/s);
});

test("the example's planner, editors and previews open, and its PNG reaches the share sheet", async () => {
  await tap("Open an example");
  await tap("Batteries", "tab");
  type("Autonomy", "1");
  await settle();
  expect(screen.getByTestId("answer")).toHaveTextContent(
    /Recommended bank119 Ah/,
  );
  // Leaving the field stores it, and a toast offers Undo.
  fireEvent(field("Autonomy"), "blur");
  await settle();
  await tap("Close");
  await tap("Add battery");
  expect(screen.getByDisplayValue("12.8")).toBeOnTheScreen();
  await tap("Close");
  await tap("Chargers", "tab");
  await tap("Solar");
  expect(
    screen.getAllByLabelText(/Full-sun hours per day/)[0],
  ).toBeOnTheScreen();
  await tap("Close");

  await tap("Summary", "tab");
  await tap("Wiring diagram");
  expect(screen.getByLabelText(/\d+\. Fridge/)).toBeOnTheScreen();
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

test("a chosen language applies at once, and a system is deleted through its menu", async () => {
  await tap("Open an example");
  await tap("Back");
  await tap("Actions for");
  await tap("Delete");
  await tap("Delete");
  expect(stored("loads")).toEqual([]);
  await tap("Settings");
  await tap("Deutsch", "radio");
  expect(screen.getByText("Einstellungen")).toBeOnTheScreen();
});
