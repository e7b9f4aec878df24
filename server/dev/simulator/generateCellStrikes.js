import { hash } from "node:crypto";

import { randomLcg, randomLogNormal } from "d3-random";

import createStrike from "../../src/feed/createStrike.js";
import getDestination from "../../src/geo/getDestination.js";
import { MINUTE_MS } from "../../src/time/durations.js";
import { SIMULATED_SOURCE } from "./constants.js";

/**
 * @typedef {object} StormCell
 * @property {string} seed
 * @property {number} startMs
 * @property {number} endMs
 * @property {number} strikesPerMin The rate at intensity 1.
 * @property {number} radiusKm The radius that holds 90% of the strikes.
 * @property {("pos" | "neg")[]} [strongPolarities] The polarities that its very
 *   strong ground strikes cycle through. Without them it has none.
 * @property {(timeMs: number) => {lat: number, lon: number}} getCenter
 * @property {(timeMs: number) => number} getIntensity From 0 to 1.
 */

// Measured on the 1.8 million strokes that MET Norway published for 2025.
const STRIKE_CLASSES = [
  { type: "ground", polarity: "neg", share: 0.219, p50KA: 12, p99KA: 112 },
  { type: "ground", polarity: "pos", share: 0.033, p50KA: 22, p99KA: 146 },
  { type: "cloud", polarity: "neg", share: 0.238, p50KA: 8, p99KA: 36 },
  { type: "cloud", polarity: "pos", share: 0.51, p50KA: 6, p99KA: 22 },
];
const P99_Z_SCORE = 2.326;
const MAX_CURRENT_KA = 300;

// Far more frequent than in nature, so that every map symbol is always in view.
const STRONG_STRIKE_PERIOD = 64;
const STRONG_CURRENT_MINIMUMS_KA = [150, 200];
const STRONG_CURRENT_SPREAD_KA = 40;

function createRandom(seed) {
  return randomLcg(hash("sha256", seed, "buffer").readUInt32BE() / 2 ** 32);
}

function sampleOrdinaryStroke(random) {
  let remainder = random();
  const { type, polarity, p50KA, p99KA } = STRIKE_CLASSES.find(({ share }) => {
    remainder -= share;
    return remainder <= 0;
  });
  const sigma = Math.log(p99KA / p50KA) / P99_Z_SCORE;
  const currentKA = randomLogNormal.source(random)(Math.log(p50KA), sigma)();
  const peakCurrentKA = Math.min(Math.ceil(currentKA), MAX_CURRENT_KA);
  return { type, polarity, peakCurrentKA };
}

function sampleStroke({ strongPolarities }, slotIndex, random) {
  if (!strongPolarities || slotIndex % STRONG_STRIKE_PERIOD !== 0) {
    return sampleOrdinaryStroke(random);
  }
  const strongIndex = slotIndex / STRONG_STRIKE_PERIOD;
  const selectInTurn = (values) => values[strongIndex % values.length];
  return {
    type: "ground",
    polarity: selectInTurn(strongPolarities),
    peakCurrentKA:
      selectInTurn(STRONG_CURRENT_MINIMUMS_KA) +
      Math.round(random() * STRONG_CURRENT_SPREAD_KA),
  };
}

function samplePosition(center, radiusKm, random) {
  // A Rayleigh distribution whose 90th percentile is `radiusKm`.
  const distanceKm = radiusKm * Math.sqrt(-Math.log10(1 - random()));
  const { lat, lon } = getDestination(center, distanceKm, random() * 360);
  return { lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) };
}

/**
 * Returns the strikes of `cell` from `startMs` up to but excluding `endMs`.
 * Each time slot has its own seed and at most one strike, so the result does
 * not depend on how a period is divided into calls.
 *
 * @param {StormCell} cell
 */
export default function generateCellStrikes(cell, timeRange) {
  const startMs = Math.max(timeRange.startMs, cell.startMs);
  const endMs = Math.min(timeRange.endMs, cell.endMs);
  const slotMs = MINUTE_MS / cell.strikesPerMin;
  const firstSlotIndex = Math.floor(startMs / slotMs);
  const strikes = [];

  for (let index = firstSlotIndex; index * slotMs < endMs; index += 1) {
    const random = createRandom(`${cell.seed} ${index}`);
    const timeMs = Math.floor((index + random()) * slotMs);
    const isInRange = timeMs >= startMs && timeMs < endMs;
    if (isInRange && random() < cell.getIntensity(timeMs)) {
      strikes.push(
        createStrike({
          timeMs,
          ...samplePosition(cell.getCenter(timeMs), cell.radiusKm, random),
          ...sampleStroke(cell, index, random),
          source: SIMULATED_SOURCE,
        }),
      );
    }
  }
  return strikes;
}
