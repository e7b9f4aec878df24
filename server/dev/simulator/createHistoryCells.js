import { TZDate } from "@date-fns/tz";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import getDestination from "../../src/geo/getDestination.js";
import { HOUR_MS, MINUTE_MS } from "../../src/time/durations.js";
import { TAMPA, TAMPA_TIME_ZONE } from "./constants.js";
import createPassingCell from "./createPassingCell.js";

// Keeps these storms off the live map and apart from the standing cells.
const MIN_AGE_MS = 1.5 * HOUR_MS;

const SMALL = { durationMin: 26, strikesPerMin: 2.5, radiusKm: 4 };
const MEDIUM = { durationMin: 55, strikesPerMin: 3.6, speedKmh: 20 };
const LARGE = {
  durationMin: 110,
  strikesPerMin: 9.5,
  speedKmh: 18,
  headingDeg: 235,
  strongPolarities: ["neg"],
};

// `hour` is local time. Positions are relative to Tampa; St. Petersburg is
// 27 km away at 221°. Two and five days ago have no lightning.
const STORMS = [
  { daysAgo: 6, hour: 15.5, distanceKm: 7, bearingDeg: 340, size: MEDIUM },
  { daysAgo: 4, hour: 14.25, distanceKm: 12, bearingDeg: 140, size: LARGE },
  { daysAgo: 4, hour: 17, distanceKm: 28, bearingDeg: 225, size: MEDIUM },
  { daysAgo: 3, hour: 18.25, distanceKm: 8, bearingDeg: 100, size: SMALL },
  { daysAgo: 3, hour: 16, distanceKm: 66, bearingDeg: 183, size: LARGE },
  { daysAgo: 1, hour: 17, distanceKm: 2, bearingDeg: 60, size: LARGE },
  { daysAgo: 1, hour: 18.25, distanceKm: 26, bearingDeg: 218, size: SMALL },
  { daysAgo: 0, hour: 13.5, distanceKm: 9, bearingDeg: 20, size: MEDIUM },
];
const ISOLATED_STRIKES = [
  { daysAgo: 6, hour: 12.75, distanceKm: 13, bearingDeg: 290 },
  { daysAgo: 3, hour: 14.5, distanceKm: 11, bearingDeg: 10 },
];

function getTimeMs({ daysAgo, hour }, nowMs) {
  const day = startOfDay(subDays(new TZDate(nowMs, TAMPA_TIME_ZONE), daysAgo));
  return day.getTime() + hour * HOUR_MS;
}

function getPosition({ distanceKm, bearingDeg }) {
  return getDestination(TAMPA, distanceKm, bearingDeg);
}

function createSingleStrikeCell(position, startMs) {
  return {
    seed: "isolated",
    startMs,
    endMs: startMs + MINUTE_MS,
    strikesPerMin: 1,
    radiusKm: 1,
    getCenter: () => position,
    getIntensity: () => 1,
  };
}

/**
 * Creates the finished afternoon storms of the seven days up to `nowMs`.
 *
 * @returns {import("./generateCellStrikes.js").StormCell[]}
 */
export default function createHistoryCells(nowMs) {
  const stormCells = STORMS.map((storm) =>
    createPassingCell({
      peakPosition: getPosition(storm),
      peakAtMs: getTimeMs(storm, nowMs),
      ...storm.size,
    }),
  );
  const singleStrikeCells = ISOLATED_STRIKES.map((strike) =>
    createSingleStrikeCell(getPosition(strike), getTimeMs(strike, nowMs)),
  );
  return [...stormCells, ...singleStrikeCells].filter(
    (cell) => cell.endMs < nowMs - MIN_AGE_MS,
  );
}
