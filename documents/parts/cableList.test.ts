import fc from "fast-check";
import { sum } from "sizing";
import { anyPlan, SEEDED, trees } from "testing/arbitraries";
import { TRUCK } from "testing/documentPlans";
import { requestFor } from "testing/documents";
import { SURVEYED_BOAT } from "testing/installations";
import { wordsIn } from "testing/words";
import { LANGUAGES } from "utils/languages";
import { compose } from "../compose";
import { textOf } from "../shapes";
import { drawCableList } from "./cableList";
import { partsListOf } from "./partsList";

const WORDS = LANGUAGES.map(wordsIn);

/** Without the head and the key. */
const stripsOf = (request) => drawCableList(request, 4000).slice(1, -1);
const cellsOf = (request) =>
  stripsOf(request).map(({ shapes }) =>
    shapes.flatMap(({ text }) => text ?? []),
  );
const hasBox = ({ shapes }) => shapes.some(({ kind }) => kind === "rect");

test("the truck's cables each run from the end that has the fuse", () => {
  const rows = cellsOf(requestFor(TRUCK)).map((cells) => cells.join(" | "));
  expect([0, 7, 9, 11].map((index) => rows[index])).toEqual([
    "1 | Battery | Bus | 50 mm² | 0.8 m | 200 A · Class T fuse",
    "8 | Solar panels | Solar MPPT | 10 mm² · Solar cable | 5 m | No fuse",
    "10 | Starter battery | DC-DC | 16 mm² | 5 m | 60 A · MRBF fuse",
    "12 | Converter | Living area | 4 mm² | 1 m | 20 A · Blade fuse",
  ]);
});

test("on the surveyed boat a row says what stays, and only the sound radio has no box to tick", () => {
  const strips = stripsOf(requestFor(SURVEYED_BOAT));
  expect(textOf(strips[1])).toBe(
    "2 Bus Cabin lights 14 AWG (stays) 3 m 5 A · Blade fuse (replaces 30 A) This mends: The fuse is too large for this wire",
  );
  expect(strips.filter((each) => !hasBox(each)).map(textOf)).toEqual([
    "6 Bus Radio 14 AWG (stays) 2 m 5 A (stays)",
  ]);
});

test("in every language it has each run once, under the number that the diagram shows", () => {
  fc.assert(
    fc.property(anyPlan, fc.constantFrom(...WORDS), (plan, words) => {
      const request = requestFor(plan, "diagram", words);
      const numbers = request.evaluation.runs
        .filter(({ circuit }) => circuit)
        .map(({ node }) => node.number)
        .sort((a, b) => a - b);
      expect(cellsOf(request).map(([number]) => Number(number))).toEqual(
        numbers,
      );
      const drawn = compose(request, 4000)
        .flatMap(({ shapes }) => shapes)
        .flatMap(
          ({ text, bold }) => (bold && /^(\d+)\. /.exec(text)?.[1]) || [],
        );
      expect(drawn.map(Number).sort((a, b) => a - b)).toEqual(numbers);
    }),
    { ...SEEDED, numRuns: 200 },
  );
});

test("in every language its lengths add up to the wire totals", () => {
  const figureIn = (text) => parseFloat(text.replace(",", ".")) || 0;
  fc.assert(
    fc.property(trees, fc.constantFrom(...WORDS), (plan, words) => {
      const request = requestFor(plan, "parts", words);
      const rows = cellsOf(request).filter(([, , , size]) =>
        /mm²|AWG/.test(size),
      );
      const needed = sum(
        rows,
        ([, , , size, length]) =>
          2.2 * (/(\d) × /.exec(size)?.[1] ?? 1) * figureIn(length),
      );
      const totals = partsListOf(request).filter(
        ({ unit, quantity }) => unit === plan.system.lengthUnit && quantity,
      );
      const spare = sum(totals, ({ quantity }) => quantity) - needed;
      // A printed length is rounded, by 0.5% at most.
      expect(spare).toBeGreaterThanOrEqual(-0.01 * needed);
      expect(spare).toBeLessThanOrEqual(totals.length + 0.01 * needed);
    }),
    { ...SEEDED, numRuns: 200 },
  );
});
