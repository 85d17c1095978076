import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "i18n";
import { formatForField } from "utils/formatNumber";
import { TOUCH_SIZE, usePalette } from "utils/theme";
import { NumberField, type NumberFieldProps } from "./NumberField";

interface SliderFieldProps extends Omit<NumberFieldProps, "slider"> {
  step: number;
  /** Called with the text of each key, and of the step on which a drag ends. */
  onSettle?: (text: string) => void;
}

/** The number field serves keyboards and screen readers, so the slider is hidden from them. */
export function SliderField({
  step,
  onSettle,
  ...field
}: SliderFieldProps): ReactElement {
  const palette = usePalette();
  const { decimalMark } = useWords();
  const { min, max } = field.rule.range;

  // The slider takes a value of 0 for "no value", so it counts its steps from 1.
  const notchOf = (value: number): number =>
    1 + Math.round((value - min) / step);
  const textAt = (notch: number): string =>
    formatForField(min + (notch - 1) * step, decimalMark);
  const settle = (text: string): void => {
    field.onChangeText(text);
    onSettle?.(text);
  };

  const slider = (
    <View aria-hidden testID={`slider:${field.label}`}>
      <Slider
        minimumValue={1}
        maximumValue={notchOf(max)}
        step={1}
        tapToSeek
        value={notchOf(field.value ?? min)}
        onValueChange={(notch) => field.onChangeText(textAt(notch))}
        onSlidingComplete={(notch) => settle(textAt(notch))}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accent}
        style={styles.slider}
      />
    </View>
  );
  return <NumberField {...field} onChangeText={settle} slider={slider} />;
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
