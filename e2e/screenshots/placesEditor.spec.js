import { test } from "../support/fixtures";
import { LONGEST_NAME, MARINA } from "../support/places";

const KEYBOARD_HEIGHT_FRACTION = 0.45;

async function openNewPlace(app) {
  await app.open();
  await app.openTab("Places");
  await app.pressButton("Add a place");
}

async function searchAddress(app, text) {
  await openNewPlace(app);
  await app.page.getByRole("searchbox").fill(text);
}

async function editPlace(app, name) {
  await app.open({ "nearbolt.places": { savedPlaces: [MARINA] } });
  await app.openTab("Places");
  await app.page.getByRole("button", { name: `Edit ${name}` }).click();
}

test("editor-new", async ({ app }) => {
  await openNewPlace(app);
  await app.captureScreen("drop a pin");
});

test("editor-result-selected", async ({ app, page }) => {
  await searchAddress(app, "st petersburg fl");
  await page.getByRole("button", { name: "St. Petersburg, Florida" }).click();
  await app.captureScreen("move the pin");
});

test("editor-edit", async ({ app }) => {
  await editPlace(app, "Marina");
  await app.captureScreen("Edit place");
});

test("editor-my-location", async ({ app }) => {
  await editPlace(app, "My Location");
  await app.captureScreen("Alert radius");
});

test("editor-searching", async ({ app }) => {
  await app.stallApi("/geocode");
  await searchAddress(app, "spring");
  await app.captureScreen("Searching");
});

test("editor-results", async ({ app }) => {
  await searchAddress(app, "spring");
  await app.captureScreen(/\d results/);
});

test("editor-no-results", async ({ app }) => {
  await searchAddress(app, "zzzqqq");
  await app.captureScreen("No matches");
});

test("editor-search-offline", async ({ app }) => {
  await app.failApi("/geocode");
  await searchAddress(app, "tampa");
  await app.captureScreen("Search isn't available");
});

test("editor-outside-coverage", async ({ app, page }) => {
  await searchAddress(app, "tromso");
  await page.getByRole("button", { name: "Tromsø" }).first().click();
  await app.captureScreen("Strikes in this circle");
});

test("editor-invalid-name", async ({ app, page }) => {
  await editPlace(app, "Marina");
  await page.getByRole("textbox", { name: "Name" }).fill(`${LONGEST_NAME} 2`);
  await app.captureScreen("Use 40 characters or fewer");
});

test("editor-keyboard-open", async ({ app, page }) => {
  const { width, height } = page.viewportSize();
  await editPlace(app, "Marina");
  await page.getByRole("textbox", { name: "Name" }).focus();
  await page.setViewportSize({
    width,
    height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)),
  });
  await app.captureScreen("Save changes");
});

test("editor-discard-confirmation", async ({ app, page }) => {
  await editPlace(app, "Marina");
  await page.getByRole("radio", { name: "km" }).click();
  await app.pressButton("Close");
  await app.captureScreen("Discard your changes?");
});
