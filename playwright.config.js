const path = require("node:path");
const { defineConfig } = require("@playwright/test");
const which = require("which");

const {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
} = require("./e2e/support/addresses");

const VIEWPORTS = {
  large: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

const screenshotProjects = Object.entries(VIEWPORTS).flatMap(
  ([size, viewport]) =>
    ["dark", "light"].map((colorScheme) => ({
      name: `screenshots-${size}-${colorScheme}`,
      testDir: "e2e/screenshots",
      fullyParallel: true,
      metadata: { hasInsets: size === "large" },
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
);

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    locale: "en-US",
    timezoneId: "America/New_York",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
    },
  },
  projects: [
    // One worker, because these tests share the dev server's feed.
    {
      name: "e2e",
      testDir: "e2e/flows",
      workers: 1,
      use: { viewport: VIEWPORTS.large },
    },
    ...screenshotProjects,
    {
      ...screenshotProjects[0],
      name: "screenshots-large-text",
      metadata: { hasInsets: true, textScale: 2 },
    },
  ],
  webServer: [
    {
      command: "npm run dev --prefix server",
      // This route answers 503 until the gazetteer is built.
      url: `${API_URL}/geocode?q=tampa`,
      env: {
        PORT: API_PORT,
        DATABASE_PATH: path.join(__dirname, "test-results", "server.sqlite"),
      },
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npx expo start dev --port ${APP_PORT}`,
      url: APP_URL,
      env: {
        EXPO_OFFLINE: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_PUBLIC_API_URL: API_URL,
      },
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
