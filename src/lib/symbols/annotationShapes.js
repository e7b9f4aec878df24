import { DARK_PALETTE, LIGHT_PALETTE } from "~/theme/palettes";
import {
  AGE_COLORS,
  EDGE_COLOR,
  OUTLINE_COLOR,
  USER_DOT_COLOR,
} from "~/theme/strikeColors";

const PIN_SIZE_DP = 30;
const PIN_TIP_Y_DP = 13;
const PIN_PATH = `M0 ${PIN_TIP_Y_DP}C-3 9 -9.5 2 -9.5 -4A9.5 9.5 0 0 1 9.5 -4C9.5 2 3 9 0 ${PIN_TIP_Y_DP}Z`;

const USER_DOT = {
  sizeDp: 22,
  elements: [
    { tag: "circle", r: 10.25, fill: OUTLINE_COLOR, fillOpacity: 0.3 },
    { tag: "circle", r: 9.25, fill: EDGE_COLOR },
    { tag: "circle", r: 6.5, fill: USER_DOT_COLOR },
  ],
};

function createPin({ primary, onPrimary }) {
  return {
    sizeDp: PIN_SIZE_DP,
    anchor: { x: 0.5, y: 0.5 + PIN_TIP_Y_DP / PIN_SIZE_DP },
    elements: [
      {
        tag: "path",
        d: PIN_PATH,
        fill: primary,
        stroke: onPrimary,
        strokeWidth: 1.25,
        strokeLinejoin: "round",
      },
      { tag: "circle", cy: -4, r: 3.25, fill: onPrimary },
    ],
  };
}

/** The ring keeps the halo visible among strikes of the same colour. */
function createHighlight(color) {
  return {
    sizeDp: 34,
    elements: [
      {
        tag: "circle",
        r: 16,
        fill: color,
        fillOpacity: 0.3,
        stroke: color,
        strokeOpacity: 0.8,
      },
    ],
  };
}

/**
 * The symbols that are not strikes, by symbol name. Run
 * `npm run generate:symbols` after a change.
 *
 * @type {Record<string, import("./strikeShapes").Shape>}
 */
const ANNOTATION_SHAPES = {
  "user-dot": USER_DOT,
  "pin-dark": createPin(DARK_PALETTE),
  "pin-light": createPin(LIGHT_PALETTE),
  "highlight-dark": createHighlight(AGE_COLORS[0]),
  "highlight-light": createHighlight(LIGHT_PALETTE.bolt),
};

export default ANNOTATION_SHAPES;
