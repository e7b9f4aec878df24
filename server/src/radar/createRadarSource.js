import { getTileBboxM } from "./tiles.js";

/** Some WMS servers refuse a request without a User-Agent. */
const HEADERS = { "User-Agent": "Nearbolt" };

function getTileUrl(template, tile) {
  const values = { ...tile, bbox: getTileBboxM(tile).join(",") };
  return template.replace(/\{(z|x|y|bbox)\}/g, (match, name) => values[name]);
}

/** `url` is an XYZ template with {z}, {x} and {y}, or a WMS template with {bbox} in EPSG:3857. */
export default function createRadarSource({ url }) {
  return {
    /** Resolves with the response body, which the caller must verify is an image. */
    async fetchTile({ z, x, y, signal }) {
      const response = await fetch(getTileUrl(url, { z, x, y }), {
        headers: HEADERS,
        signal,
      });
      const body = Buffer.from(await response.arrayBuffer());
      if (!response.ok) {
        throw new Error(`Radar source responded with HTTP ${response.status}`);
      }
      return body;
    },
  };
}
