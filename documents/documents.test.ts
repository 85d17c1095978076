import { findingText } from "i18n";
import { fullPlan, oddPlan, REFITTED_BOAT, TRUCK } from "testing/documentPlans";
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

  test("says what it leaves out, and the panels only where they are not entered", () => {
    const textWith = (array) =>
      textFor({ chargers: [{ type: "solar", array }] });
    expect(textWith(null)).toMatch(
      /Not included: a shunt, the bond to the chassis or hull, and mains wiring/,
    );
    expect(textWith(null)).toContain(
      "The panels of “Solar MPPT” and their cable are not included",
    );
    expect(textWith({})).not.toContain("The panels of");
  });

  test("prints the note on a 50 A fuse on a blade block once, and not the one on a drop near its limit", () => {
    const plan = planOf({
      system: { blocks: [{}] },
      loads: [
        { amps: 40, feed: "s-k0", lengthOneWayM: 1 },
        { lengthOneWayM: 6.2 },
      ],
    });
    const { evaluation, words } = requestFor(plan);
    const times = (code) =>
      linesOf(plan, kind).filter((line) =>
        line.includes(
          findingText(
            words,
            evaluation.findings.find((found) => found.code === code),
          ),
        ),
      ).length;
    expect([times("blockCircuit"), times("nearDropLimit")]).toEqual([1, 0]);
  });

  test("never has a page that holds only keys and assumptions", () => {
    for (let count = 1; count <= 40; count++) {
      const loads = Array.from({ length: count }, (_, index) => ({
        amps: 0.5 + index / 8,
      }));
      expect(pageTexts(requestFor(planOf({ loads }), kind)).at(-1)).toMatch(
        /Load \d/,
      );
    }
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
      for (const plan of [VAN, BOAT, CABIN, TRUCK, REFITTED_BOAT, oddPlan()]) {
        const request = requestFor(plan, kind, words);
        const whole = wordsAt(request, 4000);
        for (const width of kind === "report"
          ? [713, 736]
          : [280, 352, 480, 540, 713])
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

    if (kind === "report") return;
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

test("a table's head stands on each of its pages, with a Component column only where there is a product", () => {
  const pages = pageTexts(requestFor(VAN, "parts"));
  expect(pages.slice(0, 2).join()).toMatch(
    /Item Specification Quantity Unit\n.*,Item Specification Quantity Unit\n/s,
  );
  const loads = [{ fuseComponentId: "blue-class-t-fuse-150-a" }];
  expect(linesOf(planOf({ loads }), "parts")).toContain(
    "Item Specification Quantity Unit Component",
  );
});

test.each([
  ["en", "GB", "6 January 2027"],
  ["en", "US", "January 6, 2027"],
  ["en", null, "January 6, 2027"],
  ["de", "US", "6. Januar 2027"],
])(
  "in %s on a device set to %s the date reads %s",
  (language, region, date) => {
    const request = { ...requestFor(VAN, "parts", wordsIn(language)), region };
    expect(textOf(compose(request, 4000)[0])).toContain(date);
  },
);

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
    requestFor(planOf({ system: { name, note: name }, loads: [{ name }] })),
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
