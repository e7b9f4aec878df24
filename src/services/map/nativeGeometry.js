// Conversions between the app's geometry and that of react-native-maps.
import wrapLongitude from "~/lib/geo/wrapLongitude";

// iOS builds bounds from two corners the shorter way round the globe, and
// Android wraps both edges of a 360° region to one meridian.
const MAX_LON_DELTA_DEG = 179;

export function toNativePoint({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

export function fromNativePoint({ latitude, longitude }) {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

export function toNativeRegion(region) {
  return {
    ...toNativePoint(region),
    latitudeDelta: Math.min(region.latDelta, 2 * (90 - Math.abs(region.lat))),
    longitudeDelta: Math.min(region.lonDelta, MAX_LON_DELTA_DEG),
  };
}

/**
 * Across the antimeridian, Android reports a negative `longitudeDelta` and iOS
 * a `longitude` above 180.
 */
export function fromNativeRegion(region) {
  const { latitudeDelta, longitudeDelta } = region;
  return {
    ...fromNativePoint(region),
    latDelta: latitudeDelta,
    lonDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}
