import { exceeds, roundUp, sum } from "sizing/arithmetic";
import { BLOCK_TOTAL_A } from "sizing/model/limits";
import type { NetworkNode } from "sizing/network/network";
import { chooseFuse, soldRating } from "sizing/wiring/fuseChoice";
import {
  bankCurrentA,
  chooseLink,
  type Links,
  type StringFuse,
} from "sizing/wiring/links";
import {
  FUSE_RATINGS_A,
  SAFETY_FACTOR,
  smallestRating,
} from "sizing/wiring/protection";
import {
  totalAreaMm2,
  totalFuseA,
  type CircuitResult,
} from "sizing/wiring/run";
import { isBreaker, placeOf, type FusePlace } from "./fuses";
import { fitsBlock } from "./holders";
import type { Evaluated, ListedCable } from "./refit";

/** Fewer blade fuses go in holders of their own, and common blocks have no more ways. */
const BUS_BLOCK_WAYS = { least: 4, most: 12 };
/** The smallest bolt-down fuse, and a link that is stiff enough to bolt down: 10 mm² or 8 AWG. */
const LEAST_FEED = { fuseA: 30, areaMm2: 8 };
const BLADE_BLOCK_V = 32;

/** The least that a bar, a block or a switch must be rated for. */
export interface Rating {
  ratingA: number;
  minVoltageV: number;
}

/** A bar, a block or a switch. */
export interface Fitting {
  kind:
    | "block"
    | "busBlock"
    | "positiveBar"
    | "negativeBar"
    | "bankNegativeBar"
    | "batterySwitch"
    | "isolator"
    | "arrayIsolator";
  /** The cable that it belongs to. Null at the bank. */
  node: NetworkNode | null;
  /** Null for a block with nothing on it. */
  rating: Rating | null;
  /** A block's ways, or a bar's terminals with its own feed. */
  places: number;
}

/** Short cables in open air, cut to fit. */
export interface Link extends Pick<Links, "chosenSize" | "cables" | "count"> {
  kind: "link" | "negativeLead" | "busBlockLink";
  /** Half of them are positive. A link in series is of neither pole. */
  isPaired?: boolean;
}

/** What a plan needs beside its cables and their fuses. */
export interface Distribution {
  fittings: Fitting[];
  links: Link[];
  /** The fuses that belong to no numbered cable. */
  linkFuses: (StringFuse & { kind: "strings" | "busBlockLink" })[];
  /** The cables whose fuses sit in a block, and so need no holder. */
  inBlocks: ListedCable[];
}

const ratingFrom = (neededA: number): number =>
  smallestRating(FUSE_RATINGS_A, neededA) ?? roundUp(neededA);

/** Enough for the breaker too, which can be a size above the fuse. */
const protectionA = (circuit: CircuitResult): number =>
  Math.max(totalFuseA(circuit), circuit.breakerA ?? 0);

function ratingOf({ circuit }: ListedCable): Rating {
  return {
    ratingA: Math.max(ratingFrom(circuit.designA), protectionA(circuit)),
    minVoltageV: circuit.run.fuseRequirement.minVoltageV,
  };
}

const cablesIn = (cables: readonly ListedCable[]): number =>
  sum(cables, ({ circuit }) => circuit.cables);

const waysFor = (cables: readonly ListedCable[]): number =>
  sum(cables, ({ circuit }) => circuit.fuseCount ?? 1);

function whoseFuse(
  cables: readonly ListedCable[],
  test: (place: FusePlace) => boolean,
): ListedCable[] {
  return cables.filter((cable) => {
    const place = placeOf(cable);
    return place && test(place);
  });
}

function barsAt(node: NetworkNode, rating: Rating, places: number): Fitting[] {
  return [
    { kind: "positiveBar", node, rating, places },
    { kind: "negativeBar", node, rating, places },
  ];
}

/** A few installed fuses stay in the holders that they have. */
function bladesForBlock(branches: readonly ListedCable[]): ListedCable[] {
  const blades = whoseFuse(
    branches,
    (place) =>
      fitsBlock(place) &&
      !isBreaker(place) &&
      place.fuse.minVoltageV <= BLADE_BLOCK_V,
  );
  const added = blades.filter(({ circuit }) => !circuit.run.isInstalled);
  const chosen =
    blades.length - added.length >= BUS_BLOCK_WAYS.least ? blades : added;
  const ways = waysFor(chosen);
  const fits =
    ways >= BUS_BLOCK_WAYS.least &&
    ways <= BUS_BLOCK_WAYS.most &&
    !exceeds(
      sum(chosen, ({ circuit }) => circuit.designA),
      BLOCK_TOTAL_A,
    );
  return fits ? chosen : [];
}

function atBus(
  { plan: { system } }: Evaluated,
  main: ListedCable,
  branches: readonly ListedCable[],
): Partial<Distribution> {
  const { node } = main;
  const rating = ratingOf(main);
  const inBlocks = bladesForBlock(branches);
  const others = branches.filter((cable) => !inBlocks.includes(cable));
  const batterySwitch: Fitting = {
    kind: "batterySwitch",
    node,
    rating,
    places: 0,
  };
  const terminals = cablesIn([main, ...others]);
  if (inBlocks.length === 0)
    return { fittings: [...barsAt(node, rating, terminals), batterySwitch] };
  const block: Fitting = {
    kind: "busBlock",
    node,
    rating,
    places: waysFor(inBlocks),
  };
  if (others.length === 0 && rating.ratingA <= BLOCK_TOTAL_A)
    return { inBlocks, fittings: [block, batterySwitch] };

  // A main fuse that is larger protects neither the block nor the link to it.
  const place = {
    voltage: system.voltage,
    fuseRequirement: { minVoltageV: rating.minVoltageV, breakingA: null },
    needsBoltedFuse: true,
  };
  const designA = sum(inBlocks, ({ circuit }) => circuit.designA);
  const fuseA = soldRating(
    ratingFrom(Math.max(designA, LEAST_FEED.fuseA)),
    place,
  );
  const ratingA = Math.min(fuseA, rating.ratingA);
  const fused = { fuseA, fuseCount: 1, fuse: chooseFuse(fuseA, place) };
  const link = chooseLink(system, ratingA, LEAST_FEED.areaMm2, 0);
  return {
    inBlocks,
    fittings: [
      { ...block, rating: { ...rating, ratingA } },
      ...barsAt(node, rating, terminals + link.cables),
      batterySwitch,
    ],
    links: [{ ...link, kind: "busBlockLink", count: 2, isPaired: true }],
    linkFuses:
      fuseA < rating.ratingA ? [{ kind: "busBlockLink", ...fused }] : [],
  };
}

/** Everything returns through one bar at the bank, also what passes neither the main fuse nor the switch. */
function atBank(
  { plan, evaluation }: Evaluated,
  roots: readonly ListedCable[],
): Partial<Distribution> {
  const [first, second] = roots;
  if (!first || !second) return {};
  const ratingA = Math.max(
    ratingFrom(SAFETY_FACTOR * bankCurrentA(plan, evaluation.circuits)),
    ...roots.map((root) =>
      root.node.kind === "main"
        ? ratingOf(root).ratingA
        : protectionA(root.circuit),
    ),
  );
  const thickestMm2 = Math.max(
    ...roots.map(({ circuit }) => totalAreaMm2(circuit)),
  );
  const lead = chooseLink(plan.system, ratingA, thickestMm2, 0);
  return {
    fittings: [
      {
        kind: "bankNegativeBar",
        node: null,
        rating: { ...ratingOf(first), ratingA },
        places: lead.cables + cablesIn(roots),
      },
    ],
    links: [{ ...lead, kind: "negativeLead", count: 1 }],
  };
}

function atNode(
  evaluated: Evaluated,
  node: NetworkNode,
  own: ListedCable | undefined,
  branches: readonly ListedCable[],
): Partial<Distribution> {
  const rating = own ? ratingOf(own) : null;
  const basis = own?.circuit.run.basis;
  if (own && node.kind === "main") return atBus(evaluated, own, branches);
  if (node.kind === "load" && node.cable.kind === "motor" && !node.parent)
    return { fittings: [{ kind: "isolator", node, rating, places: 0 }] };
  if (basis?.kind === "array") {
    const { highestA, coldV } = basis.figures;
    const rated = { ratingA: roundUp(highestA), minVoltageV: roundUp(coldV) };
    return {
      fittings: [{ kind: "arrayIsolator", node, rating: rated, places: 0 }],
    };
  }
  if (basis?.kind === "converter") {
    const [first, second] = branches;
    if (!first || !second) return {};
    const ratingA = ratingFrom(SAFETY_FACTOR * basis.converter.outputA);
    return {
      fittings: barsAt(
        node,
        { ...ratingOf(first), ratingA },
        1 + cablesIn(branches),
      ),
    };
  }
  if (node.kind !== "block") return {};
  const inBlocks = whoseFuse(
    branches,
    (place) => fitsBlock(place) || isBreaker(place),
  );
  return {
    inBlocks,
    fittings: [{ kind: "block", node, rating, places: waysFor(inBlocks) }],
  };
}

export function distributionOf(
  evaluated: Evaluated,
  cables: readonly ListedCable[],
): Distribution {
  const { runs, links, stringFuse } = evaluated.evaluation;
  const isPaired = evaluated.evaluation.bank.rows.every(
    ({ seriesCount }) => seriesCount === 1,
  );
  const fedFrom = (parent: NetworkNode | null): ListedCable[] =>
    cables.filter(({ node }) => node.parent === parent);
  const pieces: Partial<Distribution>[] = [
    {
      links: links ? [{ ...links, kind: "link", isPaired }] : [],
      linkFuses: stringFuse ? [{ ...stringFuse, kind: "strings" }] : [],
    },
    atBank(evaluated, fedFrom(null)),
    ...runs.map(({ node }) =>
      atNode(
        evaluated,
        node,
        cables.find((cable) => cable.node === node),
        fedFrom(node),
      ),
    ),
  ];
  return {
    fittings: pieces.flatMap((piece) => piece.fittings ?? []),
    links: pieces.flatMap((piece) => piece.links ?? []),
    linkFuses: pieces.flatMap((piece) => piece.linkFuses ?? []),
    inBlocks: pieces.flatMap((piece) => piece.inBlocks ?? []),
  };
}
