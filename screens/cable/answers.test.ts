import { evaluate, WIRE_LABELS } from "sizing";
import { planOf } from "testing/plans";
import { wordsIn } from "testing/words";
import {
  briefText,
  captionsOf,
  fuseChoiceText,
  givenWireText,
  verdictText,
} from "./answerTexts";
import { firstOwnParts, fuseStepsFrom, stepsFrom } from "./steps";

const words = wordsIn("en");
const circuitOf = (load, system = {}) =>
  evaluate(planOf({ system, loads: [load] })).circuits["s-l0"];

test("the steps lead from the app's choice to every size of both tables", () => {
  const reached = new Set([null]);
  for (const ownWire of reached)
    for (const size of Object.values(
      stepsFrom(circuitOf({ ownWire }).chosenSize),
    ))
      if (size) reached.add(size.label);
  expect([...reached].slice(1).sort()).toEqual([...WIRE_LABELS].sort());
});

test("a run that nothing fits starts its check on the thickest wire, with no fuse made up", () => {
  expect(firstOwnParts(circuitOf({ amps: 250 }))).toEqual({
    ownWire: "120 mm²",
    installed: true,
  });
});

test.each([
  [{ amps: 40, feed: "battery" }, 12, "partBreaking"],
  [{ amps: 5 }, 48, "fuseVoltage"],
])(
  "the check of %j on %d V knows nothing of the fuse's type, and warns of %s",
  (load, voltage, code) => {
    const parts = firstOwnParts(circuitOf(load, { voltage }));
    const { findings } = circuitOf({ ...load, ...parts }, { voltage });
    expect(findings.map((found) => found.code)).toContain(code);
  },
);

test.each([
  [16, 15, 20],
  [1, 0, 2],
  [0, undefined, 1],
  [600, 500, undefined],
])("%d A steps to %s and %s A", (fuseA, smallerA, largerA) => {
  expect(fuseStepsFrom(fuseA)).toEqual({ smallerA, largerA });
});

const LAMP = { amps: 1.5, lengthOneWayM: 3, ownWire: "1.5 mm²" };

test.each([
  [LAMP, "Carries 12.6 A · good to 10.4 m · fuse up to 10 A"],
  [
    { ...LAMP, makerFuseA: 3 },
    "Carries 12.6 A · good to 10.4 m · fuse up to 3 A",
  ],
  [{ ...LAMP, amps: 30 }, "Carries 12.6 A"],
  [{}, ""],
])("the wire of %j reads “%s”", (load, text) => {
  expect(givenWireText(words, circuitOf(load), "m")).toBe(text);
});

test.each([
  [30, "Needs 2 A · Blade fuse"],
  [0, "Needs 2 A · Blade fuse"],
  [8, "Advised: 2 A"],
  [2, ""],
])(
  "a 1.5 A lamp's installed %d A fuse has “%s” beside it",
  (ownFuseA, text) => {
    expect(captionsOf(words, circuitOf({ ...LAMP, ownFuseA })).fuse).toBe(text);
  },
);

test.each([
  [{}, "sized for its start-up power of 90 W"],
  [{ deviceId: "usb-sockets" }, "sized for its highest draw of 90 W"],
])("1.5 A with a 90 W peak and %j reads “%s”", (load, text) => {
  const plan = planOf({ loads: [{ amps: 1.5, peakW: 90, ...load }] });
  expect(verdictText(words, evaluate(plan).circuits["s-l0"], plan)).toBe(
    `Voltage drop decided the size · ${text}`,
  );
});

test.each([
  [{ amps: 10 }, 12, "Blade fuse or 15 A breaker"],
  [{ amps: 10 }, 48, "Blade fuse or 15 A breaker · ≥ 58 V DC"],
  [{ amps: 40, feed: "battery" }, 12, "MRBF fuse or 50 A / 8 kA breaker"],
  [{ amps: 100, cables: 2 }, 12, "MIDI fuse"],
  [{ amps: 5, feed: "battery" }, 12, "10×38 DC fuse or 10 A / 5 kA breaker"],
])("the fuse of %j on %d V reads “%s”", (load, voltage, text) => {
  expect(fuseChoiceText(words, circuitOf(load, { voltage }))).toBe(text);
});

test.each([
  [{}, "6 mm² · Fuse 15 A · 2.4%"],
  [{ ownWire: "2.5 mm²" }, "Warning · 2.5 mm² · Fuse 15 A · 5.7%"],
  [{ amps: 250 }, "Error · Split the run or raise voltage"],
])("in one line, %j reads “%s”", (load, text) => {
  expect(briefText(words, circuitOf(load), "")).toBe(text);
});
