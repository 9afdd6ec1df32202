import { execFileSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { PREVIEW_PORT } from "./dev/emulators";

const baseURL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: "test",
  testMatch: "{acceptance,e2e}/**/*.spec.ts",
  globalSetup: "./test/e2e/support/buildPreviewBundle.ts",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: "list",
  // Under contention the Firestore emulator can close a transaction with an error that the SDK does not retry.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  use: {
    baseURL,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
      args: ["--disable-background-networking", "--disable-component-update", "--disable-sync", "--disable-gpu"],
    },
  },
  webServer: {
    command: `npx expo start dev --no-dev --localhost --port ${PREVIEW_PORT}`,
    url: `${baseURL}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
