const TYPE_BY_CLOUD_INDICATOR = ["ground", "cloud"];

/** Converts a detection network's signed current and cloud indicator. */
export default function classifyStroke(signedCurrentKA, cloudIndicator) {
  return {
    type: TYPE_BY_CLOUD_INDICATOR[cloudIndicator],
    polarity: signedCurrentKA > 0 ? "pos" : "neg",
    peakCurrentKA: Math.abs(signedCurrentKA),
  };
}
