import getDestination from "../../src/geo/getDestination.js";
import { HOUR_MS, MINUTE_MS } from "../../src/time/durations.js";

/**
 * Creates a cell that grows, peaks over `peakPosition` at `peakAtMs` and decays
 * while it moves in a straight line. The defaults are those of a median cell.
 *
 * @returns {import("./generateCellStrikes.js").StormCell}
 */
export default function createPassingCell({
  peakPosition,
  peakAtMs,
  durationMin = 49,
  strikesPerMin = 18,
  radiusKm = 6.5,
  speedKmh = 33,
  headingDeg = 60,
  strongPolarities,
}) {
  const durationMs = durationMin * MINUTE_MS;
  return {
    seed: `${peakAtMs} ${peakPosition.lat} ${peakPosition.lon}`,
    startMs: peakAtMs - durationMs / 2,
    endMs: peakAtMs + durationMs / 2,
    strikesPerMin,
    radiusKm,
    strongPolarities,
    getCenter(timeMs) {
      const travelKm = (speedKmh * (timeMs - peakAtMs)) / HOUR_MS;
      return getDestination(peakPosition, travelKm, headingDeg);
    },
    getIntensity(timeMs) {
      return Math.cos((Math.PI * (timeMs - peakAtMs)) / durationMs) ** 2;
    },
  };
}
