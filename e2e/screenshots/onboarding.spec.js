import { test } from "../support/fixtures";

test.beforeEach(({ app }) =>
  app.open({ "nearbolt.settings": { onboarded: false } }),
);

test("onboarding-disclaimer", async ({ app }) => {
  await app.captureScreen("An awareness tool");
});

test("onboarding-location", async ({ app }) => {
  await app.pressButton("Continue");
  await app.captureScreen("Allow location");
});

test("onboarding-notifications", async ({ app }) => {
  await app.pressButton("Continue");
  await app.pressButton("Not now");
  await app.captureScreen("Allow notifications");
});
