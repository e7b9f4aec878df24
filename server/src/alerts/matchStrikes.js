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
 * Pairs each zone that is matchable at `nowMs` with the nearest of `strikes`
 * inside its radius. Yields an array of `{ zone, strike }` for each page of
 * zones. Pages are read lazily, so a zone is current until the caller awaits.
 */
export default function* matchStrikes(strikes, zoneRepository, nowMs) {
  const strikesByCellId = groupByReachableCell(strikes);
  const cellIds = zoneRepository.filterOccupiedCells([
    ...strikesByCellId.keys(),
  ]);
  for (const cellId of cellIds) {
    const candidates = strikesByCellId.get(cellId);
    for (const zones of zoneRepository.iterateMatchablePages(cellId, nowMs)) {
      const matches = [];
      for (const zone of zones) {
        const strike = findNearestStrike(zone, candidates);
        if (strike) matches.push({ zone, strike });
      }
      yield matches;
    }
  }
}
