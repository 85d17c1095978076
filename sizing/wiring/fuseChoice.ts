import { atLeast } from "sizing/arithmetic";
import type { Voltage } from "sizing/model/records";
import type { FuseRequirement } from "./fuseRequirements";
import { FUSE_RATINGS_A } from "./protection";

export type FuseFamily =
  | "blade"
  | "maxi"
  | "midi"
  | "mega"
  | "blade58"
  | "midi58"
  | "mega70"
  | "mrbf"
  | "cartridge"
  | "classT"
  | "anl"
  | "thermal";

export interface FuseChoice extends FuseRequirement {
  /** Null where no listed family is sold in the rating, or breaks enough. */
  family: FuseFamily | null;
}

interface Family {
  family: FuseFamily;
  ratingsA: readonly number[];
  maxV: number;
  /** Absent for a family that only serves behind another fuse. */
  breaksA?: Record<Voltage, number>;
}

const between = (fromA: number, toA: number, ...unsoldA: number[]): number[] =>
  FUSE_RATINGS_A.filter(
    (ratingA) =>
      ratingA >= fromA && ratingA <= toA && !unsoldA.includes(ratingA),
  );

const TWENTY_KA = { 12: 20_000, 24: 20_000, 48: 20_000 };

/** The first that suits is named, so the cheap and common ones lead. */
const FAMILIES: Family[] = [
  { family: "blade", ratingsA: between(1, 30), maxV: 32 },
  { family: "maxi", ratingsA: [35], maxV: 32 },
  { family: "midi", ratingsA: between(40, 125), maxV: 32 },
  { family: "mega", ratingsA: between(150, 250), maxV: 32 },
  { family: "blade58", ratingsA: between(2, 30), maxV: 58 },
  { family: "midi58", ratingsA: between(40, 125), maxV: 58 },
  { family: "mega70", ratingsA: between(150, 250), maxV: 70 },
  {
    family: "cartridge",
    ratingsA: between(1, 30, 7.5),
    maxV: 125,
    breaksA: TWENTY_KA,
  },
  {
    family: "classT",
    ratingsA: between(35, 600),
    maxV: 125,
    breaksA: TWENTY_KA,
  },
];

/** It bolts onto a terminal, so it is for a battery alone. */
const MRBF: Family = {
  family: "mrbf",
  ratingsA: between(30, 300, 35, 70),
  maxV: 58,
  breaksA: { 12: 10_000, 24: 5000, 48: 2000 },
};

const AT_BATTERY = [MRBF, ...FAMILIES];

export const SLOW_FUSE_BREAKS_A = 6000;
const SMALLEST_ANL_A = 35;

export function chooseFuse(
  ratingA: number,
  { minVoltageV, breakingA }: FuseRequirement,
  voltage: Voltage,
): FuseChoice {
  const suiting = (breakingA === null ? FAMILIES : AT_BATTERY).find(
    ({ ratingsA, maxV, breaksA }) =>
      ratingsA.includes(ratingA) &&
      maxV >= minVoltageV &&
      (breakingA === null || atLeast(breaksA?.[voltage] ?? 0, breakingA)),
  );
  return { minVoltageV, breakingA, family: suiting?.family ?? null };
}

/** For a motor that draws more than its fuse's rating. A fast fuse would blow on every use. */
export function chooseSlowFuse(
  ratingA: number,
  requirement: FuseRequirement,
): FuseChoice {
  return {
    ...requirement,
    family: ratingA >= SMALLEST_ANL_A ? "anl" : "thermal",
  };
}

export function isSlow({ family }: FuseChoice): boolean {
  return family === "anl" || family === "thermal";
}
