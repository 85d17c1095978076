import { advisedOutputA, evaluate, nodeAt, withoutBlock } from "sizing";
import { codesOf, countedOf, planOf, sizesOf } from "testing/plans";

const behindConverter = (loads, outputA = 30, system = {}) =>
  planOf({
    system: {
      voltage: 48,
      blocks: [{ converter: { outputV: 12, outputA } }, { feed: "s-k0" }],
      ...system,
    },
    loads: loads.map((load) => ({ feed: "s-k1", ...load })),
  });

test("a 165 W outlet behind a 48 to 12 V converter gets 12 AWG and an ordinary 20 A fuse", () => {
  const plan = behindConverter([{ powerW: 165, lengthOneWayM: 1.5 }], 30, {
    wireStandard: "awg",
    insulation: "marine",
  });
  const circuit = evaluate(plan).circuits["s-l0"];
  expect(sizesOf(circuit)).toBe("12 AWG, 20 A");
  expect(circuit.fuse).toEqual({
    family: "blade",
    minVoltageV: 32,
    breakingA: null,
  });
});

test("a converter's cable and the main cable are sized for its full output, also with no load", () => {
  const { main, feeders } = evaluate(behindConverter([]));
  expect([main.run.currentA, feeders["s-k0"].run.currentA]).toEqual(
    Array(2).fill(expect.closeTo(10.084, 3)),
  );
});

test("drop, a critical load's share and a maker's fuse stop at the converter", () => {
  const load = { powerW: 48, circuitType: "critical", makerFuseA: 30 };
  const { main, feeders, circuits } = evaluate(
    behindConverter([load], 30, { main: { lengthOneWayM: 9 } }),
  );
  expect(main).toMatchObject({ fuseA: 15, run: { limitPct: 3 } });
  expect(feeders["s-k1"]).toMatchObject({ fuseA: 30, run: { limitPct: 1.5 } });
  expect(circuits["s-l0"].totalDropPct).toBeCloseTo(
    circuits["s-l0"].dropPct + feeders["s-k1"].dropPct,
  );
});

const FRIDGE = { powerW: 48, peakW: 132, hoursPerDay: 24 };

test.each([
  [[FRIDGE], 10, ["converterOverloaded"], 20],
  [[FRIDGE, { powerW: 180 }, { powerW: 120 }], 18, ["converterOverloaded"], 40],
  [[FRIDGE, { powerW: 180 }, { powerW: 120 }], 20, ["converterTakesTurns"], 40],
  [[FRIDGE, { powerW: 180 }, { powerW: 120 }], 40, [], 40],
])(
  "%j on a %d A converter gives %j, and %d A is advised",
  (loads, outputA, codes, advisedA) => {
    const plan = behindConverter(loads, outputA);
    expect(
      codesOf(evaluate(plan).feeders["s-k0"]).filter((code) =>
        code.startsWith("converter"),
      ),
    ).toEqual(codes);
    expect(advisedOutputA(nodeAt(plan, "s-k0"))).toBe(advisedA);
  },
);

test("deleting a converter flags the loads behind it, however deep", () => {
  const plan = withoutBlock(
    behindConverter([{ powerW: 24 }, { powerW: 24, feed: "s-k0" }]),
    "s-k0",
  );
  expect(Object.values(evaluate(plan).circuits).flatMap(countedOf)).toEqual(
    Array(2).fill("error:deviceVoltage"),
  );
});

test("a converter's maker's 10 A is advised, and an installed 30 A is above it", () => {
  const converter = { outputV: 12, outputA: 20 };
  const { feeders } = evaluate(
    planOf({
      system: {
        voltage: 48,
        blocks: [{ converter, makerFuseA: 10, ownWire: "6 mm²", ownFuseA: 30 }],
      },
    }),
  );
  expect(countedOf(feeders["s-k0"])).toContain("error:fuseAboveMaker");
  expect(feeders["s-k0"].replacement.circuit.fuseA).toBe(10);
});
