import type { Voltage } from "sizing/model/records";
import type { WireSize } from "./wires";

interface TotalDrop {
  dropPct: number;
  limitPct: number;
  isBehindConverter: boolean;
}

interface ConverterLoad {
  currentA: number;
  outputA: number;
  advisedA: number;
}

/** What each finding about a run says. */
export interface WiringFigures {
  noSizeFits: {
    /** Set when no fuse is this large. */
    neededFuseA: number | null;
    /** Set when the thickest wire cannot carry this much. */
    neededAmpacityA: number | null;
    /** Set when the current itself would fit, and only this fuse does not. */
    blamedFuse: "maker" | "picked" | null;
    /** The thickest wire drops more than the limit. */
    isTooLong: boolean;
    isLeastTooThick: boolean;
    mayRaiseVoltage: boolean;
  };
  wireOverloaded: { ampacityA: number; neededA: number };
  unfused: object;
  fuseAboveWire: { ampacityA: number; fuseA: number };
  wireBelowLeast: { areaMm2: number; leastAreaMm2: number };
  dryWire: { componentName: string };
  fuseAboveMaker: { fuseA: number; makerFuseA: number };
  partVoltage: { componentName: string; ratedV: number; neededV: number };
  fuseVoltage: { neededV: number };
  bladeOnCharger: { componentName: string; currentA: number };
  partBreaking: {
    of: "picked" | "slow" | "installed";
    componentName: string | null;
    breaksA: number | null;
    neededA: number;
  };
  fuseTooSmall: { fuseA: number; neededA: number; isMakers: boolean };
  dropExceeded: {
    dropPct: number;
    limitPct: number;
    minAreaMm2: number;
    /** The loads behind a shared cable that lose too much because of it. */
    loadNames: string[];
  };
  criticalDrop: TotalDrop;
  totalDrop: TotalDrop;
  nearDropLimit: { nextSize: WireSize | null };
  mainBelowBranch: { mainFuseA: number; fuseA: number; isFeeder: boolean };
  blockCircuit: { fuseA: number; limitA: number };
  blockTotal: { currentA: number; limitA: number };
  alternatorSwitched: object;
  motorAsLoad: object;
  alternatorUnlimited: object;
  alternatorLoad: { currentA: number; advisedA: number };
  deviceVoltage: { madeForV: Voltage; feedV: Voltage };
  supplyVoltage: { componentName: string; madeForV: number; feedV: Voltage };
  terminalTooSmall: { componentName: string; terminalMm2: number };
  converterOverloaded: ConverterLoad;
  converterTakesTurns: ConverterLoad;
  arrayVoltage: { coldV: number; coldestC: number; maxInputV: number };
  arrayCurrent: { currentA: number; maxInputA: number };
  arrayTooLow: { openV: number; leastV: number };
  arrayFuse: { neededA: number; mostA: number };
  noStringFuse: { neededA: number };
}

export const WIRING_SEVERITY = {
  noSizeFits: "error",
  wireOverloaded: "error",
  unfused: "error",
  fuseAboveWire: "error",
  fuseAboveMaker: "error",
  deviceVoltage: "error",
  supplyVoltage: "error",
  arrayVoltage: "error",
  arrayCurrent: "error",
  arrayTooLow: "error",
  arrayFuse: "error",
  partVoltage: "error",
  dryWire: "warning",
  partBreaking: "warning",
  fuseVoltage: "warning",
  bladeOnCharger: "warning",
  fuseTooSmall: "warning",
  dropExceeded: "warning",
  criticalDrop: "warning",
  totalDrop: "warning",
  noStringFuse: "warning",
  wireBelowLeast: "warning",
  terminalTooSmall: "warning",
  alternatorSwitched: "warning",
  alternatorUnlimited: "warning",
  converterOverloaded: "warning",
  nearDropLimit: "note",
  mainBelowBranch: "note",
  blockCircuit: "note",
  blockTotal: "note",
  motorAsLoad: "note",
  alternatorLoad: "note",
  converterTakesTurns: "note",
} as const;
