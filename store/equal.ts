export type Fields = Record<string, unknown>;

export const hasFields = (value: unknown): value is Fields =>
  typeof value === "object" && value !== null;

/** For a record that has not been checked yet. */
export const fieldsOf = (record: unknown): Fields =>
  hasFields(record) ? record : {};

/** Whether two pieces of stored data say the same, in whatever order their keys stand. */
export function areEqual(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!hasFields(a) || !hasFields(b)) return false;
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length &&
    keys.every((key) => areEqual(a[key], b[key]))
  );
}

/** Whether two lists hold the very same records, in the same order. */
export function holdSame(a: readonly object[], b: readonly object[]): boolean {
  return (
    a === b ||
    (a.length === b.length && a.every((row, index) => row === b[index]))
  );
}

/** Two lists without the records that both start and end with. Most changes leave one record of thousands. */
export function withoutCommonEnds<Item>(
  a: readonly Item[],
  b: readonly Item[],
): [Item[], Item[]] {
  const most = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < most && a[start] === b[start]) start++;
  while (start + end < most && a.at(-1 - end) === b.at(-1 - end)) end++;
  return [a.slice(start, a.length - end), b.slice(start, b.length - end)];
}
