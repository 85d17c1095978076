import type { ChargerType, Chemistry } from "./records";

export const CATEGORIES = [
  "wire",
  "fuse",
  "breaker",
  "battery",
  "charger",
  "busbar",
  "switch",
] as const;

export type Category = (typeof CATEGORIES)[number];

/** A product of the library. */
export interface Component {
  id: string;
  category: Category;
  maker: string;
  name: string;
  ratingA: number | null;
  areaMm2: number | null;
  capacityAh: number | null;
  voltage: number | null;
  affiliateUrl: string;
  catalogVersion: string;
  partNumber?: string;
  awg?: string;
  insulationC?: number;
  family?: string;
  maxVoltageDc?: number;
  interrupt?: readonly { volts: number; amps: number }[];
  chemistry?: Chemistry;
  maxContinuousDischargeA?: number;
  weightKg?: number;
  chargerType?: ChargerType;
  /** A fixed charging voltage, where the maker states one. */
  chargingV?: number;
  /** A charger's fuse on the battery's side, and a DC-DC charger's on the starter battery's. */
  makerFuseA?: number;
  supplyFuseA?: number;
  /** The starter battery that a DC-DC charger is made for. */
  inputV?: number;
  /** The thickest wire that a charger's terminals take. */
  terminalMm2?: number;
  /** What a solar controller takes from its panels. */
  maxInputV?: number;
  maxInputA?: number;
  systemVoltages?: readonly number[];
  needsExternalBms?: boolean;
  parallelOnly?: boolean;
  dryRunsOnly?: boolean;
  /** For display. No rule reads it. */
  note?: ComponentNote;
}

export type ComponentNote =
  | "dryRunsOnly"
  | "packOfFive"
  | "holder5191"
  | "holder5007100"
  | "holder5502100"
  | "externalBms"
  | "parallelOnly"
  | "twentyHourRating"
  | "thirtyAmpCircuits"
  | "megaPositions";
