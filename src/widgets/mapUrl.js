const MAP_URL = "nearbolt://map";

export function buildMapUrl(placeId) {
  return placeId ? `${MAP_URL}?placeId=${placeId}` : MAP_URL;
}

/** Returns the `{placeId}` of a widget's URL, and null for any other `url`. */
export function parseMapUrl(url) {
  if (!url?.startsWith(MAP_URL)) return null;
  return { placeId: new URL(url).searchParams.get("placeId") ?? undefined };
}
