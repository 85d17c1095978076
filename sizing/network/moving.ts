import { sum } from "sizing/arithmetic";
import { withEdits, type CableEdit } from "sizing/model/cables";
import { RANGES } from "sizing/model/limits";
import type { Block, Load, Plan, Voltage } from "sizing/model/records";
import {
  nodeAt,
  nodeOf,
  nodesAbove,
  nodesBelow,
  voltageAt,
  type NetworkNode,
} from "./network";

/** How much longer a run gets on another feed. Towards the battery it must also cover the cables that it leaves. */
export function lengthGainedM(plan: Plan, from: string, to: string): number {
  const [was, target] = [nodeAt(plan, from), nodeAt(plan, to)];
  const way = was ? [was, ...nodesAbove(was)] : [];
  if (to !== "battery" && to !== "bus" && !(target && way.includes(target)))
    return 0;
  const left =
    target && way.includes(target) ? way.slice(0, way.indexOf(target)) : way;
  return sum(left, ({ cable }) => cable.lengthOneWayM ?? 0);
}

/** A length that was given on one feed, on another. */
export function lengthOnFeed(
  plan: Plan,
  { feed, lengthOneWayM }: Pick<Load, "feed" | "lengthOneWayM">,
  to: string,
): number | null {
  return (
    lengthOneWayM &&
    Math.min(RANGES.lengthM.max, lengthOneWayM + lengthGainedM(plan, feed, to))
  );
}

/** Loads that leave their converter stay made for its voltage, so that another one is flagged. */
function voltagesKept(node: NetworkNode, newV: Voltage): CableEdit[] {
  if (node.converters.length === 0 || newV === node.voltage) return [];
  return [node, ...nodesBelow(node)]
    .filter((each) => each.kind === "load" && each.cable.madeForV === null)
    .map(({ subject, voltage }) => ({
      subject,
      changes: { madeForV: voltage },
    }));
}

/** Hangs a load, a block or a charger on another feed. The first edit is the run's own. */
export function moveEdits(
  plan: Plan,
  node: NetworkNode,
  feed: string,
): [CableEdit, ...CableEdit[]] {
  const { lengthOneWayM } = node.cable;
  const movedM = lengthOnFeed(plan, { feed: node.feed, lengthOneWayM }, feed);
  const longer = movedM !== lengthOneWayM && { lengthOneWayM: movedM };
  return [
    { subject: node.subject, changes: { feed, ...longer } },
    ...voltagesKept(node, voltageAt(plan, feed)),
  ];
}

/** Puts loads on a block (true) or takes them off it (false), to where the block itself is fed from. */
export function withLoadsMoved(
  plan: Plan,
  blockId: string,
  moves: Readonly<Record<string, boolean>>,
): Plan {
  const block = nodeAt(plan, blockId);
  if (!block) return plan;
  const edits = Object.entries(moves).flatMap(([id, isOn]) => {
    const node = nodeOf(plan, { kind: "load", id });
    return node && isOn !== (node.parent === block)
      ? moveEdits(plan, node, isOn ? blockId : block.feed)
      : [];
  });
  return withEdits(plan, edits);
}

/** Adds a block, or replaces it. It may have another feed or output voltage than before. */
export function withBlock(plan: Plan, block: Block): Plan {
  const before = nodeAt(plan, block.id);
  const { blocks: rows } = plan.system;
  const blocks = before
    ? rows.map((row) => (row.id === block.id ? block : row))
    : [...rows, block];
  const changed = { ...plan, system: { ...plan.system, blocks } };
  const edits = (before?.children ?? []).flatMap((child) =>
    voltagesKept(child, voltageAt(changed, block.id)),
  );
  return edits.length > 0 ? withEdits(changed, edits) : changed;
}

/** What hung on it moves to where it was fed from. */
export function withoutBlock(plan: Plan, blockId: string): Plan {
  const block = nodeAt(plan, blockId);
  if (!block) return plan;
  const moved = withEdits(
    plan,
    block.children.flatMap((child) => moveEdits(plan, child, block.feed)),
  );
  const blocks = moved.system.blocks.filter(({ id }) => id !== blockId);
  return { ...moved, system: { ...moved.system, blocks } };
}
