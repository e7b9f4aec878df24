import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  pressButton,
  relaunchApp,
  setAppState,
} from "~test/appDriver";
import { buildStrike, DENVER, getIsoTime } from "~test/builders";
import {
  expectCameraAt,
  getCard,
  getStrikeSymbols,
  launchMap,
  panMap,
  settleViewport,
} from "~test/mapDriver";
import normalizeSpaces from "~test/normalizeSpaces";

import { useFakeLocationStore } from "../../../dev/fakes/location";
import { useFakeSystemStore } from "../../../dev/fakes/system";

function getBannerTexts() {
  return screen
    .queryAllByRole("alert")
    .map((banner) => normalizeSpaces(banner.props.children));
}

describe("stale data", () => {
  it("greys the strikes at the first failure", async () => {
    const api = await launchMap({ api: { strikes: [buildStrike()] } });
    api.isOffline = true;

    await advanceTime({ seconds: 30 });

    expect(getStrikeSymbols()).toEqual(["dot-stale"]);
    expect(getBannerTexts()).toEqual(["Offline. Last updated 3:42 PM"]);
  });

  it("treats a delayed feed like offline", async () => {
    const feed = { status: "delayed", coveredUntil: getIsoTime(-7) };

    await launchMap({ api: { strikes: [buildStrike({ ageMin: 8 })], feed } });

    expect(getStrikeSymbols()).toEqual(["dot-stale"]);
    expect(getBannerTexts()).toEqual([
      "Lightning data is delayed. Last updated 3:35 PM",
    ]);
  });

  it("restores the last region and strikes on an offline relaunch", async () => {
    const api = await launchMap({
      api: { strikes: [buildStrike({ origin: DENVER })] },
    });
    await panMap(DENVER);
    api.isOffline = true;

    await relaunchApp();
    await settleViewport();

    expectCameraAt(DENVER);
    expect(getStrikeSymbols()).toEqual(["dot-stale"]);
  });

  it("dates an update from an earlier day", async () => {
    const api = await launchMap();
    await setAppState("background");
    await advanceTime({ hours: 24 });
    api.isOffline = true;

    await setAppState("active");

    expect(getBannerTexts()).toEqual(["Offline. Last updated Jul 2, 3:42 PM"]);
  });
});

describe("clock", () => {
  it("acceptance check 10: warns when the phone is 5 minutes ahead", async () => {
    await launchMap({ api: { clockOffsetMs: -300_000 } });

    expect(getBannerTexts()).toEqual([
      "Your clock is 5 min ahead. Strike ages may be wrong.",
    ]);
  });

  it("accepts an error of 2 minutes", async () => {
    await launchMap({ api: { clockOffsetMs: 120_000 } });

    expect(getBannerTexts()).toEqual([]);
  });

  it("shows the true age on a phone that is 5 minutes slow", async () => {
    const strikes = [buildStrike({ ageMin: -3 })];

    await launchMap({ api: { clockOffsetMs: 300_000, strikes } });

    expect(getCard().getByText("2 min ago")).toBeOnTheScreen();
  });
});

describe("permissions", () => {
  it.each(["location", "push"])(
    "links to system settings when %s is blocked",
    async (name) => {
      await launchMap({ [name]: { permission: "blocked" } });

      await pressButton("Open settings");

      expect(useFakeSystemStore.getState().settingsOpenCount).toBe(1);
    },
  );

  it("uses a location permission granted in system settings", async () => {
    await launchMap({ location: { permission: "blocked" } });
    await setAppState("background");
    useFakeLocationStore.setState({ permission: "granted" });

    await setAppState("active");

    expect(getCard().getByText("Around My Location")).toBeOnTheScreen();
  });
});

it("shows only the two most important banners", async () => {
  await launchMap({
    api: { feed: { status: "delayed" }, clockOffsetMs: 600_000 },
    push: { permission: "blocked" },
  });

  expect(getBannerTexts()).toEqual([
    expect.stringContaining("delayed"),
    expect.stringContaining("clock"),
  ]);
});

it("keeps the Zoom in notice when both permissions are blocked", async () => {
  await launchMap({
    location: { permission: "blocked" },
    push: { permission: "blocked" },
  });

  expect(getBannerTexts()).toEqual([
    "Location and notifications are off.",
    expect.stringContaining("Zoom in"),
  ]);
});

it("marks the count of a view that crosses the edge of coverage", async () => {
  const feed = { attribution: null, coverageBbox: [-90, 20, -82.3, 35] };

  await launchMap({ api: { dataSources: { feed } } });

  expect(screen.getByText("Partial coverage · 0")).toBeOnTheScreen();
});

it("shows no live count over an area outside coverage", async () => {
  const feed = { attribution: null, coverageBbox: [-90, 20, -70, 35] };
  await launchMap({ api: { dataSources: { feed } } });

  await panMap(DENVER);

  expect(screen.getByText("No coverage")).toBeOnTheScreen();
  expect(getBannerTexts()).toEqual([
    "This area is outside lightning coverage.",
  ]);
});
