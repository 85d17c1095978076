import type { ReactElement, ReactNode } from "react";
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { IconButton } from "components/buttons";
import { Line } from "components/layout";
import { ThemedText } from "components/ThemedText";
import { Touchable } from "components/Touchable";
import { useWords } from "i18n";
import type { WireSize } from "sizing";
import { TOUCH_SIZE } from "utils/theme";
import { useStableCallback } from "utils/useStableCallback";
import type { WireSteps } from "./steps";

const LEAST_VALUE_WIDTH = 90;

export function Link({
  label,
  fullLabel,
  onPress,
}: {
  label: string;
  /** For screen readers, where the label alone does not say what it acts on. */
  fullLabel?: string;
  onPress: () => void;
}): ReactElement {
  const press = useStableCallback(onPress);
  return (
    <Touchable onPress={press} aria-label={fullLabel} style={styles.link}>
      <ThemedText look="label" tone="accent">
        {label}
      </ThemedText>
    </Touchable>
  );
}

interface Step {
  label: string;
  /** What it leads to. Without it the button keeps its place, so that the other one stays under the thumb. */
  result?: string;
  take: () => void;
}

function StepButton({
  icon,
  label,
  result,
  take,
}: Step & { icon: "less" | "add" }): ReactElement {
  const press = useStableCallback(() => {
    if (!result) return;
    take();
    // A screen reader stays on the button, and would not say where it led.
    AccessibilityInfo.announceForAccessibility(result);
  });
  return (
    <View style={!result && styles.idle}>
      <IconButton round repeats icon={icon} label={label} onPress={press} />
    </View>
  );
}

interface StepperProps {
  label: string;
  less: Step;
  more: Step;
  link?: ReactNode;
  /** The value. */
  children: ReactNode;
}

export function Stepper({
  label,
  less,
  more,
  link,
  children,
}: StepperProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <ThemedText look="label">{label}</ThemedText>
      <View style={styles.row}>
        <View
          style={[styles.value, { flexBasis: LEAST_VALUE_WIDTH * fontScale }]}
        >
          {children}
        </View>
        {link}
        <Line gap={0} style={styles.buttons}>
          <StepButton icon="less" {...less} />
          <StepButton icon="add" {...more} />
        </Line>
      </View>
    </View>
  );
}

interface WireStepperProps {
  label: string;
  text: string;
  steps: WireSteps;
  onChange: (label: string) => void;
  /** Makes it a size that may be left out. Its buttons then go by its name, since a cable may show two. */
  onRemove?: () => void;
}

/** Steps through the sizes of either table. */
export function WireStepper({
  label,
  text,
  steps: { thinner, thicker, across },
  onChange,
  onRemove,
}: WireStepperProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const named = (action: string): string =>
    onRemove ? `${label}: ${action}` : action;
  const stepTo = (size: WireSize | undefined, action: string): Step => ({
    label: named(action),
    result: size && words.wire(size),
    take: () => size && onChange(size.label),
  });
  const link = (action: string, onPress: () => void): ReactElement => (
    <Link label={action} fullLabel={named(action)} onPress={onPress} />
  );
  const table =
    across &&
    link(t(`ownWire.table.${across.standard}`), () => onChange(across.label));
  return (
    <View>
      <Stepper
        label={label}
        less={stepTo(thinner, t("ownWire.thinner"))}
        more={stepTo(thicker, t("ownWire.thicker"))}
        link={table}
      >
        <ThemedText
          look={across ? "heading" : "body"}
          tone={across ? "ink" : "muted"}
        >
          {text}
        </ThemedText>
      </Stepper>
      {across && onRemove && link(t("cable.leastWireClear"), onRemove)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 2 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    columnGap: 10,
  },
  value: { flexGrow: 1, minHeight: TOUCH_SIZE, justifyContent: "center" },
  // Lines the round buttons up with the edge, rather than their larger targets.
  buttons: { marginLeft: "auto", marginRight: -6 },
  idle: { opacity: 0.35 },
  link: { justifyContent: "center", alignSelf: "flex-start", maxWidth: "100%" },
});
