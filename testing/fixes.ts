import { components } from "catalog";
import { fieldsOnVoltage } from "catalog/devices";
import { converterNames, fixText } from "i18n/phrases/fixes";
import { evaluate, fixesFor } from "sizing";
import { wordsIn } from "./words";

const words = wordsIn("en");

/** The first with this code, about this record if one is named. */
export const findingIn = (plan, code, id?) =>
  evaluate(plan, components).findings.find(
    (found) => found.code === code && (!id || found.subject.id === id),
  );

const offeredFor = (plan, found) =>
  fixesFor(plan, found, components, {
    converterNames: (voltage) => converterNames(words, plan, voltage),
    fieldsOnVoltage,
  });

export function buttonsFor(plan, code, id?) {
  const found = findingIn(plan, code, id);
  return offeredFor(plan, found).map((fix) => fixText(words, fix, found));
}

/** The plan after a tap on one of those buttons. */
export const fixedBy = (plan, code, rank = 0) =>
  offeredFor(plan, findingIn(plan, code))[rank].edit(plan);
