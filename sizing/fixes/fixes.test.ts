import fc from "fast-check";
import { components } from "catalog";
import { findingText, findingTitle } from "i18n/phrases/findings";
import { fixText } from "i18n/phrases/fixes";
import {
  evaluate,
  findingsAbout,
  fixesFor,
  isAboutWiring,
  withEdits,
} from "sizing";
import { plans, plansWithComponents, SEEDED } from "testing/arbitraries";
import { BOAT } from "testing/installations";
import { planOf } from "testing/plans";
import { wordsIn } from "testing/words";

const words = wordsIn("en");
const findingIn = (plan, code) =>
  evaluate(plan, components).findings.find((found) => found.code === code);

function buttonsFor(plan, code) {
  const found = findingIn(plan, code);
  return fixesFor(plan, found, components).map((fix) =>
    fixText(words, fix, found),
  );
}

const alone = (load, system = {}) =>
  planOf({ system, loads: [{ feed: "battery", ...load }] });

test.each([
  [
    "a 2,500 W inverter",
    alone({
      kind: "inverter",
      powerW: 2500,
      lengthOneWayM: 1,
      routing: "open",
    }),
    "noSizeFits",
    [
      "Split into 2 cables: 2 × 50 mm², 2 × 200 A",
      "Use 105 °C cable: 120 mm², 400 A",
    ],
  ],
  [
    "220 A at 10 m, where a higher limit alone would not do",
    alone({ amps: 220, lengthOneWayM: 10 }),
    "noSizeFits",
    ["Split into 2 cables: 2 × 120 mm², 2 × 150 A"],
  ],
  [
    "100 A at 20 m",
    alone({ amps: 100, lengthOneWayM: 20 }),
    "noSizeFits",
    [
      "Split into 2 cables: 2 × 120 mm², 125 A",
      "Allow a drop of 4.8%: 120 mm², 125 A",
    ],
  ],
  [
    "a critical 100 A at 20 m",
    alone({ amps: 100, lengthOneWayM: 20, circuitType: "critical" }),
    "noSizeFits",
    ["Split into 2 cables: 2 × 120 mm², 125 A"],
  ],
  [
    "a picked 400 A fuse on 10 A",
    alone({ fuseComponentId: "blue-class-t-fuse-400-a" }),
    "noSizeFits",
    ["Clear your choice of fuse: 6 mm², 15 A"],
  ],
  [
    "a maker's 2,000 A fuse on 10 A",
    alone({ makerFuseA: 2000 }),
    "noSizeFits",
    ["Let the app choose the fuse: 6 mm², 15 A"],
  ],
  [
    "14 AWG on 10 A at 5 m in a metric system",
    alone({ ownWire: "14 AWG" }),
    "dropExceeded",
    [
      "Use a thicker wire: 10 AWG, 15 A",
      "Let the app choose the wire: 6 mm², 15 A",
    ],
  ],
  [
    "a thruster's slow fuse at a large bank",
    BOAT,
    "partBreaking",
    [
      "Let the app choose the fuse: 1/0 AWG, 250 A",
      "Feed it from the bus: 1/0 AWG, 150 A",
    ],
  ],
  [
    "a fridge's 15 A behind a 10 A main fuse",
    planOf({
      system: { main: { lengthOneWayM: 1 } },
      loads: [{ amps: 7, makerFuseA: 15 }],
    }),
    "mainBelowBranch",
    [
      "Use a larger fuse (Main cable): 2.5 mm², 15 A",
      "Feed it straight from the battery: 4 mm², 15 A",
    ],
  ],
])(
  "%s is offered its fixes, each with its result",
  (_name, plan, code, buttons) => {
    expect(buttonsFor(plan, code)).toEqual(buttons);
  },
);

test("a main cable that a windlass overloads offers to feed it from the battery", () => {
  const plan = planOf({
    system: { main: { lengthOneWayM: 1 } },
    loads: [...Array(7).fill({ amps: 20 }), { name: "Windlass", amps: 83 }],
  });
  expect(buttonsFor(plan, "noSizeFits").slice(0, 2)).toEqual([
    "Split into 2 cables: 2 × 70 mm², 2 × 150 A",
    "Feed “Windlass” straight from the battery: 70 mm², 175 A",
  ]);
});

test("48 V is never told to raise the voltage, and a picked fuse takes its own blame", () => {
  const tooMuch = findingIn(
    alone({ amps: 400 }, { voltage: 48 }),
    "noSizeFits",
  );
  expect(findingTitle(words, tooMuch)).toBe(
    "Split the run into parallel cables",
  );
  const picked = findingIn(
    alone({ fuseComponentId: "blue-class-t-fuse-400-a" }),
    "noSizeFits",
  );
  expect(findingText(words, picked)).toMatch(/fuse you picked/);
});

const errorsOf = (findings) =>
  findings
    .filter(({ severity }) => severity === "error")
    .map(({ code }) => code);

/** Whether four of the thickest cables, with nothing picked, would do. A load's total drop asks that of its default limit. */
function fourCablesCarry(plan, { subject, code }) {
  const changes = { cables: 4, ownWire: null, wireComponentId: null };
  if (code === "criticalDrop" || code === "totalDrop")
    Object.assign(changes, { dropLimitPct: null, feed: "battery" });
  const { findings } = evaluate(
    withEdits(plan, [{ subject, changes }]),
    components,
  );
  return !findingsAbout(findings, subject).some(
    ({ code }) => code === "noSizeFits",
  );
}

test("on random plans every fix clears its finding and adds no error, and no problem is a dead end", () => {
  const applied = new Map();
  fc.assert(
    fc.property(fc.oneof(plans, plansWithComponents), (plan) => {
      const { findings } = evaluate(plan, components);
      for (const found of findings.filter(isAboutWiring)) {
        const fixes = fixesFor(plan, found, components);
        expect(fixes.length).toBeLessThanOrEqual(3);
        for (const fix of fixes) {
          expect(fix.plan).toEqual(withEdits(plan, fix.edits));
          const after = findingsAbout(
            evaluate(fix.plan, components).findings,
            found.subject,
          );
          expect(after.map(({ code }) => code)).not.toContain(found.code);
          expect(errorsOf(findingsAbout(findings, found.subject))).toEqual(
            expect.arrayContaining(errorsOf(after)),
          );
          applied.set(found.code, (applied.get(found.code) ?? 0) + 1);
        }
        const isDeadEnd =
          fixes.length === 0 &&
          found.severity !== "note" &&
          found.code !== "noStringFuse" &&
          fourCablesCarry(plan, found);
        expect(isDeadEnd && found).toBe(false);
      }
    }),
    { ...SEEDED, numRuns: 300, endOnFailure: true },
  );
  expect([...applied.keys()].sort()).toEqual([
    "blockCircuit",
    "criticalDrop",
    "dropExceeded",
    "dryWire",
    "fuseAboveMaker",
    "fuseTooSmall",
    "mainBelowBranch",
    "nearDropLimit",
    "noSizeFits",
    "partBreaking",
    "partVoltage",
    "totalDrop",
    "wireOverloaded",
  ]);
});
