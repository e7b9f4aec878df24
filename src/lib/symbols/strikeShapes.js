import { AGE_BANDS, STALE_BAND } from "~/lib/symbols/ageBands";
import { COUNT_TIERS } from "~/lib/symbols/constants";
import { EDGE_COLOR, OUTLINE_COLOR } from "~/theme/strikeColors";

/**
 * SVG elements in a square of side `sizeDp` whose centre is the origin.
 *
 * @typedef {object} Shape
 * @property {number} sizeDp Even, so that the centre is on a pixel boundary.
 * @property {{tag: "circle" | "path" | "text"}[]} elements Bottom first, each
 *   with its SVG attributes in camel case.
 * @property {{x: number, y: number}} [anchor] Defaults to the centre.
 */

const OUTLINE_DP = 1;
const EDGE_DP = 1.75;
const RING_DP = 2;
const COUNT_HALO_DP = 3.5;

function createDisc(radiusDp, fill) {
  return [
    { tag: "circle", r: radiusDp + OUTLINE_DP / 2, fill: OUTLINE_COLOR },
    { tag: "circle", r: radiusDp - OUTLINE_DP / 2, fill },
  ];
}

function createSign(sign, diameterDp, stroke) {
  const armDp = diameterDp / 4;
  const bar = `M${-armDp} 0H${armDp}`;
  return {
    tag: "path",
    d: sign === "+" ? `${bar}M0 ${-armDp}V${armDp}` : bar,
    stroke,
    strokeWidth: diameterDp / 7,
    strokeLinecap: "round",
  };
}

function createDot(band, { diameterDp, sign, hasEdge }) {
  const radiusDp = diameterDp / 2;
  const outerRadiusDp = hasEdge ? radiusDp + EDGE_DP + OUTLINE_DP : radiusDp;
  return {
    sizeDp: 2 * Math.ceil(outerRadiusDp + OUTLINE_DP),
    elements: [
      ...(hasEdge ? createDisc(outerRadiusDp, EDGE_COLOR) : []),
      ...createDisc(radiusDp, band.color),
      ...(sign ? [createSign(sign, diameterDp, band.onColor)] : []),
    ],
  };
}

function createRing(band, { diameterDp }) {
  const circle = { tag: "circle", r: diameterDp / 2, fill: "none" };
  const outlinedWidthDp = RING_DP + 1.5 * OUTLINE_DP;
  return {
    sizeDp: 2 * Math.ceil(circle.r + outlinedWidthDp / 2),
    elements: [
      { ...circle, stroke: OUTLINE_COLOR, strokeWidth: outlinedWidthDp },
      { ...circle, stroke: band.color, strokeWidth: RING_DP },
    ],
  };
}

function createCountCircle(band, { diameterDp, label }) {
  const haloRadiusDp = diameterDp / 2 + COUNT_HALO_DP;
  const fontSize = label.length > 3 ? 10.5 : 11;
  return {
    sizeDp: 2 * Math.ceil(haloRadiusDp),
    elements: [
      { tag: "circle", r: haloRadiusDp, fill: band.color, fillOpacity: 0.28 },
      ...createDisc(diameterDp / 2, band.color),
      // Open Sans digits are 0.72 em tall, so this baseline centres them.
      {
        tag: "text",
        text: label,
        y: fontSize * 0.36,
        fontSize,
        fill: band.onColor,
      },
    ],
  };
}

const DOTS = {
  dot: { diameterDp: 9 },
  "dot-plus": { diameterDp: 12, sign: "+" },
  "cloud-neg": { diameterDp: 7 },
  "ground-pos": { diameterDp: 12, sign: "+" },
  "ground-pos-large": { diameterDp: 18, sign: "+" },
  "ground-neg": { diameterDp: 12, sign: "-" },
  "ground-neg-edge": { diameterDp: 12, sign: "-", hasEdge: true },
  "ground-neg-edge-large": { diameterDp: 18, sign: "-", hasEdge: true },
};

function createBandEntries(band) {
  return [
    ...Object.entries(DOTS).map(([name, dot]) => [name, createDot(band, dot)]),
    ["cloud-pos", createRing(band, { diameterDp: 7 })],
    ...COUNT_TIERS.map((tier) => [
      `count-${tier.minCount}`,
      createCountCircle(band, tier),
    ]),
  ].map(([name, shape]) => [`${name}-${band.name}`, shape]);
}

/**
 * Every strike symbol and count circle, by symbol name. Run
 * `npm run generate:symbols` after a change.
 *
 * @type {Record<string, Shape>}
 */
const STRIKE_SHAPES = Object.fromEntries(
  [...AGE_BANDS, STALE_BAND].flatMap(createBandEntries),
);

export default STRIKE_SHAPES;
