import type { Bank } from "sizing/bank/bank";
import { statusOf } from "sizing/findings";
import { getOrCompute } from "sizing/getOrCompute";
import { isInstalled } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import { isBriefMotor } from "sizing/model/motors";
import type { Plan, VesselType } from "sizing/model/records";
import type { NetworkNode } from "sizing/network/network";
import { WORKING_SHARE } from "sizing/solar/array";
import { currentIn, flowThrough, type Flow } from "./currents";
import { limitOf } from "./dropLimits";
import { checkEquipment } from "./equipmentChecks";
import { ownBreakingAt } from "./fuseChoice";
import { requirementAt, requirementAtBank } from "./fuseRequirements";
import { withAdvice } from "./installed";
import {
  isCritical,
  LEAST_BOLTED_FUSE_A,
  makerFuseOf,
  MOST_BLADE_CHARGE_A,
  needsAt,
  needsBehind,
  productOf,
  type Needs,
} from "./needs";
import { givenWireOf, pickedFuseOf } from "./picks";
import { totalFuseA, type CircuitResult, type Run, type Upstream } from "./run";
import { sizeRun } from "./sizeRun";
import { areaOfLabel } from "./wires";

/** Sizes the runs of one plan as they are asked for, each after the cables that feed it. Null where there is no cable. */
export type Sizer = (node: NetworkNode) => CircuitResult | null;

const ON_LAND: readonly VesselType[] = ["rv", "campervan", "offGrid"];

/** Solar cable on a hot roof carries the standard table × 0.7, which is normal routing. It takes no library part. */
const SOLAR_CABLE = {
  routing: "normal",
  engineSpace: false,
  insulation: "standard",
  wireComponentId: null,
  fuseComponentId: null,
} as const;

const AT_SOURCE: Upstream = {
  cables: 0,
  dropPct: null,
  countedPct: 0,
  unknownPct: 0,
  fuseA: null,
  isBlock: false,
};

/** A cable with a length and no size is taken to use up its whole limit. */
function upstreamAfter(circuit: CircuitResult): Upstream {
  const { run } = circuit;
  if (run.basis.kind === "converter") return AT_SOURCE;
  const earlier = run.upstream ?? AT_SOURCE;
  const ownPct =
    run.lengthOneWayM === null ? null : (circuit.dropPct ?? run.limitPct);
  return {
    cables: earlier.cables + 1,
    dropPct:
      ownPct === null ? earlier.dropPct : ownPct + (earlier.dropPct ?? 0),
    countedPct: earlier.countedPct + Math.min(ownPct ?? 0, run.limitPct),
    unknownPct: earlier.unknownPct + (ownPct === null ? run.limitPct : 0),
    fuseA: totalFuseA(circuit) || null,
    isBlock: run.subject.kind === "block",
  };
}

export function sizerFor(
  plan: Plan,
  bank: Bank,
  components: readonly Component[],
): Sizer {
  const { system } = plan;
  const atBank = requirementAtBank(plan, bank, components);
  const capsSmallWires = ON_LAND.includes(system.vesselType);
  const isLithium = [bank.demand, ...bank.rows].some(
    ({ chemistry }) => chemistry === "lifepo4",
  );
  const flows = new Map<NetworkNode, Flow>();
  const needs = new Map<NetworkNode, Needs>();
  const circuits = new Map<NetworkNode, CircuitResult>();
  const flowOf = (node: NetworkNode): Flow =>
    getOrCompute(flows, node, () => flowThrough(node, flowOf));
  const needsOf = (node: NetworkNode): Needs =>
    getOrCompute(needs, node, () =>
      needsAt(node, needsBehind(node, needsOf), components),
    );
  const circuitOf: Sizer = (node) =>
    node.hasCable ? getOrCompute(circuits, node, () => size(node)) : null;

  function runOf(node: NetworkNode, product: Component | undefined): Run {
    const { kind, parent } = node;
    const cable =
      kind === "array" ? { ...node.cable, ...SOLAR_CABLE } : node.cable;
    const feeder =
      kind !== "supply" && kind !== "array" && parent && circuitOf(parent);
    const upstream = feeder ? upstreamAfter(feeder) : null;
    const { cables, countedPct, unknownPct } = upstream ?? AT_SOURCE;
    const behind = needsBehind(node, needsOf);
    const makerFuseA = makerFuseOf(node, product);
    const { currentA, basis, dropCurrentA, chargeA } = currentIn(
      node,
      flowOf(node),
      system.voltage,
      makerFuseA,
    );
    const { limitPct, limitSource, chargeLimitPct } = limitOf(
      node,
      system,
      behind,
      cables,
      countedPct,
    );
    const needsBoltedFuse =
      (kind === "charger" || kind === "supply") &&
      currentA > MOST_BLADE_CHARGE_A;
    const insulation = cable.insulation ?? system.insulation;
    const ownFuseCount = cable.fusePerCable ? cable.cables : 1;
    // Field by field: without a JIT, spreading would double the time of a key.
    return {
      subject: node.subject,
      voltage:
        basis.kind === "array"
          ? WORKING_SHARE * basis.figures.openV
          : node.voltage,
      currentA,
      basis,
      dropCurrentA,
      chargeA,
      limitPct,
      limitSource,
      chargeLimitPct,
      worstLimitPct:
        unknownPct > 0
          ? limitOf(node, system, behind, cables, countedPct + unknownPct)
              .limitPct
          : limitPct,
      upstream,
      standard: system.wireStandard,
      insulation,
      routing: cable.routing,
      engineSpace: cable.engineSpace,
      capsSmallWires,
      cables: cable.cables,
      lengthOneWayM: cable.lengthOneWayM,
      leastAreaMm2: Math.max(areaOfLabel(cable.leastWire), behind.areaMm2),
      isCritical: isCritical(node),
      isMotor: kind === "load" && isBriefMotor(node.cable, system),
      isExposed: cable.engineSpace || system.vesselType === "boat",
      isBehindConverter: node.converters.length > 0,
      needsFuse: kind !== "array",
      needsBoltedFuse,
      leastFuseA: needsBoltedFuse ? LEAST_BOLTED_FUSE_A : behind.fuseA,
      fuseRequirement: requirementAt(node, atBank),
      makerFuseA,
      givenWire: givenWireOf(cable, insulation, components),
      pickedFuse: pickedFuseOf(cable, node.voltage, components),
      isInstalled: isInstalled(cable),
      ownFuseA:
        kind === "array"
          ? null
          : cable.ownFuseA && cable.ownFuseA * ownFuseCount,
      ownFuseCount,
      ownBreakingA: ownBreakingAt(cable, node.voltage),
      ownFuseV: cable.ownFuseV,
    };
  }

  function size(node: NetworkNode): CircuitResult {
    const product = productOf(node, components);
    const circuit = withAdvice(sizeRun(runOf(node, product)));
    const more = checkEquipment(node, circuit, { product, isLithium, system });
    if (more.length === 0) return circuit;
    const findings = [...more, ...circuit.findings];
    return { ...circuit, findings, status: statusOf(findings) };
  }

  return circuitOf;
}
