import {
  LOAD_DEFAULTS,
  LOAD_STARTS,
  RANGES,
  type Load,
  type Voltage,
} from "sizing";
import type { Language } from "utils/languages";
import { FIGURES, type DeviceFigures, type DeviceId } from "./figures";
import { NAMES } from "./names";

/** A typical device, to start a load from. */
export interface Device extends DeviceFigures {
  id: DeviceId;
  kind: Load["kind"];
}

export const deviceOf = (id: DeviceId): Device => ({
  id,
  kind: LOAD_DEFAULTS.kind,
  ...FIGURES[id],
});

export const DEVICES: readonly Device[] = (
  Object.keys(FIGURES) as DeviceId[]
).map(deviceOf);

export function deviceName({ id }: Device, language: Language): string {
  return NAMES[id][language][0];
}

export const findDevice = (id: string | null): Device | undefined =>
  DEVICES.find((device) => device.id === id);

type Origin = Pick<Load, "deviceId" | "name">;

/** A load that was stored with no `deviceId` is known by its device's name, in any language. */
function originOf({ deviceId, name }: Origin): Device | undefined {
  return (
    findDevice(deviceId) ??
    DEVICES.find(({ id }) =>
      Object.values(NAMES[id]).some(([shown]) => shown === name),
    )
  );
}

/** False where `peakW` is only the most that it draws, as for a socket or a radio. */
export const startsUp = (load: Origin): boolean =>
  originOf(load)?.peakIs !== "highestDraw";

/** Few small devices are sold for 48 V. A mains appliance is made for no DC voltage. */
export function voltageOfDevice(
  { kind }: Pick<Load, "kind">,
  feedV: Voltage,
): Voltage | null {
  if (kind === "appliance") return null;
  return kind === "dc" && feedV === 48 ? 12 : feedV;
}

/** The typical peak of such a device that runs on `powerW`. */
export function peakOfDevice(device: Device, powerW: number): number | null {
  const { peakW, peakIs } = device;
  if (!peakW) return null;
  if (peakIs === "leastStart" && powerW < device.powerW) return peakW;
  if (peakIs === "ignition" || peakIs === "highestDraw")
    return peakW > powerW ? peakW : null;
  const scaledW = Number(((peakW * powerW) / device.powerW).toPrecision(3));
  return Math.min(scaledW, RANGES.powerW.max);
}

type VoltageFields = Pick<Load, "makerFuseA" | "dropLimitPct">;

export function fieldsAt(
  { makerFuseA, dropLimitPct }: Device,
  voltage: Voltage,
): VoltageFields {
  return {
    makerFuseA: makerFuseA?.[voltage] ?? null,
    dropLimitPct: dropLimitPct?.[voltage] ?? null,
  };
}

/** Always all of them, so that a second choice leaves nothing of the first. */
type DeviceFields = VoltageFields &
  Pick<
    Load,
    | "kind"
    | "powerW"
    | "peakW"
    | "idleW"
    | "hoursPerDay"
    | "dutyPct"
    | "circuitType"
    | "leastWire"
  >;

/** The device's own `feed`, where it has one, and the cable's route are the editor's to set. */
export function fieldsOfDevice(device: Device, voltage: Voltage): DeviceFields {
  const start = { ...LOAD_DEFAULTS, ...LOAD_STARTS[device.kind], ...device };
  return {
    kind: start.kind,
    powerW: start.powerW,
    peakW: start.peakW,
    idleW: start.idleW,
    hoursPerDay: start.hoursPerDay,
    dutyPct: start.dutyPct,
    circuitType: start.circuitType,
    leastWire: start.leastWire,
    ...fieldsAt(device, voltage),
  };
}

/** "It runs on 24 V". A typical device's figures follow where the user has left them, and a typed maker's fuse goes. */
export function fieldsOnVoltage(
  load: Origin & VoltageFields & Pick<Load, "madeForV">,
  voltage: Voltage,
): VoltageFields & Pick<Load, "madeForV"> {
  const device = originOf(load);
  const [was, now] = [load.madeForV ?? voltage, voltage].map(
    (each) => device && fieldsAt(device, each),
  );
  return {
    madeForV: voltage,
    makerFuseA:
      now && load.makerFuseA === was?.makerFuseA ? now.makerFuseA : null,
    dropLimitPct:
      now && load.dropLimitPct === was?.dropLimitPct
        ? now.dropLimitPct
        : load.dropLimitPct,
  };
}
