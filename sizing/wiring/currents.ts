import { sum } from "sizing/arithmetic";
import { currentOf } from "sizing/bank/energy";
import type { Charger, ChargerType, Load, Voltage } from "sizing/model/records";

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

export function runningA(load: Load, voltage: Voltage): number {
  return (
    currentOf(load, voltage) / (load.kind === "inverter" ? CUT_OFF_SHARE : 1)
  );
}

/** What a load draws above its running current when it starts. */
export function startUpA(
  { kind, powerW, peakW }: Load,
  voltage: Voltage,
): number {
  return peakW === null || kind === "inverter"
    ? 0
    : Math.max(0, peakW - powerW) / voltage;
}

/** Switched off or not: the cable must be ready for them. */
function outputOf(chargers: readonly Charger[]): number {
  return sum(chargers, ({ outputA }) => outputA);
}

/** `sharing` are the chargers that use an inverter's cable. */
export function loadCurrent(
  load: Load,
  sharing: readonly Charger[],
  voltage: Voltage,
): Current {
  const { kind, powerW, peakW } = load;
  if (kind !== "inverter") {
    return peakW !== null && peakW > powerW
      ? plain(peakW / voltage, { kind: "startUp", powerW: peakW })
      : plain(powerW / voltage, { kind: "power", powerW });
  }
  const drawA = runningA(load, voltage);
  const chargeA = outputOf(sharing);
  return chargeA > drawA
    ? plain(chargeA, { kind: "chargers" })
    : plain(drawA, { kind, powerW });
}

export function leadCurrent({ outputA, type }: Charger): Current {
  return plain(outputA, { kind: "charger", type });
}

export function supplyCurrent(
  { outputA }: Charger,
  systemV: Voltage,
  supplyV: Voltage,
): Current {
  return plain((SUPPLY_FACTOR * outputA * systemV) / supplyV, {
    kind: "supply",
    outputA,
    systemV,
  });
}

/** Everything runs at once, and one load starts. */
export function sharedCurrent(
  loads: readonly Load[],
  chargers: readonly Charger[],
  voltage: Voltage,
): Current {
  const basis = {
    kind: "loads",
    runningA: sum(loads, (load) => runningA(load, voltage)),
    startUpA: loads.reduce(
      (most, load) => Math.max(most, startUpA(load, voltage)),
      0,
    ),
  } as const;
  const loadsA = basis.runningA + basis.startUpA;
  const chargeA = outputOf(chargers);
  return {
    currentA: Math.max(loadsA, chargeA),
    basis: chargeA > loadsA ? { kind: "chargers" } : basis,
    dropCurrentA: loads.length > 0 ? loadsA : chargeA,
    chargeA,
  };
}
