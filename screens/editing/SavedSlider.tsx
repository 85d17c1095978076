import { useEffect, useId, useRef, useState, type ReactElement } from "react";
import { SliderField } from "components/form/SliderField";
import { useForm } from "components/form/useForm";
import { facts, unitLabel, useWords, type Words } from "i18n";
import type { Change } from "store";
import { afterPaint } from "utils/afterPaint";
import { readNumber, type NumberRule } from "utils/readNumber";
import { useStableCallback } from "utils/useStableCallback";
import { saveUndoably } from "./save";

interface SavedSliderProps {
  label: string;
  hint?: string;
  step: number;
  rule: NumberRule;
  /** The stored value. */
  value: number | null;
  changeFor: (value: number) => Change;
  /** Called with a value that is not stored yet, and with null once the store has had its say. */
  onPreview?: (value: number | null) => void;
}

function quantityText(
  words: Words,
  value: number,
  { unit }: NumberRule,
): string {
  if (unit === "days") return words.days(value);
  return unit === "%"
    ? words.percent(value)
    : words.amount(value, unitLabel(words, unit));
}

/** A slider field with no Save button. Each key and step is a preview; letting go or leaving the field stores it, with Undo. */
export function SavedSlider({
  label,
  hint,
  step,
  rule,
  value: stored,
  changeFor,
  onPreview,
}: SavedSliderProps): ReactElement {
  const words = useWords();
  const run = useId();
  const form = useForm({ stored }, () => ({ stored: rule }));
  const field = form.number("stored");
  const unsavedText = useRef<string | null>(null);

  // A refused text stands until the value changes in another way, as by Undo.
  const [seen, setSeen] = useState(stored);
  if (seen !== stored) {
    setSeen(stored);
    if (field.error) form.forget("stored");
  }

  function change(text: string): void {
    unsavedText.current = text;
    field.onChangeText(text);
    onPreview?.(readNumber(text, rule).value);
  }

  async function store(value: number): Promise<void> {
    await afterPaint();
    const done = facts(label, quantityText(words, value, rule));
    await saveUndoably(words, changeFor(value), done, run);
    if (unsavedText.current !== null) return;
    form.forget("stored");
    onPreview?.(null);
  }

  const finish = useStableCallback(() => {
    const text = unsavedText.current;
    const value = text === null ? null : readNumber(text, rule).value;
    if (value === null) return;
    unsavedText.current = null;
    void store(value);
  });
  // On a phone, a tap on a tab or on Back takes the field away without a blur.
  useEffect(() => finish, [finish]);

  return (
    <SliderField
      {...field}
      label={label}
      hint={hint}
      step={step}
      onChangeText={change}
      onFinish={finish}
    />
  );
}
