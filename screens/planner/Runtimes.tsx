import type { ReactElement } from "react";
import { Hint, Stack } from "components/layout";
import { Fact } from "components/Row";
import { useWords, type Words } from "i18n";
import { runtimesOf, type Plan, type Runtime } from "sizing";
import { evaluationOf } from "store";

const DAYS_FROM_H = 72;

function runtimeText(words: Words, { hours }: Runtime): string {
  const { t } = words;
  if (hours === null) return t("planner.runtime.noDraw");
  if (hours < 1) return t("planner.runtime.underOneHour");
  return t("units.about", {
    amount: hours < DAYS_FROM_H ? words.hours(hours) : words.days(hours / 24),
  });
}

export function Runtimes({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const evaluation = evaluationOf(plan);
  const names = new Map(plan.loads.map(({ id, name }) => [id, name]));
  return (
    <Stack gap={8}>
      {runtimesOf(evaluation).map((runtime) => (
        <Fact
          key={runtime.loadId}
          label={names.get(runtime.loadId) ?? ""}
          value={runtimeText(words, runtime)}
        />
      ))}
      <Hint>
        {words.t("planner.runtime.hint", {
          capacity: words.ampHours(evaluation.bank.plannedAh),
        })}
      </Hint>
    </Stack>
  );
}
