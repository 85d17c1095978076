import { LOAD_DEFAULTS, LOAD_STARTS, type Load, type Voltage } from "sizing";
import type { Language } from "utils/languages";
import { FIGURES, type DeviceFigures, type DeviceId } from "./figures";
import { NAMES } from "./names";

/** A typical device, to start a load from. */
export interface Device extends DeviceFigures {
  id: DeviceId;
}

export const deviceOf = (id: DeviceId): Device => ({ id, ...FIGURES[id] });

export const DEVICES: readonly Device[] = (
  Object.keys(FIGURES) as DeviceId[]
).map(deviceOf);

export function deviceName({ id }: Device, language: Language): string {
  return NAMES[id][language][0];
}

/** Always all of them, so that a second choice leaves nothing of the first. */
export type DeviceFields = Pick<
  Load,
  | "kind"
  | "powerW"
  | "peakW"
  | "idleW"
  | "hoursPerDay"
  | "dutyPct"
  | "circuitType"
  | "makerFuseA"
  | "dropLimitPct"
>;

/** The device's own `feed`, where it has one, and the cable's route are the editor's to set. */
export function fieldsOfDevice(device: Device, voltage: Voltage): DeviceFields {
  const { kind = LOAD_DEFAULTS.kind } = device;
  const start = { ...LOAD_DEFAULTS, ...LOAD_STARTS[kind] };
  return {
    kind,
    powerW: device.powerW,
    peakW: device.peakW ?? start.peakW,
    idleW: device.idleW ?? start.idleW,
    hoursPerDay: device.hoursPerDay,
    dutyPct: device.dutyPct ?? start.dutyPct,
    circuitType: device.circuitType ?? start.circuitType,
    makerFuseA: device.makerFuseA?.[voltage] ?? start.makerFuseA,
    dropLimitPct: device.dropLimitPct?.[voltage] ?? start.dropLimitPct,
  };
}

/** "It runs on 24 V". A typical device's figures follow where the user has left them, and a typed maker's fuse goes. */
export function fieldsOnVoltage(
  load: Pick<Load, "deviceId" | "madeForV" | "makerFuseA" | "dropLimitPct">,
  voltage: Voltage,
): Pick<Load, "madeForV" | "makerFuseA" | "dropLimitPct"> {
  const device = DEVICES.find(({ id }) => id === load.deviceId);
  const [was, now] = [load.madeForV ?? voltage, voltage].map(
    (each) => device && fieldsOfDevice(device, each),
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
