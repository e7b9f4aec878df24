import { client } from "./client";
import { parseStrike } from "./strikes";

/** @typedef {import("./schema").components["schemas"]["Proximity"]} Proximity */

/** @param {Proximity} proximity */
export function parseProximity(proximity) {
  const { closestStrike, recentClosestStrike } = proximity;
  return {
    ...proximity,
    closestStrike: closestStrike && parseStrike(closestStrike),
    recentClosestStrike:
      recentClosestStrike && parseStrike(recentClosestStrike),
  };
}

export async function fetchProximity({ lat, lon, radiusKm }, signal) {
  const { data } = await client.get("/proximity", {
    params: { lat, lon, radiusKm },
    signal,
  });
  return parseProximity(data);
}
