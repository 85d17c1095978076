import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Bar } from "components/Bar";
import { Line, Wrap } from "components/layout";
import { ThemedText } from "components/ThemedText";
import { useWords } from "i18n";
import { sum } from "sizing";
import { usePalette } from "utils/theme";

const MOST_PARTS = 5;

interface Part {
  name: string;
  amount: number;
}

/** One stacked bar with its legend, largest first. Nothing where one part is the whole. */
export function Shares({
  parts,
}: {
  parts: readonly Part[];
}): ReactElement | null {
  const { t, percent } = useWords();
  const { series, outline } = usePalette();
  const ranked = parts
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => b.amount - a.amount);
  if (ranked.length < 2) return null;
  const total = sum(ranked, ({ amount }) => amount);
  const others =
    ranked.length > MOST_PARTS ? ranked.splice(MOST_PARTS - 1) : [];
  const shares = ranked.map(({ name, amount }, index) => ({
    name,
    share: amount / total,
    color: series[index] ?? outline,
  }));
  if (others.length > 0)
    shares.push({
      name: t("loads.others"),
      share: sum(others, ({ amount }) => amount) / total,
      color: outline,
    });

  return (
    <>
      <Bar height={16} parts={shares} />
      <Wrap style={styles.legend}>
        {shares.map(({ name, share, color }) => (
          <Line key={color} gap={5}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <ThemedText look="caption">
              {/\d$/.test(name) ? `${name} · ` : `${name} `}
              <ThemedText look="caption" tone="muted">
                {percent(share * 100, 0)}
              </ThemedText>
            </ThemedText>
          </Line>
        ))}
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: "flex-start", rowGap: 2 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
