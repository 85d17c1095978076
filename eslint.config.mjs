import expo from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";

/** Folders from the top down. Each may import only from the rows below its own. */
const LAYERS = [
  ["screens"],
  ["documents"],
  ["components"],
  ["store"],
  ["catalog"],
  ["i18n"],
  ["utils"],
];

const forbid = (files, regex, message) => ({
  files,
  ignores: ["**/*.test.*"],
  rules: {
    "no-restricted-imports": ["error", { patterns: [{ regex, message }] }],
  },
});

export default defineConfig([
  { ignores: ["dist", "android", "ios", ".expo", "test-results"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: { "import/no-named-as-default-member": "off" },
  },
  { files: ["*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  ...LAYERS.slice(1).map((folders, index) =>
    forbid(
      folders.map((folder) => `${folder}/**`),
      `^(\\.\\./)*(${LAYERS.slice(0, index + 1)
        .flat()
        .join("|")})(/|$)`,
      "Imports run downward.",
    ),
  ),
  forbid(["sizing/**"], "^(?!\\./|sizing/)", "sizing/ imports nothing else."),
]);
