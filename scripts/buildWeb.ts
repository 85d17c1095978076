import { runExpo } from "./runExpo";

// Expo still calls tree shaking unstable, so only the build that the journeys run gets it.
runExpo(["export", "--platform", "web", "--output-dir", "dist/web"], {
  env: {
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
    EXPO_UNSTABLE_TREE_SHAKING: "1",
  },
});
