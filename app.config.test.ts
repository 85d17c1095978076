import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { FONTS } from "utils/fonts";
import manifest from "./package.json";

const IOS = "ios/LowVoltageWiringCalculator";
const ANDROID = "android/app/src/main";

let project;
const generated = (file) => readFileSync(path.join(project, file), "utf8");

// Generates both native projects from Expo's own template, in a copy with version 1.2.3.
beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), "wiring-native-"));
  for (const source of ["app.config.ts", "assets", "i18n", "plugins", "public"])
    cpSync(source, path.join(project, source), { recursive: true });
  writeFileSync(
    path.join(project, "package.json"),
    JSON.stringify({ ...manifest, version: "1.2.3" }),
  );
  symlinkSync(
    path.resolve("node_modules"),
    path.join(project, "node_modules"),
    "junction",
  );
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "prebuild", "--no-install"],
    {
      cwd: project,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
      stdio: "pipe",
    },
  );
});

afterAll(() => rmSync(project, { recursive: true }));

test("the iOS app starts from a scene", () => {
  expect(generated(`${IOS}/Info.plist`)).toMatch(
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  const delegate = generated(`${IOS}/AppDelegate.swift`);
  expect(delegate).toContain("ExpoReactNativeFactoryProvider");
  expect(delegate).not.toContain("startReactNative");
});

test.each(["en", "de", "es", "fr", "nl"])(
  "iOS can ask in %s to save a picture",
  (language) => {
    const { phone } = JSON.parse(generated(`i18n/${language}.json`));
    expect(
      generated(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`),
    ).toContain(`NSPhotoLibraryAddUsageDescription = "${phone.savePicture}";`);
  },
);

test("version 1.2.3 is build 10203 on both phones", () => {
  expect(generated("android/app/build.gradle")).toMatch(/versionCode 10203\n/);
  expect(generated(`${IOS}/Info.plist`)).toMatch(
    /CFBundleVersion<\/key>\s*<string>10203</,
  );
});

test.each(["cloud-backup", "device-transfer"])(
  "Android leaves the database and every folder out of %s",
  (section) => {
    const [, name] = /android:dataExtractionRules="@xml\/(\w+)"/.exec(
      generated(`${ANDROID}/AndroidManifest.xml`),
    );
    const [rules] = new RegExp(`<${section}>.*</${section}>`, "s").exec(
      generated(`${ANDROID}/res/xml/${name}.xml`),
    );
    expect(
      [...rules.matchAll(/<exclude domain="(\w+)" path="\." \/>/g)].map(
        ([, domain]) => domain,
      ),
    ).toEqual(["root", "file", "database", "sharedpref", "external"]);
  },
);

test.each(Object.values(FONTS))("both phones have %s built in", (font) => {
  expect(generated(`${IOS}/Info.plist`)).toContain(`>${font}.ttf<`);
  expect(
    existsSync(path.join(project, ANDROID, `assets/fonts/${font}.ttf`)),
  ).toBe(true);
});
