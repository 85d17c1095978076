import fc from "fast-check";
import { between, SEEDED } from "testing/arbitraries";
import { codesOf, planOf } from "testing/plans";
import { bankFixesFor, evaluate, runtimesOf, sum } from "sizing";

const inverter = (powerW, hoursPerDay = 1) => ({
  kind: "inverter",
  powerW,
  hoursPerDay,
  idleW: 15,
  lengthOneWayM: 1,
});
const appliance = (powerW, hoursPerDay, dutyPct = 100) => ({
  kind: "appliance",
  powerW,
  hoursPerDay,
  dutyPct,
});

test("a mains fridge keeps its inverter idling all day: 248 Ah of AGM", () => {
  const { bank, energy } = evaluate(
    planOf({
      system: { bankPlan: { chemistry: "agm", dodPct: 50 } },
      loads: [inverter(1000), appliance(45, 24, 30)],
    }),
  );
  expect(bank.recommendedAh).toBe(248);
  expect(energy.uses[0]).toMatchObject({ hours: 24, isRaised: true });
});

test.each([
  [2, [2, 6]],
  [6, [6, 1]],
])(
  "beside a 6 h appliance, a small inverter on for %d h and a large one for 1 h count %j",
  (smallH, hours) => {
    const { uses } = evaluate(
      planOf({
        loads: [inverter(300, smallH), inverter(2000), appliance(50, 6)],
      }),
    ).energy;
    expect(uses.slice(0, 2).map((use) => use.hours)).toEqual(hours);
  },
);

test("a 10 W mains router runs 36 h on 100 Ah of LiFePO4, with the inverter's 15 W", () => {
  const evaluation = evaluate(
    planOf({
      loads: [inverter(1000), appliance(10, 24)],
      batteries: [{ chemistry: "lifepo4", dodPct: 80 }],
    }),
  );
  expect(runtimesOf(evaluation)[1].hours).toBeCloseTo(35.9, 1);
});

test.each([
  [
    "both all day",
    [appliance(900, 24), appliance(900, 24)],
    ["inverterOverloaded"],
  ],
  [
    "one all day",
    [appliance(200, 24), appliance(900, 1)],
    ["inverterOverloaded"],
  ],
  ["in turns", [appliance(900, 1), appliance(900, 1)], ["appliancesTakeTurns"]],
  ["exactly its rating", [appliance(100, 24), appliance(900, 1)], []],
  ["one too large", [appliance(1200, 24)], ["applianceTooLarge"]],
])("appliances on a 1,000 W inverter, %s", (_name, appliances, codes) => {
  const evaluation = evaluate(
    planOf({ loads: [inverter(1000), ...appliances] }),
  );
  expect(
    codesOf(evaluation).filter((code) => /^(inverter|appliance)/.test(code)),
  ).toEqual(codes);
});

test.each([
  ["agm", null, false],
  ["agm", 100, true],
  ["lifepo4", null, true],
])(
  "a 245 A thruster overloads 100 Ah of %s with a stated limit of %s: %s",
  (chemistry, maxDischargeA, overloads) => {
    const evaluation = evaluate(
      planOf({
        loads: [{ kind: "motor", amps: 245, hoursPerDay: 0.02 }],
        batteries: [{ chemistry, maxDischargeA }],
      }),
    );
    expect(evaluation.energy.peakA).toBe(245);
    expect(codesOf(evaluation).includes("dischargeLimit")).toBe(overloads);
  },
);

test("a bank that is only recommended must deliver a 2,000 W inverter's 196 A", () => {
  const fields = {
    system: { bankPlan: { chemistry: "lifepo4", dodPct: 80 } },
    loads: [inverter(2000), appliance(1500, 0.1)],
  };
  const { bank } = evaluate(planOf(fields));
  expect(bank.recommendedAh).toBe(40);
  expect(bank.mustDeliverA).toBeCloseTo(196, 0);
  expect(
    evaluate(planOf({ ...fields, batteries: [{}] })).bank.mustDeliverA,
  ).toBeNull();
});

test.each([
  [
    "LiFePO4 with a 50 A BMS",
    { chemistry: "lifepo4", maxDischargeA: 50 },
    true,
  ],
  ["AGM with a stated 50 A", { maxDischargeA: 50 }, true],
  ["50 Ah of AGM with no stated limit", { unitAh: 50 }, false],
])(
  "an air conditioner of 40 A that draws 58 A at most, on %s: overloaded is %s",
  (_name, battery, isOverloaded) => {
    const evaluation = evaluate(
      planOf({ loads: [{ amps: 40, peakW: 58 * 12 }], batteries: [battery] }),
    );
    expect(evaluation.energy.peakA).toBeCloseTo(58);
    expect(codesOf(evaluation).includes("dischargeLimit")).toBe(isOverloaded);
  },
);

test("of starts that add 8 A and 3 A, the peak counts the 8", () => {
  const loads = [
    { amps: 2, peakW: 120 },
    { amps: 9, peakW: 144 },
  ];
  expect(evaluate(planOf({ loads })).energy).toMatchObject({
    peakA: 19,
    sustainedA: 11,
  });
});

test.each([
  [0.1, 0],
  [3, 50],
])(
  "a 50 A motor that runs %d h adds %d A to the sustained current",
  (hoursPerDay, sustainedA) => {
    const loads = [{ kind: "motor", amps: 50, hoursPerDay }];
    expect(evaluate(planOf({ loads })).energy).toMatchObject({
      peakA: 50,
      sustainedA,
    });
  },
);

test.each([
  [2000, []],
  [2400, [1500]],
])(
  "a 400 W mains pump that starts at %d W on a 1,000 W inverter asks for %j",
  (peakW, inverters) => {
    const plan = planOf({
      loads: [inverter(1000), { ...appliance(400, 1), peakW }],
    });
    const offered = evaluate(plan)
      .findings.filter(({ code }) => code === "inverterSurge")
      .flatMap((found) => bankFixesFor(plan, found));
    expect(offered.map(({ powerW }) => powerW)).toEqual(inverters);
  },
);

const converter = (outputV, feed, idleW = 1) => ({
  feed,
  converter: { outputV, outputA: 50, idleW },
});

test("85 W behind two converters take 117.6 W, and the far one's idle watt 1.18 W", () => {
  const evaluation = evaluate(
    planOf({
      system: {
        voltage: 48,
        blocks: [converter(24, "bus"), converter(12, "s-k0")],
      },
      loads: [{ powerW: 85, hoursPerDay: 1, feed: "s-k1" }],
    }),
  );
  const { uses, peakA } = evaluation.energy;
  expect(
    uses.map(({ name, dailyWh }) => [name, Number(dailyWh.toFixed(1))]),
  ).toEqual([
    ["Load 1", 117.6],
    ["Block 1", 24],
    ["Block 2", 28.2],
  ]);
  expect(peakA).toBeCloseTo(117.65 / 48);
  expect(uses[0].aloneA).toBeCloseTo((117.65 + 1 + 1.18) / 48);
});

test("in any tree, each load and converter is in the energy once, through the converters above it", () => {
  const blocks = fc.array(
    fc.record({ converts: fc.boolean(), above: fc.nat(9) }),
    { maxLength: 6 },
  );
  const loads = fc.array(
    fc.record({ powerW: between(1, 200), on: fc.nat(9) }),
    { maxLength: 6 },
  );
  fc.assert(
    fc.property(blocks, loads, (drawnBlocks, drawnLoads) => {
      // A block hangs on an earlier one, and anything else on the bus.
      const feedOf = (index, before) =>
        index < before ? `s-k${index}` : "bus";
      const lossTo = (index, before) =>
        index < before
          ? lossTo(drawnBlocks[index].above, index) /
            (drawnBlocks[index].converts ? 0.85 : 1)
          : 1;
      const { energy } = evaluate(
        planOf({
          system: {
            voltage: 48,
            blocks: drawnBlocks.map(({ converts, above }, index) => {
              const feed = feedOf(above, index);
              return converts ? converter(12, feed, 2) : { feed };
            }),
          },
          loads: drawnLoads.map(({ powerW, on }) => ({
            powerW,
            feed: feedOf(on, drawnBlocks.length),
          })),
        }),
      );
      const loadsW = sum(
        drawnLoads,
        ({ powerW, on }) => powerW * lossTo(on, drawnBlocks.length),
      );
      const idleW = drawnBlocks.map(
        ({ converts, above }, index) => converts * 2 * lossTo(above, index),
      );
      expect(energy.dailyWh).toBeCloseTo(loadsW + 24 * sum(idleW, Number));
      expect(energy.peakA).toBeCloseTo(loadsW / 48);
    }),
    { ...SEEDED, numRuns: 150 },
  );
});

test.each([
  [1500, 0],
  [3020, 100],
  [9000, 196.1],
])(
  "a mains pump that starts at %d W on a 2,000 W inverter adds %d A to the peak",
  (peakW, startA) => {
    const loads = [
      { kind: "inverter", powerW: 2000 },
      { kind: "appliance", powerW: 500, peakW },
    ];
    const { energy } = evaluate(planOf({ loads }));
    expect(energy.startA).toBeCloseTo(startA, 1);
    expect(energy.peakA).toBeCloseTo(196.08 + startA, 1);
  },
);
