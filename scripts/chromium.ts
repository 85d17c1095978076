import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** `CHROMIUM_PATH`, else a Chromium on the PATH, else Playwright's own download. */
export function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder: string) => NAMES.map((name) => path.join(folder, name)));
  return (
    process.env.CHROMIUM_PATH ??
    [...onPath, chromium.executablePath()].find((file) => existsSync(file))
  );
}
