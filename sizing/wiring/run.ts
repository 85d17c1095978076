import type { Finding, Status, Subject } from "sizing/findings";
import type { FuseChoice, FuseRequirement } from "./fuseChoice";
import type { Component } from "sizing/model/component";
import type {
  Insulation,
  Surroundings,
  Voltage,
  WireStandard,
} from "sizing/model/records";
import type { WireSize } from "./wires";

/** Why a run has the drop limit that it has. */
export type LimitSource =
  "system" | "override" | "critical" | "main" | "mainCritical";

/** One fused pair of wires: a load's circuit, the main cable or a charger's lead. */
export interface Run extends Surroundings {
  subject: Subject;
  voltage: Voltage;
  standard: WireStandard;
  insulation: Insulation;
  currentA: number;
  /** Null sizes the run without the drop rule. */
  lengthOneWayM: number | null;
  limitPct: number;
  limitSource: LimitSource;
  isCritical: boolean;
  /** The main cable's drop, where the run hangs on the bus and that drop is known. */
  upstreamDropPct: number | null;
  fuseRequirement: FuseRequirement;
  makerFuseA: number | null;
  pickedWire: Component | null;
  pickedFuse: Component | null;
}

export type DecidedBy = "minimum" | "drop" | "heat" | "protection" | "picked";

interface Outcome {
  run: Run;
  minAreaMm2: number;
  /** 1.25 × the current. */
  designA: number;
  status: Status;
  findings: Finding[];
}

export interface SizedCircuit extends Outcome {
  chosenSize: WireSize;
  /** What the chosen size carries on this route. */
  ampacityA: number;
  dropV: number | null;
  dropPct: number | null;
  /** From the battery, where the main cable's drop is known. */
  totalDropPct: number | null;
  fuseA: number;
  fuse: FuseChoice;
  breakerA: number | null;
  decidedBy: DecidedBy;
}

export interface UnsizedCircuit extends Outcome {
  chosenSize: null;
  ampacityA: null;
  dropV: null;
  dropPct: null;
  totalDropPct: null;
  fuseA: null;
  fuse: null;
  breakerA: null;
  decidedBy: null;
}

export type CircuitResult = SizedCircuit | UnsizedCircuit;
