import { readFile } from "node:fs/promises";
import { gunzipSync } from "node:zlib";

import { getBounds } from "geolib";

import parseFeed from "../src/feed/parseFeed.js";
import { SECOND_MS } from "../src/time/durations.js";

const BBOX_MARGIN_DEG = 1;

function getBbox(strikes) {
  const { minLng, minLat, maxLng, maxLat } = getBounds(strikes);
  return [
    Math.max(minLng - BBOX_MARGIN_DEG, -180),
    Math.max(minLat - BBOX_MARGIN_DEG, -90),
    Math.min(maxLng + BBOX_MARGIN_DEG, 180),
    Math.min(maxLat + BBOX_MARGIN_DEG, 90),
  ];
}

async function readStrikes(filePath, format) {
  const content = await readFile(filePath);
  const bytes = filePath.endsWith(".gz") ? gunzipSync(content) : content;
  const { strikes } = await parseFeed(format, new TextDecoder().decode(bytes));
  if (strikes.length === 0) {
    throw new Error(
      `${filePath} has no valid record for FEED_FORMAT=${format}`,
    );
  }
  return strikes.sort((first, second) => first.timeMs - second.timeMs);
}

/**
 * Reads a recorded feed response, gzipped if its name ends in `.gz`, and shifts
 * it so that its last strike has just occurred.
 */
export default async function loadRecording({ filePath, format, clock }) {
  const strikes = await readStrikes(filePath, format);
  const offsetMs = clock.now() - SECOND_MS - strikes.at(-1).timeMs;
  for (const strike of strikes) strike.timeMs += offsetMs;

  return {
    bbox: getBbox(strikes),
    earliestMs: strikes[0].timeMs,
    getStrikes: ({ startMs, endMs }) =>
      strikes.filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs),
  };
}
