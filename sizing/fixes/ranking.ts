import { sum } from "sizing/arithmetic";
import type { Finding } from "sizing/findings";
import { totalAreaMm2, type CircuitResult } from "sizing/wiring/run";
import { areAlike, hasKind, STEP_KINDS, wayOf, type Cure } from "./steps";
import type { ChangedRun } from "./trial";

/** What a fix is judged by. */
export interface Outcome {
  steps: Cure;
  /** Every run that it reaches, before and after. */
  runs: ChangedRun[];
  /** The warnings that the plan gains. */
  brings: Finding[];
}

const MOST_FIXES = 3;

/** In mm² × m. A cable with no length counts as a metre. */
const copperToBuy = (circuit: CircuitResult | null): number =>
  !circuit || circuit.run.givenWire?.isInstalled
    ? 0
    : totalAreaMm2(circuit) * (circuit.run.lengthOneWayM ?? 1);

/** The first that differs decides. */
function costsOf({ steps, brings, runs }: Outcome): number[] {
  return [
    wayOf(steps),
    brings.length,
    steps.filter(({ kind }) => "buys" in STEP_KINDS[kind]).length,
    sum(runs, ({ was, now }) => copperToBuy(now) - copperToBuy(was)),
  ];
}

function byCost(a: Outcome, b: Outcome): number {
  const others = costsOf(b);
  const leads = costsOf(a).map((cost, index) => cost - (others[index] ?? 0));
  return leads.find((lead) => lead !== 0) ?? 0;
}

/** A fix that holds all of another is no second answer. Each arrangement of panels is one. */
const holds = (fix: Outcome, other: Outcome): boolean =>
  other.steps.every((step) =>
    fix.steps.some(
      (own) =>
        areAlike(own, step) && own.changes.series === step.changes.series,
    ),
  );

/** The few to offer, in their order. One that drops a maker's fuse is left out wherever another keeps it. */
export function bestOf<Fix extends Outcome>(fixes: readonly Fix[]): Fix[] {
  const keeping = fixes.filter(({ steps }) => !hasKind(steps, "noMakerFuse"));
  return (keeping.length > 0 ? keeping : [...fixes])
    .sort((a, b) => a.steps.length - b.steps.length)
    .filter((fix, at, all) => !all.slice(0, at).some((o) => holds(fix, o)))
    .sort(byCost)
    .slice(0, MOST_FIXES);
}
