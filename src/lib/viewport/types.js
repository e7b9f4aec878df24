/**
 * @typedef {object} Point
 * @property {number} lat
 * @property {number} lon In [-180, 180].
 */

/**
 * The area of a map inside its padding.
 *
 * @typedef {object} Region
 * @property {number} lat Midway between the south and north edges.
 * @property {number} lon In [-180, 180].
 * @property {number} latDelta Positive, in degrees.
 * @property {number} lonDelta Positive, in degrees.
 */

/**
 * `[west, south, east, north]`, with west > east across the antimeridian.
 *
 * @typedef {[number, number, number, number]} Bbox
 */

export {};
