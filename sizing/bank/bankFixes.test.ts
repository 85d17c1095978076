import fc from "fast-check";
import { plans, SEEDED } from "testing/arbitraries";
import { bankPlans } from "testing/bankPlans";
import { planOf } from "testing/plans";
import { evaluate, bankFixesFor, withoutBattery } from "sizing";

test.each([
  [4, [[2, 2]]],
  [1, [[2, 1]]],
  [
    3,
    [
      [2, 2],
      [2, 1],
    ],
  ],
])(
  "%d batteries of 6 V in parallel on 12 V can become %j",
  (parallelCount, banks) => {
    const plan = planOf({ batteries: [{ unitVoltage: 6, parallelCount }] });
    const offered = bankFixesFor(plan, evaluate(plan).findings[0])
      .map(({ edit }) => edit(plan).batteries[0])
      .map((row) => [row.seriesCount, row.parallelCount]);
    expect(offered).toEqual(banks);
  },
);

test("every fix clears its finding", () => {
  const kinds = new Set();
  fc.assert(
    fc.property(fc.oneof(plans, bankPlans), (plan) => {
      for (const found of evaluate(plan).findings) {
        const isLeft = ({ code, subject, day }) =>
          code === found.code &&
          subject.id === found.subject.id &&
          day === found.day;
        for (const { kind, edit } of bankFixesFor(plan, found)) {
          expect(evaluate(edit(plan)).findings.filter(isLeft)).toEqual([]);
          kinds.add(kind);
        }
      }
    }),
    { ...SEEDED, numRuns: 250 },
  );
  expect(kinds.size).toBe(6);
});

test("the plan takes over the chemistry and depth of its last battery", () => {
  const plan = planOf({ batteries: [{ chemistry: "gel", dodPct: 40 }] });
  expect(evaluate(withoutBattery("s-b0")(plan)).bank).toMatchObject({
    installedAh: 0,
    demand: { chemistry: "gel", dodPct: 40 },
  });
});
