import { sum } from "sizing/arithmetic";
import { withEdits, type CableEdit } from "sizing/model/cables";
import { RANGES } from "sizing/model/limits";
import type { Plan } from "sizing/model/records";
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
  if (target?.kind === "block" && !way.includes(target)) return 0;
  const left =
    target && way.includes(target) ? way.slice(0, way.indexOf(target)) : way;
  return sum(left, ({ cable }) => cable.lengthOneWayM ?? 0);
}

/** Loads that leave their converter stay made for its voltage, so that another one is flagged. */
function voltagesKept(
  plan: Plan,
  node: NetworkNode,
  feed: string,
): CableEdit[] {
  if (node.converters.length === 0 || voltageAt(plan, feed) === node.voltage)
    return [];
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
  const gainedM = lengthGainedM(plan, node.feed, feed);
  const longer = lengthOneWayM !== null &&
    gainedM > 0 && {
      lengthOneWayM: Math.min(RANGES.lengthM.max, lengthOneWayM + gainedM),
    };
  return [
    { subject: node.subject, changes: { feed, ...longer } },
    ...voltagesKept(plan, node, feed),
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
