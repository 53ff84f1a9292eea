import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "../dev/chromium";

export default defineConfig({
  testDir: "browser",
  fullyParallel: true,
  forbidOnly: true,
  workers: "75%",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
