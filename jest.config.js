const shared = {
  modulePaths: ["<rootDir>"],
  modulePathIgnorePatterns: ["<rootDir>/dist"],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.test.tsx"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/phoneSetup.ts"],
  moduleNameMapper: {
    // Its source, as Metro takes it.
    "^react-native-keyboard-controller$":
      "<rootDir>/node_modules/react-native-keyboard-controller/src",
    "\\.svg$": "<rootDir>/testing/svgStandIn.tsx",
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/e2e/"],
    },
    phone("ios"),
    phone("android"),
  ],
};
