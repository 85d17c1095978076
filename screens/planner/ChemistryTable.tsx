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
              <Figure
                size="strong"
                share="23%"
                label={t("planner.compare.capacity")}
                value={ampHours(capacityAh)}
              />
              <Figure
                size="strong"
                share="22%"
                label={t("planner.compare.weight")}
                value={amount(weightKg, "kg", 0)}
              />
              <Figure
                size="strong"
                share="22%"
                label={t("planner.compare.recharge")}
                value={hours(fullChargeH)}
              />
              <Figure
                size="strong"
                share="18%"
                label={t("planner.compare.cycles")}
                value={number(cycles)}
              />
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
