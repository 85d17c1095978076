import { nest, unnest, type Nested } from "components/form/nested";
import type { Words } from "i18n";
import { cableFieldsOf, cableRules } from "screens/cable/cableForm";
import type { RowKind } from "screens/editing/rowKind";
import { RULES } from "screens/editing/rules";
import {
  advisedOutputA,
  CONVERTER_IDLE_W,
  feedOfBlock,
  feedOfLoad,
  nodeAt,
  nodesBelow,
  RANGES,
  withBlock,
  withoutBlock,
  type Block,
  type Converter,
  type Plan,
} from "sizing";
import { freeName } from "utils/names";

export const BLOCK_KINDS = ["block", "converter"] as const;

type OwnValues = Omit<Block, "converter"> & {
  kind: (typeof BLOCK_KINDS)[number];
};

/** Both kinds have a converter in the form, so that what was typed outlasts a change of kind and back. */
export type BlockValues = OwnValues & Nested<"converter", Converter>;

const NO_CONVERTER: Converter = {
  outputV: 12,
  outputA: 0,
  idleW: CONVERTER_IDLE_W,
};

/** No converter can feed an inverter, so such a block neither becomes one nor goes behind one. */
export function feedsInverter(plan: Plan, blockId: string): boolean {
  const node = nodeAt(plan, blockId);
  return (node ? nodesBelow(node) : []).some(
    (each) => each.kind === "load" && each.cable.kind === "inverter",
  );
}

function rowOf(values: BlockValues): Block {
  const [converter, { kind, name, ...own }] = unnest<Converter, OwnValues>(
    "converter",
    values,
  );
  return {
    ...own,
    name: name.trim(),
    converter: kind === "converter" ? converter : null,
  };
}

export function blockKindIn({ t }: Words): RowKind<Block, BlockValues> {
  return {
    find: ({ system }, id) => system.blocks.find((block) => block.id === id),
    put: withBlock,
    without: withoutBlock,
    fieldsOf: cableFieldsOf,
    rowOf,

    valuesOf: ({ converter, ...own }) => ({
      ...own,
      kind: converter ? "converter" : "block",
      ...nest("converter", converter ?? NO_CONVERTER),
    }),

    rulesOf: ({ kind }, plan) => ({
      ...cableRules(plan),
      ...(kind === "converter" && {
        "converter.outputA": RULES.amps,
        "converter.idleW": { range: RANGES.idleW, unit: "W" },
      }),
    }),

    feedOf(plan, block) {
      const feed = feedOfBlock(plan, block);
      const suitsInverter =
        feedOfLoad(plan, { feed, kind: "inverter" }) === feed;
      return suitsInverter || !feedsInverter(plan, block.id) ? feed : "bus";
    },

    startsOf(values, plan, stored) {
      const isConverter = values.kind === "converter";
      const key = isConverter ? "blockEditor.converter" : "blockEditor";
      const node =
        isConverter &&
        stored?.kind !== "converter" &&
        nodeAt(withBlock(plan, rowOf(values)), values.id);
      return {
        ...(!stored && {
          name: freeName(plan.system.blocks, (number) =>
            t(`${key}.defaultName`, { number }),
          ),
        }),
        ...(node && { "converter.outputA": advisedOutputA(node) }),
      };
    },
  };
}
