import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/findChromium";

const PORT = 4319;
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run build:preview && vite preview --config dev/vite.config.mts --port ${PORT} --strictPort`,
    url: BASE_URL,
    timeout: 180_000,
  },
});
