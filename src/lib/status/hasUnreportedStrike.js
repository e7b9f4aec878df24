import { isInsideCircle } from "~/lib/places/circle";

/** True when `strikes` holds one in `circle` that is newer than `proximity`. */
export default function hasUnreportedStrike(strikes, circle, proximity) {
  const reportedUntilMs = Date.parse(
    proximity.lastStrikeAt ?? proximity.trendBuckets[0].start,
  );
  return strikes.some(
    (strike) =>
      strike.timeMs > reportedUntilMs && isInsideCircle(strike, circle),
  );
}
