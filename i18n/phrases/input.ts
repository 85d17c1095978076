import { MAX_NAME_LENGTH } from "sizing";
import { formatForField } from "utils/formatNumber";
import { isBlank, isValidName } from "utils/names";
import { readNumber, type NumberRule, type Problem } from "utils/readNumber";
import { scaleOf, type Unit } from "utils/units";
import type { Words } from "i18n/words";

export function unitLabel({ t }: Words, unit: Unit): string {
  if (unit === "count") return "";
  return unit === "days" ? t("units.dayUnit") : unit;
}

/** Says what a text in another unit was read as: "= 4.88 m" for "16 ft". */
export function conversionText(
  words: Words,
  text: string,
  rule: NumberRule,
): string | undefined {
  const { value, isConverted } = readNumber(text, rule);
  if (!isConverted || value === null) return undefined;
  const size = formatForField(value / scaleOf(rule.unit), words.decimalMark);
  return `= ${size} ${unitLabel(words, rule.unit)}`;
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
      const typedUnit = problem.typedUnit ? ` ${problem.typedUnit}` : "";
      return t("input.ambiguous", {
        thousands: number(problem.asThousands) + typedUnit,
        decimal: typeable + typedUnit,
      });
    }
    case "conflict":
      return problem.text;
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
  if (isBlank(name)) return t("input.nameMissing");
  return isValidName(name)
    ? null
    : t("input.nameTooLong", { max: MAX_NAME_LENGTH });
}
