import { evaluate, WIRE_LABELS } from "sizing";
import { planOf } from "testing/plans";
import { wordsIn } from "testing/words";
import { briefText, fuseChoiceText } from "./answerTexts";
import { stepsFrom } from "./ownWire";

const words = wordsIn("en");
const circuitOf = (load, system = {}) =>
  evaluate(planOf({ system, loads: [load] })).circuits["s-l0"];

test("the steps lead from the app's choice to every size of both tables", () => {
  const reached = new Set([null]);
  for (const ownWire of reached)
    for (const size of Object.values(stepsFrom(circuitOf({ ownWire }))))
      if (size) reached.add(size.label);
  expect([...reached].slice(1).sort()).toEqual([...WIRE_LABELS].sort());
});

test("a run that nothing fits steps down to the thickest wire", () => {
  expect(stepsFrom(circuitOf({ amps: 250 }))).toMatchObject({
    thinner: { label: "120 mm²" },
    thicker: undefined,
  });
});

test.each([
  [{ amps: 10 }, 12, "Blade fuse or 15 A breaker"],
  [{ amps: 10 }, 48, "Blade fuse or 15 A breaker · ≥ 58 V DC"],
  [{ amps: 40, feed: "battery" }, 12, "MRBF fuse or 50 A / 8 kA breaker"],
  [{ amps: 100, cables: 2 }, 12, "MIDI fuse"],
  [
    { amps: 5, feed: "battery" },
    12,
    "Fuse or 10 A breaker · ≥ 32 V DC · interrupts ≥ 5 kA",
  ],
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
