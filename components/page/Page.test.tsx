import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import {
  control,
  nativeScreens,
  open,
  pressAndroidBack,
  routeInFront,
  settle,
  startApp,
  stored,
  swipeAwayOnIos,
  tap,
  touchAt,
} from "testing/phone";
import { planOf } from "testing/plans";

const plan = planOf({ loads: [{}] });
const systemId = plan.system.id;

const focusedTitle = () =>
  AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props.children;

beforeEach(async () => {
  await startApp(plan);
  await open("Overview", { systemId });
});

describe.each([
  ["a dialog", "SystemEditor", { systemId }, "Delete", /^Delete “/],
  [
    "a sheet",
    "LoadEditor",
    { systemId, id: plan.loads[0].id },
    ".*(Working|Why)",
    /./,
  ],
])("%s", (_kind, route, params, button, title) => {
  beforeEach(async () => {
    await open(route, params);
    AccessibilityInfo.sendAccessibilityEvent.mockClear();
    await tap(button);
  });

  test("gives its title to the screen reader, and hides the page", () => {
    expect(focusedTitle()).toMatch(title);
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });

  if (Platform.OS === "android")
    test("takes the first Back, and leaves the second to its page", async () => {
      await pressAndroidBack();
      expect(control("Save")).toBeOnTheScreen();
      await pressAndroidBack();
      expect(routeInFront()).toBe("Overview");
    });
  else
    test("stops the swipe on its page until it is closed", async () => {
      await swipeAwayOnIos();
      expect(routeInFront()).toBe(route);
      await tap("(Cancel|Close)");
      await swipeAwayOnIos();
      expect(routeInFront()).toBe("Overview");
    });
});

test("a question ends when its page is left", async () => {
  await open("SystemEditor", { systemId });
  await tap("Delete");
  await open("Settings");
  expect(
    screen.queryByText(/^Delete “/, { includeHiddenElements: true }),
  ).toBeNull();
  await tap("Back");
  expect(screen.queryByText(/^Delete “/)).toBeNull();
  expect(stored("systems")).toHaveLength(1);
});

test("the back swipe starts only at the screen's edge", () => {
  expect(nativeScreens().at(-1).props.fullScreenSwipeEnabled).toBe("false");
});

describe("a second tap", () => {
  async function touch(target, ...at) {
    fireEvent(target, "touchStart", touchAt(...at));
    fireEvent.press(target);
    await settle();
  }

  test.each([
    ["in the same place at once does nothing", [204, 503, 1250], "LoadEditor"],
    ["in the same place later counts", [204, 503, 1450], "Overview"],
    ["somewhere else at once counts", [300, 30, 1250], "Overview"],
  ])("%s", async (_name, second, route) => {
    await touch(control("Add load"), 200, 500, 1000);
    await touch(control("Close"), ...second);
    expect(routeInFront()).toBe(route);
  });

  test("does not dismiss the dialog that the first opened", async () => {
    await open("SystemEditor", { systemId });
    await touch(control("Delete"), 200, 700, 5000);
    const scrim = screen.getByTestId("scrim", { includeHiddenElements: true });
    for (const [timestamp, dialogs] of [
      [5200, 1],
      [6000, 0],
    ]) {
      await act(async () => {
        scrim.props.onTouchStart(touchAt(200, 700, timestamp));
        scrim.props.onResponderRelease(touchAt(200, 700, timestamp));
      });
      expect(screen.queryAllByText(/^Delete “/)).toHaveLength(dialogs);
    }
  });
});
