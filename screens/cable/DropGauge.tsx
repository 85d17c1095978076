import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Bar } from "components/Bar";
import { Stack, Wrap } from "components/layout";
import { ThemedText } from "components/ThemedText";
import { facts, totalDropText, useWords } from "i18n";
import type { CircuitResult, Finding } from "sizing";
import { usePalette } from "utils/theme";
import { dropText } from "./answerTexts";

const TOO_MUCH: Finding["code"][] = [
  "dropExceeded",
  "criticalDrop",
  "totalDrop",
];

export function DropGauge({
  circuit,
}: {
  circuit: CircuitResult | null;
}): ReactElement {
  const words = useWords();
  const { t, percent } = words;
  const palette = usePalette();
  const share = circuit?.dropPct ? circuit.dropPct / circuit.run.limitPct : 0;
  const isOver = circuit?.findings.some(({ code }) => TOO_MUCH.includes(code));
  return (
    <Stack gap={4}>
      <Wrap style={styles.line}>
        <Wrap gap={8} style={[styles.line, styles.figure]}>
          <ThemedText look="caps" tone="muted">
            {t("circuit.drop")}
          </ThemedText>
          <ThemedText look="strong">{dropText(words, circuit)}</ThemedText>
        </Wrap>
        <ThemedText look="caption" tone="muted">
          {circuit &&
            facts(
              t("circuit.limit", { limit: percent(circuit.run.limitPct) }),
              totalDropText(words, circuit),
            )}
        </ThemedText>
      </Wrap>
      <Bar
        height={6}
        parts={[{ share, color: isOver ? palette.warning : palette.accent }]}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "center", rowGap: 0 },
  figure: { justifyContent: "flex-start", maxWidth: "100%" },
});
