import { getUnitVector } from "../geo/circle.js";

/** Adds the ingest `sequence` and the unit vector to `strike`. */
export default function createStoredStrike(strike, sequence) {
  const { x, y, z } = getUnitVector(strike);
  // Listing the fields gives every stored strike one shape, which keeps matching fast.
  return {
    sequence,
    id: strike.id,
    timeMs: strike.timeMs,
    lat: strike.lat,
    lon: strike.lon,
    type: strike.type,
    polarity: strike.polarity,
    peakCurrentKA: strike.peakCurrentKA,
    source: strike.source,
    x,
    y,
    z,
  };
}
