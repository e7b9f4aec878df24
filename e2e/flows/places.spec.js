import { randomUUID } from "node:crypto";

import AppPage from "../support/AppPage";
import { expect, test } from "../support/fixtures";
import { DENVER, MARINA } from "../support/places";

const KM_PER_DEGREE = 111.195;
const STRIKE_DISTANCE_KM = 8;
const CENTER_TOLERANCE_PX = 3;

/** Returns a position in western Canada that no earlier run has struck. */
async function findQuietPosition(devServer) {
  const position = {
    lat: Number((50 + Math.random() * 4).toFixed(3)),
    lon: Number((-120 + Math.random() * 20).toFixed(3)),
  };
  const response = await devServer.get("/proximity", {
    params: { ...position, radiusKm: 30 },
  });
  const { lastStrikeAt } = await response.json();
  return lastStrikeAt === null ? position : findQuietPosition(devServer);
}

function injectStrikeNorthOf(devServer, { lat, lon }) {
  const strike = { lat: lat + STRIKE_DISTANCE_KM / KM_PER_DEGREE, lon };
  return devServer.post("/dev/strikes", { data: { strikes: [strike] } });
}

async function fetchPushes(devServer, token) {
  const response = await devServer.get("/dev/pushes", { params: { token } });
  return (await response.json()).pushes;
}

/** Opens Places far from the simulated storms, and returns the push token. */
async function openPlaces(app, { savedPlaces = [], tokenPrefix = "e2e" } = {}) {
  const token = `${tokenPrefix}-${randomUUID()}`;
  await app.open({
    "nearbolt.places": { savedPlaces },
    "nearbolt-dev.location": { position: DENVER },
    "nearbolt-dev.push": { token, isDeliveryOn: false },
  });
  await app.openTab("Places");
  await waitUntilActive(app.page, "My Location");
  return token;
}

function getPlaceRow(page, name) {
  return page.getByTestId("place-row").filter({ hasText: name });
}

/** A row shows its quiet status only once the server has accepted the place. */
function waitUntilActive(page, name) {
  return expect(getPlaceRow(page, name)).toContainText("No strikes detected");
}

async function openSettingsRow(app, name) {
  await app.openTab("Settings");
  await app.page.getByRole("button", { name }).click();
}

function storeNotificationTap(placeId) {
  const stored = JSON.parse(localStorage.getItem("nearbolt-dev.push"));
  stored.state.pendingTap = { placeId };
  localStorage.setItem("nearbolt-dev.push", JSON.stringify(stored));
}

async function getPinOffsetPx(page) {
  const { x, width } = await page.getByTestId(/^marker-pin/).boundingBox();
  return Math.abs(x + width / 2 - page.viewportSize().width / 2);
}

function readMapRegion(page) {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem("nearbolt.map")).state.lastRegion,
  );
}

test("a searched and saved place gets a push, a countdown and a log entry", async ({
  app,
  page,
  devServer,
}) => {
  const name = "Åsa's 農場 🌩";
  const expectedTitle = `Lightning 5.0 mi N of ${name}`;
  const position = await findQuietPosition(devServer);
  const token = await openPlaces(app);

  await app.pressButton("Add a place");
  await page.getByRole("searchbox").fill(`${position.lat}, ${position.lon}`);
  await page.getByRole("button", { name: String(position.lat) }).click();
  await page.getByRole("textbox", { name: "Name" }).fill(` ${name} `);
  await app.pressButton("Save place");
  await waitUntilActive(page, name);
  await injectStrikeNorthOf(devServer, position);

  await expect
    .poll(() => fetchPushes(devServer, token))
    .toMatchObject([{ title: expectedTitle }]);
  await page.reload();
  await app.openTab("Places");
  await expect(getPlaceRow(page, name)).toContainText(/29:\d\d to clear/);
  await openSettingsRow(app, "Alert log");
  await expect(page.getByText(expectedTitle)).toBeVisible();
});

test("acceptance check 4: one push arrives with the app closed, and its tap centres the Map on the place", async ({
  app,
  context,
  page,
  devServer,
}) => {
  const position = await findQuietPosition(devServer);
  const place = { ...MARINA, ...position, radiusValue: 10, unit: "km" };
  const firstLaunch = new AppPage(await context.newPage(), test.info());
  const token = await openPlaces(firstLaunch, { savedPlaces: [place] });
  await firstLaunch.page.close();

  await injectStrikeNorthOf(devServer, position);
  await expect.poll(() => fetchPushes(devServer, token)).toHaveLength(1);
  const [push] = await fetchPushes(devServer, token);
  await page.addInitScript(storeNotificationTap, push.placeId);
  await page.goto("/");

  await expect(app.card).toContainText(/Marina.*8\.0 km N/);
  await expect
    .poll(() => readMapRegion(page))
    .toMatchObject({
      lat: expect.closeTo(position.lat, 1),
      lon: expect.closeTo(position.lon, 1),
    });
  expect(await getPinOffsetPx(page)).toBeLessThan(CENTER_TOLERANCE_PX);
  expect(await fetchPushes(devServer, token)).toHaveLength(1);
});

test("a token that the gateway rejects fails Check my alerts", async ({
  app,
  page,
}) => {
  await openPlaces(app, { tokenPrefix: "rejected" });
  await openSettingsRow(app, "Check my alerts");

  await app.pressButton("Send a test alert");

  await expect(page.getByLabel("Delivery: Problem")).toBeVisible();
});

test("Delete my data erases the device from the server", async ({
  app,
  page,
  devServer,
}) => {
  await openPlaces(app);
  await openSettingsRow(app, "Delete my data");
  const pendingDeletion = page.waitForRequest(
    (request) => request.method() === "DELETE",
  );

  await app.pressButton("Delete everything");

  await expect(page.getByRole("button", { name: "Continue" })).toBeVisible();
  const deletion = await pendingDeletion;
  const response = await devServer.get(deletion.url(), {
    headers: { authorization: deletion.headers().authorization },
    failOnStatusCode: false,
  });
  expect(response.status()).toBe(404);
});
