import { deviceName, type Device } from "catalog/devices";
import type { Words } from "i18n";
import type { Load, Plan } from "sizing";
import { copyName } from "utils/names";
import { LOAD } from "./loadKind";
import { startsOfNew } from "./loadStarts";
import { newLoad } from "./loadValues";

/** A name that no load has yet. */
export function nameOfDevice(
  device: Device,
  { loads }: Plan,
  { t, language }: Words,
): string {
  // "Inverter 1000 W" would go on saying so after its rating is corrected.
  const name =
    device.kind === "inverter"
      ? t("loadEditor.kindOption.inverter")
      : deviceName(device, language);
  return loads.some((load) => load.name === name)
    ? copyName(name, loads)
    : name;
}

/** What the editor would make of each device, one after the other. They have no lengths yet. */
export function loadsOfDevices(
  devices: readonly Device[],
  plan: Plan,
  words: Words,
): Load[] {
  const added: Load[] = [];
  for (const device of devices) {
    const name = nameOfDevice(
      device,
      { ...plan, loads: [...plan.loads, ...added] },
      words,
    );
    const values = {
      ...newLoad(plan, name),
      deviceId: device.id,
      kind: device.kind,
    };
    added.push(LOAD.rowOf({ ...values, ...startsOfNew(values, plan) }, plan));
  }
  return added;
}
