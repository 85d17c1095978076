import { exceeds } from "sizing/arithmetic";
import type { WiringFinding } from "sizing/findings";
import {
  cableOf,
  type CableEdit,
  type CableSubject,
} from "sizing/model/cables";
import { RANGES } from "sizing/model/limits";
import type { Plan } from "sizing/model/records";
import { runningA, startUpA } from "sizing/wiring/currents";
import { GENERAL_DROP_PCT } from "sizing/wiring/dropLimits";
import type { CircuitResult } from "sizing/wiring/run";
import { sizeRun } from "sizing/wiring/sizeRun";
import type { Tree } from "sizing/wiring/tree";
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
const batteryFeed = ({ run }: CircuitResult): FixStep[] =>
  when(run.upstream, run.subject, "batteryFeed", { feed: "battery" });
const busFeed = ({ run: { subject } }: CircuitResult): FixStep[] =>
  when(
    subject.kind !== "main" && subject.kind !== "supply",
    subject,
    "busFeed",
    { feed: "bus" },
  );
const ownWire = ({ run }: CircuitResult, size: WireSize | null): FixStep[] =>
  when(size, run.subject, "wire", {
    ownWire: size?.label ?? null,
    wireComponentId: null,
  });

/** The size that would do, in the given wire's own standard. */
function thickerWire(circuit: CircuitResult): FixStep[] {
  const { run } = circuit;
  const standard = run.givenWire?.size.standard;
  return standard
    ? ownWire(
        circuit,
        sizeRun({ ...run, standard, givenWire: null }).chosenSize,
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
  { run: { subject, voltage, basis } }: CircuitResult,
  tree: Tree,
): FixStep[] {
  if (subject.kind !== "main" && subject.kind !== "block") return [];
  const feed = subject.id ?? "bus";
  const { loads, chargers } = tree.behind(feed);
  const [heaviest] = (
    basis.kind === "chargers"
      ? tree.chargersOn(feed).map(({ id, outputA }) => ({
          kind: "charger" as const,
          id,
          currentA: outputA,
        }))
      : loads.map((load) => ({
          kind: "load" as const,
          id: load.id,
          currentA: runningA(load, voltage) + startUpA(load, voltage),
        }))
  ).sort((a, b) => b.currentA - a.currentA);
  // Moving the only one would just move the problem.
  return heaviest
    ? when(
        loads.length + chargers.length > 1,
        { kind: heaviest.kind, id: heaviest.id },
        "batteryFeed",
        { feed: "battery" },
      )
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

/** The best first: those that assume nothing about the installation lead. `upstream` is nearest first. */
export function candidatesFor(
  plan: Plan,
  found: WiringFinding,
  circuit: CircuitResult,
  upstream: readonly CircuitResult[],
  tree: Tree,
): Candidates {
  const { subject, engineSpace } = circuit.run;
  const room = [
    ...moreCables(circuit),
    ...ownFeed(circuit, tree),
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
      return curedBy(appFuse(circuit), noMakerFuse(circuit));
    case "partBreaking":
      return curedBy(
        appFuse(circuit),
        circuit.run.isMotor ? noMakerFuse(circuit) : [],
        busFeed(circuit),
      );
    case "criticalDrop":
    case "totalDrop":
      return curedBy(
        ...[circuit, ...upstream].flatMap((each) => [
          defaultLimit(each),
          appWire(each),
        ]),
        batteryFeed(circuit),
      );
    case "nearDropLimit":
      return { cures: ownWire(circuit, found.nextSize), aids: [] };
    case "mainBelowBranch": {
      const feeder = upstream[0]?.run.subject;
      const isFree = feeder && cableOf(plan, feeder)?.fuseComponentId === null;
      return {
        cures: [
          ...(feeder
            ? when(isFree, feeder, "fuse", { makerFuseA: found.fuseA })
            : []),
          ...batteryFeed(circuit),
        ],
        aids: [],
      };
    }
    case "blockCircuit":
      return { cures: busFeed(circuit), aids: [] };
    case "blockTotal":
    case "noStringFuse":
      return { cures: [], aids: [] };
  }
}
