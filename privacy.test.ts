import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import lock from "./package-lock.json";

const BLOCKED = [
  "INTERNET",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "ACCESS_WIFI_STATE",
];
/** The offline state for Buy, and the buzz of a refused save. */
const ALLOWED = ["ACCESS_NETWORK_STATE", "VIBRATE"];

const shortName = (permission) => permission.replace("android.permission.", "");

function nativeConfig(env = {}) {
  const json = execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        WIRING_ALLOW_METRO: "",
        ...env,
      },
      encoding: "utf8",
    },
  );
  const { android, ios } = JSON.parse(json)._internal.modResults;
  const permissions = android.manifest.manifest["uses-permission"].map(
    ({ $ }) => $,
  );
  const namesOf = (isRemoved) =>
    permissions
      .filter((each) => (each["tools:node"] === "remove") === isRemoved)
      .map((each) => shortName(each["android:name"]));
  return {
    application: android.manifest.manifest.application[0].$,
    removed: namesOf(true),
    asked: namesOf(false),
    infoPlist: ios.infoPlist,
  };
}

test("by default there is no cloud backup, and no network, storage or overlay permission", () => {
  const { application, removed, asked, infoPlist } = nativeConfig();
  expect(application["android:allowBackup"]).toBe("false");
  expect(removed.sort()).toEqual([...BLOCKED].sort());
  expect(ALLOWED).toEqual(expect.arrayContaining(asked));
  expect(
    Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
  ).toEqual(["NSPhotoLibraryAddUsageDescription"]);
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
});

test("a debug build can opt in to reaching Metro", () => {
  expect(nativeConfig({ WIRING_ALLOW_METRO: "1" }).removed).not.toContain(
    "INTERNET",
  );
});

test("no library's own manifest asks for a permission that is neither blocked nor known", () => {
  const manifests = Object.keys(lock.packages)
    .map((folder) => path.join(folder, "android", "src"))
    .filter((folder) => folder.startsWith("node_modules") && existsSync(folder))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true })
        .filter((file) => /AndroidManifest\w*\.xml$/.test(file))
        .map((file) => path.join(folder, file)),
    );
  const asked = manifests.flatMap((file) =>
    [
      ...readFileSync(file, "utf8").matchAll(
        /<uses-permission[^>]*?android:name="([^"]+)"/g,
      ),
    ].map(([, name]) => shortName(name)),
  );

  expect(asked).toContain("ACCESS_NETWORK_STATE");
  expect(
    asked.filter((name) => ![...BLOCKED, ...ALLOWED].includes(name)),
  ).toEqual([]);
});
