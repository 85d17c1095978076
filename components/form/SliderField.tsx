import type { ReactElement } from "react";
import { useWords } from "i18n";
import { formatForField } from "utils/formatNumber";
import { useStableCallback } from "utils/useStableCallback";
import { NumberField, type NumberFieldProps } from "./NumberField";
import { SliderTrack } from "./SliderTrack";

interface SliderFieldProps extends Omit<NumberFieldProps, "slider"> {
  step: number;
}

export function SliderField({
  step,
  ...field
}: SliderFieldProps): ReactElement {
  const { decimalMark } = useWords();
  const { min, max } = field.rule.range;
  const notchOf = (value: number): number =>
    1 + Math.round((value - min) / step);
  const textAt = (notch: number): string =>
    formatForField(min + (notch - 1) * step, decimalMark);
  const move = useStableCallback((notch: number) =>
    field.onChangeText(textAt(notch)),
  );
  const release = useStableCallback((notch: number) => {
    move(notch);
    field.onFinish?.();
  });
  const track = (
    <SliderTrack
      label={field.label}
      notch={notchOf(field.value ?? min)}
      notches={notchOf(max)}
      onMove={move}
      onRelease={release}
    />
  );
  return <NumberField {...field} slider={track} />;
}
