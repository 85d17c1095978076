import type { ReactElement } from "react";
import { SavedSlider } from "screens/editing/SavedSlider";
import { restoreDepths } from "store";
import { dialChange, type Dial, type Planner } from "./usePlanner";

const STEPS: Record<Dial, number> = {
  autonomyDays: 0.5,
  dodPct: 5,
  coldestC: 1,
  marginPct: 5,
};

interface DialSliderProps {
  planner: Planner;
  dial: Dial;
  label: string;
  hint?: string;
}

export function DialSlider({
  planner,
  dial,
  label,
  hint,
}: DialSliderProps): ReactElement {
  const {
    system: { id: systemId },
    batteries,
  } = planner.plan;
  // Batteries can each have a depth of their own.
  const restore =
    dial === "dodPct" && batteries.length > 0
      ? restoreDepths(batteries)
      : undefined;
  return (
    <SavedSlider
      label={label}
      hint={hint}
      step={STEPS[dial]}
      restore={restore}
      changeFor={(value) => dialChange(systemId, dial, value)}
      {...planner.dials.number(dial)}
    />
  );
}
