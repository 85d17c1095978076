import fc from "fast-check";
import { SEEDED } from "testing/arbitraries";
import { bankPlans } from "testing/bankPlans";
import { codesOf, countedOf, planOf } from "testing/plans";
import {
  CHEMISTRY,
  evaluate,
  failsBetweenCharges,
  forecastCharge,
  refillOf,
  STEPS_PER_DAY,
} from "sizing";

const USE_49_AH = [
  { powerW: 60, hoursPerDay: 5 },
  { powerW: 12, hoursPerDay: 24 },
];

test.each([
  ["solar", 200, 50],
  ["solar", 800, 120],
  ["solar", null, 120],
  ["shore", 200, 120],
])(
  "a 30 A %s charger under %s W of panels gives %d Ah in 4 h",
  (type, panelW, ah) => {
    const plan = planOf({ chargers: [{ type, outputA: 30, panelW }] });
    expect(evaluate(plan).charging.dailyAh).toBe(ah);
  },
);

test.each([
  [24, 12, "error:chargerVoltage"],
  [12, 24, "error:chargerVoltage"],
  [12, 9.6, "warning:chargerTooLow"],
])(
  "on %d V a charger of %d V gives nothing, and is an %s",
  (voltage, outputV, found) => {
    const evaluation = evaluate(
      planOf({
        system: { voltage },
        loads: USE_49_AH,
        batteries: [{ unitVoltage: voltage, unitAh: 200 }],
        chargers: [{ outputA: 30, outputV }],
      }),
    );
    expect(evaluation.charging).toMatchObject({
      dailyAh: 0,
      fullChargeH: null,
    });
    expect(countedOf(evaluation)).toEqual(
      [found, "warning:chargeDeficit"].sort(),
    );
    expect(forecastCharge(evaluation.decidingDay).charged).toBeNull();
  },
);

test("50 Ah of charge against 49 Ah of use runs 100 Ah of AGM down on day 3, and never refills it", () => {
  const evaluation = evaluate(
    planOf({
      system: { autonomyDays: 1 },
      loads: USE_49_AH,
      batteries: [{}],
      chargers: [
        { type: "solar", outputA: 10, hoursPerDay: 3 },
        { type: "dcdc", outputA: 10, hoursPerDay: 2 },
      ],
    }),
  );
  expect(evaluation.findings).toContainEqual(
    expect.objectContaining({ code: "bankRunsDown", floorDay: 3 }),
  );
  expect(evaluation.status).toBe("warning");
  expect(refillOf(evaluation.decidingDay)).toBeNull();
});

test("20 Ah a day to spare put 160 Ah back into LiFePO4 on the 8th day", () => {
  const { decidingDay } = evaluate(
    planOf({
      loads: [{ amps: 1, hoursPerDay: 24 }],
      batteries: [{ chemistry: "lifepo4", unitAh: 200, dodPct: 80 }],
      chargers: [{ outputA: 11, hoursPerDay: 4 }],
    }),
  );
  expect(refillOf(decidingDay)).toEqual({ days: 8, share: 1 });
});

test.each([
  [7, "holds", []],
  [6.2, "onlyJustHolds", ["slowRefill"]],
  [5, "reachesFloor", ["chargeDeficit"]],
])(
  "%d A for 4 h against 24 Ah a day: the recommended LiFePO4 bank %s",
  (outputA, kind, said) => {
    const { charging, findings } = evaluate(
      planOf({
        system: { bankPlan: { chemistry: "lifepo4", dodPct: 80 } },
        loads: [{ amps: 1, hoursPerDay: 24 }],
        chargers: [{ outputA }],
      }),
    );
    expect(charging.verdict.kind).toBe(kind);
    expect(codesOf({ findings: findings.filter(({ gap }) => gap) })).toEqual(
      said,
    );
  },
);

test("a recommended bank for half a day runs down in the night, before any battery is added", () => {
  const plan = planOf({
    system: { autonomyDays: 0.5 },
    loads: USE_49_AH,
    chargers: [{ outputA: 40 }],
  });
  expect(countedOf(evaluate(plan))).toEqual(["warning:bankRunsDown"]);
});

/** The chart's model, one quarter of an hour after the other. */
function stepByStep({ bank: { demand, plannedAh }, charging }, days) {
  const { chargeEfficiency, taperH } = CHEMISTRY[demand.chemistry];
  const loadA = (demand.dailyAh * demand.heavyLoadFactor(plannedAh)) / 24;
  const holdsAh = (plannedAh * demand.coldShare) / demand.ageingFactor;
  const curve = [1];
  for (let step = 0; step < days * STEPS_PER_DAY; step++) {
    const fromH = (step % STEPS_PER_DAY) / 4;
    let net = -loadA / holdsAh;
    for (const { currentA, hours } of charging.sources) {
      const onH =
        Math.min(fromH + 0.25, 12 + hours / 2) -
        Math.max(fromH, 12 - hours / 2);
      net += (4 * Math.max(0, onH) * currentA) / holdsAh;
    }
    const charge = curve[step];
    const perHour =
      net < 0 ? net : Math.min(chargeEfficiency * net, (1 - charge) / taperH);
    curve.push(Math.min(1, Math.max(0, charge + perHour / 4)));
  }
  return curve;
}

test("taking a stretch at once gives the same curve as taking each step", () => {
  fc.assert(
    fc.property(bankPlans, (plan) => {
      const { decidingDay } = evaluate(plan);
      const forecast = forecastCharge(decidingDay);
      fc.pre(Boolean(forecast?.charged));
      const errors = stepByStep(decidingDay, forecast.days).map(
        (charge, step) => Math.abs(charge - forecast.charged[step]),
      );
      expect(Math.max(...errors)).toBeLessThan(1e-9);
    }),
    { ...SEEDED, numRuns: 150 },
  );
});

test("the chart, its verdict, the times and the findings tell one story", () => {
  const seen = new Set();
  fc.assert(
    fc.property(bankPlans, (plan) => {
      const { days, findings } = evaluate(plan);
      for (const day of days) {
        const forecast = forecastCharge(day);
        if (!forecast || plan.chargers.length === 0) continue;
        const { charging, energy } = day;
        const { verdict } = charging;
        const said = codesOf({
          findings: findings.filter(
            (found) => found.gap && found.day === day.name,
          ),
        });
        const isShort = charging.dailyAh < energy.dailyAh - 1e-9;
        expect(said).toEqual(
          {
            holds: [],
            onlyJustHolds: ["slowRefill"],
            reachesFloor: [isShort ? "chargeDeficit" : "bankRunsDown"],
          }[verdict.kind],
        );
        expect(charging.keepsUp).toBe(verdict.kind !== "reachesFloor");
        if (isShort) expect(charging.keepsUp).toBe(false);
        expect(refillOf(day)?.days <= 14).toBe(verdict.kind === "holds");

        const followed = Math.min(verdict.day ?? forecast.days, 60);
        const floorStep = stepByStep(day, followed).findIndex(
          (charge) => charge <= forecast.floor + 1e-9,
        );
        expect(
          floorStep < 0 ? undefined : Math.ceil(floorStep / STEPS_PER_DAY),
        ).toBe(verdict.day <= followed ? verdict.day : undefined);
        if (charging.recharge) {
          const { bulkH, finishH } = charging.recharge;
          expect(charging.fullChargeH).toBeGreaterThanOrEqual(
            charging.chargeTimeH,
          );
          expect(bulkH + finishH).toBeCloseTo(charging.fullChargeH);
        }
        seen.add(
          `${verdict.kind} ${said}${verdict.day > forecast.days ? " later" : ""}`,
        );
      }
    }),
    SEEDED,
  );
  expect([...seen].sort()).toEqual([
    "holds ",
    "onlyJustHolds slowRefill",
    "reachesFloor bankRunsDown",
    "reachesFloor bankRunsDown later",
    "reachesFloor chargeDeficit",
    "reachesFloor chargeDeficit later",
  ]);
});

test.each([
  [50, 60, true],
  [50, 10, false],
  [400, 60, false],
])(
  "120 Ah a day on %d Ah, with %d A for 4 h, fails between charges: %s",
  (unitAh, outputA, fails) => {
    const plan = planOf({
      loads: [{ amps: 5, hoursPerDay: 24 }],
      batteries: [{ unitAh }],
      chargers: [{ outputA, hoursPerDay: 4 }],
    });
    expect(failsBetweenCharges(evaluate(plan).decidingDay)).toBe(fails);
  },
);
