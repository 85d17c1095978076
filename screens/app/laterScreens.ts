import { BatteryEditorScreen } from "screens/batteryEditor/BatteryEditorScreen";
import { ChargerEditorScreen } from "screens/ChargerEditorScreen";
import { LibraryScreen } from "screens/library/LibraryScreen";
import { LoadEditorScreen } from "screens/loadEditor/LoadEditorScreen";
import { MainCableScreen } from "screens/MainCableScreen";
import { OverviewScreen } from "screens/overview/OverviewScreen";
import { PreviewScreen } from "screens/PreviewScreen";
import { SettingsScreen } from "screens/SettingsScreen";
import { SystemEditorScreen } from "screens/SystemEditorScreen";

/** Every screen but the first. Behind functions, so that a screen's code runs when it is first opened. */
export const LATER_SCREENS = {
  Overview: () => OverviewScreen,
  Preview: () => PreviewScreen,
  Library: () => LibraryScreen,
  Settings: () => SettingsScreen,
  SystemEditor: () => SystemEditorScreen,
  LoadEditor: () => LoadEditorScreen,
  MainCable: () => MainCableScreen,
  BatteryEditor: () => BatteryEditorScreen,
  ChargerEditor: () => ChargerEditorScreen,
};
