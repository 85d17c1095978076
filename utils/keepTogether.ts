const NO_BREAK = "\u00a0";
const BEFORE_UNIT =
  /(\d) (?=(?:k?A|Ah|V|k?Wh?|mm²|AWG|m|ft|h|kg|°C)(?![A-Za-z]))/g;
const GLUED = /([≥≤]|V(?= DC)) | (?=·)/g;

/** Keeps a line from breaking inside "≥ 32 V DC" or before a separating dot. */
export function keepTogether(text: string): string {
  return text
    .replace(BEFORE_UNIT, `$1${NO_BREAK}`)
    .replace(GLUED, `$1${NO_BREAK}`);
}
