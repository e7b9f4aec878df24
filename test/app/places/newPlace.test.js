import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  flushUpdates,
  openTab,
  pressButton,
  reportMapsReady,
} from "~test/appDriver";
import { buildStrike } from "~test/builders";
import { launchMap, touchMap } from "~test/mapDriver";
import {
  delayNextRequest,
  getPlaceRow,
  getRegisteredPlace,
  launchPlaces,
  setRadius,
  typeName,
} from "~test/placesDriver";

const PIN = { lat: 27.5, lon: -82.1 };
const OTHER_PIN = { lat: 27.6, lon: -82.2 };

async function openAtPin(options) {
  const api = await launchMap(options);
  await touchMap("longPress", PIN);
  await reportMapsReady();
  return api;
}

it("saves a long-pressed position under its street's name", async () => {
  const api = await openAtPin();

  await pressButton("Save place");

  expect(getRegisteredPlace(api, "Harney Road")).toMatchObject({
    ...PIN,
    kind: "saved",
    radiusValue: 10,
    unit: "mi",
    alertsOn: true,
  });
});

it("keeps a name typed before the street context arrives", async () => {
  const api = await launchMap();
  delayNextRequest(api, "GET /reverse", { seconds: 2 });
  await touchMap("longPress", PIN);

  await typeName("Farm");
  await advanceTime({ seconds: 2 });

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Farm");
});

it.each(["press", "longPress"])("moves the pin on a %s", async (eventName) => {
  const api = await openAtPin();

  await touchMap(eventName, OTHER_PIN);
  await pressButton("Save place");

  expect(getRegisteredPlace(api, "Harney Road")).toMatchObject(OTHER_PIN);
});

it("previews the radius as a circle", async () => {
  await openAtPin({ settings: { unit: "km" } });

  await setRadius(25);

  expect(screen.getByTestId("map-circle")).toHaveProp("radius", 25_000);
});

it("uploads the name trimmed and otherwise as typed", async () => {
  const api = await openAtPin();

  await typeName("  Åsa's <畑> & 🌩  ");
  await pressButton("Save place");

  expect(api.device.places.at(-1).name).toBe("Åsa's <畑> & 🌩");
});

it.each([
  ["   ", "Enter a name for this place."],
  ["a".repeat(41), "Use 40 characters or fewer."],
])('refuses the name "%s"', async (name, expectedMessage) => {
  const api = await openAtPin();

  await typeName(name);
  await pressButton("Save place");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(api.device.places).toHaveLength(1);
});

it("asks for a position when there is no pin", async () => {
  await launchPlaces();
  await pressButton("Add a place");

  await typeName("Farm");
  await pressButton("Save place");

  expect(screen.getByText(/Choose a spot first/)).toBeOnTheScreen();
});

it("saves once on a double tap", async () => {
  const api = await openAtPin({ tier: "pro" });
  const saveButton = screen.getByRole("button", { name: "Save place" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(api.device.places).toHaveLength(2);
});

it.each([
  [15, 0],
  [25, 1],
])(
  "with a radius of %i mi, 20 mi from the coverage edge, shows %i warnings",
  async (radiusValue, expectedCount) => {
    const dataSources = { feed: { coverageBbox: [-90, 27.21, -70, 40] } };
    await openAtPin({ api: { dataSources } });

    await setRadius(radiusValue);

    expect(screen.queryAllByText(/Outside coverage/)).toHaveLength(
      expectedCount,
    );
  },
);

it("closes without a question when only the suggested name is filled in", async () => {
  await openAtPin();

  await pressButton("Close");

  expect(screen.queryByText("New place")).toBeNull();
});

describe("a place saved in the middle of a storm", () => {
  beforeEach(async () => {
    const strikes = [buildStrike({ origin: PIN, ageMin: 28 })];
    await openAtPin({ api: { strikes } });
    await pressButton("Save place");
    await openTab("Places");
  });

  it("shows the countdown at once", () => {
    expect(getPlaceRow("Harney Road")).toHaveTextContent(/2:00 to clear/);
  });

  it("turns quiet 30 minutes after the last strike", async () => {
    await advanceTime({ minutes: 2.5 });

    expect(getPlaceRow("Harney Road")).toHaveTextContent(
      /No strikes detected within 10 mi since 3:14 PM/,
    );
  });
});
