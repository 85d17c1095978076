import { useEffect, useRef, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { IconButton } from "components/buttons";
import { Fill, Wrap } from "components/layout";
import { Touchable } from "components/Touchable";
import { ThemedText } from "components/ThemedText";
import { facts, reachText, useWords } from "i18n";
import { useStableCallback } from "utils/useStableCallback";
import type { CableForm } from "./cableForm";
import { stepsFrom } from "./ownWire";

/** A step that leads nowhere keeps its place, so that the other one stays under the thumb. */
function Step({
  to,
  icon,
  onStep,
}: {
  to: string | undefined;
  icon: "less" | "add";
  onStep: (label: string) => void;
}): ReactElement {
  const { t } = useWords();
  return (
    <View style={!to && styles.idle}>
      <IconButton
        round
        repeats
        icon={icon}
        label={t(icon === "add" ? "ownWire.thicker" : "ownWire.thinner")}
        onPress={() => to && onStep(to)}
      />
    </View>
  );
}

function Link({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <ThemedText look="label" tone="accent">
        {label}
      </ThemedText>
    </Touchable>
  );
}

/** The wire you have: steps through the sizes of either table, and back to the app's choice. */
export function WireStepper({
  cable: { draft, fields, circuit },
}: {
  cable: CableForm;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const steps = circuit && stepsFrom(circuit);
  const { ownWire, wireComponentId } = fields.values;
  const across = steps?.across;
  const given = circuit?.chosenSize && circuit.run.givenWire && circuit;
  const rating =
    given &&
    facts(
      t(given.cables > 1 ? "ownWire.eachCarries" : "ownWire.carries", {
        current: words.amps(given.ampacityA),
      }),
      t("ownWire.reach", {
        length: reachText(words, given, draft.plan.system.lengthUnit),
      }),
    );

  // A step leaves the screen reader on its button, so the size that it led to is said aloud.
  const spoken = facts(words.wire(circuit?.chosenSize ?? null), rating);
  const hasStepped = useRef(false);
  useEffect(() => {
    if (hasStepped.current) AccessibilityInfo.announceForAccessibility(spoken);
    hasStepped.current = false;
  }, [spoken]);
  const use = useStableCallback((label: string | null) => {
    hasStepped.current = true;
    fields.set({ ownWire: label, wireComponentId: null });
  });
  return (
    <View style={styles.stepper}>
      <View style={styles.steps}>
        <Fill>
          <ThemedText
            look="small"
            tone={rating ? "ink" : "muted"}
            role="status"
          >
            {rating || t("ownWire.prompt")}
          </ThemedText>
        </Fill>
        <Step icon="less" to={steps?.thinner?.label} onStep={use} />
        <Step icon="add" to={steps?.thicker?.label} onStep={use} />
      </View>
      {(ownWire !== null || wireComponentId !== null) && (
        <Wrap style={styles.links}>
          <Link label={t("ownWire.back")} onPress={() => use(null)} />
          {across && (
            <Link
              label={t(`ownWire.table.${across.standard}`)}
              onPress={() => use(across.label)}
            />
          )}
        </Wrap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Lines the round buttons up with the card's edge, rather than their larger targets.
  steps: { flexDirection: "row", alignItems: "center", marginRight: -6 },
  stepper: { marginTop: 4 },
  idle: { opacity: 0.35 },
  link: { justifyContent: "center" },
  links: { rowGap: 0 },
});
