import { converterNames, type Words } from "i18n";
import {
  networkOf,
  VOLTAGES,
  withConverterFor,
  type Load,
  type Plan,
} from "sizing";

/** The loads that get another voltage than they are made for. */
export function loadsOnOtherVoltage(plan: Plan): Load[] {
  return networkOf(plan).nodes.flatMap((node) =>
    node.kind === "load" &&
    (node.cable.madeForV ?? node.voltage) !== node.voltage
      ? node.cable
      : [],
  );
}

/** Each of these loads behind a converter for its own voltage. The same plan where none can move. */
export function withConverters(
  words: Words,
  plan: Plan,
  loads: readonly Load[],
): Plan {
  return VOLTAGES.reduce((wired, voltage) => {
    const ids = loads
      .filter(({ madeForV }) => madeForV === voltage)
      .map(({ id }) => id);
    const names = converterNames(words, wired, voltage);
    return withConverterFor(wired, ids, voltage, names)?.(wired) ?? wired;
  }, plan);
}
