import { runExpo } from "./runExpo";

// For Linux, React Native ships the Hermes compiler on x64 only.
const hasHermesc = process.platform !== "linux" || process.arch === "x64";
if (!hasHermesc)
  console.warn(
    `No Hermes compiler for ${process.arch} Linux: the bundles stay JavaScript.`,
  );

runExpo([
  "export",
  ...["--platform", "ios", "--platform", "android"],
  ...["--output-dir", "dist/phones"],
  ...(hasHermesc ? [] : ["--no-bytecode"]),
]);
