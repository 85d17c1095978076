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
const fittingsOf = ({ fittings }) =>
  fittings.map(({ kind, rating, places }) =>
    [kind, rating && `${rating.ratingA} A`, places].filter(Boolean).join(" "),
  );
const isolatorsOf = (materials) =>
  fittingsOf(materials).filter((each) => each.startsWith("isolator"));
const small = (count, rest) => Array(count).fill({ amps: 2, ...rest });
const INVERTER = {
  kind: "inverter",
  powerW: 1500,
  lengthOneWayM: 1,
  routing: "open",
};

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
    const { wires } = of({ system: { lengthUnit }, loads });
    expect(wires.flatMap((wire) => wire.length ?? [])).toEqual([length]);
  },
);

test("one size in two insulations is two things to buy", () => {
  const { wires } = of({
    system: { main: { lengthOneWayM: 1 } },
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
  expect(fittingsOf(of(fields))).toContain("block 50 A 1");
});

test.each(
  components
    .filter(({ category, ratingA }) => category === "fuse" && ratingA <= 150)
    .map((each) => [each.name, each]),
)("%s on a block takes either a way or a holder", (_, { id, family }) => {
  const { fittings, holders } = of({
    system: { blocks: [{}] },
    loads: [
      { amps: 1, feed: "s-k0" },
      { amps: 1, feed: "s-k0", fuseComponentId: id },
    ],
  });
  const held = holders.filter(({ purposes }) =>
    purposes.some(({ node }) => node.subject.id === "s-l1"),
  );
  const { places } = fittings.find(({ kind }) => kind === "block");
  expect([places, held.length]).toEqual(family === "ATO" ? [2, 0] : [1, 1]);
});

test("a 50 A and a 100 A fuse at a 48 V bank are industrial Class T, each body with its own holder", () => {
  const loads = [50, 100, 150].map((makerFuseA) => ({
    makerFuseA,
    feed: "battery",
    routing: "open",
  }));
  expect(holdersOf({ system: { voltage: 48 }, loads })).toEqual([
    "1 classTIndustrial 60",
    "1 classTIndustrial 100",
    "1 classT 200",
  ]);
});

test.each([
  [3, ["positiveBar 10 A 4", "negativeBar 10 A 4"], 3],
  [4, ["busBlock 10 A 4"], 0],
  [10, ["busBlock 25 A 10"], 0],
  [13, ["positiveBar 40 A 14", "negativeBar 40 A 14"], 13],
])(
  "%d small loads on the bus get %j and %d loose blade holders",
  (count, fittings, loose) => {
    const materials = of({ loads: small(count) });
    expect(fittingsOf(materials).slice(0, -1)).toEqual(fittings);
    expect(
      materials.holders.find(({ family }) => family === "blade")?.count ?? 0,
    ).toBe(loose);
  },
);

test("beside an inverter, the block for five small loads has a fused link from the bars", () => {
  const materials = of({ loads: [...small(5), INVERTER] });
  expect(fittingsOf(materials).slice(0, 2)).toEqual([
    "busBlock 30 A 5",
    "positiveBar 225 A 3",
  ]);
  expect(materials.links).toMatchObject([
    { kind: "busBlockLink", count: 2, chosenSize: { label: "10 mm²" } },
  ]);
  expect(materials.fuses).toContainEqual(
    expect.objectContaining({ fuseA: 30, purposes: ["busBlockLink"] }),
  );
});

test("at 48 V, which blade blocks are not made for, small loads keep their own holders", () => {
  expect(holdersOf({ system: { voltage: 48 }, loads: small(5) })).toContain(
    "5 blade",
  );
});

test("two loads straight on a converter have holders, and bars for its output", () => {
  const fields = {
    system: {
      voltage: 24,
      blocks: [{ converter: { outputV: 12, outputA: 20 } }],
    },
    loads: small(2, { feed: "s-k0" }),
  };
  expect(fittingsOf(of(fields))).toContain("positiveBar 25 A 3");
  expect(holdersOf(fields)).toContain("3 blade");
});

test("a split cable takes eight terminals and a link two, as lugs above 6 mm²", () => {
  const { terminals } = of({
    loads: [{ feed: "battery", ownWire: "6 mm²", cables: 2 }],
    batteries: [{ parallelCount: 2 }],
  });
  expect(terminals).toMatchObject([
    { size: { label: "6 mm²" }, isLug: false, count: 8 },
    { size: { label: "16 mm²" }, isLug: true, count: 4 },
  ]);
});

test.each([
  ["boat", "awg", "yellow"],
  ["boat", "metric", "black"],
  ["rv", "awg", "black"],
])("on a %s in %s the negative is %s", (vesselType, wireStandard, color) => {
  expect(of({ system: { vesselType, wireStandard } }).negativeColor).toBe(
    color,
  );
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
  const materials = of({
    loads: [{ amps: 4 }, { ...INVERTER, feed: "battery" }],
  });
  expect(fittingsOf(materials)).toEqual([
    "bankNegativeBar 225 A 3",
    "positiveBar 5 A 2",
    "negativeBar 5 A 2",
    "batterySwitch 5 A",
  ]);
  expect(materials.links).toMatchObject([
    { kind: "negativeLead", cables: 1, chosenSize: { label: "70 mm²" } },
  ]);
});

test("with a 35 A main fuse, the switch is rated for the 40 A breaker that may replace it", () => {
  expect(fittingsOf(of({ loads: [{ amps: 27 }] }))).toContain(
    "batterySwitch 40 A",
  );
});

test("a single run from the battery needs no bar and no switch", () => {
  expect(of({ loads: [{ feed: "battery" }] }).fittings).toEqual([]);
});

test("the boat's windlass and thruster get isolators for their whole current, and the van none", () => {
  expect(isolatorsOf(ofPlan(BOAT))).toEqual([
    "isolator 100 A",
    "isolator 250 A",
  ]);
  expect(isolatorsOf(ofPlan(VAN))).toEqual([]);
});

test.each([0.1, 3])(
  "a motor that runs %d h a day straight from the battery has an isolator",
  (hoursPerDay) => {
    const loads = [{ kind: "motor", amps: 30, hoursPerDay, feed: "battery" }];
    expect(isolatorsOf(of({ loads }))).toHaveLength(1);
  },
);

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
