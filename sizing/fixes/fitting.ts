import { exceeds, roundDown, roundUp } from "sizing/arithmetic";
import { RANGES } from "sizing/model/limits";
import { GENERAL_DROP_PCT } from "sizing/wiring/dropLimits";
import { withoutParts } from "sizing/wiring/installed";
import { totalAreaMm2, type CircuitResult, type Run } from "sizing/wiring/run";
import { sizeRun } from "sizing/wiring/sizeRun";
import { thickestFor, WIRE_SIZES } from "sizing/wiring/wires";
import { otherFuse, otherWire, when, type Cure } from "./steps";

// These searches try a run by itself, which costs a hundredth of trying a plan.

/** Steps, and what they do to the run. */
interface Option {
  cure: Cure;
  patch: Partial<Run>;
}

/** Options that exclude each other, the mildest first. */
type Choice = Option[];

const choice = (cure: Cure, patch: Partial<Run>): Choice =>
  cure.length > 0 ? [{ cure, patch }] : [];

function fuseChoice(run: Run): Choice {
  const { ownFuseA, pickedFuse, makerFuseA } = withoutParts(run, {
    wire: false,
    fuse: true,
  });
  return choice(otherFuse(run), { ownFuseA, pickedFuse, makerFuseA });
}

/** An installed fuse was for the cables that it had, so it goes with them. */
function cableChoice(run: Run, counts: readonly number[]): Choice {
  const [fuse] = run.ownFuseA === null ? [] : fuseChoice(run);
  return counts.map((cables) => ({
    cure: [...when(true, run, "cables", { cables }), ...(fuse?.cure ?? [])],
    patch: { cables, ...fuse?.patch },
  }));
}

function coolerChoices(run: Run): Choice[] {
  const option = (
    applies: boolean,
    kind: "marine" | "openAir" | "coolRoute",
    patch: Partial<Pick<Run, "insulation" | "routing" | "engineSpace">>,
  ): Choice => choice(when(applies, run, kind, patch), patch);
  // Solar cable has one rating, wherever it runs.
  if (!run.needsFuse) return [];
  return [
    option(run.insulation !== "marine", "marine", { insulation: "marine" }),
    option(run.routing !== "open", "openAir", { routing: "open" }),
    option(run.engineSpace, "coolRoute", { engineSpace: false }),
  ];
}

/** For a general load: the lowest limit that the thickest wire meets, with each number of cables. */
function limitChoice({ run, minAreaMm2 }: CircuitResult): Choice {
  const isGeneral = ["supply", "power", "startUp"].includes(run.basis.kind);
  if (!isGeneral || run.isCritical) return [];
  const leftPct = GENERAL_DROP_PCT - (run.upstream?.dropPct ?? 0);
  const withOne = (run.limitPct * minAreaMm2) / thickestFor(run).areaMm2;
  return countsFrom(run.cables)
    .reverse()
    .map((cables) =>
      Math.max(RANGES.dropPct.min, roundUp((10 * withOne) / cables) / 10),
    )
    .filter((pct) => pct > run.limitPct && !exceeds(pct, leftPct))
    .flatMap((limitPct) =>
      choice(when(true, run, "limit", { dropLimitPct: limitPct }), {
        limitPct,
      }),
    );
}

function countsFrom(least: number): number[] {
  const length = RANGES.cables.max - least + 1;
  return Array.from({ length }, (_, index) => least + index);
}

function subsetsOf<Item>(items: readonly Item[], size: number): Item[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    subsetsOf(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

/** The cures with the fewest choices that give a run which `suits`. Each leaves its wire to the app. */
function fewestOf(
  given: Run,
  choices: readonly Choice[],
  suits: (circuit: CircuitResult) => boolean,
): Cure[] {
  function mildest(run: Run, [first, ...rest]: Choice[]): Cure | null {
    if (!first) return suits(sizeRun(run)) ? [] : null;
    for (const { cure, patch } of first) {
      const others = mildest({ ...run, ...patch }, rest);
      if (others) return [...cure, ...others];
    }
    return null;
  }
  const open = choices.filter((options) => options.length > 0);
  const run = withoutParts(given, { wire: true, fuse: false });
  for (let size = 0; size <= open.length; size++) {
    const cures = subsetsOf(open, size)
      .map((subset) => mildest(run, subset))
      .filter((cure) => cure !== null);
    if (cures.length > 0)
      return cures.map((cure) => [...otherWire(given), ...cure]);
  }
  return [];
}

/** For a run that no wire or fuse is large enough for. */
export function curesToFit(circuit: CircuitResult): Cure[] {
  const { run } = circuit;
  return fewestOf(
    run,
    [
      fuseChoice(run),
      cableChoice(run, countsFrom(run.cables + 1)),
      ...coolerChoices(run),
      limitChoice(circuit),
    ],
    ({ chosenSize }) => chosenSize !== null,
  );
}

/** For a wire that is too thick for its terminals. */
export function curesToThin(circuit: CircuitResult, mostMm2: number): Cure[] {
  const { run, minAreaMm2 } = circuit;
  const fitting = WIRE_SIZES[run.standard][run.insulation].filter(
    ({ areaMm2 }) => !exceeds(areaMm2, mostMm2),
  );
  const share = (fitting.at(-1)?.areaMm2 ?? 0) / minAreaMm2;
  const lengthOneWayM = roundDown(10 * share * (run.lengthOneWayM ?? 0)) / 10;
  const isTooLong = share < 1 && lengthOneWayM > 0;
  return fewestOf(
    run,
    [
      fuseChoice(run),
      cableChoice(run, run.cables > 1 ? [1] : []),
      ...coolerChoices(run),
      choice(when(isTooLong, run, "shorter", { lengthOneWayM }), {
        lengthOneWayM,
      }),
    ],
    (tried) =>
      tried.chosenSize !== null && !exceeds(totalAreaMm2(tried), mostMm2),
  );
}

/** Whether even the most cables, with no part of the user's, leave it without a size. */
export function isBeyondCables(run: Run): boolean {
  const free = withoutParts(run, { wire: true, fuse: true });
  return !sizeRun({ ...free, cables: RANGES.cables.max }).chosenSize;
}
