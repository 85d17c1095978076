import expo from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";

/** Folders from the top down. Each may import only from those after it. */
const LAYERS = [
  "screens",
  "documents",
  "components",
  "store",
  "files",
  "catalog",
  "i18n",
  "utils",
  "sizing",
];
const ROOT_FILES = ["App.tsx", "index.ts", "types.ts"];
const APP = [...LAYERS, ...ROOT_FILES];
const APP_FILES = [
  ...LAYERS.map((folder) => `${folder}/**/*.{ts,tsx}`),
  ...ROOT_FILES,
];
const TESTS = ["**/*.test.*"];

const ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: "Imports run downward.",
  })),
  {
    target: "sizing",
    from: ".",
    except: ["sizing"],
    message: "sizing/ imports nothing else.",
  },
  {
    target: APP.filter((each) => each !== "sizing"),
    from: "sizing",
    except: ["index.ts"],
    message: 'Import from "sizing".',
  },
  {
    target: APP.filter((each) => each !== "store"),
    from: [
      "node_modules/@react-native-async-storage",
      "store/persistence/deviceStorage.ts",
      "store/persistence/asyncStorage.ts",
    ],
    message: "Only store/ touches storage.",
  },
  {
    target: APP,
    from: ["testing", "e2e", "bench", "scripts"],
    message: "Tests and tools are not part of the app.",
  },
];

const COLOUR_CODE = String.raw`/(^|[\s:="'])(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b|(rgb|hsl)a?\()/i`;
const COLOUR_KEY = "/(^color|Color|^fill|^stroke)$/";
const COLOUR_NAME = "Literal[value=/^(?!none$|transparent$)[a-z]+$/]";
const COLOUR_LITERALS = [
  `Literal[value=${COLOUR_CODE}]`,
  `TemplateElement[value.raw=${COLOUR_CODE}]`,
  `Property[key.name=${COLOUR_KEY}] > ${COLOUR_NAME}`,
  `JSXAttribute[name.name=${COLOUR_KEY}] > ${COLOUR_NAME}`,
].map((selector) => ({
  selector,
  message: "Colours come from utils/theme.ts.",
}));

const SYNTAX = [
  {
    selector: "ExportAllDeclaration",
    message: "Export by name: `export *` runs every module at once.",
  },
  { selector: "ImportExpression", message: "The app is one bundle." },
  {
    selector:
      "JSXOpeningElement[name.name=/Text$/] > JSXAttribute[name.name='aria-live']",
    message: "Phones ignore aria-live on text. Use announceForAccessibility.",
  },
];

export default defineConfig([
  { ignores: ["dist", "android", "ios", ".expo", "test-results"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: { "import/no-named-as-default-member": "off" },
  },
  { files: ["*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: APP_FILES,
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { zones: ZONES }],
      "no-restricted-syntax": ["error", ...SYNTAX],
      "import/no-cycle": ["error", { ignoreExternal: true, disableScc: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: [...TESTS, "utils/theme.ts"],
    rules: { "no-restricted-syntax": ["error", ...SYNTAX, ...COLOUR_LITERALS] },
  },
  {
    files: [...APP_FILES, "bench/**/*.ts", "scripts/**/*.ts"],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
    },
  },
]);
