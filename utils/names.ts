import { MAX_NAME_LENGTH } from "sizing";

/** An emoji counts as one character. */
export function isValidName(name: string): boolean {
  const trimmed = name.trim();
  // A character is one or two code units, so only the lengths in between need counting.
  if (trimmed.length <= MAX_NAME_LENGTH) return trimmed !== "";
  return (
    trimmed.length <= 2 * MAX_NAME_LENGTH &&
    [...trimmed].length <= MAX_NAME_LENGTH
  );
}

/** The first of `nameFor(from)`, `nameFor(from + 1)` … that no record has. */
export function freeName(
  taken: readonly { name: string }[],
  nameFor: (number: number) => string,
  from = taken.length + 1,
): string {
  const names = new Set(taken.map(({ name }) => name));
  let number = from;
  while (names.has(nameFor(number))) number++;
  return nameFor(number);
}

/** "Pump" becomes "Pump (2)", shortened where the number would not fit. */
export function copyName(
  name: string,
  taken: readonly { name: string }[],
): string {
  const stem = [...name.replace(/ \(\d+\)$/, "")];
  const numbered = (number: number): string => {
    const suffix = ` (${number})`;
    return stem.slice(0, MAX_NAME_LENGTH - suffix.length).join("") + suffix;
  };
  return freeName(taken, numbered, 2);
}
