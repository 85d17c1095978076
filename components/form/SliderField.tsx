import type { ReactElement } from "react";
import { useWords } from "i18n";
import { formatForField } from "utils/formatNumber";
import { useStableCallback } from "utils/useStableCallback";
import { NumberField, type NumberFieldProps } from "./NumberField";
import { SliderTrack } from "./SliderTrack";

interface SliderFieldProps extends Omit<NumberFieldProps, "slider"> {
  step: number;
  /** Called with the text of each key, and of the step on which a drag or a tap on the track ends. */
  onSettle?: (text: string, isDrag: boolean) => void;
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
  const settle = (text: string, isDrag = false): void => {
    field.onChangeText(text);
    onSettle?.(text, isDrag);
  };
  const move = useStableCallback((notch: number) =>
    field.onChangeText(textAt(notch)),
  );
  const release = useStableCallback((notch: number) =>
    settle(textAt(notch), true),
  );
  const track = (
    <SliderTrack
      label={field.label}
      notch={notchOf(field.value ?? min)}
      notches={notchOf(max)}
      onMove={move}
      onRelease={release}
    />
  );
  return <NumberField {...field} onChangeText={settle} slider={track} />;
}
