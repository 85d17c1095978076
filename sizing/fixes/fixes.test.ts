import { findingText, findingTitle } from "i18n/phrases/findings";
import { CHARGER_STARTS, LOAD_STARTS } from "sizing";
import { buttonsFor, findingIn } from "testing/fixes";
import { BOAT } from "testing/installations";
import { planOf } from "testing/plans";
import { wordsIn } from "testing/words";

const words = wordsIn("en");

const alone = (load, system = {}) =>
  planOf({ system, loads: [{ feed: "battery", ...load }] });

test.each([
  [
    "a 2,500 W inverter",
    alone({
      kind: "inverter",
      powerW: 2500,
      lengthOneWayM: 1,
      routing: "open",
    }),
    "noSizeFits",
    [
      "Split into 2 cables: 2 × 50 mm², 2 × 200 A",
      "Use 105 °C cable: 120 mm², 400 A",
    ],
  ],
  [
    "220 A at 10 m, where a higher limit alone would not do",
    alone({ amps: 220, lengthOneWayM: 10 }),
    "noSizeFits",
    ["Split into 2 cables: 2 × 120 mm², 2 × 150 A"],
  ],
  [
    "100 A at 20 m",
    alone({ amps: 100, lengthOneWayM: 20 }),
    "noSizeFits",
    [
      "Split into 2 cables: 2 × 120 mm², 125 A",
      "Allow a drop of 4.8%: 120 mm², 125 A",
    ],
  ],
  [
    "a critical 100 A at 20 m",
    alone({ amps: 100, lengthOneWayM: 20, circuitType: "critical" }),
    "noSizeFits",
    ["Split into 2 cables: 2 × 120 mm², 125 A"],
  ],
  [
    "a picked 400 A fuse on 10 A",
    alone({ fuseComponentId: "blue-class-t-fuse-400-a" }),
    "noSizeFits",
    ["Clear your choice of fuse: 6 mm², 15 A"],
  ],
  [
    "a maker's 2,000 A fuse on 10 A",
    alone({ makerFuseA: 2000 }),
    "noSizeFits",
    [
      "Let the app choose the fuse: 6 mm², 15 A\nThe maker’s 2000 A fuse no longer applies",
    ],
  ],
  [
    "14 AWG on 10 A at 5 m in a metric system",
    alone({ ownWire: "14 AWG" }),
    "dropExceeded",
    ["Let the app choose the wire: 6 mm², 15 A"],
  ],
  [
    "a thruster's slow fuse at a large bank",
    BOAT,
    "partBreaking",
    ["Feed it from the bus · Use the default drop limit: 2/0 AWG, 150 A"],
  ],
  [
    "a fridge's 15 A behind a chosen 10 A main fuse",
    planOf({
      system: { main: { lengthOneWayM: 1, makerFuseA: 10 } },
      loads: [{ amps: 7, makerFuseA: 15 }],
    }),
    "mainBelowBranch",
    [
      "Clear your choice of fuse (Main cable): 2.5 mm², 15 A",
      "Feed it straight from the battery, over 6 m: 6 mm², 15 A",
    ],
  ],
  [
    "a 70 °C library wire in a 105 °C system",
    alone(
      {
        amps: 32,
        lengthOneWayM: 1,
        wireComponentId: "lapp-h07v-k-single-core-6-mm2-black",
      },
      { insulation: "marine" },
    ),
    "wireOverloaded",
    ["Let the app choose the wire: 6 mm² (105 °C), 40 A"],
  ],
  [
    "a thruster that one main cable could not take",
    planOf({
      system: { main: { lengthOneWayM: 1, routing: "open" } },
      loads: [
        { amps: 50 },
        {
          kind: "motor",
          amps: 245,
          makerFuseA: 150,
          lengthOneWayM: 3.5,
          ...LOAD_STARTS.motor,
        },
      ],
      batteries: [{ unitAh: 220, parallelCount: 2 }],
    }),
    "partBreaking",
    [
      "Feed it from the bus: 35 mm², 150 A\nSplit into 2 cables (Main cable): 2 × 50 mm², 2 × 200 A",
    ],
  ],
  [
    "a bilge pump's blade fuse at the battery, which must not go behind the switch,",
    alone({
      amps: 4,
      circuitType: "critical",
      fuseComponentId: "blue-ato-atc-fuse-5-a",
    }),
    "partBreaking",
    ["Clear your choice of fuse: 2.5 mm², 5 A"],
  ],
  [
    "an alternator's ANL fuse at a large bank",
    planOf({
      chargers: [
        {
          type: "alternator",
          outputA: 110,
          ...CHARGER_STARTS.alternator,
          lengthOneWayM: 2,
          fuseComponentId: "blue-anl-fuse-150-a",
        },
      ],
      batteries: [{ unitAh: 300 }],
    }),
    "partBreaking",
    ["Clear your choice of fuse: 50 mm², 150 A"],
  ],
  [
    "an alternator on the bus",
    planOf({
      chargers: [{ type: "alternator", outputA: 40, lengthOneWayM: 2 }],
    }),
    "alternatorSwitched",
    ["Feed it straight from the battery: 16 mm², 50 A"],
  ],
  [
    "a picked blade fuse above the main fuse, which may not move to the battery,",
    planOf({
      loads: [{ amps: 4, fuseComponentId: "littelfuse-atof-blade-fuse-15-a" }],
    }),
    "mainBelowBranch",
    ["Clear your choice of fuse: 2.5 mm², 5 A"],
  ],
  [
    "two 80 A fuses behind a chosen 125 A main fuse",
    planOf({
      system: { main: { lengthOneWayM: 1, routing: "open", makerFuseA: 125 } },
      loads: [
        {
          kind: "inverter",
          powerW: 800,
          cables: 2,
          makerFuseA: 175,
          lengthOneWayM: 1,
        },
      ],
    }),
    "mainBelowBranch",
    [
      expect.stringMatching(/^Clear your choice of fuse.* 175 A$/),
      expect.any(String),
    ],
  ],
  [
    "a maker's fuse below the start-up current, which only the manual can settle,",
    alone({ powerW: 60, peakW: 200, makerFuseA: 15 }),
    "fuseTooSmall",
    [],
  ],
])(
  "%s is offered its fixes, each with its result",
  (_name, plan, code, buttons) => {
    expect(buttonsFor(plan, code)).toEqual(buttons);
  },
);

test("a main cable that a windlass overloads offers to feed it from the battery", () => {
  const plan = planOf({
    system: { main: { lengthOneWayM: 1 } },
    loads: [...Array(7).fill({ amps: 20 }), { name: "Windlass", amps: 83 }],
  });
  expect(buttonsFor(plan, "noSizeFits")).toEqual([
    "Use 105 °C cable: 120 mm², 300 A",
    "Split into 2 cables: 2 × 70 mm², 2 × 150 A",
    "Feed “Windlass” straight from the battery, over 6 m: 50 mm², 125 A\nMain cable: 70 mm², 175 A",
  ]);
});

test("48 V is never told to raise the voltage, and a picked fuse takes its own blame", () => {
  const tooMuch = findingIn(
    alone({ amps: 400 }, { voltage: 48 }),
    "noSizeFits",
  );
  expect(findingTitle(words, tooMuch)).toBe(
    "Split the run into parallel cables",
  );
  const picked = findingIn(
    alone({ fuseComponentId: "blue-class-t-fuse-400-a" }),
    "noSizeFits",
  );
  expect(findingText(words, picked)).toMatch(/fuse you picked/);
});
