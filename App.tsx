import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { KeyboardProvider } from "components/page/keyboard";
import { WordsProvider } from "i18n";
import { CrashGuard } from "screens/app/CrashGuard";
import { GestureRoot } from "screens/app/GestureRoot";
import { useChosenLanguage, usePageLanguage } from "screens/app/language";
import { LockedScreen } from "screens/app/LockedScreen";
import { Navigator } from "screens/app/Navigator";
import { useOffline } from "screens/app/useOffline";
import { useStore } from "store";
import { PaletteContext, PALETTES } from "utils/theme";

// Without them the provider draws nothing until it has measured. A browser has no insets to start with.
const FIRST_METRICS = initialWindowMetrics ?? {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

void SplashScreen.preventAutoHideAsync();

/** Mounted once the stored data is there. */
function Started({ children }: { children: ReactElement }): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  usePageLanguage();
  useOffline();
  return <CrashGuard>{children}</CrashGuard>;
}

export default function App(): ReactElement | null {
  const phase = useStore((state) => state.phase);
  const language = useChosenLanguage();
  const palette = PALETTES[useColorScheme() === "dark" ? "dark" : "light"];

  if (phase === "opening") return null;
  return (
    <PaletteContext value={palette}>
      <WordsProvider language={language}>
        <GestureRoot>
          <SafeAreaProvider initialMetrics={FIRST_METRICS}>
            <KeyboardProvider>
              <Started>
                {phase === "ready" ? (
                  <Navigator />
                ) : (
                  <LockedScreen phase={phase} />
                )}
              </Started>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureRoot>
        <StatusBar style="auto" />
      </WordsProvider>
    </PaletteContext>
  );
}
