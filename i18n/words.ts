import type { TFunction } from "i18next";
import type { LengthUnit, WireSize } from "sizing";
import { formatNumber, type DecimalMark } from "utils/formatNumber";
import type { Language } from "utils/languages";
import { scaleOf } from "utils/units";

export const DASH = "–";

/** Text and quantities in one language. A quantity that is null becomes a dash. */
export interface Words {
  t: TFunction;
  language: Language;
  decimalMark: DecimalMark;
  number(value: number, decimals?: number): string;
  /** Fewer decimals the larger the value, unless they are given. */
  amount(value: number | null, unit: string, decimals?: number): string;
  amps(value: number | null): string;
  /** Given in amps. */
  kiloamps(value: number): string;
  volts(value: number | null): string;
  wattHours(value: number | null): string;
  ampHours(value: number | null): string;
  percent(value: number | null, decimals?: number): string;
  hours(value: number | null): string;
  /** Rounded down, so that a bank is never promised more than it gives. */
  days(value: number | null): string;
  length(metres: number | null, unit: LengthUnit): string;
  wire(size: WireSize | null): string;
}

function decimalsFor(value: number): number {
  const size = Math.abs(value);
  return size < 10 ? 2 : size < 1000 ? 1 : 0;
}

export function createWords(t: TFunction, language: Language): Words {
  const decimalMark = language === "en" ? "." : ",";
  const percentSign = language === "en" || language === "nl" ? "%" : "\u00a0%";
  const number: Words["number"] = (value, decimals = decimalsFor(value)) =>
    formatNumber(value, decimals, decimalMark);
  const amount: Words["amount"] = (value, unit, decimals) =>
    value === null ? DASH : `${number(value, decimals)} ${unit}`;

  return {
    t,
    language,
    decimalMark,
    number,
    amount,
    amps: (value) => amount(value, "A"),
    kiloamps: (value) => amount(value / 1000, "kA"),
    volts: (value) => amount(value, "V", 2),
    wattHours: (value) => amount(value, "Wh", 0),
    ampHours: (value) => amount(value, "Ah", 1),
    percent: (value, decimals = 1) =>
      value === null ? DASH : number(value, decimals) + percentSign,
    hours: (value) => amount(value, "h", value !== null && value < 100 ? 1 : 0),
    days(value) {
      if (value === null) return DASH;
      const count = value < 0.1 ? value : Math.floor(value * 10 + 1e-6) / 10;
      return t("units.days", { count, value: number(count, 1) });
    },
    length: (metres, unit) =>
      amount(metres === null ? null : metres / scaleOf(unit), unit),
    wire: (size) => size?.label.replace(".", decimalMark) ?? DASH,
  };
}

/** Joins the parts of one line of facts, leaving out those that do not apply. */
export function facts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function sentences(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(" ");
}
