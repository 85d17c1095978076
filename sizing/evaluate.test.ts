import fc from "fast-check";
import { components } from "catalog";
import { anyPlan, SEEDED } from "testing/arbitraries";
import examples from "testing/fixtures/examples.json";
import { countedOf, planOf } from "testing/plans";
import { evaluate, planBank } from "./index";

/** The fixture's numbers have six decimals, and its findings are shortened to `severity:code`. */
function expectToMatch(actual, expected) {
  for (const [key, value] of Object.entries(expected)) {
    if (key === "findings")
      expect(countedOf(actual)).toEqual([...value].sort());
    else if (typeof value === "number")
      expect(actual[key]).toBeCloseTo(value, 5);
    else if (value && typeof value === "object")
      expectToMatch(actual[key], value);
    else expect(actual[key]).toBe(value);
  }
}

test.each(examples)("$name", ({ plan, result }) => {
  const evaluation = evaluate(planOf(plan), components);
  expectToMatch(evaluation, result);
  expect(Object.keys(evaluation.circuits).sort()).toEqual(
    Object.keys(result.circuits).sort(),
  );
});

function badNumbersIn(plan) {
  const evaluation = evaluate(plan, components);
  const bad = [];
  JSON.stringify(
    [evaluation, planBank(plan, evaluation, components)],
    (key, value) => {
      if (typeof value === "number" && !Number.isFinite(value)) bad.push(key);
      return value;
    },
  );
  return bad;
}

test("no plan gives NaN or Infinity", () => {
  fc.assert(
    fc.property(anyPlan, (plan) => {
      expect(badNumbersIn(plan)).toEqual([]);
    }),
    { ...SEEDED, numRuns: 200 },
  );
});

test.each([
  ["an empty system", {}],
  [
    "loads that are never on",
    {
      loads: [{ hoursPerDay: 0 }],
      batteries: [{}],
      chargers: [{ hoursPerDay: 0 }],
    },
  ],
  [
    "the smallest values",
    {
      loads: [{ powerW: 1e-20 }],
      batteries: [{ unitAh: 1e-20 }],
      chargers: [{ outputA: 1e-20 }],
    },
  ],
  [
    "the largest values",
    {
      system: { autonomyDays: 30 },
      loads: Array(100).fill({
        powerW: 1e5,
        hoursPerDay: 24,
        lengthOneWayM: 1000,
      }),
    },
  ],
])("%s gives no NaN or Infinity", (_name, fields) => {
  expect(badNumbersIn(planOf(fields))).toEqual([]);
});

test("a stale stored current is ignored", () => {
  const plan = planOf({ loads: [{ amps: 10 }] });
  plan.loads[0].currentA = 1;
  expect(evaluate(plan).circuits["s-l0"].fuseA).toBe(15);
});
