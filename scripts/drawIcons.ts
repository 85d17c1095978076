// Renders assets/mark.svg into the app's icons: npx tsx scripts/drawIcons.ts
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { PALETTES } from "utils/theme";
import { findChromium } from "./chromium";

const NAVY = PALETTES.dark.page;

const ICONS = [
  { file: "assets/icon.png", size: 1024, share: 0.92, ground: NAVY },
  { file: "assets/favicon.png", size: 64, share: 1, ground: NAVY },
  // Android masks all but the middle 61% of an adaptive icon, and its splash image likewise.
  {
    file: "assets/adaptive-icon.png",
    size: 1024,
    share: 0.62,
    ground: "transparent",
  },
  {
    file: "assets/splash-icon.png",
    size: 1024,
    share: 0.9,
    ground: "transparent",
  },
  { file: "public/icon-192.png", size: 192, share: 0.92, ground: NAVY },
  { file: "public/icon-512.png", size: 512, share: 0.92, ground: NAVY },
  { file: "public/icon-maskable.png", size: 512, share: 0.72, ground: NAVY },
];

async function drawIcons(): Promise<void> {
  const mark = readFileSync("assets/mark.svg", "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { file, size, share, ground } of ICONS) {
    const page = await browser.newPage({
      viewport: { width: size, height: size },
    });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${ground}">` +
        `<div style="display:grid;width:${share * size}px">${mark}</div></body>`,
    );
    await page.screenshot({ path: file, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
