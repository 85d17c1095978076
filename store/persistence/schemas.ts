import {
  type GenericSchema,
  array,
  boolean,
  custom,
  nullable,
  number,
  object,
  picklist,
  string,
  tuple,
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
  SUPPLY_VOLTAGES,
  VESSEL_TYPES,
  VOLTAGES,
  WIRE_LABELS,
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
const componentId = nullable(string());
const cable = {
  lengthOneWayM: nullable(within(RANGES.lengthM)),
  routing: picklist(ROUTINGS),
  engineSpace: boolean(),
  dropLimitPct: nullable(within(RANGES.dropPct)),
  makerFuseA: nullable(within(RANGES.currentA)),
  insulation: nullable(picklist(INSULATIONS)),
  cables: within(RANGES.cables),
  ownWire: nullable(picklist(WIRE_LABELS)),
  wireComponentId: componentId,
  fuseComponentId: componentId,
};
const hours = {
  hoursPerDay: within(RANGES.hours),
  otherHoursPerDay: nullable(within(RANGES.hours)),
};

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
    main: object(cable),
    blocks: array(
      object({
        ...cable,
        id: string(),
        name,
        feed: picklist(["bus", "battery"]),
      }),
    ),
    incomplete: boolean(),
    dayNames: nullable(tuple([name, name])),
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
    ...cable,
    ...hours,
    name,
    kind: picklist(LOAD_KINDS),
    powerW: within(RANGES.powerW),
    currentA: number(),
    peakW: nullable(within(RANGES.powerW)),
    dutyPct: within(RANGES.dutyPct),
    idleW: within(RANGES.idleW),
    circuitType: picklist(CIRCUIT_TYPES),
    feed: string(),
  }),
  batteries: object({
    ...row,
    chemistry: picklist(CHEMISTRIES),
    unitVoltage: within(RANGES.volts),
    unitAh: within(RANGES.capacityAh),
    seriesCount: within(RANGES.count),
    parallelCount: within(RANGES.count),
    dodPct: within(RANGES.dodPct),
    shortCircuitA: nullable(within(RANGES.shortCircuitA)),
    maxDischargeA: nullable(within(RANGES.currentA)),
    componentId,
  }),
  chargers: object({
    ...row,
    type: picklist(CHARGER_TYPES),
    outputA: within(RANGES.currentA),
    outputV: within(RANGES.volts),
    ...cable,
    ...hours,
    panelW: nullable(within(RANGES.powerW)),
    feed: string(),
    supply: nullable(object({ ...cable, voltage: picklist(SUPPLY_VOLTAGES) })),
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
