import { atLeast } from "sizing/arithmetic";
import type { Cable } from "sizing/model/records";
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
  | "classTIndustrial"
  | "classT"
  | "anl"
  | "thermal";

export interface FuseChoice extends FuseRequirement {
  /** Null where no listed family is sold in the rating, or breaks enough. */
  family: FuseFamily | null;
}

/** Where a fuse sits. */
interface Place {
  voltage: number;
  fuseRequirement: FuseRequirement;
  needsBoltedFuse: boolean;
}

interface Family {
  family: FuseFamily;
  ratingsA: readonly number[];
  maxV: number;
  breaksA: (voltage: number) => number;
  plugsIn?: boolean;
}

const between = (fromA: number, toA: number, ...unsoldA: number[]): number[] =>
  FUSE_RATINGS_A.filter(
    (ratingA) =>
      ratingA >= fromA && ratingA <= toA && !unsoldA.includes(ratingA),
  );

const MOST_BREAKING_A = 20_000;
const TO_20_KA = { maxV: 125, breaksA: () => MOST_BREAKING_A };
// No battery allows so little, so these serve behind another fuse alone.
const BLADE = { plugsIn: true, breaksA: () => 1000 };
const BOLTED = { breaksA: () => 2000 };

/** Marine holders for Class T start here. */
export const LEAST_MARINE_CLASS_T_A = 110;

/** The first that suits is named, so the cheap and common ones lead. */
const FAMILIES: Family[] = [
  { family: "blade", ratingsA: between(1, 30), maxV: 32, ...BLADE },
  { family: "maxi", ratingsA: [35], maxV: 32, ...BLADE },
  { family: "midi", ratingsA: between(30, 125, 35), maxV: 32, ...BOLTED },
  { family: "mega", ratingsA: between(150, 250), maxV: 32, ...BOLTED },
  { family: "blade58", ratingsA: between(2, 30), maxV: 58, ...BLADE },
  { family: "midi58", ratingsA: between(30, 125, 35), maxV: 58, ...BOLTED },
  { family: "mega70", ratingsA: between(150, 250), maxV: 70, ...BOLTED },
  { family: "cartridge", ratingsA: [...between(1, 30, 7.5), 8], ...TO_20_KA },
  { family: "classTIndustrial", ratingsA: between(35, 100), ...TO_20_KA },
  {
    family: "classT",
    ratingsA: [LEAST_MARINE_CLASS_T_A, ...between(125, 600)],
    ...TO_20_KA,
  },
];

/** It bolts onto a terminal, so it is for a battery alone. */
const MRBF: Family = {
  family: "mrbf",
  ratingsA: [...between(30, 300, 35, 70), 75],
  maxV: 58,
  breaksA: (voltage) => (voltage <= 12 ? 10_000 : voltage <= 24 ? 5000 : 2000),
};

const AT_BATTERY = [MRBF, ...FAMILIES];

/** Standard ratings that some families skip, with the one that those have next. */
const NEXT_SOLD_A: Partial<Record<number, number>> = { 7.5: 8, 35: 40, 70: 75 };

export const SLOW_FUSE_BREAKS_A = 6000;
const SMALLEST_ANL_A = 35;

function familyFor(
  ratingsA: readonly number[],
  { voltage, fuseRequirement, needsBoltedFuse }: Place,
): Family | undefined {
  const { minVoltageV, breakingA } = fuseRequirement;
  return (breakingA === null ? FAMILIES : AT_BATTERY).find(
    (each) =>
      ratingsA.some((ratingA) => each.ratingsA.includes(ratingA)) &&
      each.maxV >= minVoltageV &&
      !(each.plugsIn && needsBoltedFuse) &&
      atLeast(each.breaksA(voltage), breakingA ?? 0),
  );
}

/** A slightly larger rating, where only that one is sold in the commonest family that suits. */
export function soldRating(ratingA: number, place: Place): number {
  const nextA = NEXT_SOLD_A[ratingA];
  const family = nextA && familyFor([ratingA, nextA], place);
  return nextA && family && !family.ratingsA.includes(ratingA)
    ? nextA
    : ratingA;
}

export function chooseFuse(ratingA: number, place: Place): FuseChoice {
  const { minVoltageV, breakingA } = place.fuseRequirement;
  return {
    minVoltageV,
    breakingA,
    family: familyFor([ratingA], place)?.family ?? null,
  };
}

/** The short circuit that a fuse bought by this choice breaks. */
export function breakingOfChoice(
  choice: FuseChoice,
  voltage: number,
): number | null {
  if (isSlow(choice)) return SLOW_FUSE_BREAKS_A;
  const family = AT_BATTERY.find((each) => each.family === choice.family);
  return family?.breaksA(voltage) ?? choice.breakingA;
}

/** Above the voltage that it was installed for, only a Class T's kind still breaks as much. Any other is taken for an MRBF. */
export function ownBreakingAt(
  { ownBreakingA, ownFuseV }: Cable,
  voltage: number,
): number | null {
  return ownBreakingA &&
    ownBreakingA < MOST_BREAKING_A &&
    voltage > (ownFuseV ?? voltage)
    ? Math.min(ownBreakingA, MRBF.breaksA(voltage))
    : ownBreakingA;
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
