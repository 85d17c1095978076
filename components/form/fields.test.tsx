import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform, TextInput } from "react-native";
import {
  control,
  field,
  nativeViews,
  open,
  settle,
  startApp,
  stored,
  tap,
  touchAt,
  type,
} from "testing/phone";
import { planOf } from "testing/plans";

const LENGTH_HINT = "Measure from the fuse to the device, one way.";
const plan = planOf({
  system: { autonomyDays: 2.3 },
  loads: [{ lengthOneWayM: 24 }],
});
const systemId = plan.system.id;

beforeEach(async () => {
  await startApp(plan);
  await open("Overview", { systemId });
});

describe("a field", () => {
  beforeEach(() => open("LoadEditor", { systemId, id: plan.loads[0].id }));

  test("selects its text on a tap", () => {
    fireEvent(field("One-way length"), "focus");
    if (Platform.OS === "ios")
      expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 2);
    else expect(field("One-way length").props.selectTextOnFocus).toBe(true);
  });

  test("is named with its unit, on Android by a caption that TalkBack can reach", () => {
    const { props } = screen.getByLabelText("One-way length (m)");
    expect(props.value).toBe("24");
    if (Platform.OS === "android")
      expect(screen.getByText("One-way length (m)").props.nativeID).toBe(
        props["aria-labelledby"],
      );
  });

  test("says its error once, after a pause in typing", async () => {
    const announce = AccessibilityInfo.announceForAccessibility.mockClear();
    fireEvent(field("One-way length"), "focus");
    type("One-way length", "0");
    await settle();
    expect(announce).not.toHaveBeenCalled();
    await settle(1000);
    const error = "Enter more than 0, up to 1000 m.";
    expect(announce.mock.calls).toEqual([[`One-way length: ${error}`]]);
    expect(field("One-way length").props.accessibilityHint).toBe(
      `${error} ${LENGTH_HINT}`,
    );
  });

  test("shows its hint from its focus until another field's, and always gives it to a screen reader", () => {
    const isShown = () => screen.queryByText(LENGTH_HINT) !== null;
    expect(isShown()).toBe(false);
    expect(field("One-way length").props.accessibilityHint).toBe(LENGTH_HINT);
    fireEvent(field("One-way length"), "focus");
    fireEvent(field("One-way length"), "blur");
    expect(isShown()).toBe(true);
    fireEvent(field("Name"), "focus");
    expect(isShown()).toBe(false);
  });

  test("keeps its hint beside an error while another field has the focus", () => {
    type("One-way length", "0");
    fireEvent(field("Name"), "focus");
    expect(screen.getByText(LENGTH_HINT)).toBeOnTheScreen();
  });

  test("that is a choice shows its hint at the first tap, also on the chosen option", async () => {
    const hint = /^Navigation lights/;
    expect(screen.queryByText(hint)).toBeNull();
    expect(control("General", "radio").props.accessibilityHint).toMatch(hint);
    await tap("General", "radio");
    expect(screen.getByText(hint)).toBeOnTheScreen();
  });

  test("refuses an invisible name as an empty one", async () => {
    type("Name", "\u200b\u3164");
    await tap("Save");
    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
    expect(stored("loads")[0].name).toBe(plan.loads[0].name);
  });
});

describe("a slider in a scroll view", () => {
  const track = () =>
    screen.getByTestId("slider:Autonomy", { includeHiddenElements: true });
  const slider = () => nativeViews("RNCSlider", track())[0];
  const report = (event, value) =>
    act(async () => slider().props[event]({ nativeEvent: { value } }));

  /** The events of RNCSliderComponentView.mm, which ends a cancelled touch as it ends a slide. */
  async function drag([across, down], notch) {
    fireEvent(track(), "touchStart", touchAt(100, 300));
    fireEvent(track(), "touchMove", touchAt(100 + across, 300 + down));
    await report("onRNCSliderValueChange", notch);
    const daysDuring = field("Autonomy").props.value;
    await report("onRNCSliderSlidingComplete", notch);
    await settle();
    return { daysDuring, daysStored: stored("systems")[0].autonomyDays };
  }

  beforeEach(() => tap("Batteries", "tab"));

  test("follows a slide, and stores its end", async () => {
    expect(await drag([40, 5], 12)).toEqual({ daysDuring: "6", daysStored: 6 });
  });

  test("takes a tap on its track", async () => {
    expect(await drag([1, 1], 12)).toMatchObject({ daysStored: 6 });
  });

  test("does not round a typed value when its thumb is only touched", async () => {
    expect(await drag([0, 0], 5)).toMatchObject({ daysStored: 2.3 });
  });

  test("changes nothing in a scroll that nudges its thumb, and puts the thumb back", async () => {
    const nudged = slider();
    expect(await drag([6, -30], 6)).toEqual({
      daysDuring: "2.3",
      daysStored: 2.3,
    });
    expect(slider() === nudged).toBe(false);
    expect(slider().props.value).toBe(5);
  });
});
