import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Bar } from "components/Bar";
import { Figure } from "components/Figure";
import { Icon } from "components/Icon";
import { AnswerCard, Hint, Line, Stack, Wrap } from "components/layout";
import { FindingLine } from "components/Notice";
import { Tap } from "components/Tap";
import { Type } from "components/Type";
import { DASH, requirementText, facts, useWords, type Words } from "i18n";
import type { CircuitResult } from "sizing";
import { PALETTES } from "utils/theme";

const LEAST_REASON_WIDTH = 125;

interface CircuitAnswerProps {
  circuit: CircuitResult | null;
  /** Why there is no circuit. */
  reason: string;
  onShowWorking: () => void;
}

function dropText(
  { t, volts, percent }: Words,
  circuit: CircuitResult | null,
): string {
  if (!circuit?.chosenSize) return DASH;
  return circuit.dropV === null
    ? t("circuit.dropNotChecked")
    : facts(volts(circuit.dropV), percent(circuit.dropPct));
}

function DropGauge({
  circuit,
}: Pick<CircuitAnswerProps, "circuit">): ReactElement {
  const words = useWords();
  const { t, percent } = words;
  const share = circuit?.dropPct ? circuit.dropPct / circuit.run.limitPct : 0;
  const isOver = circuit?.findings.some(
    ({ code }) => code === "dropExceeded" || code === "criticalDrop",
  );
  return (
    <Stack gap={6}>
      <Wrap style={styles.dropLine}>
        <Line>
          <Type look="caps" tone="muted">
            {t("circuit.drop")}
          </Type>
          <Type look="strong">{dropText(words, circuit)}</Type>
        </Line>
        <Type look="caption" tone="muted">
          {circuit &&
            facts(
              t("circuit.limit", { limit: percent(circuit.run.limitPct) }),
              circuit.totalDropPct !== null &&
                t("circuit.total", { drop: percent(circuit.totalDropPct) }),
            )}
        </Type>
      </Wrap>
      <Bar
        height={8}
        parts={[{ share, color: PALETTES.dark[isOver ? "warning" : "accent"] }]}
      />
    </Stack>
  );
}

export function CircuitAnswer({
  circuit,
  reason,
  onShowWorking,
}: CircuitAnswerProps): ReactElement {
  const words = useWords();
  const { t, amps } = words;
  const { fontScale } = useWindowDimensions();
  const sized = circuit?.chosenSize ? circuit : null;
  const minArea =
    circuit &&
    circuit.minAreaMm2 > 0 &&
    t("circuit.minArea", { area: words.amount(circuit.minAreaMm2, "mm²", 2) });
  const picked = sized?.fuseComponent;
  const family = picked
    ? picked.family
    : sized?.fuse.family && t(`circuit.family.${sized.fuse.family}`);

  return (
    <AnswerCard gap={6} style={styles.card}>
      <Wrap gap={6} style={styles.figures}>
        <Figure
          label={t("circuit.wire")}
          value={words.wire(sized?.chosenSize ?? null)}
          caption={minArea}
          share="36%"
          tone={sized?.status === "ok" ? "accent" : "ink"}
        />
        <Figure
          label={t("circuit.fuse")}
          value={amps(sized?.fuseA ?? null)}
          caption={family}
          share="28%"
        />
        <Figure
          label={t("circuit.breaker")}
          value={amps(sized?.breakerA ?? null)}
          caption={sized?.breakerA === null && t("circuit.useFuse")}
          share="26%"
        />
      </Wrap>
      <Type look="caption" tone="muted" style={styles.duty}>
        {sized &&
          t("circuit.requirement", {
            requirement: requirementText(words, sized.fuse),
          })}
      </Type>
      <DropGauge circuit={circuit} />
      {circuit ? (
        <Tap onPress={onShowWorking} style={styles.lastLine}>
          <View
            style={{ flexGrow: 1, flexBasis: LEAST_REASON_WIDTH * fontScale }}
          >
            {sized?.status === "ok" ? (
              <Hint>{t(`circuit.decidedBy.${sized.decidedBy}`)}</Hint>
            ) : (
              <FindingLine findings={circuit.findings} />
            )}
          </View>
          <Line gap={0}>
            <Type look="label" tone="accent">
              {t("working.open")}
            </Type>
            <Icon name="next" size={20} tone="accent" />
          </Line>
        </Tap>
      ) : (
        <Line style={styles.lastLine}>
          <Hint>{reason}</Hint>
        </Line>
      )}
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  // Room for the captions, so that the fields below stay put as the answer arrives.
  figures: { minHeight: 60 },
  duty: { minHeight: 16 },
  dropLine: { alignItems: "center", rowGap: 0 },
  lastLine: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 44,
    paddingVertical: 4,
    alignContent: "center",
    flexWrap: "wrap",
  },
});
