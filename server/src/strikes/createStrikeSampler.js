import { getEastwardOffsetDeg } from "../geo/bbox.js";
import { STRIKE_CLASSES } from "./StrikeCell.js";

const STRONGEST_COUNT_PER_CLASS = 1000;
// 4 classes of 1,000 plus 77 × 77 bins stay within MAX_RESPONSE_STRIKE_COUNT.
const BINS_PER_AXIS = 77;

function createStrongestSelector() {
  let entries = [];
  let thresholdKA = -Infinity;

  function getEntries() {
    return entries
      .sort((left, right) => right.peakCurrentKA - left.peakCurrentKA)
      .slice(0, STRONGEST_COUNT_PER_CLASS);
  }

  function addStrike(cell, index) {
    const peakCurrentKA = cell.getPeakCurrentKA(index);
    if (peakCurrentKA <= thresholdKA) return;
    entries.push({ cell, index, peakCurrentKA });
    if (entries.length < 2 * STRONGEST_COUNT_PER_CLASS) return;
    entries = getEntries();
    thresholdKA = entries.at(-1).peakCurrentKA;
  }

  return { addStrike, getEntries };
}

function getAxisIndex(offsetDeg, spanDeg) {
  if (offsetDeg >= spanDeg) return BINS_PER_AXIS - 1;
  return Math.floor((offsetDeg / spanDeg) * BINS_PER_AXIS);
}

function createNewestSelector([west, south, east, north]) {
  const widthDeg = getEastwardOffsetDeg(west, east);
  const entriesByBin = new Array(BINS_PER_AXIS ** 2).fill(null);

  function addStrike(cell, index) {
    const eastwardDeg = getEastwardOffsetDeg(west, cell.getLon(index));
    const row = getAxisIndex(cell.getLat(index) - south, north - south);
    const binIndex = row * BINS_PER_AXIS + getAxisIndex(eastwardDeg, widthDeg);
    const newest = entriesByBin[binIndex];
    if (
      !newest ||
      cell.getTimeMs(index) > newest.cell.getTimeMs(newest.index)
    ) {
      entriesByBin[binIndex] = { cell, index };
    }
  }

  return { addStrike, getEntries: () => entriesByBin.filter(Boolean) };
}

/**
 * Samples the strikes of `bbox`. The strongest of each class keep Find exact
 * under every filter, and the newest of each bin keep every storm on the map.
 */
export default function createStrikeSampler(bbox) {
  const strongestSelectors = STRIKE_CLASSES.map(createStrongestSelector);
  const newestSelector = createNewestSelector(bbox);

  return {
    addStrike(cell, index) {
      strongestSelectors[cell.getClassIndex(index)].addStrike(cell, index);
      newestSelector.addStrike(cell, index);
    },

    getStrikes() {
      const strikesBySequence = new Map(
        [...strongestSelectors, newestSelector]
          .flatMap((selector) => selector.getEntries())
          .map(({ cell, index }) => [
            cell.getSequence(index),
            cell.getStrike(index),
          ]),
      );
      return [...strikesBySequence.values()];
    },
  };
}
