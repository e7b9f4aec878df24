import { screen } from "@testing-library/react-native";

import { advanceTime, applyChange, pressButton } from "~test/appDriver";
import { buildStrike } from "~test/builders";
import { getStrikeSymbols, launchMap } from "~test/mapDriver";

import {
  exhaustRefreshes,
  getRefreshesLeft,
  POLL_INTERVAL,
  setRefreshesLeft,
} from "./tierDriver";
import { useFakeAdsStore, useRewardedAdStore } from "../../../dev/fakes/ads";

const WATCH_AD = "Watch ad to continue live updates";
const getAd = () => useRewardedAdStore.getState().ad;
const finishAd = () => applyChange(() => getAd().resolve(true));

async function startAd(options) {
  await launchMap(options);
  await exhaustRefreshes();
  await pressButton(WATCH_AD);
}

it("acceptance check 11: prompts for an ad at 0 refreshes, and resumes updates after it", async () => {
  const api = await launchMap();
  await setRefreshesLeft(0);

  await advanceTime(POLL_INTERVAL);
  await pressButton(WATCH_AD);
  await finishAd();
  api.strikes.push(buildStrike());
  await advanceTime(POLL_INTERVAL);

  expect(screen.queryByRole("button", { name: WATCH_AD })).toBeNull();
  expect(getStrikeSymbols()).toEqual(["dot-age0"]);
});

it("grants 20 refreshes for a finished ad", async () => {
  await startAd();

  await finishAd();

  expect(getRefreshesLeft()).toBe(20);
});

it.each([
  { outcome: "is dismissed", endAd: (ad) => ad.resolve(false) },
  { outcome: "fails", endAd: (ad) => ad.reject(new Error("Playback failed")) },
])("grants nothing when the ad $outcome", async ({ endAd }) => {
  await startAd();

  await applyChange(() => endAd(getAd()));

  expect(screen.getByText(/no updates were added/)).toBeOnTheScreen();
  expect(getRefreshesLeft()).toBe(0);
});

it("allows another try after an ad did not load", async () => {
  useFakeAdsStore.setState({ result: "fail" });
  await startAd();
  useFakeAdsStore.setState({ result: "show" });

  await pressButton(WATCH_AD);
  await finishAd();

  expect(getRefreshesLeft()).toBe(20);
});

it("resumes the map after a purchase from the prompt", async () => {
  await launchMap({ api: { strikes: [buildStrike()] } });
  await exhaustRefreshes();

  await pressButton("Go Pro, no ads");
  await pressButton("Subscribe yearly");

  expect(getStrikeSymbols()).toEqual(["dot-age0"]);
});

describe.each([
  { settings: {}, hasConsent: false, bannerText: /Not personalized/ },
  {
    settings: { adsConsent: true },
    hasConsent: true,
    bannerText: /Personalized/,
  },
])("with settings $settings", ({ settings, hasConsent, bannerText }) => {
  it(`passes hasConsent ${hasConsent} to the rewarded ad`, async () => {
    await startAd({ settings });

    expect(getAd().hasConsent).toBe(hasConsent);
  });

  it(`passes hasConsent ${hasConsent} to the banner`, async () => {
    useFakeAdsStore.setState({ hasBanner: true });

    await launchMap({ settings });

    expect(screen.getByText(bannerText)).toBeOnTheScreen();
  });
});

it("shows a Pro user no banner", async () => {
  useFakeAdsStore.setState({ hasBanner: true });

  await launchMap({ tier: "pro" });

  expect(screen.queryByText(/Banner ad/)).toBeNull();
});
