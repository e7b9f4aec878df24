import { DAY_MS, HOUR_MS } from "../time/durations.js";

export const STRIKE_RETENTION_MS = 7 * DAY_MS;

/** Strikes up to this age are also held in memory. */
export const RECENT_WINDOW_MS = HOUR_MS;

export const MAX_RESPONSE_STRIKE_COUNT = 10_000;
