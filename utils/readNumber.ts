import { inRange, METRES_PER_FOOT, type Range } from "sizing";

export type Unit =
  "A" | "W" | "V" | "Ah" | "m" | "ft" | "h" | "%" | "°C" | "days" | "count";

export interface NumberRule {
  /** In stored units: a field in feet has its range in metres. */
  range: Range;
  unit: Unit;
  optional?: boolean;
}

export type Problem =
  | { cause: "missing" | "notANumber" | "tooLong" | "notWhole" | "outOfRange" }
  | { cause: "ambiguous"; asThousands: number; asDecimal: number }
  | { cause: "wrongUnit"; typed: string };

export type Reading =
  { value: number | null; problem: null } | { value: null; problem: Problem };

const MAX_LENGTH = 24;

/** How people write each unit, in the app's five languages. */
const SPELLINGS: Record<Unit, RegExp> = {
  A: /^(a|amps?|amp[eè]res?|amperios?)$/,
  W: /^(w|watts?|vatios?)$/,
  V: /^(v|vdc|volts?|voltios?)$/,
  Ah: /^ah$/,
  m: /^(m|meters?|m[eè]tres?|metros?)$/,
  ft: /^(ft|feet|foot|['’′]|fuß|pies?|pieds?|voet)$/,
  h: /^(h|hrs?|hours?|std|stunden?|horas?|heures?|u|uur)$/,
  "%": /^%$/,
  "°C": /^([°º] ?c?|c)$/,
  days: /^(d|days?|tage?|d[ií]as?|j|jours?|dag|dagen)$/,
  count: /^[x×]$/,
};

const PARTS = /^([+\-−–]?)([\d.,][\d., ]*?) ?([^\d., ]\D*)?$/;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

const refuse = (problem: Problem): Reading => ({ value: null, problem });

function readDigits(digits: string): number | null {
  if (PLAIN.test(digits)) return Number(digits.replace(",", "."));
  const [, whole, , fraction = ""] = GROUPED.exec(digits) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, "")}.${fraction}`) : null;
}

export function isAmbiguous(digits: string): boolean {
  return AMBIGUOUS.test(digits);
}

/** How many stored units one typed unit is. */
export function scaleOf(unit: Unit): number {
  return unit === "ft" ? METRES_PER_FOOT : 1;
}

/** One strict reader for every language, because a keypad follows the device's region and not the app. */
export function readNumber(
  typed: string,
  { range, unit, optional }: NumberRule,
): Reading {
  const text = typed.trim();
  if (text === "")
    return optional
      ? { value: null, problem: null }
      : refuse({ cause: "missing" });
  if (text.length > MAX_LENGTH) return refuse({ cause: "tooLong" });

  const [, sign, digits = "", suffix] =
    PARTS.exec(text.replace(/\s+/g, " ")) ?? [];
  const size = readDigits(digits);
  if (size === null) return refuse({ cause: "notANumber" });
  if (
    suffix &&
    !SPELLINGS[unit].test(suffix.toLowerCase().replace(/\.$/, ""))
  ) {
    return refuse({ cause: "wrongUnit", typed: suffix });
  }
  if (isAmbiguous(digits)) {
    return refuse({
      cause: "ambiguous",
      asThousands: Number(digits.replace(/\D/, "")),
      asDecimal: size,
    });
  }

  const value = (sign && sign !== "+" ? 0 - size : size) * scaleOf(unit);
  if (range.whole && !Number.isInteger(value))
    return refuse({ cause: "notWhole" });
  return inRange(value, range)
    ? { value, problem: null }
    : refuse({ cause: "outOfRange" });
}
