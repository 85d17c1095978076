import { exceeds } from "sizing/arithmetic";
import { isSharedCable, type WiringFinding } from "sizing/findings";
import { type CableEdit, type CableSubject } from "sizing/model/cables";
import { RANGES } from "sizing/model/limits";
import type { Plan } from "sizing/model/records";
import { moveEdits } from "sizing/network/moving";
import { nodesBelow, type NetworkNode } from "sizing/network/network";
import { flowAt } from "sizing/wiring/currents";
import { GENERAL_DROP_PCT } from "sizing/wiring/dropLimits";
import { FUSE_RATINGS_A, smallestRating } from "sizing/wiring/protection";
import { isAlternator, type CircuitResult } from "sizing/wiring/run";
import { sizeRun } from "sizing/wiring/sizeRun";
import type { WireSize } from "sizing/wiring/wires";

/** One thing that the user can change. `kind` names it for the button. */
export interface FixStep extends CableEdit {
  kind:
    | "cables"
    | "openAir"
    | "marine"
    | "coolRoute"
    | "limit"
    | "defaultLimit"
    | "wire"
    | "appWire"
    | "fuse"
    | "appFuse"
    | "noMakerFuse"
    | "batteryFeed"
    | "busFeed";
}

/** A fix needs one of `cures`. `aids` only join one that would leave the run with no size. */
export interface Candidates {
  cures: FixStep[];
  aids: FixStep[];
}

interface Installation {
  plan: Plan;
  node: NetworkNode;
  /** The feeder and the main cable that a run hangs on, nearest first. */
  upstream: CircuitResult[];
}

/** A fuse this many times the need is a slip, and more copper is no answer to it. */
const OVERSIZE_RATIO = 3;

const when = (
  applies: unknown,
  subject: CableSubject,
  kind: FixStep["kind"],
  changes: FixStep["changes"],
): FixStep[] => (applies ? [{ kind, subject, changes }] : []);

const appWire = ({ run }: CircuitResult): FixStep[] =>
  when(run.givenWire, run.subject, "appWire", {
    ownWire: null,
    wireComponentId: null,
  });
const appFuse = ({ run }: CircuitResult): FixStep[] =>
  when(run.pickedFuse, run.subject, "appFuse", { fuseComponentId: null });
const noMakerFuse = ({ run }: CircuitResult): FixStep[] =>
  when(run.makerFuseA, run.subject, "noMakerFuse", { makerFuseA: null });
const defaultLimit = ({ run }: CircuitResult): FixStep[] =>
  when(run.limitSource === "override", run.subject, "defaultLimit", {
    dropLimitPct: null,
  });

const refeed = (
  plan: Plan,
  node: NetworkNode,
  feed: "bus" | "battery",
): FixStep => ({
  kind: `${feed}Feed`,
  ...moveEdits(plan, node, feed)[0],
});

const batteryFeed = (
  { run }: CircuitResult,
  { plan, node }: Installation,
): FixStep[] => (run.upstream ? [refeed(plan, node, "battery")] : []);

/** Never for what was put on the battery so that its switch cannot cut it off. */
function busFeed(
  { run }: CircuitResult,
  { plan, node }: Installation,
): FixStep[] {
  const { kind } = run.subject;
  if (
    kind === "main" ||
    kind === "supply" ||
    isAlternator(run) ||
    (!run.upstream && (run.isCritical || run.limitSource === "sharedCritical"))
  )
    return [];
  return [refeed(plan, node, "bus")];
}

/** A 70 °C wire from the library is not swapped for the system's 105 °C cable unsaid. */
function insulationKept({ run }: CircuitResult): { insulation?: "standard" } {
  return run.insulation === "marine" &&
    run.givenWire?.size.insulation === "standard"
    ? { insulation: "standard" }
    : {};
}

const ownWire = (circuit: CircuitResult, size: WireSize | null): FixStep[] =>
  when(size, circuit.run.subject, "wire", {
    ownWire: size?.label ?? null,
    wireComponentId: null,
    ...insulationKept(circuit),
  });

/** The size that would do, in the given wire's own standard. */
function thickerWire(circuit: CircuitResult): FixStep[] {
  const { run } = circuit;
  const standard = run.givenWire?.size.standard;
  return standard
    ? ownWire(
        circuit,
        sizeRun({
          ...run,
          ...insulationKept(circuit),
          standard,
          givenWire: null,
        }).chosenSize,
      )
    : [];
}

function moreCables({ run: { subject, cables } }: CircuitResult): FixStep[] {
  return Array.from({ length: RANGES.cables.max - cables }, (_, index) => ({
    kind: "cables",
    subject,
    changes: { cables: cables + index + 1 },
  }));
}

function coolerCable({ run }: CircuitResult): FixStep[] {
  return [
    ...when(run.routing !== "open", run.subject, "openAir", {
      routing: "open",
    }),
    ...when(run.insulation !== "marine", run.subject, "marine", {
      insulation: "marine",
    }),
  ];
}

/** The most that the run may have. A fix then asks for no more of it than it needs. */
function higherLimit({ run }: CircuitResult): FixStep[] {
  const isGeneral =
    run.subject.kind === "supply" ||
    run.basis.kind === "power" ||
    run.basis.kind === "startUp";
  const leftPct =
    Math.floor(10 * (GENERAL_DROP_PCT - (run.upstream?.dropPct ?? 0))) / 10;
  const mayRise =
    isGeneral &&
    !run.isCritical &&
    leftPct > Math.max(run.limitPct, RANGES.dropPct.min);
  return when(mayRise, run.subject, "limit", { dropLimitPct: leftPct });
}

/** Takes the heaviest of what shares a main cable or feeder off it. */
function ownFeed(
  { run: { subject, basis } }: CircuitResult,
  { plan, node }: Installation,
): FixStep[] {
  if (!isSharedCable(subject)) return [];
  const devices = nodesBelow(node).filter(
    ({ kind }) => kind === "load" || kind === "charger",
  );
  const currentOf = (each: NetworkNode): number => {
    const { runningA, startUpA, chargeA } = flowAt(each);
    return each.kind === "load" ? runningA + startUpA : chargeA;
  };
  const [heaviest] = devices
    .filter(
      ({ kind, hasCable }) =>
        hasCable && kind === (basis.kind === "chargers" ? "charger" : "load"),
    )
    .sort((a, b) => currentOf(b) - currentOf(a));
  // Moving the only one would just move the problem.
  return heaviest && devices.length > 1
    ? [refeed(plan, heaviest, "battery")]
    : [];
}

/** The next standard rating, for the main cable or feeder that a larger fuse hangs on. */
function largerFuse(
  feeder: CircuitResult | undefined,
  neededA: number,
): FixStep[] {
  const makerFuseA = smallestRating(FUSE_RATINGS_A, neededA);
  return feeder
    ? when(makerFuseA && !feeder.run.pickedFuse, feeder.run.subject, "fuse", {
        makerFuseA,
      })
    : [];
}

function oversizeFuse(circuit: CircuitResult): FixStep[] {
  const { pickedFuse, makerFuseA } = circuit.run;
  if (
    !exceeds(
      pickedFuse?.ratingA ?? makerFuseA ?? 0,
      OVERSIZE_RATIO * circuit.designA,
    )
  )
    return [];
  return pickedFuse ? appFuse(circuit) : noMakerFuse(circuit);
}

/** The best first: those that assume nothing about the installation lead. */
export function candidatesFor(
  found: WiringFinding,
  circuit: CircuitResult,
  installation: Installation,
): Candidates {
  const { upstream } = installation;
  const { subject, engineSpace } = circuit.run;
  const room = [
    ...moreCables(circuit),
    ...ownFeed(circuit, installation),
    ...coolerCable(circuit),
    ...higherLimit(circuit),
    ...appFuse(circuit),
  ];
  const lastResorts = [
    ...appWire(circuit),
    ...when(engineSpace, subject, "coolRoute", { engineSpace: false }),
  ];
  const curedBy = (...cures: FixStep[][]): Candidates => ({
    cures: cures.flat(),
    aids: [...room, ...lastResorts],
  });

  switch (found.code) {
    case "noSizeFits": {
      const slip = found.blamedFuse ? oversizeFuse(circuit) : [];
      return curedBy(slip.length > 0 ? slip : [...room, ...lastResorts]);
    }
    case "fuseAboveWire":
    case "wireOverloaded": {
      const slip = oversizeFuse(circuit);
      return curedBy(
        slip.filter(({ kind }) => kind === "appFuse"),
        thickerWire(circuit),
        appWire(circuit),
      );
    }
    case "dropExceeded":
      return curedBy(thickerWire(circuit), appWire(circuit));
    case "dryWire":
      return curedBy(appWire(circuit));
    case "fuseAboveMaker":
    case "partVoltage":
      return curedBy(appFuse(circuit));
    case "fuseTooSmall":
      // A device's own maker may not be overruled with a larger fuse.
      return curedBy(
        appFuse(circuit),
        isSharedCable(subject) ? noMakerFuse(circuit) : [],
      );
    case "partBreaking":
      return curedBy(
        appFuse(circuit),
        circuit.run.isMotor ? noMakerFuse(circuit) : [],
        busFeed(circuit, installation),
      );
    case "criticalDrop":
    case "totalDrop":
      return curedBy(
        ...[circuit, ...upstream].flatMap((each) => [
          defaultLimit(each),
          appWire(each),
        ]),
        batteryFeed(circuit, installation),
      );
    case "nearDropLimit":
      return { cures: ownWire(circuit, found.nextSize), aids: [] };
    case "mainBelowBranch":
      return {
        cures: [
          ...largerFuse(upstream[0], found.fuseA),
          ...batteryFeed(circuit, installation),
        ],
        aids: [],
      };
    case "alternatorSwitched":
      return curedBy(batteryFeed(circuit, installation));
    case "blockCircuit":
      return { cures: busFeed(circuit, installation), aids: [] };
    default:
      return { cures: [], aids: [] };
  }
}
