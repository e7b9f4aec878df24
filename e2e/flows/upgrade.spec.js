import { expect, test } from "../support/fixtures";

const WATCH_AD = "Watch ad to continue live updates";
const NO_REFRESHES = { "nearbolt.usage": { sessionRefreshesLeft: 0 } };
const LIVE_COUNT = /Live · \d/;

function isProRegistration(response) {
  return (
    response.url().endsWith("/devices") &&
    response.request().postDataJSON()?.tier === "pro"
  );
}

test("acceptance check 11: the map resumes after an ad", async ({
  app,
  page,
}) => {
  await app.open(NO_REFRESHES);

  await app.pressButton(WATCH_AD);
  await app.pressButton("Finish ad");

  await expect(page.getByText(LIVE_COUNT)).toBeVisible();
});

test("the map stays paused after a dismissed ad", async ({ app, page }) => {
  await app.open(NO_REFRESHES);

  await app.pressButton(WATCH_AD);
  await app.pressButton("Dismiss ad");

  await expect(page.getByText("no updates were added")).toBeVisible();
});

test("a purchase resumes the map and reaches the server", async ({
  app,
  page,
}) => {
  await app.open(NO_REFRESHES);
  await app.pressButton("Go Pro, no ads");

  const [response] = await Promise.all([
    page.waitForResponse(isProRegistration),
    app.pressButton("Subscribe yearly"),
  ]);

  await expect(page.getByText(LIVE_COUNT)).toBeVisible();
  expect(await response.json()).toMatchObject({ tier: "pro" });
});
