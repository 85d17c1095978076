/** What each finding about energy, the bank or its charging says. */
export interface BankFigures {
  bankVoltage: {
    bankV: number;
    systemV: number;
    matchingSeries: number | null;
  };
  chargerVoltage: { outputV: number; systemV: number; isSetpoint: boolean };
  bankTooSmall: { installedAh: number; recommendedAh: number };
  heavyLoads: { daysReached: number; autonomyDays: number };
  chargeDeficit: { chargedAh: number; usedAh: number; shortAh: number };
  chargeRate: { chargeA: number; limitA: number };
  dischargeLimit: { peakA: number; limitA: number; isAssumed: boolean };
  mixedChemistry: object;
  coldLithium: { coldestC: number };
  noAppliances: object;
  noInverter: object;
  applianceTooLarge: { powerW: number; inverterW: number };
  noBattery: { recommendedAh: number };
  noCharger: { usedAh: number };
  leadHighDischarge: { peakA: number; advisedA: number };
  leadLowCharge: { chargeA: number; advisedA: number };
  leadFreezing: { dodPct: number; advisedDodPct: number };
  manyStrings: { strings: number; advised: number };
  unequalUnits: object;
}

export const BANK_SEVERITY = {
  bankVoltage: "error",
  chargerVoltage: "error",
  bankTooSmall: "warning",
  heavyLoads: "warning",
  chargeDeficit: "warning",
  chargeRate: "warning",
  dischargeLimit: "warning",
  mixedChemistry: "warning",
  coldLithium: "warning",
  noAppliances: "warning",
  noInverter: "warning",
  applianceTooLarge: "warning",
  noBattery: "note",
  noCharger: "note",
  leadHighDischarge: "note",
  leadLowCharge: "note",
  leadFreezing: "note",
  manyStrings: "note",
  unequalUnits: "note",
} as const;
