import { LRUCache } from "lru-cache";
import { createCircle } from "../geo/circle.js";
import { MAX_RESPONSE_STRIKE_COUNT } from "../strikes/constants.js";
import serializeStrike from "../strikes/serializeStrike.js";
import formatTimestamp from "../time/formatTimestamp.js";
import getCalendarDays from "./getCalendarDays.js";
import groupIntoStorms from "./groupIntoStorms.js";

const MAX_CACHED_TIME_ZONE_COUNT = 1000;

function isInDay(timeMs, day) {
  return timeMs >= day.startMs && timeMs < day.endMs;
}

function countStrikes(summaries, day) {
  return summaries
    .filter((summary) => isInDay(summary.startMs, day))
    .reduce((total, summary) => total + summary.count, 0);
}

function serializeStorm({ startMs, endMs, count, peakKA }) {
  const start = formatTimestamp(startMs);
  const end = formatTimestamp(endMs);
  return { id: `storm-${startMs}`, start, end, count, peakKA };
}

/** Returns at most `maxCount` evenly spaced `items`, including the first and the last. */
function sampleEvenly(items, maxCount) {
  if (items.length <= maxCount) return items;
  const stride = (items.length - 1) / (maxCount - 1);
  return Array.from(
    { length: maxCount },
    (_, index) => items[Math.round(index * stride)],
  );
}

export default function createHistoryService({
  strikeRepository,
  coverage,
  clock,
}) {
  // Time zone arithmetic costs more than the query itself.
  const daysByTimeZone = new LRUCache({ max: MAX_CACHED_TIME_ZONE_COUNT });

  function getDays(timeZone) {
    const cachedDays = daysByTimeZone.get(timeZone);
    if (cachedDays && isInDay(clock.now(), cachedDays.at(-1)))
      return cachedDays;
    const days = getCalendarDays(clock.now(), timeZone);
    daysByTimeZone.set(timeZone, days);
    return days;
  }

  return {
    /** Returns the API's History. */
    getHistory({ lat, lon, radiusKm, timeZone }) {
      const circle = createCircle({ lat, lon, radiusKm });
      const days = getDays(timeZone);
      const summaries = strikeRepository.findSummaries(circle, {
        startMs: days[0].startMs,
        endMs: days.at(-1).endMs - 1,
      });
      return {
        days: days.map((day) => ({
          date: day.date,
          strikeCount: countStrikes(summaries, day),
          isComplete: coverage.isPeriodCovered(day),
        })),
        storms: groupIntoStorms(summaries).reverse().map(serializeStorm),
        isCovered: coverage.isCircleCovered(circle),
      };
    },

    /** Returns the API's HistoryStrikes. */
    getHistoryStrikes({ lat, lon, radiusKm, startMs, endMs }) {
      const keys = strikeRepository
        .findKeys(createCircle({ lat, lon, radiusKm }), { startMs, endMs })
        .sort((left, right) => left.timeMs - right.timeMs);
      const sequences = keys.map(({ sequence }) => sequence);
      const strikes = strikeRepository.findBySequences(
        sampleEvenly(sequences, MAX_RESPONSE_STRIKE_COUNT),
      );
      return { strikes: strikes.map(serializeStrike), totalCount: keys.length };
    },
  };
}
