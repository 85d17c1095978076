import { runExpo } from "./runExpo";

/** They change the order in which modules run. The journeys try that in a browser and nothing does on a phone, so phones go without. */
const FASTER_START = {
  EXPO_UNSTABLE_LIVE_BINDINGS: "false",
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
  EXPO_UNSTABLE_TREE_SHAKING: "1",
};

/** The release web build of the project in `cwd`. */
export function exportWeb(
  folder: string,
  options: { cwd?: string; quiet?: boolean } = {},
): void {
  runExpo(["export", "--platform", "web", "--output-dir", folder], {
    ...options,
    env: FASTER_START,
  });
}
