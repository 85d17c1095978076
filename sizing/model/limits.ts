export interface Range {
  min: number;
  max: number;
  /** The minimum itself is refused. */
  aboveMin?: boolean;
  whole?: boolean;
}

export const MAX_LOADS = 100;
export const MAX_BLOCKS = 12;
export const MAX_CHARGERS = 20;
export const MAX_BATTERY_ROWS = 20;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
/** What a blade fuse block takes in one circuit, and in all. */
export const BLOCK_CIRCUIT_A = 30;
export const BLOCK_TOTAL_A = 100;
export const METRES_PER_FOOT = 0.3048;

/** What a form accepts and what the stored format holds. */
export const RANGES = {
  powerW: { min: 0, max: 100_000, aboveMin: true },
  idleW: { min: 0, max: 100_000 },
  currentA: { min: 0, max: 2000, aboveMin: true },
  ownFuseA: { min: 0, max: 2400 },
  cableNumber: { min: 1, max: 999, whole: true },
  panelV: { min: 0, max: 300, aboveMin: true },
  panelA: { min: 0, max: 50, aboveMin: true },
  controllerV: { min: 0, max: 1000, aboveMin: true },
  arrayColdestC: { min: -50, max: 25 },
  shortCircuitA: { min: 0, max: 100_000, aboveMin: true },
  cables: { min: 1, max: 4, whole: true },
  lengthM: { min: 0, max: 1000, aboveMin: true },
  hours: { min: 0, max: 24 },
  dutyPct: { min: 1, max: 100 },
  dropPct: { min: 1, max: 10 },
  autonomyDays: { min: 0.5, max: 30 },
  dodPct: { min: 20, max: 100 },
  capacityAh: { min: 0, max: 10_000, aboveMin: true },
  volts: { min: 0, max: 100, aboveMin: true },
  count: { min: 1, max: 48, whole: true },
  coldestC: { min: -20, max: 45 },
  marginPct: { min: 0, max: 50 },
} as const satisfies Record<string, Range>;

export function inRange(value: number, range: Range): boolean {
  return (
    (range.aboveMin ? value > range.min : value >= range.min) &&
    value <= range.max &&
    (!range.whole || Number.isInteger(value))
  );
}
