import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "i18n";
import { formatForField } from "utils/formatNumber";
import { TOUCH_SIZE, usePalette } from "utils/theme";
import { useStableCallback } from "utils/useStableCallback";
import { NumberField, type NumberFieldProps } from "./NumberField";

interface SliderFieldProps extends Omit<NumberFieldProps, "slider"> {
  step: number;
  /** Called with the text of each key, and of the step on which a drag ends. */
  onSettle?: (text: string) => void;
}

interface TrackProps {
  label: string;
  /** The slider takes a value of 0 for "no value", so notches count from 1. */
  notch: number;
  notches: number;
  onMove: (notch: number) => void;
  onRelease: (notch: number) => void;
}

/** The number field serves keyboards and screen readers, so the track is hidden from them. */
function Track({
  label,
  notch,
  notches,
  onMove,
  onRelease,
}: TrackProps): ReactElement {
  const palette = usePalette();
  const move = useStableCallback(onMove);
  const release = useStableCallback(onRelease);
  return (
    <View aria-hidden testID={`slider:${label}`}>
      <Slider
        minimumValue={1}
        maximumValue={notches}
        step={1}
        tapToSeek
        value={notch}
        onValueChange={move}
        onSlidingComplete={release}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accent}
        style={styles.slider}
      />
    </View>
  );
}

export function SliderField({
  step,
  onSettle,
  ...field
}: SliderFieldProps): ReactElement {
  const { decimalMark } = useWords();
  const { min, max } = field.rule.range;
  const notchOf = (value: number): number =>
    1 + Math.round((value - min) / step);
  const textAt = (notch: number): string =>
    formatForField(min + (notch - 1) * step, decimalMark);
  const settle = (text: string): void => {
    field.onChangeText(text);
    onSettle?.(text);
  };
  const track = (
    <Track
      label={field.label}
      notch={notchOf(field.value ?? min)}
      notches={notchOf(max)}
      onMove={(notch) => field.onChangeText(textAt(notch))}
      onRelease={(notch) => settle(textAt(notch))}
    />
  );
  return <NumberField {...field} onChangeText={settle} slider={track} />;
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
