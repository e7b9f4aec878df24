import { createCircle, getCosine } from "../geo/circle.js";
import { getGridCellIdsNear } from "../geo/grid.js";
import { MAX_RADIUS_KM } from "./alertRules.js";

/** Maps each grid cell to the strikes that can reach a zone centred in it. */
function groupByReachableCell(strikes) {
  const strikesByCellId = new Map();
  for (const strike of strikes) {
    for (const cellId of getGridCellIdsNear(strike, MAX_RADIUS_KM)) {
      if (!strikesByCellId.has(cellId)) strikesByCellId.set(cellId, []);
      strikesByCellId.get(cellId).push(strike);
    }
  }
  return strikesByCellId;
}

function findNearestStrike(zone, strikes) {
  const circle = createCircle(zone);
  let nearestStrike = null;
  let maxCosine = circle.minCosine;
  for (const strike of strikes) {
    const cosine = getCosine(circle, strike);
    if (cosine >= maxCosine && strike.sequence > zone.matchedSequence) {
      nearestStrike = strike;
      maxCosine = cosine;
    }
  }
  return nearestStrike;
}

/**
 * Pairs each zone with the nearest of `strikes` inside its radius, and yields
 * one array of `{ zone, strike }` for each page of `iterateZonePages(cellId)`.
 * Pages are read lazily, so a yielded zone is current until the caller awaits.
 */
export default function* matchStrikes(strikes, iterateZonePages) {
  for (const [cellId, candidates] of groupByReachableCell(strikes)) {
    for (const zones of iterateZonePages(cellId)) {
      const matches = [];
      for (const zone of zones) {
        const strike = findNearestStrike(zone, candidates);
        if (strike) matches.push({ zone, strike });
      }
      yield matches;
    }
  }
}
