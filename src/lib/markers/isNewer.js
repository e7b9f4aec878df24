/** Breaks ties by id, so the result does not depend on the order of arrival. */
export default function isNewer(strike, otherStrike) {
  return strike.timeMs === otherStrike.timeMs
    ? strike.id > otherStrike.id
    : strike.timeMs > otherStrike.timeMs;
}
