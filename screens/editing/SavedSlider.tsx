import { useId, useRef, useState, type ReactElement } from "react";
import { SliderField } from "components/form/SliderField";
import { useForm } from "components/form/useForm";
import { hideToast } from "components/page/toast";
import { facts, unitLabel, useWords, type Words } from "i18n";
import { undoing, type Change } from "store";
import { afterPaint } from "utils/afterPaint";
import { readNumber, type NumberRule } from "utils/readNumber";
import { save, saveUndoably } from "./save";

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

/** The keys typed since the field was entered, and how to take them back. */
interface Typing {
  startValue: number | null;
  undos: Change[];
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

/** A slider field with no Save button: each key, and the end of each drag, is stored at once and can be undone. */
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
  const typing = useRef<Typing | null>(null);
  const lastEdit = useRef(0);

  // Typed text stands only for as long as the store and the language are as it left them.
  const [left, setLeft] = useState<{
    value: number | null;
    language: string;
  } | null>(null);
  if (left && (left.value !== stored || left.language !== words.language)) {
    setLeft(null);
    form.forget("stored");
  }

  function change(text: string): void {
    if (!form.isTyped("stored")) typing.current = null;
    lastEdit.current += 1;
    setLeft(null);
    field.onChangeText(text);
    onPreview?.(readNumber(text, rule).value);
  }

  async function store(value: number, { undos }: Typing): Promise<void> {
    const tracked: Change = (before) => {
      const after = changeFor(value)(before);
      undos.unshift(undoing(before, after));
      return after;
    };
    const done = facts(label, quantityText(words, value, rule));
    await saveUndoably(words, tracked, done, run);
  }

  /** "45" is refused, and must not leave its first key stored as 4. */
  async function takeBack({ undos }: Typing): Promise<void> {
    let hadStored = false;
    const isSaved = await save(words, (data) => {
      hadStored = undos.length > 0;
      return undos.splice(0).reduce((result, undo) => undo(result), data);
    });
    if (isSaved && hadStored) hideToast();
  }

  async function settle(text: string, isDrag: boolean): Promise<void> {
    const edit = lastEdit.current;
    const keys = typing.current ?? { startValue: stored, undos: [] };
    typing.current = isDrag ? null : keys;
    const { value } = readNumber(text, rule);
    await afterPaint();
    await (value === null ? takeBack(keys) : store(value, keys));
    if (edit !== lastEdit.current) return;
    setLeft({ value: value ?? keys.startValue, language: words.language });
    onPreview?.(null);
  }

  return (
    <SliderField
      {...field}
      label={label}
      hint={hint}
      step={step}
      onChangeText={change}
      onSettle={(text, isDrag) => void settle(text, isDrag)}
      onEnter={() => (typing.current = null)}
    />
  );
}
