import type { Load, VesselType, Voltage } from "sizing";

type ByVoltage = Partial<Record<Voltage, number>>;

/** What is left out has a load's default. */
export interface DeviceFigures
  extends
    Pick<Load, "powerW" | "hoursPerDay">,
    Partial<
      Pick<
        Load,
        | "kind"
        | "peakW"
        | "idleW"
        | "dutyPct"
        | "circuitType"
        | "feed"
        | "leastWire"
      >
    > {
  /**
   * Without it `peakW` is a motor's start, which follows the running power. A fridge's label often gives
   * its average, so its start only grows. A glow plug and a highest draw stay as they are.
   */
  peakIs?: "leastStart" | "ignition" | "highestDraw";
  makerFuseA?: ByVoltage;
  dropLimitPct?: ByVoltage;
  /** Without it, the device is found in every kind of system. */
  onlyFor?: readonly VesselType[];
  /** Supports the size of the draw or of the fuse, never the hours. */
  source?: string;
}

/** Typical figures, model-estimated. The fridge's peak and limits reproduce Secop's cable table. */
export const FIGURES = {
  fridge: {
    powerW: 45,
    peakW: 125,
    peakIs: "leastStart",
    hoursPerDay: 24,
    dutyPct: 35,
    makerFuseA: { "12": 15, "24": 7.5 },
    dropLimitPct: { "24": 1.5 },
    source:
      "https://secop.com/fileadmin/user_upload/SEPS/datasheets/en/bd50f_101z1220_r134a_12-24vdc_09-2024_desd100e702.pdf",
  },
  "cool-box": { powerW: 50, peakW: 100, hoursPerDay: 24, dutyPct: 41 },
  freezer: {
    powerW: 45,
    peakW: 125,
    peakIs: "leastStart",
    hoursPerDay: 24,
    dutyPct: 55,
    makerFuseA: { "12": 15, "24": 7.5 },
    dropLimitPct: { "24": 1.5 },
    source:
      "https://secop.com/fileadmin/user_upload/SEPS/datasheets/en/bd50f_101z1220_r134a_12-24vdc_09-2024_desd100e702.pdf",
  },
  "led-ceiling": {
    powerW: 18,
    hoursPerDay: 4,
    source:
      "https://www.solar4rvs.com.au/buying/buyer-guides/assessing-your-solar-needs/calculating-watt-hours-wh-kwh/",
  },
  "led-strip": { powerW: 24, hoursPerDay: 3 },
  "reading-light": {
    powerW: 3,
    hoursPerDay: 2,
    source:
      "https://www.solar4rvs.com.au/buying/buyer-guides/assessing-your-solar-needs/calculating-watt-hours-wh-kwh/",
  },
  "roof-fan": {
    powerW: 12,
    peakW: 60,
    hoursPerDay: 8,
    onlyFor: ["rv", "campervan"],
  },
  "cabin-fan": { powerW: 3, peakW: 6, hoursPerDay: 8 },
  "water-pump": { powerW: 60, peakW: 90, hoursPerDay: 0.3 },
  "diesel-heater": {
    powerW: 22,
    peakW: 100,
    peakIs: "ignition",
    hoursPerDay: 10,
    makerFuseA: { "12": 15 },
    source:
      "https://www.vanlifeoutfitters.com/wp-content/uploads/2021/12/webasto-airtop-2000-stc-installation-manual.pdf",
  },
  "gas-heater": {
    powerW: 14,
    peakW: 78,
    peakIs: "ignition",
    hoursPerDay: 10,
    onlyFor: ["rv", "campervan"],
  },
  "rv-furnace": {
    powerW: 144,
    hoursPerDay: 10,
    dutyPct: 30,
    onlyFor: ["rv"],
    source:
      "https://manualshive.com/en/manual/jayco/2016-melbourne/3495251?page=81",
  },
  "usb-sockets": {
    powerW: 15,
    peakW: 30,
    peakIs: "highestDraw",
    hoursPerDay: 3,
  },
  "usb-c-laptop": {
    powerW: 40,
    peakW: 110,
    peakIs: "highestDraw",
    hoursPerDay: 6,
  },
  "accessory-socket": {
    powerW: 30,
    peakW: 120,
    peakIs: "highestDraw",
    hoursPerDay: 1,
  },
  tv: { powerW: 25, peakW: 36, peakIs: "highestDraw", hoursPerDay: 3 },
  stereo: { powerW: 15, peakW: 120, peakIs: "highestDraw", hoursPerDay: 3 },
  router: { powerW: 6, peakW: 16, peakIs: "highestDraw", hoursPerDay: 24 },
  "starlink-mini": {
    powerW: 30,
    peakW: 60,
    peakIs: "highestDraw",
    hoursPerDay: 8,
    source:
      "https://lifirstpower.com/blogs/starlink-mini-insights/deep-dive-into-starlink-mini-s-power-architecture-voltage-requirements-energy-efficiency-and-field-optimization",
  },
  "starlink-standard": {
    powerW: 90,
    peakW: 200,
    peakIs: "highestDraw",
    hoursPerDay: 8,
    source: "https://starlinkrefer.com/guides/starlink-mini-power-consumption",
  },
  cpap: {
    powerW: 40,
    peakW: 90,
    peakIs: "highestDraw",
    hoursPerDay: 8,
    circuitType: "critical",
    source:
      "https://public.bioclinicalservices.com.au/resmed/clinical/vpap-battery-guide-aug-2010",
  },
  "compost-fan": { powerW: 1, hoursPerDay: 24 },
  "electric-toilet": {
    powerW: 120,
    peakW: 240,
    hoursPerDay: 0.1,
    onlyFor: ["boat", "rv", "campervan"],
    source:
      "https://manualslib.es/manual/903000/Xylem-Jabsco-Quiet-Flush-37245-Serie.html?page=3",
  },
  "air-conditioner": {
    powerW: 280,
    peakW: 700,
    peakIs: "highestDraw",
    hoursPerDay: 8,
    onlyFor: ["rv", "campervan"],
  },
  "gas-alarm": {
    powerW: 0.3,
    peakW: 1.3,
    peakIs: "highestDraw",
    hoursPerDay: 24,
    circuitType: "critical",
    source:
      "https://manualmachine.com/rvsafealarm/rvlp2/24260998-owners-manual",
  },
  "nav-lights": {
    powerW: 8,
    hoursPerDay: 8,
    circuitType: "critical",
    onlyFor: ["boat"],
    source:
      "https://deploy.doczz.net/doc/5709293/bsh-certified-naviled%C2%AE-2-nautical-mile-port--starboard",
  },
  "anchor-light": {
    powerW: 2,
    hoursPerDay: 10,
    circuitType: "critical",
    onlyFor: ["boat"],
    source: "https://university.safiery.com/view/116822/48",
  },
  "bilge-pump": {
    powerW: 48,
    hoursPerDay: 0.25,
    circuitType: "critical",
    feed: "battery",
    onlyFor: ["boat"],
    source: "https://store.waterpumpsupply.com/rupuau12vodc.html",
  },
  vhf: {
    powerW: 7,
    peakW: 72,
    peakIs: "highestDraw",
    hoursPerDay: 8,
    circuitType: "critical",
    onlyFor: ["boat"],
    source: "https://university.safiery.com/view/116822/48",
  },
  ais: {
    powerW: 2,
    peakW: 24,
    peakIs: "highestDraw",
    hoursPerDay: 24,
    circuitType: "critical",
    onlyFor: ["boat"],
    source: "https://www.sfbaysss.org/forum/archive/index.php/t-993.html",
  },
  "chart-plotter": {
    powerW: 18,
    peakW: 40,
    peakIs: "highestDraw",
    hoursPerDay: 8,
    circuitType: "critical",
    onlyFor: ["boat"],
  },
  instruments: {
    powerW: 6,
    peakW: 12,
    peakIs: "highestDraw",
    hoursPerDay: 8,
    circuitType: "critical",
    onlyFor: ["boat"],
    source: "https://university.safiery.com/view/116822/48",
  },
  autopilot: {
    powerW: 60,
    peakW: 84,
    peakIs: "highestDraw",
    makerFuseA: { "12": 15 },
    hoursPerDay: 8,
    dutyPct: 30,
    circuitType: "critical",
    onlyFor: ["boat"],
    source: "https://university.safiery.com/view/116822/48",
  },
  radar: {
    powerW: 17,
    peakW: 20,
    peakIs: "highestDraw",
    makerFuseA: { "12": 5 },
    leastWire: "14 AWG",
    hoursPerDay: 4,
    circuitType: "critical",
    onlyFor: ["boat"],
    source: "https://www.easymanua.ls/raymarine/quantum-radome/manual?p=25",
  },
  "deck-wash": {
    powerW: 105,
    peakW: 132,
    hoursPerDay: 0.2,
    onlyFor: ["boat"],
    source:
      "https://www.greatgrady.com/threads/help-wiring-a-washdown-pump.36331/",
  },
  watermaker: {
    powerW: 120,
    hoursPerDay: 2,
    onlyFor: ["boat"],
    source:
      "http://www.oceannavigator.com/July-August-2012/More-on-watermakers/",
  },
  windlass: {
    kind: "motor",
    powerW: 1000,
    hoursPerDay: 0.1,
    onlyFor: ["boat"],
    source: "https://www.sailmagazine.com/diy/take-the-load-off-page-2",
  },
  "bow-thruster": {
    kind: "motor",
    powerW: 4200,
    hoursPerDay: 0.02,
    onlyFor: ["boat"],
    source:
      "https://manualslib.es/manual/584597/Vetus-Bow-Thruster-55Kgf.html?page=18",
  },
  "trolling-motor": {
    kind: "motor",
    powerW: 360,
    hoursPerDay: 3,
    makerFuseA: { "12": 50 },
    onlyFor: ["boat"],
    source: "https://marinedeal.com/category_s/5307.htm",
  },
  "inverter-1000": {
    kind: "inverter",
    powerW: 1000,
    idleW: 10,
    hoursPerDay: 4,
    source:
      "https://manualshive.com/ru/manual/victron-energy/phoenix-inverter-smart/1014893?page=7",
  },
  "inverter-2000": {
    kind: "inverter",
    powerW: 2000,
    idleW: 15,
    hoursPerDay: 4,
    source:
      "https://manualshive.com/ru/manual/victron-energy/phoenix-inverter-smart/1014893?page=7",
  },
  "inverter-3000": {
    kind: "inverter",
    powerW: 3000,
    idleW: 20,
    hoursPerDay: 4,
    source:
      "https://manualshive.com/ru/manual/victron-energy/phoenix-inverter-smart/1014893?page=7",
  },
  "mains-fridge": {
    kind: "appliance",
    powerW: 100,
    peakW: 600,
    hoursPerDay: 24,
    dutyPct: 35,
  },
  "mains-pump": {
    kind: "appliance",
    powerW: 750,
    peakW: 4500,
    hoursPerDay: 0.5,
    onlyFor: ["offGrid"],
  },
  "mains-air-conditioner": {
    kind: "appliance",
    powerW: 1300,
    peakW: 4500,
    hoursPerDay: 4,
    dutyPct: 70,
  },
  kettle: {
    kind: "appliance",
    powerW: 2000,
    hoursPerDay: 0.15,
    source:
      "https://www.solar4rvs.com.au/buying/buyer-guides/assessing-your-solar-needs/calculating-watt-hours-wh-kwh/",
  },
  "coffee-machine": {
    kind: "appliance",
    powerW: 1500,
    hoursPerDay: 0.15,
    dutyPct: 60,
    source:
      "https://www.solar4rvs.com.au/buying/buyer-guides/assessing-your-solar-needs/calculating-watt-hours-wh-kwh/",
  },
  "induction-hob": {
    kind: "appliance",
    powerW: 2000,
    hoursPerDay: 0.75,
    dutyPct: 55,
  },
  microwave: {
    kind: "appliance",
    powerW: 1500,
    hoursPerDay: 0.15,
    source:
      "https://www.solar4rvs.com.au/buying/buyer-guides/assessing-your-solar-needs/calculating-watt-hours-wh-kwh/",
  },
  "hair-dryer": {
    kind: "appliance",
    powerW: 2000,
    hoursPerDay: 0.1,
    dutyPct: 80,
    source:
      "https://www.solar4rvs.com.au/buying/buyer-guides/assessing-your-solar-needs/calculating-watt-hours-wh-kwh/",
  },
  laptop: {
    kind: "appliance",
    powerW: 65,
    hoursPerDay: 6,
    dutyPct: 55,
    source:
      "https://www.solar4rvs.com.au/buying/buyer-guides/assessing-your-solar-needs/calculating-watt-hours-wh-kwh/",
  },
  "ebike-charger": {
    kind: "appliance",
    powerW: 190,
    hoursPerDay: 3.5,
    dutyPct: 85,
  },
  "washing-machine": {
    kind: "appliance",
    powerW: 2100,
    hoursPerDay: 2,
    dutyPct: 20,
    onlyFor: ["boat", "rv", "offGrid"],
    source:
      "https://www.solar4rvs.com.au/buying/buyer-guides/assessing-your-solar-needs/calculating-watt-hours-wh-kwh/",
  },
} as const satisfies Record<string, DeviceFigures>;

export type DeviceId = keyof typeof FIGURES;
