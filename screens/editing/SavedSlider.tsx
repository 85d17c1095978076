import { useRef, type ReactElement } from "react";
import { SliderField } from "components/form/SliderField";
import type { NumberFieldState } from "components/form/useForm";
import { useWords } from "i18n";
import type { Change } from "store";
import { afterPaint } from "utils/afterPaint";
import { readNumber } from "utils/readNumber";
import { save } from "./save";

interface SavedSliderProps extends NumberFieldState {
  label: string;
  hint?: string;
  step: number;
  changeFor: (value: number) => Change;
  /** Puts back what is stored now, where storing the present value would not. */
  restore?: Change;
}

/** A slider field with no Save button: each key, and the end of each drag, is stored at once. */
export function SavedSlider({
  changeFor,
  restore,
  ...field
}: SavedSliderProps): ReactElement {
  const words = useWords();
  const entry = useRef<{ undo: Change; hasStored: boolean } | null>(null);

  function enter(): void {
    entry.current =
      field.value === null
        ? null
        : { undo: restore ?? changeFor(field.value), hasStored: false };
  }

  function store(text: string): void {
    const { value } = readNumber(text, field.rule);
    // "45" is refused, and must not leave its first key stored as 4.
    const change =
      value !== null
        ? changeFor(value)
        : entry.current?.hasStored && entry.current.undo;
    if (entry.current) entry.current.hasStored = value !== null;
    if (change) void afterPaint().then(() => save(words, change));
  }

  return <SliderField {...field} onSettle={store} onEnter={enter} />;
}
