import { runExpo } from "./runExpo";

// Live bindings load every default import at once, which defeats Metro's inline requires.
// Expo calls the switch unstable, so only the build that the journeys run gets it.
runExpo(["export", "--platform", "web", "--output-dir", "dist/web"], {
  env: { EXPO_UNSTABLE_LIVE_BINDINGS: "false" },
});
