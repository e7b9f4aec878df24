import { screen } from "@testing-library/react-native";

import releaseAds from "~/services/ads";
import releaseBilling from "~/services/billing";
import { advanceTime, relaunchApp } from "~test/appDriver";
import { buildStrike, TAMPA } from "~test/builders";
import { getCard, getStrikeSymbols, launchMap, panMap } from "~test/mapDriver";

import {
  countStrikeRequests,
  exhaustRefreshes,
  getRefreshesLeft,
  POLL_INTERVAL,
  stayInBackground,
} from "./tierDriver";

const ORLANDO = { lat: 28.54, lon: -81.38 };
const queryPrompt = () => screen.queryByText("Live map paused");

describe("metering", () => {
  it("gives a free user 20 timed polls", async () => {
    const api = await launchMap();
    api.requests = [];

    await advanceTime({ minutes: 12 });

    expect(countStrikeRequests(api)).toBe(20);
    expect(queryPrompt()).toBeOnTheScreen();
  });

  it.each([
    { cause: "offline", change: { isOffline: true } },
    { cause: "the feed is delayed", change: { feed: { status: "delayed" } } },
  ])("spends no refresh while $cause", async ({ change }) => {
    const api = await launchMap();
    Object.assign(api, change);

    await advanceTime({ minutes: 2 });

    expect(getRefreshesLeft()).toBe(20);
  });

  it("spends no refresh on a pan", async () => {
    const api = await launchMap();
    api.requests = [];

    await panMap(ORLANDO);

    expect(countStrikeRequests(api)).toBe(1);
    expect(getRefreshesLeft()).toBe(20);
  });

  it.each([
    { user: "a Pro user", options: { tier: "pro" } },
    {
      user: "the release services",
      options: { services: { ads: releaseAds, billing: releaseBilling } },
    },
  ])("never pauses for $user", async ({ options }) => {
    const api = await launchMap(options);
    api.requests = [];

    await advanceTime({ minutes: 12 });

    expect(countStrikeRequests(api)).toBe(24);
  });
});

describe("at 0 refreshes", () => {
  it("turns the strikes gray", async () => {
    await launchMap({ api: { strikes: [buildStrike()] } });

    await exhaustRefreshes();

    expect(getStrikeSymbols()).toEqual(["dot-stale"]);
  });

  it("fetches no strikes on a pan", async () => {
    const api = await launchMap();
    await exhaustRefreshes();
    api.requests = [];

    await panMap(ORLANDO);

    expect(countStrikeRequests(api)).toBe(0);
  });

  it("keeps the card live", async () => {
    const api = await launchMap();
    await exhaustRefreshes();

    api.strikes.push(buildStrike());
    await advanceTime(POLL_INTERVAL);

    expect(getCard().getByText("Lightning within 10 mi")).toBeOnTheScreen();
  });

  it("stays paused after 29 minutes in the background", async () => {
    await launchMap();
    await exhaustRefreshes();

    await stayInBackground({ minutes: 29 });

    expect(queryPrompt()).toBeOnTheScreen();
  });

  it("resumes after 30 minutes in the background", async () => {
    await launchMap();
    await exhaustRefreshes();

    await stayInBackground({ minutes: 30 });

    expect(screen.getByText("Live · 0")).toBeOnTheScreen();
    expect(getRefreshesLeft()).toBe(20);
  });

  it("has 20 refreshes at the next launch", async () => {
    await launchMap();
    await exhaustRefreshes();

    await relaunchApp();

    expect(getRefreshesLeft()).toBe(20);
  });
});

describe("a viewport wider than 1,000 km", () => {
  async function zoomOut(options) {
    const api = await launchMap(options);
    api.requests = [];
    await panMap(TAMPA, 1100);
    await advanceTime({ minutes: 1 });
    return api;
  }

  it("gives a free user one snapshot and the Zoom in notice", async () => {
    const api = await zoomOut();

    expect(countStrikeRequests(api)).toBe(1);
    expect(screen.getByText(/^Zoom in/)).toBeOnTheScreen();
  });

  it("spends no refresh", async () => {
    await zoomOut();

    expect(getRefreshesLeft()).toBe(20);
  });

  it("is live again at 900 km", async () => {
    const api = await zoomOut();
    await panMap(TAMPA, 900);
    api.requests = [];

    await advanceTime(POLL_INTERVAL);

    expect(countStrikeRequests(api)).toBe(1);
    expect(screen.queryByText(/^Zoom in/)).toBeNull();
  });

  it("stays live for a Pro user", async () => {
    const api = await zoomOut({ tier: "pro" });

    expect(countStrikeRequests(api)).toBe(3);
    expect(screen.queryByText(/^Zoom in/)).toBeNull();
  });
});
