import { MAX_NAME_LENGTH } from "sizing";

/** Counts an emoji as one character. */
function nameLength(name: string): number {
  return [...name.trim()].length;
}

export function isValidName(name: string): boolean {
  // A character is at most two code units, so a long paste is refused without being counted.
  const trimmed = name.trim();
  return (
    trimmed !== "" &&
    trimmed.length <= 2 * MAX_NAME_LENGTH &&
    nameLength(trimmed) <= MAX_NAME_LENGTH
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
