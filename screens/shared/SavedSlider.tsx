import { useRef, type ReactElement } from "react";
import { SliderField } from "components/form/SliderField";
import type { NumberFieldState } from "components/form/useForm";
import { useWords } from "i18n";
import type { Change } from "store";
import { readNumber } from "utils/readNumber";
import { save } from "./save";

interface SavedSliderProps extends NumberFieldState {
  label: string;
  hint?: string;
  step: number;
  changeFor: (value: number) => Change;
}

/** A slider field with no Save button: each key, and the end of each drag, is stored at once. */
export function SavedSlider({
  changeFor,
  ...field
}: SavedSliderProps): ReactElement {
  const words = useWords();
  const valueOnEnter = useRef(field.value);

  function store(text: string): void {
    // "45" is refused, and must not leave its first key stored as 4.
    const value =
      readNumber(text, field.rule).value ??
      (field.value === valueOnEnter.current ? null : valueOnEnter.current);
    if (value !== null) void save(words, changeFor(value));
  }

  return (
    <SliderField
      {...field}
      onSettle={store}
      onEnter={() => {
        valueOnEnter.current = field.value;
      }}
    />
  );
}
