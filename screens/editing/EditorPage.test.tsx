import { act, screen } from "@testing-library/react-native";
import { Dimensions, Platform, TextInput } from "react-native";
import {
  nativeViews,
  open,
  pressAndroidBack,
  routeInFront,
  settle,
  startApp,
  swipeAwayOnIos,
  tap,
  type,
} from "testing/phone";
import {
  FIELD_HEIGHT,
  fieldTop,
  finishRising,
  hideKeyboard,
  place,
  scrollTo,
  startRising,
  tellJavaScript,
} from "testing/phoneKeyboard";
import { planOf } from "testing/plans";

const plan = planOf({
  system: { blocks: [{}] },
  loads: [{}],
  batteries: [{}],
  chargers: [{}],
});
const systemId = plan.system.id;
const rowOf = ([{ id }]) => ({ systemId, id });

// `answer` is about the height of its answer card. Changing the field `changes` makes it ask before it is left.
const EDITORS = [
  { route: "SystemEditor", params: { systemId }, changes: "Name" },
  {
    route: "LoadEditor",
    params: rowOf(plan.loads),
    changes: "Name",
    answer: 200,
  },
  {
    route: "MainCable",
    params: { systemId },
    changes: "One-way length",
    answer: 200,
  },
  {
    route: "BatteryEditor",
    params: rowOf(plan.batteries),
    changes: "Capacity.*",
    answer: 150,
  },
  {
    route: "ChargerEditor",
    params: rowOf(plan.chargers),
    changes: "Output current",
    answer: 100,
  },
  {
    route: "BlockEditor",
    params: rowOf(plan.system.blocks),
    changes: "Name",
    answer: 200,
  },
  {
    route: "DayHours",
    params: { systemId },
    changes: "First day",
    answer: 120,
  },
  { route: "QuickCheck", answer: 200 },
];

// Keyboards with their row of suggestions.
const SMALL = { width: 320, height: 568, statusBar: 20, keyboard: 260 };
const SIDEWAYS = { width: 568, height: 320, statusBar: 0, keyboard: 200 };
const TALL = { width: 390, height: 844, statusBar: 59, keyboard: 336 };
const [TITLE_BAR, FOOTER, UNDER_PINNED] = [56, 76, 10];

const layOut = (view, layout) =>
  act(async () => view?.props.onLayout({ nativeEvent: { layout } }));
const form = () => nativeViews("RCTScrollView").at(-1);
const isPinned = () =>
  screen.queryByTestId("answer-place") !== null &&
  form().findAllByProps({ testID: "answer-place" }).length === 0;

/** Does the native layout's work: says where the form starts, and how far down its content the field is. */
async function placeForm(phone, answer, fieldInForm) {
  const above = isPinned() ? answer + UNDER_PINNED : 0;
  place.scrollTop = phone.statusBar + TITLE_BAR + above;
  place.fieldInContent = fieldInForm + (isPinned() ? 0 : answer);
  await layOut(form(), {});
  await settle();
}

async function turnTo(phone, answer) {
  const window = { ...phone, scale: 2, fontScale: 1 };
  await act(async () => {
    Dimensions.set({ window, screen: window });
    tellJavaScript("windowDidResize", window);
  });
  await layOut(screen.getByTestId("editor-body"), {
    height: phone.height - phone.statusBar - TITLE_BAR - FOOTER,
  });
  await layOut(screen.queryByTestId("answer-place"), {
    width: phone.width - 32,
    height: answer,
  });
}

async function focusField(phone, answer, fieldInForm) {
  await act(async () => hideKeyboard());
  scrollTo(null, 0, 0);
  await turnTo(phone, answer);
  await placeForm(phone, answer, fieldInForm);
  await act(async () => startRising(phone.keyboard));
  await placeForm(phone, answer, fieldInForm);
  await act(async () => finishRising(phone.keyboard));
  // The Android preset is a phone before Android 11, for which the library animates the rise itself.
  await settle(400);
}

function expectFieldInView(phone) {
  expect(fieldTop()).toBeGreaterThanOrEqual(place.scrollTop);
  expect(fieldTop() + FIELD_HEIGHT).toBeLessThanOrEqual(
    phone.height - phone.keyboard,
  );
}

const leave = Platform.OS === "ios" ? swipeAwayOnIos : pressAndroidBack;

beforeEach(async () => {
  await startApp(plan);
  await open("Overview", { systemId });
});

describe.each(EDITORS)("$route", ({ route, params, changes, answer = 0 }) => {
  beforeEach(() => open(route, params));

  test.each([SMALL, SIDEWAYS, TALL])(
    "at $width × $height its first and a late field stay between the answer and the keyboard",
    async (phone) => {
      for (const fieldInForm of [28, 400]) {
        await focusField(phone, answer, fieldInForm);
        expectFieldInView(phone);
        const isBrief = screen.queryByTestId("brief-answer") !== null;
        expect([isPinned(), isBrief].filter(Boolean)).toHaveLength(
          answer ? 1 : 0,
        );
      }
      for (const input of screen.UNSAFE_getAllByType(TextInput))
        expect(input.props.disableFullscreenUI).toBe(true);
    },
  );

  test("the phone's own way back closes it while nothing is changed", async () => {
    await leave();
    expect(routeInFront()).toBe("Overview");
  });

  if (changes)
    test("the phone's own way back asks before it drops a change", async () => {
      type(changes, "7");
      await leave();
      await tap("Keep editing");
      expect(screen.getByDisplayValue("7")).toBeOnTheScreen();
      await leave();
      await tap("Discard");
      expect(routeInFront()).toBe("Overview");
    });
});

describe("the load editor's answer", () => {
  beforeEach(() => open("LoadEditor", rowOf(plan.loads)));

  test("is one line on a small phone until the keyboard closes, and whole on a tall one", async () => {
    await focusField(SMALL, 200, 28);
    type("Current", "10");
    type("One-way length", "5");
    expect(screen.getByTestId("brief-answer")).toHaveTextContent(
      /6\smm².*15\sA/,
    );
    await act(async () => hideKeyboard());
    expect(screen.queryByTestId("brief-answer")).toBeNull();
    expect(isPinned()).toBe(true);

    await focusField(TALL, 200, 28);
    expect(isPinned()).toBe(true);
  });

  test("does not push the field under the keyboard as it grows", async () => {
    await focusField(TALL, 180, 400);
    await turnTo(TALL, 240);
    await placeForm(TALL, 240, 400);
    expect(isPinned()).toBe(true);
    expectFieldInView(TALL);
  });
});

test("the phone's own way back leaves a changed quick check without asking", async () => {
  await open("QuickCheck");
  type("Current", "8");
  await leave();
  expect(routeInFront()).toBe("Overview");
});
