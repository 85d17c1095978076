import type { ReactElement } from "react";
import { Divider, Hint, Stack } from "components/layout";
import { Fact } from "components/Row";
import { ThemedText } from "components/ThemedText";
import { lastingSteps, sizeSteps, useWords, type BankStep } from "i18n";
import type { Plan } from "sizing";
import { bankEvaluationOf } from "store";

function Steps({ steps }: { steps: BankStep[] }): ReactElement[] {
  return steps.map(({ label, value, how }) => (
    <Stack key={label} gap={0}>
      <Fact label={label} value={value} />
      {how ? <Hint>{how}</Hint> : null}
    </Stack>
  ));
}

/** A row a step, with the running Ah. */
export function SizingWorking({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { decidingDay, shorterDay } = bankEvaluationOf(plan);
  const lasting = lastingSteps(words, plan.system, shorterDay);
  return (
    <Stack gap={10}>
      <Steps steps={sizeSteps(words, plan.system, decidingDay)} />
      {lasting.length > 0 && (
        <>
          <Divider />
          <ThemedText look="strong">
            {words.t("planner.steps.lastsTitle")}
          </ThemedText>
          <Steps steps={lasting} />
        </>
      )}
    </Stack>
  );
}
