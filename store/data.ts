import {
  SYSTEM_DEFAULTS,
  type Battery,
  type Charger,
  type LengthUnit,
  type Load,
  type System,
  type WireStandard,
} from "sizing";
import type { Language } from "utils/languages";

export interface Settings {
  language: Language | "device";
  defaultStandard: WireStandard;
  defaultDropPct: number;
  lengthUnit: LengthUnit;
}

/** The record of each collection. */
export interface Records {
  systems: System;
  loads: Load;
  batteries: Battery;
  chargers: Charger;
  settings: Settings;
}

export type Collection = keyof Records;

/** Everything the user has stored. `settings` holds one record at most. */
export type Data = { [Name in Collection]: readonly Records[Name][] };

export type Change = (data: Data) => Data;

/** The collections whose rows belong to a system. */
export const ROW_COLLECTIONS = ["loads", "batteries", "chargers"] as const;
export const COLLECTIONS = ["systems", ...ROW_COLLECTIONS, "settings"] as const;

export type RowCollection = (typeof ROW_COLLECTIONS)[number];

export const NO_DATA: Data = {
  systems: [],
  loads: [],
  batteries: [],
  chargers: [],
  settings: [],
};

const DEFAULT_SETTINGS: Settings = {
  language: "device",
  defaultStandard: SYSTEM_DEFAULTS.wireStandard,
  defaultDropPct: SYSTEM_DEFAULTS.defaultDropPct,
  lengthUnit: SYSTEM_DEFAULTS.lengthUnit,
};

export function settingsOf(data: Data): Settings {
  return data.settings[0] ?? DEFAULT_SETTINGS;
}
