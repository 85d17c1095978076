import { roundUp, sum } from "sizing/arithmetic";
import type { Evaluation } from "sizing/evaluate";
import type { Plan } from "sizing/model/records";
import { bankCurrentA, chooseLink, type Links } from "sizing/wiring/links";
import {
  FUSE_RATINGS_A,
  SAFETY_FACTOR,
  smallestRating,
} from "sizing/wiring/protection";
import { totalFuseA, type CircuitResult } from "sizing/wiring/run";

/** The least that a bar, a block or a switch must be rated for. */
export interface Rating {
  ratingA: number;
  minVoltageV: number;
}

export interface BusBar extends Rating {
  /** The cables that end on it, its own feed among them. */
  terminals: number;
}

export interface NegativeBar extends BusBar {
  /** Its cable to the bank. Null where that is the main cable's negative. */
  lead: Pick<Links, "chosenSize" | "cables"> | null;
}

export interface BlockNeed {
  id: string;
  ways: number;
  /** Null while nothing is on it. */
  rating: Rating | null;
}

export interface Distribution {
  positiveBar: BusBar | null;
  negativeBar: NegativeBar | null;
  /** The bus's own negative bar, where `negativeBar` stands at the bank. The main cable's negative joins the two. */
  returnBar: BusBar | null;
  batterySwitch: Rating | null;
  /** By load id, for each motor that the battery switch does not cut off. */
  isolators: Map<string, Rating>;
  blocks: BlockNeed[];
}

const ratingFrom = (neededA: number): number =>
  smallestRating(FUSE_RATINGS_A, neededA) ?? roundUp(neededA);

/** Enough for the breaker too, which can be a size above the fuse. */
const protectionA = (circuit: CircuitResult): number =>
  Math.max(totalFuseA(circuit), circuit.breakerA ?? 0);

function ratingOf(circuit: CircuitResult): Rating {
  return {
    ratingA: Math.max(ratingFrom(circuit.designA), protectionA(circuit)),
    minVoltageV: circuit.run.fuseRequirement.minVoltageV,
  };
}

const cablesOf = (circuits: readonly CircuitResult[]): number =>
  sum(circuits, ({ cables }) => cables);

/** Everything returns through it, also what passes neither the main fuse nor the switch. */
function negativeBarOf(
  plan: Plan,
  { main, circuits }: Evaluation,
  atBattery: readonly CircuitResult[],
  positiveBar: BusBar | null,
): NegativeBar | null {
  const ownFeeds = atBattery.filter((circuit) => circuit !== main);
  const [firstOwn] = ownFeeds;
  if (!firstOwn) return positiveBar && { ...positiveBar, lead: null };
  if (atBattery.length === 1) return null;

  const ratingA = Math.max(
    ratingFrom(SAFETY_FACTOR * bankCurrentA(plan, circuits)),
    main ? ratingOf(main).ratingA : 0,
    ...ownFeeds.map(protectionA),
  );
  const thickestMm2 = Math.max(
    ...atBattery.map((each) => (each.chosenSize?.areaMm2 ?? 0) * each.cables),
  );
  const lead = chooseLink(plan.system, ratingA, thickestMm2, 0);
  return {
    ...ratingOf(firstOwn),
    ratingA,
    terminals: lead.cables + cablesOf(atBattery),
    lead,
  };
}

export function distributionOf(
  plan: Plan,
  evaluation: Evaluation,
): Distribution {
  const { main, feeders, runs } = evaluation;
  const fedFrom = (feed: string): CircuitResult[] =>
    runs.flatMap(({ parent, circuit }) =>
      parent === feed && circuit ? [circuit] : [],
    );
  const atBattery = fedFrom("battery");
  const onBus = fedFrom("bus");
  const positiveBar = main && {
    ...ratingOf(main),
    terminals: cablesOf([main, ...onBus]),
  };
  const negativeBar = negativeBarOf(plan, evaluation, atBattery, positiveBar);
  return {
    positiveBar,
    negativeBar,
    returnBar: negativeBar?.lead ? positiveBar : null,
    batterySwitch: main && ratingOf(main),
    isolators: new Map(
      atBattery
        .filter(({ run }) => run.isMotor)
        .map((motor) => [motor.run.subject.id ?? "", ratingOf(motor)]),
    ),
    blocks: plan.system.blocks.map(({ id }) => ({
      id,
      ways: sum(fedFrom(id), ({ fuseCount }) => fuseCount ?? 1),
      rating: feeders[id] ? ratingOf(feeders[id]) : null,
    })),
  };
}
