// Where a phone's native code differs from a browser. Each test models the source file that it names.
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  Dimensions,
  Platform,
  StyleSheet,
} from "react-native";
import {
  field,
  nativeViews,
  open,
  settle,
  startApp,
  stored,
  tap,
} from "testing/phone";
import { planOf } from "testing/plans";

// The block's feeder has no length, so the size behind it is only the least.
const plan = planOf({
  system: {
    main: { lengthOneWayM: 1 },
    blocks: [{ id: "block", lengthOneWayM: null }],
  },
  loads: [
    { amps: 10 },
    { amps: 4, lengthOneWayM: 10, circuitType: "critical", feed: "block" },
  ],
});
const systemId = plan.system.id;
const openLoad = (index) =>
  open("LoadEditor", { systemId, id: plan.loads[index].id });
const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};

beforeEach(async () => {
  await startApp(plan);
  await open("Overview", { systemId });
});

/** The keys beside the digits: UIKeyboardType, and the flags of ReactTextInputManager.kt. */
const KEYPADS = {
  ios: {
    "number-pad": "",
    "decimal-pad": ".",
    numeric: ".",
    "numbers-and-punctuation": ".,-",
  },
  android: { "number-pad": "", "decimal-pad": ".", numeric: ".-" },
}[Platform.OS];

async function typeOnKeypad(label, text) {
  const keys = `0123456789${KEYPADS[field(label).props.keyboardType]}`;
  fireEvent(field(label), "focus");
  let typed = "";
  for (const key of [...text].filter((each) => keys.includes(each))) {
    fireEvent.changeText(field(label), typed + key);
    await settle();
    typed = field(label).props.value;
  }
  fireEvent(field(label), "blur");
  await settle();
}

test("-12.5 °C, typed key by key on the phone's own keypad, is stored", async () => {
  await tap("Batteries", "tab");
  await tap("Conditions");
  await typeOnKeypad("Coldest temperature", "-12.5");
  expect(stored("systems")[0].bankPlan.coldestC).toBe(-12.5);
});

// RCTAttributedTextUtils.mm makes a span's line height its paragraph style, and a paragraph takes that of its first character.
test("“at least” before a wire's size leaves the line as high as the size needs", async () => {
  await openLoad(1);
  const [line, first] = nativeViews(
    "Text",
    screen.getByText(/^at least .*mm²$/),
  );
  const { lineHeight, fontSize } = styleOf(line);
  expect(first).toHaveTextContent("at least");
  expect(styleOf(first).fontSize).toBeLessThan(fontSize);
  expect(styleOf(first).lineHeight ?? lineHeight).toBeGreaterThan(fontSize);
});

// Text.js passes no aria-live on, so a changed text is silent.
test("a step to a thicker wire says its size, and opening the editor says nothing", async () => {
  const announce = AccessibilityInfo.announceForAccessibility.mockClear();
  await openLoad(0);
  expect(announce).not.toHaveBeenCalled();
  await tap("Check the wire you have");
  announce.mockClear();
  await tap("Thicker wire");
  await tap("Thicker wire");
  expect(announce.mock.calls).toEqual([
    [expect.stringMatching(/^10\smm²$/)],
    [expect.stringMatching(/^16\smm²$/)],
  ]);
});

// Yoga rounds a view's top and bottom apart, and ReactEditText.kt selects all at a new layout.
test.each([408, 420, 450, 560])(
  "at %d dpi, a field keeps its height in pixels wherever it moves",
  async (dpi) => {
    const window = Dimensions.get("window");
    const scale = dpi / 160;
    await openLoad(0);
    await act(async () => Dimensions.set({ window: { ...window, scale } }));
    const { minHeight } = styleOf(field("Current"));
    await act(async () => Dimensions.set({ window }));
    const heights = Array.from(
      { length: 50 },
      (_, top) =>
        Math.round((top + 0.01 + minHeight) * scale) -
        Math.round((top + 0.01) * scale),
    );
    expect(new Set(heights).size).toBe(1);
    expect(minHeight).toBeGreaterThanOrEqual(44);
  },
);
