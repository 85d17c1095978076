import medium from "@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf";
import bold from "@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf";
import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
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
import { archive, useSettings, useStore } from "store";
import { deviceLanguage } from "utils/languages";
import { FONTS, PaletteContext, PALETTES } from "utils/theme";

void SplashScreen.preventAutoHideAsync();

export default function App(): ReactElement | null {
  const [hasFonts, fontError] = useFonts({
    [FONTS.regular]: medium,
    [FONTS.bold]: bold,
  });
  const phase = useStore((state) => state.phase);
  const { language } = useSettings();
  const locales = useLocales();
  const palette = PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
  const isReady = phase !== "opening" && (hasFonts || fontError !== null);

  useEffect(() => void archive.open(), []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PaletteContext value={palette}>
      <WordsProvider
        language={
          language === "device"
            ? deviceLanguage(locales.map((locale) => locale.languageCode))
            : language
        }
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
