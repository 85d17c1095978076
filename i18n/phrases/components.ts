import { facts, type Words } from "i18n/words";
import { sizeOfComponent, type Component } from "sizing";

export function componentName({ maker, name }: Component): string {
  return `${maker} ${name}`;
}

/** The figures that tell a component from its neighbours. */
export function ratingText(words: Words, component: Component): string {
  const size =
    component.category === "wire" ? sizeOfComponent(component) : null;
  return facts(
    size && words.wire(size),
    component.insulationC !== undefined &&
      words.amount(component.insulationC, "°C"),
    component.ratingA !== null && words.amps(component.ratingA),
    component.capacityAh !== null && words.ampHours(component.capacityAh),
    component.systemVoltages
      ? `${component.systemVoltages.join("/")} V`
      : component.voltage !== null && words.volts(component.voltage),
    component.maxVoltageDc !== undefined &&
      `≤ ${words.volts(component.maxVoltageDc)} DC`,
  );
}

/** Null where the name already holds it. */
export function partNumberText(
  { t }: Words,
  { name, partNumber }: Component,
): string | null {
  return partNumber && !name.includes(partNumber)
    ? t("library.partNumber", { number: partNumber })
    : null;
}
