import { spawnSync } from "node:child_process";

/** Runs Expo's command line with no account and no telemetry, and exits if it fails. */
export function runExpo(
  args: string[],
  options: { cwd?: string; quiet?: boolean; env?: Record<string, string> } = {},
): void {
  const hasDesktop =
    process.platform !== "linux" ||
    Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);
  const { status } = spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...args],
    {
      stdio: ["inherit", options.quiet ? "ignore" : "inherit", "inherit"],
      cwd: options.cwd,
      env: {
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...(hasDesktop ? {} : { EXPO_UNSTABLE_HEADLESS: "1" }),
        ...process.env,
        ...options.env,
      },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}
