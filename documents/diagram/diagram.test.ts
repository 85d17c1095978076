import fc from "fast-check";
import { findingHeadline, fuseRatingText, wireText } from "i18n";
import { problemsIn } from "sizing";
import { plans, plansWithComponents, SEEDED } from "testing/arbitraries";
import { linesOf, requestFor } from "testing/documents";
import { BOAT, VAN } from "testing/installations";
import { planOf } from "testing/plans";
import { diagramOf } from "./diagram";

const inOrder = (...patterns) => new RegExp(patterns.join(".*"), "s");

test("the van runs from its string fuses over the bus to the block, with the supply's fuse at the starter battery", () => {
  expect(linesOf(VAN).join("\n")).toMatch(
    inOrder(
      "2 links between the batteries, each 2 × 95 mm²",
      "String fuses · 2 × 300 A",
      "Main fuse · 400 A",
      "Main cable · 120 mm² · 0.6 m Drop 0.4% · 105 °C",
      "1. Inverter/charger",
      "2 × 200 A 2 × 50 mm² · 1 m MEGA fuse · one on each cable",
      "80 A · on the inverter’s cable",
      "Charger: DC-DC",
      "35 mm² · 5 m Drop 2.9% 100 A MRBF fuse Starter battery · 12 V",
      "Feeder fuse · 40 A",
      "Fuse block · ≥ 6 ways",
      "2. Fridge 45 W · up to 10.4 A 15 A 4 mm² · 4 m",
      "Induction hob · 1800 W",
    ),
  );
});

test("only the motors on their own feed have an isolator", () => {
  const isolated = linesOf(BOAT).filter((line) => line.includes("Isolator"));
  expect(isolated).toEqual([
    expect.stringMatching(inOrder("8. Windlass", "Isolator ≥ 100 A")),
    expect.stringMatching(inOrder("9. Thruster", "Isolator ≥ 250 A")),
  ]);
  expect(linesOf(planOf({ loads: [{ kind: "motor" }] })).join()).not.toContain(
    "Isolator",
  );
});

test("a cable with no length is at least its size, and an empty block has no wire", () => {
  const lines = linesOf(planOf({ system: { blocks: [{}] }, loads: [{}] }));
  expect(lines.join()).toContain("Main cable · at least 2.5 mm²");
  expect(lines).toContain("Block 1 · Nothing on it yet");
});

const runsOf = (node) => [
  node.run,
  ...(node.branches?.flatMap(runsOf) ??
    node.behind.flatMap(({ run }) => run ?? [])),
];
const occurrences = (text, part) => text.split(part).length - 1;

test("over random trees, it shows each run in the Loads tab's order with its sizes, and each problem once", () => {
  fc.assert(
    fc.property(fc.oneof(plans, plansWithComponents), (plan) => {
      const request = requestFor(plan);
      const { words, evaluation } = request;
      const circuits = evaluation.runs.flatMap(({ circuit }) => circuit ?? []);
      expect(diagramOf(request).branches.flatMap(runsOf)).toMatchObject(
        circuits.map((circuit) => ({
          fuse: fuseRatingText(words, circuit),
          gauge: circuit.chosenSize ? wireText(words, circuit) : "",
          hasProblem: circuit.status !== "ok",
        })),
      );

      const text = linesOf(plan).join("\n");
      const headlines = problemsIn(evaluation.findings).map((found) =>
        findingHeadline(words, found),
      );
      expect(occurrences(text, /(?:Error|Warning) · /)).toBe(headlines.length);
      for (const headline of headlines) expect(text).toContain(headline);
    }),
    { ...SEEDED, numRuns: 200 },
  );
});
