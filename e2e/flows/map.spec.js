import { expect, test } from "../support/fixtures";

const LIVE_COUNT = /Live · \d\d/;

test("a fresh install reaches a live storm", async ({ app, page }) => {
  await page.goto("/");

  await app.pressButton("Continue");
  await app.pressButton("Allow location");
  await app.pressButton("Allow notifications");

  await expect(page.getByText(LIVE_COUNT)).toBeVisible();
  await expect(app.card).toContainText(/\d+:\d\d to clear/);
});

test("an offline relaunch shows the last strikes in grey", async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByText(LIVE_COUNT).waitFor();
  await app.failApi();

  await page.reload();

  await expect(page.getByText(/Offline\. Last updated/)).toBeVisible();
  await expect(page.getByTestId(/^marker-.*-stale$/).first()).toBeVisible();
  await expect(page.getByTestId(/^marker-.*-age\d+$/)).toHaveCount(0);
});

test("a request that hangs for 10 s counts as offline", async ({ app }) => {
  await app.stallApi();

  await app.open();

  await expect(app.card).toContainText("No current data");
});

test("the radar switch loads tiles from the server", async ({ app, page }) => {
  await app.open();
  await app.pressButton("Layers");
  const tileResponse = page.waitForResponse(/\/radar\/\d+\/\d+\/\d+\.png/);

  await page.getByRole("switch", { name: "Weather radar" }).click();

  expect((await tileResponse).headers()["content-type"]).toBe("image/png");
});
