import type { ReactElement } from "react";
import { Divider, Hint, Stack } from "components/layout";
import { Fact } from "components/Row";
import { useWords } from "i18n";
import type { Planner } from "./usePlanner";

/** A row a step, with the running Ah. */
export function SizingWorking({ planner }: { planner: Planner }): ReactElement {
  const { t, amount, ampHours, volts, percent, number } = useWords();
  const { bank, energy } = planner.evaluation;
  const { demand, steps } = bank;
  const { voltage, bankPlan } = planner.plan.system;
  const off = t("planner.steps.off");
  const rows = [
    [
      "use",
      t("loads.dailyUse"),
      `${amount(energy.dailyWh, "Wh", 0)} ÷ ${volts(voltage)}`,
    ],
    [
      "autonomy",
      t("systemEditor.autonomy"),
      `× ${number(demand.autonomyDays)}`,
    ],
    ["depth", t("planner.depth"), `÷ ${percent(demand.dodPct)}`],
    [
      "cold",
      t("planner.steps.cold"),
      `÷ ${percent(demand.coldShare * 100)} (${amount(bankPlan.coldestC, "°C")})`,
    ],
    [
      "ageing",
      t("planner.conditions.ageing"),
      bankPlan.ageing ? `× ${number(demand.ageingFactor)}` : off,
    ],
    [
      "margin",
      t("planner.conditions.margin"),
      `+ ${percent(demand.marginPct)}`,
    ],
    [
      "heavyLoads",
      t("planner.conditions.heavyLoads"),
      demand.countsHeavyLoads
        ? `× ${number(demand.heavyLoadFactor(steps.heavyLoads))}`
        : off,
    ],
  ] as const;

  return (
    <Stack gap={10}>
      {rows.map(([step, label, how]) => (
        <Stack key={step} gap={0}>
          <Fact label={label} value={ampHours(steps[step])} />
          <Hint>{how}</Hint>
        </Stack>
      ))}
      <Divider />
      <Fact
        label={t("planner.steps.result")}
        value={ampHours(bank.recommendedAh)}
      />
    </Stack>
  );
}
