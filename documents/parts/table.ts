import { widthOf } from "../textStyles";
import {
  leastWidthOf,
  typeset,
  type Paragraph,
  type Typeset,
} from "../typeset";

const GAP = 10;
const FIVE_COLUMNS_FROM = 480;
const LEAST_SPEC_SHARE = 0.3;
/** What these columns take of the width when their content could use more. */
const ITEM_SHARE = 0.17;
const COMPONENT_SHARE = 0.24;

type Column = "item" | "spec" | "quantity" | "unit" | "component";
export type Cells = Record<Column, Paragraph[]>;

export interface Table {
  /** Where a line under a row starts. */
  indent: number;
  setRow(cells: Cells, top: number): Typeset;
}

function together(columns: readonly Typeset[]): Typeset {
  return {
    shapes: columns.flatMap(({ shapes }) => shapes),
    bottom: Math.max(...columns.map(({ bottom }) => bottom)),
  };
}

/** Five columns, each at least as wide as its longest word. Without room for that, the specification and the component stand under the item. */
export function tableFor(rows: readonly Cells[], width: number): Table {
  const textsOf = (column: Column): Paragraph[] =>
    rows.flatMap((row) => row[column]);
  const least = (column: Column): number => leastWidthOf(textsOf(column));
  const fitted = (column: Column, share: number): number => {
    const whole = textsOf(column).map(([style, text]) => widthOf(text, style));
    return Math.max(
      least(column),
      Math.ceil(Math.min(Math.max(...whole), share * width)),
    );
  };

  const quantity = least("quantity");
  const unit = least("unit");
  const amountWidth = quantity + GAP + unit;
  const setAmount = (cells: Cells, x: number, top: number): Typeset[] => [
    typeset(cells.quantity, x + quantity, top, quantity, "end"),
    typeset(cells.unit, x + quantity + GAP, top, unit),
  ];

  const item = fitted("item", ITEM_SHARE);
  const component = fitted("component", COMPONENT_SHARE);
  const spec = width - item - amountWidth - component - 3 * GAP;
  if (
    width >= FIVE_COLUMNS_FROM &&
    spec >= Math.max(least("spec"), LEAST_SPEC_SHARE * width)
  )
    return {
      indent: item + GAP,
      setRow: (cells, top) =>
        together([
          typeset(cells.item, 0, top, item),
          typeset(cells.spec, item + GAP, top, spec),
          ...setAmount(cells, item + spec + 2 * GAP, top),
          typeset(cells.component, width - component, top, component),
        ]),
    };

  return {
    indent: 0,
    setRow(cells, top) {
      const first = together([
        typeset(cells.item, 0, top, width - amountWidth - GAP),
        ...setAmount(cells, width - amountWidth, top),
      ]);
      const rest = [...cells.spec, ...cells.component];
      return together([first, typeset(rest, 0, first.bottom, width)]);
    },
  };
}
