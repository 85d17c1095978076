import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useWords } from "i18n";
import { BatteryEditorScreen } from "screens/batteryEditor/BatteryEditorScreen";
import { ChargerEditorScreen } from "screens/ChargerEditorScreen";
import { LibraryScreen } from "screens/library/LibraryScreen";
import { LoadEditorScreen } from "screens/loadEditor/LoadEditorScreen";
import { MainCableScreen } from "screens/MainCableScreen";
import { OverviewScreen } from "screens/overview/OverviewScreen";
import { PreviewScreen } from "screens/PreviewScreen";
import { SettingsScreen } from "screens/SettingsScreen";
import { SystemEditorScreen } from "screens/SystemEditorScreen";
import { SystemsScreen } from "screens/systems/SystemsScreen";
import type { Routes } from "types";
import { usePalette } from "utils/theme";
import { useBrowserHistory } from "./browser";

const {
  Navigator: Stack,
  Screen,
  Group,
} = createNativeStackNavigator<Routes>();

// `getComponent` keeps each screen's code from running before the screen is opened.
export function Navigator(): ReactElement {
  const { t, language } = useWords();
  const { page } = usePalette();
  const linking = useBrowserHistory(language);
  return (
    <NavigationContainer
      linking={linking}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: page },
      }}
      documentTitle={{ formatter: () => t("app.name") }}
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Screen name="Systems" component={SystemsScreen} />
        <Screen name="Overview" getComponent={() => OverviewScreen} />
        <Screen name="Preview" getComponent={() => PreviewScreen} />
        <Screen name="Library" getComponent={() => LibraryScreen} />
        <Screen name="Settings" getComponent={() => SettingsScreen} />
        <Group
          screenOptions={{
            presentation: "modal",
            animation: "slide_from_bottom",
          }}
        >
          <Screen name="SystemEditor" getComponent={() => SystemEditorScreen} />
          <Screen name="LoadEditor" getComponent={() => LoadEditorScreen} />
          <Screen name="MainCable" getComponent={() => MainCableScreen} />
          <Screen
            name="BatteryEditor"
            getComponent={() => BatteryEditorScreen}
          />
          <Screen
            name="ChargerEditor"
            getComponent={() => ChargerEditorScreen}
          />
        </Group>
      </Stack>
    </NavigationContainer>
  );
}
