import { screen } from "@testing-library/react-native";
import localization from "expo-localization/build/ExpoLocalization";
import { AccessibilityInfo, Platform } from "react-native";
import {
  open,
  restartApp,
  routeInFront,
  settle,
  startApp,
  stored,
  tap,
} from "testing/phone";
import { disk } from "testing/phoneDisk";
import { planOf } from "testing/plans";

const VAN = planOf({ loads: [{}] });
const [METRIC] = localization.getLocales();

afterEach(() => localization.getLocales.mockReturnValue([METRIC]));

async function deleteVan() {
  await startApp(VAN);
  for (const button of ["Actions for", "Delete", "Delete"]) await tap(button);
}

test("a US phone starts systems with AWG and feet, until Settings says otherwise", async () => {
  localization.getLocales.mockReturnValue([
    { ...METRIC, measurementSystem: "us" },
  ]);
  await startApp();
  for (const button of ["Create", "Save"]) await tap(button);
  await restartApp();
  await open("Settings");
  await tap("(Metric|mm²)", "radio");
  await restartApp();
  for (const button of ["Add system", "Save"]) await tap(button);
  expect(stored("systems")).toMatchObject([
    { wireStandard: "awg", lengthUnit: "ft" },
    { wireStandard: "metric", lengthUnit: "ft" },
  ]);
});

test.each([
  ["empty", []],
  ["filled", [VAN]],
])("the %s list leads to the quick check", async (_which, plans) => {
  await startApp(...plans);
  await tap("Quick check");
  expect(routeInFront()).toBe("QuickCheck");
});

test.each([
  [true, 1],
  [false, 0],
])(
  "with the screen reader %s, Undo is announced, and a minute later there are %d of it",
  async (isOn, count) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isOn);
    await deleteVan();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Deleted “Van”. Undo",
    );
    await settle(60_000);
    expect(screen.queryAllByRole("button", { name: "Undo" })).toHaveLength(
      count,
    );
  },
);

test("an Undo that cannot be stored stays on offer", async () => {
  await deleteVan();
  disk.isFull = true;
  await tap("Undo");
  expect(screen.getByText(/Could not undo/)).toBeOnTheScreen();
  disk.isFull = false;
  await tap("Undo");
  expect(stored("loads")).toEqual(VAN.loads);
});

test("on iOS no value is short enough to move between a file and the library's index", async () => {
  await startApp(VAN);
  const lengths = [...disk.entries.values()].map((text) => text.length);
  expect(Math.min(...lengths) > 1024).toBe(Platform.OS === "ios");
});
