import type { Language } from "utils/languages";
import { atHand, onDemand, type OnDemand } from "utils/onDemand";
import en from "./en.json";

export type Texts = typeof en;

const fileOf = (request: () => Promise<{ default: Texts }>): OnDemand<Texts> =>
  onDemand(async () => (await request()).default);

/** English comes with the app, and stands in for a language that does not arrive. */
export const TEXTS: Record<Language, OnDemand<Texts>> = {
  en: atHand(en),
  de: fileOf(() => import("./de.json")),
  es: fileOf(() => import("./es.json")),
  fr: fileOf(() => import("./fr.json")),
  nl: fileOf(() => import("./nl.json")),
};
