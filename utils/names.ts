import { MAX_NAME_LENGTH } from "sizing";

/** Spaces, controls, direction marks, joiners, fillers and the blank Braille cell. */
const NOTHING_TO_SEE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;
const COPY_NUMBER = /^(.*) \((\d\d?)\)$/;

export function isBlank(name: string): boolean {
  return NOTHING_TO_SEE.test(name);
}

/** What may be stored, which includes the invisible names that earlier versions took. An emoji counts as one character. */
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

/** A number in brackets counts copies only if it follows another of its series. Otherwise it is a year or a size. */
function withoutCopyNumber(name: string, taken: ReadonlySet<string>): string {
  const [, stem, number] = COPY_NUMBER.exec(name) ?? [];
  const before = number === "2" ? stem : `${stem} (${Number(number) - 1})`;
  return stem && before && taken.has(before) ? stem : name;
}

/** Names one copy after another, each in constant time. "Pump" becomes "Pump (2)", shortened where the number would not fit. */
export function copyNamer(
  taken: readonly { name: string }[],
): (name: string) => string {
  const names = new Set(taken.map(({ name }) => name));
  const lastNumbers = new Map<string, number>();
  return (name) => {
    const stem = [...withoutCopyNumber(name, names)];
    const numbered = (number: number): string => {
      const suffix = ` (${number})`;
      return stem.slice(0, MAX_NAME_LENGTH - suffix.length).join("") + suffix;
    };
    // Stems that differ only where a long number cuts them off share one count.
    const series = numbered(99_999);
    let number = lastNumbers.get(series) ?? 2;
    while (names.has(numbered(number))) number++;
    lastNumbers.set(series, number);
    names.add(numbered(number));
    return numbered(number);
  };
}

export const copyName = (
  name: string,
  taken: readonly { name: string }[],
): string => copyNamer(taken)(name);
