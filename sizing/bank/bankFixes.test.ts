import fc from "fast-check";
import { plans, SEEDED } from "testing/arbitraries";
import { bankPlans } from "testing/bankPlans";
import { planOf } from "testing/plans";
import {
  asBuilt,
  evaluate,
  bankFixesFor,
  sum,
  unitsOf,
  withBank,
  withoutBattery,
} from "sizing";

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

const rowsAfter = (plan, code) => {
  const found = evaluate(plan).findings.find((each) => each.code === code);
  return bankFixesFor(plan, found).map(({ edit, toBuy }) => ({
    toBuy,
    rows: edit(plan).batteries.map((row) => [
      row.seriesCount,
      row.parallelCount,
      row.owned,
    ]),
  }));
};

test.each([
  [2, 24, [2, 1]],
  [4, 24, [2, 2]],
  [4, 48, [4, 1]],
])(
  "%d owned rows of one 12 V battery on %d V become one row of %j, with none to buy",
  (count, voltage, joined) => {
    const batteries = Array(count).fill({ owned: true });
    expect(
      rowsAfter(planOf({ system: { voltage }, batteries }), "bankVoltage"),
    ).toEqual([{ toBuy: 0, rows: [[...joined, true]] }]);
  },
);

test("an owned battery that is too small stays owned, and the two that it lacks are to buy", () => {
  const plan = planOf({
    loads: [{ amps: 3, hoursPerDay: 24 }],
    batteries: [{ owned: true }],
  });
  expect(rowsAfter(plan, "bankTooSmall")).toEqual([
    {
      toBuy: 2,
      rows: [
        [1, 1, true],
        [1, 2, false],
      ],
    },
  ]);
});

test("a bank of another model owns nothing of the one that it replaces", () => {
  const plan = planOf({ batteries: [{ owned: true }] });
  const [old] = plan.batteries;
  expect(
    withBank([old.id], { ...old, unitAh: 220 })(plan).batteries,
  ).toMatchObject([{ unitAh: 220, owned: false }]);
});

test("no fix owns a battery that was not owned, or repeats an id", () => {
  const ownedIn = ({ batteries }) =>
    sum(batteries, (row) => row.owned * unitsOf(row));
  fc.assert(
    fc.property(fc.oneof(plans, bankPlans), (drawn) => {
      const batteries = drawn.batteries.map((row, index) => ({
        ...row,
        owned: index === 0,
      }));
      const plan = { ...drawn, batteries };
      for (const found of evaluate(plan).findings)
        for (const { edit } of bankFixesFor(plan, found)) {
          const after = edit(plan);
          const ids = [...after.batteries, ...after.chargers].map(
            ({ id }) => id,
          );
          expect(ownedIn(after)).toBeLessThanOrEqual(ownedIn(plan));
          expect(new Set(ids).size).toBe(ids.length);
        }
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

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
  expect(kinds.size).toBe(9);
});

test("the plan takes over the chemistry and depth of its last battery", () => {
  const plan = planOf({ batteries: [{ chemistry: "gel", dodPct: 40 }] });
  expect(evaluate(withoutBattery("s-b0")(plan)).bank).toMatchObject({
    installedAh: 0,
    demand: { chemistry: "gel", dodPct: 40 },
  });
});

test.each([
  ["applianceTooLarge", "s-l0"],
  ["controllerFull", "s-c0"],
])(
  "in a built plan, the fix for %s leaves its new device to buy",
  (code, id) => {
    const planned = planOf({
      loads: [
        {
          kind: "inverter",
          powerW: 500,
          lengthOneWayM: 1,
          leastWire: "16 mm²",
        },
        { kind: "appliance", powerW: 900 },
      ],
      chargers: [{ type: "solar", outputA: 10, panelW: 600 }],
    });
    const plan = asBuilt(planned, evaluate(planned));
    const found = evaluate(plan).findings.find((each) => each.code === code);
    const { runs } = evaluate(bankFixesFor(plan, found)[0].edit(plan));
    expect(
      runs
        .filter(({ circuit }) => !circuit.run.isInstalled)
        .map(({ subject, circuit }) => [subject.id, circuit.run.leastAreaMm2]),
    ).toEqual([[id, 0]]);
  },
);
