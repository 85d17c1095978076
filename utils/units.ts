import { METRES_PER_FOOT } from "sizing";

export type Unit =
  "A" | "W" | "V" | "Ah" | "m" | "ft" | "h" | "%" | "°C" | "days" | "count";

/** One way to write a unit, in any of the app's five languages. */
export interface Spelling {
  pattern: RegExp;
  /** How many stored units one of it is. */
  scale: number;
  /** What its scale reads at the stored unit's zero. */
  zero?: number;
  /** The smaller unit that may follow it, as in 12'6" and 1h30. */
  minor?: { pattern: RegExp; perWhole: number; leastBareDigits: number };
}

const INCHES = /^(in|inch|inches|["”″]|['’′]{2}|zoll|pulgadas?|po|pouces?)$/i;
const CENTIMETRES = /^(cm|[cz]ent[ií]m(eters?|[eè]tres?|etros?))$/i;
const MINUTES = /^(mn|mins?|minut(es?|en|os?)|minuut)$/i;
const HOURS = /^(h|hrs?|hours?|std|stunden?|horas?|heures?|u|uur|uren)$/i;

const LENGTHS: Spelling[] = [
  {
    pattern: /^(m|meters?|m[eè]tres?|metros?)$/i,
    scale: 1,
    minor: { pattern: CENTIMETRES, perWhole: 100, leastBareDigits: 2 },
  },
  {
    pattern: /^(ft|feet|foot|['’′]|fu(ß|ss)|pies?|pieds?|voet)$/i,
    scale: METRES_PER_FOOT,
    minor: { pattern: INCHES, perWhole: 12, leastBareDigits: 1 },
  },
  { pattern: CENTIMETRES, scale: 0.01 },
  { pattern: /^(mm|mill?[ií]m(eters?|[eè]tres?|etros?))$/i, scale: 0.001 },
  { pattern: INCHES, scale: METRES_PER_FOOT / 12 },
];

/** What a field of each unit takes. Only what can mean one thing: "30 m" is no time, and watts are no amperes. */
const SPELLINGS: Record<Unit, Spelling[]> = {
  A: [
    { pattern: /^(a|amps?|amp[eè]res?|amperios?)$/i, scale: 1 },
    { pattern: /^(ma|mill?i(amps?|amp[eè]res?|amperios?))$/i, scale: 0.001 },
    { pattern: /^ka$/i, scale: 1000 },
  ],
  W: [
    { pattern: /^(w|watts?|vatios?)$/i, scale: 1 },
    { pattern: /^(kw|kilo(watts?|vatios?))$/i, scale: 1000 },
    // Its case tells it from a megawatt.
    { pattern: /^mW$/, scale: 0.001 },
  ],
  V: [{ pattern: /^(v|v ?dc|volts?|voltios?)$/i, scale: 1 }],
  Ah: [
    { pattern: /^ah$/i, scale: 1 },
    { pattern: /^mah$/i, scale: 0.001 },
  ],
  m: LENGTHS,
  ft: LENGTHS,
  h: [
    {
      pattern: HOURS,
      scale: 1,
      minor: {
        pattern: new RegExp(`^m$|${MINUTES.source}`, "i"),
        perWhole: 60,
        leastBareDigits: 2,
      },
    },
    { pattern: MINUTES, scale: 1 / 60 },
  ],
  "%": [{ pattern: /^%$/, scale: 1 }],
  "°C": [
    { pattern: /^([°º] ?c?|c|℃)$/i, scale: 1 },
    { pattern: /^([°º] ?f|f|℉)$/i, scale: 5 / 9, zero: 32 },
  ],
  days: [
    { pattern: /^(d|days?|tage?|d[ií]as?|j|jours?|dag|dagen)$/i, scale: 1 },
    { pattern: HOURS, scale: 1 / 24 },
  ],
  count: [{ pattern: /^[x×]$/i, scale: 1 }],
};

/** How many stored units one typed unit is. */
export function scaleOf(unit: Unit): number {
  return unit === "ft" ? METRES_PER_FOOT : 1;
}

export function spellingOf(unit: Unit, typed: string): Spelling | undefined {
  return SPELLINGS[unit].find(({ pattern }) => pattern.test(typed));
}
