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
import { LockedScreen } from "screens/app/LockedScreen";
import { Shell } from "screens/app/Shell";
import { useSettings, useStore } from "store";
import { useAppFonts } from "utils/useAppFonts";
import { useDeviceLanguage } from "utils/useDeviceLanguage";
import { PaletteContext, PALETTES } from "utils/theme";

// Without them the provider draws nothing until it has measured. A browser has no insets to start with.
const FIRST_METRICS = initialWindowMetrics ?? {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

void SplashScreen.preventAutoHideAsync();

export default function App(): ReactElement | null {
  const mayDrawText = useAppFonts();
  const phase = useStore((state) => state.phase);
  const { language } = useSettings();
  const deviceLanguage = useDeviceLanguage();
  const palette = PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
  const isReady = phase !== "opening" && mayDrawText;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PaletteContext value={palette}>
      <WordsProvider
        language={language === "device" ? deviceLanguage : language}
      >
        <SafeAreaProvider initialMetrics={FIRST_METRICS}>
          <KeyboardProvider>
            <CrashGuard>
              {phase === "ready" ? <Shell /> : <LockedScreen phase={phase} />}
            </CrashGuard>
          </KeyboardProvider>
        </SafeAreaProvider>
        <StatusBar style="auto" />
      </WordsProvider>
    </PaletteContext>
  );
}
