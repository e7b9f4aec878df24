/** Returns the angle from `west` eastward to `east`, from 0 to 360. */
export default function getLonSpanDeg(west, east) {
  return east >= west ? east - west : east - west + 360;
}
