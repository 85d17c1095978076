import fc from "fast-check";
import { between, plans, SEEDED } from "testing/arbitraries";
import published from "testing/fixtures/published.json";
import { codesOf, planOf } from "testing/plans";
import { evaluate } from "sizing";

const withBankPlan = (plan, changes) => ({
  ...plan,
  system: { ...plan.system, bankPlan: { ...plan.system.bankPlan, ...changes } },
});

test.each(published.loadLists)(
  "$name uses $publishedDailyWh Wh a day",
  (list) => {
    const { energy } = evaluate(
      planOf({ system: { voltage: list.voltage }, loads: list.loads }),
    );
    expect(energy.dailyWh).toBeCloseTo(list.publishedDailyWh);
  },
);

test.each(published.loadLists.filter((list) => list.publishedBankAh))(
  "$name needs $publishedBankAh Ah",
  (list) => {
    const { voltage, autonomyDays, chemistry, dodPct, loads } = list;
    const { bank } = evaluate(
      planOf({
        system: { voltage, autonomyDays, bankPlan: { chemistry, dodPct } },
        loads,
      }),
    );
    expect(bank.recommendedAh).toBe(Math.ceil(list.publishedBankAh));
  },
);

test.each(published.rechargeTimes)(
  "$chemistry at $chargeRateC C is full within 45 minutes of the measured $aboutHours h",
  ({ chemistry, chargeRateC, startPct, aboutHours }) => {
    const plan = planOf({
      batteries: [{ chemistry, dodPct: 100 - startPct }],
      chargers: [{ outputA: 100 * chargeRateC }],
    });
    expect(
      Math.abs(evaluate(plan).charging.fullChargeH - aboutHours),
    ).toBeLessThanOrEqual(0.75);
  },
);

test("more use, cold or ageing never shrinks the bank", () => {
  const sizeOf = (plan) => evaluate(plan).bank.recommendedAh;
  fc.assert(
    fc.property(plans, between(1, 2), between(0, 30), (plan, more, colder) => {
      const size = sizeOf(plan);
      const coldestC = Math.max(-20, plan.system.bankPlan.coldestC - colder);
      // An inverter's rating and hours are no use in themselves: they decide which inverter idles.
      const changing = (change) =>
        plan.loads.map((load) =>
          load.kind === "inverter" ? load : { ...load, ...change(load) },
        );
      const stronger = changing((load) => ({ powerW: load.powerW * more }));
      const longer = changing((load) => ({
        hoursPerDay: Math.min(24, load.hoursPerDay * more),
      }));
      expect(sizeOf({ ...plan, loads: stronger })).toBeGreaterThanOrEqual(size);
      expect(sizeOf({ ...plan, loads: longer })).toBeGreaterThanOrEqual(size);
      expect(sizeOf(withBankPlan(plan, { coldestC }))).toBeGreaterThanOrEqual(
        size,
      );
      expect(
        sizeOf(withBankPlan(plan, { ageing: true })),
      ).toBeGreaterThanOrEqual(size);
    }),
    SEEDED,
  );
});

test("with heavy loads on, a bank of the recommended size reaches the days asked for", () => {
  fc.assert(
    fc.property(plans, (any) => {
      const plan = {
        ...withBankPlan(any, { heavyLoads: true }),
        batteries: [],
      };
      const { chemistry, dodPct } = plan.system.bankPlan;
      const unitAh = evaluate(plan).bank.recommendedAh;
      fc.pre(unitAh > 0);
      const { batteries } = planOf({
        batteries: [
          { chemistry, dodPct, unitAh, unitVoltage: plan.system.voltage },
        ],
      });
      expect(
        evaluate({ ...plan, batteries }).bank.daysReached,
      ).toBeGreaterThanOrEqual(plan.system.autonomyDays - 1e-9);
    }),
    SEEDED,
  );
});

test.each([
  [12, "lifepo4", 12.8, 1, true],
  [24, "lifepo4", 25.6, 1, true],
  [48, "lifepo4", 51.2, 1, true],
  [48, "lifepo4", 3.2, 16, true],
  [48, "lifepo4", 3.2, 15, true],
  [48, "flooded", 2, 24, true],
  [12, "flooded", 6, 2, true],
  [12, "agm", 12.8, 1, false],
  [24, "lifepo4", 12.8, 1, false],
])(
  "on %d V, %s %d V × %d matches: %s",
  (voltage, chemistry, unitVoltage, seriesCount, matches) => {
    const { bank } = evaluate(
      planOf({
        system: { voltage },
        batteries: [{ chemistry, unitVoltage, seriesCount }],
      }),
    );
    expect(bank.installedAh).toBe(matches ? 100 : 0);
  },
);

test.each([
  [12, 2],
  [5, null],
])(
  "a %d V unit on 24 V is told that %s in series would match",
  (unitVoltage, matchingSeries) => {
    const { findings } = evaluate(
      planOf({ system: { voltage: 24 }, batteries: [{ unitVoltage }] }),
    );
    expect(findings).toMatchObject([{ code: "bankVoltage", matchingSeries }]);
  },
);

const LITHIUM = { chemistry: "lifepo4", unitVoltage: 12.8, dodPct: 80 };
const INVERTER = { kind: "inverter", powerW: 500, idleW: 15, lengthOneWayM: 1 };

test.each([
  [
    "bankTooSmall",
    { loads: [{ hoursPerDay: 3 }], batteries: [{}] },
    { loads: [{ hoursPerDay: 2.5 }], batteries: [{}] },
  ],
  [
    "chargeRate",
    { batteries: [{}], chargers: [{ outputA: 21 }] },
    { batteries: [{}], chargers: [{ outputA: 20 }] },
  ],
  [
    "chargeRate",
    { batteries: [LITHIUM], chargers: [{ outputA: 51 }] },
    { batteries: [LITHIUM], chargers: [{ outputA: 50 }] },
  ],
  [
    "chargeDeficit",
    { loads: [{}], chargers: [{ enabled: false }] },
    { loads: [{}] },
  ],
  [
    "chargerVoltage",
    { chargers: [{ outputV: 14.6 }] },
    { chargers: [{ outputV: 14.4 }] },
  ],
  [
    "dischargeLimit",
    { loads: [{ amps: 151 }], batteries: [{ ...LITHIUM, parallelCount: 2 }] },
    { loads: [{ amps: 150 }], batteries: [{ ...LITHIUM, parallelCount: 2 }] },
  ],
  ["mixedChemistry", { batteries: [{}, LITHIUM] }, { batteries: [{}, {}] }],
  [
    "coldLithium",
    { system: { bankPlan: { coldestC: -1 } }, batteries: [LITHIUM] },
    { system: { bankPlan: { coldestC: 0 } }, batteries: [LITHIUM] },
  ],
  [
    "noAppliances",
    { loads: [INVERTER] },
    { loads: [INVERTER, { kind: "appliance" }] },
  ],
  [
    "noInverter",
    { loads: [{ kind: "appliance" }] },
    { loads: [INVERTER, { kind: "appliance" }] },
  ],
  [
    "applianceTooLarge",
    { loads: [INVERTER, { kind: "appliance", powerW: 501 }] },
    { loads: [INVERTER, { kind: "appliance", powerW: 500 }] },
  ],
  [
    "leadHighDischarge",
    { loads: [{ amps: 34 }], batteries: [{}] },
    { loads: [{ amps: 33 }], batteries: [{}] },
  ],
  [
    "leadLowCharge",
    { batteries: [{}], chargers: [{ outputA: 9 }] },
    { batteries: [{}], chargers: [{ outputA: 10 }] },
  ],
  [
    "leadFreezing",
    { system: { bankPlan: { coldestC: -5 } } },
    { system: { bankPlan: { coldestC: -5, dodPct: 40 } } },
  ],
  [
    "leadTooDeep",
    { batteries: [{ dodPct: 81 }] },
    { batteries: [{ dodPct: 80 }] },
  ],
  [
    "chargerTooLow",
    { chargers: [{ outputV: 11.9 }] },
    { chargers: [{ outputV: 12 }] },
  ],
  [
    "externalBms",
    { batteries: [{ ...LITHIUM, unitVoltage: 6.4, seriesCount: 2 }] },
    { batteries: [{ ...LITHIUM, unitVoltage: 12 }] },
  ],
  [
    "unequalUnits",
    { batteries: [LITHIUM, { ...LITHIUM, unitVoltage: 3.2, seriesCount: 4 }] },
    { batteries: [LITHIUM, { ...LITHIUM, unitVoltage: 12 }] },
  ],
  [
    "manyStrings",
    { batteries: [{ parallelCount: 5 }] },
    { batteries: [{ parallelCount: 4 }] },
  ],
  [
    "unequalUnits",
    { batteries: [{}, { unitAh: 80 }] },
    { batteries: [{}, {}] },
  ],
])("%s appears just past its threshold and not at it", (code, past, within) => {
  expect(codesOf(evaluate(planOf(past)))).toContain(code);
  expect(codesOf(evaluate(planOf(within)))).not.toContain(code);
});

test.each([
  [14.6, true],
  [24, false],
])(
  "%d V typed for a charger on 12 V is a setpoint: %s",
  (outputV, isSetpoint) => {
    expect(
      evaluate(planOf({ chargers: [{ outputV }] })).findings,
    ).toMatchObject([{ isSetpoint }]);
  },
);
