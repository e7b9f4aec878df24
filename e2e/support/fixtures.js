import { test as base, expect } from "@playwright/test";

import { API_URL } from "./addresses";
import AppPage from "./AppPage";

// Deprecation notices that react-native-web prints for libraries, and the
// browser's own log line for a request that a test makes fail.
const FOREIGN_MESSAGES = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /^Failed to load resource/,
];

function isAppProblem(message) {
  return (
    ["error", "warning"].includes(message.type()) &&
    !FOREIGN_MESSAGES.some((pattern) => pattern.test(message.text()))
  );
}

export const test = base.extend({
  /** The app in the browser preview. A console error or warning fails the test. */
  app: async ({ page }, provide, testInfo) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      if (isAppProblem(message)) problems.push(message.text());
    });
    // An edit during the run must not reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => {});

    await provide(new AppPage(page, testInfo));

    await page.unrouteAll({ behavior: "ignoreErrors" });
    expect(problems).toEqual([]);
  },

  /** A request context for the dev server. */
  devServer: async ({ playwright }, provide) => {
    const context = await playwright.request.newContext({
      baseURL: API_URL,
      failOnStatusCode: true,
    });
    await provide(context);
    await context.dispose();
  },
});

export { expect };
