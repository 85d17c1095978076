import * as v from "valibot";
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
import type { Collection, Records } from "./data";

const within = (range: Range): v.GenericSchema<number> =>
  v.custom<number>(
    (value) => typeof value === "number" && inRange(value, range),
  );

const name = v.custom<string>(
  (value) => typeof value === "string" && isValidName(value),
);
const row = { id: v.string(), systemId: v.string() };
const route = { routing: v.picklist(ROUTINGS), engineSpace: v.boolean() };
const componentId = v.nullable(v.string());

export const SCHEMAS: { [Name in Collection]: v.GenericSchema<Records[Name]> } =
  {
    systems: v.object({
      id: v.string(),
      name,
      voltage: v.picklist(VOLTAGES),
      vesselType: v.picklist(VESSEL_TYPES),
      defaultDropPct: within(RANGES.dropPct),
      wireStandard: v.picklist(WIRE_STANDARDS),
      lengthUnit: v.picklist(LENGTH_UNITS),
      autonomyDays: within(RANGES.autonomyDays),
      insulation: v.picklist(INSULATIONS),
      main: v.object({
        ...route,
        lengthOneWayM: v.nullable(within(RANGES.lengthM)),
      }),
      bankPlan: v.object({
        chemistry: v.picklist(CHEMISTRIES),
        dodPct: within(RANGES.dodPct),
        coldestC: within(RANGES.coldestC),
        ageing: v.boolean(),
        marginPct: within(RANGES.marginPct),
        heavyLoads: v.boolean(),
      }),
      createdAt: v.string(),
      updatedAt: v.string(),
    }),
    loads: v.object({
      ...row,
      ...route,
      name,
      kind: v.picklist(LOAD_KINDS),
      powerW: within(RANGES.powerW),
      currentA: v.number(),
      hoursPerDay: within(RANGES.hours),
      dutyPct: within(RANGES.dutyPct),
      idleW: within(RANGES.idleW),
      lengthOneWayM: v.nullable(within(RANGES.lengthM)),
      dropLimitPct: v.nullable(within(RANGES.dropPct)),
      circuitType: v.picklist(CIRCUIT_TYPES),
      makerFuseA: v.nullable(within(RANGES.currentA)),
      ownFeed: v.boolean(),
      wireComponentId: componentId,
      fuseComponentId: componentId,
    }),
    batteries: v.object({
      ...row,
      chemistry: v.picklist(CHEMISTRIES),
      unitVoltage: within(RANGES.volts),
      unitAh: within(RANGES.capacityAh),
      seriesCount: within(RANGES.count),
      parallelCount: within(RANGES.count),
      dodPct: within(RANGES.dodPct),
      maxDischargeA: v.nullable(within(RANGES.currentA)),
      componentId,
    }),
    chargers: v.object({
      ...row,
      type: v.picklist(CHARGER_TYPES),
      outputA: within(RANGES.currentA),
      outputV: within(RANGES.volts),
      hoursPerDay: within(RANGES.hours),
      enabled: v.boolean(),
      componentId,
    }),
    settings: v.object({
      language: v.picklist([...LANGUAGES, "device"]),
      defaultStandard: v.picklist(WIRE_STANDARDS),
      defaultDropPct: within(RANGES.dropPct),
      lengthUnit: v.picklist(LENGTH_UNITS),
    }),
  };
