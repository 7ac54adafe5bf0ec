import { spawnSync } from "node:child_process";

import type { LaunchOptions } from "@playwright/test";

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ?? spawnSync("which", ["chromium"]).stdout.toString().trim();
  if (!path) throw new Error("Chromium not found: put `chromium` on PATH, or set CHROMIUM_PATH");
  return path;
}

export const chromiumLaunchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: ["--disable-background-networking"],
};
