import { defineConfig } from "@playwright/test";

import { API_URL, APP_URL, buildStackEnvironment, findChromium } from "./e2e/support/stack";

const env = buildStackEnvironment();

export default defineConfig({
  testDir: "e2e",
  // The simulator's fault switches are shared by all tests.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: "list",
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.capture.ts", timeout: 300_000 },
    { name: "benchmarks", testMatch: "*.bench.ts", timeout: 300_000 },
  ],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: "tsx scripts/dev.ts server --reset",
      url: `${API_URL}/ready`,
      env,
      timeout: 120_000,
      gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
    },
    {
      command: `expo export --platform web && serve --single --no-request-logging --no-clipboard --listen tcp://${new URL(APP_URL).host} dist`,
      cwd: "mobile/dev",
      url: APP_URL,
      env,
      timeout: 600_000,
    },
  ],
});
