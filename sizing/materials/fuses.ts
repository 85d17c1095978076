import { sum } from "sizing/arithmetic";
import type { CableSubject } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import type { FuseChoice } from "sizing/wiring/fuseChoice";
import type { FuseRequirement } from "sizing/wiring/fuseRequirements";
import type { StringFuse } from "sizing/wiring/links";
import type { FusedCircuit, SizedCircuit } from "sizing/wiring/run";
import { groupsOf } from "sizing/groupBy";

/** The fuses of one run, or those of the bank's strings. */
export interface FusePlace
  extends StringFuse, Pick<FusedCircuit, "fuseComponent" | "breakerA"> {
  /** Null for the strings. */
  subject: CableSubject | null;
  isOnBlock: boolean;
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
  subjects: (CableSubject | null)[];
}

export function fusePlaces(
  circuits: readonly SizedCircuit[],
  stringFuse: StringFuse | null,
): FusePlace[] {
  const places: FusePlace[] = circuits
    .filter((circuit) => circuit.fuse !== null)
    .map((circuit) => ({
      ...circuit,
      subject: circuit.run.subject,
      isOnBlock: circuit.run.upstream?.isBlock ?? false,
    }));
  if (stringFuse)
    places.push({
      ...stringFuse,
      fuseComponent: null,
      breakerA: null,
      subject: null,
      isOnBlock: false,
    });
  return places.sort((a, b) => a.fuseA - b.fuseA);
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

/** A named family meets the requirement of each of its places, so they can share a row. */
function kindOf({ fuse, fuseComponent }: FusePlace): unknown[] {
  if (fuseComponent) return [fuseComponent.id];
  return fuse.family ? [fuse.family] : [fuse.minVoltageV, fuse.breakingA];
}

export function fuseTotals(places: readonly FusePlace[]): FuseTotal[] {
  return groupsOf(places, (place) => [place.fuseA, ...kindOf(place)]).map(
    (group) => {
      const [first] = group;
      const hasAlternative =
        !first.fuseComponent &&
        !isBreaker(first) &&
        group.every(({ breakerA }) => breakerA === first.breakerA);
      return {
        fuseA: first.fuseA,
        count: sum(group, ({ fuseCount }) => fuseCount),
        fuse: { family: first.fuse.family, ...strictestOf(group) },
        component: first.fuseComponent,
        isBreaker: isBreaker(first),
        breakerA: hasAlternative ? first.breakerA : null,
        subjects: group.map(({ subject }) => subject),
      };
    },
  );
}
