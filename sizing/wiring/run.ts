import { isSharedCable, type Finding, type Status } from "sizing/findings";
import type { CableSubject } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import type { Current } from "./currents";
import type { Limit } from "./dropLimits";
import type { FuseChoice } from "./fuseChoice";
import type { FuseRequirement } from "./fuseRequirements";
import type { WireConditions, WireSize } from "./wires";

/** The wire that the user has, or picked from the library. */
export interface GivenWire {
  size: WireSize;
  component: Component | null;
  /** It is there already, and not to be bought. */
  isInstalled: boolean;
}

export interface PickedFuse {
  ratingA: number;
  /** At this run's voltage. Null where its maker gives no figure. */
  breaksA: number | null;
  component: Component;
}

/** The cables between a run and the bank, or the converter that it is behind. */
export interface Upstream {
  cables: number;
  /** Null where none of them has a length. */
  dropPct: number | null;
  /** The same with each cable at its limit at most, so that a thin one is blamed once. */
  countedPct: number;
  /** The limits of those with no length. */
  unknownPct: number;
  /** What the nearest one's fuses carry together. */
  fuseA: number | null;
  isBlock: boolean;
}

/** One pair of wires, with everything that sizing it needs. */
export interface Run extends WireConditions, Current, Limit {
  subject: CableSubject;
  voltage: number;
  cables: number;
  /** Null sizes the run without the drop rule. */
  lengthOneWayM: number | null;
  /** The limit, should the cables upstream with no length use up theirs. */
  worstLimitPct: number;
  /** Of all the cables of a pole together. */
  leastAreaMm2: number;
  isCritical: boolean;
  /** A motor that runs for minutes at most. */
  isMotor: boolean;
  /** On a boat or in an engine space. */
  isExposed: boolean;
  isBehindConverter: boolean;
  /** Null for a run that starts at a battery or at the panels. */
  upstream: Upstream | null;
  /** False for an array's cable, which carries all that its panels can give. */
  needsFuse: boolean;
  /** Hours of charging melt a blade fuse's holder. */
  needsBoltedFuse: boolean;
  /** A floor for the fuse that the app chooses. */
  leastFuseA: number;
  fuseRequirement: FuseRequirement;
  makerFuseA: number | null;
  givenWire: GivenWire | null;
  pickedFuse: PickedFuse | null;
  /** Its equipment is there already. Its wire and its fuse may each be to buy. */
  isInstalled: boolean;
  /** What its installed fuses carry together. */
  ownFuseA: number | null;
  ownFuseCount: number;
  /** At this run's voltage. */
  ownBreakingA: number | null;
  ownFuseV: number | null;
}

export function isAlternator({ basis }: Run): boolean {
  return basis.kind === "charger" && basis.type === "alternator";
}

/** On a main cable or a feeder, `makerFuseA` is the user's own choice. A converter has a maker. */
export function hasChosenFuse({ subject, basis, makerFuseA }: Run): boolean {
  return (
    makerFuseA !== null && isSharedCable(subject) && basis.kind !== "converter"
  );
}

export type DecidedBy =
  "minimum" | "drop" | "heat" | "protection" | "least" | "picked" | "own";

/** What the rating follows from. "chosen" is the user's own, on a main cable or a feeder. */
export type FuseSource = "table" | "maker" | "chosen" | "picked" | "installed";

export interface Parts {
  wire: boolean;
  fuse: boolean;
}

/** The parts at fault, and the run with the app's choice in their place. */
export interface Replacement extends Parts {
  circuit: CircuitResult;
}

interface Outcome {
  run: Run;
  cables: number;
  /** Of all the cables of a pole together. */
  minAreaMm2: number;
  /** The loads' current and limit, or the chargers' where those need more area. */
  areaFor: { currentA: number; limitPct: number };
  /** The current with its reserve. */
  designA: number;
  /** What the app would choose, where the user gives a wire or has a fuse. */
  advised: CircuitResult | null;
  /** Null while what the user gives will do. */
  replacement: Replacement | null;
  status: Status;
  findings: Finding[];
}

interface WireFigures {
  /** Of one cable. */
  chosenSize: WireSize;
  /** A length that is still missing, here or upstream, may ask for more. */
  isLeast: boolean;
  /** What one cable carries in these surroundings. */
  ampacityA: number;
  dropV: number | null;
  dropPct: number | null;
  /** From the battery or the converter, where a cable upstream has a length. */
  totalDropPct: number | null;
  /** Where this wire meets the drop limit. Null where it is too thin at any length. */
  maxLengthM: number | null;
  decidedBy: DecidedBy;
}

export interface FuseFigures {
  /** Of one fuse. */
  fuseA: number;
  /** One for all the cables, or one each. */
  fuseCount: number;
  fuse: FuseChoice;
  fuseSource: FuseSource;
  /** The picked fuse, unless smaller ones share its rating. */
  fuseComponent: Component | null;
  /** In place of the fuse. */
  breakerA: number | null;
}

type Without<Figures> = Record<keyof Figures, null>;

export type FusedCircuit = Outcome & WireFigures & FuseFigures;

/** An array's cable has no fuse, and nor has a run that was installed without one. */
export type SizedCircuit =
  FusedCircuit | (Outcome & WireFigures & Without<FuseFigures>);

export type CircuitResult =
  SizedCircuit | (Outcome & Without<WireFigures & FuseFigures>);

/** What a run's fuses carry together. */
export const totalFuseA = ({ fuseA, fuseCount }: CircuitResult): number =>
  (fuseA ?? 0) * (fuseCount ?? 0);

/** Of all the cables of a pole together. */
export const totalAreaMm2 = ({ chosenSize, cables }: CircuitResult): number =>
  (chosenSize?.areaMm2 ?? 0) * cables;
