import { sum } from "sizing/arithmetic";
import { groupsOf } from "sizing/groupBy";
import type { Component } from "sizing/model/component";
import { isSlow, type FuseChoice } from "sizing/wiring/fuseChoice";
import type { FuseRequirement } from "sizing/wiring/fuseRequirements";
import type { StringFuse } from "sizing/wiring/links";
import type { FusedCircuit } from "sizing/wiring/run";
import type { ListedCable } from "./refit";

/** A cable, the bank's strings, or the link to the fuse block at the bus. */
export type FusePurpose = ListedCable | "strings" | "busBlockLink";

/** The fuses of one purpose. */
export interface FusePlace
  extends StringFuse, Pick<FusedCircuit, "fuseComponent" | "breakerA"> {
  purpose: FusePurpose;
  isThere: boolean;
}

export interface FuseTotal {
  fuseA: number;
  count: number;
  /** With the strictest requirement of its places. */
  fuse: FuseChoice;
  component: Component | null;
  isBreaker: boolean;
  /** A breaker that would suit every one of its places instead. */
  breakerA: number | null;
  purposes: FusePurpose[];
  isThere: boolean;
}

/** Null without a fuse. */
export function placeOf(cable: ListedCable): FusePlace | null {
  const { circuit, hasFuse } = cable;
  return circuit.fuse && { ...circuit, purpose: cable, isThere: hasFuse };
}

export function isBreaker({ fuse, fuseComponent }: FusePlace): boolean {
  return fuseComponent
    ? fuseComponent.category === "breaker"
    : fuse.family === "thermal";
}

export function strictestOf(places: readonly FusePlace[]): FuseRequirement {
  return {
    minVoltageV: Math.max(...places.map(({ fuse }) => fuse.minVoltageV)),
    breakingA:
      Math.max(...places.map(({ fuse }) => fuse.breakingA ?? 0)) || null,
  };
}

/** The type of an installed fuse is not known, so none is claimed, unless it has to be a slow one. */
function familyOf({ fuse, isThere }: FusePlace): FuseChoice["family"] {
  return isThere && !isSlow(fuse) ? null : fuse.family;
}

/** A named family meets the requirement of each of its places, so they can share a row. */
function kindOf(place: FusePlace): unknown {
  const { minVoltageV, breakingA } = place.fuse;
  return place.fuseComponent?.id ?? familyOf(place) ?? [minVoltageV, breakingA];
}

/** From the smallest rating up. */
export function fuseTotals(places: readonly FusePlace[]): FuseTotal[] {
  return groupsOf(places, (place) => [
    place.isThere,
    place.fuseA,
    kindOf(place),
  ])
    .map((group) => {
      const [first] = group;
      const hasAlternative =
        !first.isThere &&
        !first.fuseComponent &&
        !isBreaker(first) &&
        group.every(({ breakerA }) => breakerA === first.breakerA);
      return {
        fuseA: first.fuseA,
        count: sum(group, ({ fuseCount }) => fuseCount),
        fuse: { family: familyOf(first), ...strictestOf(group) },
        component: first.fuseComponent,
        isBreaker: isBreaker(first),
        breakerA: hasAlternative ? first.breakerA : null,
        purposes: group.map(({ purpose }) => purpose),
        isThere: first.isThere,
      };
    })
    .sort((a, b) => a.fuseA - b.fuseA);
}
