import type { WireSize } from "./wires";

export type HeatRemedy = "marine" | "open" | "marineAndOpen" | "coolerRoute";

/** What each finding about a run says. */
export interface WiringFigures {
  noSizeFits: {
    /** Set when no fuse is this large. */
    neededFuseA: number | null;
    /** Set when the thickest wire cannot carry this much. */
    neededAmpacityA: number | null;
    /** The load itself would fit, and only its maker's fuse does not. */
    blamesMakerFuse: boolean;
    heatRemedies: HeatRemedy[];
    /** Set when the thickest wire is thinner than this. */
    neededAreaMm2: number | null;
    /** The lowest limit that the thickest wire meets, if the run may have it. */
    workableLimitPct: number | null;
  };
  wireOverloaded: { ampacityA: number; neededA: number };
  fuseAboveMaker: { fuseA: number; makerFuseA: number };
  partVoltage: { part: string; ratedV: number; neededV: number };
  partBreaking: { part: string; breaksA: number | null; neededA: number };
  fuseTooSmall: { fuseA: number; neededA: number; isMakers: boolean };
  dropExceeded: { dropPct: number; limitPct: number; minAreaMm2: number };
  criticalDrop: { dropPct: number; limitPct: number };
  nearDropLimit: { nextSize: WireSize | null };
  mainBelowBranch: { mainFuseA: number; fuseA: number };
}

export const WIRING_SEVERITY = {
  noSizeFits: "error",
  wireOverloaded: "error",
  fuseAboveMaker: "error",
  partVoltage: "error",
  partBreaking: "warning",
  fuseTooSmall: "warning",
  dropExceeded: "warning",
  criticalDrop: "warning",
  nearDropLimit: "note",
  mainBelowBranch: "note",
} as const;
