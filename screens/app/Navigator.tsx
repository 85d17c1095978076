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
import { SystemsScreen } from "screens/systems/SystemsScreen";
import type { Routes } from "types";
import { usePalette } from "utils/theme";
import { LaterScreen, laterScreens } from "./LaterScreen";
import { LINKING } from "./linking";

const {
  Navigator: Stack,
  Screen,
  Group,
} = createNativeStackNavigator<Routes>();

const PAGES = ["Overview", "Preview", "Library", "Settings"] as const;
const SHEETS = [
  "SystemEditor",
  "LoadEditor",
  "MainCable",
  "BatteryEditor",
  "ChargerEditor",
  "QuickCheck",
  "BlockEditor",
  "BlockLoads",
  "DayHours",
  "Import",
] as const;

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

export function Navigator(): ReactElement {
  const { page } = usePalette();
  return (
    <NavigationContainer
      onReady={() => void laterScreens.load()}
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
        {PAGES.map((name) => (
          <Screen key={name} name={name} component={LaterScreen} />
        ))}
        <Group
          screenLayout={sheetLayout}
          screenOptions={{
            presentation: "modal",
            animation: "slide_from_bottom",
          }}
        >
          {SHEETS.map((name) => (
            <Screen key={name} name={name} component={LaterScreen} />
          ))}
        </Group>
      </Stack>
    </NavigationContainer>
  );
}
