export const VOLTAGES = [12, 24, 48] as const;
export const SUPPLY_VOLTAGES = [12, 24] as const;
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
export const LOAD_KINDS = ["dc", "motor", "inverter", "appliance"] as const;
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

/** Where a cable runs, which decides how well it sheds heat. */
export interface Surroundings {
  routing: Routing;
  engineSpace: boolean;
}

/** What the user says of any run: a load's circuit, the main cable, a feeder, a charger's lead or its supply. */
export interface Cable extends Surroundings {
  /** Null where it is not known, and for a mains appliance, which has no circuit. */
  lengthOneWayM: number | null;
  dropLimitPct: number | null;
  /** On a main cable or a feeder, the user's own choice. */
  makerFuseA: number | null;
  /** Null for the system's. */
  insulation: Insulation | null;
  /** Equal cables a pole. */
  cables: number;
  /** The cables of a pole together have at least this size's area, and the app may go higher. */
  leastWire: string | null;
  /** A size of either table, by its label. A library wire comes first. */
  ownWire: string | null;
  /** The installed fuse or breaker. 0 is none. With it, the run counts as installed. */
  ownFuseA: number | null;
  /** Each of its split cables has such a fuse. Otherwise one serves them all. */
  fusePerCable: boolean;
  /** The short circuit that the installed fuse is known to break. */
  ownBreakingA: number | null;
  /** The nominal voltage that the installed fuse is known to suit. */
  ownFuseV: Voltage | null;
  /** Keeps a run installed whose fuse is to be replaced, and so has no `ownFuseA`. */
  installed: boolean;
  /** On screens, documents and labels. Null takes the lowest free one. */
  number: number | null;
  wireComponentId: string | null;
  fuseComponentId: string | null;
}

export interface Converter {
  outputV: Voltage;
  outputA: number;
  idleW: number;
}

/** A fuse block, a breaker panel or a DC-DC converter, with its feeder. */
export interface Block extends Cable {
  id: string;
  name: string;
  /** "bus", "battery" or another block's id. */
  feed: string;
  converter: Converter | null;
}

/** Equal panels, and their cable to the controller. The first four figures are from one panel's label. */
export interface SolarArray extends Cable {
  unitW: number;
  vocV: number;
  iscA: number;
  seriesFuseA: number | null;
  series: number;
  strings: number;
  coldestC: number;
  /** These two are the controller's. */
  maxInputV: number;
  maxInputA: number | null;
}

/** A DC-DC charger's cable from the starter battery. */
export interface Supply extends Cable {
  voltage: (typeof SUPPLY_VOLTAGES)[number];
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
  /** For the documents: client, installer, remarks. */
  note: string;
  voltage: Voltage;
  vesselType: VesselType;
  defaultDropPct: number;
  wireStandard: WireStandard;
  lengthUnit: LengthUnit;
  autonomyDays: number;
  insulation: Insulation;
  main: Cable;
  blocks: readonly Block[];
  /** Null for one kind of day. */
  dayNames: readonly [string, string] | null;
  bankPlan: BankSettings;
  /** Some of its stored records could not be read, and the user has not settled that yet. */
  incomplete: boolean;
  createdAt: string;
  updatedAt: string;
}

export interface Load extends Cable {
  id: string;
  systemId: string;
  name: string;
  kind: LoadKind;
  powerW: number;
  /** Follows from `powerW` and the system voltage. The rules never read it. */
  currentA: number;
  /** The start-up or highest draw. It sizes wire and fuse, and never energy. */
  peakW: number | null;
  /** The voltage that its figures are for. Null follows the feed. */
  madeForV: Voltage | null;
  /** The typical device that it started from. */
  deviceId: string | null;
  hoursPerDay: number;
  /** On the second kind of day. Null for the same hours. */
  otherHoursPerDay: number | null;
  dutyPct: number;
  idleW: number;
  circuitType: CircuitType;
  /** "bus", "battery" or a block's id. */
  feed: string;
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
  /** The maker's figure for one unit. */
  shortCircuitA: number | null;
  /** It is there already. */
  owned: boolean;
  componentId: string | null;
}

export interface Charger extends Cable {
  id: string;
  systemId: string;
  type: ChargerType;
  outputA: number;
  outputV: number;
  hoursPerDay: number;
  otherHoursPerDay: number | null;
  /** For solar: the panels behind the controller. With an array, their sum. */
  panelW: number | null;
  array: SolarArray | null;
  /** For an alternator: a regulator limits its current or temperature. */
  limited: boolean;
  enabled: boolean;
  /** "bus", "battery", or an inverter's id for an inverter/charger, which has no lead of its own. */
  feed: string;
  supply: Supply | null;
  componentId: string | null;
}

export interface Plan {
  system: System;
  loads: readonly Load[];
  batteries: readonly Battery[];
  chargers: readonly Charger[];
}
