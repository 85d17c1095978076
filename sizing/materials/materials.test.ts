import { components } from "catalog";
import { evaluate, materialsOf } from "sizing";
import { BOAT, VAN } from "testing/installations";
import { planOf } from "testing/plans";

const ofPlan = (plan) =>
  materialsOf(plan, evaluate(plan, components), components);
const of = (fields) => ofPlan(planOf(fields));
const holdersOf = (fields) =>
  of(fields).holders.map(({ family, productFamily, body, count }) =>
    [count, family ?? productFamily, body?.toA].filter(Boolean).join(" "),
  );

test.each([
  ["m", [10, 15], 1, 55],
  ["m", [10, 15], 2, 110],
  ["m", [0.1, 0.1, 0.1], 1, 1],
  ["ft", [3.048, 4.572], 1, 55],
])(
  "in %s, runs of %j m with %d cables a pole need %d of wire",
  (lengthUnit, lengths, cables, length) => {
    const loads = lengths.map((lengthOneWayM) => ({
      amps: 0.1,
      lengthOneWayM,
      cables,
    }));
    expect(of({ system: { lengthUnit }, loads }).wires).toMatchObject([
      { length },
    ]);
  },
);

test("one size in two insulations is two things to buy", () => {
  const { wires } = of({
    loads: [{ amps: 1 }, { amps: 1, insulation: "marine" }],
  });
  expect(wires.map(({ size }) => `${size.label} ${size.insulation}`)).toEqual([
    "1 mm² standard",
    "1 mm² marine",
  ]);
});

test("a 150 A and a 400 A Class T need different holders, and a 150 A and a 200 A the same", () => {
  const loads = [150, 200, 400].map((makerFuseA) => ({
    makerFuseA,
    feed: "battery",
    routing: "open",
    insulation: "marine",
  }));
  expect(holdersOf({ loads, batteries: [{ unitAh: 400 }] })).toEqual([
    "2 classT 200",
    "1 classT 400",
  ]);
});

test("blade fuses in a block and breakers need no holder, but a 40 A fuse on a block does", () => {
  const fields = {
    system: { blocks: [{ feed: "battery" }] },
    loads: [
      { feed: "s-k0" },
      { feed: "s-k0", amps: 30 },
      {
        feed: "battery",
        fuseComponentId: "blue-a-series-toggle-breaker-single-pole-15-a",
      },
    ],
    batteries: [{}],
  };
  expect(holdersOf(fields)).toEqual(["1 midi", "1 mrbf"]);
  expect(of(fields).blocks).toEqual([
    { id: "s-k0", ways: 2, rating: { ratingA: 50, minVoltageV: 32 } },
  ]);
});

test("a picked fuse shares the holder row of its family, unless its body differs", () => {
  const picked = (family) =>
    components.find((each) => each.family === family && each.ratingA === 10).id;
  const loads = [null, picked("ATO"), picked("MINI-58V")].map(
    (fuseComponentId) => ({ amps: 7, fuseComponentId }),
  );
  expect(holdersOf({ loads }).slice(0, 2)).toEqual(["2 blade", "1 MINI-58V"]);
});

test("a 1,500 W inverter on its own feed returns through the negative bar, and not through the switch", () => {
  const inverter = {
    kind: "inverter",
    powerW: 1500,
    lengthOneWayM: 1,
    routing: "open",
    feed: "battery",
  };
  expect(of({ loads: [{ amps: 4 }, inverter] })).toMatchObject({
    positiveBar: { ratingA: 5 },
    batterySwitch: { ratingA: 5 },
    negativeBar: {
      ratingA: 225,
      terminals: 3,
      lead: { cables: 1, chosenSize: { label: "70 mm²" } },
    },
  });
});

test("with a 35 A main fuse, the switch is rated for the 40 A breaker that may replace it", () => {
  expect(of({ loads: [{ amps: 27 }] }).batterySwitch.ratingA).toBe(40);
});

test("a single run from the battery needs no bar and no switch", () => {
  expect(of({ loads: [{ feed: "battery" }] })).toMatchObject({
    positiveBar: null,
    negativeBar: null,
    batterySwitch: null,
  });
});

test("the boat's windlass and thruster get isolators for their whole current, and the van none", () => {
  expect(
    [...ofPlan(BOAT).isolators.values()].map(({ ratingA }) => ratingA),
  ).toEqual([100, 250]);
  expect(ofPlan(VAN).isolators.size).toBe(0);
});

test("bare cells need a BMS a string, and a maker's batteries one for all", () => {
  const { id } = components.find(({ needsExternalBms }) => needsExternalBms);
  const lithium = { chemistry: "lifepo4", unitVoltage: 12.8, parallelCount: 3 };
  const batteries = [
    { ...lithium, unitVoltage: 3.2, seriesCount: 4 },
    { ...lithium, componentId: id },
    lithium,
  ];
  expect(of({ batteries }).bms.map(({ count }) => count)).toEqual([3, 1]);
});
