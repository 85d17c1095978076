import type { ChargerLabel, Unused } from "sizing/charging/chargers";
import type { Refill } from "sizing/charging/verdict";
import type { DayIndex } from "./days";

export interface MoreSolar {
  /** The largest solar charger, whose hours are counted. Null without one: the hours are then assumed. */
  charger: ChargerLabel | null;
  /** The new controllers that the panels go on. 0 where they go on that charger. */
  newControllers: number;
  /** To add. 0 where a larger controller is all that it takes. */
  panelW: number;
  /** On that controller in the end, and for an array its strings. */
  totalW: number;
  strings: number | null;
  /** The output that each then needs. Null where its own is enough. */
  controllerA: number | null;
  sunHours: number;
  /** The most that the bank should be charged with, where these panels take it past that. */
  exceededChargeA: number | null;
}

export interface MoreHours {
  charger: ChargerLabel;
  day: DayIndex;
  moreH: number;
  totalH: number;
}

/** Each alone would make the bank hold and refill. */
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
  unused: Unused | null;
  /** A bank that does not is too small to last between charges. */
  lastsOneDay: boolean;
}

interface TooMuch {
  powerW: number;
  inverterW: number;
  /** The least inverter that both starts and runs the appliance. */
  neededW: number;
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
  bankRunsDown: Shortfall & { floorDay: number };
  slowRefill: Shortfall & { refill: Refill | null };
  chargeDeficit: Shortfall & {
    chargedAh: number;
    usedAh: number;
    shortAh: number;
  };
  controllerFull: { panelW: number; panelsA: number; outputA: number };
  chargeRate: { chargeA: number; limitA: number };
  dischargeLimit: {
    peakA: number;
    limitA: number;
    unitLimitA: number;
    strings: number;
    isAssumed: boolean;
    omitsMotors: boolean;
    /** Of `peakA`, what the hardest start adds. */
    startA: number;
  };
  leadTooDeep: { dodPct: number; advisedDodPct: number };
  mixedChemistry: object;
  coldLithium: { coldestC: number };
  noAppliances: object;
  noInverter: object;
  applianceTooLarge: TooMuch;
  inverterSurge: TooMuch;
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
  controllerFull: "warning",
  chargeRate: "warning",
  dischargeLimit: "warning",
  leadTooDeep: "warning",
  mixedChemistry: "warning",
  coldLithium: "warning",
  noAppliances: "warning",
  noInverter: "warning",
  applianceTooLarge: "warning",
  inverterSurge: "warning",
  inverterOverloaded: "warning",
  appliancesTakeTurns: "note",
  slowRefill: "note",
  externalBms: "note",
  noBattery: "note",
  noCharger: "note",
  leadHighDischarge: "note",
  leadLowCharge: "note",
  leadFreezing: "note",
  manyStrings: "note",
  unequalUnits: "note",
} as const;
