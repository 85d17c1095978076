import { currentOf } from "sizing/bank/energy";
import type { ChargerType, Load, Voltage } from "sizing/model/records";
import type { NetworkNode } from "sizing/network/network";

/** An inverter draws most at its cut-off: 10.5 V on 12 V. */
export const CUT_OFF_SHARE = 0.875;
/** A DC-DC charger takes this much more than it gives: losses, a higher output and a sagging input. */
export const SUPPLY_FACTOR = 1.4;

/** Where a run's current comes from, for its working. */
export type CurrentBasis =
  | { kind: "power" | "startUp" | "inverter"; powerW: number }
  | { kind: "loads"; runningA: number; startUpA: number }
  | { kind: "supply"; outputA: number; systemV: Voltage }
  | { kind: "charger"; type: ChargerType }
  | { kind: "chargers" };

export interface Current {
  currentA: number;
  basis: CurrentBasis;
  /** Below `currentA` where chargers give more than the loads take. */
  dropCurrentA: number;
  /** What chargers send through a cable that loads share. */
  chargeA: number;
}

function plain(currentA: number, basis: CurrentBasis): Current {
  return { currentA, basis, dropCurrentA: currentA, chargeA: 0 };
}

/** What passes through a cable, towards its source. */
export interface Flow {
  /** All the loads at once. */
  runningA: number;
  /** What the hardest start adds. */
  startUpA: number;
  /** Switched off or not: the cable must be ready for its chargers. */
  chargeA: number;
}

const NO_FLOW: Flow = { runningA: 0, startUpA: 0, chargeA: 0 };

export function totalFlow(flows: readonly Flow[]): Flow {
  const total = { ...NO_FLOW };
  for (const flow of flows) {
    total.runningA += flow.runningA;
    total.startUpA = Math.max(total.startUpA, flow.startUpA);
    total.chargeA += flow.chargeA;
  }
  return total;
}

/** `flowOf` gives that of a child. */
export function flowThrough(
  node: NetworkNode,
  flowOf: (child: NetworkNode) => Flow,
): Flow {
  const { voltage } = node;
  if (node.kind === "charger")
    return { ...NO_FLOW, chargeA: node.cable.outputA };
  const behind = totalFlow(node.children.map(flowOf));
  if (node.kind !== "load") return behind;
  const { kind, powerW, peakW } = node.cable;
  const isInverter = kind === "inverter";
  return {
    runningA: currentOf(node.cable, voltage) / (isInverter ? CUT_OFF_SHARE : 1),
    startUpA:
      peakW === null || isInverter ? 0 : Math.max(0, peakW - powerW) / voltage,
    chargeA: behind.chargeA,
  };
}

function loadCurrent(
  { kind, powerW, peakW }: Load,
  flow: Flow,
  voltage: Voltage,
): Current {
  if (kind === "inverter")
    return flow.chargeA > flow.runningA
      ? plain(flow.chargeA, { kind: "chargers" })
      : plain(flow.runningA, { kind, powerW });
  return peakW !== null && peakW > powerW
    ? plain(peakW / voltage, { kind: "startUp", powerW: peakW })
    : plain(powerW / voltage, { kind: "power", powerW });
}

/** Everything runs at once, and one load starts. */
export function sharedCurrent({ runningA, startUpA, chargeA }: Flow): Current {
  const loadsA = runningA + startUpA;
  return {
    currentA: Math.max(loadsA, chargeA),
    basis:
      chargeA > loadsA
        ? { kind: "chargers" }
        : { kind: "loads", runningA, startUpA },
    dropCurrentA: loadsA > 0 ? loadsA : chargeA,
    chargeA,
  };
}

export function currentIn(
  node: NetworkNode,
  flow: Flow,
  systemV: Voltage,
): Current {
  switch (node.kind) {
    case "load":
      return loadCurrent(node.cable, flow, node.voltage);
    case "charger":
      return plain(node.cable.outputA, {
        kind: "charger",
        type: node.cable.type,
      });
    case "supply": {
      const { outputA } = node.charger;
      return plain((SUPPLY_FACTOR * outputA * systemV) / node.voltage, {
        kind: "supply",
        outputA,
        systemV,
      });
    }
    default:
      return sharedCurrent(flow);
  }
}
