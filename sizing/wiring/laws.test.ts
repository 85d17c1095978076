import fc from "fast-check";
import { components } from "catalog";
import { evaluate, withEdits } from "sizing";
import {
  between,
  dcLoads,
  plans,
  plansWithComponents,
  SEEDED,
  systems,
} from "testing/arbitraries";
import { codesOf, planOf } from "testing/plans";

const NOISE = 1e-9;
const anyPlan = fc.oneof(plans, plansWithComponents);
const sizedIn = ({ runs }) =>
  runs.map(({ circuit }) => circuit).filter((circuit) => circuit?.chosenSize);
const holds = (arbitrary, law) =>
  fc.assert(
    fc.property(
      arbitrary,
      (plan) => void law(evaluate(plan, components), plan),
    ),
    SEEDED,
  );

/** The runs between the battery and a run, nearest first. */
function upstreamOf({ runs }, { parent, subject }) {
  const above =
    subject.kind !== "supply" &&
    runs.find(({ subject: { kind, id } }) =>
      parent === "bus" ? kind === "main" : id === parent && kind !== "supply",
    );
  return above ? [above, ...upstreamOf({ runs }, above)] : [];
}

test("no fuse or breaker exceeds the one cable that it protects, unless that is an error", () => {
  holds(anyPlan, (evaluation) => {
    for (const circuit of sizedIn(evaluation)) {
      expect(circuit.breakerA ?? 0).toBeLessThanOrEqual(
        circuit.ampacityA + NOISE,
      );
      if (circuit.fuseA > circuit.ampacityA + NOISE) {
        expect(circuit.run.givenWire).not.toBeNull();
        expect(circuit.status).toBe("error");
      }
    }
  });
});

test("the app's own wire carries its share of the current with the reserve, within the drop limit", () => {
  holds(plans, (evaluation) => {
    for (const { run, cables, ampacityA, dropPct, maxLengthM } of sizedIn(
      evaluation,
    )) {
      if (!run.isMotor)
        expect(1.25 * run.currentA).toBeLessThanOrEqual(
          cables * ampacityA + 1e-6,
        );
      expect(dropPct ?? 0).toBeLessThanOrEqual(run.limitPct + NOISE);
      expect(run.lengthOneWayM ?? 0).toBeLessThanOrEqual(maxLengthM + 1e-6);
    }
  });
});

test("no load loses more from the battery than its total allows without a warning", () => {
  holds(anyPlan, (evaluation) => {
    for (const branch of evaluation.runs.filter(
      ({ subject, circuit }) => subject.kind === "load" && circuit.chosenSize,
    )) {
      const totalPct = [branch, ...upstreamOf(evaluation, branch)].reduce(
        (sum, { circuit }) => sum + (circuit.dropPct ?? 0),
        0,
      );
      const [limitPct, code] = branch.circuit.run.isCritical
        ? [3, "criticalDrop"]
        : [10, "totalDrop"];
      if (totalPct > limitPct + 1e-6)
        expect(codesOf(branch.circuit)).toContain(code);
    }
  });
});

test("with no override anywhere, every load stays within its total", () => {
  holds(plans, ({ runs }, plan) => {
    const cleared = runs.map(({ subject }) => ({
      subject,
      changes: { dropLimitPct: null },
    }));
    const codes = codesOf(evaluate(withEdits(plan, cleared)));
    expect(
      codes.filter((code) => code === "criticalDrop" || code === "totalDrop"),
    ).toEqual([]);
  });
});

test("a feeder or main cable carries all the loads behind it, each one's start, and all the chargers", () => {
  holds(anyPlan, (evaluation, { system, loads, chargers }) => {
    for (const shared of evaluation.runs.filter(
      ({ subject, circuit }) =>
        circuit && ["main", "block"].includes(subject.kind),
    )) {
      const behind = evaluation.runs.filter((branch) =>
        upstreamOf(evaluation, branch).includes(shared),
      );
      const isBehind = ({ id }) =>
        behind.some(({ subject }) => subject.id === id);
      const carriedA = shared.circuit.run.currentA + 1e-6;
      expect(
        loads
          .filter(isBehind)
          .reduce((sum, { powerW }) => sum + powerW / system.voltage, 0),
      ).toBeLessThanOrEqual(carriedA);
      expect(
        chargers
          .filter(isBehind)
          .reduce((sum, { outputA }) => sum + outputA, 0),
      ).toBeLessThanOrEqual(carriedA);
      for (const { circuit } of behind)
        expect(circuit?.run.currentA ?? 0).toBeLessThanOrEqual(carriedA);
    }
  });
});

test("every wired load, charger and block is in the list of runs once", () => {
  holds(anyPlan, ({ runs }, { system, loads, chargers }) => {
    const records = [
      ...system.blocks,
      ...loads.filter(({ kind }) => kind !== "appliance"),
      ...chargers,
    ];
    const listed = runs.filter(
      ({ subject }) => !["main", "supply"].includes(subject.kind),
    );
    expect(listed.map(({ subject }) => subject.id).sort()).toEqual(
      records.map(({ id }) => id).sort(),
    );
  });
});

test("the links are never thinner than the main cable, and carry every fuse at the bank", () => {
  let checked = 0;
  holds(anyPlan, ({ links, main, stringFuse, runs }) => {
    if (!links) return;
    checked++;
    const atBank = runs
      .filter(({ parent }) => parent === "battery")
      .map(({ circuit }) => (circuit?.fuseA ?? 0) * (circuit?.fuseCount ?? 0));
    expect(links.cables * links.chosenSize.areaMm2).toBeGreaterThanOrEqual(
      (main?.chosenSize?.areaMm2 ?? 0) * (main?.cables ?? 0) - 1e-6,
    );
    expect(links.cables * links.ampacityA).toBeGreaterThanOrEqual(
      Math.max(1.25 * links.currentA, stringFuse?.fuseA ?? 0, ...atBank) - 1e-6,
    );
  });
  expect(checked).toBeGreaterThan(10);
});

test("more current or length never gives a thinner wire at the same limit", () => {
  const areaOf = (load, system) =>
    evaluate(planOf({ system, loads: [{ ...load, feed: "battery" }] }))
      .circuits["s-l0"].chosenSize?.areaMm2 ?? Infinity;
  fc.assert(
    fc.property(systems, dcLoads, between(1, 3), (system, load, more) => {
      const area = areaOf(load, system);
      expect(
        areaOf({ ...load, powerW: load.powerW * more }, system),
      ).toBeGreaterThanOrEqual(area);
      expect(
        areaOf({ ...load, lengthOneWayM: load.lengthOneWayM * more }, system),
      ).toBeGreaterThanOrEqual(area);
    }),
    SEEDED,
  );
});
