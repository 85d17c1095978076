import type { ReactElement } from "react";
import { Icon } from "components/Icon";
import { Fill, Line } from "components/layout";
import { ThemedText } from "components/ThemedText";
import { useWords, verdictText } from "i18n";
import type { Day, Plan } from "sizing";
import { bankEvaluationOf } from "store";

const PLAIN = { name: "note", tone: "ink" } as const;
const LOOKS = {
  holds: { name: "ok", tone: "accent" },
  onlyJustHolds: PLAIN,
  reachesFloor: { name: "warning", tone: "warning" },
} as const;

export function VerdictLine({ day }: { day: Day }): ReactElement | null {
  const words = useWords();
  const { verdict, sources } = day.charging;
  if (!verdict) return null;
  const { name, tone } = sources.length > 0 ? LOOKS[verdict.kind] : PLAIN;
  return (
    <Line gap={6}>
      <Icon name={name} size={18} tone={tone} />
      <Fill>
        <ThemedText look="label" tone={tone}>
          {verdictText(words, day)}
        </ThemedText>
      </Fill>
    </Line>
  );
}

/** Whether the chargers keep up, a line for each kind of day. Nothing until there is a charger. */
export function Verdicts({ plan }: { plan: Plan }): ReactElement[] {
  const days = plan.chargers.length > 0 ? bankEvaluationOf(plan).days : [];
  return days.map((day) => <VerdictLine key={day.index} day={day} />);
}
