import fc from "fast-check";
import { evaluate, heavyLoadsAhOf } from "sizing";
import { SEEDED } from "testing/arbitraries";
import { bankPlans } from "testing/bankPlans";
import { codesOf, planOf } from "testing/plans";
import { wordsIn } from "testing/words";
import { LANGUAGES } from "utils/languages";
import { bankFindingText } from "./bankFindings";
import { lastingSteps, sizeSteps } from "./bankWorking";

const words = wordsIn("en");
const figureIn = ({ value }) => parseFloat(value);

test("470.04 Ah reads as 470.1 before it is rounded up to 471", () => {
  const plan = planOf({
    system: { autonomyDays: 1, bankPlan: { dodPct: 50 } },
    loads: [{ amps: 23.502, hoursPerDay: 10 }],
  });
  const steps = sizeSteps(words, plan.system, evaluate(plan).decidingDay);
  expect(steps.slice(-2).map(figureIn)).toEqual([470.1, 471]);
});

test("the headline, the working and the findings tell one story", () => {
  const shortfalls = new Set();
  fc.assert(
    fc.property(bankPlans, (plan) => {
      const evaluation = evaluate(plan);
      const { bank, days, decidingDay, shorterDay } = evaluation;
      const [unrounded, size] = sizeSteps(words, plan.system, decidingDay)
        .slice(-2)
        .map(figureIn);
      expect(size).toBe(bank.recommendedAh);
      expect(Math.ceil(unrounded)).toBe(size);
      expect(heavyLoadsAhOf(evaluation) ?? Infinity).toBeGreaterThan(size);
      if (bank.daysReached === null) return;

      const lasting = lastingSteps(words, plan.system, shorterDay);
      expect(bank.daysReached).toBe(
        Math.min(...days.map((day) => day.bank.daysReached ?? Infinity)),
      );
      expect(lasting.at(-1).value).toBe(words.days(bank.daysReached));
      expect(bank.usableAh / bank.drainAh).toBeCloseTo(bank.daysReached);
      expect(codesOf(evaluation).includes("bankTooSmall")).toBe(
        bank.spareAh < 0,
      );
      if (bank.spareAh > 0)
        expect(bank.daysReached).toBeGreaterThanOrEqual(
          plan.system.autonomyDays,
        );
      if (bank.shortfall === "heavyLoads")
        expect(codesOf(evaluation)).toContain("heavyLoads");
      shortfalls.add(bank.shortfall);
    }),
    SEEDED,
  );
  expect(shortfalls).toEqual(new Set([null, "capacity", "heavyLoads"]));
});

test.each(LANGUAGES)(
  "in %s, a finding of one day starts with that day's name, as typed",
  (language) => {
    const dayNames = ["{{text}} <b>", "$t(common.save) $&"];
    const plan = planOf({
      system: { dayNames },
      loads: [{}],
      chargers: [{ outputA: 1 }],
    });
    const texts = evaluate(plan)
      .findings.filter(({ gap }) => gap)
      .map((found) => bankFindingText(wordsIn(language), found));
    expect(
      texts.map((text, day) => text.slice(0, dayNames[day].length)),
    ).toEqual(dayNames);
  },
);

test("the discharge warning explains why two 100 A strings deliver 150 A", () => {
  const plan = planOf({
    loads: [{ amps: 160, hoursPerDay: 0.1 }],
    batteries: [{ chemistry: "lifepo4", parallelCount: 2 }],
  });
  const found = evaluate(plan).findings.find(
    ({ code }) => code === "dischargeLimit",
  );
  expect(bankFindingText(words, found)).toContain("only 75% of 2 × 100 A");
});
