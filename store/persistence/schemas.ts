import {
  type GenericSchema,
  boolean,
  custom,
  nullable,
  number,
  object,
  picklist,
  string,
} from "valibot";
import {
  CHARGER_TYPES,
  CHEMISTRIES,
  CIRCUIT_TYPES,
  inRange,
  INSULATIONS,
  LENGTH_UNITS,
  LOAD_KINDS,
  RANGES,
  ROUTINGS,
  VESSEL_TYPES,
  VOLTAGES,
  WIRE_STANDARDS,
  type Range,
} from "sizing";
import { LANGUAGES } from "utils/languages";
import { isValidName } from "utils/names";
import type { Collection, Records } from "store/data";

const within = (range: Range): GenericSchema<number> =>
  custom<number>((value) => typeof value === "number" && inRange(value, range));

const name = custom<string>(
  (value) => typeof value === "string" && isValidName(value),
);
const row = { id: string(), systemId: string() };
const route = { routing: picklist(ROUTINGS), engineSpace: boolean() };
const componentId = nullable(string());

export const SCHEMAS: { [Name in Collection]: GenericSchema<Records[Name]> } = {
  systems: object({
    id: string(),
    name,
    voltage: picklist(VOLTAGES),
    vesselType: picklist(VESSEL_TYPES),
    defaultDropPct: within(RANGES.dropPct),
    wireStandard: picklist(WIRE_STANDARDS),
    lengthUnit: picklist(LENGTH_UNITS),
    autonomyDays: within(RANGES.autonomyDays),
    insulation: picklist(INSULATIONS),
    main: object({
      ...route,
      lengthOneWayM: nullable(within(RANGES.lengthM)),
    }),
    bankPlan: object({
      chemistry: picklist(CHEMISTRIES),
      dodPct: within(RANGES.dodPct),
      coldestC: within(RANGES.coldestC),
      ageing: boolean(),
      marginPct: within(RANGES.marginPct),
      heavyLoads: boolean(),
    }),
    createdAt: string(),
    updatedAt: string(),
  }),
  loads: object({
    ...row,
    ...route,
    name,
    kind: picklist(LOAD_KINDS),
    powerW: within(RANGES.powerW),
    currentA: number(),
    hoursPerDay: within(RANGES.hours),
    dutyPct: within(RANGES.dutyPct),
    idleW: within(RANGES.idleW),
    lengthOneWayM: nullable(within(RANGES.lengthM)),
    dropLimitPct: nullable(within(RANGES.dropPct)),
    circuitType: picklist(CIRCUIT_TYPES),
    makerFuseA: nullable(within(RANGES.currentA)),
    ownFeed: boolean(),
    wireComponentId: componentId,
    fuseComponentId: componentId,
  }),
  batteries: object({
    ...row,
    chemistry: picklist(CHEMISTRIES),
    unitVoltage: within(RANGES.volts),
    unitAh: within(RANGES.capacityAh),
    seriesCount: within(RANGES.count),
    parallelCount: within(RANGES.count),
    dodPct: within(RANGES.dodPct),
    maxDischargeA: nullable(within(RANGES.currentA)),
    componentId,
  }),
  chargers: object({
    ...row,
    type: picklist(CHARGER_TYPES),
    outputA: within(RANGES.currentA),
    outputV: within(RANGES.volts),
    hoursPerDay: within(RANGES.hours),
    enabled: boolean(),
    componentId,
  }),
  settings: object({
    language: picklist([...LANGUAGES, "device"]),
    defaultStandard: picklist(WIRE_STANDARDS),
    defaultDropPct: within(RANGES.dropPct),
    lengthUnit: picklist(LENGTH_UNITS),
  }),
};
