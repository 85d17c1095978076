import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { InFrontContext } from "components/page/Page";
import { BatteryEditorScreen } from "screens/batteryEditor/BatteryEditorScreen";
import { ChargerEditorScreen } from "screens/ChargerEditorScreen";
import { LibraryScreen } from "screens/library/LibraryScreen";
import { LoadEditorScreen } from "screens/loadEditor/LoadEditorScreen";
import { MainCableScreen } from "screens/MainCableScreen";
import { OverviewScreen } from "screens/overview/OverviewScreen";
import { PreviewScreen } from "screens/preview/PreviewScreen";
import { SettingsScreen } from "screens/SettingsScreen";
import { SystemEditorScreen } from "screens/SystemEditorScreen";
import { QuickCheckScreen } from "screens/quickCheck/QuickCheckScreen";
import { BlockEditorScreen } from "screens/blocks/BlockEditorScreen";
import { BlockLoadsScreen } from "screens/blocks/BlockLoadsScreen";
import { DayHoursScreen } from "screens/planner/DayHoursScreen";
import { ImportScreen } from "screens/backup/ImportScreen";
import { Swipe } from "screens/systems/Swipe";
import { SystemsScreen } from "screens/systems/SystemsScreen";
import type { Destination, Routes, ScreenProps } from "types";
import { usePalette } from "utils/theme";
import { useIdle } from "utils/useIdle";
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

function Home({ navigation }: ScreenProps<"Systems">): ReactElement {
  // Gestures and their animations would double the start-up, so they join afterwards.
  const isIdle = useIdle();
  return (
    <SystemsScreen open={navigation.navigate} swipe={isIdle ? Swipe : null} />
  );
}

/** `first` is a screen that was asked for before the navigator was there. */
export function Navigator({ first }: { first?: Destination }): ReactElement {
  const { page } = usePalette();
  const container = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);
  // Not in `onReady` itself, which runs before the list has its entry in the browser's history.
  useEffect(() => {
    if (isReady && first) container.navigate(...first);
  }, [container, first, isReady]);

  // `getComponent` keeps a screen's code from running before the screen is opened.
  return (
    <NavigationContainer
      ref={container}
      onReady={() => setReady(true)}
      linking={LINKING}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: page },
      }}
      documentTitle={{ enabled: false }}
    >
      <Stack screenLayout={pageLayout} screenOptions={{ headerShown: false }}>
        <Screen name="Systems" component={Home} />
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
