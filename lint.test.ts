import { spawnSync } from "node:child_process";

/** Lints the lines as if they were that file, and gives each line's complaints. */
function lintAs(file, lines) {
  const { stdout } = spawnSync(
    process.execPath,
    [
      "node_modules/eslint/bin/eslint.js",
      "--format",
      "json",
      "--stdin",
      "--stdin-filename",
      file,
    ],
    { input: lines.join("\n"), encoding: "utf8" },
  );
  const [{ messages }] = JSON.parse(stdout);
  return lines.map((_, index) =>
    messages
      .filter(({ line, severity }) => line === index + 1 && severity === 2)
      .map(({ message }) => message)
      .join(" "),
  );
}

const FINE = /^$/;
const CASES = {
  "screens/systems/SystemsScreen.tsx": [
    [
      'import Storage from "@react-native-async-storage/async-storage";',
      /Only store/,
    ],
    [
      'import * as device from "store/persistence/deviceStorage";',
      /Only store/,
    ],
    ['import * as inner from "sizing/arithmetic";', /Import from "sizing"/],
    [
      'import * as relative from "../../sizing/evaluate";',
      /Import from "sizing"/,
    ],
    ['import * as plans from "testing/plans";', /not part of the app/],
    ['import { Navigator } from "screens/app/Navigator";', /cycle/],
    ['import { evaluate } from "sizing";', FINE],
    ['export const hex = "#F00";', /Colours come from/],
    ["export const mixed = `rgba(0, 0, 0, ${0.5})`;", /Colours come from/],
    ['export const named = { backgroundColor: "red" };', /Colours come from/],
    ['export const drawn = <path stroke="black" />;', /Colours come from/],
    ['export const unfilled = <path fill="none" />;', FINE],
    ['export * from "./Swipe";', /Export by name/],
    ['export const later = () => import("./Swipe");', /one bundle/],
    [
      'export const said = <ThemedText aria-live="polite" />;',
      /ignore aria-live/,
    ],
    ["Promise.resolve();", /Promises must be awaited/],
    ["[1].forEach(async () => {});", /Promise returned/],
  ],
  "sizing/arithmetic.ts": [
    ['import { useState } from "react";', /imports nothing else/],
    ['import { useStore } from "store";', /Imports run downward/],
  ],
};

test.each(Object.entries(CASES))(
  "in %s, lint stops each breach of the rules and nothing else",
  (file, cases) => {
    const lines = cases.map(([line]) => line);
    expect(lintAs(file, lines)).toEqual(
      cases.map(([, complaint]) => expect.stringMatching(complaint)),
    );
  },
);
