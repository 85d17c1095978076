import { components } from "catalog";
import {
  evaluate,
  isAboutWiring,
  nodeOf,
  problemsIn,
  withConverterFor,
} from "sizing";
import { buttonsFor, fixedBy } from "testing/fixes";
import { FRIDGE } from "testing/installations";
import { planOf, sizesOf } from "testing/plans";

const wiringProblems = (plan) =>
  problemsIn(evaluate(plan, components).findings).filter(isAboutWiring);

describe("a device of another voltage", () => {
  const SIDE = [
    { name: "Converter", converter: { outputV: 12, outputA: 10 } },
    { name: "Panel", feed: "s-k0" },
  ];
  const on = (voltage, loads, blocks = []) =>
    planOf({ system: { voltage, blocks }, loads });

  test("a 12 V fridge on 24 V gets a converter with its block, or its 24 V figures", () => {
    const plan = on(24, [FRIDGE]);
    expect(buttonsFor(plan, "deviceVoltage")).toEqual([
      "Add a 12 V converter of 20 A, with its fuse block\nFridge: 6 mm², 15 A",
      "It runs on 24 V, at 1.88 A: 2.5 mm², 7.5 A",
    ]);
    expect(fixedBy(plan, "deviceVoltage").system.blocks).toMatchObject([
      {
        name: "12 V converter",
        feed: "bus",
        converter: { outputV: 12, outputA: 20, idleW: 1 },
      },
      { name: "12 V fuse block", converter: null },
    ]);
    expect(fixedBy(plan, "deviceVoltage", 1).loads).toMatchObject([
      { madeForV: 24, makerFuseA: 7.5, dropLimitPct: 1.5 },
    ]);
  });

  test("on 24 V a typed 20 A maker's fuse is dropped, which the button says, and a typed limit stays", () => {
    const plan = on(24, [{ ...FRIDGE, makerFuseA: 20, dropLimitPct: 2 }]);
    expect(buttonsFor(plan, "deviceVoltage")[1]).toMatch(
      /\nThe maker’s 20 A fuse no longer applies$/,
    );
    expect(fixedBy(plan, "deviceVoltage", 1).loads).toMatchObject([
      { makerFuseA: null, dropLimitPct: 2 },
    ]);
  });

  test("165 W joins the block behind a 10 A converter, which grows to 20 A", () => {
    const plan = on(48, [{ powerW: 165, madeForV: 12 }], SIDE);
    expect(buttonsFor(plan, "deviceVoltage")[0]).toBe(
      "Feed it from “Panel”: 10 mm², 20 A\nUse a converter of 20 A (Converter): 1.5 mm², 10 A",
    );
  });

  test("a 48 V device behind that converter goes back to the bus, over the cables that it leaves", () => {
    const plan = on(48, [{ powerW: 96, madeForV: 48, feed: "s-k1" }], SIDE);
    expect(buttonsFor(plan, "deviceVoltage")[0]).toBe(
      "Feed it from the bus, over 11 m: 1 mm², 3 A",
    );
  });

  test("a critical pump at the battery gets a converter of its own there, and not the one on the bus", () => {
    const pump = {
      powerW: 48,
      madeForV: 12,
      circuitType: "critical",
      feed: "battery",
    };
    const fixed = fixedBy(on(48, [pump], SIDE), "deviceVoltage");
    expect(
      nodeOf(fixed, { kind: "load", id: "s-l0" }).converters,
    ).toMatchObject([{ name: "12 V converter", feed: "battery" }]);
  });

  test.each([
    [11, "Add a 12 V converter of 20 A\nFridge: 6 mm², 15 A"],
    [12, "It runs on 24 V, at 1.88 A: 2.5 mm², 7.5 A"],
  ])("with %d blocks, its first fix is %j", (blocks, label) => {
    const plan = on(24, [FRIDGE], Array(blocks).fill({}));
    expect(buttonsFor(plan, "deviceVoltage")[0]).toBe(label);
  });

  test("an inverter is offered no converter", () => {
    const plan = on(24, [{ kind: "inverter", powerW: 600, madeForV: 12 }]);
    expect(buttonsFor(plan, "deviceVoltage")).toEqual([
      expect.stringMatching(/^It runs on 24 V, at 29.4 A/),
    ]);
  });

  test("a fridge, a 165 W outlet and a 30 A motor share one 60 A converter, the motor beside its block", () => {
    const plan = on(48, [
      FRIDGE,
      { powerW: 165 },
      { kind: "motor", powerW: 360 },
    ]);
    const names = { converter: "Converter", block: "Block" };
    const fixed = withConverterFor(
      plan,
      ["s-l0", "s-l1", "s-l2"],
      12,
      names,
    )(plan);
    const [converter, block] = fixed.system.blocks;
    expect(fixed.system.blocks).toHaveLength(2);
    expect(converter.converter.outputA).toBe(60);
    expect(fixed.loads.map(({ feed }) => feed)).toEqual([
      block.id,
      block.id,
      converter.id,
    ]);
    expect(wiringProblems(fixed)).toEqual([]);
  });

  test.each([
    ["converterOverloaded", 10],
    ["converterTakesTurns", 15],
  ])(
    "%s on an installed %d A converter is mended by a 30 A one, to be bought",
    (code, outputA) => {
      const installed = {
        converter: { outputV: 12, outputA },
        ownWire: "1.5 mm²",
        ownFuseA: 10,
      };
      const loads = [165, 96].map((powerW) => ({ powerW, feed: "s-k0" }));
      const plan = on(48, loads, [installed]);
      expect(buttonsFor(plan, code)).toEqual([
        "Use a converter of 30 A: 2.5 mm², 15 A",
      ]);
      expect(
        evaluate(fixedBy(plan, code)).feeders["s-k0"].run.isInstalled,
      ).toBe(false);
    },
  );
});

describe("chargers", () => {
  const alternator = (fields) =>
    planOf({
      loads: [{ hoursPerDay: 10 }],
      batteries: [
        { chemistry: "lifepo4", unitVoltage: 12.8, unitAh: 200, dodPct: 80 },
      ],
      chargers: [
        {
          type: "alternator",
          outputA: 80,
          feed: "battery",
          lengthOneWayM: 3,
          engineSpace: true,
          ...fields,
        },
      ],
    });

  test("an 80 A alternator on LiFePO4 becomes a 25 A DC-DC charger, whose supply takes its way", () => {
    const plan = alternator({ hoursPerDay: 8 });
    expect(buttonsFor(plan, "alternatorUnlimited")).toEqual([
      "Make it a DC-DC charger of 25 A: at least 10 mm², 40 A",
      "It has such a regulator",
    ]);
    expect(fixedBy(plan, "alternatorUnlimited").chargers).toMatchObject([
      {
        type: "dcdc",
        hoursPerDay: 8,
        supply: { lengthOneWayM: 3, engineSpace: true },
      },
    ]);
    for (const rank of [0, 1])
      expect(
        wiringProblems(fixedBy(plan, "alternatorUnlimited", rank)),
      ).toEqual([]);
  });

  test("where 2 h on 25 A no longer fill the bank, the button names the deficit", () => {
    expect(
      buttonsFor(alternator({ hoursPerDay: 2 }), "alternatorUnlimited")[0],
    ).toMatch(/\nNew problem: Charge deficit$/);
  });

  test("a 12 V Orion on a 24 V starter battery gives way to another charger, or the battery is corrected", () => {
    const supply = { voltage: 24, lengthOneWayM: 4 };
    const plan = planOf({
      chargers: [
        {
          type: "dcdc",
          outputA: 50,
          componentId: "victron-orion-xs-12-12-50a",
          supply,
        },
      ],
    });
    expect(buttonsFor(plan, "supplyVoltage")).toEqual([
      "Use another charger, made for 24 V: 16 mm², 50 A\nThe maker’s 60 A fuse no longer applies",
      "The starter battery has 12 V: 25 mm², 60 A",
    ]);
    expect(fixedBy(plan, "supplyVoltage").chargers[0].componentId).toBe(null);
  });

  const SMALL = {
    type: "solar",
    outputA: 15,
    componentId: "victron-smartsolar-mppt-75-15",
  };

  test("a 6 m lead that needs 10 mm² fits 6 mm² terminals at 4.1 m", () => {
    const plan = planOf({ chargers: [{ ...SMALL, lengthOneWayM: 6 }] });
    expect(buttonsFor(plan, "terminalTooSmall")).toEqual([
      "Shorten it to 4.1 m: 6 mm², 20 A",
    ]);
    expect(
      sizesOf(
        evaluate(fixedBy(plan, "terminalTooSmall"), components).chargerLeads[
          "s-c0"
        ],
      ),
    ).toBe("6 mm², 20 A");
  });

  test("two panels in parallel at 12 m fit those terminals in series, or nearer", () => {
    const array = { strings: 2, maxInputV: 75, lengthOneWayM: 12 };
    expect(
      buttonsFor(
        planOf({ chargers: [{ ...SMALL, array }] }),
        "terminalTooSmall",
      ),
    ).toEqual([
      "Wire them 2 in series, 1 in parallel: 54 V when cold, 4 mm²",
      "Shorten it to 8.1 m: 27 V when cold, 6 mm²",
    ]);
  });
});

test.each([
  [
    "4 in series on 150 V",
    24,
    { series: 4, maxInputV: 150 },
    "arrayVoltage",
    [
      "Wire them 2 in series, 2 in parallel: 88 V when cold, 6 mm²",
      "Use a controller whose input takes 250 V and 10 A: 175 V when cold, 4 mm²",
    ],
  ],
  [
    "6 in series on 150 V",
    24,
    { series: 6, maxInputV: 150 },
    "arrayVoltage",
    [
      "Wire them 3 in series, 2 in parallel: 131 V when cold, 6 mm²",
      "Wire them 2 in series, 3 in parallel: 88 V when cold, 10 mm², string fuses 3 × 15 A",
      "Use a controller whose input takes 450 V and 10 A: 262 V when cold, 4 mm²",
    ],
  ],
  [
    "3 in series on 100 V",
    24,
    { series: 3 },
    "arrayVoltage",
    ["Use the controller SmartSolar MPPT 150/35: 131 V when cold, 4 mm²"],
  ],
  [
    "2 in parallel on a 15 A input",
    12,
    { strings: 2, maxInputA: 15 },
    "arrayCurrent",
    [
      "Wire them 2 in series, 1 in parallel: 88 V when cold, 4 mm²",
      "Use the controller SmartSolar MPPT 100/30: 44 V when cold, 6 mm²",
    ],
  ],
  [
    "3 in parallel on 48 V",
    48,
    { strings: 3 },
    "arrayTooLow",
    [
      "Use the controller SmartSolar MPPT 150/35 · Wire them 3 in series, 1 in parallel: 131 V when cold, 4 mm²",
    ],
  ],
  [
    "4 in parallel that allow 10 A each",
    12,
    { strings: 4, seriesFuseA: 10 },
    "arrayFuse",
    ["Wire them 2 in series, 2 in parallel: 88 V when cold, 6 mm²"],
  ],
  [
    "5 in series on 48 V, which no library controller takes,",
    48,
    { series: 5 },
    "arrayVoltage",
    [
      "Use a controller whose input takes 250 V and 10 A: 219 V when cold, 4 mm²",
    ],
  ],
  ["one alone on 48 V", 48, {}, "arrayTooLow", []],
])(
  "37 V panels, %s (%d V), are offered what works",
  (_, voltage, fields, code, buttons) => {
    const array = { unitW: 250, vocV: 37, iscA: 8.8, ...fields };
    const plan = planOf({
      system: { voltage },
      chargers: [{ outputA: 50, lengthOneWayM: 1, array }],
    });
    expect(buttonsFor(plan, code)).toEqual(buttons);
    buttons.forEach((_label, rank) =>
      expect(wiringProblems(fixedBy(plan, code, rank))).toEqual([]),
    );
  },
);
