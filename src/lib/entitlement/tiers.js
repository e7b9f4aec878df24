import { DAY_MS } from "~/lib/time/durations";

/** What each tier allows. Every gate in the app reads this table. */
export const TIER_LIMITS = {
  free: {
    maxSavedPlaces: 1,
    maxLiveSpanKm: 1000,
    replayIntervalMs: 30 * DAY_MS,
    hasAds: true,
    hasAllClear: false,
    hasWidgets: false,
  },
  pro: {
    maxSavedPlaces: 3,
    maxLiveSpanKm: Infinity,
    replayIntervalMs: 0,
    hasAds: false,
    hasAllClear: true,
    hasWidgets: true,
  },
};

/** Map refreshes at the start of a session, and for each completed ad. */
export const REFRESHES_PER_GRANT = 20;
