import { memo, useDeferredValue, type ReactElement } from "react";
import { Hint, Stack } from "components/layout";
import { Fact } from "components/Row";
import { useWords, type Words } from "i18n";
import type { Load, Runtime } from "sizing";
import type { Planner } from "./usePlanner";

const DAYS_FROM_H = 72;

function runtimeText(words: Words, { hours }: Runtime): string {
  const { t } = words;
  if (hours === null) return t("planner.runtime.noDraw");
  if (hours < 1) return t("planner.runtime.underOneHour");
  return t("units.about", {
    amount: hours < DAYS_FROM_H ? words.hours(hours) : words.days(hours / 24),
  });
}

const RuntimeRows = memo(function RuntimeRows({
  loads,
  runtimes,
}: {
  loads: readonly Load[];
  runtimes: Runtime[];
}): ReactElement[] {
  const words = useWords();
  return runtimes.map((runtime) => (
    <Fact
      key={runtime.loadId}
      label={loads.find(({ id }) => id === runtime.loadId)?.name ?? ""}
      value={runtimeText(words, runtime)}
    />
  ));
});

export function Runtimes({ planner }: { planner: Planner }): ReactElement {
  const { t, ampHours } = useWords();
  // A hundred rows may follow a slider a moment later than the headline does.
  const runtimes = useDeferredValue(planner.planning.runtimes);
  return (
    <Stack gap={8}>
      <RuntimeRows loads={planner.plan.loads} runtimes={runtimes} />
      <Hint>
        {t("planner.runtime.hint", {
          capacity: ampHours(planner.evaluation.bank.plannedAh),
        })}
      </Hint>
    </Stack>
  );
}
