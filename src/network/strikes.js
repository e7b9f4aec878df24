import { client } from "./client";

/**
 * @typedef {import("./schema").components["schemas"]} Schemas
 * @typedef {Schemas["Strike"] & {timeMs: number}} Strike
 */

/** Parses `time` once, so that filters and symbols compare numbers. */
export function parseStrike(strike) {
  return { ...strike, timeMs: Date.parse(strike.time) };
}

/** @returns {Promise<Schemas["ViewportStrikes"] & {strikes: Strike[]}>} */
export async function fetchStrikes({ bbox, sinceMin, cursor, signal }) {
  const { data } = await client.get("/strikes", {
    params: { bbox: bbox.join(","), sinceMin, cursor },
    signal,
  });
  return { ...data, strikes: data.strikes.map(parseStrike) };
}
