import { exceeds } from "sizing/arithmetic";
import type { SolarArray, Voltage } from "sizing/model/records";
import { SAFETY_FACTOR, smallestRating } from "sizing/wiring/protection";

/** A panel's voltage rises this much for each degree below its label's 25 °C: NEC table 690.7(A). */
export const RISE_PER_DEGREE = 0.004;
export const LABEL_C = 25;
/** At work, a warm panel keeps this share of its open-circuit voltage. */
export const WORKING_SHARE = 0.8;
export const STRING_FUSE_FACTOR = 1.5;
export const STRING_FUSE_RATINGS_A = [
  1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30,
];
/** One string takes what a second can feed back into it. Two others are too much. */
const FUSED_FROM_STRINGS = 3;
const BRANCH_CONNECTOR_A = 30;

export interface ArrayFigures {
  /** Open circuit, at 25 °C and on the coldest morning. */
  openV: number;
  coldV: number;
  /** What the controller needs to fill the bank. */
  leastV: number;
  shortCircuitA: number;
  /** In sun above the label's. The isolator and the connectors must carry it. */
  highestA: number;
  needsStringFuses: boolean;
  /** One a string. Null where none is needed, or none suits. */
  stringFuseA: number | null;
  /** What joins parallel strings. */
  joint: "connectors" | "combinerBox" | null;
}

export function panelsIn({
  series,
  strings,
}: Pick<SolarArray, "series" | "strings">): number {
  return series * strings;
}

export function wattsIn(
  array: Pick<SolarArray, "unitW" | "series" | "strings">,
): number {
  return array.unitW * panelsIn(array);
}

export function measureArray(
  array: SolarArray,
  systemV: Voltage,
): ArrayFigures {
  const { vocV, iscA, seriesFuseA, series, strings, coldestC } = array;
  const openV = series * vocV;
  const highestA = SAFETY_FACTOR * strings * iscA;
  const needsStringFuses = strings >= FUSED_FROM_STRINGS;
  const fuseA = smallestRating(
    STRING_FUSE_RATINGS_A,
    STRING_FUSE_FACTOR * iscA,
  );
  const suits = fuseA !== null && !exceeds(fuseA, seriesFuseA ?? Infinity);
  return {
    openV,
    coldV: openV * (1 + RISE_PER_DEGREE * (LABEL_C - coldestC)),
    // MidNite's and Victron's lowest voltages.
    leastV: Math.max(1.6 * systemV, 1.2 * systemV + 5),
    shortCircuitA: strings * iscA,
    highestA,
    needsStringFuses,
    stringFuseA: needsStringFuses && suits ? fuseA : null,
    joint:
      strings === 1
        ? null
        : exceeds(highestA, BRANCH_CONNECTOR_A)
          ? "combinerBox"
          : "connectors",
  };
}

/** Its charger then gives nothing. */
export function isTooLow({ openV, leastV }: ArrayFigures): boolean {
  return exceeds(leastV, openV);
}

/** Why three figures cannot be from one panel's label. Swapped volts and amps give the same watts, so they are told by their order. */
export function panelFaultOf({
  unitW,
  vocV,
  iscA,
}: Pick<SolarArray, "unitW" | "vocV" | "iscA">):
  "tooManyWatts" | "tooFewWatts" | "swapped" | null {
  if (exceeds(unitW, vocV * iscA)) return "tooManyWatts";
  if (exceeds((vocV * iscA) / 2, unitW)) return "tooFewWatts";
  return iscA > vocV ? "swapped" : null;
}
