import type { Bank } from "sizing/bank/bank";
import { isSameSubject } from "sizing/findings";
import type { CableSubject } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import type { Plan } from "sizing/model/records";
import {
  networkOf,
  nodeOf,
  nodesAbove,
  type NetworkNode,
} from "sizing/network/network";
import { totalFuseA, type CircuitResult } from "sizing/wiring/run";
import { sizerFor, type Sizer } from "sizing/wiring/sizer";
import type { RunSizer } from "sizing/wiring/wiring";

/** A plan with its runs. */
export interface Trial {
  plan: Plan;
  bank: Bank;
  components: readonly Component[];
  size: Sizer;
  circuitOf(subject: CableSubject): CircuitResult | null;
}

/** A run before and after a change. Null where it has no cable. */
export interface ChangedRun {
  was: CircuitResult | null;
  now: CircuitResult | null;
}

/** Another plan on the same bank. Its runs are sized only when they are asked for. */
export function trialOf(plan: Plan, { bank, components }: Trial): Trial {
  const size = sizerFor(plan, bank, components);
  return {
    plan,
    bank,
    components,
    size,
    circuitOf(subject) {
      const node = nodeOf(plan, subject);
      return node ? size(node) : null;
    },
  };
}

/** The plan before any fix, whose runs its caller sizes. */
export function trialFrom(
  plan: Plan,
  bank: Bank,
  circuitOf: RunSizer,
  components: readonly Component[],
): Trial {
  return {
    plan,
    bank,
    components,
    size: ({ subject }) => circuitOf(subject),
    circuitOf,
  };
}

/** All that the runs behind a cable read of it. A converter starts them afresh. */
function passedOn(circuit: CircuitResult | null): string {
  if (!circuit || circuit.run.basis.kind === "converter") return "";
  const { voltage, limitPct, upstream } = circuit.run;
  return `${voltage} ${limitPct} ${circuit.dropPct} ${totalFuseA(circuit)} ${upstream?.cables} ${upstream?.countedPct}`;
}

/** The runs that an edit of these can reach: the cables before them, and what is behind any cable that changes. */
export function runsReached(
  before: Trial,
  after: Trial,
  edited: readonly CableSubject[],
): ChangedRun[] {
  const onTheWay = [before, after]
    .flatMap(({ plan }) => edited.flatMap((each) => nodeOf(plan, each) ?? []))
    .flatMap((node) => [node, ...nodesAbove(node)]);
  const stale = new Set(
    onTheWay.map(({ subject }) => nodeOf(after.plan, subject)),
  );
  const runs: ChangedRun[] = [];

  function visit(node: NetworkNode, isBehindChange: boolean): void {
    if (!isBehindChange && !stale.has(node)) return;
    const [was, now] = [before.circuitOf(node.subject), after.size(node)];
    runs.push({ was, now });
    const passesOn =
      edited.some((each) => isSameSubject(each, node.subject)) ||
      passedOn(was) !== passedOn(now);
    for (const child of node.children) visit(child, passesOn);
  }

  for (const root of networkOf(after.plan).roots) visit(root, false);
  return runs;
}
