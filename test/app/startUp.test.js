import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import GoogleMap from "~/services/map/GoogleMap";
import { launchApp, openTab, pressButton, relaunchApp } from "~test/appDriver";
import { buildPlace, buildStrike } from "~test/builders";
import { getStrikeSymbols, launchMap } from "~test/mapDriver";

import fakes from "../../dev/fakes";

const stallRequest = () => new Promise(() => {});

it("draws cached strikes while the network, billing and the push token hang", async () => {
  const api = await launchMap({
    api: { strikes: [buildStrike()] },
    services: {
      billing: { ...fakes.billing, getEntitlement: stallRequest },
      push: { ...fakes.push, register: stallRequest },
    },
  });
  api.routes = new Proxy({}, { get: () => stallRequest });

  await relaunchApp();

  expect(getStrikeSymbols()).toEqual(["dot-stale"]);
});

it("starts when the strike cache is unreadable", async () => {
  await AsyncStorage.setItem("nearbolt.strikes", "{truncated");

  await launchMap();

  expect(screen.getByText("Live · 0")).toBeOnTheScreen();
});

describe("when the stored places cannot be read", () => {
  async function relaunchWithReadError() {
    const api = await launchMap({ savedPlaces: [buildPlace()] });
    const readItem = AsyncStorage.getItem.getMockImplementation();
    AsyncStorage.getItem.mockRejectedValue(new Error("disk I/O error"));
    api.requests = [];
    await relaunchApp();
    AsyncStorage.getItem.mockImplementation(readItem);
    return api;
  }

  it("uploads nothing over the server's copy", async () => {
    const api = await relaunchWithReadError();

    expect(api.requests).toEqual([]);
  });

  it("opens them on Retry", async () => {
    await relaunchWithReadError();

    await pressButton("Retry");
    await openTab("Places");

    expect(screen.getByText("Marina")).toBeOnTheScreen();
  });
});

it("restarts from the crash screen", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  const Map = jest.fn(() => {
    throw new Error("render failed");
  });
  await launchApp({ services: { Map } });
  logError.mockRestore();
  Map.mockImplementation(GoogleMap);

  await pressButton("Restart");

  expect(screen.getByTestId("map")).toBeOnTheScreen();
});
