export const VOLTAGES = [12, 24, 48] as const;
export const VESSEL_TYPES = [
  "boat",
  "rv",
  "campervan",
  "offGrid",
  "other",
] as const;
export const WIRE_STANDARDS = ["metric", "awg"] as const;
export const LENGTH_UNITS = ["m", "ft"] as const;
export const INSULATIONS = ["standard", "marine"] as const;
export const ROUTINGS = ["open", "normal", "bundle"] as const;
export const LOAD_KINDS = ["dc", "inverter", "appliance"] as const;
export const CIRCUIT_TYPES = ["general", "critical"] as const;
/** In the order that breaks a tie for the governing battery. */
export const CHEMISTRIES = ["flooded", "agm", "gel", "lifepo4"] as const;
export const CHARGER_TYPES = [
  "shore",
  "solar",
  "dcdc",
  "alternator",
  "generator",
] as const;
export const CATEGORIES = [
  "wire",
  "fuse",
  "breaker",
  "battery",
  "charger",
  "busbar",
  "switch",
] as const;

export type Voltage = (typeof VOLTAGES)[number];
export type VesselType = (typeof VESSEL_TYPES)[number];
export type WireStandard = (typeof WIRE_STANDARDS)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type Insulation = (typeof INSULATIONS)[number];
export type Routing = (typeof ROUTINGS)[number];
export type LoadKind = (typeof LOAD_KINDS)[number];
export type CircuitType = (typeof CIRCUIT_TYPES)[number];
export type Chemistry = (typeof CHEMISTRIES)[number];
export type ChargerType = (typeof CHARGER_TYPES)[number];
export type Category = (typeof CATEGORIES)[number];

/** Where a cable runs, which decides how well it sheds heat. */
export interface Surroundings {
  routing: Routing;
  engineSpace: boolean;
}

export interface MainCable extends Surroundings {
  lengthOneWayM: number | null;
}

export interface BankSettings {
  /** Chemistry and depth serve until a battery is added. */
  chemistry: Chemistry;
  dodPct: number;
  coldestC: number;
  ageing: boolean;
  marginPct: number;
  heavyLoads: boolean;
}

export interface System {
  id: string;
  name: string;
  voltage: Voltage;
  vesselType: VesselType;
  defaultDropPct: number;
  wireStandard: WireStandard;
  lengthUnit: LengthUnit;
  autonomyDays: number;
  insulation: Insulation;
  main: MainCable;
  bankPlan: BankSettings;
  createdAt: string;
  updatedAt: string;
}

export interface Load extends Surroundings {
  id: string;
  systemId: string;
  name: string;
  kind: LoadKind;
  powerW: number;
  /** Follows from `powerW` and the system voltage. The rules never read it. */
  currentA: number;
  hoursPerDay: number;
  dutyPct: number;
  idleW: number;
  /** Null for a mains appliance, which has no circuit. */
  lengthOneWayM: number | null;
  dropLimitPct: number | null;
  circuitType: CircuitType;
  makerFuseA: number | null;
  ownFeed: boolean;
  wireComponentId: string | null;
  fuseComponentId: string | null;
}

export interface Battery {
  id: string;
  systemId: string;
  chemistry: Chemistry;
  unitVoltage: number;
  unitAh: number;
  seriesCount: number;
  parallelCount: number;
  dodPct: number;
  /** One unit's continuous (BMS) limit. */
  maxDischargeA: number | null;
  componentId: string | null;
}

export interface Charger {
  id: string;
  systemId: string;
  type: ChargerType;
  outputA: number;
  outputV: number;
  hoursPerDay: number;
  enabled: boolean;
  componentId: string | null;
}

export interface Plan {
  system: System;
  loads: readonly Load[];
  batteries: readonly Battery[];
  chargers: readonly Charger[];
}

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
  systemVoltages?: readonly number[];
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
