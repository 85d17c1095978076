import fc from "fast-check";
import { findingHeadline, surroundingsText } from "i18n";
import { problemsIn, sum } from "sizing";
import { anyPlan, SEEDED, trees } from "testing/arbitraries";
import { TRUCK } from "testing/documentPlans";
import { requestFor } from "testing/documents";
import { SURVEYED_BOAT } from "testing/installations";
import { wordsIn } from "testing/words";
import { LANGUAGES } from "utils/languages";
import { compose } from "../compose";
import { materialsFor } from "../source";
import { textOf } from "../shapes";
import { drawCableList } from "./cableList";
import { partsListOf } from "./partsList";

const WORDS = LANGUAGES.map(wordsIn);

/** The shapes of each row, which ends with a rule. */
const stripsOf = (request) =>
  drawCableList(request, 4000)
    .slice(1, -1)
    .reduce((rows, { shapes }) => {
      const goesOn = rows.at(-1)?.shapes.every(({ kind }) => kind !== "path");
      if (goesOn) rows.at(-1).shapes.push(...shapes);
      else rows.push({ shapes: [...shapes] });
      return rows;
    }, []);
const cellsOf = (request) =>
  stripsOf(request).map(({ shapes }) =>
    shapes.flatMap(({ text }) => text ?? []),
  );
const hasBox = ({ shapes }) => shapes.some(({ kind }) => kind === "rect");

test("the truck's cables each run from the end that has the fuse", () => {
  const rows = cellsOf(requestFor(TRUCK)).map((cells) => cells.join(" | "));
  expect([0, 2, 7, 9, 11].map((index) => rows[index])).toEqual([
    "1 | Battery | Bus | 50 mm² | Open air | 0.8 m | 200 A · Class T fuse",
    "3 | Fuse block at the bus | Fridge | 1.5 mm² | 4 m | 7.5 A · Blade fuse",
    "8 | Solar panels | Solar MPPT | 10 mm² · Solar cable | 5 m | String fuses · 3 × 15 A · gPV fuse",
    "10 | Starter battery | DC-DC | 16 mm² | 5 m | 60 A · MRBF fuse",
    "12 | Converter | Living area · 12 V | 4 mm² | 1 m | 20 A · Blade fuse",
  ]);
});

test("on the surveyed boat a row says what stays, and only the sound radio has no box to tick", () => {
  const strips = stripsOf(requestFor(SURVEYED_BOAT));
  expect(textOf(strips[1])).toBe(
    "2 Bus Cabin lights 14 AWG (stays) 3 m 5 A · Blade fuse (replaces 30 A) This fixes: The fuse is too large for this wire",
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

test("each row says what its size rests on: a missing length, its routing, another voltage and any problem", () => {
  fc.assert(
    fc.property(anyPlan, (plan) => {
      const request = requestFor(plan);
      const { words } = request;
      const rows = cellsOf(request);
      for (const { node, circuit } of materialsFor(request).cables) {
        const cells = rows.find(([number]) => Number(number) === node.number);
        const text = cells.join(" | ");
        expect(cells.includes("Missing")).toBe(
          circuit.run.lengthOneWayM === null,
        );
        expect(/at least .*the wire may get thicker/.test(text)).toBe(
          Boolean(circuit.chosenSize && circuit.isLeast),
        );
        expect(/ · \d+ V/.test(`${cells[1]} ${cells[2]}`)).toBe(
          node.voltage !== plan.system.voltage,
        );
        expect(text).toContain(surroundingsText(words, circuit.run));
        for (const found of problemsIn(circuit.findings))
          expect(text).toContain(findingHeadline(words, found));
      }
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
        ([, , , size, ...rest]) =>
          2.2 *
          (/(\d) × /.exec(size)?.[1] ?? 1) *
          figureIn(rest.find((text) => /^[\d.,]+\s(m|ft)$/.test(text)) ?? ""),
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
