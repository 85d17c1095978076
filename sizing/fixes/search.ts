import { isSameSubject, type Subject } from "sizing/findings";
import type { Candidates, FixStep } from "./candidates";

const MOST_FIXES = 3;

/** Two numbers of cables, or two choices of one wire, exclude each other. */
function clash(a: FixStep, b: FixStep): boolean {
  return (
    isSameSubject(a.subject, b.subject) &&
    Object.keys(a.changes).some((field) => field in b.changes)
  );
}

const areAlike = (a: FixStep, b: FixStep): boolean =>
  a.kind === b.kind && clash(a, b);

/** Tries single steps, then pairs, then the fewest of all of them. `tryEdits` is null for what does not work. */
export function searchFixes<Fix>(
  target: Subject,
  { cures, aids }: Candidates,
  tryEdits: (edits: FixStep[]) => Fix | null,
): Fix[] {
  const fixes: Fix[] = [];
  const offered: FixStep[][] = [];

  function offer(edits: FixStep[]): void {
    // What holds a working fix, or is one with more cables, is no other answer.
    const isRedundant = offered.some((known) =>
      known.every((edit) => edits.some((each) => areAlike(edit, each))),
    );
    const fix =
      fixes.length < MOST_FIXES && !isRedundant ? tryEdits(edits) : null;
    if (!fix) return;
    fixes.push(fix);
    offered.push(edits);
  }

  for (const cure of cures) offer([cure]);
  if (fixes.length > 0) return fixes;

  const all = [
    ...cures,
    ...aids.filter((aid) => !cures.some((cure) => areAlike(cure, aid))),
  ];
  // Of steps that clash the last goes furthest: the most cables, and the app's own wire.
  const furthest = all.filter(
    (edit, index) => !all.slice(index + 1).some((later) => clash(edit, later)),
  );
  // Another feed, or a change to another cable, can make matters worse.
  const everything = [
    furthest.filter(({ changes }) => !changes.feed),
    furthest.filter(({ subject }) => isSameSubject(subject, target)),
    furthest,
  ].find((edits) => edits.length > 0 && tryEdits(edits));
  if (!everything) return [];

  cures.forEach((cure, index) => {
    for (const other of all.slice(index + 1))
      if (!clash(cure, other)) offer([cure, other]);
  });
  if (fixes.length > 0) return fixes;

  offer(
    everything.reduceRight((needed, edit) => {
      const without = needed.filter((each) => each !== edit);
      return tryEdits(without) ? without : needed;
    }, everything),
  );
  return fixes;
}
