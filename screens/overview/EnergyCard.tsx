import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Bar } from "components/Bar";
import { Figure } from "components/Figure";
import { AnswerCard, Line, Wrap } from "components/layout";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import { DaySwitch, useShownDay } from "screens/planner/shownDay";
import { sum, type Plan } from "sizing";
import { PALETTES } from "utils/theme";

const COLORS = PALETTES.dark.series;

/** Where the day's energy goes, largest first. */
export function EnergyCard({ plan }: { plan: Plan }): ReactElement {
  const { energy } = useShownDay(plan);
  const { t, amount, ampHours, volts, percent } = useWords();
  const ranked = energy.uses
    .map(({ name, dailyWh }) => ({ name, dailyWh }))
    .filter(({ dailyWh }) => dailyWh > 0)
    .sort((a, b) => b.dailyWh - a.dailyWh);
  const others =
    ranked.length > COLORS.length ? ranked.splice(COLORS.length - 1) : [];
  if (others.length > 0)
    ranked.push({
      name: t("loads.others"),
      dailyWh: sum(others, (use) => use.dailyWh),
    });
  const parts = ranked.map(({ name, dailyWh }, index) => ({
    name,
    share: dailyWh / energy.dailyWh,
    color: COLORS[index] ?? "",
  }));

  return (
    <AnswerCard gap={10}>
      <DaySwitch plan={plan} />
      <Wrap gap={8}>
        <Figure
          share="47%"
          label={t("loads.dailyUse")}
          value={amount(energy.dailyWh, "Wh", 0)}
          tone="accent"
        />
        <Figure
          share="30%"
          label={t("loads.atVoltage", { voltage: volts(plan.system.voltage) })}
          value={ampHours(energy.dailyAh)}
        />
      </Wrap>
      <Bar height={24} parts={parts} />
      <Wrap style={styles.legend}>
        {parts.map(({ name, share, color }) => (
          <Line key={color} gap={5}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <ThemedText look="caption">{`${name} ${percent(share * 100, 0)}`}</ThemedText>
          </Line>
        ))}
      </Wrap>
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: "flex-start", rowGap: 4 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
