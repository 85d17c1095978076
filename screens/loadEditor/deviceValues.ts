import { deviceName, fieldsOfDevice, type Device } from "catalog/devices";
import { omit } from "components/form/readForm";
import type { Words } from "i18n";
import { LOAD_DEFAULTS, type Plan } from "sizing";
import { copyName } from "utils/names";
import type { LoadValues } from "./loadKind";

/** What a device fills in. Where it has nothing to say, what the user set stays. */
export function valuesOfDevice(
  device: Device,
  { system, loads }: Plan,
  { t, language }: Words,
): Partial<LoadValues> {
  const { powerW, ...fields } = fieldsOfDevice(device, system.voltage);
  // "Inverter 1000 W" would go on saying so after its rating is corrected.
  const name =
    fields.kind === "inverter"
      ? t("loadEditor.kindOption.inverter")
      : deviceName(device, language);
  const optional = ["peakW", "idleW", "makerFuseA", "dropLimitPct"] as const;
  return {
    ...omit(
      fields,
      optional.filter((key) => fields[key] === LOAD_DEFAULTS[key]),
    ),
    ...(device.feed && { feed: device.feed }),
    name: loads.some((load) => load.name === name)
      ? copyName(name, loads)
      : name,
    amount: powerW,
    amountUnit: "W",
  };
}
