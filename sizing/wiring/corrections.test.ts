import { components } from "catalog";
import { evaluate, withoutBlock } from "sizing";
import { codesOf, countedOf, planOf, sizesOf } from "testing/plans";

const evaluated = (fields) => evaluate(planOf(fields), components);
const first = (load, system = {}, rest = {}) =>
  evaluated({ system, loads: [load], ...rest }).circuits["s-l0"];
const lead = (charger, rest = {}) =>
  evaluated({ chargers: [charger], ...rest }).chargerLeads["s-c0"];
const LITHIUM = { chemistry: "lifepo4", unitVoltage: 12.8, dodPct: 80 };
const BIG_BANK = { batteries: [{ ...LITHIUM, unitAh: 230, parallelCount: 2 }] };
const ORION = "victron-orion-xs-12-12-50a";

test.each([
  [
    "installed LiFePO4",
    {},
    { batteries: [{ ...LITHIUM, unitAh: 200 }] },
    ["warning:alternatorUnlimited"],
  ],
  [
    "planned LiFePO4",
    {},
    { system: { bankPlan: { chemistry: "lifepo4" } } },
    ["warning:alternatorUnlimited"],
  ],
  [
    "LiFePO4 beside lead",
    {},
    { batteries: [{}, LITHIUM] },
    ["warning:alternatorUnlimited"],
  ],
  [
    "LiFePO4, with a regulator",
    { limited: true },
    { batteries: [LITHIUM] },
    [],
  ],
  [
    "AGM in place of planned LiFePO4",
    {},
    { system: { bankPlan: { chemistry: "lifepo4" } }, batteries: [{}] },
    [],
  ],
  [
    "AGM, behind the switch",
    { feed: "bus" },
    {},
    ["warning:alternatorSwitched"],
  ],
])("an 80 A alternator on %s", (_name, fields, rest, expected) => {
  expect(
    countedOf(
      lead(
        { type: "alternator", outputA: 80, feed: "battery", ...fields },
        rest,
      ),
    ),
  ).toEqual(expected);
});

test.each([
  [0.5, null, null, "14 AWG, 30 A"],
  [0.1, 3, null, "14 AWG, 30 A"],
  [3, null, null, "10 AWG, 40 A"],
  [0.1, 3, ["Harbour", "Fishing"], "10 AWG, 40 A"],
])(
  "a 30 A motor for %d h, and %s h on a second day named %j, gets %s",
  (hoursPerDay, otherHoursPerDay, dayNames, sizes) => {
    const circuit = first(
      {
        kind: "motor",
        amps: 30,
        lengthOneWayM: 1.52,
        routing: "open",
        feed: "battery",
        hoursPerDay,
        otherHoursPerDay,
      },
      {
        vesselType: "boat",
        wireStandard: "awg",
        insulation: "marine",
        dayNames,
      },
    );
    expect(sizesOf(circuit)).toBe(sizes);
    expect(codesOf(circuit).includes("motorAsLoad")).toBe(
      sizes.startsWith("10"),
    );
  },
);

test("a brief motor may lose 10% less upstream whatever the system's limit, and a critical one 3%", () => {
  const motor = { kind: "motor", amps: 50, hoursPerDay: 0.1 };
  const { main, circuits } = evaluated({
    system: { main: { lengthOneWayM: 2 } },
    loads: [motor],
  });
  expect(circuits["s-l0"].run.limitPct).toBeCloseTo(10 - main.dropPct);
  expect(
    first({ ...motor, circuitType: "critical", feed: "battery" }).run.limitPct,
  ).toBe(3);
});

test.each([
  [15, 12, "bus", 20, "blade"],
  [16, 12, "bus", 30, "midi"],
  [20, 12, "bus", 30, "midi"],
  [26, 12, "bus", 40, "midi"],
  [20, 48, "bus", 30, "midi58"],
  [20, 12, "battery", 30, "mrbf"],
])(
  "a %d A charger on %d V, fed from the %s, gets %d A of the family %s",
  (outputA, voltage, feed, fuseA, family) => {
    const { chargerLeads, main } = evaluated({
      system: { voltage },
      chargers: [{ outputA, feed }],
    });
    expect(chargerLeads["s-c0"]).toMatchObject({ fuseA, fuse: { family } });
    expect(main?.fuseA ?? fuseA).toBeGreaterThanOrEqual(Math.min(30, fuseA));
  },
);

test("a maker's 25 A on a 20 A charger is kept, and is no blade fuse", () => {
  expect(lead({ outputA: 20, makerFuseA: 25 })).toMatchObject({
    fuseA: 25,
    fuse: { family: "cartridge" },
  });
});

test.each([
  ["from the library", { componentId: ORION }, {}],
  ["with the maker's fuse typed", {}, { makerFuseA: 60 }],
])("an Orion XS %s gets 60 A on 16 mm² at 5 m", (_name, charger, supply) => {
  const { supplies } = evaluated({
    chargers: [
      {
        type: "dcdc",
        outputA: 50,
        ...charger,
        supply: { lengthOneWayM: 5, dropLimitPct: 5, ...supply },
      },
    ],
  });
  expect(sizesOf(supplies["s-c0"])).toBe("16 mm², 60 A");
  expect(countedOf(supplies["s-c0"])).toEqual([]);
});

test.each([
  [{ componentId: ORION }, { voltage: 24 }, "supplyVoltage"],
  [{}, {}, "alternatorLoad"],
])(
  "a 50 A DC-DC charger %j with the supply %j has %s",
  (charger, supply, code) => {
    const { supplies } = evaluated({
      chargers: [{ type: "dcdc", outputA: 50, ...charger, supply }],
    });
    expect(codesOf(supplies["s-c0"])).toContain(code);
  },
);

test.each([
  [4, []],
  [5, ["warning:terminalTooSmall"]],
])(
  "a 75/15 controller's lead of %d m, on its 6 mm² terminals, gives %j",
  (lengthOneWayM, codes) => {
    const charger = {
      type: "solar",
      outputA: 15,
      componentId: "victron-smartsolar-mppt-75-15",
      lengthOneWayM,
    };
    expect(countedOf(lead(charger))).toEqual(codes);
  },
);

test.each([
  [12, 3],
  [24, 1.5],
  [48, 0.75],
])(
  "on %d V an inverter and the cables before it may lose %d%%",
  (voltage, limitPct) => {
    const { runs } = evaluated({
      system: { voltage, blocks: [{}] },
      loads: [{ kind: "inverter", powerW: 500, feed: "s-k0" }],
    });
    expect(runs.map(({ circuit }) => circuit.run.limitPct)).toEqual(
      Array(3).fill(expect.closeTo(limitPct)),
    );
  },
);

test.each([
  ["awg", "1 AWG"],
  ["metric", "50 mm²"],
])(
  "an inverter whose manual asks for 1 AWG gets it in %s, as does the main cable",
  (wireStandard, label) => {
    const { runs } = evaluated({
      system: { voltage: 48, wireStandard },
      loads: [
        {
          kind: "inverter",
          powerW: 2400,
          lengthOneWayM: 1,
          leastWire: "1 AWG",
        },
      ],
    });
    expect(
      runs.map(({ circuit }) => [circuit.chosenSize.label, circuit.decidedBy]),
    ).toEqual(Array(2).fill([label, "least"]));
  },
);

test("a least wire is shared by split cables, gives way to more, and is checked against an own wire", () => {
  expect(sizesOf(first({ leastWire: "70 mm²", cables: 2 }))).toBe(
    "2 × 35 mm², 15 A",
  );
  expect(sizesOf(first({ leastWire: "1.5 mm²" }))).toBe("6 mm², 15 A");
  expect(countedOf(first({ leastWire: "10 mm²", ownWire: "6 mm²" }))).toEqual([
    "warning:wireBelowLeast",
  ]);
});

test("10 A at 1 m behind a 6 m feeder needs 10 mm² once the block is deleted", () => {
  const plan = planOf({
    system: { blocks: [{ lengthOneWayM: 6 }] },
    loads: [{ lengthOneWayM: 1, feed: "s-k0" }],
  });
  expect(sizesOf(evaluate(withoutBlock(plan, "s-k0")).circuits["s-l0"])).toBe(
    "10 mm², 15 A",
  );
});

test.each([
  ["critical", null, true],
  ["critical", 1, false],
  ["general", null, false],
])(
  "a %s 4 A at 10 m behind a main cable of %s m reads as the least: %s",
  (circuitType, lengthOneWayM, isLeast) => {
    expect(
      first(
        { amps: 4, lengthOneWayM: 10, circuitType },
        { main: { lengthOneWayM } },
      ).isLeast,
    ).toBe(isLeast);
  },
);

test("a load made for 12 V is an error on 24 V, also where no wire fits", () => {
  expect(countedOf(first({ madeForV: 12 }, { voltage: 24 }))).toEqual([
    "error:deviceVoltage",
  ]);
  expect(
    codesOf(first({ madeForV: 12, amps: 900 }, { voltage: 24 })),
  ).toContain("deviceVoltage");
  expect(countedOf(first({ madeForV: 12 }))).toEqual([]);
});

test.each([
  ["rv", "10 AWG"],
  ["campervan", "10 AWG"],
  ["offGrid", "10 AWG"],
  ["boat", "12 AWG"],
])(
  "24 A at 1 m of 105 °C cable in the vessel type %s gets %s",
  (vesselType, label) => {
    expect(
      sizesOf(
        first(
          { amps: 24, lengthOneWayM: 1 },
          { vesselType, wireStandard: "awg", insulation: "marine" },
        ),
      ),
    ).toBe(`${label}, 30 A`);
  },
);

test.each([
  [230, 2, "metric", "25 mm²", 110, "classT"],
  [100, 2, "metric", "16 mm²", 60, "mrbf"],
  [100, 2, "awg", "6 AWG", 60, "mrbf"],
])(
  "ten small loads on %d Ah × %d of lithium in %s get links of %s and string fuses of %d A",
  (unitAh, parallelCount, wireStandard, label, fuseA, family) => {
    const { links, stringFuse } = evaluated({
      system: { wireStandard },
      loads: Array(10).fill({ amps: 2.5 }),
      batteries: [{ ...LITHIUM, unitAh, parallelCount }],
    });
    expect(stringFuse).toMatchObject({ fuseA, fuse: { family } });
    expect(links.chosenSize.label).toBe(label);
  },
);

test.each([
  [5, BIG_BANK, 8, "cartridge"],
  [26, {}, 40, "mrbf"],
  [52, { batteries: [{}] }, 75, "mrbf"],
  [26, BIG_BANK, 35, "classTIndustrial"],
])(
  "%d A straight from the bank %j gets %d A of the family %s",
  (amps, rest, fuseA, family) => {
    expect(first({ amps, feed: "battery" }, {}, rest)).toMatchObject({
      fuseA,
      fuse: { family },
    });
  },
);

test("the main fuse is at least a maker's fuse behind it, as far as a given wire carries that", () => {
  const loads = [{ amps: 5, makerFuseA: 40, feed: "s-k0" }];
  const mainOf = (main) =>
    evaluated({ system: { main, blocks: [{}] }, loads }).main;
  expect(mainOf({}).fuseA).toBe(40);
  expect(mainOf({ ownWire: "4 mm²" })).toMatchObject({
    fuseA: 20,
    status: "ok",
  });
});

test("one thin main cable gives one warning, which names the loads that suffer", () => {
  const { findings, circuits } = evaluated({
    system: { main: { lengthOneWayM: 8, ownWire: "4 mm²", routing: "open" } },
    loads: [
      { amps: 15, name: "Pump" },
      { amps: 2, name: "Lights" },
      { amps: 2, name: "Radio", feed: "battery" },
    ],
  });
  expect(findings.filter(({ severity }) => severity !== "note")).toMatchObject([
    {
      code: "dropExceeded",
      subject: { kind: "main" },
      loadNames: ["Pump", "Lights"],
    },
  ]);
  expect(circuits["s-l1"].chosenSize.label).toBe("1 mm²");
  expect(circuits["s-l1"].totalDropPct).toBeGreaterThan(10);
});
