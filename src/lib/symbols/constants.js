export const STRONG_STRIKE_MIN_KA = 150;
export const LARGE_SIGN_MIN_KA = 200;

/** Markers are bundled images, so count circles have a fixed set of labels. */
export const COUNT_TIERS = [
  { minCount: 10, label: "10+", diameterDp: 26 },
  { minCount: 25, label: "25+", diameterDp: 28 },
  { minCount: 50, label: "50+", diameterDp: 30 },
  { minCount: 100, label: "100+", diameterDp: 32 },
  { minCount: 250, label: "250+", diameterDp: 33 },
  { minCount: 500, label: "500+", diameterDp: 34 },
  { minCount: 1000, label: "1k+", diameterDp: 36 },
];
