const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = "\u200e";
/** Left open in a name, these would turn the rest of its line round. */
const OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
const BEFORE_DOT_OR_QUANTITY = / (?=·|\d[\d.,]* ?[A-Za-z])/g;

/** Figures join the direction of the word before them, so an Arabic name would part "1500" from "W". */
export function leftToRight(line: string): string {
  const text = line.replace(OVERRIDES, "");
  return RIGHT_TO_LEFT.test(text)
    ? LEFT_TO_RIGHT_MARK +
        text.replace(BEFORE_DOT_OR_QUANTITY, `${LEFT_TO_RIGHT_MARK} `)
    : text;
}
