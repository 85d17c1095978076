import { getLocales } from "expo-localization";
import type { DocumentRequest } from "documents/compose";
import type { Words } from "i18n";
import type { Plan } from "sizing";
import { evaluationOf } from "store";

export function requestOf(
  plan: Plan,
  kind: DocumentRequest["kind"],
  words: Words,
): DocumentRequest {
  return {
    kind,
    plan,
    evaluation: evaluationOf(plan),
    words,
    date: new Date(),
    region: getLocales()[0].regionCode,
  };
}
