/** Returns the strike with the highest peak current, or null for no strikes. */
export default function findStrongestStrike(strikes) {
  return strikes.reduce(
    (strongest, strike) =>
      strike.peakCurrentKA >= strongest.peakCurrentKA ? strike : strongest,
    strikes[0] ?? null,
  );
}
