import { runExpo } from "./runExpo";

/**
 * It changes the order in which modules run, which the journeys try in a browser and nothing tries on a phone.
 * Expo's tree shaking is left off: it runs every screen at the start, which costs what the smaller file saves.
 */
const FASTER_START = { EXPO_UNSTABLE_LIVE_BINDINGS: "false" };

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
