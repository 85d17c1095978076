import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const NAVY = "#0B0D26";
const APP_ID = "app.lowvoltagewiring.calculator";
const LANGUAGES = ["en", "de", "es", "fr", "nl"];

// A debug build needs the network to reach Metro. NODE_ENV cannot tell: prebuild sets "development" for a release too.
const allowsMetro = process.env.WIRING_ALLOW_METRO === "1";

const config: ExpoConfig = {
  name: "Low Voltage Wiring Calculator",
  slug: "low-voltage-wiring-calculator",
  version,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDisplayName: "Wiring" },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      ...(allowsMetro ? [] : ["android.permission.INTERNET"]),
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      // expo-network asks for it, for a call that the app never makes.
      "android.permission.ACCESS_WIFI_STATE",
    ],
  },
  web: { favicon: "./assets/favicon.png", output: "single" },
  plugins: [
    ["expo-localization", { supportedLocales: LANGUAGES }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 200,
        backgroundColor: NAVY,
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
