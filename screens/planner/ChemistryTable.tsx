import type { ReactElement } from "react";
import { Figure } from "components/Figure";
import { Card, Hint, Stack, Wrap } from "components/layout";
import { Row } from "components/Row";
import { StatusBadge } from "components/StatusBadge";
import { sentences, useWords } from "i18n";
import { compareChemistries, type Plan } from "sizing";
import { bankEvaluationOf } from "store";
import { planFor } from "./bankActions";

export function ChemistryTable({ plan }: { plan: Plan }): ReactElement {
  const words = useWords();
  const { t, ampHours, amount, hours, number } = words;
  const evaluation = bankEvaluationOf(plan);
  const { bank, charging } = evaluation;
  const figure = (
    name: "capacity" | "weight" | "recharge" | "cycles",
    share: `${number}%`,
    value: string,
  ): ReactElement => (
    <Figure
      size="strong"
      share={share}
      label={t(`planner.compare.${name}`)}
      value={value}
    />
  );
  return (
    <Stack gap={8}>
      {compareChemistries(plan, evaluation).map(
        ({ chemistry, capacityAh, weightKg, fullChargeH, cycles }) => (
          <Card
            key={chemistry}
            gap={6}
            onPress={() => planFor(words, plan, chemistry)}
          >
            <Row
              title={t(`chemistry.${chemistry}`)}
              end={
                chemistry === bank.demand.chemistry && (
                  <StatusBadge
                    status="ok"
                    label={t("planner.compare.planned")}
                  />
                )
              }
            />
            <Wrap gap={6}>
              {figure("capacity", "23%", ampHours(capacityAh))}
              {figure("weight", "22%", amount(weightKg, "kg", 0))}
              {figure("recharge", "22%", hours(fullChargeH))}
              {figure("cycles", "18%", number(cycles))}
            </Wrap>
          </Card>
        ),
      )}
      <Hint>
        {sentences(
          t("planner.compare.hint"),
          charging.outputA === 0 && t("planner.compare.needsCharger"),
        )}
      </Hint>
    </Stack>
  );
}
