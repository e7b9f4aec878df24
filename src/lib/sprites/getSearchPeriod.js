import { MINUTE_MS } from "~/lib/time/durations";

import { CANDIDATE_WINDOW_MIN } from "./constants";

/** Returns the part of the window before `responseTimeMs` that a live `feed` covers. */
export default function getSearchPeriod(feed, responseTimeMs) {
  return {
    sinceMs: Math.max(
      Date.parse(feed.coveredSince),
      responseTimeMs - CANDIDATE_WINDOW_MIN * MINUTE_MS,
    ),
    untilMs: Date.parse(feed.coveredUntil),
  };
}
