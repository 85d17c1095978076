import { CHEMISTRY } from "./chemistry";
import type { Battery, Charger, Load, System } from "./records";

export const SYSTEM_DEFAULTS = {
  voltage: 12,
  vesselType: "campervan",
  defaultDropPct: 3,
  wireStandard: "metric",
  lengthUnit: "m",
  autonomyDays: 2,
  insulation: "standard",
  main: { lengthOneWayM: null, routing: "normal", engineSpace: false },
  bankPlan: {
    chemistry: "agm",
    dodPct: CHEMISTRY.agm.defaultDodPct,
    coldestC: 25,
    ageing: false,
    marginPct: 0,
    heavyLoads: false,
  },
} satisfies Partial<System>;

export const LOAD_DEFAULTS = {
  kind: "dc",
  hoursPerDay: 1,
  dutyPct: 100,
  idleW: 0,
  lengthOneWayM: null,
  dropLimitPct: null,
  circuitType: "general",
  routing: "normal",
  engineSpace: false,
  makerFuseA: null,
  ownFeed: false,
  wireComponentId: null,
  fuseComponentId: null,
} satisfies Partial<Load>;

export const NEW_INVERTER_IDLE_W = 15;

export const BATTERY_DEFAULTS = {
  unitAh: 100,
  seriesCount: 1,
  parallelCount: 1,
  maxDischargeA: null,
  componentId: null,
} satisfies Partial<Battery>;

export const CHARGER_DEFAULTS = {
  type: "shore",
  hoursPerDay: 4,
  enabled: true,
  componentId: null,
} satisfies Partial<Charger>;
