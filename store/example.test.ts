import { components } from "catalog";
import { evaluate } from "sizing";
import { countedOf, sizesOf } from "testing/plans";
import { exampleVan } from "./example";

let mockIds = 0;
jest.mock("expo-crypto", () => ({ randomUUID: () => `id-${mockIds++}` }));

const vanIn = (defaultStandard) =>
  exampleVan((name) => name, {
    defaultStandard,
    defaultDropPct: 10,
    lengthUnit: "m",
  });

test.each(["metric", "awg"])(
  "the example van has its panels, a bank that holds, no warning and no missing length in %s",
  (standard) => {
    const evaluation = evaluate(vanIn(standard), components);
    expect(countedOf(evaluation)).toEqual([]);
    expect(
      evaluation.runs.filter(({ circuit }) => circuit.dropPct === null),
    ).toEqual([]);
    expect(Object.values(evaluation.arrays)).toMatchObject([
      { coldV: expect.closeTo(57.3, 1) },
    ]);
    expect(evaluation.charging.verdict.kind).toBe("holds");
  },
);

test("its fridge at 3 m gets what fridge makers ask for", () => {
  const van = vanIn("metric");
  expect(sizesOf(evaluate(van).circuits[van.loads[0].id])).toBe("4 mm², 15 A");
});
