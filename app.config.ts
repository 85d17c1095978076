import type { ExpoConfig } from "expo/config";
import de from "./i18n/de.json";
import en from "./i18n/en.json";
import es from "./i18n/es.json";
import fr from "./i18n/fr.json";
import nl from "./i18n/nl.json";
import { version } from "./package.json";

const NAVY = "#0B0D26";
const APP_ID = "app.lowvoltagewiring.calculator";
const TEXTS = { en, de, es, fr, nl };

/** The stores want a number that rises with each release: 1.2.3 is 10203. */
const build = version
  .split(".")
  .reduce((number, part) => number * 100 + parseInt(part, 10), 0);

// "Save Image" in the share sheet ends an app that lacks this text. iOS asks only on that tap.
const iosTexts = ({ phone }: Pick<typeof en, "phone">): object => ({
  NSPhotoLibraryAddUsageDescription: phone.savePicture,
});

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
    buildNumber: String(build),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDisplayName: "Wiring", ...iosTexts(en) },
  },
  android: {
    package: APP_ID,
    versionCode: build,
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
  locales: Object.fromEntries(
    Object.entries(TEXTS).map(([language, texts]) => [
      language,
      { ios: iosTexts(texts) },
    ]),
  ),
  web: { favicon: "./assets/favicon.png", output: "single" },
  plugins: [
    [
      "expo-font",
      {
        fonts: [
          "./public/fonts/Montserrat-Medium.ttf",
          "./public/fonts/Montserrat-Bold.ttf",
        ],
      },
    ],
    ["expo-localization", { supportedLocales: Object.keys(TEXTS) }],
    // Built with Xcode 27, an app without scenes stops at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "./plugins/withoutDeviceTransfer.ts",
    "./plugins/withLicences.ts",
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
