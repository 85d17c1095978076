import { isSameSubject } from "sizing/findings";
import type { CableEdit, CableSubject } from "sizing/model/cables";
import type { Plan } from "sizing/model/records";
import { moveEdits } from "sizing/network/moving";
import {
  isSwitched,
  nodeAt,
  nodesBelow,
  type NetworkNode,
} from "sizing/network/network";
import { replacementChanges } from "sizing/wiring/installed";
import { isCritical } from "sizing/wiring/needs";
import { hasChosenFuse, type Run } from "sizing/wiring/run";
import { withRewiring, type Rewiring } from "./converters";

/** In the order that fixes are offered: what mends a run where it is, what moves it, and what only the user can vouch for. */
const WAYS = ["mends", "moves", "assumes"] as const;

/** `buys` marks a part that the plan did not have to buy before. */
export const STEP_KINDS = {
  cables: { way: "mends" },
  marine: { way: "mends" },
  wire: { way: "mends" },
  appWire: { way: "mends" },
  appFuse: { way: "mends" },
  noMakerFuse: { way: "mends" },
  defaultLimit: { way: "mends" },
  lowerLimit: { way: "mends" },
  arrange: { way: "mends" },
  newWire: { way: "mends", buys: true },
  newFuse: { way: "mends", buys: true },
  fitFuse: { way: "mends", buys: true },
  newConverter: { way: "mends", buys: true },
  largerConverter: { way: "mends", buys: true },
  controller: { way: "mends", buys: true },
  dcdc: { way: "mends", buys: true },
  otherCharger: { way: "mends", buys: true },
  feed: { way: "moves" },
  openAir: { way: "assumes" },
  coolRoute: { way: "assumes" },
  limit: { way: "assumes" },
  shorter: { way: "assumes" },
  anyController: { way: "assumes", buys: true },
  breaks: { way: "assumes" },
  ratedFor: { way: "assumes" },
  runsOn: { way: "assumes" },
  limited: { way: "assumes" },
  starter: { way: "assumes" },
} as const satisfies Record<
  string,
  { way: (typeof WAYS)[number]; buys?: true }
>;

/** One thing that the user can change. `kind` names it for the button. */
export interface FixStep extends CableEdit {
  kind: keyof typeof STEP_KINDS;
  /** What it takes beside its subject's own record. */
  also?: Partial<Rewiring>;
  /** The library product that it brings. */
  productName?: string;
  /** What the user vouches that a fuse is rated for. */
  ratedV?: number;
}

/** Steps that together should end a finding. An empty one does not apply. */
export type Cure = FixStep[];

const editsOf = (step: FixStep): CableEdit[] => [
  step,
  ...(step.also?.edits ?? []),
];

export function withSteps(plan: Plan, steps: readonly FixStep[]): Plan {
  return withRewiring(plan, {
    blocks: steps.flatMap(({ also }) => also?.blocks ?? []),
    edits: steps.flatMap(editsOf),
  });
}

export const hasKind = (steps: Cure, ...kinds: FixStep["kind"][]): boolean =>
  steps.some(({ kind }) => kinds.includes(kind));

/** The place in `WAYS` of its furthest step. */
export const wayOf = (steps: Cure): number =>
  Math.max(...steps.map(({ kind }) => WAYS.indexOf(STEP_KINDS[kind].way)));

export const areAlike = (a: FixStep, b: FixStep): boolean =>
  a.kind === b.kind && isSameSubject(a.subject, b.subject);

/** Of two steps that are alike, the later goes further. */
export const merged = (steps: Cure): Cure =>
  steps.filter(
    (step, index) => !steps.slice(index + 1).some((s) => areAlike(s, step)),
  );

export const subjectsOf = (steps: Cure): CableSubject[] =>
  steps.flatMap(editsOf).map(({ subject }) => subject);

export const when = (
  applies: unknown,
  { subject }: Pick<Run, "subject">,
  kind: FixStep["kind"],
  changes: FixStep["changes"],
): Cure => (applies ? [{ kind, subject, changes }] : []);

/** Leaves the wire to the app, where the user gave one. */
export const otherWire = (run: Run): Cure =>
  when(
    run.givenWire,
    run,
    run.givenWire?.isInstalled ? "newWire" : "appWire",
    replacementChanges(run, { wire: true, fuse: false }),
  );

/** Leaves the fuse to the app or the device's maker, where the user gave one. */
export function otherFuse(run: Run): Cure {
  const { ownFuseA, pickedFuse } = run;
  return when(
    ownFuseA !== null || pickedFuse || hasChosenFuse(run),
    run,
    ownFuseA === null ? "appFuse" : ownFuseA > 0 ? "newFuse" : "fitFuse",
    replacementChanges(run, { wire: false, fuse: true }),
  );
}

const mustStayLive = (node: NetworkNode): boolean =>
  isCritical(node) ||
  (node.kind === "charger" && node.cable.type === "alternator");

/** Never puts an alternator or a critical load behind the battery switch. An installed wire cannot grow, so it is replaced. */
export function moveTo(
  plan: Plan,
  node: NetworkNode,
  run: Run,
  feed: string,
): Cure {
  const place = nodeAt(plan, feed);
  const cutsOff =
    place &&
    isSwitched(place) &&
    !isSwitched(node) &&
    [node, ...nodesBelow(node)].some(mustStayLive);
  const canMove = ["load", "block", "charger"].includes(node.kind);
  if (!canMove || cutsOff || feed === node.feed) return [];
  const [own, ...edits] = moveEdits(plan, node, feed);
  const grows = own.changes.lengthOneWayM && run.givenWire?.isInstalled;
  return [
    { kind: "feed", ...own, also: { edits } },
    ...(grows ? otherWire(run) : []),
  ];
}

/** The bus or the battery, whichever keeps a run on its side of the switch. */
export const sourceOf = (node: NetworkNode): string =>
  isSwitched(node) ? "bus" : "battery";
