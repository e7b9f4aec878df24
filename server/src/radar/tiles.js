// A tile is { z, x, y } in the XYZ scheme: Web Mercator, with the origin in the north-west.

export const TILE_SIZE_PX = 256;

const WORLD_SIZE_M = 2 * Math.PI * 6378137;

/** Returns the tile's [west, south, east, north] in EPSG:3857 metres. */
export function getTileBboxM({ z, x, y }) {
  const sizeM = WORLD_SIZE_M / 2 ** z;
  const west = x * sizeM - WORLD_SIZE_M / 2;
  const north = WORLD_SIZE_M / 2 - y * sizeM;
  return [west, north - sizeM, west + sizeM, north];
}

/** Returns the tile at `maxZoom` that contains `tile`, or `tile` when it is not deeper. */
export function getAncestorTile({ z, x, y }, maxZoom) {
  const levelCount = Math.max(z - maxZoom, 0);
  return { z: z - levelCount, x: x >> levelCount, y: y >> levelCount };
}
