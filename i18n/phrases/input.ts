import { MAX_NAME_LENGTH } from "sizing";
import { isValidName } from "utils/names";
import {
  scaleOf,
  type NumberRule,
  type Problem,
  type Unit,
} from "utils/readNumber";
import type { Words } from "i18n/words";

export function unitLabel({ t }: Words, unit: Unit): string {
  if (unit === "count") return "";
  return unit === "days" ? t("units.dayUnit") : unit;
}

export function problemText(
  words: Words,
  problem: Problem,
  { range, unit }: NumberRule,
): string {
  const { t, number } = words;
  const label = unitLabel(words, unit);
  switch (problem.cause) {
    case "ambiguous": {
      const decimal = number(problem.asDecimal, 3);
      // Three decimals would be ambiguous again, so that reading is offered with a fourth.
      const typeable = /\D\d{3}$/.test(decimal) ? `${decimal}0` : decimal;
      return t("input.ambiguous", {
        thousands: number(problem.asThousands),
        decimal: typeable,
      });
    }
    case "wrongUnit":
      return label
        ? t("input.wrongUnit", { unit: label, typed: problem.typed })
        : t("input.notWhole");
    case "outOfRange": {
      const max = Math.floor(range.max / scaleOf(unit));
      return t(range.aboveMin ? "input.above" : "input.between", {
        min: number(range.min),
        max:
          unit === "%" ? words.percent(max) : words.amount(max, label).trim(),
      });
    }
    default:
      return t(`input.${problem.cause}`);
  }
}

export function nameProblemText({ t }: Words, name: string): string | null {
  if (isValidName(name)) return null;
  return name.trim() === ""
    ? t("input.nameMissing")
    : t("input.nameTooLong", { max: MAX_NAME_LENGTH });
}
