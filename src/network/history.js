import { client, QUICK_RETRY } from "./client";
import { parseStrike } from "./strikes";

/**
 * @typedef {import("./schema").components["schemas"]} Schemas
 * @typedef {import("./strikes").Strike} Strike
 */

/** @returns {Promise<Schemas["History"]>} */
export async function fetchHistory({ lat, lon, radiusKm }, timeZone, signal) {
  const { data } = await client.get("/history", {
    params: { lat, lon, radiusKm, timeZone },
    signal,
    ...QUICK_RETRY,
  });
  return data;
}

/**
 * @param {Schemas["Storm"]} storm
 * @returns {Promise<Schemas["HistoryStrikes"] & {strikes: Strike[]}>}
 */
export async function fetchStormStrikes({ lat, lon, radiusKm }, storm, signal) {
  const { data } = await client.get("/history/strikes", {
    params: { lat, lon, radiusKm, start: storm.start, end: storm.end },
    signal,
    ...QUICK_RETRY,
  });
  return { ...data, strikes: data.strikes.map(parseStrike) };
}
