import { MINUTE_MS } from "~/lib/time/durations";

export const DEFAULT_FILTERS = {
  typeMode: "all",
  polarity: "all",
  minKA: 0,
  style: "normal",
  windowMin: 60,
};

// `style` is absent because it hides no strike.
const RESTRICTING_FILTER_NAMES = ["typeMode", "polarity", "minKA", "windowMin"];

export function countActiveFilters(filters) {
  return RESTRICTING_FILTER_NAMES.filter(
    (name) => filters[name] !== DEFAULT_FILTERS[name],
  ).length;
}

export function isInTimeWindow(strike, windowMin, nowMs) {
  return nowMs - strike.timeMs <= windowMin * MINUTE_MS;
}

export function matchesFilters(strike, filters, nowMs) {
  return (
    (filters.typeMode === "all" || strike.type === filters.typeMode) &&
    (filters.polarity === "all" || strike.polarity === filters.polarity) &&
    strike.peakCurrentKA >= filters.minKA &&
    isInTimeWindow(strike, filters.windowMin, nowMs)
  );
}
