import fc from "fast-check";
import { components } from "catalog";
import { asBuilt, evaluate, withEdits } from "sizing";
import { anyPlan, installedTrees, SEEDED } from "testing/arbitraries";
import { countedOf, planOf, sizesOf } from "testing/plans";
import { replacementChanges } from "./installed";

const first = (load, rest = {}) =>
  evaluate(
    planOf({ loads: [{ lengthOneWayM: 1, ...load }], ...rest }),
    components,
  ).circuits["s-l0"];

test.each([
  [
    { amps: 1.5, ownWire: "1.5 mm²", ownFuseA: 30 },
    ["error:fuseAboveWire"],
    "1.5 mm², 2 A",
  ],
  [
    { amps: 1.5, ownWire: "1.5 mm²", ownFuseA: 0 },
    ["error:unfused"],
    "1.5 mm², 2 A",
  ],
  [{ amps: 1.5, ownWire: "1.5 mm²", ownFuseA: 8 }, [], undefined],
  [
    { amps: 10, ownWire: "6 mm²", ownFuseA: 10 },
    ["warning:fuseTooSmall"],
    "6 mm², 15 A",
  ],
  [
    { amps: 10, ownWire: "1.5 mm²", ownFuseA: 10 },
    ["warning:fuseTooSmall"],
    "2.5 mm², 15 A",
  ],
  [
    { amps: 12, ownWire: "1.5 mm²", ownFuseA: 16 },
    ["error:wireOverloaded"],
    "2.5 mm², 16 A",
  ],
  [
    { amps: 12, ownWire: "1.5 mm²", ownFuseA: 200 },
    ["error:wireOverloaded"],
    "2.5 mm², 15 A",
  ],
  [
    { amps: 60, ownWire: "16 mm²", cables: 2, ownFuseA: 200 },
    ["error:fuseAboveWire"],
    "2 × 16 mm², 2 × 40 A",
  ],
])("%j gives %j, and is mended as %s", (load, codes, mended) => {
  const circuit = first(load);
  expect(circuit.chosenSize.label).toBe(load.ownWire);
  expect(countedOf(circuit)).toEqual(codes);
  expect(
    circuit.replacement ? sizesOf(circuit.replacement.circuit) : undefined,
  ).toBe(mended);
});

test("30 A on 1.5 mm² has no reach, and the app's choice stands beside it", () => {
  const circuit = first({ amps: 30, ownWire: "1.5 mm²" });
  expect(circuit.maxLengthM).toBeNull();
  expect(sizesOf(circuit.advised)).toBe("10 mm², 40 A");
});

test("an own wire with no installed fuse is still to buy", () => {
  expect(first({ ownWire: "6 mm²" }).run.givenWire.isInstalled).toBe(false);
  expect(
    first({ ownWire: "6 mm²", ownFuseA: 15 }).run.givenWire.isInstalled,
  ).toBe(true);
});

test.each([
  [200, []],
  [300, ["warning:partBreaking"]],
])(
  "an MRBF that was built for 100 Ah, on %d Ah of lithium, gives %j",
  (unitAh, codes) => {
    const plan = planOf({ loads: [{ amps: 30 }], batteries: [{}] });
    const built = asBuilt(plan, evaluate(plan));
    const batteries = [{ ...plan.batteries[0], chemistry: "lifepo4", unitAh }];
    expect(countedOf(evaluate({ ...built, batteries }).main)).toEqual(codes);
  },
);

test("a fuse of an unknown type is trusted at a bank of 5 kA, and no larger", () => {
  const load = { feed: "battery", ownWire: "6 mm²", ownFuseA: 15 };
  expect(countedOf(first(load, { batteries: [{}] }))).toEqual([]);
  expect(countedOf(first(load, { batteries: [{ unitAh: 200 }] }))).toEqual([
    "warning:partBreaking",
  ]);
});

const figuresOf = ({ runs, links, stringFuse, energy, status, findings }) => ({
  links,
  stringFuse,
  energy,
  status,
  problems: countedOf({ findings }),
  runs: runs.map(({ node, circuit }) => [
    node.number,
    circuit && [
      sizesOf(circuit),
      circuit.breakerA,
      circuit.fuse,
      circuit.ampacityA,
      circuit.dropPct,
      circuit.totalDropPct,
      circuit.status,
    ],
  ]),
});

test("marking as built changes no figure or status, and installs every sized run", () => {
  fc.assert(
    fc.property(anyPlan, (plan) => {
      const before = evaluate(plan, components);
      const after = evaluate(asBuilt(plan, before), components);
      expect(figuresOf(after)).toEqual(figuresOf(before));
      for (const { circuit } of after.runs)
        if (circuit?.chosenSize)
          expect(circuit.run.givenWire.isInstalled).toBe(true);
    }),
    SEEDED,
  );
});

test("once built, no cable's number changes when loads come and go", () => {
  const numbersOf = (plan) =>
    new Map(
      evaluate(plan).runs.map(({ subject, node }) => [
        `${subject.kind} ${subject.id}`,
        node.number,
      ]),
    );
  fc.assert(
    fc.property(anyPlan, (plan) => {
      const built = asBuilt(plan, evaluate(plan));
      const [added] = planOf({ loads: [{ id: "new" }] }).loads;
      const before = numbersOf(built);
      const after = numbersOf({
        ...built,
        loads: [added, ...built.loads.slice(1)],
      });
      for (const [key, number] of after)
        if (number && before.get(key)) expect(number).toBe(before.get(key));
      const used = [...after.values()].filter(Boolean);
      expect(new Set(used).size).toBe(used.length);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test("a run's replacement is what its changes give, keeps the other part, and leaves nothing to replace", () => {
  let checked = 0;
  fc.assert(
    fc.property(installedTrees, (plan) => {
      const { runs } = evaluate(plan, components);
      const index = runs.findLastIndex(({ circuit }) => circuit?.replacement);
      if (index < 0) return;
      checked++;
      const { subject, circuit } = runs[index];
      const { run, replacement } = circuit;
      const changes = replacementChanges(run, replacement);
      const after = evaluate(
        withEdits(plan, [{ subject, changes }]),
        components,
      ).runs[index].circuit;
      expect(after.replacement).toBeNull();
      expect(after.run.isInstalled).toBe(run.isInstalled);
      if (!replacement.wire) expect(after.run.givenWire).toEqual(run.givenWire);
      if (!replacement.fuse) expect(after.run.ownFuseA).toBe(run.ownFuseA);
      if (subject.kind === "load")
        expect(sizesOf(after)).toBe(sizesOf(replacement.circuit));
    }),
    SEEDED,
  );
  expect(checked).toBeGreaterThan(100);
});

describe("a built system at another voltage", () => {
  function builtAt(fromV, toV, load, battery = {}) {
    const batteriesAt = (voltage) => [
      { seriesCount: voltage / 12, ...battery },
    ];
    const plan = planOf({
      system: { voltage: fromV },
      loads: [{ powerW: 60, lengthOneWayM: 1, ...load }],
      batteries: batteriesAt(fromV),
    });
    const built = asBuilt(plan, evaluate(plan, components));
    return evaluate(
      {
        ...built,
        system: { ...built.system, voltage: toV },
        batteries: planOf({ batteries: batteriesAt(toV) }).batteries,
      },
      components,
    ).circuits["s-l0"];
  }

  test.each([
    [12, 24, {}, ["error:deviceVoltage"]],
    [12, 48, {}, ["error:deviceVoltage", "warning:fuseVoltage"]],
    [24, 48, { madeForV: 48 }, ["warning:fuseVoltage"]],
    [48, 48, {}, []],
  ])("from %d to %d V, a load %j gives %j", (fromV, toV, load, codes) => {
    expect(countedOf(builtAt(fromV, toV, load))).toEqual(codes);
  });

  test.each([
    ["An MRBF", 200, ["warning:partBreaking"]],
    ["A Class T", 400, []],
  ])(
    "%s that was built for %d Ah at 12 V gives, at 24 V, %j",
    (_, unitAh, codes) => {
      const load = { powerW: 400, feed: "battery", madeForV: 24 };
      expect(countedOf(builtAt(12, 24, load, { unitAh }))).toEqual(codes);
    },
  );

  test("no fuse that was built for 12 or 24 V is OK on 48 V, unless it is a product that is rated for it", () => {
    let checked = 0;
    fc.assert(
      fc.property(anyPlan, (plan) => {
        const before = evaluate(plan, components);
        const built = asBuilt(plan, before);
        const system = { ...built.system, voltage: 48 };
        evaluate({ ...built, system }, components).runs.forEach(
          ({ circuit }, index) => {
            const was = before.runs[index].circuit;
            if (
              !was?.fuse ||
              was.run.voltage === 48 ||
              circuit.run.voltage < 48 ||
              circuit.fuseComponent
            )
              return;
            checked++;
            expect(circuit.status).not.toBe("ok");
          },
        );
      }),
      SEEDED,
    );
    expect(checked).toBeGreaterThan(100);
  });
});

test("a blade fuse that was built on the bus does not do at the battery", () => {
  const plan = planOf({ loads: [{}], batteries: [{}] });
  const built = asBuilt(plan, evaluate(plan));
  const loads = [{ ...built.loads[0], feed: "battery" }];
  expect(evaluate({ ...built, loads }).circuits["s-l0"].findings).toMatchObject(
    [{ code: "partBreaking", breaksA: 1000 }],
  );
});

test("a motor's slow fuse is recorded with what it breaks, and not with what the bank asks", () => {
  const motor = {
    kind: "motor",
    amps: 200,
    makerFuseA: 150,
    hoursPerDay: 0.1,
    lengthOneWayM: 1,
    feed: "battery",
  };
  const plan = planOf({ loads: [motor], batteries: [{ unitAh: 400 }] });
  expect(asBuilt(plan, evaluate(plan)).loads[0].ownBreakingA).toBe(6000);
});

test.each([
  [2, 125, false, "2 × 16 mm², 125 A", ["error:fuseAboveWire"]],
  [2, 120, false, "2 × 16 mm², 120 A", ["error:fuseAboveWire"]],
  [2, 80, false, "2 × 16 mm², 80 A", ["error:fuseAboveWire"]],
  [3, 100, false, "3 × 16 mm², 100 A", ["error:fuseAboveWire"]],
  [2, 100, true, "2 × 16 mm², 2 × 100 A", ["error:fuseAboveWire"]],
  [2, 40, true, "2 × 16 mm², 2 × 40 A", []],
  [2, 63, true, "2 × 16 mm², 2 × 63 A", []],
])(
  "%d installed cables on %d A (on each: %s) are %s, and give %j",
  (cables, ownFuseA, fusePerCable, sizes, codes) => {
    const circuit = first({
      amps: 60,
      ownWire: "16 mm²",
      cables,
      ownFuseA,
      fusePerCable,
    });
    expect([sizesOf(circuit), countedOf(circuit)]).toEqual([sizes, codes]);
  },
);

test("a charger above 15 A warns of every blade fuse of the library, and of no other", () => {
  const fuses = components.filter(({ category }) => category === "fuse");
  const warns = (outputA, { id }) =>
    countedOf(
      evaluate(
        planOf({ chargers: [{ outputA, fuseComponentId: id }] }),
        components,
      ),
    ).includes("warning:bladeOnCharger");
  const blades = fuses.filter(({ family }) => /^(ATO|MINI)/.test(family));
  expect(blades.length).toBeGreaterThan(0);
  expect(fuses.filter((fuse) => warns(20, fuse))).toEqual(blades);
  expect(fuses.filter((fuse) => warns(15, fuse))).toEqual([]);
});
