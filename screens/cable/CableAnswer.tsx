import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Figure } from "components/Figure";
import { Icon } from "components/Icon";
import { AnswerCard, Card, Divider, Hint, Line, Wrap } from "components/layout";
import { FindingLine } from "components/Notice";
import { Touchable } from "components/Touchable";
import { ThemedText } from "components/ThemedText";
import {
  cablesText,
  decidedByText,
  fuseLabel,
  fuseRatingText,
  useWords,
  wireText,
  type Words,
} from "i18n";
import type { CircuitResult } from "sizing";
import { useStableCallback } from "utils/useStableCallback";
import { briefText, fuseChoiceText } from "./answerTexts";
import type { CableForm } from "./cableForm";
import { DropGauge } from "./DropGauge";
import { WireStepper } from "./WireStepper";
import { WorkingSheet } from "./WorkingSheet";

const LEAST_REASON_WIDTH = 125;

function Figures({ circuit }: { circuit: CircuitResult | null }): ReactElement {
  const words = useWords();
  const { t } = words;
  const sized = circuit?.chosenSize ? circuit : null;
  const isFinal =
    sized?.status === "ok" && !sized.isLeast && sized.dropV !== null;
  return (
    <Wrap gap={14} style={styles.figures}>
      <Figure
        label={t("circuit.wire")}
        value={wireText(words, circuit)}
        stressed={sized ? cablesText(words, sized) : undefined}
        caption={
          sized &&
          sized.minAreaMm2 > 0 &&
          t("circuit.minArea", {
            area: words.amount(sized.minAreaMm2, "mm²", 2),
          })
        }
        share="39%"
        tone={isFinal ? "accent" : "ink"}
      />
      <Figure
        label={fuseLabel(words, circuit)}
        value={fuseRatingText(words, circuit)}
        caption={sized && fuseChoiceText(words, sized)}
        grows
      />
    </Wrap>
  );
}

/** What decided the size or what is wrong with it, as the way to the working. */
function Verdict({
  circuit,
  onPress,
}: {
  circuit: CircuitResult;
  onPress: () => void;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable onPress={onPress} style={styles.verdict}>
      <View style={{ flexGrow: 1, flexBasis: LEAST_REASON_WIDTH * fontScale }}>
        {circuit.status !== "ok" || !circuit.chosenSize ? (
          <FindingLine findings={circuit.findings} />
        ) : (
          <Hint>{decidedByText(words, circuit)}</Hint>
        )}
      </View>
      <Line gap={0}>
        <ThemedText look="label" tone="accent">
          {t("working.open")}
        </ThemedText>
        <Icon name="next" size={20} tone="accent" />
      </Line>
    </Touchable>
  );
}

interface CableAnswerProps {
  cable: CableForm;
  /** Why there is no circuit. */
  reason: string;
  /** For a form's second cable, which does not take the page's navy card. */
  isSecond?: boolean;
  /** Stands above the figures. */
  children?: ReactNode;
}

export function CableAnswer({
  cable,
  reason,
  isSecond,
  children,
}: CableAnswerProps): ReactElement {
  const { draft, circuit } = cable;
  const showWorking = useStableCallback(() =>
    draft.cover(circuit && <WorkingSheet draft={draft} circuit={circuit} />),
  );
  const Ground = isSecond ? Card : AnswerCard;
  return (
    <Ground gap={6} style={styles.card}>
      {children}
      <Figures circuit={circuit} />
      <View>
        <DropGauge circuit={circuit} />
        {/* Above the verdict, whose length must not move the buttons between two steps. */}
        <WireStepper cable={cable} />
        <Divider />
        {circuit ? (
          <Verdict circuit={circuit} onPress={showWorking} />
        ) : (
          <Line style={styles.verdict}>
            <Hint>{reason}</Hint>
          </Line>
        )}
      </View>
    </Ground>
  );
}

/** For `EditorPage`. */
export function answerOf(
  words: Words,
  cable: CableForm,
  reason: string,
): { answer: ReactElement; briefAnswer: string } {
  return {
    answer: <CableAnswer cable={cable} reason={reason} />,
    briefAnswer: briefText(words, cable.circuit, reason),
  };
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  // Room for the captions, so that the fields below stay put as the answer arrives.
  figures: { minHeight: 60 },
  verdict: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 44,
    paddingVertical: 6,
    alignContent: "center",
    flexWrap: "wrap",
  },
});
