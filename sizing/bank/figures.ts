import type { ChargerType } from "sizing/model/records";
import type { DayIndex } from "./days";

export interface MoreSolar {
  panelW: number;
  /** What those panels ask of a controller. */
  currentA: number;
  sunHours: number;
}

export interface MoreHours {
  chargerId: string;
  type: ChargerType;
  day: DayIndex;
  moreH: number;
  totalH: number;
}

/** Each alone would make the bank hold. With neither, the bank is too small to last between charges. */
export interface Gap {
  solar: MoreSolar | null;
  hours: MoreHours | null;
}

/** The kind of day that a finding comes from, where there are two. */
interface OnDay {
  day: string | null;
}

interface Shortfall extends OnDay {
  gap: Gap;
  /** Why a charger of the plan gives nothing, if one does. */
  unused: "switchedOff" | "wrongVoltage" | null;
}

/** What each finding about energy, the bank or its charging says. */
export interface BankFigures {
  bankVoltage: {
    bankV: number;
    systemV: number;
    matchingSeries: number | null;
  };
  chargerVoltage: { outputV: number; systemV: number; isSetpoint: boolean };
  chargerTooLow: { outputV: number; systemV: number };
  bankTooSmall: OnDay & { installedAh: number; recommendedAh: number };
  heavyLoads: OnDay & { daysReached: number; autonomyDays: number };
  /** `floorDay` is null for a bank that sinks and stays above its floor for now. */
  bankRunsDown: Shortfall & { floorDay: number | null };
  chargeDeficit: Shortfall & {
    chargedAh: number;
    usedAh: number;
    shortAh: number;
  };
  chargeRate: { chargeA: number; limitA: number };
  dischargeLimit: {
    peakA: number;
    limitA: number;
    unitLimitA: number;
    strings: number;
    isAssumed: boolean;
    omitsMotors: boolean;
  };
  leadTooDeep: { dodPct: number; advisedDodPct: number };
  mixedChemistry: object;
  coldLithium: { coldestC: number };
  noAppliances: object;
  noInverter: object;
  applianceTooLarge: { powerW: number; inverterW: number };
  inverterOverloaded: OnDay & { powerW: number; inverterW: number };
  appliancesTakeTurns: OnDay & { powerW: number; inverterW: number };
  externalBms: object;
  noBattery: OnDay & { recommendedAh: number; peakA: number };
  noCharger: OnDay & { usedAh: number };
  leadHighDischarge: { peakA: number; advisedA: number };
  leadLowCharge: { chargeA: number; advisedA: number };
  leadFreezing: { dodPct: number; advisedDodPct: number };
  manyStrings: { strings: number; advised: number };
  unequalUnits: object;
}

export const BANK_SEVERITY = {
  bankVoltage: "error",
  chargerVoltage: "error",
  chargerTooLow: "warning",
  bankTooSmall: "warning",
  heavyLoads: "warning",
  bankRunsDown: "warning",
  chargeDeficit: "warning",
  chargeRate: "warning",
  dischargeLimit: "warning",
  leadTooDeep: "warning",
  mixedChemistry: "warning",
  coldLithium: "warning",
  noAppliances: "warning",
  noInverter: "warning",
  applianceTooLarge: "warning",
  inverterOverloaded: "warning",
  appliancesTakeTurns: "note",
  externalBms: "note",
  noBattery: "note",
  noCharger: "note",
  leadHighDischarge: "note",
  leadLowCharge: "note",
  leadFreezing: "note",
  manyStrings: "note",
  unequalUnits: "note",
} as const;
