import type { Finding, Status } from "sizing/findings";
import type { CableSubject } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import type {
  Insulation,
  Surroundings,
  Voltage,
  WireStandard,
} from "sizing/model/records";
import type { Current } from "./currents";
import type { Limit } from "./dropLimits";
import type { FuseChoice } from "./fuseChoice";
import type { FuseRequirement } from "./fuseRequirements";
import type { WireSize } from "./wires";

/** The wire that the user has, or picked from the library. */
export interface GivenWire {
  size: WireSize;
  component: Component | null;
}

export interface PickedFuse {
  ratingA: number;
  ratedV: number | null;
  /** At this run's voltage. Null where its maker gives no figure. */
  breaksA: number | null;
  component: Component;
}

/** The cables between the battery and a run. */
export interface Upstream {
  /** Null where none of them has a length. */
  dropPct: number | null;
  /** What the nearest one's fuses carry together. */
  fuseA: number | null;
  isBlock: boolean;
}

/** One fused pair of wires, with everything that sizing it needs. */
export interface Run extends Surroundings, Current, Limit {
  subject: CableSubject;
  voltage: Voltage;
  standard: WireStandard;
  insulation: Insulation;
  cables: number;
  /** Null sizes the run without the drop rule, so its wire is only the least that it needs. */
  lengthOneWayM: number | null;
  isCritical: boolean;
  isMotor: boolean;
  /** On a boat or in an engine space. */
  isExposed: boolean;
  /** Null for a run that starts at a battery. */
  upstream: Upstream | null;
  fuseRequirement: FuseRequirement;
  makerFuseA: number | null;
  givenWire: GivenWire | null;
  pickedFuse: PickedFuse | null;
}

export function isAlternator({ basis }: Run): boolean {
  return basis.kind === "charger" && basis.type === "alternator";
}

export type DecidedBy =
  "minimum" | "drop" | "heat" | "protection" | "picked" | "own";

interface Outcome {
  run: Run;
  cables: number;
  /** Of all the cables of a pole together. */
  minAreaMm2: number;
  /** The loads' current and limit, or the chargers' where those need more area. */
  areaFor: { currentA: number; limitPct: number };
  /** 1.25 × the current, and for a motor the current itself. */
  designA: number;
  status: Status;
  findings: Finding[];
}

interface Sizes {
  /** Of one cable. */
  chosenSize: WireSize;
  /** What one cable carries in these surroundings. */
  ampacityA: number;
  dropV: number | null;
  dropPct: number | null;
  /** From the battery, where a cable upstream has a length. */
  totalDropPct: number | null;
  /** Where this wire meets the drop limit. */
  maxLengthM: number;
  /** Of one fuse. */
  fuseA: number;
  /** One for all the cables, or one each. */
  fuseCount: number;
  fuse: FuseChoice;
  /** The picked fuse, unless smaller ones share its rating. */
  fuseComponent: Component | null;
  /** In place of the fuse. */
  breakerA: number | null;
  decidedBy: DecidedBy;
}

export interface SizedCircuit extends Outcome, Sizes {}

export type UnsizedCircuit = Outcome & Record<keyof Sizes, null>;

export type CircuitResult = SizedCircuit | UnsizedCircuit;

/** What a run's fuses carry together. */
export const totalFuseA = ({ fuseA, fuseCount }: CircuitResult): number =>
  (fuseA ?? 0) * (fuseCount ?? 0);
