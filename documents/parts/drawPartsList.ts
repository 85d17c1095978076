import { DASH, facts, type Words } from "i18n";
import { PAPER } from "utils/theme";
import { path, strip, type Shape, type Strip } from "../shapes";
import { leastWidthOf, typeset, type Paragraph } from "../typeset";
import type { Part } from "./part";
import { tableFor, type Cells } from "./table";

const PADDING = 5;
/** A row for a hundred circuits would not fit on a page, so its names go on in further strips. */
const NAMES_A_STRIP = 12;

function cellsOf({ t }: Words, part: Part): Cells {
  const { item, spec, quantity, unit, component, hasProblem } = part;
  return {
    item: [["strong", item]],
    spec: [
      ["plain", spec],
      ["alert", hasProblem ? t("documents.seeProblems") : ""],
    ],
    quantity: [["strong", String(quantity ?? DASH)]],
    unit: [["plain", unit]],
    component: component.map((text) => ["detail", text]),
  };
}

function namesOf({ t }: Words, { usedFor }: Part): Paragraph[] {
  return Array.from(
    { length: Math.ceil(usedFor.length / NAMES_A_STRIP) },
    (_, index) => {
      const names = facts(
        ...usedFor.slice(index * NAMES_A_STRIP, (index + 1) * NAMES_A_STRIP),
      );
      return [
        "detail",
        index === 0 ? t("documents.usedFor", { names }) : names,
      ];
    },
  );
}

export function drawPartsList(
  words: Words,
  parts: readonly Part[],
  width: number,
): Strip[] {
  const title = (column: keyof Cells): string =>
    words.t(`documents.column.${column}`);
  const headings: Cells = {
    item: [["label", title("item")]],
    spec: [["label", title("spec")]],
    quantity: [["label", title("quantity")]],
    unit: [["label", title("unit")]],
    component: [["label", title("component")]],
  };
  const table = tableFor(
    [headings, ...parts.map((part) => cellsOf(words, part))],
    width,
  );

  function ruled(shapes: Shape[], bottom: number, color: string): Strip {
    const y = bottom + PADDING;
    return strip(y + 1, [...shapes, path(`M0 ${y}H${width}`, color)]);
  }

  function drawRow(part: Part): Strip[] {
    const row = table.setRow(cellsOf(words, part), PADDING);
    const names = namesOf(words, part);
    const x = leastWidthOf(names) <= width - table.indent ? table.indent : 0;
    const first = typeset(names.slice(0, 1), x, row.bottom, width - x);
    const pieces = [
      { ...first, shapes: [...row.shapes, ...first.shapes] },
      ...names.slice(1).map((more) => typeset([more], x, 0, width - x)),
    ];
    return pieces.map(({ shapes, bottom }, index) =>
      index === pieces.length - 1
        ? ruled(shapes, bottom, PAPER.rule)
        : { ...strip(bottom, shapes), keepWithNext: true },
    );
  }

  const { shapes, bottom } = table.setRow(
    table.indent > 0
      ? headings
      : {
          ...headings,
          item: [
            ["label", facts(title("item"), title("spec"), title("component"))],
          ],
          spec: [],
          component: [],
        },
    PADDING,
  );
  const head = ruled(shapes, bottom, PAPER.ink);
  return [
    { ...head, keepWithNext: true },
    ...parts.flatMap(drawRow).map((row) => ({
      ...row,
      seam: () => ({ closing: null, opening: head }),
    })),
  ];
}
