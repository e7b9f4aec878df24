import {
  AGE_COLORS,
  EDGE_COLOR,
  OUTLINE_COLOR,
  STALE_COLOR,
} from "~/theme/strikeColors";

/**
 * Newest first. A band includes `fromMin` and excludes `toMin`. `name` is the
 * suffix of its symbol names, and `onColor` is the colour of signs and labels.
 */
export const AGE_BANDS = [
  { name: "age0", fromMin: 0, toMin: 5, onColor: OUTLINE_COLOR },
  { name: "age5", fromMin: 5, toMin: 15, onColor: OUTLINE_COLOR },
  { name: "age15", fromMin: 15, toMin: 30, onColor: OUTLINE_COLOR },
  { name: "age30", fromMin: 30, toMin: 45, onColor: EDGE_COLOR },
  { name: "age45", fromMin: 45, toMin: 60, onColor: EDGE_COLOR },
].map((band, index) => ({ ...band, index, color: AGE_COLORS[index] }));

/** Replaces every age band while the data is not live. */
export const STALE_BAND = {
  name: "stale",
  color: STALE_COLOR,
  onColor: EDGE_COLOR,
};
