import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.test.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 15_000,
    // e2e/offline.test.ts allows it. Elsewhere it would only copy the app for every journey.
    serviceWorkers: "block",
    launchOptions: { executablePath: findChromium() },
  },
});
