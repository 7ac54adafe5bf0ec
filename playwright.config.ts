import { defineConfig } from "@playwright/test";

import { chromiumLaunchOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    launchOptions: chromiumLaunchOptions,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Paris",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testIgnore: "screens/**" },
    { name: "screens", testDir: "e2e/screens", fullyParallel: true },
  ],
});
