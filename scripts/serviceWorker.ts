import path from "node:path";
import { generateSW } from "workbox-build";

/** Writes sw.js, which keeps every file of a web build for use without a network. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ["**/*"],
    globIgnores: ["sw.js", "metadata.json"],
    // Metro names these by their content, so the browser's own copy is good.
    dontCacheBustURLsMatching: /^_expo\//,
    maximumFileSizeToCacheInBytes: 8e6,
    swDest: path.join(folder, "sw.js"),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    // A new version waits until the old one's pages are closed, or the user asks for it.
    skipWaiting: false,
  });
  // Workbox only warns when it leaves a file out.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
