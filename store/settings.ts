import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import { getOrCompute, SYSTEM_DEFAULTS } from "sizing";
import type { Change, Data, Settings } from "./data";

const METRIC: Settings = {
  language: "device",
  defaultStandard: SYSTEM_DEFAULTS.wireStandard,
  defaultDropPct: SYSTEM_DEFAULTS.defaultDropPct,
  lengthUnit: SYSTEM_DEFAULTS.lengthUnit,
};
const US: Settings = { ...METRIC, defaultStandard: "awg", lengthUnit: "ft" };

/** A browser does not tell its measurement system. */
function settingsOfDevice(): Settings {
  const isUs =
    Platform.OS !== "web" && getLocales()[0].measurementSystem === "us";
  return isUs ? US : METRIC;
}

const unsetFor = new WeakMap<Data["settings"], Settings>();

/** Until the user changes one, the settings follow the device, which is asked once for each reading of the store. */
export function settingsOf({ settings }: Data): Settings {
  return settings[0] ?? getOrCompute(unsetFor, settings, settingsOfDevice);
}

export function editSettings(edits: Partial<Settings>): Change {
  return (data) => ({ ...data, settings: [{ ...settingsOf(data), ...edits }] });
}
