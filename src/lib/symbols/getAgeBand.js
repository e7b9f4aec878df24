import { AGE_BANDS } from "~/lib/symbols/ageBands";
import { MINUTE_MS } from "~/lib/time/durations";

const OLDEST_BAND = AGE_BANDS[AGE_BANDS.length - 1];

/** Returns the band of `strike`; an age outside all bands gets the nearest. */
export default function getAgeBand(strike, nowMs) {
  const ageMin = (nowMs - strike.timeMs) / MINUTE_MS;
  return AGE_BANDS.find((band) => ageMin < band.toMin) ?? OLDEST_BAND;
}
