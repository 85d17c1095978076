import { CHEMISTRY } from "./chemistry";
import type { Battery, Block, Cable, Charger, Load, System } from "./records";

/** What is known of an installed fuse goes with that fuse. */
export const NO_OWN_FUSE = {
  ownFuseA: null,
  fusePerCable: false,
  ownBreakingA: null,
  ownFuseV: null,
} satisfies Partial<Cable>;

/** Another device is still to buy, and so are its wire and fuse. What the old one's maker asked for goes with it. */
export const OTHER_DEVICE = {
  ...NO_OWN_FUSE,
  installed: false,
  ownWire: null,
  makerFuseA: null,
  leastWire: null,
} satisfies Partial<Cable>;

export const CABLE_DEFAULTS: Cable = {
  lengthOneWayM: null,
  routing: "normal",
  engineSpace: false,
  dropLimitPct: null,
  makerFuseA: null,
  insulation: null,
  cables: 1,
  leastWire: null,
  ownWire: null,
  ...NO_OWN_FUSE,
  installed: false,
  number: null,
  wireComponentId: null,
  fuseComponentId: null,
};

export const SYSTEM_DEFAULTS = {
  note: "",
  voltage: 12,
  vesselType: "campervan",
  defaultDropPct: 3,
  wireStandard: "metric",
  lengthUnit: "m",
  autonomyDays: 2,
  insulation: "standard",
  main: { ...CABLE_DEFAULTS, routing: "open" },
  blocks: [],
  dayNames: null,
  incomplete: false,
  bankPlan: {
    chemistry: "lifepo4",
    dodPct: CHEMISTRY.lifepo4.defaultDodPct,
    coldestC: 25,
    ageing: false,
    marginPct: 0,
    heavyLoads: false,
  },
} satisfies Partial<System>;

export const BLOCK_DEFAULTS = {
  ...CABLE_DEFAULTS,
  feed: "bus",
  converter: null,
} satisfies Partial<Block>;

export const CONVERTER_IDLE_W = 1;

export const LOAD_DEFAULTS = {
  ...CABLE_DEFAULTS,
  kind: "dc",
  peakW: null,
  madeForV: null,
  deviceId: null,
  hoursPerDay: 1,
  otherHoursPerDay: null,
  dutyPct: 100,
  idleW: 0,
  circuitType: "general",
  feed: "bus",
} satisfies Partial<Load>;

export const BATTERY_DEFAULTS = {
  unitAh: 100,
  seriesCount: 1,
  parallelCount: 1,
  maxDischargeA: null,
  shortCircuitA: null,
  owned: false,
  componentId: null,
} satisfies Partial<Battery>;

export const CHARGER_DEFAULTS = {
  ...CABLE_DEFAULTS,
  type: "shore",
  hoursPerDay: 4,
  otherHoursPerDay: null,
  panelW: null,
  array: null,
  limited: false,
  feed: "bus",
  supply: null,
  enabled: true,
  componentId: null,
} satisfies Partial<Charger>;
