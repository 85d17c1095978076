import { cp } from "node:fs/promises";
import path from "node:path";
import {
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
  type ConfigPlugin,
} from "expo/config-plugins";

const LICENCES = [
  "public/fonts/Montserrat-OFL.txt",
  "public/MaterialSymbols-Apache-2.0.txt",
];

const withAndroidAssets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const assets = path.join(platformProjectRoot, "app/src/main/assets");
      for (const file of LICENCES)
        await cp(
          path.join(projectRoot, file),
          path.join(assets, path.basename(file)),
        );
      return mod;
    },
  ]);

/** The typeface's and the icons' licences must travel with every copy, and only the web build takes public/ along. */
const withLicences: ConfigPlugin = (config) =>
  withXcodeProject(withAndroidAssets(config), (mod) => {
    const project = mod.modResults;
    IOSConfig.XcodeUtils.ensureGroupRecursively(project, "Resources");
    for (const file of LICENCES)
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: path.join("..", file),
        groupName: "Resources",
        project,
        isBuildFile: true,
      });
    return mod;
  });

export default withLicences;
