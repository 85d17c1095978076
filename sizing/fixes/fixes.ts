import type { PlanEdit } from "sizing/bank/edits";
import { evaluateBank, type BankEvaluation } from "sizing/bank/evaluateBank";
import type { Evaluation } from "sizing/evaluate";
import {
  gainedProblems,
  isAboutWiring,
  isCable,
  isSameFinding,
  isSameSubject,
  type Finding,
} from "sizing/findings";
import type { Component } from "sizing/model/component";
import type { Plan } from "sizing/model/records";
import { nodeOf } from "sizing/network/network";
import { hasChosenFuse, type CircuitResult } from "sizing/wiring/run";
import { circuitOf, runSizerFor, type RunSizer } from "sizing/wiring/wiring";
import { curesFor } from "./cures";
import type { FixHelp } from "./equipmentCures";
import { isBeyondCables } from "./fitting";
import { bestOf, type Outcome } from "./ranking";
import {
  hasKind,
  merged,
  subjectsOf,
  wayOf,
  withSteps,
  type Cure,
} from "./steps";
import { runsReached, trialFrom, trialOf, type Trial } from "./trial";

export interface Fix extends Outcome {
  /** Applies the steps to the plan's latest state. */
  edit: PlanEdit;
  plan: Plan;
  /** The finding's own run afterwards. */
  circuit: CircuitResult | null;
}

const MOST_FOLLOW_UPS = 10;

const PLAIN_HELP: FixHelp = {
  converterNames: (volts) => ({
    converter: `DC-DC ${volts} V`,
    block: `${volts} V`,
  }),
  fieldsOnVoltage: (_load, madeForV) => ({ madeForV, makerFuseA: null }),
};

function curesIn(trial: Trial, found: Finding, help: FixHelp): Cure[] {
  const node = isCable(found.subject) && nodeOf(trial.plan, found.subject);
  const circuit = node && trial.size(node);
  return node && circuit && isAboutWiring(found)
    ? curesFor(found, { ...trial, node, circuit, help })
    : [];
}

function findingIn(trial: Trial, found: Finding): Finding | undefined {
  const circuit = isCable(found.subject) && trial.circuitOf(found.subject);
  return (circuit || undefined)?.findings.find((each) =>
    isSameFinding(each, found),
  );
}

/** A new error is never worth it, nor a move to where the fuse no longer breaks enough. */
const isRefused = ({ severity, code }: Finding, steps: Cure): boolean =>
  severity === "error" || (code === "partBreaking" && hasKind(steps, "feed"));

/** A warning that is the fix's own to mend: on a run that it changes, or a converter that it fills. */
const isOwn = ({ code, subject }: Finding, steps: Cure): boolean =>
  code === "converterOverloaded" ||
  subjectsOf(steps).some((each) => isSameSubject(each, subject));

/** What a fix adds by itself moves nothing, and vouches for no rating. */
const mayFollow = (cure: Cure): boolean =>
  !hasKind(cure, "feed", "newConverter", "breaks", "ratedFor", "runsOn");

const onlyMends = (cure: Cure): boolean =>
  mayFollow(cure) && wayOf(cure) === 0 && !hasKind(cure, "noMakerFuse");

/** A cure, with whatever else it takes to end the finding and leave no run worse. Null where that fails. */
function followed(
  before: Trial,
  found: Finding,
  cure: Cure,
  help: FixHelp,
  followUps = MOST_FOLLOW_UPS,
): Fix | null {
  const steps = merged(cure);
  const edit: PlanEdit = (current) => withSteps(current, steps);
  const after = trialOf(edit(before.plan), before);
  const mending = (
    problem: Finding | undefined,
    suits = mayFollow,
  ): Fix | null => {
    const more = problem && curesIn(after, problem, help).find(suits);
    return more && followUps > 0
      ? followed(before, found, [...steps, ...more], help, followUps - 1)
      : null;
  };

  const left = findingIn(after, found);
  if (left) return mending(left);
  const runs = runsReached(before, after, subjectsOf(steps));
  const brings = runs.flatMap(({ was, now }) =>
    gainedProblems(was?.findings ?? [], now?.findings ?? []),
  );
  const refused = brings.find((each) => isRefused(each, steps));
  if (refused) return mending(refused);
  const circuit = isCable(found.subject)
    ? after.circuitOf(found.subject)
    : null;
  return (
    mending(
      brings.find((each) => isOwn(each, steps)),
      onlyMends,
    ) ?? {
      steps,
      runs,
      brings,
      edit,
      plan: after.plan,
      circuit,
    }
  );
}

/** Only other equipment changes what the bank gives or gets. */
function withBankWarnings(
  fix: Fix,
  known: readonly Finding[],
  components: readonly Component[],
): Fix {
  if (
    !hasKind(fix.steps, "newConverter", "dcdc", "controller", "anyController")
  )
    return fix;
  const gained = gainedProblems(
    known,
    evaluateBank(fix.plan, components).findings,
  );
  return { ...fix, brings: [...fix.brings, ...gained] };
}

/**
 * Up to three fixes of a wiring finding, the best first. Each clears it, and adds no error anywhere.
 * The last two are for a caller that has evaluated this plan, or part of it, already.
 */
export function fixesFor(
  plan: Plan,
  found: Finding,
  components: readonly Component[] = [],
  help: FixHelp = PLAIN_HELP,
  { bank, findings }: BankEvaluation = evaluateBank(plan, components),
  sized: RunSizer = runSizerFor(plan, bank, components),
): Fix[] {
  const before = trialFrom(plan, bank, sized, components);
  const current = findingIn(before, found);
  const fixes = (current ? curesIn(before, current, help) : [])
    .flatMap((cure) => followed(before, found, cure, help) ?? [])
    // A mere note is not worth a warning.
    .filter(({ brings }) => found.severity !== "note" || brings.length === 0);
  return bestOf(fixes).map((fix) =>
    withBankWarnings(fix, findings, components),
  );
}

/** The maker's fuse that no longer applies after a fix, if there is one. */
export function droppedFuseA({ runs }: Fix): number | null {
  const dropped = runs.find(
    ({ was, now }) =>
      was?.run.makerFuseA && !hasChosenFuse(was.run) && !now?.run.makerFuseA,
  );
  return dropped?.was?.run.makerFuseA ?? null;
}

const TOO_THIN: readonly Finding["code"][] = [
  "noSizeFits",
  "wireOverloaded",
  "wireBelowLeast",
  "dropExceeded",
  "criticalDrop",
  "totalDrop",
];

/** One thin wire can cause all of these. */
export const isTooThin = ({ code }: Finding): boolean =>
  TOO_THIN.includes(code);

/** Whether a run's wire is too thin, and the most cables of the thickest size would be too. */
export function isBeyondFix(evaluation: Evaluation, found: Finding): boolean {
  if (!isTooThin(found) || !isCable(found.subject)) return false;
  const circuit = circuitOf(evaluation, found.subject);
  if (!circuit) return false;
  const { run } = circuit;
  const limitPct =
    "limitPct" in found ? Math.min(run.limitPct, found.limitPct) : run.limitPct;
  return isBeyondCables({ ...run, limitPct });
}
