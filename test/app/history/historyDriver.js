import { screen, within } from "@testing-library/react-native";

import {
  dragSlider,
  openTab,
  pressButton,
  reportMapsReady,
} from "~test/appDriver";
import { buildStrike, getIsoTime } from "~test/builders";
import { launchMap, settleViewport } from "~test/mapDriver";

/** Saturday to Friday, the day on which every test starts. */
const DATES = [
  "2027-06-26",
  "2027-06-27",
  "2027-06-28",
  "2027-06-29",
  "2027-06-30",
  "2027-07-01",
  "2027-07-02",
];
const STORM_START_AGE_MIN = 24 * 60;

export const EMPTY_TEXT = "No strikes detected in the last 7 days.";

/** By default Thursday, 3:42 to 5:22 PM. */
export function buildStorm({
  ageMin = STORM_START_AGE_MIN,
  durationMin = 100,
  ...overrides
} = {}) {
  return {
    id: `storm-${ageMin}`,
    start: getIsoTime(-ageMin),
    end: getIsoTime(durationMin - ageMin),
    count: 508,
    peakKA: 214,
    ...overrides,
  };
}

/** Returns a strike `offsetMin` after the start of the default storm. */
export function buildStormStrike(offsetMin, overrides) {
  return buildStrike({ ageMin: STORM_START_AGE_MIN - offsetMin, ...overrides });
}

export function buildHistory({
  strikeCounts = [0, 0, 0, 0, 0, 508, 0],
  incompleteDates = [],
  ...overrides
} = {}) {
  return {
    days: DATES.map((date, index) => ({
      date,
      strikeCount: strikeCounts[index],
      isComplete: !incompleteDates.includes(date),
    })),
    storms: [buildStorm()],
    isCovered: true,
    ...overrides,
  };
}

export function buildEmptyHistory(overrides) {
  return buildHistory({
    strikeCounts: Array(DATES.length).fill(0),
    storms: [],
    ...overrides,
  });
}

/** Opens the History tab. The returned API answers from its `history` field. */
export async function launchHistory({
  history = buildHistory(),
  stormStrikes = [0, 10, 50, 100].map((offsetMin) =>
    buildStormStrike(offsetMin),
  ),
  routes,
  api: apiOverrides,
  ...options
} = {}) {
  const api = await launchMap({
    ...options,
    api: {
      ...apiOverrides,
      history,
      routes: {
        "GET /history": () => [200, api.history],
        "GET /history/strikes": () => [
          200,
          { strikes: stormStrikes, totalCount: stormStrikes.length },
        ],
        ...routes,
      },
    },
  });
  await openTab("History");
  return api;
}

export const pressReplay = () => pressButton(/^Replay /);

/** Starts the replay of the only storm, as a Pro user. */
export async function launchReplay(options) {
  const api = await launchHistory({ tier: "pro", ...options });
  await pressReplay();
  await reportMapsReady();
  await settleViewport();
  return api;
}

export function scrubTo(progress) {
  return dragSlider("Replay time", progress);
}

export const getReplayClock = () => screen.getByTestId("replay-clock");

export function queryReplayMarkers(symbolPattern) {
  return within(screen.getByTestId("replay-map")).queryAllByTestId(
    new RegExp(`^marker-${symbolPattern}`),
  );
}
