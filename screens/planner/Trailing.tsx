import {
  startTransition,
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from "react";
import { afterPaint } from "utils/afterPaint";
import type { Planner } from "./usePlanner";

interface TrailingProps {
  planner: Planner;
  Part: ComponentType<{ planner: Planner }>;
}

/** Draws a part of the planner one frame behind, so that the headline answers a key or a slider at once. */
export function Trailing({ planner, Part }: TrailingProps): ReactElement {
  const [shown, setShown] = useState(planner);
  useEffect(
    () =>
      void afterPaint().then(() => startTransition(() => setShown(planner))),
    [planner],
  );
  return useMemo(() => <Part planner={shown} />, [Part, shown]);
}
