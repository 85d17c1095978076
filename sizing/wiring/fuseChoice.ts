import { exceeds } from "sizing/arithmetic";
import { FUSE_RATINGS_A } from "./protection";
import type { Voltage } from "sizing/model/records";

export type FuseFamily =
  | "blade"
  | "maxi"
  | "midi"
  | "mega"
  | "classT"
  | "blade58"
  | "midi58"
  | "mrbf"
  | "cartridge";

/** What a fuse must withstand where it sits. */
export interface FuseRequirement {
  minVoltageV: number;
  /** The short circuit it must break. Null on the bus, behind the main fuse. */
  breakingA: number | null;
}

export interface FuseChoice extends FuseRequirement {
  /** Null where no listed family is sold in the rating. */
  family: FuseFamily | null;
}

const LOW_VOLTAGE_FUSE_V = 32;
const HIGH_VOLTAGE_FUSE_V = 58;
const SMALL_LEAD_BANK_AH = 500;
const SMALL_LEAD_BREAKING_A = 5000;
const LARGE_BANK_BREAKING_A = 20_000;

type Span = [family: FuseFamily, fromA: number, toA: number];

const SPANS: Record<"bus" | "bus48" | "smallLead" | "largeBank", Span[]> = {
  bus: [
    ["blade", 1, 30],
    ["maxi", 35, 35],
    ["midi", 40, 125],
    ["mega", 150, 250],
    ["classT", 300, 400],
  ],
  bus48: [
    ["blade58", 2, 30],
    ["midi58", 40, 125],
    ["classT", 150, 400],
  ],
  // MRBF fuses skip 35 and 70 A.
  smallLead: [
    ["mrbf", 30, 30],
    ["mrbf", 40, 60],
    ["mrbf", 80, 300],
    ["classT", 350, 400],
  ],
  // Cartridges go from 50 to 63 to 80 A.
  largeBank: [
    ["cartridge", 1, 50],
    ["cartridge", 80, 100],
    ["classT", 125, 400],
  ],
};

export function fuseRequirements(
  voltage: Voltage,
  bank: { hasLithium: boolean; capacityAh: number },
  chargingVolts: readonly number[],
): { bus: FuseRequirement; battery: FuseRequirement } {
  const minVoltageV =
    voltage === 48
      ? Math.max(HIGH_VOLTAGE_FUSE_V, ...chargingVolts)
      : LOW_VOLTAGE_FUSE_V;
  const isLarge =
    voltage === 48 ||
    bank.hasLithium ||
    exceeds(bank.capacityAh, SMALL_LEAD_BANK_AH);
  return {
    bus: { minVoltageV, breakingA: null },
    battery: {
      minVoltageV,
      breakingA: isLarge ? LARGE_BANK_BREAKING_A : SMALL_LEAD_BREAKING_A,
    },
  };
}

function spansFor({ minVoltageV, breakingA }: FuseRequirement): Span[] {
  if (breakingA === SMALL_LEAD_BREAKING_A) return SPANS.smallLead;
  if (breakingA !== null) return SPANS.largeBank;
  if (minVoltageV === LOW_VOLTAGE_FUSE_V) return SPANS.bus;
  if (minVoltageV === HIGH_VOLTAGE_FUSE_V) return SPANS.bus48;
  // Charging above 58 V rules out the 58 V families.
  return SPANS.bus48.filter(([family]) => family === "classT");
}

export function chooseFuse(ratingA: number, duty: FuseRequirement): FuseChoice {
  const span = FUSE_RATINGS_A.includes(ratingA)
    ? spansFor(duty).find(
        ([, fromA, toA]) => ratingA >= fromA && ratingA <= toA,
      )
    : undefined;
  return {
    minVoltageV: duty.minVoltageV,
    breakingA: duty.breakingA,
    family: span?.[0] ?? null,
  };
}
