/**
 * A portrait map shows under half of the longitudes at its minimum zoom.
 * Centred on the Atlantic, that half holds four continents.
 *
 * @type {import("./types").Region}
 */
export default { lat: 20, lon: -35, latDelta: 100, lonDelta: 360 };
