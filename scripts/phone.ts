// Builds the app and installs it on a connected phone: tsx scripts/phone.ts android|ios [--dev]
import { runExpo } from "./runExpo";

const RELEASE_FLAGS = {
  android: ["--variant", "release"],
  ios: ["--configuration", "Release"],
};

const [platform, ...flags] = process.argv.slice(2);
if (platform !== "android" && platform !== "ios")
  throw new Error(`The platform is android or ios, not ${platform}`);

const isDev = flags.includes("--dev");
// Set either way, so that a value left in the shell cannot give a release the network.
const env = { WIRING_ALLOW_METRO: isDev ? "1" : "" };

// Afresh each time: a native project keeps the permissions that it was generated with.
runExpo(["prebuild", "--clean", "--no-install", "--platform", platform], {
  env,
});
runExpo(
  [
    `run:${platform}`,
    ...(isDev ? [] : [...RELEASE_FLAGS[platform], "--no-bundler"]),
    "--device",
  ],
  { env },
);
