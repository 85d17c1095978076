import fc from "fast-check";
import { components } from "catalog";
import { evaluate, withEdits } from "sizing";
import {
  anyPlan,
  between,
  dcLoads,
  plans,
  SEEDED,
  systems,
  trees,
} from "testing/arbitraries";
import { codesOf, planOf } from "testing/plans";
import { runSizerFor } from "./wiring";

const NOISE = 1e-9;
const unpicked = fc.oneof(plans, trees);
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

/** The runs between a run and the bank, nearest first. It reads the feeds, as a check on the nodes. */
function wayOf({ runs }, { parent, subject }) {
  const isSource = ({ kind }) => kind === "supply" || kind === "array";
  const above =
    !isSource(subject) &&
    runs.find((each) =>
      parent === "bus"
        ? each.subject.kind === "main"
        : each.subject.id === parent && !isSource(each.subject),
    );
  return above ? [above, ...wayOf({ runs }, above)] : [];
}

const isConverter = ({ node }) => Boolean(node.cable.converter);

/** The same up to the nearest converter. */
function upstreamOf(evaluation, branch) {
  const way = wayOf(evaluation, branch);
  return way.some(isConverter) ? way.slice(0, way.findIndex(isConverter)) : way;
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
  holds(unpicked, (evaluation) => {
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

test("no load loses more from the battery than its total allows without a warning, its own or one that names it", () => {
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
      const isNamedUpstream = upstreamOf(evaluation, branch).some(
        ({ circuit }) =>
          circuit.findings.some(({ loadNames }) =>
            loadNames?.includes(branch.node.cable.name),
          ),
      );
      if (totalPct > limitPct + 1e-6 && !isNamedUpstream)
        expect(codesOf(branch.circuit)).toContain(code);
    }
  });
});

test("with no override anywhere, every load stays within its total", () => {
  holds(unpicked, ({ runs }, plan) => {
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
  holds(anyPlan, (evaluation, { loads, chargers }) => {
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
          .reduce((sum, { powerW }) => sum + powerW / shared.node.voltage, 0),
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
      ({ subject }) => !["main", "supply", "array"].includes(subject.kind),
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

test("each run is sized at the voltage that it has", () => {
  holds(anyPlan, (evaluation, { system }) => {
    for (const branch of evaluation.runs) {
      const { node, circuit } = branch;
      if (!circuit || node.kind === "array") continue;
      const voltage =
        node.cable.voltage ??
        wayOf(evaluation, branch).find(isConverter)?.node.cable.converter
          .outputV ??
        system.voltage;
      expect(circuit.run.voltage).toBe(voltage);
      if (node.cable.kind === "dc")
        expect(circuit.run.currentA * voltage).toBeCloseTo(
          Math.max(node.cable.powerW, node.cable.peakW ?? 0),
        );
    }
  });
});

test("no array without an error exceeds its controller when cold, or any one of its cables", () => {
  let checked = 0;
  holds(anyPlan, ({ arrays }, { chargers }) => {
    for (const { id, array } of chargers.filter(
      ({ id }) => arrays[id] && arrays[id].status !== "error",
    )) {
      checked++;
      expect(
        array.series * array.vocV * (1.1 - 0.004 * array.coldestC),
      ).toBeLessThanOrEqual(array.maxInputV + 1e-6);
      expect(1.5625 * array.strings * array.iscA).toBeLessThanOrEqual(
        arrays[id].ampacityA + 1e-6,
      );
    }
  });
  expect(checked).toBeGreaterThan(10);
});

test("the app's own fuse is of a family that is sold, at any bank up to 20 kA", () => {
  holds(unpicked, (evaluation) => {
    for (const { fuse, fuseSource } of sizedIn(evaluation))
      if (fuseSource === "table" && (fuse.breakingA ?? 0) <= 20_000)
        expect(fuse.family).not.toBeNull();
  });
});

test("a wire that does not read as the least stays as it is once the missing lengths are given", () => {
  holds(unpicked, ({ runs }, plan) => {
    const edits = runs
      .filter(({ node }) => node.cable.lengthOneWayM === null)
      .map(({ subject }) => ({ subject, changes: { lengthOneWayM: 6 } }));
    const after = evaluate(withEdits(plan, edits)).runs;
    runs.forEach(({ circuit, ...branch }, index) => {
      if (circuit?.isLeast !== false) return;

      expect(after[index].circuit.chosenSize).toBe(circuit.chosenSize);
    });
  });
});

test("a run that is sized alone is the one of the whole evaluation", () => {
  holds(anyPlan, ({ bank, runs }, plan) => {
    for (const { subject, circuit } of runs)
      expect(runSizerFor(plan, bank, components)(subject)).toEqual(circuit);
  });
});
