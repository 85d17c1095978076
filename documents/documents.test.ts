import fc from "fast-check";
import { components } from "catalog";
import { evaluate } from "sizing";
import { plans, plansWithComponents, SEEDED } from "testing/arbitraries";
import { crowdedPlan, planOf } from "testing/plans";
import { wordsIn } from "testing/words";
import { compose } from "./compose";
import { fileNameOf } from "./export/fileName";
import { htmlOf } from "./markup";
import {
  MAX_AREA_PX,
  MAX_SIDE_PX,
  paperFor,
  poster,
  printPages,
} from "./pages";
import { partsListOf } from "./partsList";

const words = wordsIn("en");
const requestFor = (plan, kind = "diagram") => ({
  kind,
  plan,
  evaluation: evaluate(plan, components),
  words,
  date: new Date(2027, 0, 6),
});
const rowsOf = (plan) => partsListOf(words, plan, evaluate(plan, components));
const linesOf = (fields) =>
  rowsOf(planOf(fields)).map(({ item, spec, quantity, unit, component }) =>
    [item, spec, quantity, unit, component].join(" | "),
  );
const textOf = (plan, kind) =>
  compose(requestFor(plan, kind), 2000)
    .blocks.map((block) => block.text)
    .join("\n");

test.each([
  ["m", [10, 15], 55],
  ["m", [0.1, 0.1, 0.1], 1],
  ["ft", [3.048, 4.572], 55],
])("in %s, runs of %j m need %d of wire", (lengthUnit, lengths, quantity) => {
  const loads = lengths.map((lengthOneWayM) => ({ amps: 0.1, lengthOneWayM }));
  expect(rowsOf(planOf({ system: { lengthUnit }, loads }))[0]).toMatchObject({
    item: "Wire",
    quantity,
    unit: lengthUnit,
  });
});

test("a small system lists everything it needs", () => {
  const fields = {
    system: { voltage: 24, main: { lengthOneWayM: 1 } },
    loads: [
      {},
      {},
      {
        amps: 3,
        fuseComponentId: "blue-a-series-toggle-breaker-single-pole-15-a",
      },
    ],
    batteries: [
      {
        unitAh: 110,
        seriesCount: 2,
        parallelCount: 2,
        componentId: "victron-agm-deep-cycle-12-v-110-ah",
      },
    ],
    chargers: [{ outputA: 16 }],
  };
  expect(linesOf(fields)).toEqual([
    "Wire | 2.5 mm² · 70 °C | 33 | m | ",
    "Main cable | 6 mm² · 70 °C | 3 | m | ",
    "Wire · Shore / AC | 4 mm² · 70 °C · no length given, drop not checked |  | m | ",
    "Fuse | 15 A · Blade (ATO) · ≥ 32 V DC · or a 15 A breaker to the same spec | 2 | pcs | ",
    "Breaker | 15 A · 65 V DC | 1 | pcs | Blue Sea Systems A-Series toggle breaker, single pole 15 A",
    "Fuse | 20 A · ≥ 32 V DC · interrupts ≥ 5 kA · or a 20 A breaker to the same spec | 1 | pcs | ",
    "Fuse | 30 A · MRBF · ≥ 32 V DC · interrupts ≥ 5 kA · or a 30 A breaker to the same spec | 1 | pcs | ",
    "Fuse holder | ≥ 15 A · Blade (ATO) · ≥ 32 V DC | 2 | pcs | ",
    "Fuse holder | ≥ 20 A · ≥ 32 V DC · interrupts ≥ 5 kA | 1 | pcs | ",
    "Fuse holder | ≥ 30 A · MRBF · ≥ 32 V DC · interrupts ≥ 5 kA | 1 | pcs | ",
    "Bus bar | ≥ 30 A · ≥ 32 V DC · positive and negative | 2 | pcs | ",
    "Battery switch | ≥ 30 A · ≥ 32 V DC | 1 | pcs | ",
    "Battery | AGM 12 V 110 Ah · 2 in series × 2 in parallel | 4 | pcs | Victron Energy AGM Deep Cycle 12 V 110 Ah",
    "Charger | Shore / AC · 16 A · 24 V | 1 | pcs | ",
  ]);
});

test("every run has its fuse or breaker in the list, or a row saying that it is not sized", () => {
  fc.assert(
    fc.property(fc.oneof(plans, plansWithComponents), (plan) => {
      const { circuits, main, chargerLeads } = evaluate(plan, components);
      const counts = rowsOf(plan).map(({ item, spec, quantity }) =>
        ["Fuse", "Breaker"].includes(item)
          ? quantity
          : Number(spec.startsWith("Not sized")),
      );
      expect(counts.reduce((a, b) => a + b, 0)).toBe(
        Object.keys({ ...circuits, ...chargerLeads }).length +
          Number(main !== null),
      );
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test("the diagram runs from the bank over own feeds and chargers to the main fuse, the bus and its loads", () => {
  const plan = planOf({
    loads: [{ name: "Lamp" }, { name: "Winch", feed: "battery" }],
    chargers: [{}],
  });
  expect(textOf(plan)).toMatch(
    /Battery bank.*1\. Winch.*Charger: Shore.*Main fuse · 15 A.*Main cable · 2\.5 mm² Drop not checked.*Bus.*2\. Lamp/s,
  );
});

test.each(["diagram", "parts"])(
  "the %s says in words that a picked wire can overheat",
  (kind) => {
    const plan = planOf({
      loads: [{ amps: 20, wireComponentId: "lapp-h07v-k-single-core-1-5-mm2" }],
    });
    expect(textOf(plan, kind)).toContain(
      "Error · The picked wire can overheat",
    );
  },
);

describe.each(["diagram", "parts"])("the %s of 100 loads", (kind) => {
  const request = { ...requestFor(crowdedPlan(), kind), words: wordsIn("de") };

  test.each(["DE", "US"])("splits no row across pages in %s", (region) => {
    for (const { height, placed } of printPages(request, paperFor(region))) {
      placed.forEach(({ y, block }, index) =>
        expect(y + block.height).toBeLessThanOrEqual(
          placed[index + 1]?.y ?? height,
        ),
      );
    }
  });

  test("is one picture within the phones' limits, with its smallest text 12 pixels high or more", () => {
    const { width, height, scale } = poster(request);
    expect(Math.max(width, height) * scale).toBeLessThanOrEqual(
      MAX_SIDE_PX + 0.001,
    );
    expect(width * height * scale ** 2).toBeLessThanOrEqual(MAX_AREA_PX + 1);
    expect(10 * scale).toBeGreaterThanOrEqual(12);
  });
});

test("no name adds markup or a forbidden character to the HTML", () => {
  const name = '<b>&"</svg>\u0000\ud83d';
  const html = htmlOf(
    requestFor(planOf({ system: { name }, loads: [{ name }] })),
    paperFor(null),
  );
  expect(html).not.toMatch(/<b>|[\0\ud83d]/);
  expect(html.match(/<\/svg>/g)).toHaveLength(1);
});

test.each([
  ["../a/b", "a b - Wiring diagram.pdf"],
  ["Hütte am See (2)", "Hütte am See (2) - Wiring diagram.pdf"],
  ["100% #1?", "100 1 - Wiring diagram.pdf"],
  ["🚐", "Wiring diagram.pdf"],
  ["船".repeat(60), `${"船".repeat(40)} - Wiring diagram.pdf`],
])("%s is exported as %s", (name, fileName) => {
  expect(fileNameOf(requestFor(planOf({ system: { name } })), "pdf")).toBe(
    fileName,
  );
});

test("with a 35 A main fuse, the switch is rated for the 40 A breaker that may replace it", () => {
  expect(linesOf({ loads: [{ amps: 27 }] })).toContain(
    "Battery switch | ≥ 40 A · ≥ 32 V DC | 1 | pcs | ",
  );
});
