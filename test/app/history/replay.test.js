import { screen } from "@testing-library/react-native";

import { updateFilters } from "~/stores/filters";
import { useProximityStore } from "~/stores/proximity";
import { useStrikesStore } from "~/stores/strikes";
import { useUsageStore } from "~/stores/usage";
import {
  advanceTime,
  applyChange,
  pressButton,
  setAppState,
} from "~test/appDriver";
import { TAMPA } from "~test/builders";
import { expectCameraAt, getCameraRegion } from "~test/mapDriver";

import {
  buildHistory,
  buildStorm,
  buildStormStrike,
  getReplayClock,
  launchReplay,
  queryReplayMarkers,
  scrubTo,
} from "./historyDriver";
import { useFakeSystemStore } from "../../../dev/fakes/system";

it("frames the place's radius", async () => {
  await launchReplay();

  expectCameraAt(TAMPA);
  // A circle of radius 10 mi is 0.29° high.
  expect(getCameraRegion().latitudeDelta).toBeCloseTo(0.33);
});

it("plays one minute of the storm per second", async () => {
  await launchReplay();

  await advanceTime({ seconds: 10 });

  expect(getReplayClock()).toHaveTextContent("3:52 PM");
  expect(screen.getByText("2 of 4 strikes")).toBeOnTheScreen();
});

it("colours strikes by their age at the replay's time", async () => {
  await launchReplay();

  await advanceTime({ seconds: 11 });

  expect(queryReplayMarkers("dot-age5")).toHaveLength(1);
  expect(queryReplayMarkers("dot-age0")).toHaveLength(1);
});

it("plays three minutes per second at 180×", async () => {
  await launchReplay();

  await pressButton("Speed 60×");
  await advanceTime({ seconds: 10 });

  expect(getReplayClock()).toHaveTextContent("4:12 PM");
});

it("keeps its time while paused", async () => {
  await launchReplay();

  await pressButton("Pause");
  await advanceTime({ seconds: 10 });

  expect(getReplayClock()).toHaveTextContent("3:42 PM");
});

it("pauses in the background and stays paused on return", async () => {
  await launchReplay();

  await setAppState("background");
  await advanceTime({ seconds: 10 });
  await setAppState("active");

  expect(getReplayClock()).toHaveTextContent("3:42 PM");
  expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

it("pauses when the strike key covers the map", async () => {
  await launchReplay();

  await pressButton("Strike key");
  await advanceTime({ seconds: 10 });

  expect(getReplayClock()).toHaveTextContent("3:42 PM");
});

it("continues from the scrubbed time", async () => {
  await launchReplay();

  await scrubTo(0.5);
  await advanceTime({ seconds: 2 });

  expect(getReplayClock()).toHaveTextContent("4:34 PM");
});

it("ends a one-strike storm with its strike on the map", async () => {
  await launchReplay({
    history: buildHistory({
      storms: [buildStorm({ durationMin: 0, count: 1 })],
    }),
    stormStrikes: [buildStormStrike(0)],
  });

  await advanceTime({ seconds: 4 });

  expect(screen.getByRole("button", { name: "Play again" })).toBeOnTheScreen();
  expect(queryReplayMarkers("dot-age0")).toHaveLength(1);
});

it("says when it plays a sample of the storm", async () => {
  const strikes = [buildStormStrike(0), buildStormStrike(100)];
  await launchReplay({
    routes: {
      "GET /history/strikes": () => [200, { strikes, totalCount: 16_607 }],
    },
  });

  expect(screen.getByText("1 of a sample of 2 strikes")).toBeOnTheScreen();
});

it.each([
  ["normal", 400],
  ["dot", 1000],
])(
  "draws 3,000 strikes in the %s style with at most %i markers",
  async (style, maxCount) => {
    const stormStrikes = Array.from({ length: 3000 }, (_, index) =>
      buildStormStrike(index / 60, {
        distanceKm: 16 * Math.sqrt(index / 3000),
        bearingDeg: index * 137.5,
      }),
    );
    await launchReplay({ stormStrikes });
    await applyChange(() => updateFilters({ style }));

    await advanceTime({ seconds: 50 });

    const markerCount = queryReplayMarkers("(dot|ground)").length;
    expect(markerCount).toBeGreaterThan(maxCount / 2);
    expect(markerCount).toBeLessThanOrEqual(maxCount);
  },
);

it("leaves the live strikes and the proximity unchanged", async () => {
  await launchReplay();
  const liveStates = [useStrikesStore.getState(), useProximityStore.getState()];

  await advanceTime({ seconds: 15 });

  expect([useStrikesStore.getState(), useProximityStore.getState()]).toEqual(
    liveStates,
  );
  expect(useStrikesStore.getState().strikes).toEqual([]);
});

it("keeps the screen awake only while it plays", async () => {
  await launchReplay();
  expect(useFakeSystemStore.getState().isScreenKeptAwake).toBe(true);

  await pressButton("Pause");

  expect(useFakeSystemStore.getState().isScreenKeptAwake).toBe(false);
});

it("does not spend a Pro user's free replay", async () => {
  await launchReplay();

  expect(useUsageStore.getState().lastFreeReplayAt).toBeNull();
});

it("counts a replay once, however often it is played", async () => {
  const api = await launchReplay();
  await scrubTo(1);

  await pressButton("Play again");

  const replayEvents = api
    .getRequests("POST /analytics-events")
    .filter(({ body }) => body.name === "replayStarted");
  expect(replayEvents).toHaveLength(1);
});
