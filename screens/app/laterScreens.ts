import type { ComponentType } from "react";
import { ImportScreen } from "screens/backup/ImportScreen";
import { BatteryEditorScreen } from "screens/batteryEditor/BatteryEditorScreen";
import { BlockEditorScreen } from "screens/blocks/BlockEditorScreen";
import { BlockLoadsScreen } from "screens/blocks/BlockLoadsScreen";
import { ChargerEditorScreen } from "screens/chargerEditor/ChargerEditorScreen";
import { LibraryScreen } from "screens/library/LibraryScreen";
import { LoadEditorScreen } from "screens/loadEditor/LoadEditorScreen";
import { MainCableScreen } from "screens/MainCableScreen";
import { OverviewScreen } from "screens/overview/OverviewScreen";
import { DayHoursScreen } from "screens/planner/DayHoursScreen";
import { PreviewScreen } from "screens/preview/PreviewScreen";
import { QuickCheckScreen } from "screens/quickCheck/QuickCheckScreen";
import { SettingsScreen } from "screens/SettingsScreen";
import { SystemEditorScreen } from "screens/SystemEditorScreen";
import type { Routes, ScreenProps } from "types";

export type LaterRoute = Exclude<keyof Routes, "Systems">;

/**
 * Behind functions, so that a screen's code runs when the screen is first opened.
 * They arrive together, because Expo puts whatever two `import()`s share into the first download.
 */
export const SCREENS: {
  [Name in LaterRoute]: () => ComponentType<ScreenProps<Name>>;
} = {
  BatteryEditor: () => BatteryEditorScreen,
  BlockEditor: () => BlockEditorScreen,
  BlockLoads: () => BlockLoadsScreen,
  ChargerEditor: () => ChargerEditorScreen,
  DayHours: () => DayHoursScreen,
  Import: () => ImportScreen,
  Library: () => LibraryScreen,
  LoadEditor: () => LoadEditorScreen,
  MainCable: () => MainCableScreen,
  Overview: () => OverviewScreen,
  Preview: () => PreviewScreen,
  QuickCheck: () => QuickCheckScreen,
  Settings: () => SettingsScreen,
  SystemEditor: () => SystemEditorScreen,
};
