import getLonSpanDeg from "~/lib/viewport/getLonSpanDeg";

/** Returns whether all of `inner` is inside `outer`. */
export default function containsBbox(outer, inner) {
  const [outerWest, outerSouth, outerEast, outerNorth] = outer;
  const [innerWest, innerSouth, innerEast, innerNorth] = inner;
  if (innerSouth < outerSouth || innerNorth > outerNorth) return false;

  const outerSpanDeg = getLonSpanDeg(outerWest, outerEast);
  if (outerSpanDeg >= 360) return true;
  if (getLonSpanDeg(innerWest, innerEast) >= 360) return false;

  const westOffsetDeg = getLonSpanDeg(outerWest, innerWest);
  const eastOffsetDeg = getLonSpanDeg(outerWest, innerEast);
  return westOffsetDeg <= eastOffsetDeg && eastOffsetDeg <= outerSpanDeg;
}
