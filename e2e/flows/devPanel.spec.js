import { expect, test } from "../support/fixtures";
import { MARINA, PARIS } from "../support/places";

// Inside the simulated feed's coverage, and far from every other test's places.
const BISMARCK = { lat: 46.81, lon: -100.78 };
const SPOKANE = { lat: 47.66, lon: -117.43 };
const CABIN = { ...MARINA, ...BISMARCK, name: "Cabin" };
const LIVE_COUNT = /Live · \d/;

const getPhone = (page) => page.getByTestId("phone");
const getPanel = (page) =>
  page.getByRole("complementary", { name: "Dev panel" });

function pressControl(page, role, name) {
  return getPanel(page).getByRole(role, { name }).click();
}

function selectOption(container, groupName, name) {
  return container
    .getByRole("radiogroup", { name: groupName, exact: true })
    .getByRole("radio", { name })
    .click();
}

/** Opens the app on My Location, and injects a strike near a saved place. */
async function injectStrikeNearCabin({ app, page }) {
  const pendingRegistration = page.waitForResponse(
    (response) => response.request().postData()?.includes('"pushToken":"fake-'),
    { timeout: 0 },
  );
  await app.open({
    "nearbolt.places": { savedPlaces: [CABIN] },
    "nearbolt-dev.location": { position: PARIS },
    "nearbolt-dev.push": { isDeliveryOn: true },
  });
  await pendingRegistration;
  await selectOption(getPanel(page), "Place", "Cabin");
  await pressControl(page, "button", "Inject a strike");
}

test.describe("at phone width", () => {
  test("shows only the app", async ({ app, page }) => {
    await app.open();

    await expect(app.card).toBeVisible();
    await expect(getPanel(page)).toBeHidden();
    await expect(page.getByTestId("system-bars")).toBeHidden();
  });

  test("keeps the app below the status bar with hasInsets", async ({
    app,
    page,
  }) => {
    await app.open({ "nearbolt-dev.frame": { hasInsets: true } });

    await expect(page.getByTestId("system-bars")).toBeVisible();
    expect((await app.card.boundingBox()).y).toBeGreaterThanOrEqual(47);
  });

  test("grants a permission through Open settings", async ({ app, page }) => {
    await app.open({ "nearbolt-dev.push": { permission: "blocked" } });
    await app.pressButton("Open settings");

    await selectOption(page.getByRole("dialog"), "Notifications", "Granted");
    await app.pressButton("Close");

    await expect(page.getByText("Notifications are off")).toBeHidden();
  });
});

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1366, height: 900 } });

  test("opens the place of a tapped notification", async ({ app, page }) => {
    await injectStrikeNearCabin({ app, page });

    await page.getByTestId("notification").click();

    await expect(app.card).toContainText(/Cabin.*2\.0/);
  });

  test("opens the place of a push in the list", async ({ app, page }) => {
    await injectStrikeNearCabin({ app, page });
    await app.pressButton("Dismiss notification");

    await pressControl(page, "button", /Lightning.*Cabin/);

    await expect(app.card).toContainText("Cabin");
  });

  test("shows the text that the app shares", async ({ app, page }) => {
    await injectStrikeNearCabin({ app, page });
    await app.pressButton("Dismiss notification");
    await app.openTab("Settings");
    await app.pressButton(/^Alert log/);

    await app.pressButton("Share log");

    await expect(
      page.getByRole("dialog", { name: "Share sheet" }),
    ).toContainText("Cabin");
  });

  test("starts a storm over My Location", async ({ app, page }) => {
    await app.open({ "nearbolt-dev.location": { position: SPOKANE } });

    await pressControl(page, "button", "Start a storm");

    await expect(app.card).toContainText("Lightning within 10 mi");
  });

  test("moves the position to the latest strikes", async ({ app, page }) => {
    await app.open({ "nearbolt-dev.location": { position: PARIS } });
    await expect(app.card).toContainText("Outside coverage");

    await pressControl(page, "button", "Move to the latest strikes");

    await expect(app.card).toContainText("Lightning within 10 mi");
    await expect(page.getByText(/Live · [1-9]/)).toBeVisible();
  });

  test("fails the app's requests while offline", async ({ app, page }) => {
    await app.open();
    await expect(page.getByText(LIVE_COUNT)).toBeVisible();

    await pressControl(page, "switch", "Offline");

    await expect(page.getByText("Offline. Last updated")).toBeVisible();
  });

  // Intercepted, because a real interruption would delay every other test's feed.
  test("asks the dev server to interrupt the feed", async ({ app, page }) => {
    await app.failApi("/dev/feed");
    await app.open();
    const pendingRequest = page.waitForRequest(
      (request) =>
        request.url().endsWith("/dev/feed") && request.method() === "PUT",
    );

    await pressControl(page, "switch", "Interrupt the feed");

    expect((await pendingRequest).postDataJSON()).toEqual({
      isInterrupted: true,
    });
  });

  test("shows the ad prompt at no refreshes left", async ({ app, page }) => {
    await app.open();
    await expect(page.getByText(LIVE_COUNT)).toBeVisible();

    await getPanel(page)
      .getByRole("slider", { name: "Refreshes left" })
      .click({ position: { x: 1, y: 24 } });

    await expect(
      getPhone(page).getByRole("button", { name: /^Watch ad/ }),
    ).toBeVisible();
  });

  test("applies a change of tier at once", async ({ app, page }) => {
    await app.open({ "nearbolt-dev.ads": { hasBanner: true } });
    await expect(getPhone(page).getByText("Banner ad")).toBeVisible();

    await selectOption(getPanel(page), "Tier", "Pro");

    await expect(getPhone(page).getByText("Banner ad")).toBeHidden();
  });

  test("resets the app and the fakes", async ({ app, page }) => {
    await page.goto("/");
    await selectOption(getPanel(page), "Tier", "Pro");
    await app.pressButton("Continue");

    await pressControl(page, "button", "Reset the app and the fakes");

    await expect(
      page.getByText("Know how close the lightning is."),
    ).toBeVisible();
    await expect(page.getByRole("radio", { name: "Free" })).toBeChecked();
  });
});
