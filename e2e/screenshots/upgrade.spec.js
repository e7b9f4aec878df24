import { test } from "../support/fixtures";
import { MARINA } from "../support/places";

const THREE_PLACES = ["1", "2", "3"].map((digit) => ({
  ...MARINA,
  id: MARINA.id.replace(/.$/, digit),
}));

async function openUpgrade(app, billing = {}) {
  await app.open({
    "nearbolt.places": { savedPlaces: THREE_PLACES },
    "nearbolt-dev.billing": billing,
  });
  await app.card.getByRole("button", { name: "My Location" }).click();
  await app.pressButton("Add a place");
}

test("upgrade-plans", async ({ app }) => {
  await openUpgrade(app);
  await app.captureScreen("Save 44%");
});

test("upgrade-loading", async ({ app }) => {
  await openUpgrade(app, { products: "pending" });
  await app.captureScreen("Loading prices");
});

test("upgrade-prices-failed", async ({ app }) => {
  await openUpgrade(app, { products: "failed" });
  await app.captureScreen("Couldn't load prices");
});

test("upgrade-purchasing", async ({ app }) => {
  await openUpgrade(app, { purchaseResult: "pending" });
  await app.pressButton("Subscribe yearly");
  await app.captureScreen("Waiting for the store");
});

test("upgrade-failed", async ({ app }) => {
  await openUpgrade(app, { purchaseResult: "failed" });
  await app.pressButton("Subscribe yearly");
  await app.captureScreen("didn't go through");
});

test("upgrade-nothing-to-restore", async ({ app }) => {
  await openUpgrade(app);
  await app.pressButton("Restore purchases");
  await app.captureScreen("no Pro subscription");
});

test("upgrade-already-pro", async ({ app }) => {
  await openUpgrade(app, { tier: "pro" });
  await app.captureScreen("You have Pro");
});

test("upgrade-not-on-sale", async ({ app }) => {
  await openUpgrade(app, { products: "none" });
  await app.captureScreen("isn't on sale");
});
