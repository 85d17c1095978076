import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { KeyboardProvider } from "components/page/keyboard";
import { WordsProvider } from "i18n";
import { CrashGuard } from "screens/app/CrashGuard";
import { LockedScreen } from "screens/app/LockedScreen";
import { Navigator } from "screens/app/Navigator";
import { useSettings, useStore } from "store";
import { useAppFonts } from "utils/useAppFonts";
import { useDeviceLanguage } from "utils/useDeviceLanguage";
import { PaletteContext, PALETTES } from "utils/theme";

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
        <SafeAreaProvider>
          <KeyboardProvider>
            <CrashGuard>
              {phase === "ready" ? (
                <Navigator />
              ) : (
                <LockedScreen phase={phase} />
              )}
            </CrashGuard>
          </KeyboardProvider>
        </SafeAreaProvider>
        <StatusBar style="auto" />
      </WordsProvider>
    </PaletteContext>
  );
}
