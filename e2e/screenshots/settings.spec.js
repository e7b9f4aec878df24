import { test } from "../support/fixtures";

async function openSettings(app, storage) {
  await app.open(storage);
  await app.openTab("Settings");
}

async function confirmDeletion(app) {
  await openSettings(app);
  await app.pressButton("Delete my data");
  await app.pressButton("Delete everything");
}

test("settings-free", async ({ app }) => {
  await openSettings(app);
  await app.captureScreen("Active for 1 place");
});

test("settings-pro-notifications-blocked", async ({ app }) => {
  await openSettings(app, {
    "nearbolt-dev.billing": { tier: "pro" },
    "nearbolt-dev.push": { permission: "blocked" },
  });
  await app.captureScreen("After 30 quiet minutes");
});

test("settings-disclaimer", async ({ app, page }) => {
  await openSettings(app);
  await page.getByText("Always follow official").scrollIntoViewIfNeeded();
  await app.captureScreen("Your plan");
});

test("settings-theme", async ({ app, page }) => {
  await openSettings(app);
  await page.getByRole("button", { name: "Theme" }).click();
  await app.captureScreen("Dark");
});

test("settings-about", async ({ app, page }) => {
  await openSettings(app);
  await page.getByRole("button", { name: "About Nearbolt" }).click();
  await app.captureScreen(/Version \d/);
});

test("settings-deletion-confirm", async ({ app }) => {
  await openSettings(app);
  await app.pressButton("Delete my data");
  await app.captureScreen("Delete your data?");
});

test("settings-deletion-pending", async ({ app }) => {
  await app.stallApi("/devices/[^/]+");
  await confirmDeletion(app);
  await app.captureScreen("Deleting");
});

test("settings-deletion-failed", async ({ app }) => {
  await app.failApi("/devices/[^/]+");
  await confirmDeletion(app);
  await app.captureScreen("your data wasn't deleted");
});
