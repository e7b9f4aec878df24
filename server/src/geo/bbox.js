import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from "./constants.js";
import wrapLongitude from "./wrapLongitude.js";

// A bbox is [west, south, east, north] in degrees; west > east crosses the antimeridian.

/** Parses "west,south,east,north". Throws a RangeError that states the violated rule. */
export function parseBbox(text) {
  const bbox = text
    .split(",")
    .map((part) => (part.trim() === "" ? NaN : Number(part)));
  if (bbox.length !== 4 || !bbox.every(Number.isFinite)) {
    throw new RangeError("bbox must be four numbers: west,south,east,north");
  }
  const [west, south, east, north] = bbox;
  if (Math.abs(west) > 180 || Math.abs(east) > 180) {
    throw new RangeError("bbox west and east must be between -180 and 180");
  }
  if (south < -90 || south > north || north > 90) {
    throw new RangeError("bbox must satisfy -90 <= south <= north <= 90");
  }
  return bbox;
}

/** Returns the smallest bbox that contains the circle. */
export function getCircleBbox({ lat, lon }, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const south = Math.max(lat - angle / RADIANS_PER_DEGREE, -90);
  const north = Math.min(lat + angle / RADIANS_PER_DEGREE, 90);
  if (south === -90 || north === 90) return [-180, south, 180, north];

  const deltaLon =
    Math.asin(
      Math.min(1, Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE)),
    ) / RADIANS_PER_DEGREE;
  return [
    wrapLongitude(lon - deltaLon),
    south,
    wrapLongitude(lon + deltaLon),
    north,
  ];
}

/** Returns the degrees of longitude from `fromLon` eastward to `toLon`, in [0, 360]. */
export function getEastwardOffsetDeg(fromLon, toLon) {
  return toLon >= fromLon ? toLon - fromLon : toLon - fromLon + 360;
}

export function isPointInBbox({ lat, lon }, [west, south, east, north]) {
  return (
    lat >= south &&
    lat <= north &&
    getEastwardOffsetDeg(west, lon) <= getEastwardOffsetDeg(west, east)
  );
}

/** Returns true when `inner` lies wholly inside `outer`. A bbox 360° wide has no east or west edge. */
function isBboxInBbox(inner, outer) {
  const [innerWest, innerSouth, innerEast, innerNorth] = inner;
  const [outerWest, outerSouth, outerEast, outerNorth] = outer;
  if (innerSouth < outerSouth || innerNorth > outerNorth) return false;

  const outerWidthDeg = getEastwardOffsetDeg(outerWest, outerEast);
  const innerEndDeg =
    getEastwardOffsetDeg(outerWest, innerWest) +
    getEastwardOffsetDeg(innerWest, innerEast);
  return outerWidthDeg === 360 || innerEndDeg <= outerWidthDeg;
}

export function isCircleInBbox(center, radiusKm, bbox) {
  return isBboxInBbox(getCircleBbox(center, radiusKm), bbox);
}
