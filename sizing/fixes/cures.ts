import { exceeds, roundDown } from "sizing/arithmetic";
import { isSharedCable, type WiringFinding } from "sizing/findings";
import {
  nodesAbove,
  nodesBelow,
  type NetworkNode,
} from "sizing/network/network";
import { flowAt } from "sizing/wiring/currents";
import { breakingGivenAt } from "sizing/wiring/installed";
import {
  hasChosenFuse,
  totalAreaMm2,
  type CircuitResult,
  type Run,
} from "sizing/wiring/run";
import { WIRE_SIZES } from "sizing/wiring/wires";
import { arrangementCures, arrayCures } from "./arrayCures";
import {
  alternatorCures,
  largerConverter,
  supplyCures,
  voltageCures,
  type FixHelp,
} from "./equipmentCures";
import { curesToFit, curesToThin } from "./fitting";
import {
  moveTo,
  otherFuse,
  otherWire,
  sourceOf,
  when,
  type Cure,
} from "./steps";
import type { Trial } from "./trial";

/** The run that a finding is about, and what is around it. */
export interface Scene extends Trial {
  node: NetworkNode;
  circuit: CircuitResult;
  help: FixHelp;
}

/** A fuse this many times the need is a slip, and more copper is no answer to it. */
const OVERSIZE_RATIO = 3;

const applies = (cure: Cure): boolean => cure.length > 0;

const has = (
  { findings }: CircuitResult,
  code: WiringFinding["code"],
): boolean => findings.some((found) => found.code === code);

function isOversize({ run, designA }: CircuitResult): boolean {
  const givenA = run.ownFuseA || (run.pickedFuse?.ratingA ?? run.makerFuseA);
  return exceeds(givenA ?? 0, OVERSIZE_RATIO * designA);
}

const defaultLimit = (run: Run): Cure =>
  when(run.limitSource === "override", run, "defaultLimit", {
    dropLimitPct: null,
  });

const withoutMakerFuse = (run: Run): Cure =>
  run.makerFuseA === null || hasChosenFuse(run)
    ? []
    : [
        ...otherFuse(run),
        ...when(true, run, "noMakerFuse", { makerFuseA: null }),
      ];

/** One size up, as a floor that the app may still go above. */
function thickerWire(circuit: CircuitResult): Cure {
  const { run } = circuit;
  const size = WIRE_SIZES[run.standard][run.insulation].find(({ areaMm2 }) =>
    exceeds(areaMm2, totalAreaMm2(circuit)),
  );
  if (!size || run.givenWire?.isInstalled || has(circuit, "terminalTooSmall"))
    return [];
  return when(true, run, "wire", {
    leastWire: size.label,
    ...otherWire(run)[0]?.changes,
  });
}

/** The wire, and the fuse where that is at fault too. */
const faultyParts = ({ run, replacement }: CircuitResult): Cure => [
  ...otherWire(run),
  ...(replacement?.fuse ? otherFuse(run) : []),
];

/** No fuse is advised for a wire that cannot carry it. */
function faultyFuse(circuit: CircuitResult): Cure {
  const fuse = otherFuse(circuit.run);
  return applies(fuse) && has(circuit, "wireOverloaded")
    ? [...otherWire(circuit.run), ...fuse]
    : fuse;
}

/** Takes the heaviest of what shares a main cable or feeder off it. */
function ownFeed({ plan, node, circuit, size }: Scene): Cure {
  if (!isSharedCable(node.subject)) return [];
  const devices = nodesBelow(node).filter(
    ({ kind }) => kind === "load" || kind === "charger",
  );
  const wanted = circuit.run.basis.kind === "chargers" ? "charger" : "load";
  const [heaviest] = devices
    .filter(
      ({ kind, hasCable, converters }) =>
        kind === wanted && hasCable && converters.length === 0,
    )
    .map((each) => {
      const { runningA, startUpA, chargeA } = flowAt(each);
      return { each, amps: wanted === "load" ? runningA + startUpA : chargeA };
    })
    .sort((a, b) => b.amps - a.amps);
  const run = heaviest && size(heaviest.each)?.run;
  // Moving the only one would just move the problem.
  return run && devices.length > 1
    ? moveTo(plan, heaviest.each, run, "battery")
    : [];
}

/** The cables before a run, up to its source. */
function cablesBefore({ node, size }: Scene): CircuitResult[] {
  return nodesAbove(node)
    .filter(({ converters }) => converters.length === node.converters.length)
    .flatMap((each) => size(each) ?? []);
}

/** A given wire that is thinner than the app's choice, also where that is beyond one cable. */
const thinParts = (circuit: CircuitResult): Cure =>
  circuit.replacement?.wire || circuit.advised?.chosenSize === null
    ? faultyParts(circuit)
    : [];

/** The load's own wire, a limit on the way, or else the cable that loses most. */
function wayCures(scene: Scene, totalPct: number): Cure[] {
  const { plan, circuit } = scene;
  const { run } = circuit;
  const way = [circuit, ...cablesBefore(scene)];
  const leftPct =
    roundDown(10 * (totalPct - (run.upstream?.countedPct ?? 0))) / 10;
  const needsLess =
    run.limitPct > leftPct && leftPct > plan.system.defaultDropPct;
  const causes = [
    thinParts(circuit),
    ...way.map((each) => defaultLimit(each.run)),
    when(needsLess, run, "lowerLimit", { dropLimitPct: leftPct }),
  ].filter(applies);
  if (causes.length > 0) return causes;
  return way
    .filter(({ dropPct }) => dropPct)
    .sort((a, b) => (b.dropPct ?? 0) - (a.dropPct ?? 0))
    .flatMap((each) => [thinParts(each), thickerWire(each)])
    .filter(applies)
    .slice(0, 1);
}

/** The branch's own fuse, or unless that is oversize, what keeps the fuse before it small. */
function orderCures(scene: Scene): Cure[] {
  const { plan, node, circuit } = scene;
  const own = faultyFuse(circuit);
  const [before] = cablesBefore(scene);
  if (!before || (applies(own) && isOversize(circuit))) return [own];
  return [
    own,
    faultyFuse(before),
    [...otherWire(before.run), ...otherFuse(before.run)],
    moveTo(plan, node, circuit.run, "battery"),
  ];
}

function cableCures(found: WiringFinding, scene: Scene): Cure[] {
  const { plan, node, circuit } = scene;
  const { run } = circuit;
  const feed = (place: string): Cure => moveTo(plan, node, run, place);
  switch (found.code) {
    case "noSizeFits":
      if (!found.blamedFuse || !isOversize(circuit))
        return [...curesToFit(circuit), ownFeed(scene)];
      return [otherFuse(run), withoutMakerFuse(run)];
    case "wireOverloaded":
    case "wireBelowLeast":
    case "dropExceeded":
    case "dryWire":
      return [faultyParts(circuit)];
    case "unfused":
    case "fuseAboveWire":
    case "fuseAboveMaker":
    case "fuseTooSmall":
    case "partVoltage":
    case "bladeOnCharger":
      return [faultyFuse(circuit)];
    case "fuseVoltage": {
      const { subject, ownBreakingA } = run;
      const changes = { ownFuseV: node.voltage, ownBreakingA };
      return [
        faultyFuse(circuit),
        [{ kind: "ratedFor", subject, changes, ratedV: found.neededV }],
      ];
    }
    case "partBreaking":
      return [
        faultyFuse(circuit),
        feed("bus"),
        found.of === "slow" ? withoutMakerFuse(run) : [],
        when(found.of === "installed" && !found.breaksA, run, "breaks", {
          ownBreakingA: found.neededA,
          ...breakingGivenAt(run),
        }),
      ];
    case "criticalDrop":
    case "totalDrop":
      return [...wayCures(scene, found.limitPct), feed("battery")];
    case "nearDropLimit":
      return [thickerWire(circuit)];
    case "mainBelowBranch":
      return orderCures(scene);
    case "blockCircuit":
      return [feed(node.converters[0]?.id ?? sourceOf(node))];
    case "alternatorSwitched":
      return [feed("battery")];
    case "terminalTooSmall":
      return [
        defaultLimit(run),
        ...(node.kind === "array" ? arrangementCures(node) : []),
        ...curesToThin(circuit, found.terminalMm2),
      ];
    default:
      return [];
  }
}

function equipmentCures(found: WiringFinding, scene: Scene): Cure[] {
  const { plan, node, circuit, components, help } = scene;
  if (found.code === "deviceVoltage" && node.kind === "load")
    return voltageCures(plan, node, circuit.run, found.madeForV, help);
  if (found.code === "alternatorUnlimited" && node.kind === "charger")
    return alternatorCures(node);
  if (found.code === "supplyVoltage" && node.kind === "supply")
    return supplyCures(node, found.madeForV);
  if ("advisedA" in found && node.kind === "block")
    return [largerConverter(node, found.advisedA)];
  return found.code.startsWith("array") && node.kind === "array"
    ? arrayCures(node, components)
    : [];
}

/** What may end a finding. Whether it does, and at what cost, shows when it is tried. */
export function curesFor(found: WiringFinding, scene: Scene): Cure[] {
  return [...cableCures(found, scene), ...equipmentCures(found, scene)].filter(
    applies,
  );
}
