import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Figure } from "components/Figure";
import { Icon } from "components/Icon";
import { AnswerCard, Card, Hint, Line, Wrap } from "components/layout";
import { FindingLine } from "components/Notice";
import { Touchable } from "components/Touchable";
import { ThemedText } from "components/ThemedText";
import {
  cablesText,
  coldVoltageText,
  DASH,
  fuseLabel,
  fuseRatingText,
  useWords,
  wireText,
  type Words,
} from "i18n";
import type { CircuitResult } from "sizing";
import { TOUCH_SIZE } from "utils/theme";
import { useStableCallback } from "utils/useStableCallback";
import {
  briefText,
  captionsOf,
  givenWireText,
  verdictText,
} from "./answerTexts";
import type { CableForm } from "./cableForm";
import { DropGauge } from "./DropGauge";
import { hasOwnParts } from "./InstalledFields";
import { Link } from "./steppers";
import { firstOwnParts } from "./steps";
import { WorkingSheet } from "./WorkingSheet";

const LEAST_REASON_WIDTH = 125;

/** An array has no fuse. Its place goes to the figure that can destroy the controller. */
function ColdVoltage({
  circuit,
}: {
  circuit: CircuitResult | null;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const basis = circuit?.run.basis.kind === "array" ? circuit.run.basis : null;
  const isOver = circuit?.findings.some(({ code }) => code === "arrayVoltage");
  return (
    <Figure
      label={t("array.cold")}
      value={basis ? coldVoltageText(words, basis.figures) : DASH}
      caption={
        basis &&
        t("circuit.limit", { limit: words.volts(basis.array.maxInputV) })
      }
      tone={isOver ? "error" : "ink"}
      grows
    />
  );
}

function Figures({
  circuit,
  isArray,
}: Pick<CableForm, "circuit" | "isArray">): ReactElement {
  const words = useWords();
  const sized = circuit?.chosenSize ? circuit : null;
  const captions = sized && captionsOf(words, sized);
  const isFinal =
    sized?.status === "ok" && !sized.isLeast && sized.dropV !== null;
  return (
    <Wrap
      gap={14}
      style={circuit?.advised ? styles.withAdvice : styles.figures}
    >
      <Figure
        label={words.t("circuit.wire")}
        value={wireText(words, circuit)}
        stressed={sized ? cablesText(words, sized) : undefined}
        caption={captions?.wire}
        share="39%"
        tone={isFinal ? "accent" : "ink"}
      />
      {isArray ? (
        <ColdVoltage circuit={circuit} />
      ) : (
        <Figure
          label={fuseLabel(words, circuit)}
          value={fuseRatingText(words, circuit)}
          caption={captions?.fuse}
          grows
        />
      )}
    </Wrap>
  );
}

/** What is wrong or what decided the size, with the ways to the working and to the wire that is there. */
function Verdict({
  cable: { draft, fields },
  circuit,
}: {
  cable: CableForm;
  circuit: CircuitResult;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { fontScale } = useWindowDimensions();
  const showWorking = useStableCallback(() =>
    draft.cover(<WorkingSheet draft={draft} circuit={circuit} />),
  );
  const isOwn = hasOwnParts(fields.values);
  const given = givenWireText(words, circuit, draft.plan.system.lengthUnit);
  const reason = verdictText(words, circuit, draft.plan);
  const verdict = (
    <>
      <FindingLine findings={circuit.findings} />
      {reason ? <Hint>{reason}</Hint> : null}
    </>
  );
  return (
    <View>
      {given ? (
        <ThemedText look="small" role="status">
          {given}
        </ThemedText>
      ) : null}
      {!isOwn && verdict}
      <View style={styles.actions}>
        <View
          style={[styles.first, { flexBasis: LEAST_REASON_WIDTH * fontScale }]}
        >
          {isOwn ? (
            <View style={styles.verdict}>{verdict}</View>
          ) : (
            <Link
              label={t("ownWire.prompt")}
              onPress={() => fields.set(firstOwnParts(circuit))}
            />
          )}
        </View>
        <Touchable onPress={showWorking} style={styles.why}>
          <ThemedText look="label" tone="accent">
            {t("working.open")}
          </ThemedText>
          <Icon name="next" size={20} tone="accent" />
        </Touchable>
      </View>
    </View>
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
  const { circuit, isArray } = cable;
  const Ground = isSecond ? Card : AnswerCard;
  return (
    <Ground gap={6} style={styles.card}>
      {children}
      <Figures circuit={circuit} isArray={isArray} />
      <DropGauge circuit={circuit} />
      {circuit ? (
        <Verdict cable={cable} circuit={circuit} />
      ) : (
        <Line style={styles.reason}>
          <Hint>{reason}</Hint>
        </Line>
      )}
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

// The least heights keep the fields below in place as the answer arrives.
const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 2 },
  figures: { minHeight: 60 },
  withAdvice: { minHeight: 76 },
  reason: { minHeight: TOUCH_SIZE + 18, paddingBottom: 6 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
  verdict: { paddingVertical: 6 },
  first: { flexGrow: 1, maxWidth: "100%" },
  why: { flexDirection: "row", alignItems: "center" },
});
