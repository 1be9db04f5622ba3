import { defineConfig } from "@playwright/test";
import which from "which";

import {
  API_PORT,
  API_URL,
  PHONE_VIEWPORT,
  PREVIEW_PORT,
  PREVIEW_URL,
} from "./support/environment";

const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgresql://localhost");
databaseUrl.pathname = `/gatepost_e2e_${API_PORT}`;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    colorScheme: "dark",
    // A zone other than the estate's exposes any time that is shown in the phone's zone.
    timezoneId: "America/Los_Angeles",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
        "--disable-gpu",
      ],
    },
  },
  projects: [
    { name: "flows", testDir: "flows" },
    {
      name: "screenshots",
      testDir: "screenshots",
      use: { contextOptions: { reducedMotion: "reduce" } },
    },
  ],
  webServer: [
    {
      command: "npm run dev:api -- --reset",
      cwd: "..",
      url: `${API_URL}/health/ready`,
      env: { DATABASE_URL: databaseUrl.href, API_HOST: "127.0.0.1", API_PORT: String(API_PORT) },
      stderr: process.env.E2E_SERVER_LOG ? "pipe" : "ignore",
      timeout: 180_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
    },
    {
      command: `sirv dev/mobile/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: "..",
      url: PREVIEW_URL,
    },
  ],
});
