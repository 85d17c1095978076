import {
  WIRE_SIZES,
  type CircuitResult,
  type WireSize,
  type WireStandard,
} from "sizing";

export interface WireSteps {
  thinner: WireSize | undefined;
  thicker: WireSize | undefined;
  /** The closest size of the other table. */
  across: WireSize | undefined;
}

const OTHER: Record<WireStandard, WireStandard> = {
  metric: "awg",
  awg: "metric",
};

/** Where the answer's wire can be stepped to. From no size at all, that is down to the thickest. */
export function stepsFrom({ chosenSize, run }: CircuitResult): WireSteps {
  const size = chosenSize ?? run.givenWire?.size;
  const { standard, insulation } = size ?? run;
  const sizes = WIRE_SIZES[standard][insulation];
  const row = size ? sizes.findIndex(({ id }) => id === size.id) : sizes.length;
  const gapTo = ({ areaMm2 }: WireSize): number =>
    Math.abs(areaMm2 - (size?.areaMm2 ?? 0));
  const [across] = [...WIRE_SIZES[OTHER[standard]][insulation]].sort(
    (a, b) => gapTo(a) - gapTo(b),
  );
  return { thinner: sizes[row - 1], thicker: sizes[row + 1], across };
}
