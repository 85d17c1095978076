import {
  FUSE_RATINGS_A,
  installedChanges,
  WIRE_SIZES,
  type Cable,
  type CircuitResult,
  type WireSize,
  type WireStandard,
} from "sizing";

export interface WireSteps {
  thinner?: WireSize;
  thicker?: WireSize;
  /** The closest size of the other table. */
  across?: WireSize;
}

const OTHER: Record<WireStandard, WireStandard> = {
  metric: "awg",
  awg: "metric",
};

export function stepsFrom({
  id,
  standard,
  insulation,
  areaMm2,
}: WireSize): WireSteps {
  const sizes = WIRE_SIZES[standard][insulation];
  const row = sizes.findIndex((size) => size.id === id);
  const gapTo = (size: WireSize): number => Math.abs(size.areaMm2 - areaMm2);
  const [across] = [...WIRE_SIZES[OTHER[standard]][insulation]].sort(
    (a, b) => gapTo(a) - gapTo(b),
  );
  return { thinner: sizes[row - 1], thicker: sizes[row + 1], across };
}

/** The standard ratings around any rating, down to 0 for none. */
export function fuseStepsFrom(fuseA: number): {
  smallerA?: number;
  largerA?: number;
} {
  const ratingsA = [0, ...FUSE_RATINGS_A];
  return {
    smallerA: ratingsA.filter((ratingA) => ratingA < fuseA).at(-1),
    largerA: ratingsA.find((ratingA) => ratingA > fuseA),
  };
}

/** What "Check the wire you have" starts on: the answer, or the thickest wire where nothing fits. */
export function firstOwnParts(circuit: CircuitResult): Partial<Cable> {
  const { standard, insulation } = circuit.run;
  return {
    ownWire: WIRE_SIZES[standard][insulation].at(-1)?.label,
    installed: true,
    ...installedChanges(circuit),
  };
}
