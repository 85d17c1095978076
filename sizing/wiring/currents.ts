import { clamp } from "sizing/arithmetic";
import { currentOf, INVERTER_EFFICIENCY } from "sizing/bank/energy";
import type {
  ChargerType,
  Converter,
  Load,
  SolarArray,
  Voltage,
} from "sizing/model/records";
import { converterOf, type NetworkNode } from "sizing/network/network";
import { measureArray, type ArrayFigures } from "sizing/solar/array";
import { SAFETY_FACTOR } from "./protection";

/** An inverter or a converter draws most at its cut-off: 10.5 V on 12 V. */
export const CUT_OFF_SHARE = 0.875;
/** A DC-DC charger takes this much more than it gives: losses, a higher output and a sagging input. */
export const SUPPLY_FACTOR = 1.4;

export interface ArrayBasis {
  kind: "array";
  array: SolarArray;
  figures: ArrayFigures;
}

/** Where a run's current comes from, for its working. */
export type CurrentBasis =
  | { kind: "power" | "startUp" | "inverter"; powerW: number }
  | { kind: "loads"; runningA: number; startUpA: number; hasCutOff: boolean }
  | {
      kind: "supply";
      outputA: number;
      systemV: Voltage;
      makerFuseA: number | null;
    }
  | { kind: "converter"; converter: Converter }
  | ArrayBasis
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
  /** An inverter or a converter counts in it, at its cut-off. */
  hasCutOff: boolean;
}

export const NO_FLOW: Flow = {
  runningA: 0,
  startUpA: 0,
  chargeA: 0,
  hasCutOff: false,
};

export function totalFlow(flows: readonly Flow[]): Flow {
  const total = { ...NO_FLOW };
  for (const flow of flows) {
    total.runningA += flow.runningA;
    total.startUpA = Math.max(total.startUpA, flow.startUpA);
    total.chargeA += flow.chargeA;
    total.hasCutOff ||= flow.hasCutOff;
  }
  return total;
}

/** At full output and the lowest input, with or without loads. */
function inputA({ outputA, outputV }: Converter, inputV: Voltage): number {
  return (outputA * outputV) / (INVERTER_EFFICIENCY * CUT_OFF_SHARE * inputV);
}

/** `flowOf` gives that of a child. */
export function flowThrough(
  node: NetworkNode,
  flowOf: (child: NetworkNode) => Flow,
): Flow {
  const { voltage } = node;
  if (node.kind === "charger")
    return { ...NO_FLOW, chargeA: node.cable.outputA };
  const converter = converterOf(node);
  if (converter)
    return {
      ...NO_FLOW,
      runningA: inputA(converter, voltage),
      hasCutOff: true,
    };
  const { children } = node;
  const behind =
    children.length > 0 ? totalFlow(children.map(flowOf)) : NO_FLOW;
  if (node.kind !== "load") return behind;
  const { kind, powerW, peakW } = node.cable;
  const isInverter = kind === "inverter";
  return {
    runningA: currentOf(node.cable, voltage) / (isInverter ? CUT_OFF_SHARE : 1),
    startUpA:
      peakW === null || isInverter ? 0 : Math.max(0, peakW - powerW) / voltage,
    chargeA: behind.chargeA,
    hasCutOff: isInverter,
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

/** The flow of a node by itself, for a caller that asks once. */
export const flowAt = (node: NetworkNode): Flow => flowThrough(node, flowAt);

/** Everything runs at once, and one load starts. */
export function sharedCurrent({
  runningA,
  startUpA,
  chargeA,
  hasCutOff,
}: Flow): Current {
  const loadsA = runningA + startUpA;
  return {
    currentA: Math.max(loadsA, chargeA),
    basis:
      chargeA > loadsA
        ? { kind: "chargers" }
        : { kind: "loads", runningA, startUpA, hasCutOff },
    dropCurrentA: loadsA > 0 ? loadsA : chargeA,
    chargeA,
  };
}

export function currentIn(
  node: NetworkNode,
  flow: Flow,
  systemV: Voltage,
  makerFuseA: number | null,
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
      // The maker's fuse tells how much of the factor this charger needs.
      const { outputA } = node.charger;
      const losslessA = (outputA * systemV) / node.voltage;
      const currentA = clamp(
        (makerFuseA ?? Infinity) / SAFETY_FACTOR,
        losslessA,
        SUPPLY_FACTOR * losslessA,
      );
      return plain(currentA, { kind: "supply", outputA, systemV, makerFuseA });
    }
    case "array": {
      const figures = measureArray(node.cable, systemV);
      return plain(figures.shortCircuitA, {
        kind: "array",
        array: node.cable,
        figures,
      });
    }
    case "block":
    case "main": {
      const converter = converterOf(node);
      return converter
        ? plain(flow.runningA, { kind: "converter", converter })
        : sharedCurrent(flow);
    }
  }
}
