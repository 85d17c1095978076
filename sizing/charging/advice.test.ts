import fc from "fast-check";
import { components } from "catalog";
import { SEEDED } from "testing/arbitraries";
import { bankPlans } from "testing/bankPlans";
import { codesOf, countedOf, planOf } from "testing/plans";
import {
  bankFixesFor,
  CABLE_DEFAULTS,
  evaluate,
  problemsIn,
  refillOf,
  SUN_HOURS,
} from "sizing";

const LITHIUM = { chemistry: "lifepo4", unitAh: 300, dodPct: 80 };
const ARRAY = {
  ...CABLE_DEFAULTS,
  unitW: 100,
  vocV: 22,
  iscA: 6,
  seriesFuseA: 15,
  series: 2,
  strings: 1,
  coldestC: -20,
  maxInputV: 100,
  maxInputA: null,
};

const vanOf = (dailyAh, ...chargers) =>
  planOf({
    loads: [{ amps: dailyAh / 24, hoursPerDay: 24 }],
    batteries: [LITHIUM],
    chargers,
  });
const solar = (outputA, panelW, fields) => ({
  type: "solar",
  outputA,
  panelW,
  ...fields,
});
const shortfallOf = (plan) =>
  evaluate(plan, components).findings.find((found) => found.gap);
const fixesOf = (plan) => bankFixesFor(plan, shortfallOf(plan), components);

test("400 W of panels give 15 Ah in a British winter", () => {
  const { winter } = SUN_HOURS.find(({ band }) => band === "above48");
  const plan = vanOf(50, solar(30, 400, { hoursPerDay: winter }));
  expect(evaluate(plan).charging.dailyAh).toBeCloseTo(15);
});

test("200 W on the library's 75/15, 66 Ah short, need 330 W more and a 35 A controller that is no longer that product", () => {
  const product = {
    componentId: "victron-smartsolar-mppt-75-15",
    makerFuseA: 20,
  };
  const plan = vanOf(116, solar(15, 200, product));
  expect(shortfallOf(plan).gap.solar).toMatchObject({
    panelW: 330,
    controllerA: 35,
  });
  const after = fixesOf(plan)[0].edit(plan);
  expect(after.chargers).toMatchObject([
    { panelW: 530, outputA: 35, componentId: null, makerFuseA: null },
  ]);
  expect(countedOf(evaluate(after, components))).toEqual([]);
});

test("the watts advised for 150 W at 3 h refill 300 Ah within 14 days", () => {
  const plan = planOf({
    system: { autonomyDays: 3 },
    loads: [
      { powerW: 20, hoursPerDay: 24, dutyPct: 35 },
      { powerW: 100, hoursPerDay: 5 },
    ],
    batteries: [LITHIUM],
    chargers: [solar(30, 150, { hoursPerDay: 3 })],
  });
  expect(shortfallOf(plan).gap.solar).toMatchObject({
    panelW: 240,
    controllerA: null,
  });
  const { decidingDay } = evaluate(fixesOf(plan)[0].edit(plan));
  expect(refillOf(decidingDay)).toEqual({ days: 13, share: 1 });
});

test.each([
  [
    "no panel watts counts as full",
    solar(10, null),
    { panelW: 150, totalW: 310, controllerA: 20 },
  ],
  [
    "panels to spare needs only a controller",
    solar(10, 400),
    { panelW: 0, controllerA: 30 },
  ],
  [
    "an array gains a whole string",
    solar(30, 200, { array: ARRAY }),
    { panelW: 200, strings: 2, controllerA: null },
  ],
  [
    "an array and no room for its current gets a second controller",
    solar(30, 200, { array: { ...ARRAY, maxInputA: 10 } }),
    { newControllers: 1, panelW: 110, controllerA: 10 },
  ],
  [
    "an array and no output to spare gets a second controller",
    solar(13, 200, { array: ARRAY }),
    { newControllers: 1, panelW: 110, controllerA: 10 },
  ],
])("for 60 Ah a day, a charger with %s", (_name, charger, advice) => {
  expect(shortfallOf(vanOf(60, charger)).gap.solar).toMatchObject(advice);
});

test.each([
  [50, { newControllers: 0, controllerA: 100 }, 1],
  [60, { newControllers: 1, controllerA: 85 }, 1],
  [100, { newControllers: 2, controllerA: 70 }, 0],
])(
  "for %d Ah a day in 0.7 h of sun, no controller is above 100 A: %j, with %d buttons",
  (dailyAh, advice, buttons) => {
    const plan = vanOf(dailyAh, solar(30, 400, { hoursPerDay: 0.7 }));
    expect(shortfallOf(plan).gap.solar).toMatchObject(advice);
    expect(fixesOf(plan)).toHaveLength(buttons);
  },
);

test("panels that would overheat an installed main cable get no button", () => {
  const plan = vanOf(116, solar(15, 200));
  const main = { ...plan.system.main, ownWire: "4 mm²", ownFuseA: 25 };
  const installed = { ...plan, system: { ...plan.system, main } };
  expect([plan, installed].map((each) => fixesOf(each).length)).toEqual([1, 0]);
});

test("with no solar charger the advice assumes 3 h, which no button stores", () => {
  const plan = vanOf(49, { outputA: 5 });
  expect(shortfallOf(plan).gap.solar).toMatchObject({
    charger: null,
    sunHours: 3,
  });
  expect(fixesOf(plan)).toMatchObject([{ kind: "hours", hours: 13.2 }]);
});

test.each([
  ["a bank that does not last the night", 40, 4, false],
  ["a day without sun", 400, 0, true],
])("no panels help %s", (_name, unitAh, hoursPerDay, lastsOneDay) => {
  const plan = planOf({
    loads: [{ amps: 2, hoursPerDay: 24 }],
    batteries: [{ unitAh }],
    chargers: [solar(5, null, { hoursPerDay })],
  });
  expect(shortfallOf(plan)).toMatchObject({
    gap: { solar: null, hours: null },
    lastsOneDay,
  });
});

test("a switched-off charger that would do is offered first", () => {
  const plan = vanOf(49, { enabled: false });
  expect(shortfallOf(plan).unused).toBe("switchedOff");
  expect(fixesOf(plan)).toMatchObject([{ kind: "switchOn" }]);
});

test("an array of 16 V gives a 12 V bank nothing, and the deficit says why", () => {
  const plan = vanOf(
    20,
    solar(30, 100, { array: { ...ARRAY, series: 1, vocV: 16, iscA: 8 } }),
  );
  expect(shortfallOf(plan)).toMatchObject({
    chargedAh: 0,
    unused: "arrayTooLow",
  });
});

test("an array of 2 × 100 W gives 50 Ah in 4 h, whatever panel watts were stored", () => {
  expect(
    evaluate(vanOf(20, solar(30, 999, { array: ARRAY }))).charging.dailyAh,
  ).toBe(50);
});

test.each([
  [312, []],
  [320, [20]],
  [1200, [85]],
  [2000, [100]],
  [2100, []],
])(
  "%d W on a 15 A controller ask for a controller of %j",
  (panelW, outputs) => {
    const plan = vanOf(20, solar(15, panelW));
    const offered = evaluate(plan)
      .findings.filter(({ code }) => code === "controllerFull")
      .flatMap((found) => bankFixesFor(plan, found));
    expect(offered.map(({ outputA }) => outputA)).toEqual(outputs);
  },
);

test("every advice, once followed, ends the shortfall, refills within 14 days and brings only what it announced", () => {
  const followed = {};
  fc.assert(
    fc.property(bankPlans, (plan) => {
      const before = evaluate(plan);
      for (const found of before.findings.filter(({ gap }) => gap)) {
        const fixes = bankFixesFor(plan, found);
        const advice = found.gap.solar;
        expect(advice?.controllerA ?? 0).toBeLessThanOrEqual(100);
        if (advice?.charger === null) {
          const { controllerA, newControllers, sunHours: hoursPerDay } = advice;
          const panelW = advice.panelW / newControllers;
          const system = { id: "added", voltage: plan.system.voltage };
          const added = planOf({
            system,
            chargers: Array(newControllers).fill(
              solar(controllerA, panelW, { hoursPerDay }),
            ),
          });
          const chargers = [...plan.chargers, ...added.chargers];
          fixes.push({ kind: "assumed", edit: () => ({ ...plan, chargers }) });
        }
        for (const { kind, edit, brings, solar: panels } of fixes) {
          const after = evaluate(edit(plan));
          const day = after.days.find(({ name }) => name === found.day);
          expect(
            after.findings.filter((left) => left.gap && left.day === found.day),
          ).toEqual([]);
          expect(refillOf(day).days).toBeLessThanOrEqual(14);

          const gained = codesOf({
            findings: problemsIn(after.findings),
          }).filter((code) => !codesOf(before).includes(code));
          expect(
            brings?.filter(({ severity }) => severity === "error") ?? [],
          ).toEqual([]);
          if (brings)
            expect(codesOf({ findings: brings })).toEqual(
              expect.arrayContaining(gained),
            );
          if (kind === "solar" || kind === "assumed") {
            expect(gained.includes("chargeRate")).toBe(
              advice.exceededChargeA !== null,
            );
            expect(gained).not.toContain("controllerFull");
            expect(gained).not.toContain("arrayCurrent");
          }
          const name = panels?.newControllers
            ? "second"
            : panels?.strings
              ? "strings"
              : kind;
          followed[name] = (followed[name] ?? 0) + 1;
        }
      }
    }),
    SEEDED,
  );
  const often = Object.keys(followed).filter((name) => followed[name] >= 3);
  expect(often.sort()).toEqual([
    "assumed",
    "hours",
    "second",
    "solar",
    "strings",
    "switchOn",
  ]);
});

test.each([
  [{}, false],
  [{ installed: true }, true],
  [{ maxInputV: 25 }, true],
])(
  "for an array with %j, advising a second controller is %s",
  (array, isNew) => {
    const { findings } = evaluate(
      planOf({
        loads: [{ powerW: 100, hoursPerDay: 5 }],
        batteries: [{ unitAh: 200 }],
        chargers: [{ outputA: 50, array }],
      }),
    );
    expect(findings.find(({ gap }) => gap).gap.solar.newControllers > 0).toBe(
      isNew,
    );
  },
);
