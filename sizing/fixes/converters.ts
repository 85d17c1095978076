import { unusedId, type PlanEdit } from "sizing/bank/edits";
import { withEdits, type CableEdit } from "sizing/model/cables";
import { BLOCK_DEFAULTS, CONVERTER_IDLE_W } from "sizing/model/defaults";
import { MAX_BLOCKS, RANGES } from "sizing/model/limits";
import type { Block, Plan, Voltage } from "sizing/model/records";
import { suitsBlock } from "sizing/model/starts";
import { lengthGainedM } from "sizing/network/moving";
import {
  isSwitched,
  networkOf,
  nodeAt,
  nodeOf,
  voltageAt,
  type NetworkNode,
} from "sizing/network/network";
import { advisedOutputA } from "sizing/wiring/equipmentChecks";
import { isCritical } from "sizing/wiring/needs";

/** For a new converter and its fuse block. */
export interface ConverterNames {
  converter: string;
  block: string;
}

/** Blocks to add, and what changes on the records that are there. */
export interface Rewiring {
  blocks: readonly Block[];
  edits: readonly CableEdit[];
}

export type NodeOf<Kind> = Extract<NetworkNode, { kind: Kind }>;

/** It gives the same plan when it is repeated, as a draft does. */
export function withRewiring(plan: Plan, { blocks, edits }: Rewiring): Plan {
  const { system } = plan;
  const added = blocks.filter(
    ({ id }) => !system.blocks.some((block) => block.id === id),
  );
  return withEdits(
    added.length > 0
      ? { ...plan, system: { ...system, blocks: [...system.blocks, ...added] } }
      : plan,
    edits,
  );
}

/** The converters of a voltage and the blocks behind them, the best for this load first. */
function placesFor(
  plan: Plan,
  load: NodeOf<"load">,
  voltage: Voltage,
): Block[] {
  const wantsBlock = suitsBlock(load.cable, voltage);
  const places = networkOf(plan).nodes.flatMap((node) => {
    if (node.kind !== "block" || voltageAt(plan, node.cable.id) !== voltage)
      return [];
    const { converter } = node.cable;
    const changesSide = isSwitched(node) !== isSwitched(load);
    const suits =
      (converter || (wantsBlock && node.converters.length > 0)) &&
      !(changesSide && isSwitched(node) && isCritical(load));
    const rank = (changesSide ? 2 : 0) + (converter ? 1 : 0);
    return suits ? { block: node.cable, rank } : [];
  });
  return places.sort((a, b) => a.rank - b.rank).map(({ block }) => block);
}

/** On the load's side of the battery switch, and as far out as the block that the load leaves. */
function newPlaces(
  plan: Plan,
  load: NodeOf<"load">,
  voltage: Voltage,
  names: ConverterNames,
): Block[] {
  const { id: systemId, blocks } = plan.system;
  const feed = isSwitched(load) ? "bus" : "battery";
  const converter: Block = {
    ...BLOCK_DEFAULTS,
    id: unusedId(systemId, "converter", blocks),
    name: names.converter,
    feed,
    lengthOneWayM:
      Math.min(RANGES.lengthM.max, lengthGainedM(plan, load.feed, feed)) ||
      null,
    converter: { outputV: voltage, outputA: 0, idleW: CONVERTER_IDLE_W },
  };
  const block: Block = {
    ...BLOCK_DEFAULTS,
    id: unusedId(systemId, "block", blocks),
    name: names.block,
    feed: converter.id,
  };
  return (
    suitsBlock(load.cable, voltage) ? [converter, block] : [converter]
  ).slice(0, Math.max(0, MAX_BLOCKS - blocks.length));
}

function withOutput(plan: Plan, block: Block): Block {
  const node = nodeAt(plan, block.id);
  if (!node || !block.converter) return block;
  const outputA = advisedOutputA(node);
  return { ...block, converter: { ...block.converter, outputA } };
}

/** Hangs loads on a converter of this voltage: one that is there, else a new one with its fuse block. */
export function converterFor(
  plan: Plan,
  loadIds: readonly string[],
  voltage: Voltage,
  names: ConverterNames,
): Rewiring {
  const loads = loadIds
    .map((id) => nodeOf(plan, { kind: "load", id }))
    .filter(
      (node): node is NodeOf<"load"> =>
        node?.kind === "load" && node.cable.kind !== "inverter",
    )
    // A converter that is added at the battery must not draw the others off the switch.
    .sort((a, b) => Number(isSwitched(b)) - Number(isSwitched(a)));
  const blocks: Block[] = [];
  const edits: CableEdit[] = [];
  for (const load of loads) {
    const current = withRewiring(plan, { blocks, edits: [] });
    const [known] = placesFor(current, load, voltage);
    const added = known ? [] : newPlaces(current, load, voltage, names);
    const feed = (known ?? added.at(-1))?.id;
    blocks.push(...added);
    if (feed)
      edits.push({
        subject: load.subject,
        changes: { feed, madeForV: voltage },
      });
  }
  const wired = withRewiring(plan, { blocks, edits });
  return { blocks: blocks.map((block) => withOutput(wired, block)), edits };
}

/** `converterFor` as an edit. Null where no load can move: an inverter, or a system with no room for a block. */
export function withConverterFor(
  ...asked: Parameters<typeof converterFor>
): PlanEdit | null {
  const rewiring = converterFor(...asked);
  return rewiring.edits.length > 0
    ? (plan) => withRewiring(plan, rewiring)
    : null;
}
