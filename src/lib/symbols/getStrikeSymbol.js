import { STALE_BAND } from "~/lib/symbols/ageBands";
import {
  LARGE_SIGN_MIN_KA,
  STRONG_STRIKE_MIN_KA,
} from "~/lib/symbols/constants";
import getAgeBand from "~/lib/symbols/getAgeBand";

function getNormalStyleShape({ type, polarity }) {
  return type === "ground" && polarity === "pos" ? "dot-plus" : "dot";
}

function getDotStyleShape({ type, polarity, peakCurrentKA }) {
  if (type === "cloud") return `cloud-${polarity}`;

  const isLarge = peakCurrentKA >= LARGE_SIGN_MIN_KA;
  if (polarity === "pos") return isLarge ? "ground-pos-large" : "ground-pos";
  if (isLarge) return "ground-neg-edge-large";
  return peakCurrentKA >= STRONG_STRIKE_MIN_KA
    ? "ground-neg-edge"
    : "ground-neg";
}

/**
 * Returns the name of the symbol for `strike`: a shape, then an age band, as
 * in "ground-neg-edge-age5".
 *
 * @param {object} strike
 * @param {{style: "normal" | "dot", nowMs: number, isStale?: boolean}} options
 */
export default function getStrikeSymbol(strike, { style, nowMs, isStale }) {
  const shape =
    style === "dot" ? getDotStyleShape(strike) : getNormalStyleShape(strike);
  const band = isStale ? STALE_BAND : getAgeBand(strike, nowMs);
  return `${shape}-${band.name}`;
}
