import type { Component } from "sizing/model/component";
import { distributes, type NetworkNode } from "sizing/network/network";
import { findIn } from "./picks";
import { areaOfLabel } from "./wires";

/** Above this a charger's blade fuse holder can melt, so it gets a bolt-down fuse. Those start at 30 A. */
export const MOST_BLADE_CHARGE_A = 15;
export const LEAST_BOLTED_FUSE_A = 30;

/** What a run asks of the shared cables before it, beside its current. */
export interface Needs {
  /** So that the fuse before it does not blow first. */
  fuseA: number;
  /** An inverter's least wire. */
  areaMm2: number;
  hasInverter: boolean;
  /** From this run to the farthest critical load. 0 with none. */
  criticalCables: number;
}

const NO_NEEDS: Needs = {
  fuseA: 0,
  areaMm2: 0,
  hasInverter: false,
  criticalCables: 0,
};

export const isCritical = (node: NetworkNode): boolean =>
  node.kind === "load" && node.cable.circuitType === "critical";

/** The library charger that a lead, a supply or an array belongs to. */
export function productOf(
  node: NetworkNode,
  components: readonly Component[],
): Component | undefined {
  const charger =
    node.kind === "charger" ? node.cable : "charger" in node && node.charger;
  return charger
    ? findIn(components, charger.componentId, ["charger"])
    : undefined;
}

/** The one that was entered, else the library's. */
export function makerFuseOf(
  node: NetworkNode,
  product: Component | undefined,
): number | null {
  if (node.kind === "array") return null;
  return (
    node.cable.makerFuseA ??
    (node.kind === "supply" ? product?.supplyFuseA : product?.makerFuseA) ??
    null
  );
}

/** Of all that a main cable or a feeder serves, up to the next converter. */
export function needsBehind(
  node: NetworkNode,
  needsOf: (child: NetworkNode) => Needs,
): Needs {
  if (!distributes(node)) return NO_NEEDS;
  const all = { ...NO_NEEDS };
  for (const child of node.children) {
    if (!child.hasCable) continue;
    const needs = needsOf(child);
    all.fuseA = Math.max(all.fuseA, needs.fuseA);
    all.areaMm2 = Math.max(all.areaMm2, needs.areaMm2);
    all.hasInverter ||= needs.hasInverter;
    all.criticalCables = Math.max(all.criticalCables, needs.criticalCables);
  }
  return all;
}

export function needsAt(
  node: NetworkNode,
  behind: Needs,
  components: readonly Component[],
): Needs {
  const isInverter = node.kind === "load" && node.cable.kind === "inverter";
  const isBolted =
    node.kind === "charger" && node.cable.outputA > MOST_BLADE_CHARGE_A;
  const ownFuseA =
    makerFuseOf(node, productOf(node, components)) ??
    (isBolted ? LEAST_BOLTED_FUSE_A : 0);
  return {
    fuseA: Math.max(behind.fuseA, ownFuseA),
    areaMm2: isInverter ? areaOfLabel(node.cable.leastWire) : behind.areaMm2,
    hasInverter: isInverter || behind.hasInverter,
    criticalCables:
      isCritical(node) || behind.criticalCables > 0
        ? behind.criticalCables + 1
        : 0,
  };
}
