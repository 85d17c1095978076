import fc from "fast-check";
import { components } from "catalog";
import { fixText } from "i18n/phrases/fixes";
import { subjectName } from "i18n/phrases/records";
import { fuseRatingText, wireText } from "i18n/phrases/cables";
import {
  circuitOf,
  evaluate,
  findingsAbout,
  fixesFor,
  isAboutWiring,
  isBeyondFix,
  isCable,
  isSharedCable,
  MAX_BLOCKS,
  networkOf,
  nodeOf,
  nodesAbove,
  sum,
  withEdits,
} from "sizing";
import { anyPlan, installedTrees, SEEDED } from "testing/arbitraries";
import { wordsIn } from "testing/words";

const words = wordsIn("en");
const keyOf = ({ code, subject }) => `${code} ${subject.kind} ${subject.id}`;
const errorsOf = ({ findings }) =>
  findings.filter(({ severity }) => severity === "error");
const kindsOf = ({ steps }) => steps.map(({ kind }) => kind);

/** Every wiring finding of seeded random plans, with each of its fixes applied and evaluated in full. */
const CASES = fc
  .sample(anyPlan, { ...SEEDED, numRuns: 600 })
  .flatMap((plan) => {
    const before = evaluate(plan, components);
    return before.findings
      .filter((found) => isAboutWiring(found) && isCable(found.subject))
      .map((found) => ({
        plan,
        before,
        found,
        fixes: fixesFor(plan, found, components, undefined, before).map(
          (fix) => ({
            ...fix,
            after: evaluate(fix.edit(plan), components),
            label: fixText(words, fix, found),
          }),
        ),
      }));
  });
const APPLIED = CASES.flatMap(({ fixes, ...rest }) =>
  fixes.map((fix) => ({ ...rest, fix })),
);

/** The first few that break a law, as something that can be read. */
const breaking = (cases, breaks) =>
  cases
    .filter(breaks)
    .slice(0, 3)
    .map(({ found, fix, fixes = [fix] }) => [
      keyOf(found),
      ...fixes.map(({ label }) => label),
    ]);

test("the random plans reach every kind of step that needs no library charger", () => {
  const kinds = new Set(APPLIED.flatMap(({ fix }) => kindsOf(fix)));
  expect([...kinds].sort()).toEqual(
    "anyController appFuse appWire arrange breaks cables controller coolRoute dcdc defaultLimit feed fitFuse largerConverter limit limited lowerLimit marine newConverter newFuse newWire noMakerFuse openAir ratedFor runsOn wire".split(
      " ",
    ),
  );
});

test("a fix clears its finding, and adds no error anywhere", () => {
  expect(
    breaking(APPLIED, ({ before, found, fix: { after } }) => {
      const known = errorsOf(before).map(keyOf);
      return (
        after.findings.some((each) => keyOf(each) === keyOf(found)) ||
        errorsOf(after).some((each) => !known.includes(keyOf(each)))
      );
    }),
  ).toEqual([]);
});

test("a fix gives the same plan when it is repeated, within the 12 blocks", () => {
  for (const { fix } of APPLIED) {
    expect(fix.edit(fix.plan)).toEqual(fix.plan);
    expect(fix.plan.system.blocks.length).toBeLessThanOrEqual(MAX_BLOCKS);
  }
});

test("a fix never puts an alternator or a critical load behind the battery switch", () => {
  const switchedIn = (plan) =>
    networkOf(plan)
      .nodes.filter(
        (node) =>
          (node.cable.circuitType === "critical" ||
            node.cable.type === "alternator") &&
          nodesAbove(node).some(({ kind }) => kind === "main"),
      )
      .map(({ cable }) => cable.id);
  expect(
    breaking(APPLIED, ({ plan, fix }) =>
      switchedIn(fix.plan).some((id) => !switchedIn(plan).includes(id)),
    ),
  ).toEqual([]);
});

test("of two fixes that only choose other cable, the one with less copper comes first", () => {
  const copperOf = ({ after }) =>
    sum(after.runs, ({ circuit }) =>
      circuit?.chosenSize && !circuit.run.givenWire?.isInstalled
        ? circuit.cables *
          circuit.chosenSize.areaMm2 *
          (circuit.run.lengthOneWayM ?? 1)
        : 0,
    );
  const plainOf = (fixes) =>
    fixes.filter(
      (fix) =>
        fix.brings.length === 0 &&
        kindsOf(fix).every((kind) =>
          ["cables", "marine", "appFuse", "appWire"].includes(kind),
        ),
    );
  const compared = CASES.filter(({ fixes }) => plainOf(fixes).length > 1);
  expect(compared.length).toBeGreaterThan(20);
  expect(
    breaking(compared, ({ fixes }) => {
      const [first, second] = plainOf(fixes).map(copperOf);
      return first > second + 1e-6;
    }),
  ).toEqual([]);
});

test("a fuse that is too large for a wire which would do gets a smaller one, and the wire stays", () => {
  const oversize = CASES.filter(({ found }) => found.code === "fuseAboveWire");
  expect(oversize.length).toBeGreaterThan(20);
  expect(
    breaking(oversize, ({ before, found, fixes: [fix] }) => {
      const was = circuitOf(before, found.subject);
      return !(
        fix?.circuit.chosenSize === was.chosenSize &&
        fix.circuit.fuseA < was.fuseA
      );
    }),
  ).toEqual([]);
});

test("a fix never puts a new fuse on a wire that cannot carry it", () => {
  const FUSE_KINDS = ["appFuse", "newFuse", "fitFuse", "noMakerFuse"];
  expect(
    breaking(APPLIED, ({ fix: { steps, after } }) =>
      steps.some(({ kind, subject }) => {
        const { fuseA, ampacityA } = circuitOf(after, subject) ?? {};
        return FUSE_KINDS.includes(kind) && fuseA > ampacityA + 1e-6;
      }),
    ),
  ).toEqual([]);
});

const droppedIn = (before, { after }) =>
  before.runs.filter(
    ({ subject, node, circuit }) =>
      (!isSharedCable(subject) || node.cable.converter) &&
      circuit?.run.makerFuseA &&
      !circuitOf(after, subject)?.run.makerFuseA,
  );

test("a fix that drops a maker's fuse says so, and keeps the device only where no fix keeps the fuse", () => {
  expect(
    breaking(
      APPLIED,
      ({ before, fix }) =>
        droppedIn(before, fix).length > 0 !== /maker’s .* fuse/.test(fix.label),
    ),
  ).toEqual([]);
  expect(
    breaking(
      CASES,
      ({ before, fixes }) =>
        fixes.some((fix) => kindsOf(fix).includes("noMakerFuse")) &&
        fixes.some((fix) => droppedIn(before, fix).length === 0),
    ),
  ).toEqual([]);
});

test("a fix never sets a wire or a fuse of the user's own", () => {
  const FIXED = [
    "ownWire",
    "ownFuseA",
    "makerFuseA",
    "wireComponentId",
    "fuseComponentId",
  ];
  expect(
    breaking(APPLIED, ({ plan, fix }) =>
      networkOf(fix.plan).nodes.some(({ subject, cable }) =>
        FIXED.some(
          (field) =>
            cable[field] !== null &&
            cable[field] !== nodeOf(plan, subject)?.cable[field],
        ),
      ),
    ),
  ).toEqual([]);
});

test("a fix never makes an installed wire longer, hotter-rated or more cables", () => {
  expect(
    breaking(APPLIED, ({ before, fix }) =>
      fix.after.runs.some(({ subject, circuit }) => {
        const was = circuitOf(before, subject)?.run;
        return (
          was &&
          circuit?.run.givenWire?.isInstalled &&
          ["lengthOneWayM", "insulation", "cables"].some(
            (field) => circuit.run[field] !== was[field],
          )
        );
      }),
    ),
  ).toEqual([]);
});

test("each line of a label has the figures of the cable that it names, else of the finding's own", () => {
  expect(
    breaking(APPLIED, ({ found, fix: { label, plan, after } }) =>
      label.split("\n").some((line) => {
        const [, said, figures] =
          /^(.*): (.*\d (?:mm²|AWG).*)/.exec(line) ?? [];
        if (!figures) return false;
        const named = after.runs.find(({ subject }) => {
          const name = subjectName(words, plan, subject);
          return (
            said === name ||
            said.endsWith(`(${name})`) ||
            said.startsWith(`Feed “${name}”`)
          );
        });
        const circuit = circuitOf(after, (named ?? found).subject);
        const fuse = /, ((?:\d × )?[\d.,]+ A)$/.exec(figures)?.[1];
        return (
          !figures.includes(wireText(words, circuit)) ||
          (fuse !== undefined && fuse !== fuseRatingText(words, circuit))
        );
      }),
    ),
  ).toEqual([]);
});

const UNGIVEN = {
  ownWire: null,
  ownFuseA: null,
  wireComponentId: null,
  fuseComponentId: null,
};

test("a run is called beyond a fix only where no number of cables gives it a size", () => {
  const beyond = CASES.filter(({ before, found }) =>
    isBeyondFix(before, found),
  );
  expect(beyond.length).toBeGreaterThan(5);
  expect(
    breaking(beyond, ({ plan, before, found: { subject, limitPct = 10 } }) =>
      [1, 2, 3, 4].some((cables) => {
        const { run } = circuitOf(before, subject);
        const dropLimitPct = Math.min(limitPct, run.limitPct);
        const changes = { ...UNGIVEN, cables, dropLimitPct };
        const tried = withEdits(plan, [{ subject, changes }]);
        return circuitOf(evaluate(tried, components), subject).chosenSize;
      }),
    ),
  ).toEqual([]);
});

test("no error or warning about a wire or fuse is left without a fix, unless a run on its way is beyond one", () => {
  const hasNoAnswer = ({ plan, before, found }) => {
    const node = nodeOf(plan, found.subject);
    return (
      isBeyondFix(before, found) ||
      [node, ...nodesAbove(node)].some(({ subject }) =>
        isBeyondFix(before, { code: "noSizeFits", subject }),
      )
    );
  };
  const hasTooFewPanels = ({ run, openV, leastV }) =>
    openV * run.basis.array.strings < leastV;
  // The device's own figures disagree, or there are too few panels to charge. The texts say so.
  const isForTheManual = ({ before, found }) =>
    (found.code.startsWith("array") &&
      hasTooFewPanels(circuitOf(before, found.subject))) ||
    (found.code === "fuseTooSmall" &&
      circuitOf(before, found.subject).run.makerFuseA !== null);
  expect(
    breaking(
      CASES,
      (each) =>
        each.fixes.length === 0 &&
        each.found.severity !== "note" &&
        !isForTheManual(each) &&
        !hasNoAnswer(each),
    ),
  ).toEqual([]);
});

test("first fixes, applied until none is left, leave no wiring error that a new plan would not have", () => {
  const wiringErrors = (plan) =>
    errorsOf(evaluate(plan, components)).filter(isAboutWiring);
  function mended(plan, roundsLeft) {
    expect(roundsLeft).toBeGreaterThan(0);
    for (const found of evaluate(plan, components).findings) {
      const [fix] =
        found.severity === "note" ? [] : fixesFor(plan, found, components);
      if (fix) return mended(fix.plan, roundsLeft - 1);
    }
    return plan;
  }
  fc.assert(
    fc.property(installedTrees, (surveyed) => {
      const plan = mended(surveyed, 100);
      const asNew = withEdits(
        plan,
        networkOf(plan).nodes.map(({ subject }) => ({
          subject,
          changes: UNGIVEN,
        })),
      );
      const unavoidable = wiringErrors(asNew);
      expect(
        wiringErrors(plan).filter(
          ({ subject }) => findingsAbout(unavoidable, subject).length === 0,
        ),
      ).toEqual([]);
    }),
    { ...SEEDED, numRuns: 200, endOnFailure: true },
  );
});
