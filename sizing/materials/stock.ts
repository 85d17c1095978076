import { atLeast, exceeds } from "sizing/arithmetic";
import { isInstalled } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import { totalFuseA } from "sizing/wiring/run";
import {
  distributionOf,
  type Distribution,
  type Fitting,
  type Link,
} from "./distribution";
import type { FusePlace } from "./fuses";
import {
  doubtsVoltage,
  installedPartOf,
  listCables,
  type Evaluated,
  type ListedCable,
} from "./refit";

// The user enters wires, fuses and batteries. Whatever else those need is taken to be there.

interface Stocked {
  isThere: boolean;
  /** It is there, and must withstand more than the installed fuse vouches for. */
  hasRisen: boolean;
}

export type StockedLink = Link & Stocked;

export interface StockedFitting extends Fitting, Stocked {
  /** It is there, and must take more cables. */
  needsRoom: boolean;
}

export interface Stock {
  fittings: StockedFitting[];
  links: StockedLink[];
  linkFuses: FusePlace[];
}

/** A fuse that is missing, or no longer known, vouches for nothing. An array has none, and has grown if its cable must. */
export function hasRisen(cable: ListedCable, ratingA = Infinity): boolean {
  const { present, circuit, hasWire } = cable;
  if (doubtsVoltage(cable)) return true;
  if (!circuit.run.needsFuse) return !hasWire;
  return exceeds(
    Math.min(circuit.chosenSize ? totalFuseA(circuit) : Infinity, ratingA),
    present.run.ownFuseA ?? 0,
  );
}

/** A longer row of batteries keeps the links that it has, and buys the rest. Installed fuses may sit in no block, so none's link is claimed. */
function split(
  kind: Link["kind"] | "strings",
  count: number,
  had = 0,
): { count: number; isThere: boolean }[] {
  const kept = Math.min(count, had);
  return [
    { count: count - kept, isThere: false },
    { count: kind === "busBlockLink" ? 0 : kept, isThere: true },
  ].filter((part) => part.count > 0);
}

/** Sorts what a plan needs into what its installed part has already, and what is to buy. */
export function stockOf(
  evaluated: Evaluated,
  cables: readonly ListedCable[],
  needed: Distribution,
  components: readonly Component[],
): Stock {
  const roots = cables.filter(({ node }) => !node.parent);
  const installed = evaluated.evaluation.runs.some(({ node }) =>
    isInstalled(node.cable),
  )
    ? installedPartOf(evaluated, components)
    : null;
  const before = installed ? listCables(installed.evaluation) : [];
  const had = installed && distributionOf(installed, before);
  // A main cable that is still to be laid has no bars or links behind it yet.
  const wired = before.every(
    ({ node }) => node.parent || isInstalled(node.cable),
  )
    ? had
    : null;

  function risenAt(node: Fitting["node"], ratingA?: number): boolean {
    return (node ? cables.filter((cable) => cable.node === node) : roots).some(
      (cable) => hasRisen(cable, ratingA),
    );
  }

  // Links are seldom thicker than the main cable was.
  const replacesMain = roots.some(
    ({ node, hasWire }) => node.kind === "main" && !hasWire,
  );

  return {
    fittings: needed.fittings.map((fitting) => {
      const { kind, node, rating, places } = fitting;
      const old = (node ? isInstalled(node.cable) && had : wired) || null;
      const same = old?.fittings.find(
        (each) =>
          each.kind === kind && each.node?.subject.id === node?.subject.id,
      );
      return {
        ...fitting,
        isThere: same !== undefined,
        hasRisen: same !== undefined && risenAt(node, rating?.ratingA),
        needsRoom: places > (same?.places ?? Infinity),
      };
    }),
    links: needed.links.flatMap((link) => {
      const old = wired?.links.find(
        ({ kind, cables, chosenSize }) =>
          kind === link.kind &&
          cables >= link.cables &&
          atLeast(chosenSize.areaMm2, link.chosenSize.areaMm2),
      );
      return split(link.kind, link.count, old?.count).map((part) => ({
        ...link,
        ...part,
        hasRisen: part.isThere && (replacesMain || risenAt(null)),
      }));
    }),
    linkFuses: needed.linkFuses.flatMap(({ kind, fuseA, fuseCount, fuse }) => {
      const old = wired?.linkFuses.find(
        (each) =>
          each.kind === kind &&
          each.fuseA === fuseA &&
          each.fuse.family === fuse.family,
      );
      return split(kind, fuseCount, old?.fuseCount).map(
        ({ count, isThere }) => ({
          fuseA,
          fuse,
          fuseCount: count,
          fuseComponent: null,
          breakerA: null,
          purpose: kind,
          isThere,
        }),
      );
    }),
  };
}
