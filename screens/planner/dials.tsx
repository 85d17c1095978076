import {
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from "react";
import { RULES } from "screens/editing/rules";
import { SavedSlider } from "screens/editing/SavedSlider";
import {
  RANGES,
  withBankSettings,
  withDepth,
  type Plan,
  type PlanEdit,
} from "sizing";
import { bankEvaluationOf, changePlan } from "store";
import type { NumberRule } from "utils/readNumber";

/** A value of the plan that a slider sets. */
interface Dial {
  rule: NumberRule;
  step: number;
  valueIn(plan: Plan): number;
  edit(value: number): PlanEdit;
}

const DIALS = {
  autonomy: {
    rule: RULES.autonomyDays,
    step: 0.5,
    valueIn: ({ system }) => system.autonomyDays,
    edit: (autonomyDays) => (plan) => ({
      ...plan,
      system: { ...plan.system, autonomyDays },
    }),
  },
  depth: {
    rule: RULES.dodPct,
    step: 5,
    valueIn: (plan) => bankEvaluationOf(plan).bank.demand.dodPct,
    edit: withDepth,
  },
  coldest: {
    rule: { range: RANGES.coldestC, unit: "°C" },
    step: 1,
    valueIn: ({ system }) => system.bankPlan.coldestC,
    edit: (coldestC) => withBankSettings({ coldestC }),
  },
  margin: {
    rule: { range: RANGES.marginPct, unit: "%" },
    step: 5,
    valueIn: ({ system }) => system.bankPlan.marginPct,
    edit: (marginPct) => withBankSettings({ marginPct }),
  },
} satisfies Record<string, Dial>;

type DialName = keyof typeof DIALS;

export interface Dials {
  stored: Plan;
  preview(name: DialName, value: number | null): void;
}

interface Move {
  name: DialName;
  value: number;
}

/** Longer than the steps of a slow drag are apart. */
const PAUSE_MS = 250;

function planAt(stored: Plan, move: Move | null): Plan {
  return move ? DIALS[move.name].edit(move.value)(stored) : stored;
}

export function useDials(stored: Plan): {
  /** With a slider where it stands, which during a drag is not stored yet. */
  plan: Plan;
  /** With it where it last paused, for what is too slow to draw at each step. */
  trailing: Plan;
  dials: Dials;
} {
  const [move, setMove] = useState<Move | null>(null);
  const [paused, setPaused] = useState<Move | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(move), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [move]);
  const shown = move && paused;
  const plan = useMemo(() => planAt(stored, move), [stored, move]);
  const trailing = useDeferredValue(
    useMemo(() => planAt(stored, shown), [stored, shown]),
  );
  const dials = useMemo<Dials>(
    () => ({
      stored,
      preview: (name, value) =>
        setMove((before) => {
          if (value !== null) return { name, value };
          return before?.name === name ? null : before;
        }),
    }),
    [stored],
  );
  return { plan, trailing, dials };
}

export function DialSlider({
  dials: { stored, preview },
  name,
  label,
  hint,
}: {
  dials: Dials;
  name: DialName;
  label: string;
  hint?: string;
}): ReactElement {
  const { rule, step, valueIn, edit }: Dial = DIALS[name];
  const systemId = stored.system.id;
  return (
    <SavedSlider
      label={label}
      hint={hint}
      rule={rule}
      step={step}
      value={valueIn(stored)}
      changeFor={(value) => changePlan(systemId, edit(value))}
      onPreview={(value) => preview(name, value)}
    />
  );
}
