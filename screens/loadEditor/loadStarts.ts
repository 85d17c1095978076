import {
  fieldsOfDevice,
  findDevice,
  peakOfDevice,
  voltageOfDevice,
  type Device,
} from "catalog/devices";
import { startsFor } from "screens/editing/rowKind";
import {
  converterOf,
  feedOfLoad,
  hasCircuit,
  LOAD_DEFAULTS,
  LOAD_STARTS,
  nodeAt,
  startingFeed,
  type Plan,
  type Voltage,
} from "sizing";
import { feedVoltageOf, wattsOf, type LoadValues } from "./loadValues";

// What a load's form fills in, for as long as the user has not set it.

/** A maker's fuse and a place behind a converter both tie a load to the voltage that it gets. */
export function madeForOf(values: LoadValues, plan: Plan): Voltage | null {
  if (values.madeForV !== null || !hasCircuit(values)) return values.madeForV;
  const node = nodeAt(plan, feedOfLoad(plan, values));
  const isConverted = node && (converterOf(node) || node.converters.length > 0);
  return isConverted || values.makerFuseA !== null
    ? feedVoltageOf(values, plan)
    : null;
}

function deviceStarts(
  device: Device,
  values: LoadValues,
  plan: Plan,
): Partial<LoadValues> {
  const madeForV =
    values.madeForV ?? voltageOfDevice(values, feedVoltageOf(values, plan));
  const {
    powerW,
    peakW: _peakW,
    ...fields
  } = fieldsOfDevice(device, madeForV ?? plan.system.voltage);
  return {
    ...fields,
    ...(values.kind !== device.kind && LOAD_STARTS[values.kind]),
    madeForV,
    amount: powerW,
    amountUnit: "W",
    peak: peakOfDevice(
      device,
      wattsOf({ ...values, madeForV }, plan) ?? powerW,
    ),
  };
}

export function startsOfNew(
  values: LoadValues,
  plan: Plan,
): Partial<LoadValues> {
  const device = findDevice(values.deviceId);
  const starts = {
    ...LOAD_STARTS[values.kind],
    ...(device && deviceStarts(device, values, plan)),
  };
  const known = { ...values, madeForV: starts.madeForV ?? values.madeForV };
  const draw = {
    ...known,
    powerW: wattsOf(known, plan) ?? starts.amount ?? null,
    peakW: wattsOf(known, plan, "peak") ?? starts.peak ?? null,
  };
  return { ...starts, feed: startingFeed(plan, draw, device?.feed) };
}

function kindStarts(
  { kind }: LoadValues,
  stored: LoadValues,
): Partial<LoadValues> {
  if (kind === stored.kind) return {};
  return startsFor<LoadValues>(LOAD_STARTS[kind], LOAD_DEFAULTS, {
    values: stored,
    starts: LOAD_STARTS[stored.kind],
  });
}

export function startsOfStored(
  values: LoadValues,
  plan: Plan,
  stored: LoadValues,
): Partial<LoadValues> {
  // It stays made for the voltage that it had, so that another feed is flagged.
  const madeForV = madeForOf(stored, plan);
  const device = findDevice(stored.deviceId);
  const powerW = wattsOf(
    { ...values, madeForV: values.madeForV ?? madeForV },
    plan,
  );
  const hasTypicalPeak =
    device && stored.peak === peakOfDevice(device, stored.amount ?? 0);
  return {
    ...kindStarts(values, stored),
    madeForV,
    ...(hasTypicalPeak &&
      powerW !== null && { peak: peakOfDevice(device, powerW) }),
  };
}
