import type { WireSize } from "./wires";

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
    mayRaiseVoltage: boolean;
  };
  wireOverloaded: { ampacityA: number; neededA: number };
  dryWire: { componentName: string };
  fuseAboveMaker: { fuseA: number; makerFuseA: number };
  partVoltage: { componentName: string; ratedV: number; neededV: number };
  /** `componentName` is null for a motor's slow fuse. */
  partBreaking: {
    componentName: string | null;
    breaksA: number | null;
    neededA: number;
  };
  fuseTooSmall: { fuseA: number; neededA: number; isMakers: boolean };
  dropExceeded: { dropPct: number; limitPct: number; minAreaMm2: number };
  criticalDrop: { dropPct: number; limitPct: number };
  totalDrop: { dropPct: number; limitPct: number };
  nearDropLimit: { nextSize: WireSize | null };
  mainBelowBranch: { mainFuseA: number; fuseA: number; isFeeder: boolean };
  blockCircuit: { fuseA: number; limitA: number };
  blockTotal: { currentA: number; limitA: number };
  alternatorSwitched: object;
  noStringFuse: { neededA: number };
}

export const WIRING_SEVERITY = {
  noSizeFits: "error",
  wireOverloaded: "error",
  fuseAboveMaker: "error",
  partVoltage: "error",
  dryWire: "warning",
  partBreaking: "warning",
  fuseTooSmall: "warning",
  dropExceeded: "warning",
  criticalDrop: "warning",
  totalDrop: "warning",
  noStringFuse: "warning",
  nearDropLimit: "note",
  mainBelowBranch: "note",
  blockCircuit: "note",
  blockTotal: "note",
  alternatorSwitched: "note",
} as const;
