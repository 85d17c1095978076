import fc from "fast-check";
import { bankFixesFor, evaluate } from "sizing";
import { SEEDED } from "testing/arbitraries";
import { bankPlans } from "testing/bankPlans";
import { planOf } from "testing/plans";
import { wordsIn } from "testing/words";
import { LANGUAGES } from "utils/languages";
import { toFullText, verdictText } from "./bankCharging";
import { bankFindingText } from "./bankFindings";
import { bankFixText } from "./bankFixes";

const words = wordsIn("en");
const vanOf = (chargers, system = {}) =>
  planOf({
    system,
    loads: [{ amps: 4.9, hoursPerDay: 10 }],
    batteries: [{ chemistry: "lifepo4", unitAh: 200, dodPct: 80 }],
    chargers,
  });
const shortfallOf = (plan) => evaluate(plan).findings.find(({ gap }) => gap);

test.each([
  [20, "The bank holds"],
  [13, "The bank only just holds"],
  [10, "The bank runs too low on day 15"],
])("%d A for 4 h against 49 Ah reads “%s”", (outputA, text) => {
  expect(verdictText(words, evaluate(vanOf([{ outputA }])).decidingDay)).toBe(
    text,
  );
});

test("a deficit of 0.04 Ah is not put as 49 Ah against 49 Ah", () => {
  expect(
    bankFindingText(words, shortfallOf(vanOf([{ outputA: 12.24 }]))),
  ).toMatch(/^You charge barely the 49.Ah a day that you use/);
});

test("a slow finish of seconds is left out of the time to full", () => {
  expect(
    toFullText(words, evaluate(vanOf([{ outputA: 10 }])).charging),
  ).toMatch(/: 16.h\.$/);
});

test("a button names its day, its charger's number and the warning that it brings", () => {
  const solar = {
    type: "solar",
    outputA: 30,
    hoursPerDay: 6,
    otherHoursPerDay: 0.55,
  };
  const plan = vanOf(
    [
      { ...solar, panelW: 200 },
      { ...solar, panelW: 300 },
    ],
    {
      dayNames: ["Summer", "Winter"],
    },
  );
  const [fix] = bankFixesFor(plan, shortfallOf(plan));
  expect(bankFixText(words, fix)).toMatch(
    /^Winter: Raise “Solar MPPT 2” to \d+.W of panels, on a controller of \d+.A · New problem: Charging is too fast for the bank$/,
  );
});

test("panels beyond the largest controller are said to need several", () => {
  const plan = vanOf([
    { type: "solar", outputA: 30, panelW: 400, hoursPerDay: 0.3 },
  ]);
  expect(bankFindingText(words, shortfallOf(plan))).toMatch(
    /It would take \d+.W of new panels, on 2 controllers of 100.A each/,
  );
});

test.each(LANGUAGES)(
  "in %s, no advice or button has a blank in it",
  (language) => {
    const said = wordsIn(language);
    fc.assert(
      fc.property(bankPlans, (plan) => {
        for (const found of evaluate(plan).findings.filter(({ gap }) => gap)) {
          const buttons = bankFixesFor(plan, found).map((fix) =>
            bankFixText(said, fix),
          );
          expect([bankFindingText(said, found), ...buttons].join()).not.toMatch(
            /–|\{\{|null|false|findings\./,
          );
        }
      }),
      { ...SEEDED, numRuns: 40 },
    );
  },
);
