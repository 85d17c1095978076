import { Refusal } from "store/refusal";

/** Android accepts a value over 2 MiB and then cannot read it back. */
export const MAX_VALUE_BYTES = 2_090_000;

/** Part of the format. They save each row more than the migrations add to it, so a key that was full still fits. */
const SHORTENED_FIELDS = [
  "systemId",
  "hoursPerDay",
  "outputA",
  "outputV",
  "routing",
  "engineSpace",
  "componentId",
];
// Inside a JSON string every quote is escaped, so these find field names only.
const LONG_NAME = new RegExp(`,"(${SHORTENED_FIELDS.join("|")})":`, "g");
const SHORT_NAME = /,"([0-6])":/g;

export const bytesIn = (text: string): number =>
  new TextEncoder().encode(text).length;

/** A code unit takes three bytes at most, so most texts need no counting. */
const fits = (text: string): boolean =>
  text.length * 3 <= MAX_VALUE_BYTES || bytesIn(text) <= MAX_VALUE_BYTES;

/** What a key stores: the text itself, or with digits for field names where it would not fit. */
export const shortenedToFit = (text: string): string =>
  fits(text)
    ? text
    : text.replace(
        LONG_NAME,
        (_, field: string) => `,"${SHORTENED_FIELDS.indexOf(field)}":`,
      );

export const withFullNames = (stored: string): string =>
  stored.replace(
    SHORT_NAME,
    (_, digit: string) => `,"${SHORTENED_FIELDS[Number(digit)]}":`,
  );

export function checkSize(text: string): void {
  if (!fits(shortenedToFit(text))) throw new Refusal("storeFull");
}
