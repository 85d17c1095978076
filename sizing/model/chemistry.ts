import type { Chemistry } from "./records";

export interface ChemistryFigures {
  defaultDodPct: number;
  peukert: number;
  chargeEfficiency: number;
  /** The time constant of the slow finish of a charge. */
  taperH: number;
  maxChargeC: number;
  /** Null where the BMS sets the limit. */
  advisedDischargeC: number | null;
  /** Roughly, at the default depth. */
  cycles: number;
  whPerKg: number;
  advisedStrings: number;
}

// docs/battery.md gives each figure's source and how far it can be trusted.
export const CHEMISTRY: Record<Chemistry, ChemistryFigures> = {
  flooded: {
    defaultDodPct: 50,
    peukert: 1.25,
    chargeEfficiency: 0.9,
    taperH: 1.5,
    maxChargeC: 0.2,
    advisedDischargeC: 0.25,
    cycles: 1200,
    whPerKg: 48,
    advisedStrings: 3,
  },
  agm: {
    defaultDodPct: 50,
    peukert: 1.18,
    chargeEfficiency: 0.95,
    taperH: 1.25,
    maxChargeC: 0.2,
    advisedDischargeC: 0.33,
    cycles: 600,
    whPerKg: 41,
    advisedStrings: 4,
  },
  gel: {
    defaultDodPct: 50,
    peukert: 1.18,
    chargeEfficiency: 0.95,
    taperH: 1.5,
    maxChargeC: 0.2,
    advisedDischargeC: 0.33,
    cycles: 750,
    whPerKg: 40,
    advisedStrings: 4,
  },
  lifepo4: {
    defaultDodPct: 80,
    peukert: 1,
    chargeEfficiency: 0.99,
    taperH: 0.1,
    maxChargeC: 0.5,
    advisedDischargeC: null,
    cycles: 2500,
    whPerKg: 100,
    advisedStrings: 4,
  },
};

type Point = [temperatureC: number, share: number];

// IEEE 485's table, read second-hand, with −20 °C from NREL SAM's lead curve.
const LEAD_COLD: Point[] = [
  [-20, 0.495],
  [-6.7, 0.629],
  [-3.9, 0.658],
  [-1.1, 0.699],
  [1.7, 0.741],
  [4.4, 0.769],
  [7.2, 0.8],
  [10, 0.84],
  [12.8, 0.87],
  [15.6, 0.901],
  [18.3, 0.926],
  [21.1, 0.962],
  [25, 1],
];

// Victron's datasheet.
const LITHIUM_COLD: Point[] = [
  [-20, 0.5],
  [0, 0.8],
  [25, 1],
];

/** The share of capacity left at a temperature. Warmth above 25 °C earns no credit. */
export function coldShare(chemistry: Chemistry, temperatureC: number): number {
  const curve = chemistry === "lifepo4" ? LITHIUM_COLD : LEAD_COLD;
  const index = curve.findIndex(([pointC]) => pointC >= temperatureC);
  const above = curve[index];
  const below = curve[index - 1];
  if (!above) return 1;
  if (!below) return above[1];
  return (
    below[1] +
    ((above[1] - below[1]) * (temperatureC - below[0])) / (above[0] - below[0])
  );
}
