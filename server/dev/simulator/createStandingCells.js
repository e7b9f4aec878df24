import getDestination from "../../src/geo/getDestination.js";
import { HOUR_MS } from "../../src/time/durations.js";
import { TAMPA } from "./constants.js";

const APPROACH_DURATION_MS = 1.25 * HOUR_MS;
const OSCILLATION_PERIOD_HOURS = 3;

// Positions are relative to Tampa.
const CELL_DEFINITIONS = [
  {
    seed: "main",
    track: { distanceKm: 23, bearingDeg: 50, speedKmh: 20, amplitudeDeg: 18 },
    strikesPerMin: 4.3,
    radiusKm: 9.5,
    strongPolarities: ["neg", "neg", "pos", "neg"],
  },
  {
    seed: "main leading edge",
    track: { distanceKm: 12, bearingDeg: 48, speedKmh: 20, amplitudeDeg: 18 },
    strikesPerMin: 0.5,
    radiusKm: 4.5,
  },
  {
    seed: "south-east",
    track: { distanceKm: 39, bearingDeg: 138, speedKmh: 10, amplitudeDeg: 8 },
    strikesPerMin: 1.5,
    radiusKm: 7.5,
  },
  {
    seed: "north-west",
    track: { distanceKm: 41, bearingDeg: 328, speedKmh: 10, amplitudeDeg: 6 },
    strikesPerMin: 0.5,
    radiusKm: 5,
  },
  {
    seed: "distant sprite producer",
    track: { distanceKm: 250, bearingDeg: 255, speedKmh: 40, amplitudeDeg: 5 },
    strikesPerMin: 25,
    radiusKm: 14,
    strongPolarities: ["pos"],
  },
];

function getTrackPosition(track, hoursSinceArrival) {
  const { distanceKm, bearingDeg, speedKmh, amplitudeDeg } = track;
  if (hoursSinceArrival < 0) {
    const remainingKm = -hoursSinceArrival * speedKmh;
    return getDestination(TAMPA, distanceKm + remainingKm, bearingDeg);
  }
  const phase = (2 * Math.PI * hoursSinceArrival) / OSCILLATION_PERIOD_HOURS;
  const offsetDeg = amplitudeDeg * Math.sin(phase);
  return getDestination(TAMPA, distanceKm, bearingDeg - offsetDeg);
}

/**
 * Creates the cells that keep the map busy. They approach Tampa until
 * `arrivalMs`, then oscillate at a constant distance and never end.
 *
 * @returns {import("./generateCellStrikes.js").StormCell[]}
 */
export default function createStandingCells(arrivalMs) {
  return CELL_DEFINITIONS.map(({ track, ...definition }) => ({
    ...definition,
    startMs: arrivalMs - APPROACH_DURATION_MS,
    endMs: Infinity,
    getCenter: (timeMs) =>
      getTrackPosition(track, (timeMs - arrivalMs) / HOUR_MS),
    getIntensity: () => 1,
  }));
}
