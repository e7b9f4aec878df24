import { screen, within } from "@testing-library/react-native";

import { updateFilters } from "~/stores/filters";
import {
  advanceTime,
  applyChange,
  pressButton,
  pressControl,
} from "~test/appDriver";
import { buildStrike, TAMPA } from "~test/builders";
import {
  expectCameraAt,
  getStrikeSymbols,
  launchMap,
  panMap,
  touchMap,
} from "~test/mapDriver";

const getSheet = () => screen.getByTestId("sheet");

async function findStrongestStrike() {
  await pressButton("Find");
  await pressButton(/Strongest in view/);
}

describe("Find", () => {
  it("acceptance check 12: pans to the strongest filtered strike in view and opens it", async () => {
    const expectedStrike = buildStrike({ peakCurrentKA: 120, bearingDeg: 180 });
    const strikes = [
      buildStrike({ peakCurrentKA: 40 }),
      expectedStrike,
      buildStrike({ peakCurrentKA: 200, type: "cloud" }),
      buildStrike({ peakCurrentKA: 250, bearingDeg: 90, distanceKm: 50 }),
    ];
    await launchMap({ api: { strikes } });
    await applyChange(() => updateFilters({ typeMode: "ground" }));

    await findStrongestStrike();

    expectCameraAt(expectedStrike);
    expect(within(getSheet()).getByText("120 kA")).toBeOnTheScreen();
  });

  it.each([
    ["normal", 400],
    ["dot", 1000],
  ])(
    "opens the oldest and strongest of 50,000 strikes, with %s markers capped at %d",
    async (style, maxMarkerCount) => {
      const strongestStrike = buildStrike({ peakCurrentKA: 140, ageMin: 59 });
      const otherStrikes = Array.from({ length: 49_999 }, (_, index) =>
        buildStrike({
          id: `s${index}`,
          distanceKm: 1 + index / 1250,
          bearingDeg: (index * 137.5) % 360,
        }),
      );
      updateFilters({ style });
      await launchMap({ api: { strikes: [strongestStrike, ...otherStrikes] } });

      await findStrongestStrike();

      expect(getStrikeSymbols().length).toBeLessThanOrEqual(maxMarkerCount);
      expect(within(getSheet()).getByText("140 kA")).toBeOnTheScreen();
    },
  );

  it("says when nothing is in view", async () => {
    await launchMap();

    await pressButton("Find");

    expect(screen.getByText(/Nothing in view/)).toBeOnTheScreen();
  });
});

describe("Strike detail", () => {
  const STRIKE = buildStrike({
    distanceKm: 10.94,
    bearingDeg: 48,
    ageMin: 0.8,
    peakCurrentKA: 162,
  });

  it.each([
    "Negative ground strike",
    "48 s ago · 3:41:12 PM",
    "6.8 mi",
    "48° NE",
    "162 kA",
    "Harney Road, Tampa",
  ])('shows "%s" for a tapped strike', async (expectedText) => {
    await launchMap({ api: { strikes: [STRIKE] } });

    await touchMap("press", STRIKE);

    expect(within(getSheet()).getByText(expectedText)).toBeOnTheScreen();
  });

  it("omits distance and bearing without a reference point", async () => {
    await launchMap({
      api: { strikes: [STRIKE] },
      location: { position: null },
    });
    await panMap(TAMPA);

    await touchMap("press", STRIKE);

    expect(getSheet()).not.toHaveTextContent(/Distance|Bearing/);
  });

  it("closes on a tap away from any symbol", async () => {
    await launchMap({ api: { strikes: [STRIKE] } });
    await touchMap("press", STRIKE);

    await touchMap("press", buildStrike({ distanceKm: 30, bearingDeg: 200 }));

    expect(screen.queryByTestId("sheet")).toBeNull();
  });
});

describe("Layers", () => {
  const getTileUrl = () => screen.getByTestId("map-tiles").props.urlTemplate;

  async function turnRadarOn() {
    await launchMap();
    await pressButton("Layers");
    await pressControl("switch", "Weather radar");
  }

  it("draws radar tiles from the server", async () => {
    await turnRadarOn();

    expect(getTileUrl()).toMatch(
      "http://api.test/radar/{z}/{x}/{y}.png?frame=",
    );
  });

  it("loads a new radar frame after 5 minutes", async () => {
    await turnRadarOn();
    const firstUrl = getTileUrl();

    await advanceTime({ minutes: 5 });

    expect(getTileUrl()).not.toBe(firstUrl);
  });

  it("says when the server has no radar source", async () => {
    await launchMap({
      api: { dataSources: { radar: { isAvailable: false } } },
    });

    await pressButton("Layers");

    expect(screen.getByText(/Radar isn't available/)).toBeOnTheScreen();
  });

  it("credits the lightning source", async () => {
    await launchMap();

    await pressButton("Layers");

    expect(screen.getByText("Lightning: Storm Network")).toBeOnTheScreen();
  });
});

it("explains the white edge in the Key", async () => {
  await launchMap();

  await pressButton("Key");

  expect(screen.getByText("Negative ground, 150 kA or more")).toBeOnTheScreen();
});
