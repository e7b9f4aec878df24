import { KM_PER_DEGREE } from "~/lib/geo/earth";

/** Returns the longer side of `region`, measured through its centre. */
export default function getSpanKm({ lat, latDelta, lonDelta }) {
  const widthDeg = lonDelta * Math.cos((lat * Math.PI) / 180);
  return Math.max(latDelta, widthDeg) * KM_PER_DEGREE;
}
