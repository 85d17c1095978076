import {
  type GenericSchema,
  array,
  boolean,
  check,
  custom,
  maxLength,
  nullish,
  number,
  object,
  optional,
  picklist,
  pipe,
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
  MAX_NOTE_LENGTH,
  panelFaultOf,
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

/*
 * A field with a default here is left out of the stored text when it has that value. These
 * defaults are part of the format, whatever new records start with: changing one needs a migration.
 */
const orNull = <Value>(
  schema: GenericSchema<unknown, Value>,
): GenericSchema<unknown, Value | null> => nullish(schema, null);
const flag = optional(boolean(), false);

const name = custom<string>(
  (value) => typeof value === "string" && isValidName(value),
);
const row = { id: string(), systemId: string() };
const componentId = orNull(string());
const cable = {
  lengthOneWayM: orNull(within(RANGES.lengthM)),
  routing: optional(picklist(ROUTINGS), "normal"),
  engineSpace: flag,
  dropLimitPct: orNull(within(RANGES.dropPct)),
  makerFuseA: orNull(within(RANGES.currentA)),
  insulation: orNull(picklist(INSULATIONS)),
  cables: optional(within(RANGES.cables), 1),
  leastWire: orNull(picklist(WIRE_LABELS)),
  ownWire: orNull(picklist(WIRE_LABELS)),
  ownFuseA: orNull(within(RANGES.ownFuseA)),
  fusePerCable: flag,
  ownBreakingA: orNull(within(RANGES.shortCircuitA)),
  ownFuseV: orNull(picklist(VOLTAGES)),
  installed: flag,
  number: orNull(within(RANGES.cableNumber)),
  wireComponentId: componentId,
  fuseComponentId: componentId,
};
const hours = {
  hoursPerDay: within(RANGES.hours),
  otherHoursPerDay: orNull(within(RANGES.hours)),
};

export const SCHEMAS: {
  [Name in Collection]: GenericSchema<unknown, Records[Name]>;
} = {
  systems: object({
    id: string(),
    name,
    note: optional(pipe(string(), maxLength(MAX_NOTE_LENGTH)), ""),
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
        feed: string(),
        converter: orNull(
          object({
            outputV: picklist(VOLTAGES),
            outputA: within(RANGES.currentA),
            idleW: within(RANGES.idleW),
          }),
        ),
      }),
    ),
    dayNames: orNull(tuple([name, name])),
    bankPlan: object({
      chemistry: picklist(CHEMISTRIES),
      dodPct: within(RANGES.dodPct),
      coldestC: within(RANGES.coldestC),
      ageing: flag,
      marginPct: within(RANGES.marginPct),
      heavyLoads: flag,
    }),
    incomplete: flag,
    createdAt: string(),
    updatedAt: string(),
  }),
  loads: object({
    ...row,
    ...cable,
    ...hours,
    name,
    kind: optional(picklist(LOAD_KINDS), "dc"),
    powerW: within(RANGES.powerW),
    currentA: number(),
    peakW: orNull(within(RANGES.powerW)),
    madeForV: orNull(picklist(VOLTAGES)),
    deviceId: orNull(string()),
    dutyPct: optional(within(RANGES.dutyPct), 100),
    idleW: optional(within(RANGES.idleW), 0),
    circuitType: optional(picklist(CIRCUIT_TYPES), "general"),
    feed: optional(string(), "bus"),
  }),
  batteries: object({
    ...row,
    chemistry: picklist(CHEMISTRIES),
    unitVoltage: within(RANGES.volts),
    unitAh: within(RANGES.capacityAh),
    seriesCount: within(RANGES.count),
    parallelCount: within(RANGES.count),
    dodPct: within(RANGES.dodPct),
    shortCircuitA: orNull(within(RANGES.shortCircuitA)),
    owned: flag,
    maxDischargeA: orNull(within(RANGES.currentA)),
    componentId,
  }),
  chargers: object({
    ...row,
    type: picklist(CHARGER_TYPES),
    outputA: within(RANGES.currentA),
    outputV: within(RANGES.volts),
    ...cable,
    ...hours,
    panelW: orNull(within(RANGES.powerW)),
    array: orNull(
      pipe(
        object({
          ...cable,
          unitW: within(RANGES.powerW),
          vocV: within(RANGES.panelV),
          iscA: within(RANGES.panelA),
          seriesFuseA: orNull(within(RANGES.currentA)),
          series: within(RANGES.count),
          strings: within(RANGES.count),
          coldestC: within(RANGES.arrayColdestC),
          maxInputV: within(RANGES.controllerV),
          maxInputA: orNull(within(RANGES.currentA)),
        }),
        check((panel) => panelFaultOf(panel) === null),
      ),
    ),
    limited: flag,
    feed: optional(string(), "bus"),
    supply: orNull(object({ ...cable, voltage: picklist(SUPPLY_VOLTAGES) })),
    enabled: optional(boolean(), true),
    componentId,
  }),
  settings: object({
    language: picklist([...LANGUAGES, "device"]),
    defaultStandard: picklist(WIRE_STANDARDS),
    defaultDropPct: within(RANGES.dropPct),
    lengthUnit: picklist(LENGTH_UNITS),
  }),
};
