import { client, QUICK_RETRY } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @param {{lat: number, lon: number} | null} origin Biases the ranking.
 * @returns {Promise<Schemas["GeocodeResult"][]>}
 */
export async function searchAddress(query, origin, signal) {
  const { data } = await client.get("/geocode", {
    params: { q: query, lat: origin?.lat, lon: origin?.lon },
    signal,
    ...QUICK_RETRY,
  });
  return data.results;
}

/** @returns {Promise<Schemas["StreetContext"]>} */
export async function fetchStreetContext({ lat, lon }, signal) {
  const { data } = await client.get("/reverse", {
    params: { lat, lon },
    signal,
    ...QUICK_RETRY,
  });
  return data;
}
