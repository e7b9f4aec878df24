import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  applyChange,
  pressButton,
  setAppState,
} from "~test/appDriver";
import { buildStrike, DENVER, NOW_MS, TAMPA } from "~test/builders";
import {
  getStrikeSymbols,
  launchMap,
  panMap,
  reportNativeRegion,
} from "~test/mapDriver";

import { useFakeConnectivityStore } from "../../../dev/fakes/connectivity";
import { useFakePushStore } from "../../../dev/fakes/push";

const CHICAGO = { lat: 41.88, lon: -87.63 };

async function launchAndClearRequests() {
  const api = await launchMap();
  api.requests = [];
  return api;
}

function getPollSeconds(api) {
  return api
    .getRequests("GET /strikes")
    .map(({ timeMs }) => Math.floor((timeMs - NOW_MS) / 1000));
}

it("polls every 30 s with the cursor", async () => {
  const api = await launchAndClearRequests();

  await advanceTime({ seconds: 61 });

  expect(getPollSeconds(api)).toEqual([30, 60]);
  expect(api.getRequests("GET /strikes")[0].params.cursor).toBe("0");
});

it("draws a strike that arrives 4 minutes late on the next poll", async () => {
  const api = await launchMap({
    api: { strikes: [buildStrike({ ageMin: 0 })] },
  });
  api.strikes.push(
    buildStrike({ ageMin: 4, bearingDeg: 200, polarity: "pos" }),
  );

  await advanceTime({ seconds: 30 });

  expect(getStrikeSymbols()).toEqual(["dot-age0", "dot-plus-age0"]);
});

it("removes a strike once it is older than the window", async () => {
  await launchMap({ api: { strikes: [buildStrike({ ageMin: 59.7 })] } });

  await advanceTime({ seconds: 30 });

  expect(getStrikeSymbols()).toEqual([]);
});

it("retries after 30, 60 and 120 s", async () => {
  const api = await launchAndClearRequests();
  api.isOffline = true;

  await advanceTime({ minutes: 6 });

  expect(getPollSeconds(api)).toEqual([30, 60, 120, 240, 360]);
});

it("gives each request 10 s", async () => {
  const api = await launchMap();

  expect(api.getRequests("GET /strikes")[0].timeout).toBe(10_000);
});

it("sends no request in the background", async () => {
  const api = await launchAndClearRequests();

  await setAppState("background");
  await advanceTime({ minutes: 10 });

  expect(api.requests).toEqual([]);
});

it("polls at once on returning to the foreground", async () => {
  const api = await launchAndClearRequests();
  await setAppState("background");

  await setAppState("active");

  expect(getPollSeconds(api)).toEqual([0]);
});

it("polls at once when a push arrives", async () => {
  const api = await launchAndClearRequests();

  await applyChange(() => useFakePushStore.setState({ lastPush: { id: 1 } }));

  expect(getPollSeconds(api)).toEqual([0]);
});

it("shows the offline banner as soon as connectivity is lost", async () => {
  const api = await launchMap();
  api.isOffline = true;

  await applyChange(() =>
    useFakeConnectivityStore.setState({ isOnline: false }),
  );

  expect(screen.getByText("Offline. Last updated 3:42 PM")).toBeOnTheScreen();
});

it("recovers on Retry", async () => {
  const api = await launchMap({ api: { isOffline: true } });
  api.isOffline = false;

  await pressButton("Retry");

  expect(screen.getByText("Live · 0")).toBeOnTheScreen();
});

it("ignores a slow response for an earlier viewport", async () => {
  const api = await launchMap({
    api: { strikes: [buildStrike({ origin: CHICAGO })] },
  });
  const answerStrikes = api.routes["GET /strikes"];
  api.routes["GET /strikes"] = (request) =>
    new Promise((resolve) => setTimeout(resolve, 5000, answerStrikes(request)));
  await panMap(DENVER);
  api.routes["GET /strikes"] = answerStrikes;

  await panMap(CHICAGO);
  await advanceTime({ seconds: 5 });

  expect(getStrikeSymbols()).toEqual(["dot-age0"]);
});

it("shows no live count for an area that has not loaded", async () => {
  const api = await launchMap();
  api.routes["GET /strikes"] = () => new Promise(() => {});

  await panMap(DENVER);

  expect(screen.queryByText(/Live ·/)).toBeNull();
});

it("requests nothing for a pan inside the loaded area", async () => {
  const api = await launchAndClearRequests();

  await panMap({ ...TAMPA, lon: TAMPA.lon + 0.02 });

  expect(api.getRequests("GET /strikes")).toEqual([]);
});

it.each([
  ["Android", { longitude: 180, longitudeDelta: -358 }],
  ["iOS", { longitude: 181, longitudeDelta: 3 }],
])(
  "draws both sides of the antimeridian as %s reports it",
  async (platform, region) => {
    const strikes = [
      buildStrike({ lat: -16.8, lon: 179.7 }),
      buildStrike({ lat: -16.8, lon: -179.7 }),
      buildStrike({ lat: -16.8, lon: 0 }),
    ];
    await launchMap({ api: { strikes } });

    await reportNativeRegion({ latitude: -16.8, latitudeDelta: 2, ...region });

    expect(getStrikeSymbols()).toHaveLength(2);
  },
);
