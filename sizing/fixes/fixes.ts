import { roundUp } from "sizing/arithmetic";
import { measureDays } from "sizing/bank/measureDays";
import {
  isAboutWiring,
  isCable,
  isSameSubject,
  type Finding,
} from "sizing/findings";
import { withEdits, type CableSubject } from "sizing/model/cables";
import type { Component } from "sizing/model/component";
import { RANGES } from "sizing/model/limits";
import type { Plan } from "sizing/model/records";
import { nodeOf, nodesAbove } from "sizing/network/network";
import type { CircuitResult } from "sizing/wiring/run";
import { sizerFor } from "sizing/wiring/sizer";
import { thickestFor } from "sizing/wiring/wires";
import { candidatesFor, type FixStep } from "./candidates";
import { searchFixes } from "./search";

export interface Fix {
  /** `withEdits` applies them to a plan. */
  edits: FixStep[];
  plan: Plan;
  /** The run that shows the result: the finding's own, or the one other cable that the fix changes. */
  circuit: CircuitResult | null;
}

/** A new error is never worth it, nor a fuse that no longer breaks enough. A mere note is not worth a warning either. */
function isWorse(
  before: CircuitResult | null,
  after: CircuitResult | null,
  mended: Finding,
): boolean {
  return (after?.findings ?? []).some(
    ({ code, severity }) =>
      !before?.findings.some((was) => was.code === code) &&
      (severity === "error" ||
        (severity === "warning" && mended.severity === "note") ||
        (code === "partBreaking" &&
          Boolean(before?.chosenSize) &&
          before?.run.upstream !== null)),
  );
}

/** The lowest limit that the thickest wire meets. */
function leastLimitPct({ run, minAreaMm2, cables }: CircuitResult): number {
  const neededPct =
    (run.limitPct * minAreaMm2) / (cables * thickestFor(run).areaMm2);
  return Math.max(RANGES.dropPct.min, roundUp(10 * neededPct) / 10);
}

/** Up to three fixes, the best first. Each clears the finding, and gives no run that it changes a new error. */
export function fixesFor(
  plan: Plan,
  found: Finding,
  components: readonly Component[] = [],
): Fix[] {
  if (!isAboutWiring(found) || !isCable(found.subject)) return [];
  const target = found.subject;

  // No fix touches the bank, so each try sizes only the runs that it is judged by.
  const { bank } = measureDays(plan).decidingDay;
  function circuitsIn(
    tried: Plan,
  ): (subject: CableSubject) => CircuitResult | null {
    const size = sizerFor(tried, bank, components);
    return (subject) => {
      const node = nodeOf(tried, subject);
      return node ? size(node) : null;
    };
  }
  const before = circuitsIn(plan);
  const [node, circuit] = [nodeOf(plan, target), before(target)];
  if (!node || !circuit) return [];

  function tryEdits(edits: FixStep[]): Fix | null {
    const changed = withEdits(plan, edits);
    const after = circuitsIn(changed);
    const result = after(target);
    if (result?.findings.some(({ code }) => code === found.code)) return null;
    // A run that moves to the bus also loads the main cable.
    const touched = edits.flatMap(({ subject, changes }) => {
      const moved = changes.feed && nodeOf(changed, subject);
      return [
        subject,
        ...(moved ? nodesAbove(moved) : []).map((each) => each.subject),
      ];
    });
    if (
      [target, ...touched].some((each) =>
        isWorse(before(each), after(each), found),
      )
    )
      return null;

    const others = edits.filter((edit) => !isSameSubject(edit.subject, target));
    const [other] = others;
    const showsOther =
      other && other.kind !== "batteryFeed" && others.length === edits.length;
    return {
      edits,
      plan: changed,
      circuit: showsOther ? after(other.subject) : result,
    };
  }

  function withLeastLimit(fix: Fix): Fix {
    const { circuit: result, edits } = fix;
    if (!result || !edits.some(({ kind }) => kind === "limit")) return fix;
    const changes = { dropLimitPct: leastLimitPct(result) };
    return (
      tryEdits(
        edits.map((edit) =>
          edit.kind === "limit" ? { ...edit, changes } : edit,
        ),
      ) ?? fix
    );
  }

  const candidates = candidatesFor(found, circuit, {
    plan,
    node,
    upstream: circuit.run.upstream
      ? nodesAbove(node).flatMap(({ subject }) => before(subject) ?? [])
      : [],
  });
  const fixes = searchFixes(target, candidates, tryEdits).map(withLeastLimit);
  const [thicker] = fixes.filter(({ edits }) =>
    edits.every(({ kind }) => kind === "wire"),
  );
  // The app's own choice is no second answer where it is that same wire.
  return fixes.filter(
    (fix) =>
      !(
        fix.edits.every(({ kind }) => kind === "appWire") &&
        thicker &&
        fix.circuit?.chosenSize === thicker.circuit?.chosenSize
      ),
  );
}
