import { expect, test } from "../support/fixtures";

const PAST_STORM_BUTTON = { name: /^Replay (?!Today)/ };

test("replays a storm from History to its end", async ({ app, page }) => {
  await app.open({ "nearbolt-dev.billing": { tier: "pro" } });
  await app.openTab("History");

  await page.getByRole("button", PAST_STORM_BUTTON).first().click();
  await expect(page.getByText(/^[1-9]\d* of \d+ strikes$/)).toBeVisible();
  await app.pressButton("Speed 60×");
  await app.pressButton("Speed 180×");

  await expect(page.getByRole("button", { name: "Play again" })).toBeVisible();
  await expect(page.getByText(/^(\d+) of \1 strikes$/)).toBeVisible();
});

test("opens Upgrade for a free user's second replay", async ({ app, page }) => {
  await app.open();
  await app.openTab("History");
  await page.getByRole("button", PAST_STORM_BUTTON).first().click();
  await app.pressButton("Use free replay");
  await app.pressButton("Pause");
  await app.pressButton("Back");

  await page.getByRole("button", PAST_STORM_BUTTON).first().click();

  await expect(page.getByText("Your next free replay is on")).toBeVisible();
});
