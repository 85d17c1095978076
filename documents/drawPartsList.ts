import { DASH, facts, type Words } from "i18n";
import { PAPER } from "utils/theme";
import type { PartRow } from "./partsList";
import { block, path, type Block } from "./shapes";
import { typeset, widthOf, type Style, type Typeset } from "./typeset";

const FIVE_COLUMNS_FROM = 480;
const GAP = 8;
const PADDING = 6;

type Cells = Record<keyof PartRow, string>;

/** Five columns where there is room. On a phone the specification and the component stand under the item. */
export function drawPartsList(
  { t }: Words,
  rows: readonly PartRow[],
  width: number,
): { head: Block; rows: Block[] } {
  const headings: Cells = {
    item: t("documents.column.item"),
    spec: t("documents.column.spec"),
    quantity: t("documents.column.quantity"),
    unit: t("documents.column.unit"),
    component: t("documents.column.component"),
  };
  const quantityWidth = Math.max(
    widthOf(headings.quantity, "label"),
    widthOf("000000", "strong"),
  );
  const unitWidth = Math.max(
    widthOf(headings.unit, "label"),
    widthOf(t("documents.pieces"), "plain"),
  );
  const isWide = width >= FIVE_COLUMNS_FROM;
  const componentWidth = width * 0.21;
  const itemWidth = width * 0.2;
  const unitX = width - unitWidth - (isWide ? componentWidth + GAP : 0);
  const textWidth = unitX - quantityWidth - 2 * GAP;

  function draw(cells: Cells, styleOf: (style: Style) => Style): Block {
    const column = (
      key: keyof Cells,
      style: Style,
      x: number,
      room: number,
      anchor?: "end",
    ): Typeset =>
      typeset([[styleOf(style), cells[key]]], x, PADDING, room, anchor);
    const amount = [
      column("quantity", "strong", unitX - GAP, quantityWidth + 1, "end"),
      column("unit", "plain", unitX, unitWidth + 1),
    ];
    const item = column("item", "strong", 0, isWide ? itemWidth : textWidth);
    const columns = isWide
      ? [
          item,
          column("spec", "plain", itemWidth + GAP, textWidth - itemWidth - GAP),
          ...amount,
          column("component", "detail", width - componentWidth, componentWidth),
        ]
      : [
          item,
          ...amount,
          typeset(
            [
              [styleOf("plain"), cells.spec],
              [styleOf("detail"), cells.component],
            ],
            0,
            item.bottom,
            width,
          ),
        ];
    const bottom = Math.max(...columns.map((cell) => cell.bottom)) + PADDING;
    return block(bottom + 1, [
      ...columns.flatMap((cell) => cell.shapes),
      path(`M0 ${bottom}H${width}`, PAPER.rule),
    ]);
  }

  return {
    head: draw(
      isWide
        ? headings
        : {
            ...headings,
            item: facts(headings.item, headings.spec, headings.component),
            spec: "",
            component: "",
          },
      () => "label",
    ),
    rows: rows.map((row) =>
      draw(
        { ...row, quantity: String(row.quantity ?? DASH) },
        (style) => style,
      ),
    ),
  };
}
