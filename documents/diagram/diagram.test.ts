import fc from "fast-check";
import { findingHeadline, fuseRatingText, wireText } from "i18n";
import { problemsIn } from "sizing";
import { anyPlan, SEEDED } from "testing/arbitraries";
import { deepPlan, TRUCK } from "testing/documentPlans";
import { linesOf, requestFor } from "testing/documents";
import { BOAT, SURVEYED_BOAT, VAN } from "testing/installations";
import { planOf } from "testing/plans";
import { PAPER } from "utils/theme";
import { compose } from "../compose";
import { textOf } from "../shapes";
import { diagramOf } from "./diagram";

const inOrder = (...patterns) => new RegExp(patterns.join(".*"), "s");

test("the van runs from its string fuses over the bus to the block, with the supply's fuse at the starter battery", () => {
  expect(linesOf(VAN).join("\n")).toMatch(
    inOrder(
      "2 links between the batteries, each 2 × 95 mm²",
      "String fuses · 2 × 300 A",
      "Main fuse · 400 A",
      "1. Main cable · 120 mm² · 0.6 m Drop 0.4% · 105 °C",
      "2. Inverter/charger",
      "2 × 200 A 2 × 50 mm² · 1 m MEGA fuse · one on each cable",
      "80 A · on the inverter’s cable",
      "Charger: DC-DC",
      "35 mm² · 5 m Drop 2.9% 100 A MRBF fuse 4. Starter battery · 12 V",
      "Feeder fuse · 40 A",
      "Fuse block · ≥ 6 ways",
      "7. Fridge 45 W · up to 10.4 A 15 A 4 mm² · 4 m",
      "Induction hob · 1800 W",
    ),
  );
});

test("only the motors on their own feed have an isolator", () => {
  const isolated = linesOf(BOAT).filter((line) => line.includes("Isolator"));
  expect(isolated).toEqual([
    expect.stringMatching(inOrder("10. Windlass", "Isolator ≥ 100 A")),
    expect.stringMatching(inOrder("11. Thruster", "Isolator ≥ 250 A")),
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

test("the truck's panels hang from their controller, and its 12 V side from the converter", () => {
  expect(linesOf(TRUCK).join("\n")).toMatch(
    inOrder(
      "7. Charger: Solar MPPT",
      "Two-pole DC isolator · ≥ 36 A · ≥ 57 V DC 10 mm² · 5 m",
      "Combiner box String fuses · 3 × 15 A gPV fuse",
      "8. Solar panels 6 × 175 W",
      "57 V at .20 °C",
      "11. Feeder",
      "DC-DC converter · 24 V to 12 V · 30 A",
      "Living area · 12 V",
      "14. USB sockets 100 W · 12 V · 8.33 A",
      "from the converter",
    ),
  );
});

test("the surveyed bilge pump is drawn with no fuse and its problem in red, and the radio as it is", () => {
  const strips = compose(requestFor(SURVEYED_BOAT), 4000);
  const [pump, radio] = ["Bilge pump", "Radio"].map((name) =>
    strips.find((each) => textOf(each).includes(name)),
  );
  const fusesIn = ({ shapes }) =>
    shapes.filter(({ kind, radius }) => kind === "rect" && radius === 1);
  const redIn = ({ shapes }) =>
    shapes.filter(({ color }) => color === PAPER.alert);
  expect(textOf(pump)).toMatch(/No fuse 14 AWG · 2.4 m .* To buy: 5 A/);
  expect([fusesIn(pump).length, fusesIn(radio).length]).toEqual([0, 1]);
  expect(redIn(pump).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(["path", "rect", "text"]),
  );
  expect(redIn(radio)).toEqual([]);
});

test.each([1, 2])(
  "twelve nested blocks, %d at each step, leave half of the narrowest phone for their labels",
  (width) => {
    const labels = compose(requestFor(deepPlan(width)), 280)
      .flatMap(({ shapes }) => shapes)
      .filter(({ text }) => text?.startsWith("Feeder fuse"));
    expect(labels).toHaveLength(12);
    expect(Math.max(...labels.map(({ x }) => x))).toBeLessThanOrEqual(140);
  },
);

const runsOf = (node) => [
  node.run,
  ...(node.branches?.flatMap(runsOf) ??
    node.behind.flatMap(({ run }) => run ?? [])),
];
const occurrences = (text, part) => text.split(part).length - 1;

test("over random trees, it shows each run in the Loads tab's order with its sizes, and each problem once", () => {
  fc.assert(
    fc.property(anyPlan, (plan) => {
      const request = requestFor(plan);
      const { words, evaluation } = request;
      const circuits = evaluation.runs.flatMap(({ circuit }) => circuit ?? []);
      expect(diagramOf(request).branches.flatMap(runsOf)).toMatchObject(
        circuits.map((circuit) => ({
          fuse:
            circuit.run.needsFuse && circuit.run.ownFuseA === 0
              ? "No fuse"
              : fuseRatingText(words, circuit),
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
