import { inRange, type Range } from "sizing";
import { scaleOf, spellingOf, type Unit } from "./units";

export interface NumberRule {
  /** In stored units: a field in feet has its range in metres. */
  range: Range;
  unit: Unit;
  optional?: boolean;
}

export type Problem =
  | { cause: "missing" | "notANumber" | "tooLong" | "notWhole" | "outOfRange" }
  | {
      cause: "ambiguous";
      asThousands: number;
      asDecimal: number;
      /** Given where it is not the field's own. */
      typedUnit?: string;
    }
  | { cause: "wrongUnit"; typed: string }
  /** With another field of its form. */
  | { cause: "conflict"; text: string };

export type Reading =
  | { value: number | null; problem: null; isConverted?: true }
  | { value: null; problem: Problem; isConverted?: undefined };

const MAX_LENGTH = 24;

// Not the right-to-left override, under which the digits on screen are not the ones typed.
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202d\u2060-\u2069]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const ARABIC_INDIC = /[\u0660-\u0669\u06f0-\u06f9]/g;

const PARTS = /^([+\-−–]?)([\d.,][\d., ]*?) ?([^\d., ]\D*)?$/;
const TWO_UNITS = /^(\d+) ?([^\d., -]+)\.?[ -]?(\d\d?(?:[.,]\d\d?)?) ?(\D*)$/;
const CLOCK = /^(\d+):(\d\d) ?(\D*)$/;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

const refuse = (problem: Problem): Reading => ({ value: null, problem });

/** 35 × 0.01 is not quite 0.35. */
const converted = (value: number): Reading => ({
  value: Number(value.toPrecision(14)),
  problem: null,
  isConverted: true,
});

const withoutFullStop = (unit: string): string => unit.replace(/\.$/, "");

/** Not Unicode's own normalisation, which would read 5² as 52. */
function inPlainCharacters(typed: string): string {
  return typed
    .replace(INVISIBLE, "")
    .replace(FULL_WIDTH, (sign) =>
      String.fromCharCode(sign.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(ARABIC_INDIC, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066b\u3002]/g, ".")
    .replace(/\u066a/g, "%")
    .replace(/[\s\u066c]+/g, " ")
    .trim();
}

function readDigits(digits: string): number | null {
  if (PLAIN.test(digits)) return Number(digits.replace(",", "."));
  const [, whole, , fraction = ""] = GROUPED.exec(digits) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, "")}.${fraction}`) : null;
}

export function isAmbiguous(digits: string): boolean {
  return AMBIGUOUS.test(digits);
}

/** 12'6", 1m50, 1 h 30 min and 1:30. */
function readTwoUnits(text: string, unit: Unit): Reading | null {
  const [, hours, minutes, clockUnit] = CLOCK.exec(text) ?? [];
  // "1:30 min" is a minute and a half, so only hours may follow a clock time.
  const spelled =
    hours && unit === "h" ? `${hours}${clockUnit || "h"}${minutes}` : text;
  const [, whole, wholeUnit = "", rest = "", restUnit] =
    TWO_UNITS.exec(spelled) ?? [];
  const { scale, minor } = spellingOf(unit, wholeUnit) ?? {};
  const size = readDigits(rest);
  if (!scale || !minor || size === null || size >= minor.perWhole) return null;
  // A bare "1h5" could be five minutes or half an hour.
  const isClear = restUnit
    ? minor.pattern.test(withoutFullStop(restUnit))
    : /^\d+$/.test(rest) && rest.length >= minor.leastBareDigits;
  return isClear
    ? converted((Number(whole) + size / minor.perWhole) * scale)
    : null;
}

function readOneUnit(text: string, unit: Unit): Reading {
  const [, sign, digits = "", suffix] = PARTS.exec(text) ?? [];
  const size = readDigits(digits);
  if (size === null) return refuse({ cause: "notANumber" });
  const spelling = suffix
    ? spellingOf(unit, withoutFullStop(suffix))
    : undefined;
  if (suffix && !spelling) return refuse({ cause: "wrongUnit", typed: suffix });

  const { scale = scaleOf(unit), zero = 0 } = spelling ?? {};
  const isOwnUnit = scale === scaleOf(unit);
  if (isAmbiguous(digits)) {
    return refuse({
      cause: "ambiguous",
      asThousands: Number(digits.replace(/\D/, "")),
      asDecimal: size,
      typedUnit: isOwnUnit ? undefined : suffix,
    });
  }
  const value = ((sign && sign !== "+" ? 0 - size : size) - zero) * scale;
  return isOwnUnit ? { value, problem: null } : converted(value);
}

/** One strict reader for every language, because a keypad follows the device's region and not the app. */
export function readNumber(
  typed: string,
  { range, unit, optional }: NumberRule,
): Reading {
  const text = inPlainCharacters(typed);
  if (text === "")
    return optional
      ? { value: null, problem: null }
      : refuse({ cause: "missing" });
  if (text.length > MAX_LENGTH) return refuse({ cause: "tooLong" });

  const reading = readTwoUnits(text, unit) ?? readOneUnit(text, unit);
  if (reading.value === null) return reading;
  if (range.whole && !Number.isInteger(reading.value))
    return refuse({ cause: "notWhole" });
  return inRange(reading.value, range)
    ? reading
    : refuse({ cause: "outOfRange" });
}
