import { fullPlan, oddPlan } from "testing/documentPlans";
import { KINDS, linesOf, requestFor } from "testing/documents";
import { BOAT, CABIN, VAN } from "testing/installations";
import { crowdedPlan, planOf } from "testing/plans";
import { wordsIn } from "testing/words";
import { LANGUAGES } from "utils/languages";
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
import { textOf } from "./shapes";
import { widthOf } from "./textStyles";
import { typeset } from "./typeset";

const pageTexts = (request, region = "DE") =>
  printPages(request, paperFor(region)).map(({ placed }) =>
    placed.map(({ strip }) => textOf(strip)).join("\n"),
  );

describe.each(KINDS)("the %s", (kind) => {
  const textFor = (fields) => linesOf(planOf(fields), kind).join("\n");

  test("says in words that a picked wire can overheat", () => {
    const loads = [
      { amps: 20, wireComponentId: "lapp-h07v-k-single-core-1-5-mm2" },
    ];
    expect(textFor({ loads })).toMatch(/Error · .* can overheat/);
  });

  test("warns under its title that entries may be missing", () => {
    const [, second] = linesOf(planOf({ system: { incomplete: true } }), kind);
    expect(second).toContain("Warning · Entries may be missing");
  });

  test("says what a recommended bank must deliver, and that bare cells need a BMS", () => {
    const loads = [{ amps: 100, lengthOneWayM: 1 }];
    expect(textFor({ loads })).toMatch(
      /Recommended: \d+ Ah · must deliver 100 A/,
    );
    const batteries = [
      { chemistry: "lifepo4", unitVoltage: 3.2, seriesCount: 4 },
    ];
    expect(textFor({ loads, batteries })).toContain("needs an external BMS");
  });

  test("says that mains wiring and the panels' own are not included", () => {
    expect(textFor({})).toMatch(/Mains wiring .* solar panels .* not included/);
  });

  test.each(LANGUAGES)(
    "in %s cuts no word, on paper or on the narrowest phone",
    (language) => {
      const words = wordsIn(language);
      const wordsAt = (request, width) =>
        new Set(
          compose(request, width).flatMap((strip) =>
            textOf(strip).split(/[\s\u200e]+/),
          ),
        );
      for (const plan of [VAN, BOAT, CABIN, oddPlan()]) {
        const request = requestFor(plan, kind, words);
        const whole = wordsAt(request, 4000);
        for (const width of [280, 352, 480, 540, 713])
          expect(
            [...wordsAt(request, width)].filter((word) => !whole.has(word)),
          ).toEqual([]);
      }
    },
  );

  describe.each([
    ["100 long names", crowdedPlan()],
    ["a full system", fullPlan()],
  ])("of %s", (_, plan) => {
    const request = requestFor(plan, kind, wordsIn("de"));

    test.each(["DE", "US"])(
      "stays above the foot of every page in %s, which has the disclaimer",
      (region) => {
        for (const { height, placed } of printPages(
          request,
          paperFor(region),
        )) {
          placed.forEach(({ y, strip }, index) =>
            expect(y + strip.height).toBeLessThanOrEqual(
              placed[index + 1]?.y ?? height,
            ),
          );
          expect(textOf(placed.at(-1).strip)).toContain(
            request.words.t("app.disclaimer"),
          );
        }
      },
    );

    test("is one picture within the phones' limits, with its smallest text 11 pixels high or more", () => {
      const { width, height, scale } = poster(request);
      expect(Math.max(width, height) * scale).toBeLessThanOrEqual(
        MAX_SIDE_PX + 0.001,
      );
      expect(width * height * scale ** 2).toBeLessThanOrEqual(MAX_AREA_PX + 1);
      expect(10 * scale).toBeGreaterThanOrEqual(11);
    });
  });
});

test("a bus that goes on in the next page or column says so on both sides", () => {
  const request = requestFor(planOf({ loads: Array(40).fill({ amps: 1 }) }));
  const [first, second] = pageTexts(request);
  expect(first).toContain("Continues on the next page: Bus");
  expect(second).toMatch(/^Continued: Bus/);
  expect(
    poster(request)
      .placed.map(({ strip }) => textOf(strip))
      .join("\n"),
  ).toContain("Continues in the next column: Bus\nContinued: Bus");
});

test("a parts list's head stands on each of its pages", () => {
  for (const page of pageTexts(requestFor(VAN, "parts")))
    expect(page).toContain("Item Specification Quantity Unit Component");
});

test("a bank of 20 rows shows every battery and its problems", () => {
  const text = pageTexts(requestFor(fullPlan())).join("\n");
  expect(text.match(/AGM \d+ V 1\d\d Ah/g)).toHaveLength(20);
  expect(text).toMatch(/AGM 6 V 119 Ah.*Error · /);
});

test("a word a little wider than its column is set smaller, and one wider than the page is broken between letters", () => {
  const set = (text, width) => typeset([["strong", text]], 0, 0, width).shapes;
  const word = "Navigationsbeleuchtung";
  expect(set(word, widthOf(word, "strong") * 0.755)).toMatchObject([
    { text: word, size: 9 },
  ]);
  const lines = set("e\u0301".repeat(60), 100).map(({ text }) => text);
  expect(lines.join("")).toHaveLength(120);
  for (const line of lines) expect(line).toMatch(/^(e\u0301)+$/);
});

test("figures after an Arabic name stay left to right, and a name cannot turn its line round", () => {
  const loads = ["غلاية", "\u202eKettle"].map((name) => ({
    name,
    kind: "appliance",
    powerW: 1500,
  }));
  expect(linesOf(planOf({ loads }))).toEqual(
    expect.arrayContaining([
      "\u200eغلاية\u200e ·\u200e 1500 W",
      "Kettle · 1500 W",
    ]),
  );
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
