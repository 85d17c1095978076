import fc from "fast-check";
import { components } from "catalog";
import { asBuilt, evaluate, isCable, problemsIn } from "sizing";
import { anyPlan, SEEDED } from "testing/arbitraries";
import { CAMPER } from "testing/installations";
import { planOf } from "testing/plans";
import { wordsIn } from "testing/words";
import { causesFirst } from "./causesFirst";
import { chargerPlacesOf, loadPlacesOf } from "./places";
import { rowOf } from "./rows";

const words = wordsIn("en");

function rowsOf(plan) {
  const evaluation = evaluate(plan, components);
  const source = { words, plan, evaluation, day: evaluation.decidingDay };
  return [...loadPlacesOf(plan), ...chargerPlacesOf(plan)].map((place) => ({
    ...place,
    ...rowOf(source, place),
  }));
}

const rowIn = (plan, name) => rowsOf(plan).find((row) => row.name === name);
const holds = (law) =>
  fc.assert(
    fc.property(anyPlan, (plan) => void law(plan, evaluate(plan, components))),
    { ...SEEDED, numRuns: 150 },
  );

test("every cable of any plan has one row, with its number", () =>
  holds((plan, { runs }) => {
    const numbered = (items) =>
      items
        .filter(({ number }) => number !== null)
        .map(({ number, subject }) => `${number} ${subject.kind} ${subject.id}`)
        .sort();
    expect(numbered(rowsOf(plan))).toEqual(
      numbered(runs.map(({ node }) => node)),
    );
  }));

test("every problem of a cable or a device marks its row", () =>
  holds((plan, { findings }) => {
    const marked = rowsOf(plan)
      .filter(({ problem }) => problem)
      .map(({ subject }) => subject);
    for (const { subject } of problemsIn(findings))
      if (isCable(subject)) expect(marked).toContainEqual(subject);
  }));

test("marking a built plan as built changes nothing, so that the offer ends", () =>
  holds((plan, evaluation) => {
    const built = asBuilt(plan, evaluation);
    expect(asBuilt(built, evaluate(built, components))).toEqual(built);
  }));

test("the 48 V camper names a voltage only behind its converter, and gives the amps at that voltage", () => {
  expect(
    rowsOf(CAMPER)
      .slice(1, 5)
      .map(({ name, lines, detail }) => [name, lines.length, detail]),
  ).toEqual([
    ["Inverter", 1, "67.2 A · 0.8 m"],
    ["Converter", 1, "48 V to 12 V · 30 A · 1 m"],
    ["12 V panel", 2, "12 V · 30.4 A · 1 m"],
    ["USB outlet", 3, "12 V · 13.8 A · 1.5 m"],
  ]);
});

test.each([
  [12, 10, ""],
  [12, 40, "MIDI"],
  [48, 10, "58 V"],
])("on %i V the fuse of a %i A load is called '%s'", (voltage, amps, note) => {
  const plan = planOf({ system: { voltage }, loads: [{ amps }] });
  expect(rowIn(plan, "Load 1").sizes.fuse.note).toBe(note);
});

test("a load whose size waits for the main cable's length reads 'at least', and not OK", () => {
  const plan = planOf({
    loads: [{ amps: 4, lengthOneWayM: 10, circuitType: "critical" }],
  });
  expect(rowIn(plan, "Load 1")).toMatchObject({
    isChecked: false,
    sizes: { wire: { value: expect.stringMatching(/^at least/) } },
  });
});

test("the line of a block's wire passes its inner block only while another block follows", () => {
  const plan = planOf({
    system: { blocks: [{}, { feed: "s-k0" }, {}] },
    loads: [{ feed: "s-k1" }, { feed: "s-k2" }],
  });
  expect(rowsOf(plan).map(({ name, lines }) => [name, lines])).toEqual([
    ["Main fuse and cable", []],
    ["Block 1", [true]],
    ["Block 2", [true, false]],
    ["Load 1", [true, false, false]],
    ["Block 3", [false]],
    ["Load 2", [false, false]],
  ]);
});

test("three strings of panels show their fuses, and one string needs none", () => {
  const fuseOf = (strings) =>
    rowsOf(planOf({ chargers: [{ array: { strings } }] })).at(-1).sizes.fuse;
  expect(fuseOf(1)).toEqual({ value: "Not needed" });
  expect(fuseOf(3)).toEqual({ value: "3 × 10 A", note: "gPV" });
});

test("a battery of the wrong voltage comes before the cables' errors, and a full controller before the deficit", () => {
  const plan = planOf({
    loads: [{ ownWire: "1.5 mm²", ownFuseA: 0, hoursPerDay: 24 }],
    batteries: [{ unitVoltage: 6 }],
    chargers: [{ type: "solar", outputA: 5, panelW: 400 }],
  });
  const watched = ["bankVoltage", "unfused", "controllerFull", "chargeDeficit"];
  expect(
    causesFirst(plan, evaluate(plan).findings)
      .map(({ code }) => code)
      .filter((code) => watched.includes(code)),
  ).toEqual(watched);
});
