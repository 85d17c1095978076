// Without a tolerance 0.3 + 8.3 + 3.4 A would get a 20 A fuse, and an exact 100 Ah would become 101.
const TOLERANCE = 1e-9;

/** The smallest value that still counts as reaching `needed`. */
export function leastFor(needed: number): number {
  return needed - TOLERANCE;
}

export function atLeast(value: number, needed: number): boolean {
  return value >= leastFor(needed);
}

export function exceeds(value: number, limit: number): boolean {
  return limit < leastFor(value);
}

export function same(a: number, b: number): boolean {
  return atLeast(a, b) && atLeast(b, a);
}

export function roundUp(value: number): number {
  // Adding zero turns −0 into 0.
  return Math.ceil(value - TOLERANCE) + 0;
}

export function roundDown(value: number): number {
  return Math.floor(value + TOLERANCE);
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

export function sum<Item>(
  items: readonly Item[],
  amount: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + amount(item), 0);
}

/** Null where the quotient has no finite value. */
export function quotient(dividend: number, divisor: number): number | null {
  const value = dividend / divisor;
  return Number.isFinite(value) ? value : null;
}
