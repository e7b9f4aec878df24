import { getEastwardOffsetDeg } from "../geo/bbox.js";

const STRONGEST_COUNT_PER_CLASS = 1000;
// 4 classes of 1,000 plus 77 × 77 cells stay within MAX_RESPONSE_STRIKE_COUNT.
const GRID_SIDE_CELL_COUNT = 77;

function groupByTypeAndPolarity(strikes) {
  const groups = { ground: { pos: [], neg: [] }, cloud: { pos: [], neg: [] } };
  for (const strike of strikes) {
    groups[strike.type][strike.polarity].push(strike);
  }
  return Object.values(groups).flatMap(Object.values);
}

function selectStrongest(strikes) {
  if (strikes.length <= STRONGEST_COUNT_PER_CLASS) return strikes;
  // Sorting plain numbers first is much cheaper than sorting every strike.
  const currentsKA = new Float64Array(
    strikes.map((strike) => strike.peakCurrentKA),
  );
  const minCurrentKA = currentsKA.sort().at(-STRONGEST_COUNT_PER_CLASS);
  return strikes
    .filter((strike) => strike.peakCurrentKA >= minCurrentKA)
    .sort((left, right) => right.peakCurrentKA - left.peakCurrentKA)
    .slice(0, STRONGEST_COUNT_PER_CLASS);
}

function getAxisIndex(offsetDeg, spanDeg) {
  if (offsetDeg >= spanDeg) return GRID_SIDE_CELL_COUNT - 1;
  return Math.floor((offsetDeg / spanDeg) * GRID_SIDE_CELL_COUNT);
}

function selectNewestPerCell(strikes, [west, south, east, north]) {
  const widthDeg = getEastwardOffsetDeg(west, east);
  const newestStrikes = new Array(GRID_SIDE_CELL_COUNT ** 2).fill(null);
  for (const strike of strikes) {
    const row = getAxisIndex(strike.lat - south, north - south);
    const column = getAxisIndex(
      getEastwardOffsetDeg(west, strike.lon),
      widthDeg,
    );
    const cellIndex = row * GRID_SIDE_CELL_COUNT + column;
    const newest = newestStrikes[cellIndex];
    if (!newest || strike.timeMs > newest.timeMs)
      newestStrikes[cellIndex] = strike;
  }
  return newestStrikes.filter(Boolean);
}

/**
 * Samples the `strikes` of `bbox`. The strongest of each class keep Find exact
 * under every filter, and the newest of each cell keep every storm on the map.
 */
export default function sampleStrikes(strikes, bbox) {
  const strongestStrikes =
    groupByTypeAndPolarity(strikes).flatMap(selectStrongest);
  const newestStrikes = selectNewestPerCell(strikes, bbox);
  return [...new Set([...strongestStrikes, ...newestStrikes])];
}
