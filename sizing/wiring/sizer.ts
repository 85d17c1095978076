import { getOrCompute } from "sizing/getOrCompute";
import type { Component } from "sizing/model/component";
import type { Plan } from "sizing/model/records";
import type { NetworkNode } from "sizing/network/network";
import { currentIn, flowThrough, type Flow } from "./currents";
import { isCritical, limitOf } from "./dropLimits";
import { AT_STARTER_BATTERY, type FuseRequirements } from "./fuseRequirements";
import { givenWireOf, pickedFuseOf } from "./picks";
import type { CircuitResult, Upstream } from "./run";
import { sizeRun } from "./sizeRun";

/** Sizes the runs of one plan as they are asked for, each after the cables that feed it. Null where there is no cable. */
export type Sizer = (node: NetworkNode) => CircuitResult | null;

/** A cable with a length and no size is taken to use up its whole limit. */
function upstreamAfter({
  run,
  dropPct,
  fuseA,
  fuseCount,
}: CircuitResult): Upstream {
  const ownPct = run.lengthOneWayM === null ? null : (dropPct ?? run.limitPct);
  const earlierPct = run.upstream?.dropPct ?? null;
  return {
    dropPct: ownPct === null ? earlierPct : ownPct + (earlierPct ?? 0),
    fuseA: fuseA === null ? null : fuseA * fuseCount,
    isBlock: run.subject.kind === "block",
  };
}

export function sizerFor(
  { system }: Plan,
  requirements: FuseRequirements,
  components: readonly Component[],
): Sizer {
  const flows = new Map<NetworkNode, Flow>();
  const circuits = new Map<NetworkNode, CircuitResult>();
  const flowOf = (node: NetworkNode): Flow =>
    getOrCompute(flows, node, () => flowThrough(node, flowOf));
  const circuitOf: Sizer = (node) =>
    node.hasCable ? getOrCompute(circuits, node, () => size(node)) : null;

  function size(node: NetworkNode): CircuitResult {
    const { cable, voltage, parent } = node;
    const feeder = node.kind !== "supply" && parent && circuitOf(parent);
    const upstream = feeder ? upstreamAfter(feeder) : null;
    const current = currentIn(node, flowOf(node), system.voltage);
    const limit = limitOf(node, system, upstream?.dropPct ?? 0);
    const insulation = cable.insulation ?? system.insulation;
    return sizeRun({
      voltage,
      fuseRequirement:
        node.kind === "supply"
          ? AT_STARTER_BATTERY
          : parent
            ? requirements.behindFuse
            : requirements.atBank,
      upstream,
      currentA: current.currentA,
      basis: current.basis,
      dropCurrentA: current.dropCurrentA,
      chargeA: current.chargeA,
      limitPct: limit.limitPct,
      limitSource: limit.limitSource,
      chargeLimitPct: limit.chargeLimitPct,
      subject: node.subject,
      standard: system.wireStandard,
      insulation,
      routing: cable.routing,
      engineSpace: cable.engineSpace,
      cables: cable.cables,
      lengthOneWayM: cable.lengthOneWayM,
      makerFuseA: cable.makerFuseA,
      isCritical: isCritical(node),
      isMotor: node.kind === "load" && node.cable.kind === "motor",
      isExposed: cable.engineSpace || system.vesselType === "boat",
      givenWire: givenWireOf(cable, insulation, components),
      pickedFuse: pickedFuseOf(cable, voltage, components),
    });
  }

  return circuitOf;
}
