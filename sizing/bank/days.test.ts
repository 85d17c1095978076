import fc from "fast-check";
import { SEEDED } from "testing/arbitraries";
import { bankPlans } from "testing/bankPlans";
import { planOf } from "testing/plans";
import { evaluate, hoursOn, bankFixesFor, withoutSecondDay } from "sizing";

const VAN = {
  system: {
    dayNames: ["Summer", "Winter"],
    bankPlan: { chemistry: "lifepo4", dodPct: 80 },
  },
  loads: [
    { name: "Fan", amps: 4, hoursPerDay: 8, otherHoursPerDay: 0 },
    { name: "Heater", amps: 4, hoursPerDay: 0, otherHoursPerDay: 12 },
  ],
  chargers: [
    { type: "solar", outputA: 10, hoursPerDay: 5, otherHoursPerDay: 1 },
    { type: "dcdc", outputA: 20, hoursPerDay: 0.5 },
  ],
};

test("winter's 48 Ah decide the bank, not the 80 Ah of both days, and its deficit names it", () => {
  const { bank, days, decidingDay, findings } = evaluate(planOf(VAN));
  expect(days.map((day) => day.bank.recommendedAh)).toEqual([80, 120]);
  expect(days.map((day) => day.bank.plannedAh)).toEqual([120, 120]);
  expect([decidingDay.name, bank.recommendedAh]).toEqual(["Winter", 120]);
  expect(findings.filter(({ gap }) => gap)).toMatchObject([
    {
      code: "chargeDeficit",
      day: "Winter",
      shortAh: 28,
      gap: { solar: { sunHours: 1 } },
    },
  ]);
});

test("more hours on a charger in winter leave its summer hours", () => {
  const plan = planOf(VAN);
  const deficit = evaluate(plan).findings.find(({ gap }) => gap);
  const fix = bankFixesFor(plan, deficit).find(({ kind }) => kind === "hours");
  expect(fix.day).toBe("Winter");
  expect(fix.edit(plan).chargers[1]).toMatchObject({
    hoursPerDay: 0.5,
    otherHoursPerDay: 2.2,
  });
});

test("on a tie the first day decides, and the second day's deficit is still found", () => {
  const { decidingDay, findings } = evaluate(
    planOf({ ...VAN, loads: [{ amps: 4, hoursPerDay: 8 }] }),
  );
  expect(decidingDay.name).toBe("Summer");
  expect(findings.filter(({ gap }) => gap)).toMatchObject([{ day: "Winter" }]);
});

test("450 Ah of flooded cells last 1.5 days under the hob at anchor, although under way decides the size", () => {
  const { bank, decidingDay, shorterDay, findings } = evaluate(
    planOf({
      system: { dayNames: ["At anchor", "Under way"] },
      loads: [
        {
          kind: "appliance",
          powerW: 1500,
          hoursPerDay: 0.6,
          otherHoursPerDay: 0,
        },
        { powerW: 50, hoursPerDay: 0, otherHoursPerDay: 22 },
      ],
      batteries: [{ chemistry: "flooded", unitAh: 450 }],
    }),
  );
  expect([decidingDay.name, shorterDay.name]).toEqual([
    "Under way",
    "At anchor",
  ]);
  expect(bank).toMatchObject({ spareAh: 0, shortfall: "heavyLoads" });
  expect(bank.daysReached).toBeCloseTo(1.55, 1);
  expect(findings).toContainEqual(
    expect.objectContaining({
      code: "heavyLoads",
      daysReached: bank.daysReached,
    }),
  );
});

test("of 160 usable Ah, two days of 49 Ah leave 62 spare", () => {
  const { bank } = evaluate(
    planOf({
      loads: [{ amps: 4.9, hoursPerDay: 10 }],
      batteries: [{ chemistry: "lifepo4", unitAh: 200, dodPct: 80 }],
    }),
  );
  expect(bank.spareAh).toBeCloseTo(62);
});

test("a tab opens on a day that runs down, and on the deciding day where nothing is wrong", () => {
  let others = 0;
  fc.assert(
    fc.property(bankPlans, (plan) => {
      const { days, decidingDay, openingDay, findings } = evaluate(plan);
      if (plan.chargers.length > 0 && days.some((day) => !day.charging.keepsUp))
        expect(openingDay.charging.keepsUp).toBe(false);
      if (openingDay === decidingDay) return;
      expect(findings.map(({ day }) => day)).toContain(openingDay.name);
      others++;
    }),
    SEEDED,
  );
  expect(others).toBeGreaterThan(5);
});

test("without names the second hours are ignored", () => {
  const plan = planOf({ ...VAN, system: {} });
  const { days, energy } = evaluate(plan);
  expect(days).toMatchObject([{ name: null }]);
  expect(energy.dailyAh).toBe(32);
});

test("each day is what a system with only that day would be, and the wires are the same", () => {
  const only = (plan, day) => {
    const moved = (row) => ({ ...row, hoursPerDay: hoursOn(row, day) });
    return withoutSecondDay({
      ...plan,
      loads: plan.loads.map(moved),
      chargers: plan.chargers.map(moved),
    });
  };
  const figuresOf = ({ energy, bank, charging }) => [
    energy.dailyWh,
    bank.recommendedAh,
    bank.daysReached,
    charging.dailyAh,
    bank.installedAh > 0 && charging.verdict,
  ];
  const sizesOf = ({ circuits }) =>
    Object.values(circuits).map((run) => [run.chosenSize?.label, run.fuseA]);
  fc.assert(
    fc.property(bankPlans, (plan) => {
      const both = evaluate(plan);
      const alone = both.days.map(({ index }) => evaluate(only(plan, index)));
      expect(both.days.map(figuresOf)).toEqual(alone.map(figuresOf));
      expect(both.bank.recommendedAh).toBe(
        Math.max(...alone.map(({ bank }) => bank.recommendedAh)),
      );
      // A motor that runs long on either day is sized as a DC load.
      if (plan.loads.every(({ kind }) => kind !== "motor"))
        expect(sizesOf(both)).toEqual(sizesOf(alone.at(-1)));
    }),
    { ...SEEDED, numRuns: 150 },
  );
});
