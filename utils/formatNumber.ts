import { same } from "sizing";
import { isAmbiguous } from "./readNumber";

export type DecimalMark = "." | ",";

function fixed(value: number, decimals: number): string {
  const text = value.toFixed(decimals);
  return decimals > 0 && !text.includes("e")
    ? text.replace(/\.?0+$/, "")
    : text;
}

/** Thousands are never grouped: "1.200" means different things to the app's readers. */
export function formatNumber(
  value: number,
  decimals: number,
  mark: DecimalMark,
): string {
  const text = fixed(value, decimals);
  const shown =
    value > 0 && text === "0" ? `< ${fixed(10 ** -decimals, decimals)}` : text;
  return shown.replace(".", mark).replace("-", "−");
}

const TYPED_DECIMALS = 4;

/** A typed value comes back whole, and a derived one is shortened. `readNumber` accepts either. */
export function formatForField(value: number, mark: DecimalMark): string {
  const wasTyped =
    value >= 10 ** -TYPED_DECIMALS &&
    same(value, Number(value.toFixed(TYPED_DECIMALS)));
  const threeDigits =
    value === 0 ? 0 : 2 - Math.floor(Math.log10(Math.abs(value)));
  const text = fixed(
    value,
    wasTyped ? TYPED_DECIMALS : Math.min(22, Math.max(2, threeDigits)),
  );
  return (isAmbiguous(text) ? `${text}0` : text).replace(".", mark);
}
