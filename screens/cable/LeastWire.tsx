import type { ReactElement } from "react";
import { useWords, type Words } from "i18n";
import { sizeByLabel, WIRE_SIZES, type Cable, type WireSize } from "sizing";
import type { CableForm } from "./cableForm";
import { WireStepper } from "./steppers";
import { stepsFrom } from "./steps";

const sizeOf = ({ leastWire }: Cable): WireSize | null =>
  leastWire === null ? null : sizeByLabel(leastWire, "standard");

/** For a fold's head. */
export function leastWireText(words: Words, cable: Cable): string | null {
  const size = sizeOf(cable);
  return size && `${words.t("cable.leastWire")} ${words.wire(size)}`;
}

export function LeastWire({
  cable: { draft, fields, circuit },
}: {
  cable: CableForm;
}): ReactElement {
  const words = useWords();
  const { t } = words;
  const { wireStandard } = draft.plan.system;
  const size = sizeOf(fields.values);
  // A maker's figure matters from the answer's size upwards, so the steps start there.
  const first = circuit?.chosenSize ?? WIRE_SIZES[wireStandard].standard[0];
  return (
    <WireStepper
      label={t("cable.leastWire")}
      text={size ? words.wire(size) : t("cable.leastWireNone")}
      steps={size ? stepsFrom(size) : { thicker: first }}
      onChange={(label) => fields.set({ leastWire: label })}
      onRemove={() => fields.set({ leastWire: null })}
    />
  );
}
