import { memo, type ReactElement } from "react";
import { Hint, Stack } from "components/layout";
import { Fact } from "components/Row";
import { useWords, type Words } from "i18n";
import { runtimesOf, type Plan, type Runtime } from "sizing";
import { bankEvaluationOf } from "store";

const DAYS_FROM_H = 72;

function runtimeText(words: Words, hours: Runtime["hours"]): string {
  const { t } = words;
  if (hours === null) return t("planner.runtime.noDraw");
  if (hours < 1) return t("planner.runtime.underOneHour");
  return t("units.about", {
    amount: hours < DAYS_FROM_H ? words.hours(hours) : words.days(hours / 24),
  });
}

// Most steps of a slider leave a hundred of these as they are.
const RuntimeRow = memo(function RuntimeRow({
  name,
  hours,
}: {
  name: string;
  hours: Runtime["hours"];
}): ReactElement {
  const words = useWords();
  return <Fact label={name} value={runtimeText(words, hours)} />;
});

export function Runtimes({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const evaluation = bankEvaluationOf(plan);
  return (
    <Stack gap={8}>
      {runtimesOf(evaluation).map((runtime) => (
        <RuntimeRow
          key={runtime.loadId}
          name={runtime.name}
          hours={runtime.hours}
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
