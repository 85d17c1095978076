import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";

const RULES_NAME = "data_extraction_rules";
/** Excluding "root" does not exclude the folders in it that have a domain of their own. */
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const excludingAll = (section: string): string[] => [
  `  <${section}>`,
  ...DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`),
  `  </${section}>`,
];

const RULES = [
  '<?xml version="1.0" encoding="utf-8"?>',
  "<data-extraction-rules>",
  ...excludingAll("cloud-backup"),
  ...excludingAll("device-transfer"),
  "</data-extraction-rules>\n",
].join("\n");

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const { platformProjectRoot } = mod.modRequest;
      const folder = path.join(platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

/** From Android 12 on, `allowBackup: false` no longer stops an app's data from being copied to a new phone. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    $["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return mod;
  });

export default withoutDeviceTransfer;
