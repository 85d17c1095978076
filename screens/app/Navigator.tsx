import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { InFrontContext } from "components/page/Page";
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
import { SystemsScreen } from "screens/systems/SystemsScreen";
import type { Routes } from "types";
import { usePalette } from "utils/theme";
import { LINKING } from "./linking";

const {
  Navigator: Stack,
  Screen,
  Group,
} = createNativeStackNavigator<Routes>();

type LayoutProps = { children: ReactElement };

function InFront({ children }: LayoutProps): ReactElement {
  return <InFrontContext value={useIsFocused()}>{children}</InFrontContext>;
}

const pageLayout = ({ children }: LayoutProps): ReactElement => (
  <InFront>{children}</InFront>
);

/** An iOS sheet lies outside the app's root view, and has insets of its own. */
const sheetLayout = (props: LayoutProps): ReactElement =>
  Platform.OS === "ios" ? (
    <SafeAreaProvider>{pageLayout(props)}</SafeAreaProvider>
  ) : (
    pageLayout(props)
  );

/** With inline requires, `getComponent` runs a screen's code when the screen is first opened. */
export function Navigator(): ReactElement {
  const { page } = usePalette();
  return (
    <NavigationContainer
      linking={LINKING}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: page },
      }}
      documentTitle={{ enabled: false }}
    >
      <Stack
        screenLayout={pageLayout}
        screenOptions={{
          headerShown: false,
          // From iOS 26 the back swipe would start anywhere, also on a slider.
          fullScreenGestureEnabled: false,
        }}
      >
        <Screen name="Systems" component={SystemsScreen} />
        <Screen name="Overview" getComponent={() => OverviewScreen} />
        <Screen name="Preview" getComponent={() => PreviewScreen} />
        <Screen name="Library" getComponent={() => LibraryScreen} />
        <Screen name="Settings" getComponent={() => SettingsScreen} />
        <Group
          screenLayout={sheetLayout}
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
          <Screen name="QuickCheck" getComponent={() => QuickCheckScreen} />
          <Screen name="BlockEditor" getComponent={() => BlockEditorScreen} />
          <Screen name="BlockLoads" getComponent={() => BlockLoadsScreen} />
          <Screen name="DayHours" getComponent={() => DayHoursScreen} />
          <Screen name="Import" getComponent={() => ImportScreen} />
        </Group>
      </Stack>
    </NavigationContainer>
  );
}
