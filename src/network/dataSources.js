import { client } from "./client";

/** @returns {Promise<import("./schema").components["schemas"]["DataSources"]>} */
export async function fetchDataSources(signal) {
  const { data } = await client.get("/data-sources", { signal });
  return data;
}

/** Returns the tile URL template. A new `frame` bypasses the map's tile cache. */
export function getRadarTileUrl(frame) {
  return client.getUri({ url: "/radar/{z}/{x}/{y}.png", params: { frame } });
}
