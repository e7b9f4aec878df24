import getLonSpanDeg from "~/lib/viewport/getLonSpanDeg";

/** Returns whether bboxes `a` and `b` share at least one point. */
export default function intersectsBbox(a, b) {
  const [westA, southA, eastA, northA] = a;
  const [westB, southB, eastB, northB] = b;
  if (southA > northB || southB > northA) return false;

  return (
    getLonSpanDeg(westA, westB) <= getLonSpanDeg(westA, eastA) ||
    getLonSpanDeg(westB, westA) <= getLonSpanDeg(westB, eastB)
  );
}
