import { sum } from "sizing/arithmetic";
import { groupsOf } from "sizing/groupBy";
import { BLOCK_CIRCUIT_A } from "sizing/model/limits";
import type { FuseFamily } from "sizing/wiring/fuseChoice";
import {
  isBreaker,
  strictestOf,
  type FusePlace,
  type FusePurpose,
} from "./fuses";
import { doubtsVoltage } from "./refit";

export interface HolderTotal {
  /** Null for a fuse of no named family, whose body is not known. */
  family: FuseFamily | null;
  /** A product's own family, where it has a body that no named one has. */
  productFamily: string | null;
  /** The ratings that share this body, where a family has several bodies. */
  body: { fromA: number; toA: number } | null;
  /** Of its largest fuse. */
  ratingA: number;
  minVoltageV: number;
  count: number;
  purposes: FusePurpose[];
}

/** The library's families, and the app's families for higher voltages, by the family whose body they have. */
const SAME_BODY: Partial<Record<string, FuseFamily>> = {
  blade58: "blade",
  midi58: "midi",
  mega70: "mega",
  ATO: "blade",
  "MIDI-58V": "midi",
  "MEGA-80V": "mega",
  MRBF: "mrbf",
  ANL: "anl",
  "Class T": "classT",
};

/** Each is made so that it fits no other's holder. */
const CLASS_T_BODIES = [
  { fromA: 35, toA: 60 },
  { fromA: 70, toA: 100 },
  { fromA: 110, toA: 200 },
  { fromA: 225, toA: 400 },
  { fromA: 450, toA: 600 },
];

export function familyOfBody(
  family: string | null | undefined,
): FuseFamily | undefined {
  return SAME_BODY[family ?? ""];
}

type Fit = Pick<HolderTotal, "family" | "productFamily" | "body">;

function fitOf({ fuse, fuseA, fuseComponent }: FusePlace): Fit {
  const picked = fuseComponent?.family;
  const family =
    familyOfBody(picked ?? fuse.family) ?? (picked ? null : fuse.family);
  const body =
    family?.startsWith("classT") &&
    CLASS_T_BODIES.find(({ toA }) => fuseA <= toA);
  return {
    family,
    productFamily: family ? null : (picked ?? null),
    body: body || null,
  };
}

/** A block holds ordinary blade fuses. A larger, a smaller or a bolted one needs a holder beside it. */
export function fitsBlock(place: FusePlace): boolean {
  const { family, productFamily } = fitOf(place);
  return (
    place.fuseA <= BLOCK_CIRCUIT_A &&
    (family === "blade" || (family === null && !productFamily))
  );
}

/** An installed fuse has its holder, and so has a blade fuse that takes another's place. */
function hasHolder(place: FusePlace): boolean {
  const { purpose, isThere } = place;
  if (isThere || typeof purpose === "string") return isThere;
  const { run, fuse } = purpose.present;
  return (
    Boolean(run.ownFuseA) &&
    !doubtsVoltage(purpose) &&
    fuse?.family === place.fuse.family &&
    fitOf(place).family === "blade"
  );
}

/** The holders to buy for fuses that sit in no block. */
export function holderTotals(places: readonly FusePlace[]): HolderTotal[] {
  const held = places
    .filter((place) => !isBreaker(place) && !hasHolder(place))
    .sort((a, b) => a.fuseA - b.fuseA);
  return groupsOf(held, (place) => {
    const { family, productFamily, body } = fitOf(place);
    return [family ?? productFamily ?? place.fuseA, body?.toA];
  }).map((group) => ({
    ...fitOf(group[0]),
    ratingA: Math.max(...group.map(({ fuseA }) => fuseA)),
    minVoltageV: strictestOf(group).minVoltageV,
    count: sum(group, ({ fuseCount }) => fuseCount),
    purposes: group.map(({ purpose }) => purpose),
  }));
}
