import formatTimestamp from "../time/formatTimestamp.js";

/** Returns the API's Strike. */
export default function serializeStrike(strike) {
  const { id, timeMs, lat, lon, type, polarity, peakCurrentKA, source } =
    strike;
  const time = formatTimestamp(timeMs);
  return { id, time, lat, lon, type, polarity, peakCurrentKA, source };
}
