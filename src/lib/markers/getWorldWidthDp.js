import getLonSpanDeg from "~/lib/viewport/getLonSpanDeg";

/** Returns the width of 360° in a view that shows `bbox` across `widthDp`. */
export default function getWorldWidthDp(bbox, widthDp) {
  const [west, , east] = bbox;
  return (widthDp * 360) / getLonSpanDeg(west, east);
}
