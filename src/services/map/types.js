/** @typedef {import("~/lib/viewport/types").Point} Point */
/** @typedef {import("~/lib/viewport/types").Region} Region */

/**
 * A map ignores any other field of a marker.
 *
 * @typedef {object} MapMarker
 * @property {string} key Must change whenever `zIndex` changes.
 * @property {number} lat
 * @property {number} lon
 * @property {string} symbol A name in `~/assets/symbols`.
 * @property {number} zIndex
 * @property {string} [title] Shown when the marker is pressed.
 */

/**
 * The props of a map component. A map fills its parent, draws what it is given
 * and reports events; it holds no rule about strikes or places.
 *
 * @typedef {object} MapProps
 * @property {Region} initialRegion Changes after mounting are ignored.
 * @property {Region | null} [cameraTarget] The camera fits this region whenever
 *   the object's identity changes, also if that was before the map was ready.
 * @property {boolean} [isAnimated] Whether the camera animates. Default true.
 * @property {MapMarker[]} [markers] In an order that is stable between renders.
 * @property {{key: string, lat: number, lon: number, radiusKm: number}[]} [circles]
 * @property {[Point, Point] | null} [line]
 * @property {string | null} [tileUrl] An overlay of translucent 256 px tiles,
 *   as a template with `{z}`, `{x}` and `{y}`.
 * @property {{top: number, bottom: number}} [padding] The strips that other
 *   views cover, in dp. Every Region describes the area between them.
 * @property {boolean} [isInteractive] Whether the user can pan and zoom.
 *   Default true. Rotation and pitch are always off.
 * @property {string} [accessibilityLabel]
 * @property {(region: Region) => void} [onRegionChange] Called when the map is
 *   ready, when the camera stops, and when `padding` changes.
 * @property {(point: Point) => void} [onPress] A press on a marker reports the
 *   marker's position.
 * @property {(point: Point) => void} [onLongPress]
 */

export {};
