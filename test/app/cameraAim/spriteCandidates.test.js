import { screen, within } from "@testing-library/react-native";

import { useFiltersStore } from "~/stores/filters";
import { advanceTime, pressButton, setAppState } from "~test/appDriver";
import { buildPlace } from "~test/builders";
import { expectCameraAt, launchMap, panMap } from "~test/mapDriver";

import { buildSpriteStrike } from "./aimDriver";

const FIJI = { lat: -18.1, lon: 178.4 };
const STRIKE = buildSpriteStrike();

const getSheet = () => within(screen.getByTestId("sheet"));

function getListedCurrents() {
  return getSheet()
    .queryAllByText(/^\d+ kA$/)
    .map(({ props }) => props.children);
}

function buildDataSources(coverageBbox) {
  return {
    feed: { attribution: null, coverageBbox },
    radar: { isAvailable: false, attribution: null },
    gazetteer: { attributions: [] },
  };
}

async function openCandidates() {
  await pressButton("Find");
  await pressButton(/Sprite candidates/);
}

async function launchCandidates(options) {
  const api = await launchMap(options);
  await openCandidates();
  return api;
}

it("lists the positive ground strikes in range, strongest first", async () => {
  const strikes = [
    buildSpriteStrike({ peakCurrentKA: 90 }),
    buildSpriteStrike({ peakCurrentKA: 497 }),
    buildSpriteStrike({ peakCurrentKA: 300, polarity: "neg" }),
    buildSpriteStrike({ peakCurrentKA: 200, distanceKm: 100 }),
  ];

  await launchCandidates({ api: { strikes } });

  expect(getListedCurrents()).toEqual(["497 kA", "90 kA"]);
});

it("ignores the viewport and the filters", async () => {
  useFiltersStore.setState({ polarity: "neg", windowMin: 15 });
  await launchMap({ api: { strikes: [buildSpriteStrike({ ageMin: 40 })] } });
  await panMap(FIJI);

  await openCandidates();

  expect(getListedCurrents()).toEqual(["186 kA"]);
});

it("finds a candidate across the antimeridian", async () => {
  await launchCandidates({
    api: { strikes: [buildSpriteStrike({ origin: FIJI, bearingDeg: 90 })] },
    location: { position: FIJI },
  });

  expect(getSheet().getByText("155 mi E · 1 min ago")).toBeOnTheScreen();
});

it("pans to a candidate and opens its detail", async () => {
  await launchCandidates({ api: { strikes: [STRIKE] } });

  await pressButton("186 kA, 155 miles west-northwest, at 3:41 PM, tilt 18°");

  expectCameraAt(STRIKE);
  expect(
    screen.getByRole("heading", { name: "Positive ground strike" }),
  ).toBeOnTheScreen();
});

it("finds a new strike on Refresh", async () => {
  const api = await launchCandidates();
  api.strikes.push(STRIKE);

  await pressButton("Refresh");

  expect(getListedCurrents()).toEqual(["186 kA"]);
});

it("searches again on returning to the foreground", async () => {
  const api = await launchCandidates();
  await setAppState("background");
  api.strikes.push(STRIKE);
  await advanceTime({ minutes: 1 });

  await setAppState("active");

  expect(getListedCurrents()).toEqual(["186 kA"]);
});

it("shows that it is searching until the response arrives", async () => {
  const routes = { "GET /strikes": () => new Promise(() => {}) };

  await launchCandidates({ api: { routes } });

  expect(getSheet().getByText("Searching distant storms…")).toBeOnTheScreen();
});

it("names the period that had no candidate", async () => {
  await launchCandidates();

  expect(
    getSheet().getByText(/^No positive ground .* from 2:42 PM to 3:42 PM/),
  ).toBeOnTheScreen();
});

it.each([
  ["Can't search right now", { isOffline: true }],
  ["Lightning data is delayed", { feed: { status: "delayed" } }],
  ["Outside coverage", { dataSources: buildDataSources([0, 50, 40, 72]) }],
  ["Partial coverage", { dataSources: buildDataSources([-130, 27, -60, 55]) }],
])(
  "shows %j instead of reporting no candidates",
  async (expectedTitle, api) => {
    await launchCandidates({ api });

    expect(getSheet().getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText("No sprite candidates")).toBeNull();
  },
);

it("keeps the list, marked offline, when a refresh fails", async () => {
  const api = await launchCandidates({ api: { strikes: [STRIKE] } });
  api.isOffline = true;

  await pressButton("Refresh");

  expect(getListedCurrents()).toEqual(["186 kA"]);
  expect(getSheet().getByRole("alert", { name: /^Offline/ })).toBeOnTheScreen();
});

it("asks for location rather than searching around a saved place", async () => {
  await launchCandidates({
    location: { permission: "undetermined" },
    savedPlaces: [buildPlace()],
  });

  expect(
    getSheet().getByRole("button", { name: "Use location" }),
  ).toBeOnTheScreen();
});
