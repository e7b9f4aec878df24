export const STRIKE_CLASSES = [
  { type: "ground", polarity: "pos" },
  { type: "ground", polarity: "neg" },
  { type: "cloud", polarity: "pos" },
  { type: "cloud", polarity: "neg" },
];

// Offsets within a row.
const TIME_MS = 0;
const LAT = 1;
const LON = 2;
const X = 3;
const Y = 4;
const Z = 5;
const PEAK_CURRENT_KA = 6;
const CLASS_INDEX = 7;
const SEQUENCE = 8;
const ROW_LENGTH = 9;

function createRow(storedStrike) {
  const { timeMs, lat, lon, x, y, z, peakCurrentKA, sequence } = storedStrike;
  const classIndex = STRIKE_CLASSES.findIndex(
    ({ type, polarity }) =>
      type === storedStrike.type && polarity === storedStrike.polarity,
  );
  return [timeMs, lat, lon, x, y, z, peakCurrentKA, classIndex, sequence];
}

// Strikes usually arrive in time order, and push is much faster than splice.
function insertElement(array, index, element) {
  if (index === array.length) array.push(element);
  else array.splice(index, 0, element);
}

/**
 * The strikes of one grid cell, in time order. Their numbers share one typed
 * array: objects scatter over the heap, which makes a scan many times slower.
 */
export default class StrikeCell {
  #rows = new Float64Array(ROW_LENGTH);
  #ids = [];
  #sources = [];

  get length() {
    return this.#ids.length;
  }

  getTimeMs(index) {
    return this.#rows[index * ROW_LENGTH + TIME_MS];
  }

  getLat(index) {
    return this.#rows[index * ROW_LENGTH + LAT];
  }

  getLon(index) {
    return this.#rows[index * ROW_LENGTH + LON];
  }

  getPeakCurrentKA(index) {
    return this.#rows[index * ROW_LENGTH + PEAK_CURRENT_KA];
  }

  /** Returns the strike's index in STRIKE_CLASSES. */
  getClassIndex(index) {
    return this.#rows[index * ROW_LENGTH + CLASS_INDEX];
  }

  getSequence(index) {
    return this.#rows[index * ROW_LENGTH + SEQUENCE];
  }

  getUnitVector(index) {
    const offset = index * ROW_LENGTH;
    const rows = this.#rows;
    return { x: rows[offset + X], y: rows[offset + Y], z: rows[offset + Z] };
  }

  getStrike(index) {
    const { type, polarity } = STRIKE_CLASSES[this.getClassIndex(index)];
    return {
      sequence: this.getSequence(index),
      id: this.#ids[index],
      timeMs: this.getTimeMs(index),
      lat: this.getLat(index),
      lon: this.getLon(index),
      type,
      polarity,
      peakCurrentKA: this.getPeakCurrentKA(index),
      source: this.#sources[index],
    };
  }

  /** Returns the index of the first strike at or after `timeMs`, or `length`. */
  findLowerBound(timeMs) {
    let low = 0;
    let high = this.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.getTimeMs(middle) < timeMs) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  insertStrike(storedStrike) {
    const endOffset = this.length * ROW_LENGTH;
    if (endOffset === this.#rows.length) {
      const largerRows = new Float64Array(2 * endOffset);
      largerRows.set(this.#rows);
      this.#rows = largerRows;
    }
    const index = this.findLowerBound(storedStrike.timeMs + 1);
    const offset = index * ROW_LENGTH;
    this.#rows.copyWithin(offset + ROW_LENGTH, offset, endOffset);
    this.#rows.set(createRow(storedStrike), offset);
    insertElement(this.#ids, index, storedStrike.id);
    insertElement(this.#sources, index, storedStrike.source);
  }

  removeStrikesBefore(timeMs) {
    const count = this.findLowerBound(timeMs);
    this.#rows.copyWithin(0, count * ROW_LENGTH, this.length * ROW_LENGTH);
    this.#ids.splice(0, count);
    this.#sources.splice(0, count);
  }
}
