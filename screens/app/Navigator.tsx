import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useWords } from "i18n";
import { SystemsScreen } from "screens/systems/SystemsScreen";
import type { Routes } from "types";
import { usePalette } from "utils/theme";
import { useBrowserHistory } from "./browser";
import { useLaterScreens } from "./useLaterScreens";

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
] as const;

/** An iOS sheet lies outside the app's root view, and has insets of its own. */
const sheetLayout = ({ children }: { children: ReactElement }): ReactElement =>
  Platform.OS === "ios" ? (
    <SafeAreaProvider>{children}</SafeAreaProvider>
  ) : (
    children
  );

const Downloading = (): null => null;

export function Navigator(): ReactElement {
  const { t, language } = useWords();
  const { page } = usePalette();
  const linking = useBrowserHistory(language);
  const later = useLaterScreens();
  const screen = (
    name: (typeof PAGES | typeof SHEETS)[number],
  ): ReactElement => (
    <Screen
      key={name}
      name={name}
      getComponent={() => (later?.[name]() ?? Downloading) as ComponentType}
    />
  );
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
        {PAGES.map(screen)}
        <Group
          screenLayout={sheetLayout}
          screenOptions={{
            presentation: "modal",
            animation: "slide_from_bottom",
          }}
        >
          {SHEETS.map(screen)}
        </Group>
      </Stack>
    </NavigationContainer>
  );
}
