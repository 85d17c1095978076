import { RANGES } from "sizing";
import type { NumberRule } from "utils/readNumber";

/** The rules of the fields that more than one form has. */
export const RULES = {
  dropPct: { range: RANGES.dropPct, unit: "%" },
  dodPct: { range: RANGES.dodPct, unit: "%" },
  autonomyDays: { range: RANGES.autonomyDays, unit: "days" },
  hours: { range: RANGES.hours, unit: "h" },
  watts: { range: RANGES.powerW, unit: "W" },
  amps: { range: RANGES.currentA, unit: "A" },
  volts: { range: RANGES.volts, unit: "V" },
} satisfies Record<string, NumberRule>;
