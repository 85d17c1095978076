import fc from "fast-check";
import { components } from "catalog";
import { plans, SEEDED } from "testing/arbitraries";
import { bankPlans } from "testing/bankPlans";
import dischargeTimes from "testing/fixtures/dischargeTimes.json";
import published from "testing/fixtures/published.json";
import { codesOf, planOf } from "testing/plans";
import { evaluate, planBank, STEPS_PER_DAY } from "sizing";

const planningOf = (plan) => planBank(plan, evaluate(plan), components);

test.each([...published.dischargeTimes, ...dischargeTimes])(
  "$name is never promised over 5% more than its maker's table",
  ({ chemistry, c20Ah, points }) => {
    for (const { currentA, hours } of points) {
      const plan = planOf({
        loads: [{ amps: currentA }],
        batteries: [{ chemistry, unitAh: c20Ah, dodPct: 100 }],
      });
      const share = planningOf(plan).runtimes[0].hours / hours;
      expect(share).toBeLessThanOrEqual(1.05);
      expect(share).toBeGreaterThan(0.72);
    }
  },
);

test("every suggestion matches the voltage and clears the capacity and discharge findings", () => {
  let applied = 0;
  fc.assert(
    fc.property(fc.oneof(plans, bankPlans), (plan) => {
      for (const { battery, daysReached } of planningOf(plan).suggestions) {
        const after = evaluate({
          ...plan,
          batteries: [{ ...battery, id: "b", systemId: "s" }],
        });
        const left = [
          "bankVoltage",
          "bankTooSmall",
          "heavyLoads",
          "dischargeLimit",
        ];
        expect(codesOf(after).filter((code) => left.includes(code))).toEqual(
          [],
        );
        expect(daysReached).toBeCloseTo(after.bank.daysReached);
        for (const { bank } of after.days)
          expect(bank.daysReached ?? Infinity).toBeGreaterThanOrEqual(
            plan.system.autonomyDays - 1e-6,
          );
        applied++;
      }
    }),
    SEEDED,
  );
  expect(applied).toBeGreaterThan(SEEDED.numRuns);
});

test("the uncharged curve meets the floor at the days reached", () => {
  fc.assert(
    fc.property(plans, (plan) => {
      const { daysReached } = evaluate(plan).bank;
      const { forecast } = planningOf(plan);
      fc.pre(daysReached !== null && daysReached < forecast.days);
      const step = forecast.uncharged.findIndex(
        (charge) => charge <= forecast.floor + 1e-12,
      );
      expect(Math.abs(step - daysReached * STEPS_PER_DAY)).toBeLessThanOrEqual(
        1,
      );
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test("a need of 241 Ah of LiFePO4 is met with 300 Ah before 460 Ah", () => {
  const { suggestions } = planningOf(
    planOf({
      system: { bankPlan: { chemistry: "lifepo4", dodPct: 80 } },
      loads: [{ amps: 4.01, hoursPerDay: 24 }],
    }),
  );
  expect(suggestions.map(({ capacityAh }) => capacityAh)).toEqual([
    300, 300, 300,
  ]);
});

test("no bank of over 1.5 times the need comes before an otherwise equal one within it", () => {
  let mixed = 0;
  fc.assert(
    fc.property(bankPlans, (plan) => {
      fc.pre(plan.system.bankPlan.chemistry === "lifepo4");
      const { recommendedAh } = evaluate(plan).bank;
      const isOver = planningOf(plan)
        .suggestions.filter(
          (bank) =>
            bank.source !== "lookFor" &&
            bank.withinAdvisedStrings &&
            !bank.needsExternalBms,
        )
        .map(({ capacityAh }) => capacityAh > 1.5 * recommendedAh);
      expect(isOver).toEqual([...isOver].sort());
      mixed += new Set(isOver).size === 2;
    }),
    { ...SEEDED, numRuns: 200 },
  );
  expect(mixed).toBeGreaterThan(0);
});

const FRIDGE = { amps: 2, hoursPerDay: 24 };

test.each([
  ["no charger", [], { kind: "reachesFloor", day: 5 }, false],
  [
    "160 Ah of charge",
    [{ outputA: 20, hoursPerDay: 8 }],
    { kind: "holds" },
    false,
  ],
  [
    "40 Ah of charge",
    [{ outputA: 10, hoursPerDay: 4 }],
    { kind: "reachesFloor", day: 19 },
    false,
  ],
  [
    "exactly the 48 Ah used",
    [{ outputA: 12, hoursPerDay: 4 }],
    { kind: "reachesFloor", day: 81 },
    true,
  ],
])(
  "48 Ah a day from 400 Ah of AGM with %s",
  (_name, chargers, verdict, lossesDecide) => {
    const { forecast } = planningOf(
      planOf({ loads: [FRIDGE], batteries: [{ parallelCount: 4 }], chargers }),
    );
    expect(forecast).toMatchObject({ verdict, lossesDecide, days: 7 });
  },
);

test("a charger's 1.1 hours put exactly their Ah into the chart", () => {
  const batteries = [{ unitAh: 1000 }];
  const { forecast } = planningOf(
    planOf({
      loads: [FRIDGE],
      batteries,
      chargers: [{ outputA: 1, hoursPerDay: 1.1 }],
    }),
  );
  expect(
    (forecast.charged[STEPS_PER_DAY] - forecast.uncharged[STEPS_PER_DAY]) *
      1000,
  ).toBeCloseTo(1.1, 9);
});

test("10 days of autonomy are charted over 11", () => {
  expect(
    planningOf(planOf({ system: { autonomyDays: 10 }, loads: [FRIDGE] }))
      .forecast.days,
  ).toBe(11);
});

test("an 80 A load on flooded cells offers a larger size, which is the size once heavy loads are on", () => {
  const fields = (heavyLoads) => ({
    system: { bankPlan: { chemistry: "flooded", heavyLoads } },
    loads: [{ amps: 80 }],
  });
  expect(planningOf(planOf(fields(false))).heavyLoadsAh).toBe(442);
  expect(evaluate(planOf(fields(true))).bank.recommendedAh).toBe(442);
  expect(planningOf(planOf(fields(true))).heavyLoadsAh).toBeNull();
});

test("a need of 10 Ah leads with a unit to look for", () => {
  const [first] = planningOf(
    planOf({ loads: [{ amps: 0.5, hoursPerDay: 5 }] }),
  ).suggestions;
  expect(first).toMatchObject({
    source: "lookFor",
    battery: { unitAh: 10, unitVoltage: 12, parallelCount: 1 },
  });
});

test("the user's own 3.2 V cells are arranged 16 in series, with a BMS note", () => {
  const batteries = [
    { chemistry: "lifepo4", unitVoltage: 3.2, unitAh: 280, dodPct: 80 },
  ];
  const plan = planOf({ system: { voltage: 48 }, loads: [FRIDGE], batteries });
  expect(planBank(plan, evaluate(plan)).suggestions).toContainEqual(
    expect.objectContaining({
      source: "own",
      units: 16,
      needsExternalBms: true,
    }),
  );
});

test("the chemistries side by side each use their own depth", () => {
  const { chemistries } = planningOf(planOf({ loads: [FRIDGE] }));
  expect(chemistries.map((option) => option.capacityAh)).toEqual([
    192, 192, 192, 120,
  ]);
  expect(chemistries[3]).toMatchObject({
    weightKg: 14.4,
    fullChargeH: null,
    cycles: 2500,
  });
});

test("LiFePO4 suggestions lead with batteries that need no external BMS", () => {
  const { suggestions } = planningOf(
    planOf({
      system: { voltage: 24, bankPlan: { chemistry: "lifepo4", dodPct: 80 } },
      loads: [{ amps: 1.6, hoursPerDay: 24 }],
    }),
  );
  expect(suggestions.map((bank) => bank.needsExternalBms)).toEqual([
    false,
    false,
    false,
  ]);
});

test.each([
  [22, null],
  [23, 22],
])(
  "with %d A of chargers, 110 Ah of AGM is said to take at most %s A",
  (outputA, limitA) => {
    const { suggestions } = planningOf(
      planOf({
        system: { autonomyDays: 1, bankPlan: { chemistry: "agm", dodPct: 50 } },
        loads: [{ amps: 2.2, hoursPerDay: 24 }],
        chargers: [{ outputA }],
      }),
    );
    expect(suggestions[0]).toMatchObject({
      capacityAh: 110,
      exceededChargeA: limitA,
    });
  },
);

test("more of the user's own battery keeps its limit and its short-circuit current", () => {
  const own = { unitAh: 200, maxDischargeA: 50, shortCircuitA: 2800 };
  const { suggestions } = planningOf(
    planOf({ loads: [FRIDGE], batteries: [own] }),
  );
  expect(suggestions[0]).toMatchObject({ source: "own", battery: own });
});
